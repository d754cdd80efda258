import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getMatchesQuery } from '../../../api/queries/content';
import FlexBox from '../../../components/ui/flex-box';
import PressableArea from '../../../components/ui/pressable-area';
import SectionTitle from '../../../components/ui/section-title';
import SkeletonRows from '../../../components/ui/skeleton-rows';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { SPACE } from '../../../constants/design-tokens';
import { useIsOnline } from '../../../hooks/use-runtime';
import { localizeText } from '../../../utils/format-values';
import LivePill from './live-pill';
import { describeMatch, formatScore } from './match-labels';
import { useMatches } from './use-matches';

const MAX_MATCH_COUNT = 3;

function ScoreLine({ match, onPress }) {
  return (
    <PressableArea label={describeMatch(match)} onPress={onPress} style={styles.match}>
      <FlexBox isRow gap="sm">
        <StyledText variant="small" color="textSecondary" numberOfLines={1} style={styles.fill}>
          {localizeText(match.league)}
        </StyledText>
        <LivePill match={match} />
      </FlexBox>
      <FlexBox isRow gap="md">
        <StyledText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
          {match.home}
        </StyledText>
        <StyledText variant="heading" style={styles.score}>
          {formatScore(match)}
        </StyledText>
        <StyledText variant="bodyStrong" align="right" numberOfLines={2} style={styles.fill}>
          {match.away}
        </StyledText>
      </FlexBox>
    </PressableArea>
  );
}

/** The first live matches, for the Marketplace tab. It is absent while no match is being played. */
export default function LiveScoresSection() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: matches, error } = useMatches(getMatchesQuery('live', MAX_MATCH_COUNT));
  const openScores = () => navigation.navigate('Scores');

  const isLoading = !matches && isOnline && !error;
  if (!isLoading && !matches?.length) return null;
  return (
    <>
      <SectionTitle
        title={t`Live`}
        action={{ label: t`See all`, accessibilityLabel: t`See all scores`, onPress: openScores }}
      />
      {isLoading ? (
        <SkeletonRows rowCount={2} />
      ) : (
        <SurfaceCard isList>
          {matches.map((match) => (
            <ScoreLine key={match.id} match={match} onPress={openScores} />
          ))}
        </SurfaceCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  match: { gap: SPACE.xs, paddingVertical: SPACE.md },
  fill: { flex: 1 },
  score: { fontVariant: ['tabular-nums'] },
});
