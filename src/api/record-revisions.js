// A record reaches the phone by a reply, a poll, a read and a listener, in any order. Its revision is
// a number that never decreases on the server, so it tells which of two copies is the later one.

const TRANSACTION_REVISIONS = { pending: 0, succeeded: 1, failed: 1, reversed: 2 };

export function getTransactionRevision({ state }) {
  return TRANSACTION_REVISIONS[state];
}

/** 'open' and 'paying' have one revision, because a failed payment reopens its request. */
export function getMoneyRequestRevision({ state }) {
  return state === 'open' || state === 'paying' ? 0 : 1;
}

export function getOrderRevision({ timeline }) {
  return timeline.length;
}

/** Returns the first of the `copies` with the highest revision. A copy can be null or undefined. */
export function selectLatestCopy(copies, getRevision) {
  return copies.filter(Boolean).sort((a, b) => getRevision(b) - getRevision(a))[0];
}
