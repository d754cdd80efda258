import { z } from 'zod';

import { consumeCheckoutLimit } from './checkout-limit.js';

export const purchaseFundingSchema = z.enum(['wallet', 'card']);

/** Returns the quote of a purchase by `user`, paid from the wallet or by card. */
export async function createPurchaseQuote(context, user, quoteFields) {
  if (quoteFields.fundingSource === 'card') await consumeCheckoutLimit(context, user.id);
  const details = { ...quoteFields.details, language: user.language };
  return { ...quoteFields, kind: 'purchase', details };
}

/** Routes a card purchase to the hosted checkout, and a wallet purchase to the seller's account. */
export function createPurchaseRequest(transaction, sellerId) {
  if (transaction.fundingSource === 'card') return { gateway: 'checkout', method: 'card' };
  return {
    gateway: 'money',
    type: 'merchantpay',
    debitParty: { msisdn: transaction.userMsisdn },
    creditParty: { organisationid: sellerId },
  };
}
