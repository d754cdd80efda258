import { createTotals } from './totals.mjs';

function* checkUnitCounts(name, { soldCount, remainingCount, unitCount }) {
  if (soldCount > unitCount) yield ['OVERSOLD', `${name} sold ${soldCount} of ${unitCount}`];
  else if (remainingCount !== unitCount - soldCount) {
    const message = `${name} sold ${soldCount} of ${unitCount} and has ${remainingCount} left`;
    yield ['WRONG_INVENTORY', message];
  }
}

/** Checks that no tier or product is oversold, and that each unsold unit is on sale again. */
export function* checkInventory({ simulation, stored, payments }) {
  const { unitCount } = simulation.inventory;
  const soldCounts = createTotals();
  for (const { eventId, tier, state } of stored.tickets.values()) {
    if (state !== 'refunded') soldCounts.addAmount(`${eventId}/${tier}`, 1);
  }
  for (const { kind, state, transaction, data } of payments) {
    if (kind !== 'placeOrder' || !transaction) continue;
    // Units that have shipped do not return to stock when the order is refunded.
    const { timeline } = stored.orders.get(transaction.id);
    const hasShipped = timeline.some((step) => ['shipped', 'delivered'].includes(step.state));
    if (state !== 'succeeded' && !hasShipped) continue;
    for (const { productId, qty } of data.items) soldCounts.addAmount(productId, qty);
  }

  const remainingCounts = [
    ...[...stored.events.values()].flatMap(({ id, tiers }) =>
      tiers.map((tier) => [`${id}/${tier.id}`, tier.remaining]),
    ),
    ...[...stored.products.values()].map(({ id, stock }) => [id, stock]),
  ];
  for (const [name, remainingCount] of remainingCounts) {
    yield* checkUnitCounts(name, {
      soldCount: soldCounts.getTotal(name),
      remainingCount,
      unitCount,
    });
  }
}

/** Checks that no invoice is overpaid, and that the operator has received what Tama took for it. */
export function* checkInvoices({ simulation, payments }) {
  const paidTotals = createTotals();
  for (const { kind, state, data, amountXof } of payments) {
    if (kind === 'payInvoice' && state === 'succeeded')
      paidTotals.addAmount(data.invoiceId, amountXof);
  }
  for (const { invoiceId, totalXof } of simulation.invoices) {
    const { payments: receipts } =
      simulation.backend.simulator.invoiceRegistry.invoices.get(invoiceId);
    const receivedXof = [...receipts.values()].reduce((sum, { amountXof }) => sum + amountXof, 0);
    const paidXof = paidTotals.getTotal(invoiceId);
    if (paidXof > totalXof || paidXof !== receivedXof) {
      const comparison = `total ${totalXof}, paid ${paidXof}, received ${receivedXof}`;
      yield ['WRONG_INVOICE', `${invoiceId}: ${comparison}`];
    }
  }
}
