const { getDefaultConfig } = require('expo/metro-config');

// A release bundle inlines the address, and would crash at launch without it.
if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set for a release build.');
}

module.exports = getDefaultConfig(__dirname);
