import { z } from 'zod';

import { getTotalXof } from '../domain/fees.js';
import { RequestError } from '../domain/request-error.js';

const OUTCOMES_BY_STATUS = {
  open: { state: 'pending' },
  processing: { state: 'pending' },
  paid: { state: 'succeeded' },
  declined: { state: 'failed', reason: 'DECLINED' },
  cancelled: { state: 'failed', reason: 'CHECKOUT_CANCELLED' },
  expired: { state: 'failed', reason: 'CHECKOUT_EXPIRED' },
  refunded: { state: 'reversed', cause: 'partner_refund' },
  charged_back: { state: 'reversed', cause: 'chargeback' },
};

/** The session fields that both a reply and a callback have. */
export const sessionStatusSchema = z.object({
  id: z.string().min(1).max(128),
  status: z.enum(Object.keys(OUTCOMES_BY_STATUS)),
  amount: z.int().min(1),
  currency: z.literal('XOF'),
});

/** Converts the `session` of `transaction` into an outcome. Throws if their amounts differ. */
export function parseCheckoutOutcome(session, transaction) {
  const totalXof = getTotalXof(transaction);
  if (session.amount !== totalXof) {
    throw new RequestError(
      'AMOUNT_MISMATCH',
      `session amount ${session.amount} differs from totalXof ${totalXof}`,
    );
  }
  return { ...OUTCOMES_BY_STATUS[session.status], partnerReference: session.id };
}
