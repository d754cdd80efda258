const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match a bundle to its source map in Sentry.
// Sentry's session replay for browsers is in the phone bundles unless it is turned off here.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
