import { getPartnerAccount } from '../ledger/accounts.js';
import { amountSchema } from '../runtime/schemas.js';
import { MERCHANT_FIELDS, resolveSale } from './merchants.js';
import { claimQr, getQrClaimReference } from './qr-claims.js';

function deleteQrClaim(context, dbTransaction, { details }) {
  if (details.isDynamic) dbTransaction.delete(getQrClaimReference(context, details));
}

export const payMerchantKind = {
  operation: 'payMerchant',
  inputFields: { ...MERCHANT_FIELDS, amountXof: amountSchema },

  async createQuote(context, { input }) {
    const { merchant, amountXof, saleReference, isDynamic } = await resolveSale(context, input);
    return {
      kind: 'merchant',
      fundingSource: 'wallet',
      amountXof: amountXof ?? input.amountXof,
      counterparty: merchant.name,
      payeeAccount: getPartnerAccount(`merchant:${merchant.id}`),
      details: { merchantId: merchant.id, shortCode: merchant.shortCode, saleReference, isDynamic },
    };
  },

  createGatewayRequest: ({ userMsisdn, details: { merchantId, saleReference } }) => ({
    gateway: 'money',
    type: 'merchantpay',
    debitParty: { msisdn: userMsisdn },
    creditParty: { identityalias: merchantId },
    ...(saleReference && { metadata: { saleReference } }),
  }),

  async reserve(context, dbTransaction, transaction) {
    if (transaction.details.isDynamic) await claimQr(context, dbTransaction, transaction);
  },

  fulfill(context, dbTransaction, { details }) {
    if (!details.isDynamic) return;
    dbTransaction.update(getQrClaimReference(context, details), { state: 'succeeded' });
  },

  release: deleteQrClaim,
  revoke: deleteQrClaim,
};
