import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import HeroCard from '../../../components/ui/hero-card';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import LivePill from './live-pill';
import { describeMatch, formatScore } from './match-labels';
import TeamCrest from './team-crest';

function TeamColumn({ teamName }) {
  return (
    <FlexBox isFlexible align="center" gap="sm">
      <TeamCrest teamName={teamName} size={52} />
      <StyledText variant="smallStrong" color="onHeader" align="center">
        {teamName}
      </StyledText>
    </FlexBox>
  );
}

export default function LiveScoreboard({ match }) {
  return (
    <HeroCard
      isCentered
      isRow
      align="flex-start"
      gap="sm"
      accessible
      aria-label={describeMatch(match)}
      style={styles.board}
    >
      <TeamColumn teamName={match.home} />
      <FlexBox align="center" gap="sm">
        <StyledText variant="hero" color="onHeader" style={styles.score}>
          {formatScore(match)}
        </StyledText>
        <LivePill match={match} />
      </FlexBox>
      <TeamColumn teamName={match.away} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xl },
  score: { fontVariant: ['tabular-nums'] },
});
