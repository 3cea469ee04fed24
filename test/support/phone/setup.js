import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

for (const [name, value] of Object.entries(global.nodeNetworkGlobals)) {
  Object.defineProperty(global, name, { value, configurable: true, writable: true });
}

// The first call of an emulated function starts its process.
configure({ asyncUtilTimeout: 30_000 });

// Server snapshots arrive at any time, so they cannot be wrapped in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
