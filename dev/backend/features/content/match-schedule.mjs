import { MINUTE_MS } from '../../../../functions/src/domain/time.js';
import { computeSha256 } from '../../../../functions/src/runtime/hashes.js';
import { LEAGUES } from './samples/leagues.mjs';

// Matches last longer than this interval, so two or three are live at any time.
export const KICKOFF_INTERVAL_MS = 45 * MINUTE_MS;

const HALF_MINUTES = 45;
const BREAK_MINUTES = 15;
const MAX_GOAL_COUNT = 5;

/** Returns the home and away teams of a league's match number `fixtureIndex`, by round robin. */
function getPairing(teams, fixtureIndex) {
  const matchesPerRound = teams.length / 2;
  const [fixedTeam, ...otherTeams] = teams;
  const rotation = Math.floor(fixtureIndex / matchesPerRound) % otherTeams.length;
  const order = [fixedTeam, ...otherTeams.slice(rotation), ...otherTeams.slice(0, rotation)];
  const pairIndex = fixtureIndex % matchesPerRound;
  return { home: order[pairIndex], away: order.at(-1 - pairIndex) };
}

/** Counts the goals up to `minute`. Each hash byte below 90 is the minute before one goal. */
function countGoals(seed, minute) {
  const bytes = Buffer.from(computeSha256(seed), 'hex').subarray(0, MAX_GOAL_COUNT);
  return bytes.filter((byte) => byte < minute).length;
}

function getProgress(elapsedMinutes) {
  if (elapsedMinutes < 0) return { state: 'scheduled', playedMinutes: 0 };
  if (elapsedMinutes < HALF_MINUTES) return { state: 'live', playedMinutes: elapsedMinutes + 1 };
  if (elapsedMinutes < HALF_MINUTES + BREAK_MINUTES) {
    return { state: 'live', playedMinutes: HALF_MINUTES, isHalfTime: true };
  }
  const playedMinutes = elapsedMinutes - BREAK_MINUTES + 1;
  if (playedMinutes <= 2 * HALF_MINUTES) return { state: 'live', playedMinutes };
  return { state: 'finished', playedMinutes: 2 * HALF_MINUTES };
}

/** Returns match number `matchIndex` of an endless schedule as it stands at `nowMs`, in feed format. */
export function getScheduledMatch(firstKickoffMs, matchIndex, nowMs) {
  const league = LEAGUES[matchIndex % LEAGUES.length];
  const id = `${league.id}-${matchIndex}`;
  const startsAt = firstKickoffMs + matchIndex * KICKOFF_INTERVAL_MS;
  const elapsedMinutes = Math.floor((nowMs - startsAt) / MINUTE_MS);
  const { state, playedMinutes, isHalfTime = false } = getProgress(elapsedMinutes);
  return {
    id,
    leagueId: league.id,
    league: league.name,
    ...getPairing(league.teams, Math.floor(matchIndex / LEAGUES.length)),
    startsAt: new Date(startsAt).toISOString(),
    state,
    scoreHome: countGoals(`${id}:home`, playedMinutes),
    scoreAway: countGoals(`${id}:away`, playedMinutes),
    minute: state === 'live' ? playedMinutes : null,
    isHalfTime,
  };
}
