require('react-native-gesture-handler/jestSetup');

// The first render of a test file also transforms React Native's lazy imports.
jest.setTimeout(180_000);

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
// FlashList renders no rows without native layout measurements.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));
// Jest has no app manifest from which to read the link scheme.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `standbook://${path}`,
}));
// Jest has no `require.context`.
jest.mock('../src/routeContext', () => ({
  routeContext: require('expo-router/testing-library').getMockContext(
    require('node:path').join(__dirname, '../app'),
  ),
}));
// Seeing Node's Buffer, which a phone lacks, this library would take Expo's
// UTF-8-only TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
