import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';

import FlexBox from '../../../components/ui/flex-box';
import PressableArea from '../../../components/ui/pressable-area';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatTime } from '../../../utils/format-dates';
import { formatXof, localizeText } from '../../../utils/format-values';
import { describeEvent, formatEventDay } from './event-labels';
import EventPoster from './event-poster';

function TierPill({ tier }) {
  const isSoldOut = tier.remaining === 0;
  const offer = isSoldOut ? t`Sold out` : formatXof(tier.priceXof);
  const label = `${localizeText(tier.name)} · ${offer}`;
  return <StatusPill tone={isSoldOut ? 'neutral' : 'primary'} label={label} />;
}

/** An event in the list, with its date, venue and tiers. */
export default function EventCard({ event }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { startsAt, venue, locality, tiers } = event;
  return (
    <PressableArea
      label={describeEvent(event)}
      onPress={() => navigation.navigate('Event', { event })}
      style={styles.card}
    >
      <EventPoster
        event={event}
        badge={`${formatEventDay(startsAt)} · ${formatTime(startsAt)}`}
        style={styles.poster}
      />
      <FlexBox gap="sm" style={styles.details}>
        <FlexBox isRow gap="sm">
          <ThemedIcon icon={MapPin} color="textSecondary" size={16} />
          <StyledText variant="small" color="textSecondary" style={styles.venue}>
            <StyledText variant="smallStrong">{venue}</StyledText>
            {` · ${locality}`}
          </StyledText>
        </FlexBox>
        <FlexBox isRow style={styles.tiers}>
          {tiers.map((tier) => (
            <TierPill key={tier.id} tier={tier} />
          ))}
        </FlexBox>
      </FlexBox>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  poster: { minHeight: 164 },
  details: { padding: SPACE.md },
  venue: { flex: 1 },
  tiers: { flexWrap: 'wrap', gap: 6 },
}));
