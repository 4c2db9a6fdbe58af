const { readdirSync } = require('node:fs');
const { basename } = require('node:path');

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@exodus/bytes',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'hucre',
  'immer',
  'leven',
  'react-redux',
  '@reduxjs',
  'standard-navigation',
];

/** Each file in test/native stands in for the package that it is named after. */
const STAND_INS = Object.fromEntries(
  readdirSync(`${__dirname}/test/native`).map((file) => [
    `^${basename(file, '.js')}$`,
    `<rootDir>/test/native/${file}`,
  ]),
);

const BABEL = { plugins: [require.resolve('./test/importAsRequire')] };

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {
    'node_modules.+\\.(m?js|ts|tsx)$': ['babel-jest', BABEL],
    // As in the app, so that a component which the React Compiler leaves stale fails its test.
    '\\.m?js$': ['babel-jest', { ...BABEL, caller: { supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  moduleNameMapper: {
    ...STAND_INS,
    '^expo-file-system/legacy$': STAND_INS['^expo-file-system$'],
    // The .mjs build would have to be transformed, icon by icon.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  testTimeout: 60000,
};
