const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const zone = (target, ...from) => ({
  target: `src/${target}`,
  from: from.map((folder) => `src/${folder}`),
});

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'build', '.expo']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            zone('screens', 'navigation'),
            zone('components', 'navigation', 'screens', 'redux'),
            zone('redux', 'navigation', 'screens', 'components'),
          ],
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  {
    files: ['src/components/**'],
    rules: { 'no-restricted-imports': ['error', 'react-redux', 'lucide-react-native'] },
  },
  {
    // The rules and the store also load in plain Node, which needs file extensions.
    files: ['src/redux/**'],
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '**/*.mjs', '**/*.test.js', 'test/**'],
    languageOptions: { globals: globals.node },
  },
]);
