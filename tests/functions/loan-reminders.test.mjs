import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import {
  actions,
  context,
  getDocument,
  listDocuments,
  setGatewayMode,
} from '../support/backend.mjs';
import { createUserWithLoan, freezeClock, getLoan, repayLoan } from '../support/loans.mjs';

await actions.seedCatalog();

// The job reads every loan, so a test must not leave one for the next.
afterEach(() => context.db.recursiveDelete(context.db.collection('loans')));

function runJobAt(isoInstant) {
  freezeClock(isoInstant);
  return actions.runJobs({ name: 'processDueLoans' });
}

async function listSmsTexts({ msisdn }) {
  return (await actions.listSms({ msisdn })).map(({ text }) => text);
}

async function listNotificationTypes(user) {
  return (await listDocuments('notifications', user)).map(({ type }) => type).sort();
}

test('there is no reminder four days before the due date', async () => {
  const { user } = await createUserWithLoan();

  await runJobAt('2027-01-24T23:59:59.999Z');

  assert.deepEqual([await listSmsTexts(user), await listNotificationTypes(user)], [[], []]);
});

test('the inbox has the amount and the due date three days before it', async () => {
  const { loanId } = await createUserWithLoan();

  await runJobAt('2027-01-25T00:00:00Z');

  const { params } = await getDocument(`notifications/loan_due_soon_${loanId}`);
  assert.deepEqual(params, { amountXof: 10_500, dueAt: Date.parse('2027-01-28T23:59:59.999Z') });
});

for (const [language, expectedTexts] of Object.entries({
  fr: [
    'Tama : votre emprunt est à rembourser au plus tard le 28/01/2027. Montant : 10 500 F.',
    "Tama : votre emprunt est à rembourser aujourd'hui avant minuit. Montant : 10 500 F.",
  ],
  en: [
    'Tama: your loan is due on 28/01/2027. Amount to repay: 10,500 F.',
    'Tama: your loan is due today, by midnight. Amount to repay: 10,500 F.',
  ],
})) {
  test(`two runs a day send each SMS once, in language ${language}`, async () => {
    const { user } = await createUserWithLoan({ language });

    for (const day of [25, 26, 27, 28, 29]) {
      await runJobAt(`2027-01-${day}T08:00:00Z`);
      await runJobAt(`2027-01-${day}T19:30:00Z`);
    }

    assert.deepEqual(await listSmsTexts(user), expectedTexts);
  });
}

test('concurrent runs send one SMS', async () => {
  const { user } = await createUserWithLoan();

  await Promise.all([runJobAt('2027-01-25T08:00:00Z'), runJobAt('2027-01-25T08:00:00Z')]);

  assert.equal((await listSmsTexts(user)).length, 1);
});

test("a first run on the due date creates only that day's reminder", async () => {
  const { user } = await createUserWithLoan();

  await runJobAt('2027-01-28T08:00:00Z');

  assert.deepEqual(await listNotificationTypes(user), ['loan_due_today']);
});

test('an SMS that the gateway refused is sent by the next run', async () => {
  const { user } = await createUserWithLoan();
  setGatewayMode('sms', 'unreachable');
  await runJobAt('2027-01-25T08:00:00Z');
  setGatewayMode('sms', 'approve');

  await runJobAt('2027-01-25T08:30:00Z');

  assert.equal((await listSmsTexts(user)).length, 1);
});

test('an SMS retry leaves the inbox item read', async () => {
  const { loanId } = await createUserWithLoan();
  const path = `notifications/loan_due_soon_${loanId}`;
  setGatewayMode('sms', 'unreachable');
  await runJobAt('2027-01-25T08:00:00Z');
  await actions.setDocument({ path, data: { isRead: true } });

  await runJobAt('2027-01-25T08:30:00Z');

  assert.equal((await getDocument(path)).isRead, true);
});

for (const [description, mode] of [
  ['a repaid loan', 'approve'],
  ['a loan with a pending repayment', 'defer'],
]) {
  test(`${description} gets no reminder`, async () => {
    const { user, loanId } = await createUserWithLoan();
    setGatewayMode('money', mode);
    await repayLoan(user, loanId);

    await runJobAt('2027-01-25T08:00:00Z');

    assert.deepEqual([await listSmsTexts(user), await listNotificationTypes(user)], [[], []]);
  });
}

test('the job stores the overdue state after the due date', async () => {
  const { loanId } = await createUserWithLoan();

  await runJobAt('2027-01-29T00:00:00Z');

  assert.equal((await getLoan(loanId)).state, 'overdue');
});
