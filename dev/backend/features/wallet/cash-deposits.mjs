import { randomUUID } from 'node:crypto';

/**
 * Sends the notice of a deposit at an agent, and resolves to Tama's `{ status, body }`.
 * The simulator's book holds an accepted deposit under `transactionReference`.
 */
export async function sendCashDeposit(
  { simulator },
  { msisdn, amountXof, transactionReference = randomUUID(), agentName = 'Point Tama Adjamé' },
) {
  const body = {
    transactionReference,
    type: 'deposit',
    amount: String(amountXof),
    currency: 'XOF',
    creditParty: [{ key: 'msisdn', value: msisdn }],
    senderKyc: { subjectName: { fullName: agentName } },
  };
  const payment = {
    gateway: 'money',
    correlationId: transactionReference,
    description: `deposit at ${agentName}`,
    amountXof,
    type: 'deposit',
    state: 'succeeded',
    body,
    notify() {
      const transactionStatus = payment.state === 'reversed' ? 'reversed' : 'completed';
      return simulator.callEndpoint('cashDeposit', { body: { ...body, transactionStatus } });
    },
  };

  const reply = await payment.notify();
  const { payments } = simulator.book;
  if (reply.status === 200 && !payments.has(transactionReference)) {
    payments.set(transactionReference, payment);
  }
  return reply;
}
