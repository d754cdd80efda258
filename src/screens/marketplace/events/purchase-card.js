import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet } from 'react-native';

import CatalogImage from '../../../components/catalog-image';
import FlexBox from '../../../components/ui/flex-box';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { SPACE } from '../../../constants/design-tokens';
import { formatTime } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
import PressableCard from '../pressable-card';
import { formatEventDay, TICKET_STATES } from './event-labels';

/** Returns `{ tone, label }` for each state among `tickets`, with a count if their states differ. */
function summarizeStates(tickets) {
  return Object.entries(TICKET_STATES).flatMap(([state, { tone, getLabel }]) => {
    const count = tickets.filter((ticket) => ticket.state === state).length;
    if (count === 0) return [];
    return { tone, label: count === tickets.length ? getLabel() : `${getLabel()} · ${count}` };
  });
}

/** The tickets of one purchase in My tickets. */
export default function PurchaseCard({ purchase: { id, tickets } }) {
  const navigation = useNavigation();
  const [{ title, startsAt, imageUrl, tierName, quantity }] = tickets;
  const date = `${formatEventDay(startsAt)} · ${formatTime(startsAt)}`;
  const seats = `${quantity} × ${localizeText(tierName)}`;
  const isRescheduled = tickets.some((ticket) => ticket.isRescheduled && ticket.state === 'valid');
  const pills = [
    ...(isRescheduled ? [{ tone: 'warning', label: t`New date or venue` }] : []),
    ...summarizeStates(tickets),
  ];
  return (
    <PressableCard
      label={[localizeText(title), date, seats, ...pills.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('Ticket', { transactionId: id })}
      style={styles.card}
    >
      <CatalogImage
        imageUrl={imageUrl}
        icon={Ticket}
        contentPosition="right"
        style={styles.image}
      />
      <FlexBox isFlexible gap="xs" style={styles.details}>
        <StyledText variant="title" numberOfLines={2}>
          {localizeText(title)}
        </StyledText>
        <StyledText variant="small" color="textSecondary">
          {`${date}\n${seats}`}
        </StyledText>
        <FlexBox isRow justify="space-between">
          <FlexBox isRow isFlexible gap="xs" style={styles.pills}>
            {pills.map((pill) => (
              <StatusPill key={pill.label} {...pill} />
            ))}
          </FlexBox>
          {tickets.some(({ state }) => state === 'valid') && <ThemedIcon icon={QrCodeIcon} />}
        </FlexBox>
      </FlexBox>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: SPACE.md },
  image: { width: 104 },
  details: { padding: SPACE.md },
  pills: { flexWrap: 'wrap' },
});
