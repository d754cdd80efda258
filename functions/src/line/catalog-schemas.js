import { z } from 'zod';

import { createLocalizedTextSchema, instantSchema } from '../catalog/schemas.js';
import { MAX_DATA_MB } from '../domain/line-amounts.js';
import { PASS_CATEGORIES } from '../domain/passes.js';
import { amountSchema, documentIdSchema } from '../runtime/schemas.js';

const MAX_VALIDITY_HOURS = 366 * 24;

const volumeSchema = z.int().min(1).max(MAX_DATA_MB);
const countSchema = z.int().min(1).max(100_000);
const ussdCodeSchema = z.string().regex(/^[*#][\d*#]{1,30}#$/);

function toNullable(schema) {
  return schema.nullable().default(null);
}

function hasValidPromotion({ priceXof, promoPriceXof, promoStartAt, promoEndAt }) {
  const promotionFields = [promoPriceXof, promoStartAt, promoEndAt];
  if (promotionFields.includes(null)) return promotionFields.every((value) => value === null);
  return promoPriceXof < priceXof && promoStartAt < promoEndAt;
}

export const passSchema = z
  .strictObject({
    id: documentIdSchema,
    category: z.enum(PASS_CATEGORIES),
    name: createLocalizedTextSchema(40),
    description: toNullable(createLocalizedTextSchema(120)),
    priceXof: amountSchema,
    promoPriceXof: toNullable(amountSchema),
    promoStartAt: toNullable(instantSchema),
    promoEndAt: toNullable(instantSchema),
    volumeMb: toNullable(volumeSchema),
    minutes: toNullable(countSchema),
    smsCount: toNullable(countSchema),
    unlimitedServices: z
      .array(z.enum(['call', 'sms', 'data']))
      .max(3)
      .default([]),
    validityHours: z.int().min(1).max(MAX_VALIDITY_HOURS),
    ussdCode: toNullable(ussdCodeSchema),
    isOnSale: z.boolean().default(true),
  })
  .refine(
    hasValidPromotion,
    'a promotion needs promoPriceXof below priceXof and promoStartAt before promoEndAt',
  );

export const dataVolumeSchema = z.strictObject({
  id: documentIdSchema,
  dataMb: volumeSchema,
  priceXof: amountSchema,
  isOnSale: z.boolean().default(true),
});
