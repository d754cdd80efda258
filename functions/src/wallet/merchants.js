import { z } from 'zod';

import { MERCHANT_CODE_LENGTH, parseMerchantCode } from '../domain/merchant-code.js';
import { isDynamicPaymentQr, MAX_QR_PAYLOAD_LENGTH, parsePaymentQr } from '../domain/payment-qr.js';
import { RequestError } from '../domain/request-error.js';
import { getRecord, toRecord } from '../runtime/documents.js';
import { consumeLookupLimit } from '../runtime/rate-limit.js';
import { assertQrUnclaimed } from './qr-claims.js';

const aliasSchema = z.guid().toLowerCase();

/** The `id` of a merchant is the PI-SPI alias in its QR codes. */
export const merchantSchema = z.strictObject({
  id: aliasSchema,
  name: z.string().trim().min(1).max(80),
  shortCode: z.string().length(MERCHANT_CODE_LENGTH).regex(/^\d+$/),
  address: z.string().trim().min(1).max(120),
});

/** A request has one of these fields. The Firebase SDK sends an undefined one as null. */
export const MERCHANT_FIELDS = {
  // Twice the maximum, because a code point is up to two UTF-16 code units.
  qrPayload: z
    .string()
    .max(2 * MAX_QR_PAYLOAD_LENGTH)
    .nullish(),
  shortCode: z.string().max(32).nullish(),
};

async function resolveQrPayload({ db }, qrPayload) {
  const qr = parsePaymentQr(qrPayload);
  if (!qr.ok) throw new RequestError(qr.reason, 'qrPayload is not a payable PI-SPI code');
  if (qr.payeeType !== 'merchant') {
    throw new RequestError('NOT_A_MERCHANT_QR', `payeeType is ${qr.payeeType}`);
  }
  const alias = aliasSchema.safeParse(qr.payeeId);
  return {
    merchant: alias.success ? await getRecord(db, `merchants/${alias.data}`) : null,
    amountXof: qr.amountXof,
    saleReference: qr.reference,
    isDynamic: isDynamicPaymentQr(qrPayload),
  };
}

async function resolveShortCode({ db }, text) {
  const { ok, reason, shortCode } = parseMerchantCode(text);
  if (!ok) throw new RequestError(reason, `shortCode must have ${MERCHANT_CODE_LENGTH} digits`);

  // A code that two merchants share by a catalog error must pay neither.
  const { docs } = await db
    .collection('merchants')
    .where('shortCode', '==', shortCode)
    .limit(2)
    .get();
  const merchant = docs.length === 1 ? toRecord(docs[0]) : null;
  return { merchant, amountXof: null, saleReference: null, isDynamic: false };
}

/** Returns `{ merchant, amountXof, saleReference, isDynamic }` for a scanned or typed code. */
export async function resolveSale(context, { qrPayload = null, shortCode = null }) {
  if ((qrPayload === null) === (shortCode === null)) {
    throw new RequestError('INVALID_INPUT', 'exactly one of qrPayload and shortCode is required');
  }
  const sale = await (qrPayload === null
    ? resolveShortCode(context, shortCode)
    : resolveQrPayload(context, qrPayload));
  if (!sale.merchant) throw new RequestError('MERCHANT_NOT_FOUND', 'no merchant has this code');
  return sale;
}

/** Returns the registered merchant that the app shows before the PIN step. */
export const lookUpMerchant = {
  schema: z.object(MERCHANT_FIELDS),

  async handle(context, { userId, input }) {
    await consumeLookupLimit(context, userId);
    const { merchant, amountXof, saleReference, isDynamic } = await resolveSale(context, input);
    const { id: merchantId, name, shortCode, address } = merchant;
    if (isDynamic) await assertQrUnclaimed(context, { userId, merchantId, saleReference });
    return { merchantId, name, shortCode, address, amountXof, saleReference };
  },
};
