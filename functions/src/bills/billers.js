import { z } from 'zod';

import { createLocalizedTextSchema } from '../catalog/schemas.js';
import { parseBillerReference } from '../domain/bill-reference.js';
import { BILLER_CATEGORIES } from '../domain/billers.js';
import { RequestError } from '../domain/request-error.js';
import { getRecord } from '../runtime/documents.js';
import { consumeLookupLimit } from '../runtime/rate-limit.js';
import { amountSchema, documentIdSchema } from '../runtime/schemas.js';

const referenceLengthSchema = z.int().min(1).max(30);

export const billerSchema = z.strictObject({
  id: documentIdSchema,
  category: z.enum(BILLER_CATEGORIES),
  name: z.string().trim().min(1).max(80),
  keywords: z.array(z.string().min(1).max(30)).max(12).default([]),
  referenceLabel: createLocalizedTextSchema(40),
  referenceFormat: z
    .strictObject({
      isNumeric: z.boolean(),
      minLength: referenceLengthSchema,
      maxLength: referenceLengthSchema,
    })
    .refine(({ minLength, maxLength }) => minLength <= maxLength, 'minLength exceeds maxLength'),
  minXof: amountSchema,
  hasAccountLookup: z.boolean().default(false),
  issuesMeterTokens: z.boolean().default(false),
  location: z
    .strictObject({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
      address: z.string().trim().min(1).max(120),
    })
    .nullable()
    .default(null),
});

export const BILLER_ACCOUNT_FIELDS = { billerId: documentIdSchema, reference: z.string().max(64) };

/** Returns the GSMA identifiers of a customer's account at a biller. */
export function getBillerParty(billerId, reference) {
  return { serviceprovider: billerId, consumerno: reference };
}

/** Returns `{ biller, reference, holderName }`. `holderName` is null if the biller has no lookup. */
export async function resolveBillerAccount(context, userId, input) {
  const biller = await getRecord(context.db, `billers/${input.billerId}`);
  if (!biller) throw new RequestError('BILLER_NOT_FOUND', `no biller has id ${input.billerId}`);
  const { ok, reason, reference } = parseBillerReference(input.reference, biller.referenceFormat);
  if (!ok) throw new RequestError(reason, `reference does not match the format of ${biller.id}`);
  if (!biller.hasAccountLookup) return { biller, reference, holderName: null };

  await consumeLookupLimit(context, userId);
  const party = getBillerParty(biller.id, reference);
  const holderName = await context.gateways.money.fetchAccountName(party);
  if (!holderName) {
    throw new RequestError('BILLER_ACCOUNT_NOT_FOUND', `${biller.id} has no such reference`);
  }
  return { biller, reference, holderName };
}

/** Returns the account holder's name that the app shows before the PIN step. */
export const lookUpBillerAccount = {
  schema: z.object(BILLER_ACCOUNT_FIELDS),

  async handle(context, { userId, input }) {
    const { reference, holderName } = await resolveBillerAccount(context, userId, input);
    return { reference, holderName };
  },
};
