import { getTotalXof } from '@tama/functions/domain/fees';
import { MINUTE_MS } from '@tama/functions/domain/time';

import { isOutcomeUnknown } from '../api/errors';
import { getHistoryQuery, getTransactionQuery, LOCAL_RECEIPTS_ENTRY } from '../api/queries/account';

// A call that the user gave up on may still arrive, so the same payment keeps its id for this long.
const DISMISSED_INTENT_LIFETIME_MS = 10 * MINUTE_MS;

function isSamePayment(first, second) {
  const getIdentity = ({ callable, payload }) => JSON.stringify([callable, payload]);
  return getIdentity(first) === getIdentity(second);
}

/**
 * Creates the app's side of the payment pipeline. An intent is plain JSON:
 * - `callable` and `payload`: the request, without the fields that the pipeline adds.
 * - `kind`, `amountXof`, `feeXof` and, for data, `dataMb`: what the user confirms.
 * - `details`, optional: a `pass`, or a bill's `category` or `service`, which selects the icon.
 * - `counterpartyMsisdn`: the person who is paid, if `payload` has no `recipientMsisdn`.
 * - `fundingSources`: the choices, the first being the default. A resumed payment also has its
 *   selected `fundingSource`.
 * - `review`: the text of the sheet, `{ title, name, subtitle?, isPerson?, isFirstTime?,
 *   amountLabel?, feeLabel?, totalLabel?, rows?: [{ label, value }], warnings?: [text] }`.
 */
export function createPaymentActions(dependencies) {
  const { api, cache, clock, device, durations, session, sessionStore, statusStore } = dependencies;

  function listIntents() {
    return Object.values(sessionStore.getState().intents).filter(
      ({ dismissedAt }) => !dismissedAt || clock.now() - dismissedAt < DISMISSED_INTENT_LIFETIME_MS,
    );
  }

  /** Stores `intent` under `requestId`, or removes that id if `intent` is null. */
  function setIntent(requestId, intent) {
    const others = listIntents().filter((stored) => stored.requestId !== requestId);
    const intents = intent ? [...others, intent] : others;
    sessionStore.setState({
      intents: Object.fromEntries(intents.map((stored) => [stored.requestId, stored])),
    });
  }

  /** Caches a Transaction, so that its receipt opens even if the connection ends now. */
  function storeTransaction(transaction) {
    if (transaction.userId !== sessionStore.getState().userId) return;
    cache.setData(getTransactionQuery(transaction.id), transaction);
    const historyQuery = getHistoryQuery(transaction.userId);
    const history = cache.getData(historyQuery);
    // A history that was never read must not appear to consist of this Transaction alone.
    if (!history) {
      cache.upsertRecord(LOCAL_RECEIPTS_ENTRY, transaction);
      return;
    }
    const isListed = history.some(({ id }) => id === transaction.id);
    const isNewest = history.every(({ createdAt }) => createdAt <= transaction.createdAt);
    if (isListed || isNewest) cache.upsertRecord(historyQuery, transaction);
  }

  return {
    listIntents,
    storeTransaction,

    /**
     * Opens the review sheet. Resolves to the Transaction, which can be pending or failed, or to null
     * if the user closes the sheet or the outcome is unknown. The sheet opens the receipt itself.
     */
    requestPayment(draft) {
      if (statusStore.getState().paymentPrompt) return Promise.resolve(null);
      const unresolvedIntent = listIntents().find((stored) => isSamePayment(stored, draft));
      const intent = {
        feeXof: 0,
        fundingSources: ['wallet'],
        ...draft,
        requestId: unresolvedIntent?.requestId ?? device.createUuid(),
        // The server refuses a known request id with another funding source.
        ...(unresolvedIntent && {
          fundingSource: unresolvedIntent.fundingSource,
          fundingSources: [unresolvedIntent.fundingSource],
        }),
      };
      return new Promise((resolve) => statusStore.setState({ paymentPrompt: { intent, resolve } }));
    },

    closePrompt(transaction = null) {
      statusStore.getState().paymentPrompt?.resolve(transaction);
      statusStore.setState({ paymentPrompt: null });
    },

    /** Resolves to the Transaction, or to null if the outcome is unknown. Rejects if it is refused. */
    async submitPayment(intent, credentials) {
      const { requestId, callable, payload, fundingSource } = intent;
      const { userId, intents } = sessionStore.getState();
      const earlierAttempt = intents[requestId] ?? null;
      setIntent(requestId, { ...intent, dismissedAt: null });
      try {
        const expectedTotalXof = getTotalXof(intent);
        const request = { fundingSource, ...payload, requestId, expectedTotalXof, ...credentials };
        const reply = await session.callWithPin(callable, request, durations.paymentTimeoutMs);
        storeTransaction(reply.transaction);
        setIntent(requestId, null);
        return reply.transaction;
      } catch (error) {
        if (isOutcomeUnknown(error)) return null;
        if (sessionStore.getState().userId === userId) setIntent(requestId, earlierAttempt);
        throw error;
      }
    },

    /** Polls by `{ requestId }` or `{ transactionId }`. Resolves to null if the server has no record. */
    async fetchPaymentStatus(identifier) {
      const { paymentTimeoutMs } = durations;
      const { transaction } = await api.callFunction(
        'getPaymentStatus',
        identifier,
        paymentTimeoutMs,
      );
      if (transaction) storeTransaction(transaction);
      return transaction;
    },

    forgetIntent: (requestId) => setIntent(requestId, null),
    dismissIntent: (intent) => setIntent(intent.requestId, { ...intent, dismissedAt: clock.now() }),
  };
}
