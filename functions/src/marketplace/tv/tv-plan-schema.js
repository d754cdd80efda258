import { z } from 'zod';

import { createLocalizedTextSchema } from '../../catalog/schemas.js';
import { MAX_AMOUNT_XOF } from '../../domain/amount.js';
import { MAX_PREPAID_DAYS } from '../../domain/tv-subscription.js';
import { OFFERING_FIELDS, offeringIdSchema } from '../offering.js';

export const tvPlanSchema = z.strictObject({
  ...OFFERING_FIELDS,
  name: createLocalizedTextSchema(60),
  category: z.enum(['tv', 'vod']),
  priceXof: z.int().min(1).max(MAX_AMOUNT_XOF),
  periodDays: z.int().min(1).max(MAX_PREPAID_DAYS),
  highlights: z.array(createLocalizedTextSchema(60)).max(6).default([]),
  offeringId: offeringIdSchema,
});
