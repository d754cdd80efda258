import { z } from 'zod';

const TOKEN_KEY_PATTERN = /^token\d+$/;
const TOKEN_PATTERN = /^\d{20}$/;

const metadataSchema = z.array(z.object({ key: z.string(), value: z.string() })).catch([]);

/**
 * Returns `{ meterTokens, energyKwh }` from a GSMA transaction's `metadata`. The keys `token1`,
 * `token2` and so on give the order in which the meter accepts the tokens. It never throws.
 */
export function parseMeterTokens(metadata) {
  const entries = metadataSchema.parse(metadata);
  const meterTokens = entries
    .filter(({ key }) => TOKEN_KEY_PATTERN.test(key))
    .sort((left, right) => left.key.localeCompare(right.key, 'en', { numeric: true }))
    .map(({ value }) => value.replace(/[\s-]/g, ''))
    .filter((token) => TOKEN_PATTERN.test(token));
  const energyKwh = Number(entries.find(({ key }) => key === 'energyKwh')?.value);
  return { meterTokens, energyKwh: Number.isFinite(energyKwh) ? energyKwh : null };
}
