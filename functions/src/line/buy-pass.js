import { z } from 'zod';

import { getPassPrice } from '../domain/passes.js';
import { documentIdSchema, msisdnSchema } from '../runtime/schemas.js';
import { getOfferOnSale, getReceivingLineFields, LINE_PAYMENT_STEPS } from './line-payment.js';
import { createSubscription, endSubscription } from './subscriptions.js';

const TERM_FIELDS = [
  'id',
  'name',
  'category',
  'volumeMb',
  'minutes',
  'smsCount',
  'unlimitedServices',
  'validityHours',
];

/** Returns what the user buys with `pass`, so that a later catalog change does not alter it. */
function getPassTerms(pass) {
  return Object.fromEntries(TERM_FIELDS.map((fieldName) => [fieldName, pass[fieldName]]));
}

export const buyPassKind = {
  ...LINE_PAYMENT_STEPS,
  operation: 'buyPass',
  inputFields: {
    passId: documentIdSchema,
    fundingSource: z.enum(['airtime', 'wallet']),
    recipientMsisdn: msisdnSchema.optional(),
  },

  async createQuote(context, { user, input }) {
    const pass = await getOfferOnSale(context, 'passes', input.passId);
    const lineFields = await getReceivingLineFields(context, user, input.recipientMsisdn);
    return {
      ...lineFields,
      kind: 'purchase',
      fundingSource: input.fundingSource,
      amountXof: getPassPrice(pass, context.clock.now()),
      counterparty: pass.name[user.language],
      purchaseName: pass.name,
      details: { pass: getPassTerms(pass), isGift: lineFields.counterpartyMsisdn !== user.msisdn },
    };
  },

  createGatewayRequest({ counterpartyMsisdn, details }) {
    const { id, name, ...terms } = details.pass;
    return {
      gateway: 'operator',
      type: 'productOrder',
      offeringId: `pass:${id}`,
      msisdn: counterpartyMsisdn,
      characteristics: { passId: id, name: name.fr, ...terms },
    };
  },

  fulfill(context, dbTransaction, transaction, { completedAt }) {
    const userId = transaction.details.isGift ? transaction.recipientUserId : transaction.userId;
    if (!userId) return;
    // Validity runs from the operator's activation, which precedes a late settlement.
    const startAt = Math.min(completedAt ?? Infinity, context.clock.now());
    createSubscription(context, dbTransaction, { transaction, userId, startAt });
  },

  revoke: (context, dbTransaction, { id }) => endSubscription(context, dbTransaction, id),
};
