import { randomInt } from 'node:crypto';

import { BILLER_ACCOUNTS } from './catalog.mjs';

const PRICE_PER_KWH_XOF = 87;

function findBillerAccount({ serviceprovider, consumerno }) {
  return BILLER_ACCOUNTS.find(
    ({ billerId, reference }) => billerId === serviceprovider && reference === consumerno,
  );
}

function createMeterToken() {
  return Array.from({ length: 20 }, () => randomInt(10)).join('');
}

export function getBillerAccountName(identifiers) {
  return findBillerAccount(identifiers)?.holderName;
}

/** Adds the tokens and the energy to the `metadata` of a payment to a prepaid meter. */
export function issueMeterTokens(payment) {
  const tokenCount = findBillerAccount(payment.creditParty)?.tokenCount;
  if (!tokenCount) return;
  payment.metadata = [
    ...Array.from({ length: tokenCount }, (_, index) => ({
      key: `token${index + 1}`,
      value: createMeterToken(),
    })),
    { key: 'energyKwh', value: (payment.amountXof / PRICE_PER_KWH_XOF).toFixed(1) },
  ];
}
