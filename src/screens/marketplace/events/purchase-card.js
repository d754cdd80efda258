import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';

import CatalogImage from '../../../components/catalog-image';
import FlexBox from '../../../components/ui/flex-box';
import PressableArea from '../../../components/ui/pressable-area';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatTime } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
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
  const styles = useStyles();
  const [{ title, startsAt, imageUrl, tierName, quantity }] = tickets;
  const date = `${formatEventDay(startsAt)} · ${formatTime(startsAt)}`;
  const seats = `${quantity} × ${localizeText(tierName)}`;
  const states = summarizeStates(tickets);
  return (
    <PressableArea
      label={[localizeText(title), date, seats, ...states.map(({ label }) => label)].join(', ')}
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
          <FlexBox isRow isFlexible gap="xs" style={styles.states}>
            {states.map((state) => (
              <StatusPill key={state.label} {...state} />
            ))}
          </FlexBox>
          {tickets.some(({ state }) => state === 'valid') && <ThemedIcon icon={QrCodeIcon} />}
        </FlexBox>
      </FlexBox>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    marginBottom: SPACE.md,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { width: 104 },
  details: { padding: SPACE.md },
  states: { flexWrap: 'wrap' },
}));
