import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const CREDENTIAL_KEY = 'deviceCredential';

// An entry that requires authentication cannot share a keychain service with other entries.
const OPTIONS = {
  keychainService: 'tama.biometrics',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

export const biometrics = {
  async isAvailable() {
    return (
      (await LocalAuthentication.isEnrolledAsync()) && SecureStore.canUseBiometricAuthentication()
    );
  },

  /** Resolves to false if the user cancels the prompt or the keystore refuses the entry. */
  storeCredential(credential, authenticationPrompt) {
    const options = { ...OPTIONS, authenticationPrompt };
    return SecureStore.setItemAsync(CREDENTIAL_KEY, credential, options).then(
      () => true,
      () => false,
    );
  },

  /** Resolves to `{ status, credential? }`. 'missing' means that the enrolled biometrics changed. */
  readCredential(authenticationPrompt) {
    return SecureStore.getItemAsync(CREDENTIAL_KEY, { ...OPTIONS, authenticationPrompt }).then(
      (credential) => (credential ? { status: 'granted', credential } : { status: 'missing' }),
      () => ({ status: 'cancelled' }),
    );
  },

  deleteCredential: () => SecureStore.deleteItemAsync(CREDENTIAL_KEY, OPTIONS),
};
