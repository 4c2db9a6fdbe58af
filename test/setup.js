// Stand-ins for native modules. Everything else in a test is the real app.
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => require('./fileSystem'));
