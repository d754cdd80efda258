import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// The phone's device adapters throw when a browser evaluates them, so only one side is loaded.
const entry = Platform.OS === 'web' ? require('./browser-preview') : require('./phone-app');

registerRootComponent(entry.default);
