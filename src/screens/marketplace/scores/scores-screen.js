import { t } from '@lingui/core/macro';
import { getDayKey } from '@tama/functions/domain/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getMatchesQuery } from '../../../api/queries/content';
import QueryList from '../../../components/query-list';
import ChoicePills from '../../../components/ui/choice-pills';
import FlexBox from '../../../components/ui/flex-box';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { SPACE } from '../../../constants/design-tokens';
import { useRuntime } from '../../../hooks/use-runtime';
import { localizeText } from '../../../utils/format-values';
import CardSkeleton from '../card-skeleton';
import LiveScoreboard from './live-scoreboard';
import { formatMatchDay } from './match-labels';
import MatchRow from './match-row';
import { useMatches } from './use-matches';

/** Returns `{ id, matches }` for each league and day, in the order of their first match. */
function groupMatches(matches) {
  const groups = new Map();
  for (const match of matches) {
    const dayKey = match.state === 'live' ? 'live' : getDayKey(match.startsAt);
    const id = `${match.leagueId}:${dayKey}`;
    groups.set(id, { id, matches: [...(groups.get(id)?.matches ?? []), match] });
  }
  return [...groups.values()];
}

function LeagueGroup({ matches }) {
  const { clock } = useRuntime();
  const [firstMatch] = matches;
  const isLive = firstMatch.state === 'live';
  return (
    <FlexBox gap="sm" style={styles.group}>
      <FlexBox isRow gap="md">
        <StyledText variant="bodyStrong" role="heading" style={styles.league}>
          {localizeText(firstMatch.league)}
        </StyledText>
        {!isLive && (
          <StyledText variant="small" color="textSecondary">
            {formatMatchDay(firstMatch, clock.now())}
          </StyledText>
        )}
      </FlexBox>
      {isLive ? (
        matches.map((match) => <LiveScoreboard key={match.id} match={match} />)
      ) : (
        <SurfaceCard isList>
          {matches.map((match) => (
            <MatchRow key={match.id} match={match} />
          ))}
        </SurfaceCard>
      )}
    </FlexBox>
  );
}

export default function ScoresScreen() {
  const [state, setState] = useState('live');
  const query = useMatches(getMatchesQuery(state));

  const options = [
    { value: 'live', label: t`Live` },
    { value: 'scheduled', label: t`Fixtures` },
    { value: 'finished', label: t`Results` },
  ];
  const showFixtures = { label: t`See the fixtures`, onPress: () => setState('scheduled') };
  const emptyStates = {
    live: {
      icon: Trophy,
      title: t`No live match right now`,
      message: t`Scores appear here from kick-off.`,
      action: showFixtures,
    },
    scheduled: {
      icon: CalendarClock,
      title: t`No match is scheduled`,
      message: t`Fixtures appear here once they are announced.`,
      action: { label: t`See the results`, onPress: () => setState('finished') },
    },
    finished: {
      icon: Trophy,
      title: t`No results yet`,
      message: t`Results appear here after the final whistle.`,
      action: showFixtures,
    },
  };

  return (
    <ScreenLayout variant="list" title={t`Scores`}>
      <QueryList
        query={query}
        items={query.data && groupMatches(query.data)}
        header={<ChoicePills options={options} value={state} onChange={setState} />}
        skeleton={state === 'live' ? <CardSkeleton rowCount={3} imageHeight={140} /> : undefined}
        empty={emptyStates[state]}
        renderItem={({ item }) => <LeagueGroup matches={item.matches} />}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  league: { flex: 1 },
});
