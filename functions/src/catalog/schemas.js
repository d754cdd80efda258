import { z } from 'zod';

/** Catalog text in both languages. */
export function createLocalizedTextSchema(maxLength) {
  const textSchema = z.string().trim().normalize().min(1).max(maxLength);
  return z.strictObject({ fr: textSchema, en: textSchema });
}

/** Accepts an ISO 8601 instant with an offset, and outputs epoch milliseconds. */
export const instantSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

export const imageUrlSchema = z.url({ protocol: /^https?$/ }).max(500);
