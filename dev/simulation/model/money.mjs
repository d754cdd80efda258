import { createTotals, groupRecords } from './totals.mjs';

const DAILY_CAP_XOF = 1_500_000;
const LOAN_COUNT_CHANGES = {
  applyLoan: { settle: 1, reverse: -1 },
  repayLoan: { settle: -1, reverse: 1 },
};

const getWalletAccount = (user) => `wallet:${user.id}`;

function sumEntries(postings) {
  const totals = createTotals();
  for (const { account, amountXof } of postings.flatMap(({ entries }) => entries)) {
    totals.addAmount(account, amountXof);
  }
  return totals;
}

/** Returns what a charged-back wallet could not cover. Only the ledger knows its balance then. */
function getShortfallXof(payment, actualTotals) {
  const isChargeback =
    payment.state === 'reversed' && payment.partnerPayment?.reversalStatus === 'charged_back';
  if (!isChargeback || !payment.payee) return 0;
  return Math.min(payment.amountXof, Math.max(0, -actualTotals.getTotal('receivable')));
}

/** Returns the net change that `payment` must have made to each of Tama's own accounts. */
function getExpectedTotals({ state, source, user, payee, amountXof, feeXof }, shortfallXof) {
  const totals = createTotals();
  const movedXof = state === 'succeeded' ? amountXof : 0;
  const keptFeeXof = state === 'succeeded' || state === 'reversed' ? feeXof : 0;
  const reservedXof = state === 'pending' && source === 'wallet' ? amountXof + feeXof : 0;
  if (source === 'wallet') {
    totals.addAmount(getWalletAccount(user), -movedXof - keptFeeXof - reservedXof);
  }
  if (payee) totals.addAmount(getWalletAccount(payee), movedXof + shortfallXof);
  totals.addAmount('fees', keptFeeXof);
  totals.addAmount('suspense', reservedXof);
  totals.addAmount('receivable', -shortfallXof);
  return totals;
}

function listPaymentTotals({ stored, payments }) {
  const postingsByTransaction = groupRecords(stored.ledger.values(), 'transactionId');
  return payments.map((payment) => {
    const actual = sumEntries(postingsByTransaction.get(payment.transaction?.id) ?? []);
    const expected = getExpectedTotals(payment, getShortfallXof(payment, actual));
    return { payment, actual, expected };
  });
}

/** Checks that each posting sums to zero, and that each payment moved what its state implies. */
export function* checkPostings(run) {
  for (const { id, entries } of run.stored.ledger.values()) {
    const sumXof = entries.reduce((sum, { amountXof }) => sum + amountXof, 0);
    if (sumXof !== 0) yield ['UNBALANCED_LEDGER', `ledger/${id} sums to ${sumXof}`];
  }
  for (const { payment, actual, expected } of listPaymentTotals(run)) {
    for (const account of new Set([...actual.listKeys(), ...expected.listKeys()])) {
      const [actualXof, expectedXof] = [actual.getTotal(account), expected.getTotal(account)];
      if (!account.startsWith('partner:') && actualXof !== expectedXof) {
        yield ['WRONG_POSTING', `${account} moved ${actualXof}, expected ${expectedXof}`, payment];
      }
    }
  }
}

/** Checks each wallet against its ledger entries and against the model. */
export function* checkBalances(run) {
  const ledgerTotals = sumEntries([...run.stored.ledger.values()]);
  const modelTotals = createTotals();
  for (const { payment, expected } of listPaymentTotals(run)) {
    for (const key of expected.listKeys()) modelTotals.addAmount(key, expected.getTotal(key));
    if (
      expected.getTotal('receivable') < 0 &&
      !run.stored.balances.get(payment.payee.id).isFrozen
    ) {
      yield ['NOT_FROZEN', 'its chargeback has a shortfall', payment];
    }
  }
  for (const user of run.simulation.users) {
    const { walletXof } = run.stored.balances.get(user.id);
    const ledgerXof = ledgerTotals.getTotal(getWalletAccount(user));
    const modelXof = user.opening.walletXof + modelTotals.getTotal(getWalletAccount(user));
    if (walletXof !== ledgerXof || walletXof !== modelXof) {
      const comparison = `walletXof ${walletXof}, ledger ${ledgerXof}, model ${modelXof}`;
      yield ['WRONG_BALANCE', `balances/${user.id}: ${comparison}`];
    }
  }
}

/** Replays the ledger one commit at a time: no wallet was ever negative, and no user had two loans. */
export function* checkHistory({ stored, payments }) {
  const paymentsById = new Map(payments.map((payment) => [payment.transaction?.id, payment]));
  const commits = groupRecords(stored.ledger.values(), 'commitTime');
  const balances = createTotals();
  const loanCounts = createTotals();

  for (const commitTime of [...commits.keys()].sort()) {
    const postings = commits.get(commitTime);
    const changes = sumEntries(postings);
    const payment = paymentsById.get(postings[0].transactionId);
    for (const account of changes.listKeys().filter((key) => key.startsWith('wallet:'))) {
      const balanceXof = balances.addAmount(account, changes.getTotal(account));
      if (balanceXof < 0) yield ['NEGATIVE_BALANCE', `${account} fell to ${balanceXof}`, payment];
    }
    const loanCountChanges = LOAN_COUNT_CHANGES[payment?.kind];
    if (!loanCountChanges) continue;
    const change = postings.reduce((sum, { phase }) => sum + (loanCountChanges[phase] ?? 0), 0);
    if (loanCounts.addAmount(payment.user.id, change) > 1) {
      yield ['TWO_LOANS', `user ${payment.user.id} has another unpaid loan`, payment];
    }
  }
}

export function* checkDailyCap({ payments }) {
  const outflows = createTotals();
  for (const payment of payments) {
    const { source, state, transaction, user, amountXof, feeXof } = payment;
    if (source !== 'wallet' || !transaction || state === 'failed') continue;
    const day = new Date(transaction.createdAt).toISOString().slice(0, 10);
    const outflowXof = outflows.addAmount(`${user.id} ${day}`, amountXof + feeXof);
    if (outflowXof > DAILY_CAP_XOF) yield ['CAP_EXCEEDED', `${outflowXof} XOF on ${day}`, payment];
  }
}

/** Checks the airtime that the operator holds for each line against the succeeded payments. */
export function* checkAirtime({ simulation, payments }) {
  const changes = createTotals();
  for (const { state, source, user, airtimePayee, amountXof } of payments) {
    if (state !== 'succeeded') continue;
    if (source === 'airtime') changes.addAmount(user.id, -amountXof);
    if (airtimePayee) changes.addAmount(airtimePayee.id, amountXof);
  }
  for (const { id, msisdn, opening } of simulation.users) {
    const { airtimeXof } = simulation.backend.simulator.operator.findLine(msisdn);
    const expectedXof = opening.airtimeXof + changes.getTotal(id);
    if (airtimeXof !== expectedXof) {
      yield ['WRONG_AIRTIME', `user ${id} has ${airtimeXof}, expected ${expectedXof}`];
    }
  }
}
