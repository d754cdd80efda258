import { AppState } from 'react-native';

/** Keeps the status store's connection and foreground flags current. Returns a function that stops. */
export function monitorConnectivity({ api, device, durations, statusStore }) {
  let isProbing = false;
  let hasFailedProbe = false;

  async function probeServer() {
    const { isConnected, isReachable, isForeground } = statusStore.getState();
    if (isProbing || isReachable || !isConnected || !isForeground) return;
    isProbing = true;
    try {
      await api.callFunction('getServerTime');
      // Reconnecting after one slow reply would abort a connection that is about to succeed.
      if (hasFailedProbe) await api.reconnectFirestore();
      hasFailedProbe = false;
    } catch {
      hasFailedProbe = true;
    }
    isProbing = false;
  }

  const timer = setInterval(probeServer, durations.pollIntervalMs);
  const stopWatchingNetwork = device.network.watchConnection((isConnected) => {
    const isRestored = isConnected && !statusStore.getState().isConnected;
    statusStore.setState({ isConnected });
    if (isRestored) api.reconnectFirestore().then(probeServer);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    statusStore.setState({ isForeground: appState !== 'background' });
    if (appState !== 'active') statusStore.setState({ isBalanceVisible: false });
  });

  return () => {
    clearInterval(timer);
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}
