import { randomUUID } from 'node:crypto';

import { findUserByMsisdn } from '../../../../functions/src/auth/accounts.js';
import { getSendFee } from '../../../../functions/src/domain/fees.js';
import { HOUR_MS } from '../../../../functions/src/domain/time.js';
import { auditLedger } from '../../../../functions/src/ledger/audit-ledger.js';
import { TEST_LOGINS } from '../../test-logins.mjs';
import { callFunction, makePayment } from '../core/calls.mjs';

/** Makes `requester` ask `payer` for `amountXof`. Resolves to the money request. */
async function requestMoney(backend, { requester, payer, amountXof, ageMs }) {
  const data = { requestId: randomUUID(), payerMsisdn: payer.msisdn, amountXof };
  const call = { name: 'requestMoney', userId: requester.id, data, ageMs };
  return (await callFunction(backend, call)).moneyRequest;
}

/** Makes the sender of `transaction` ask for its return. Resolves to the money request. */
async function requestReturn(backend, { transaction, ageMs }) {
  const data = { transactionId: transaction.id };
  const call = { name: 'requestReturn', userId: transaction.userId, data, ageMs };
  return (await callFunction(backend, call)).moneyRequest;
}

/** Makes the payer pay or return `moneyRequest`. `data` overrides request fields, such as `pin`. */
function acceptMoneyRequest(backend, { moneyRequest, data, ageMs }) {
  const { id, type, payerUserId, amountXof } = moneyRequest;
  const isReturn = type === 'return';
  const expectedTotalXof = isReturn ? amountXof : amountXof + getSendFee(amountXof);
  return makePayment(backend, {
    name: isReturn ? 'returnPayment' : 'payMoneyRequest',
    userId: payerUserId,
    data: { moneyRequestId: id, expectedTotalXof, ...data },
    ageMs,
  });
}

/** Creates a request between two test logins. A 'return' first sends `amountXof` to the payer. */
async function createLoginRequest(backend, { type, requesterLogin, payerLogin, amountXof }) {
  const requester = await findUserByMsisdn(backend.context, TEST_LOGINS[requesterLogin].msisdn);
  const payer = await findUserByMsisdn(backend.context, TEST_LOGINS[payerLogin].msisdn);
  if (type === 'payment') return requestMoney(backend, { requester, payer, amountXof });

  const send = { sender: requester, recipient: payer, amountXof };
  return requestReturn(backend, { transaction: await backend.actions.sendMoney(send) });
}

const LOGIN_NAMES = Object.keys(TEST_LOGINS);

export default {
  actions: {
    requestMoney,
    requestReturn,
    acceptMoneyRequest,
    createLoginRequest,
    auditLedger: ({ context }) => auditLedger(context.db),
  },

  consoleForms: [
    {
      title: 'Request money, or the return of a new send',
      action: 'createLoginRequest',
      fields: [
        { name: 'type', label: 'Type', options: ['payment', 'return'] },
        { name: 'requesterLogin', label: 'Requester', options: LOGIN_NAMES.toReversed() },
        { name: 'payerLogin', label: 'Payer', options: LOGIN_NAMES },
        { name: 'amountXof', label: 'Amount (F)', type: 'number', value: 2000 },
      ],
    },
  ],

  seed: (backend, { koffi, awa }) =>
    requestMoney(backend, { requester: koffi, payer: awa, amountXof: 3500, ageMs: 2 * HOUR_MS }),
};
