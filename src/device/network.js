import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

export const network = {
  /** Calls `listener(isConnected)` now and on each change. Returns a function that stops. */
  watchConnection(listener) {
    const reportState = ({ isConnected }) => listener(isConnected !== false);
    const readState = () => getNetworkStateAsync().then(reportState);
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android hides the network from a restricted background app, and sends no event afterwards.
      AppState.addEventListener('change', (appState) => appState === 'active' && readState()),
    ];
    readState();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
