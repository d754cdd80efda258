import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { describeMatch, formatMatchStatus } from './match-labels';
import TeamCrest from './team-crest';

function TeamLine({ teamName, score, hasLost }) {
  const color = hasLost ? 'textSecondary' : 'text';
  return (
    <FlexBox isRow gap="sm">
      <TeamCrest teamName={teamName} />
      <StyledText variant={hasLost ? 'body' : 'bodyStrong'} color={color} style={styles.name}>
        {teamName}
      </StyledText>
      {score !== null && (
        <StyledText variant="title" color={color} style={styles.score}>
          {score}
        </StyledText>
      )}
    </FlexBox>
  );
}

/** A scheduled or finished match. */
export default function MatchRow({ match }) {
  const { home, away, scoreHome, scoreAway } = match;
  const isFinished = match.state === 'finished';
  return (
    <FlexBox isRow gap="md" accessible aria-label={describeMatch(match)} style={styles.row}>
      <FlexBox isFlexible gap="sm">
        <TeamLine
          teamName={home}
          score={isFinished ? scoreHome : null}
          hasLost={scoreHome < scoreAway}
        />
        <TeamLine
          teamName={away}
          score={isFinished ? scoreAway : null}
          hasLost={scoreAway < scoreHome}
        />
      </FlexBox>
      <StatusPill tone={isFinished ? 'neutral' : 'primary'} label={formatMatchStatus(match)} />
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  name: { flex: 1 },
  score: { fontVariant: ['tabular-nums'] },
});
