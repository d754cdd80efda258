import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { SPACE } from '../../../constants/design-tokens';
import { formatTime } from '../../../utils/format-dates';
import { formatXof, localizeText } from '../../../utils/format-values';
import PressableCard from '../pressable-card';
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
  const { startsAt, venue, locality, tiers } = event;
  return (
    <PressableCard
      label={describeEvent(event)}
      onPress={() => navigation.navigate('Event', { event })}
      style={styles.card}
    >
      <EventPoster event={event} badge={formatEventDay(startsAt)} style={styles.poster} />
      <FlexBox gap="sm" style={styles.details}>
        <FlexBox isRow gap="sm">
          <ThemedIcon icon={MapPin} color="textSecondary" size={16} />
          <FlexBox isFlexible>
            <StyledText variant="smallStrong">{venue}</StyledText>
            <StyledText variant="small" color="textSecondary">
              {locality}
            </StyledText>
          </FlexBox>
          <ThemedIcon icon={Clock} color="textSecondary" size={16} />
          <StyledText variant="smallStrong">{formatTime(startsAt)}</StyledText>
        </FlexBox>
        <FlexBox isRow style={styles.tiers}>
          {tiers.map((tier) => (
            <TierPill key={tier.id} tier={tier} />
          ))}
        </FlexBox>
      </FlexBox>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.lg },
  poster: { minHeight: 164 },
  details: { padding: SPACE.md },
  tiers: { flexWrap: 'wrap', gap: 6 },
});
