import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { assembleStatement, EMPTY_MONTHLY_SUMMARY } from '@tama/functions/domain/statements';

import {
  actions,
  assertRefused,
  callAs,
  context,
  getDocument,
  getWalletBalance,
  setGatewayMode,
} from '../support/backend.mjs';
import { createSend } from '../support/money-requests.mjs';
import { callTransfer } from '../support/transfers.mjs';

const MARCH_END_MS = Date.parse('2027-03-31T23:59:59.999Z');
const APRIL_START_MS = Date.parse('2027-04-01T00:00:00.000Z');

beforeEach(() => context.clock.freeze(MARCH_END_MS));

async function getSummary(user, month) {
  const summary = await getDocument(`monthlySummaries/${user.id}_${month}`);
  return { ...EMPTY_MONTHLY_SUMMARY, ...summary };
}

async function getDebitTotals(user, month) {
  const { moneyOutXof, feesXof, pendingXof } = await getSummary(user, month);
  return { moneyOutXof, feesXof, pendingXof };
}

async function fetchStatement(user, month) {
  const pages = [];
  do {
    pages.push(await callAs(user, 'getStatement', { month, cursor: pages.at(-1)?.nextCursor }));
  } while (pages.at(-1).nextCursor);
  return assembleStatement(pages);
}

/** Starts a send in March that the gateway approves or declines in April. */
async function createSendAcrossMonths({ isApproved }) {
  setGatewayMode('money', 'defer');
  const { sender, recipient, send } = await createSend();
  context.clock.freeze(APRIL_START_MS);
  await actions.resolvePayment({ correlationId: send.id, isApproved });
  return { sender, recipient, send };
}

async function createSendReversedInApril() {
  const { sender, recipient, send } = await createSend();
  context.clock.freeze(APRIL_START_MS);
  await actions.refundPayment({ correlationId: send.id });
  return { sender, recipient };
}

async function createUserWithCredits(creditCount) {
  const user = await actions.createUser();
  for (let count = 0; count < creditCount; count += 1) {
    await actions.fundWallet({ userId: user.id, amountXof: 10 });
  }
  return user;
}

test("the sender's summary adds up sends and their fees", async () => {
  const { sender, recipient } = await createSend();
  await callTransfer(sender, recipient, { amountXof: 1000 });

  const { id, userId, ...summary } = await getSummary(sender, '2027-03');

  assert.deepEqual(summary, {
    month: '2027-03',
    moneyInXof: 5000,
    moneyOutXof: 3000,
    feesXof: 30,
    pendingXof: 0,
    netXof: 1970,
    inByKind: { bank_topup: 5000 },
    outByKind: { send: 3000 },
  });
});

test('a pending send is not money out', async () => {
  setGatewayMode('money', 'defer');
  const { sender } = await createSend();

  assert.deepEqual(await getDebitTotals(sender, '2027-03'), {
    moneyOutXof: 0,
    feesXof: 0,
    pendingXof: 2020,
  });
});

test('a failed send adds to no total', async () => {
  setGatewayMode('money', 'decline');
  const { sender } = await createSend();

  const { moneyInXof, moneyOutXof, feesXof, pendingXof } = await getSummary(sender, '2027-03');

  assert.deepEqual([moneyInXof, moneyOutXof, feesXof, pendingXof], [5000, 0, 0, 0]);
});

test('a send that settles a month later is money out in the month of its debit', async () => {
  const { sender } = await createSendAcrossMonths({ isApproved: true });

  assert.deepEqual(await getDebitTotals(sender, '2027-03'), {
    moneyOutXof: 2000,
    feesXof: 20,
    pendingXof: 0,
  });
});

test('a send that settles a month later is money in in the month of its credit', async () => {
  const { recipient } = await createSendAcrossMonths({ isApproved: true });

  assert.deepEqual((await getSummary(recipient, '2027-04')).inByKind, { send: 2000 });
});

test('a send that fails a month later is neither pending nor money in', async () => {
  const { sender } = await createSendAcrossMonths({ isApproved: false });

  const [march, april] = [await getSummary(sender, '2027-03'), await getSummary(sender, '2027-04')];

  assert.deepEqual([march.pendingXof, april.pendingXof, april.moneyInXof], [0, 0, 0]);
});

test('a reversal counts in its own month, for both parties', async () => {
  const { sender, recipient } = await createSendReversedInApril();

  const { inByKind } = await getSummary(sender, '2027-04');
  const { outByKind } = await getSummary(recipient, '2027-04');

  assert.deepEqual([inByKind, outByKind], [{ reversal: 2000 }, { reversal: 2000 }]);
});

test('a reversal does not change the summary of an earlier month', async () => {
  const { sender } = await createSendReversedInApril();

  assert.deepEqual((await getSummary(sender, '2027-03')).outByKind, { send: 2000 });
});

test('a statement lists an opening credit and a send with their running balances', async () => {
  const sender = await actions.createUser({ walletXof: 5000, ageDays: 1 });
  const recipient = await actions.createUser({ name: 'Koffi Yao' });
  const { reference } = await callTransfer(sender, recipient);

  const { movements } = await fetchStatement(sender, '2027-03');

  assert.deepEqual(movements, [
    {
      postedAt: Date.parse('2027-03-30T23:59:59.999Z'),
      phase: 'opening',
      amountXof: 5000,
      feeXof: 0,
      balanceXof: 5000,
    },
    {
      postedAt: MARCH_END_MS,
      phase: 'reserve',
      amountXof: -2020,
      feeXof: 20,
      kind: 'send',
      counterparty: 'Koffi Yao',
      reference,
      state: 'succeeded',
      balanceXof: 2980,
    },
  ]);
});

test("the recipient's statement names the sender and has no fee", async () => {
  const { sender, recipient } = await createSend();

  const [{ counterparty, amountXof, feeXof }] = (await fetchStatement(recipient, '2027-03'))
    .movements;

  assert.deepEqual([counterparty, amountXof, feeXof], [sender.registeredName, 2000, 0]);
});

test('both statements balance when a send fails a month later', async () => {
  const { sender } = await createSendAcrossMonths({ isApproved: false });

  const march = await fetchStatement(sender, '2027-03');
  const april = await fetchStatement(sender, '2027-04');

  assert.deepEqual(
    [march.openingXof, march.closingXof, april.openingXof, april.closingXof],
    [0, 2980, 2980, 5000],
  );
});

test('the closing balance after a reversal equals the ledger entries and the wallet', async () => {
  const { sender } = await createSendReversedInApril();
  const account = `wallet:${sender.id}`;
  const postings = await context.db.collection('ledger').get();
  const ledgerXof = postings.docs
    .flatMap((posting) => posting.get('entries'))
    .filter((entry) => entry.account === account)
    .reduce((sum, { amountXof }) => sum + amountXof, 0);

  const { closingXof } = await fetchStatement(sender, '2027-04');

  assert.deepEqual([closingXof, ledgerXof, await getWalletBalance(sender)], [4980, 4980, 4980]);
});

test('a month without movements carries the balance forward', async () => {
  const user = await actions.createUser({ walletXof: 5000 });

  assert.deepEqual(await fetchStatement(user, '2027-06'), {
    ok: true,
    month: '2027-06',
    openingXof: 5000,
    closingXof: 5000,
    movements: [],
  });
});

test('pages of movements with one timestamp balance, with a credit posted between them', async () => {
  context.clock.freeze(MARCH_END_MS - 1);
  const user = await createUserWithCredits(101);
  const firstPage = await callAs(user, 'getStatement', { month: '2027-03' });
  context.clock.advance(1);
  await actions.fundWallet({ userId: user.id, amountXof: 500 });

  const lastPage = await callAs(user, 'getStatement', {
    month: '2027-03',
    cursor: firstPage.nextCursor,
  });

  const { closingXof } = assembleStatement([firstPage, lastPage]);
  assert.deepEqual(
    [firstPage.movements.length, lastPage.movements.length, closingXof],
    [100, 2, 1510],
  );
});

test('an invalid month is refused', async () => {
  const user = await actions.createUser();

  await assertRefused(callAs(user, 'getStatement', { month: '2027-13' }), 'INVALID_INPUT');
});

test('a purchase is named in both languages', async () => {
  await actions.seedCatalog();
  const user = await actions.createUser({ walletXof: 20_000 });
  await actions.buyProducts({ userId: user.id, items: [{ productId: 'balafon-air', qty: 1 }] });

  const { movements } = await fetchStatement(user, '2027-03');

  const { counterparty } = movements.find(({ kind }) => kind === 'purchase');
  assert.deepEqual(counterparty, { fr: 'Boutique Tama', en: 'Tama Store' });
});
