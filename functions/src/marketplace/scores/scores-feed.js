import { z } from 'zod';

import { createLocalizedTextSchema, instantSchema } from '../../catalog/schemas.js';
import { DAY_MS } from '../../domain/time.js';
import { documentIdSchema } from '../../runtime/schemas.js';

const MAX_MATCH_COUNT = 50;
const RETENTION_MS = 30 * DAY_MS;

const teamNameSchema = z.string().trim().min(1).max(40);
const scoreSchema = z.int().min(0).max(999);

const matchSchema = z
  .object({
    id: documentIdSchema,
    sequence: z.int().min(0),
    leagueId: documentIdSchema,
    league: createLocalizedTextSchema(60),
    home: teamNameSchema,
    away: teamNameSchema,
    startsAt: instantSchema,
    state: z.enum(['scheduled', 'live', 'finished']),
    scoreHome: scoreSchema,
    scoreAway: scoreSchema,
    minute: z.int().min(0).max(150).nullable().default(null),
    isHalfTime: z.boolean().default(false),
  })
  .refine(({ state, minute }) => (state === 'live') === (minute !== null), { path: ['minute'] });

/** Returns the update with the highest `sequence` for each match id of `updates`. */
function getLatestUpdates(updates) {
  const sortedUpdates = updates.toSorted((left, right) => left.sequence - right.sequence);
  return [...new Map(sortedUpdates.map((update) => [update.id, update])).values()];
}

/** Stores each match whose `sequence` is above the stored one, so that delivery order is irrelevant. */
export const scoresFeed = {
  method: 'POST',
  partner: 'scores',
  schema: z.object({ matches: z.array(matchSchema).min(1).max(MAX_MATCH_COUNT) }),

  handle({ db, clock }, { input }) {
    const updates = getLatestUpdates(input.matches);
    const references = updates.map(({ id }) => db.doc(`matches/${id}`));

    return db.runTransaction(async (dbTransaction) => {
      const snapshots = await dbTransaction.getAll(...references);
      const newerUpdates = updates.filter(
        ({ sequence }, index) => sequence > (snapshots[index].get('sequence') ?? -1),
      );
      for (const { id, ...match } of newerUpdates) {
        const deleteAt = new Date(match.startsAt + RETENTION_MS);
        dbTransaction.set(db.doc(`matches/${id}`), { ...match, updatedAt: clock.now(), deleteAt });
      }
      const appliedCount = newerUpdates.length;
      return { appliedCount, ignoredCount: input.matches.length - appliedCount };
    });
  },
};
