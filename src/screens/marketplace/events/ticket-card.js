import { t } from '@lingui/core/macro';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useWindowDimensions, View } from 'react-native';

import QrCode from '../../../components/qr-code';
import DashedDivider from '../../../components/ui/dashed-divider';
import DetailRow from '../../../components/ui/detail-row';
import FlexBox from '../../../components/ui/flex-box';
import StateMessage from '../../../components/ui/state-message';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatDateTime } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
import { TICKET_STATES } from './event-labels';
import EventPoster from './event-poster';

const NOTCH_SIZE = 24;
// Below this window height the artwork and the QR code shrink, so that the ticket shows without scrolling.
const SHORT_WINDOW_HEIGHT = 720;

/** The QR code of a valid ticket, or the reason why the ticket no longer has one. */
function AdmissionCode({ ticket, size }) {
  const { state, qrPayload, sequenceNumber, usedAt, refundedAt } = ticket;
  if (state === 'valid') {
    return <QrCode value={qrPayload} label={t`QR code of ticket ${sequenceNumber}`} size={size} />;
  }
  const isUsed = state === 'used';
  const date = formatDateTime(isUsed ? usedAt : refundedAt);
  return (
    <StateMessage
      isCompact
      tone="neutral"
      icon={isUsed ? TicketCheck : TicketX}
      title={isUsed ? t`Ticket already scanned` : t`Ticket refunded`}
      message={date}
    />
  );
}

/** The ticket itself. `ref` is the view that is shared as an image. */
export default function TicketCard({ ref, ticket }) {
  const styles = useStyles();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { startsAt, venue, sequenceNumber, quantity, reference, state } = ticket;
  const tierName = localizeText(ticket.tierName);
  const seat = quantity > 1 ? t`${tierName} · ${sequenceNumber} of ${quantity}` : tierName;
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <EventPoster
        event={ticket}
        titleVariant={isWindowShort ? 'title' : 'heading'}
        style={!isWindowShort && styles.poster}
      />
      <FlexBox gap="sm" style={styles.details}>
        <DetailRow label={t`Date`} value={formatDateTime(startsAt)} />
        <DetailRow label={t`Venue`} value={venue} />
        <DetailRow label={t`Ticket`} value={seat} />
      </FlexBox>
      <FlexBox isRow gap="xs" style={styles.perforation}>
        <View style={styles.notch} />
        <FlexBox isFlexible>
          <DashedDivider />
        </FlexBox>
        <View style={styles.notch} />
      </FlexBox>
      <AdmissionCode ticket={ticket} size={isWindowShort ? 200 : 240} />
      <FlexBox isRow gap="sm" justify="center" style={styles.status}>
        <StatusPill tone={TICKET_STATES[state].tone} label={TICKET_STATES[state].getLabel()} />
        <StyledText variant="small" color="textSecondary" selectable>
          {reference}
        </StyledText>
      </FlexBox>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  poster: { minHeight: 132 },
  details: { padding: SPACE.lg, paddingBottom: SPACE.xs },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.header,
  },
  status: { flexWrap: 'wrap', padding: SPACE.lg, paddingTop: SPACE.sm },
}));
