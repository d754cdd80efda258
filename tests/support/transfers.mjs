import { getSendFee } from '@tama/functions/domain/fees';

import { actions, payAs } from './backend.mjs';

/** Creates a sender with `walletXof` and a recipient with an empty wallet. */
export function createSenderAndRecipient(walletXof = 5000) {
  return Promise.all([actions.createUser({ walletXof }), actions.createUser()]);
}

/** Sends 2,000 F with the correct PIN, unless `data` says otherwise. Resolves to the Transaction. */
export function callTransfer(sender, recipient, { amountXof = 2000, ...data } = {}) {
  const expectedTotalXof = amountXof + getSendFee(amountXof);
  const recipientMsisdn = recipient.msisdn;
  return payAs(sender, 'transfer', { recipientMsisdn, amountXof, expectedTotalXof, ...data });
}
