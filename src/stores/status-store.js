import { createStore } from 'zustand/vanilla';

export const SIGNED_OUT_STATUS = {
  isBalanceVisible: false,
  /** The PIN that was just verified, held only while the biometrics offer is on screen. */
  biometricsOfferPin: null,
  /** The payment on the review sheet: `{ intent, resolve }`. */
  paymentPrompt: null,
  /** Payments that the user left in order to top up, oldest first. */
  suspendedIntents: [],
};

/** Creates the state that is never written to disk. */
export function createStatusStore() {
  return createStore(() => ({
    isConnected: true,
    isReachable: true,
    isForeground: true,
    ...SIGNED_OUT_STATUS,
  }));
}

/** A phone with no data left is connected but cannot reach the server, and so is offline. */
export function selectIsOnline({ isConnected, isReachable }) {
  return isConnected && isReachable;
}
