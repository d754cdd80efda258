import { isDeepStrictEqual } from 'node:util';

import { MINUTE_MS } from '../../../../functions/src/domain/time.js';
import { getScheduledMatch, KICKOFF_INTERVAL_MS } from './match-schedule.mjs';

const PAST_MATCH_COUNT = 8;
const UPCOMING_MATCH_COUNT = 6;
const KICKOFF_ROUNDING_MS = 15 * MINUTE_MS;

/** Creates the scores partner, which writes matches only through the signed `scoresFeed` endpoint. */
export function createScoresProvider({ clock, callEndpoint }) {
  const publishedMatches = new Map();
  let firstKickoffMs;
  let sequence = 0;

  async function publishMatches(matches) {
    sequence += 1;
    const body = { matches: matches.map((match) => ({ sequence, ...match })) };
    const reply = await callEndpoint('scoresFeed', { body });
    if (reply.status !== 200) throw new Error(`scoresFeed refused: ${reply.body.message}`);
    return reply.body;
  }

  /** Returns the indexes of the matches around `nowMs`, and of those that a clock jump left unfinished. */
  function listMatchIndexes(nowMs) {
    const currentIndex = Math.floor((nowMs - firstKickoffMs) / KICKOFF_INTERVAL_MS);
    const nearbyIndexes = Array.from(
      { length: PAST_MATCH_COUNT + 1 + UPCOMING_MATCH_COUNT },
      (_, offset) => Math.max(0, currentIndex - PAST_MATCH_COUNT) + offset,
    );
    const unfinishedIndexes = [...publishedMatches.keys()].filter(
      (index) => publishedMatches.get(index).state !== 'finished',
    );
    return [...new Set([...nearbyIndexes, ...unfinishedIndexes])];
  }

  /** Publishes each match of the schedule that changed since the last call. */
  async function playMatches() {
    const nowMs = clock.now();
    firstKickoffMs ??=
      nowMs - (nowMs % KICKOFF_ROUNDING_MS) - PAST_MATCH_COUNT * KICKOFF_INTERVAL_MS;
    const changes = listMatchIndexes(nowMs)
      .map((index) => ({ index, match: getScheduledMatch(firstKickoffMs, index, nowMs) }))
      .filter(({ index, match }) => !isDeepStrictEqual(match, publishedMatches.get(index)));
    if (changes.length === 0) return;

    await publishMatches(changes.map(({ match }) => match));
    for (const { index, match } of changes) publishedMatches.set(index, match);
  }

  return { playMatches, publishMatches };
}
