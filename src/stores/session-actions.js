import { applyTimeout } from '../api/errors';
import { getUserQuery } from '../api/queries/account';
import { SIGNED_OUT_STATE } from './session-store';
import { selectIsOnline, SIGNED_OUT_STATUS } from './status-store';

const REVOCATION_TIMEOUT_MS = 3000;

function selectIsActive(status) {
  return status.isForeground && selectIsOnline(status);
}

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
    const { token, hasPin, ...pinStatus } = await api.callFunction('verifyCode', payload);
    const userId = await api.signInWithToken(token);
    return { ...pinStatus, userId, stage: hasPin ? 'enterPin' : 'createPin' };
  }

  /** Reads the lock, the pending reset and the suspension that the sign-in PIN screen shows. */
  async function refreshPinStatus() {
    const { userId, stage } = sessionStore.getState();
    const { hasPin, ...pinStatus } = await api.callFunction('getPinStatus');
    const current = sessionStore.getState();
    if (current.userId === userId && current.stage === stage) sessionStore.setState(pinStatus);
  }

  /** Applies `changes` to the cached User, if the cache still belongs to `userId`. */
  function updateCachedUser(userId, changes) {
    if (cache.getState().ownerId !== userId) return;
    const descriptor = getUserQuery(userId);
    cache.setData(descriptor, { ...cache.getData(descriptor), ...changes });
  }

  /** Writes this phone's language to the User, where it selects the language of SMS notices. */
  async function syncLanguage() {
    const { userId, language, hasUnsyncedLanguage } = sessionStore.getState();
    if (!hasUnsyncedLanguage || !selectIsOnline(statusStore.getState())) return;
    try {
      await api.mergeDocument(`users/${userId}`, { language });
      const current = sessionStore.getState();
      if (current.userId === userId && current.language === language) {
        sessionStore.setState({ hasUnsyncedLanguage: false });
      }
    } catch {
      // hasUnsyncedLanguage stays true, so the next reconnection or start repeats the write.
    }
  }

  /** Starts the session that a PIN check returned. The language chosen on this phone is kept. */
  async function startVerifiedSession({ token, user }) {
    const { language } = sessionStore.getState();
    await api.signInWithToken(token);
    cache.assignOwner(user.id);
    cache.setData(getUserQuery(user.id), { ...user, language });
    sessionStore.setState({
      ...SIGNED_OUT_STATE,
      stage: 'ready',
      userId: user.id,
      msisdn: user.msisdn,
      hasUnsyncedLanguage: user.language !== language,
    });
    syncLanguage();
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

  /** Works offline: the only copy of the device credential is deleted even if revocation fails. */
  async function disableBiometrics() {
    await deleteDeviceCredential();
    if (!selectIsOnline(statusStore.getState())) return;
    await api.callFunction('disableBiometrics', {}, REVOCATION_TIMEOUT_MS).catch(() => {});
  }

  async function clearSession({ wasRevoked }) {
    sessionStore.setState({ ...SIGNED_OUT_STATE, wasRevoked });
    statusStore.setState(SIGNED_OUT_STATUS);
    cache.assignOwner(null);
    await Promise.all([deleteDeviceCredential(), device.documents.deleteAll(), api.signOut()]);
  }

  function refreshSession() {
    syncLanguage();
    // A failure leaves the stored status on screen, and the PIN check reports the current one.
    if (sessionStore.getState().stage === 'enterPin') refreshPinStatus().catch(() => {});
  }

  return {
    callWithPin,
    deleteDeviceCredential,
    disableBiometrics,
    refreshPinStatus,
    startVerifiedSession,
    updateCachedUser,

    setLanguage(language) {
      const hasUnsyncedLanguage = sessionStore.getState().stage === 'ready';
      sessionStore.setState({ language, hasUnsyncedLanguage });
      syncLanguage();
    },

    requestCode(msisdn) {
      return api.callFunction('requestCode', {
        msisdn,
        language: sessionStore.getState().language,
      });
    },

    async verifyCode(msisdn, code) {
      const payload = { msisdn, code, language: sessionStore.getState().language };
      const session = await applyTimeout(exchangeCode(payload), durations.requestTimeoutMs);
      sessionStore.setState({ ...session, msisdn, wasRevoked: false });
    },

    /** Sets the first PIN or verifies the existing one, according to the stage. */
    async submitSignInPin(pin) {
      const reply = await checkSignInPin(pin).catch((error) => {
        if (error.reason === 'WALLET_FROZEN') sessionStore.setState({ isSuspended: true });
        throw error;
      });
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

    /** Safe to repeat with the same PINs after a lost reply. The server revokes the device credential. */
    async changePin(oldPin, newPin) {
      await callWithPin('changePin', { oldPin, newPin });
      await deleteDeviceCredential();
    },

    /** `request` is `{ requestId, code, identityNumber, newPin }`. */
    async requestPinReset(request) {
      const { userId, stage } = sessionStore.getState();
      const { pinResetEffectiveAt } = await api.callFunction('requestPinReset', request);
      if (stage === 'ready') updateCachedUser(userId, { pinResetEffectiveAt });
      else sessionStore.setState({ pinResetEffectiveAt });
    },

    async cancelPinReset(pin) {
      const { userId } = sessionStore.getState();
      await callWithPin('cancelPinReset', { pin });
      updateCachedUser(userId, { pinResetEffectiveAt: null });
    },

    async signOut() {
      if (sessionStore.getState().hasDeviceCredential) await disableBiometrics();
      await clearSession({ wasRevoked: false });
    },

    /**
     * Ends the session when Firebase Auth no longer has its user, and refreshes it at the start and
     * whenever the app is online in the foreground again. Returns a function that stops.
     */
    monitorSession() {
      const stopWatchingUser = api.watchUserId((firebaseUserId) => {
        const { userId } = sessionStore.getState();
        if (userId && userId !== firebaseUserId) clearSession({ wasRevoked: true });
      });
      const stopWatchingStatus = statusStore.subscribe((status, previousStatus) => {
        if (!selectIsActive(status) || selectIsActive(previousStatus)) return;
        api.checkRevocation();
        refreshSession();
      });
      refreshSession();
      return () => {
        stopWatchingUser();
        stopWatchingStatus();
      };
    },
  };
}
