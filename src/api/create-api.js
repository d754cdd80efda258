import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { applyTimeout, isConnectionError, toRequestError } from './errors';
import { readSnapshot, toFirestoreTarget } from './firestore-query';
import { createKeyedQueue } from './keyed-queue';

/**
 * Creates the app's only path to the server. Every method rejects with a RequestError.
 * `onReachability(isReachable)` and `onServerTime(timeMs)` report what each exchange shows.
 */
export function createApi({ firebase, durations, onReachability, onServerTime }) {
  const { auth, db, functions } = firebase;
  const enqueueRequest = createKeyedQueue();

  /** Firebase Auth signs the user out if this lookup shows that the session is revoked. */
  async function checkRevocation() {
    await auth.currentUser?.reload().catch(() => {});
  }

  async function renewToken() {
    await checkRevocation();
    await auth.currentUser?.getIdToken(true).catch(() => {});
  }

  async function runRequest(sendRequest, timeoutMs = durations.requestTimeoutMs) {
    try {
      const result = await applyTimeout(auth.authStateReady().then(sendRequest), timeoutMs);
      onReachability(true);
      return result;
    } catch (sdkError) {
      const error = toRequestError(sdkError);
      onReachability(!isConnectionError(error));
      if (error.details.serverTimeMs) onServerTime(error.details.serverTimeMs);
      if (error.reason === 'UNAUTHENTICATED') renewToken();
      throw error;
    }
  }

  async function callFunction(name, payload = {}, timeoutMs = durations.requestTimeoutMs) {
    const callable = httpsCallable(functions, name, { timeout: timeoutMs });
    // The SDK would send an undefined field as null, which an optional field does not accept.
    const data = JSON.parse(JSON.stringify(payload));
    const reply = await runRequest(() => callable(data), timeoutMs);
    const { serverTimeMs, ...result } = reply.data;
    onServerTime(serverTimeMs);
    return result;
  }

  /**
   * Reads a descriptor from the server. `{ key, callable, payload }` reads through a callable, and
   * `{ key, loadData }` through its own asynchronous function.
   */
  async function fetchQuery(descriptor) {
    if (descriptor.loadData) return descriptor.loadData();
    if (descriptor.callable) return callFunction(descriptor.callable, descriptor.payload);
    const readFromServer = descriptor.path ? getDocFromServer : getDocsFromServer;
    const readTarget = () => runRequest(() => readFromServer(toFirestoreTarget(db, descriptor)));
    // Firestore answers a read from an identical one in flight, whose data can predate a payment.
    return readSnapshot(await enqueueRequest(JSON.stringify(descriptor), readTarget));
  }

  /** Listens to a descriptor. A snapshot that the server has not confirmed never reaches `onData`. */
  function watchQuery(descriptor, onData, onError) {
    let timer;
    function restartTimeout() {
      clearTimeout(timer);
      timer = setTimeout(() => onReachability(false), durations.requestTimeoutMs);
    }

    restartTimeout();
    const unsubscribe = onSnapshot(
      toFirestoreTarget(db, descriptor),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return restartTimeout();
        clearTimeout(timer);
        onReachability(true);
        return onData(readSnapshot(snapshot));
      },
      (error) => {
        clearTimeout(timer);
        onError(toRequestError(error));
      },
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  /**
   * Commits the writes of `addWrites(transaction)` after the earlier ones. Outside a transaction, the
   * SDK shows a write to listeners as the whole document if it has not received that document yet.
   */
  function commitWrites(addWrites) {
    const sendCommit = () =>
      runTransaction(db, async (transaction) => addWrites(transaction), { maxAttempts: 1 });
    return enqueueRequest('write', () => runRequest(sendCommit));
  }

  /** Merges `data` into every document of `paths` in one commit. */
  function mergeDocuments(paths, data) {
    return commitWrites((transaction) => {
      for (const path of paths) transaction.set(doc(db, path), data, { merge: true });
    });
  }

  return {
    callFunction,
    checkRevocation,
    fetchQuery,
    watchQuery,
    mergeDocuments,
    mergeDocument: (path, data) => mergeDocuments([path], data),
    deleteDocument: (path) => commitWrites((transaction) => transaction.delete(doc(db, path))),

    /** Resolves to the user id. */
    async signInWithToken(token) {
      return (await runRequest(() => signInWithCustomToken(auth, token))).user.uid;
    },
    signOut: () => signOut(auth),
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    /** Resets Firestore's retry delay, which grows to a minute during an outage. */
    async reconnectFirestore() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
