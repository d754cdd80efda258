import { createTotals } from './totals.mjs';

const FINAL_STATES_BY_REPORTED_STATE = {
  pending: ['pending', 'succeeded', 'failed', 'reversed'],
  succeeded: ['succeeded', 'reversed'],
  failed: ['failed'],
  reversed: ['reversed'],
};

function* checkReplies(payment) {
  const { state, reportedStates, hasUnknownOutcome, transaction } = payment;
  for (const reportedState of reportedStates) {
    if (!FINAL_STATES_BY_REPORTED_STATE[reportedState].includes(state)) {
      yield ['FALSE_REPLY', `the payer was told ${reportedState}, and it is ${state}`, payment];
    }
  }
  if (transaction && reportedStates.size === 0 && !hasUnknownOutcome) {
    yield ['FALSE_REPLY', `every attempt was refused, and it is ${state}`, payment];
  }
}

function* checkPartnerRecord(payment) {
  const { state, partnerPayment, amountXof, hasLateCharge } = payment;
  const expectedState = state === 'failed' && hasLateCharge ? 'reversed' : state;
  const partnerState = partnerPayment?.state ?? 'not stored';
  if (partnerState !== expectedState) {
    yield ['PARTNER_MISMATCH', `it is ${state}, and ${partnerState} at the partner`, payment];
  } else if (partnerPayment && partnerPayment.amountXof !== amountXof) {
    yield ['PARTNER_MISMATCH', `the partner moved ${partnerPayment.amountXof} XOF`, payment];
  }
}

/** Checks that nothing is pending, and that the payer and the partner know the true outcome. */
export function* checkStates({ payments }) {
  for (const payment of payments) {
    const { kind, state, transaction, amountXof, feeXof } = payment;
    const { refundState = 'succeeded' } = transaction ?? {};
    if (state === 'pending' || refundState !== 'succeeded') {
      yield [
        'LEFT_PENDING',
        `state is ${state} and refundState is ${transaction.refundState}`,
        payment,
      ];
    } else if (kind !== 'returnPayment') {
      yield* checkPartnerRecord(payment);
    }
    if (transaction && (transaction.amountXof !== amountXof || transaction.feeXof !== feeXof)) {
      yield ['WRONG_AMOUNT', `it stores ${transaction.amountXof} + ${transaction.feeXof}`, payment];
    }
    yield* checkReplies(payment);
  }
}

/** Checks that each Transaction and each partner record comes from an intent. */
export function* checkUnknownRecords({ simulation, stored, payments }) {
  const transactionIds = new Set(payments.map(({ transaction }) => transaction?.id));
  for (const id of stored.transactions.keys()) {
    if (!transactionIds.has(id.replace(/_in$/, ''))) {
      yield ['UNKNOWN_RECORD', `transactions/${id} has no intent`];
    }
  }
  for (const { id, phase, transactionId } of stored.ledger.values()) {
    if (phase !== 'opening' && !transactionIds.has(transactionId)) {
      yield ['UNKNOWN_RECORD', `ledger/${id} has no intent`];
    }
  }
  const correlationIds = new Set(payments.map(({ correlationId }) => correlationId));
  for (const id of simulation.backend.simulator.book.payments.keys()) {
    if (!correlationIds.has(id)) yield ['UNKNOWN_RECORD', `partner payment ${id} has no intent`];
  }
}

/** Checks that no sale, money request, return or loan is paid twice. */
export function* checkExclusivity({ payments }) {
  const successCounts = createTotals();
  for (const payment of payments) {
    const { exclusiveKey, state } = payment;
    if (exclusiveKey && state === 'succeeded' && successCounts.addAmount(exclusiveKey, 1) > 1) {
      yield ['PAID_TWICE', `${exclusiveKey} has another succeeded payment`, payment];
    }
  }
}
