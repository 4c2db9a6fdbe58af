// Stand-ins for native modules. Everything else in a test is the real app.
// jest.config.js puts each file of test/native in the place of the package that it is named after.
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Loaded here, since a stand-in that is first imported inside a test could not add its `beforeEach`.
const { readdirSync } = require('node:fs');
for (const file of readdirSync(`${__dirname}/native`)) require(`./native/${file}`);

// redux-persist stops its interval on the next tick. If the next test had faked the timers by then,
// the interval would run for ever, and keep Jest's worker from exiting.
const realSetTimeout = setTimeout;
afterEach(() => new Promise((resolve) => realSetTimeout(resolve, 2)));
