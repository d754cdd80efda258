import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Calls `listener(isConnected)` now and on each change. Returns a function that stops. */
  watchConnection(listener) {
    const reportState = ({ isConnected }) => listener(isConnected !== false);
    getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
