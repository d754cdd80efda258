import { createFakeCamera } from './camera';
import { createFakeLocation } from './location';
import { createFakeWebView } from './web-view';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

function createUuid() {
  const createDigit = () => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx'.replace(/x/g, createDigit);
}

/**
 * Returns a `device` with the interface of src/device/, and the `phone` behind it: the state that a
 * test sets, and the record of what the app did. `initialState` overrides the defaults of `phone`.
 */
export function createFakeDevice(initialState = {}) {
  const connectionListeners = new Set();
  const phone = {
    storage: createMemoryStorage(),
    secureItems: new Map(),
    isConnected: true,
    hasBiometrics: false,
    acceptsBiometricPrompt: true,
    deviceCredential: null,
    hasCameraPermission: false,
    acceptsCameraPrompt: true,
    scanner: null,
    hasLocationPermission: false,
    acceptsLocationPrompt: true,
    position: { latitude: 5.3236, longitude: -4.0197 },
    contactResult: { status: 'cancelled' },
    canOpenUrls: true,
    openedUrls: [],
    clipboardText: null,
    sharedItems: [],
    canShareDocuments: true,
    documentFiles: [],
    hapticSignals: [],
    setConnected(isConnected) {
      phone.isConnected = isConnected;
      connectionListeners.forEach((listener) => listener(isConnected));
    },
    ...initialState,
  };

  async function shareDocument(document) {
    if (!phone.canShareDocuments) throw new Error('canShareDocuments is false');
    phone.documentFiles = [document];
  }

  const device = {
    createUuid,
    WebView: createFakeWebView(phone),
    documents: {
      sharePdf: shareDocument,
      shareCsv: shareDocument,
      async deleteAll() {
        phone.documentFiles = [];
      },
    },
    files: {
      readText: (name) => phone.storage.getItem(name),
      writeText: (name, text) => phone.storage.setItem(name, text),
      deleteFile: (name) => phone.storage.removeItem(name),
    },
    secureStorage: {
      getItem: async (key) => phone.secureItems.get(key) ?? null,
      setItem: async (key, value) => phone.secureItems.set(key, value),
      deleteItem: async (key) => phone.secureItems.delete(key),
    },
    network: {
      watchConnection(listener) {
        listener(phone.isConnected);
        connectionListeners.add(listener);
        return () => connectionListeners.delete(listener);
      },
    },
    biometrics: {
      isAvailable: async () => phone.hasBiometrics,
      async storeCredential(credential) {
        if (phone.acceptsBiometricPrompt) phone.deviceCredential = credential;
        return phone.acceptsBiometricPrompt;
      },
      async readCredential() {
        if (!phone.deviceCredential) return { status: 'missing' };
        if (!phone.acceptsBiometricPrompt) return { status: 'cancelled' };
        return { status: 'granted', credential: phone.deviceCredential };
      },
      async deleteCredential() {
        phone.deviceCredential = null;
      },
    },
    camera: createFakeCamera(phone),
    location: createFakeLocation(phone),
    contacts: { pickContact: async () => phone.contactResult },
    haptics: {
      signalSuccess: () => phone.hapticSignals.push('success'),
      signalError: () => phone.hapticSignals.push('error'),
    },
    links: {
      async openUrl(url) {
        if (phone.canOpenUrls) phone.openedUrls.push(url);
        return phone.canOpenUrls;
      },
      openSettings: async () => phone.openedUrls.push('app-settings:'),
    },
    sharing: {
      shareView: async (viewRef, title) => phone.sharedItems.push({ type: 'image', title }),
    },
    async copyText(text) {
      phone.clipboardText = text;
    },
  };
  return { device, phone };
}
