import { getSendFee, MIN_TRANSFER_XOF } from '../domain/fees.js';
import { getWalletAccount } from '../ledger/accounts.js';
import { cancelReturnRequest } from '../requests/request-return.js';
import { amountSchema, msisdnSchema } from '../runtime/schemas.js';
import { getRecipient } from './recipients.js';

export const transferKind = {
  operation: 'transfer',
  inputFields: {
    recipientMsisdn: msisdnSchema,
    amountXof: amountSchema.min(MIN_TRANSFER_XOF, 'AMOUNT_BELOW_MINIMUM'),
  },

  async createQuote(context, { user, input }) {
    const recipient = await getRecipient(context, user.id, input.recipientMsisdn);
    return {
      kind: 'send',
      fundingSource: 'wallet',
      amountXof: input.amountXof,
      feeXof: getSendFee(input.amountXof),
      counterparty: recipient.registeredName,
      counterpartyMsisdn: recipient.msisdn,
      recipientUserId: recipient.id,
      payeeAccount: getWalletAccount(recipient.id),
    };
  },

  createGatewayRequest: (transaction) => ({
    gateway: 'money',
    type: 'transfer',
    debitParty: { msisdn: transaction.userMsisdn },
    creditParty: { msisdn: transaction.counterpartyMsisdn },
  }),

  revoke: cancelReturnRequest,
};
