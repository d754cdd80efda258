import { z } from 'zod';

import { createLocalizedTextSchema, imageUrlSchema, instantSchema } from '../../catalog/schemas.js';
import { EVENT_CATEGORIES } from '../../domain/events.js';
import { amountSchema, documentIdSchema } from '../../runtime/schemas.js';
import { applySoldSeatCount } from './seats.js';

const nameSchema = z.string().trim().min(1).max(80);

const tierSchema = z.strictObject({
  id: documentIdSchema,
  name: createLocalizedTextSchema(40),
  priceXof: amountSchema,
  capacity: z.int().min(0).max(200_000),
});

function hasUniqueIds(tiers) {
  return new Set(tiers.map(({ id }) => id)).size === tiers.length;
}

export const eventCollection = {
  schema: z.strictObject({
    id: documentIdSchema,
    category: z.enum(EVENT_CATEGORIES),
    title: createLocalizedTextSchema(80),
    description: createLocalizedTextSchema(600),
    startsAt: instantSchema,
    venue: nameSchema,
    locality: nameSchema,
    organizerId: documentIdSchema,
    imageUrl: imageUrlSchema,
    isFeatured: z.boolean().default(false),
    tiers: z.array(tierSchema).min(1).max(8).refine(hasUniqueIds, 'tier ids must be unique'),
  }),

  /** Keeps each tier's `soldCount`. An omitted tier that has sales stays, with no capacity. */
  mergeRecord(record, storedRecord) {
    const storedTiers = storedRecord?.tiers ?? [];
    const soldCounts = new Map(storedTiers.map(({ id, soldCount }) => [id, soldCount]));
    const withdrawnTiers = storedTiers
      .filter(({ id, soldCount }) => soldCount > 0 && !record.tiers.some((tier) => tier.id === id))
      .map((tier) => ({ ...tier, capacity: 0 }));
    const tiers = [...record.tiers, ...withdrawnTiers].map((tier) =>
      applySoldSeatCount(tier, soldCounts.get(tier.id) ?? 0),
    );
    return { ...record, tiers };
  },
};
