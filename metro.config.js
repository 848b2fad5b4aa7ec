const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
