import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createFileStorage } from './file-storage';

const FORMAT_VERSION = 1;

export const SIGNED_OUT_STATE = {
  /** 'signedOut', 'createPin', 'enterPin' or 'ready'. */
  stage: 'signedOut',
  userId: null,
  msisdn: null,
  lockedUntil: 0,
  hasDeviceCredential: false,
  /** What the server reports before the PIN is verified. The 'ready' stage reads the User instead. */
  pinResetEffectiveAt: null,
  isSuspended: false,
  /** Whether the server, and not the user, ended the previous session. */
  wasRevoked: false,
  hasUnsyncedLanguage: false,
  /** Payments whose outcome is unknown, by request id. They never hold a PIN. */
  intents: {},
};

/** Creates the small state that must be on disk before the call that changes it returns. */
export function createSessionStore(files) {
  return createStore(
    persist(() => ({ language: 'fr', clockOffsetMs: 0, ...SIGNED_OUT_STATE }), {
      name: 'session.json',
      version: FORMAT_VERSION,
      storage: createFileStorage(files),
    }),
  );
}
