import { MIN_TRANSFER_XOF } from '../domain/fees.js';
import { amountSchema, documentIdSchema, msisdnSchema } from '../runtime/schemas.js';
import {
  assertExactlyOneField,
  getOfferOnSale,
  getReceivingLineFields,
  LINE_PAYMENT_STEPS,
} from './line-payment.js';

async function getPurchaseFields(context, { amountXof, volumeId }) {
  if (!volumeId) return { kind: 'airtime', amountXof };
  const { priceXof, dataMb } = await getOfferOnSale(context, 'dataVolumes', volumeId);
  return { kind: 'data', amountXof: priceXof, dataMb };
}

/** Buys airtime (`amountXof`) or a data volume (`volumeId`) with the wallet, for any line. */
export const topUpLineKind = {
  ...LINE_PAYMENT_STEPS,
  operation: 'topUpLine',
  inputFields: {
    recipientMsisdn: msisdnSchema.optional(),
    amountXof: amountSchema.min(MIN_TRANSFER_XOF, 'AMOUNT_BELOW_MINIMUM').optional(),
    volumeId: documentIdSchema.optional(),
  },

  async createQuote(context, { user, input }) {
    assertExactlyOneField(input, ['amountXof', 'volumeId']);
    return {
      ...(await getReceivingLineFields(context, user, input.recipientMsisdn)),
      ...(await getPurchaseFields(context, input)),
      fundingSource: 'wallet',
    };
  },

  createGatewayRequest: ({ counterpartyMsisdn }) => ({
    gateway: 'operator',
    type: 'topupBalance',
    msisdn: counterpartyMsisdn,
  }),
};
