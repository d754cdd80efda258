import { applyTimeout } from '../api/errors';
import { getUserQuery } from '../api/queries/account';
import { SIGNED_OUT_STATE } from './session-store';
import { SIGNED_OUT_STATUS } from './status-store';

const REVOCATION_TIMEOUT_MS = 3000;

/** Creates the actions that move the session between its stages. */
export function createSessionActions({ api, device, durations, sessionStore, cache, statusStore }) {
  /** Calls a callable that checks the PIN, and stores a lock so that its countdown survives a restart. */
  async function callWithPin(name, payload, timeoutMs) {
    try {
      return await api.callFunction(name, payload, timeoutMs);
    } catch (error) {
      const { lockedUntil } = error.details;
      if (error.reason === 'WALLET_LOCKED') sessionStore.setState({ lockedUntil });
      throw error;
    }
  }

  async function exchangeCode(payload) {
    const { token, hasPin } = await api.callFunction('verifyCode', payload);
    return { userId: await api.signInWithToken(token), stage: hasPin ? 'enterPin' : 'createPin' };
  }

  /** Starts the session that a PIN check returned. The language chosen on this phone is kept. */
  async function startVerifiedSession({ token, user }) {
    const { language } = sessionStore.getState();
    await api.signInWithToken(token);
    cache.assignOwner(user.id);
    cache.setData(getUserQuery(user.id), { ...user, language });
    sessionStore.setState({ stage: 'ready', userId: user.id, msisdn: user.msisdn, lockedUntil: 0 });
    // The server's copy only selects the SMS language, so a failed write does not block the sign-in.
    if (user.language !== language)
      api.mergeDocument(`users/${user.id}`, { language }).catch(() => {});
  }

  async function checkSignInPin(pin) {
    if (sessionStore.getState().stage === 'enterPin') return callWithPin('verifyPin', { pin });
    try {
      return await api.callFunction('setPin', { pin });
    } catch (error) {
      // An earlier setPin succeeded and its reply was lost.
      if (error.reason !== 'PIN_ALREADY_SET') throw error;
      sessionStore.setState({ stage: 'enterPin' });
      return callWithPin('verifyPin', { pin });
    }
  }

  async function deleteDeviceCredential() {
    sessionStore.setState({ hasDeviceCredential: false });
    await device.biometrics.deleteCredential();
  }

  async function clearSession() {
    sessionStore.setState(SIGNED_OUT_STATE);
    statusStore.setState(SIGNED_OUT_STATUS);
    cache.assignOwner(null);
    await Promise.all([deleteDeviceCredential(), device.documents.deleteAll(), api.signOut()]);
  }

  return {
    callWithPin,
    deleteDeviceCredential,
    startVerifiedSession,

    requestCode(msisdn) {
      return api.callFunction('requestCode', {
        msisdn,
        language: sessionStore.getState().language,
      });
    },

    async verifyCode(msisdn, code) {
      const payload = { msisdn, code, language: sessionStore.getState().language };
      const session = await applyTimeout(exchangeCode(payload), durations.requestTimeoutMs);
      sessionStore.setState({ ...session, msisdn });
    },

    /** Sets the first PIN or verifies the existing one, according to the stage. */
    async submitSignInPin(pin) {
      const reply = await checkSignInPin(pin);
      const offersBiometrics = reply.user.hasWallet && (await device.biometrics.isAvailable());
      statusStore.setState({ biometricsOfferPin: offersBiometrics ? pin : null });
      await startVerifiedSession(reply);
    },

    /** Resolves to false if the user cancels the system prompt, whose text is `promptMessage`. */
    async enableBiometrics(pin, promptMessage) {
      const { deviceCredential } = await callWithPin('enableBiometrics', { pin });
      const isStored = await device.biometrics.storeCredential(deviceCredential, promptMessage);
      sessionStore.setState({ hasDeviceCredential: isStored });
      if (!isStored) await api.callFunction('disableBiometrics');
      return isStored;
    },

    /** Works offline: the only copy of the device credential is deleted even if revocation fails. */
    async signOut() {
      if (sessionStore.getState().hasDeviceCredential) {
        await api.callFunction('disableBiometrics', {}, REVOCATION_TIMEOUT_MS).catch(() => {});
      }
      await clearSession();
    },

    /** Ends the session when Firebase Auth no longer has its user. Returns a function that stops. */
    monitorSession() {
      return api.watchUserId((firebaseUserId) => {
        const { userId } = sessionStore.getState();
        if (userId && userId !== firebaseUserId) clearSession();
      });
    },
  };
}
