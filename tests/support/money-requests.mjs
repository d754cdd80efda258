import { actions, getDocument } from './backend.mjs';
import { callTransfer, createSenderAndRecipient } from './transfers.mjs';

/** Creates a request for 2,000 F from a requester with an empty wallet to a payer with 5,000 F. */
export async function createPaymentRequest() {
  const [payer, requester] = await createSenderAndRecipient(5000);
  const moneyRequest = await actions.requestMoney({ requester, payer, amountXof: 2000 });
  return { requester, payer, moneyRequest };
}

/** Sends 2,000 F out of 5,000 F to a recipient with an empty wallet. */
export async function createSend() {
  const [sender, recipient] = await createSenderAndRecipient(5000);
  return { sender, recipient, send: await callTransfer(sender, recipient) };
}

/** Creates a send as `createSend` does, and asks for its return. */
export async function createReturnRequest() {
  const { sender, recipient, send } = await createSend();
  const moneyRequest = await actions.requestReturn({ transaction: send });
  return { sender, recipient, send, moneyRequest };
}

/** Pays or returns `moneyRequest` as its payer. Resolves to the Transaction. */
export function acceptRequest(moneyRequest, data) {
  return actions.acceptMoneyRequest({ moneyRequest, data });
}

export async function getStoredRequestState({ id }) {
  return (await getDocument(`moneyRequests/${id}`)).state;
}

export function freezeWallet(user) {
  return actions.setDocument({ path: `balances/${user.id}`, data: { isFrozen: true } });
}

/** Resolves to the `params` of each inbox item of `type` that `user` has. */
export async function listNotificationParams(user, type) {
  const items = await actions.listUserDocuments({ collection: 'notifications', userId: user.id });
  return items.filter((item) => item.type === type).map(({ params }) => params);
}
