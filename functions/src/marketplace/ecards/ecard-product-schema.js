import { z } from 'zod';

import { createLocalizedTextSchema } from '../../catalog/schemas.js';
import { MAX_AMOUNT_XOF } from '../../domain/amount.js';
import { OFFERING_FIELDS, offeringIdSchema } from '../offering.js';

const denominationSchema = z.strictObject({
  denominationXof: z.int().min(1).max(MAX_AMOUNT_XOF),
  offeringId: offeringIdSchema,
  label: createLocalizedTextSchema(40).nullable().default(null),
  isAvailable: z.boolean().default(true),
});

function hasDistinctAmounts(denominations) {
  const amounts = denominations.map(({ denominationXof }) => denominationXof);
  return new Set(amounts).size === amounts.length;
}

export const ecardProductSchema = z.strictObject({
  ...OFFERING_FIELDS,
  name: z.string().trim().min(1).max(60),
  category: z.enum(['game_content', 'game_card', 'streaming']),
  instructions: createLocalizedTextSchema(300),
  denominations: z
    .array(denominationSchema)
    .min(1)
    .max(12)
    .refine(hasDistinctAmounts, 'denominationXof values must be distinct'),
});
