import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import SoundRings from '../../../components/ui/sound-rings';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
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
  const styles = useStyles();
  return (
    <FlexBox
      isRow
      align="flex-start"
      gap="sm"
      accessible
      aria-label={describeMatch(match)}
      style={styles.board}
    >
      <FlexBox align="center" justify="center" style={StyleSheet.absoluteFill}>
        <SoundRings />
      </FlexBox>
      <TeamColumn teamName={match.home} />
      <FlexBox align="center" gap="sm">
        <StyledText variant="hero" color="onHeader" style={styles.score}>
          {formatScore(match)}
        </StyledText>
        <LivePill match={match} />
      </FlexBox>
      <TeamColumn teamName={match.away} />
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  board: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  score: { fontVariant: ['tabular-nums'] },
}));
