import { z } from 'zod';

import { amountSchema, documentIdSchema } from '../runtime/schemas.js';

/** `id` is the bank's identifier at the checkout gateway. */
export const bankCollection = {
  schema: z
    .strictObject({
      id: documentIdSchema,
      name: z.string().trim().min(1).max(60),
      monogram: z.string().regex(/^[A-Z]{2,3}$/),
      color: z.string().regex(/^#[0-9a-f]{6}$/),
      minXof: amountSchema,
      maxXof: amountSchema,
    })
    .refine((bank) => bank.minXof <= bank.maxXof, {
      path: ['maxXof'],
      message: 'maxXof must not be below minXof',
    }),
};
