import { RequestError } from '../domain/request-error.js';
import { getPartnerAccount } from '../ledger/accounts.js';
import { amountSchema } from '../runtime/schemas.js';
import { BILLER_ACCOUNT_FIELDS, getBillerParty, resolveBillerAccount } from './billers.js';
import { parseMeterTokens } from './meter-tokens.js';

// A pump or booking number identifies one sale: paid again, it could be another customer's.
const SINGLE_USE_CATEGORIES = ['fuel', 'tickets'];

/** Stores the paid reference, so that the app offers it again. */
function saveBillerAccount({ db }, dbTransaction, { userId, amountXof, createdAt, details }) {
  const { billerId, customerReference, holderName } = details;
  dbTransaction.set(db.doc(`billerAccounts/${userId}_${billerId}_${customerReference}`), {
    userId,
    billerId,
    reference: customerReference,
    holderName,
    lastAmountXof: amountXof,
    lastPaidAt: createdAt,
  });
}

export const payBillerKind = {
  operation: 'payBiller',
  inputFields: { ...BILLER_ACCOUNT_FIELDS, amountXof: amountSchema },

  async createQuote(context, { user, input }) {
    const { biller, reference, holderName } = await resolveBillerAccount(context, user.id, input);
    const { id: billerId, category, referenceLabel, issuesMeterTokens, minXof } = biller;
    if (input.amountXof < minXof) {
      const message = `amountXof ${input.amountXof} is below minXof ${minXof}`;
      throw new RequestError('AMOUNT_BELOW_MINIMUM', message, { minXof });
    }
    return {
      kind: 'bill',
      fundingSource: 'wallet',
      amountXof: input.amountXof,
      counterparty: biller.name,
      payeeAccount: getPartnerAccount(`biller:${billerId}`),
      details: {
        billerId,
        category,
        referenceLabel,
        customerReference: reference,
        holderName,
        issuesMeterTokens,
      },
    };
  },

  createGatewayRequest: ({ userMsisdn, details }) => ({
    gateway: 'money',
    type: 'billpay',
    debitParty: { msisdn: userMsisdn },
    creditParty: getBillerParty(details.billerId, details.customerReference),
  }),

  canFulfill: ({ details }, { metadata }) =>
    !details.issuesMeterTokens || parseMeterTokens(metadata).meterTokens.length > 0,

  fulfill(context, dbTransaction, transaction, outcome) {
    const { category, issuesMeterTokens } = transaction.details;
    if (!SINGLE_USE_CATEGORIES.includes(category)) {
      saveBillerAccount(context, dbTransaction, transaction);
    }
    return issuesMeterTokens ? parseMeterTokens(outcome.metadata) : {};
  },

  revoke(context, dbTransaction, { id, details }) {
    if (details.meterTokens?.length > 0) {
      throw new RequestError('CODE_DELIVERED', `transaction ${id} delivered a meter token`);
    }
  },
};
