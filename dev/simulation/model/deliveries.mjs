import { groupRecords } from './totals.mjs';

const DAY_MS = 86_400_000;
const PAID_ORDER_STATES = ['paid', 'shipped', 'delivered'];

function countMeterDeliveries({ isMeter, transaction, partnerPayment }) {
  if (!isMeter) return null;
  const storedTokens = transaction.details.meterTokens ?? [];
  const issuedTokens = (partnerPayment?.metadata ?? [])
    .filter(({ key }) => key.startsWith('token'))
    .map(({ value }) => value);
  return Number(storedTokens.length > 0 && storedTokens.join() === issuedTokens.join());
}

function countTicketDeliveries({ transaction, state, data }, { ticketsByTransaction }) {
  // A chargeback cannot take back a ticket that was used.
  const heldStates = transaction.reversalCause === 'chargeback' ? ['valid'] : ['valid', 'used'];
  const tickets = ticketsByTransaction.get(transaction.id) ?? [];
  if (state === 'failed') return tickets.length;
  return tickets.filter((ticket) => heldStates.includes(ticket.state)).length / data.quantity;
}

function countTvDeliveries({ transaction, state, user, data }, { stored, nowMs }) {
  // A subscription forgets the periods that have ended.
  const mayHaveEnded = transaction.createdAt + transaction.details.periodDays * DAY_MS <= nowMs;
  if (mayHaveEnded && state !== 'failed') return null;
  const periods = stored.tvSubscriptions.get(`${user.id}_${data.planId}`)?.periods ?? [];
  return periods.filter(({ transactionId }) => transactionId === transaction.id).length;
}

function countPassDeliveries({ transaction, state, user, recipient = user }, { stored }) {
  const subscription = stored.subscriptions.get(transaction.id);
  if (state === 'reversed') return Number(subscription?.endAt > transaction.reversedAt);
  return Number(subscription?.userId === recipient.id);
}

function countRequestDeliveries({ transaction, state, data }, { stored }) {
  // A request stays paid after a refund.
  if (state === 'reversed') return null;
  const moneyRequest = stored.moneyRequests.get(data.moneyRequestId);
  return Number(
    moneyRequest.state === 'paid' && moneyRequest.payerTransactionId === transaction.id,
  );
}

/** How many times the payer holds what a payment bought, by kind. Null means that it does not apply. */
const DELIVERY_COUNTERS = {
  payBiller: countMeterDeliveries,
  buyTicket: countTicketDeliveries,
  subscribeTv: countTvDeliveries,
  buyPass: countPassDeliveries,
  payMoneyRequest: countRequestDeliveries,

  returnPayment: ({ send }, { stored }) =>
    Number(stored.transactions.get(send.correlationId).reversalCause === 'recipient_return'),

  applyLoan: ({ transaction, amountXof }, { stored }) =>
    Number(stored.loans.get(transaction.id)?.principalXof === amountXof),

  repayLoan({ transaction, data }, { stored }) {
    const loan = stored.loans.get(data.loanId);
    return Number(loan?.state === 'repaid' && loan.repaymentId === transaction.id);
  },

  placeOrder: ({ transaction }, { stored }) =>
    Number(PAID_ORDER_STATES.includes(stored.orders.get(transaction.id).state)),

  buyEcard({ transaction, state, partnerPayment }, { stored }) {
    const ecard = stored.ecards.get(transaction.id);
    if (state !== 'succeeded') return Number(Boolean(ecard ?? transaction.details.code));
    return Number(Boolean(ecard) && ecard.code === partnerPayment?.characteristics.code);
  },
};

function countRecipientRecords({ transaction, recipient }, { stored }) {
  if (!recipient) return null;
  const record = stored.transactions.get(`${transaction.id}_in`);
  return Number(record?.state === 'succeeded' && record.userId === recipient.id);
}

/** Checks that each succeeded payment is delivered exactly once, and that no other one is. */
export function* checkDeliveries({ simulation, stored, payments }) {
  const ticketsByTransaction = groupRecords(stored.tickets.values(), 'transactionId');
  const records = { stored, ticketsByTransaction, nowMs: simulation.backend.context.clock.now() };
  for (const payment of payments.filter(({ transaction }) => transaction)) {
    const expectedCount = payment.state === 'succeeded' ? 1 : 0;
    for (const countDeliveries of [DELIVERY_COUNTERS[payment.kind], countRecipientRecords]) {
      const count = countDeliveries?.(payment, records) ?? expectedCount;
      if (count !== expectedCount) {
        yield ['WRONG_DELIVERY', `it is ${payment.state} and delivered ${count} times`, payment];
      }
    }
  }
}
