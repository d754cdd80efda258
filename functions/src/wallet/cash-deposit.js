import { z } from 'zod';

import { findUserByMsisdn } from '../auth/accounts.js';
import { MAX_AMOUNT_XOF } from '../domain/amount.js';
import { RequestError } from '../domain/request-error.js';
import { getWalletAccount } from '../ledger/accounts.js';
import { applyOutcome } from '../payments/gateway-steps.js';
import { reservePayment } from '../payments/reserve-payment.js';
import { createPaymentNotification } from '../payments/settle-payment.js';
import { createPendingTransaction } from '../payments/transaction-record.js';
import { computeSha256, deriveUuid } from '../runtime/hashes.js';
import { documentIdSchema, msisdnSchema } from '../runtime/schemas.js';

const OUTCOME_STATES = { completed: 'succeeded', reversed: 'reversed' };

/** The partner starts this payment, so the kind has no `inputFields` and no `createQuote`. */
export const cashDepositKind = {
  operation: 'cashDeposit',
  createGatewayRequest: () => ({ gateway: 'cashDeposits' }),

  fulfill(context, dbTransaction, transaction) {
    const deposit = { ...transaction, state: 'succeeded' };
    createPaymentNotification(context, dbTransaction, 'payment_received', deposit);
  },
};

function createDepositRecord({ clock }, user, { transactionReference, amount, senderKyc }) {
  return createPendingTransaction({
    id: deriveUuid(`cash-deposit:${transactionReference}`),
    operation: cashDepositKind.operation,
    payloadHash: computeSha256(`${user.id}:${amount}`).slice(0, 32),
    user,
    nowMs: clock.now(),
    quote: {
      kind: 'bank_topup',
      fundingSource: 'cash',
      direction: 'in',
      amountXof: amount,
      counterparty: senderKyc.subjectName.fullName,
      payeeAccount: getWalletAccount(user.id),
      partnerReference: transactionReference,
    },
  });
}

/** Receives the GSMA transaction of a deposit at an agent. It is idempotent on `transactionReference`. */
export const cashDeposit = {
  method: 'POST',
  partner: 'money',
  schema: z.object({
    transactionReference: documentIdSchema,
    transactionStatus: z.enum(Object.keys(OUTCOME_STATES)),
    amount: z
      .string()
      .regex(/^\d{1,18}(?:\.0{1,4})?$/)
      .transform(Number)
      .pipe(z.int().min(1).max(MAX_AMOUNT_XOF)),
    currency: z.literal('XOF'),
    creditParty: z.tuple([z.object({ key: z.literal('msisdn'), value: msisdnSchema })]),
    senderKyc: z.object({ subjectName: z.object({ fullName: z.string().trim().min(1).max(80) }) }),
  }),

  async handle(context, { input }) {
    const user = await findUserByMsisdn(context, input.creditParty[0].value);
    if (!user?.hasWallet) throw new RequestError('WALLET_NOT_FOUND', 'creditParty has no wallet');

    const draft = createDepositRecord(context, user, input);
    const { transaction } = await reservePayment(context, draft);
    if (transaction.payloadHash !== draft.payloadHash) {
      throw new RequestError(
        'REQUEST_ID_REUSED',
        'transactionReference was used with another amount or creditParty',
      );
    }
    const { id, reference, state } = await applyOutcome(context, transaction, {
      state: OUTCOME_STATES[input.transactionStatus],
      partnerReference: input.transactionReference,
    });
    return { transactionId: id, reference, state };
  },
};
