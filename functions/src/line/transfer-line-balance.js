import { z } from 'zod';

import { MIN_TRANSFER_XOF } from '../domain/fees.js';
import { MAX_DATA_MB, MIN_DATA_TRANSFER_MB } from '../domain/line-amounts.js';
import { RequestError } from '../domain/request-error.js';
import { amountSchema, msisdnSchema } from '../runtime/schemas.js';
import {
  assertExactlyOneField,
  getReceivingLineFields,
  LINE_PAYMENT_STEPS,
} from './line-payment.js';

/** Moves airtime (`amountXof`) or data (`dataMb`) from the caller's line to another line. */
export const transferLineBalanceKind = {
  ...LINE_PAYMENT_STEPS,
  operation: 'transferLineBalance',
  inputFields: {
    recipientMsisdn: msisdnSchema,
    amountXof: amountSchema.min(MIN_TRANSFER_XOF, 'AMOUNT_BELOW_MINIMUM').optional(),
    dataMb: z.int().min(MIN_DATA_TRANSFER_MB, 'DATA_BELOW_MINIMUM').max(MAX_DATA_MB).optional(),
  },

  async createQuote(context, { user, input }) {
    const { recipientMsisdn, amountXof, dataMb } = input;
    assertExactlyOneField(input, ['amountXof', 'dataMb']);
    if (recipientMsisdn === user.msisdn) {
      throw new RequestError('SELF_TRANSFER', 'recipientMsisdn belongs to the caller');
    }
    const lineFields = await getReceivingLineFields(context, user, recipientMsisdn);
    return dataMb
      ? { ...lineFields, kind: 'data', fundingSource: 'data', amountXof: 0, dataMb }
      : { ...lineFields, kind: 'airtime', fundingSource: 'airtime', amountXof };
  },

  createGatewayRequest: ({ counterpartyMsisdn }) => ({
    gateway: 'operator',
    type: 'transferBalance',
    msisdn: counterpartyMsisdn,
  }),
};
