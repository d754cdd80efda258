import { z } from 'zod';

import { createLocalizedTextSchema, imageUrlSchema } from '../../catalog/schemas.js';
import { PRODUCT_CATEGORIES } from '../../domain/store.js';
import { amountSchema, documentIdSchema } from '../../runtime/schemas.js';
import { getStockFields } from './stock.js';

/** A record gives `suppliedCount`, the units ever supplied; `stock` is what remains of them. */
export const productCollection = {
  schema: z
    .strictObject({
      id: documentIdSchema,
      category: z.enum(PRODUCT_CATEGORIES),
      name: createLocalizedTextSchema(80),
      description: createLocalizedTextSchema(600),
      highlights: z.array(createLocalizedTextSchema(80)).max(6),
      warrantyMonths: z.int().min(0).max(120),
      imageUrl: imageUrlSchema,
      priceXof: amountSchema,
      offerPriceXof: amountSchema.nullable().default(null),
      suppliedCount: z.int().min(0).max(10_000_000),
      sortIndex: z.int().min(0).max(1_000_000),
    })
    .refine(({ priceXof, offerPriceXof }) => offerPriceXof === null || offerPriceXof < priceXof, {
      path: ['offerPriceXof'],
      message: 'offerPriceXof must be below priceXof',
    }),

  mergeRecord: (record, storedRecord) => ({
    ...record,
    ...getStockFields(record.suppliedCount, storedRecord?.soldCount ?? 0),
  }),
};
