import { z } from 'zod';

import { createLocalizedTextSchema, imageUrlSchema, instantSchema } from '../../catalog/schemas.js';
import { documentIdSchema } from '../../runtime/schemas.js';

const nameSchema = z.string().trim().min(1).max(80);

const COMMON_FIELDS = {
  id: documentIdSchema,
  title: createLocalizedTextSchema(100),
  summary: createLocalizedTextSchema(200),
  body: createLocalizedTextSchema(10_000),
  author: nameSchema,
  imageUrl: imageUrlSchema,
  publishedAt: instantSchema,
};

const trackSchema = z.strictObject({
  title: nameSchema,
  artist: nameSchema,
  durationSeconds: z.int().min(1).max(7200),
  url: z.url({ protocol: /^https$/ }).max(500),
});

export const articleSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...COMMON_FIELDS, kind: z.literal('news') }),
  z.strictObject({
    ...COMMON_FIELDS,
    kind: z.literal('music'),
    tracks: z.array(trackSchema).min(1).max(50),
  }),
  z.strictObject({
    ...COMMON_FIELDS,
    kind: z.literal('recipe'),
    servingCount: z.int().min(1).max(50),
    durationMinutes: z.int().min(1).max(1440),
    ingredients: z.array(createLocalizedTextSchema(120)).min(1).max(40),
    steps: z.array(createLocalizedTextSchema(500)).min(1).max(20),
  }),
]);
