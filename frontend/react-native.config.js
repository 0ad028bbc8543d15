const { getConfig } = require('expo/config');

const { hasFirebase } = getConfig(__dirname).exp.extra;
const UNLINKED = { platforms: { android: null, ios: null } };

// The native Firebase modules fail to build without their configuration files.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        '@react-native-firebase/app': UNLINKED,
        '@react-native-firebase/crashlytics': UNLINKED,
      },
};
