import { MINUTE_MS } from '@tama/functions/domain/time';
import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Resolves to `{ latitude, longitude }`. Rejects if the phone's location service is off. */
  async readPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
