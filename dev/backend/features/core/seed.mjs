import { getSendFee } from '../../../../functions/src/domain/fees.js';
import { HOUR_MS } from '../../../../functions/src/domain/time.js';

// Sender, recipient, amountXof and age in hours, oldest first.
const SENDS = [
  ['awa', 'aya', 7500, 900],
  ['mariam', 'awa', 40_000, 700],
  ['awa', 'serge', 12_000, 150],
  ['awa', 'aya', 3000, 100],
  ['awa', 'mariam', 5000, 50],
  ['mariam', 'awa', 25_000, 3],
];

/** Sends `amountXof` between two users through the pipeline. Resolves to the Transaction. */
export function sendMoney(backend, { sender, recipient, amountXof, ageMs }) {
  const expectedTotalXof = amountXof + getSendFee(amountXof);
  const data = { recipientMsisdn: recipient.msisdn, amountXof, expectedTotalXof };
  return backend.actions.makePayment({ name: 'transfer', userId: sender.id, data, ageMs });
}

export async function seedSendsAndContacts(backend, users) {
  for (const [senderName, recipientName, amountXof, ageHours] of SENDS) {
    const [sender, recipient] = [users[senderName], users[recipientName]];
    await sendMoney(backend, { sender, recipient, amountXof, ageMs: ageHours * HOUR_MS });
  }

  const userId = users.awa.id;
  const favorites = { Maman: users.mariam, Koffi: users.koffi, Aya: users.aya };
  for (const [name, { msisdn }] of Object.entries(favorites)) {
    await backend.context.db.doc(`contacts/${userId}_${msisdn}`).set({ userId, name, msisdn });
  }
}
