import { randomBytes } from 'node:crypto';

import { ECARD_OFFERING_PREFIX, TV_OFFERING_PREFIX } from './create-catalog.mjs';

function createEcardCode() {
  return randomBytes(8).toString('hex').toUpperCase().match(/.{4}/g).join('-');
}

/**
 * Makes the operator deliver e-cards and TV plans. `ecardCodes` maps the correlation id of each
 * delivered order to its code, and `tvOrders` maps it to `{ msisdn, offeringId }`.
 */
export function createOrderEffects({ ecardCodes, tvOrders }) {
  return [
    {
      matches: (offeringId) => offeringId.startsWith(ECARD_OFFERING_PREFIX),
      deliver(payment) {
        payment.characteristics = { code: createEcardCode() };
        ecardCodes.set(payment.correlationId, payment.characteristics.code);
      },
      undo: ({ correlationId }) => ecardCodes.delete(correlationId),
    },
    {
      matches: (offeringId) => offeringId.startsWith(TV_OFFERING_PREFIX),
      deliver({ correlationId, msisdn, offeringId }) {
        tvOrders.set(correlationId, { msisdn, offeringId });
      },
      undo: ({ correlationId }) => tvOrders.delete(correlationId),
    },
  ];
}
