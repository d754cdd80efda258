import { getBankTopupError } from '../domain/bank-topup.js';
import { RequestError } from '../domain/request-error.js';
import { getWalletAccount } from '../ledger/accounts.js';
import { getRecord } from '../runtime/documents.js';
import { amountSchema, documentIdSchema } from '../runtime/schemas.js';
import { consumeCheckoutLimit } from './checkout-limit.js';

export const bankTopupKind = {
  operation: 'bankTopup',
  inputFields: { bankId: documentIdSchema, amountXof: amountSchema },

  async createQuote(context, { user, input: { bankId, amountXof } }) {
    const bank = await getRecord(context.db, `banks/${bankId}`);
    if (!bank) throw new RequestError('BANK_NOT_FOUND', `no bank has id ${bankId}`);
    const reason = getBankTopupError(bank, amountXof);
    if (reason) {
      const { minXof, maxXof } = bank;
      const message = `amountXof ${amountXof} is outside [${minXof}, ${maxXof}]`;
      throw new RequestError(reason, message, { minXof, maxXof });
    }
    await consumeCheckoutLimit(context, user.id);

    return {
      kind: 'bank_topup',
      direction: 'in',
      fundingSource: 'bank',
      amountXof,
      counterparty: bank.name,
      payeeAccount: getWalletAccount(user.id),
      details: { bankId, language: user.language },
    };
  },

  createGatewayRequest: ({ details }) => ({
    gateway: 'checkout',
    method: 'bank',
    bankId: details.bankId,
  }),
};
