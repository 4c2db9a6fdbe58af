const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const { basename } = require('node:path');
const zones = require('./layers.config');

/** Metro chooses between `name.js` and `name.web.js` only where the import has no extension. */
const WEB_TWINS = readdirSync('src/redux', { recursive: true })
  .filter((path) => path.endsWith('.web.js'))
  .map((path) => ({
    pattern: `{.,..,../..,../../..}/**/${basename(path, '.web.js')}`,
    action: 'ignore',
  }));

const NOT_IN_HERMES = 'Hermes, which runs the app on phones, does not have this.';

const lacking = (object, ...properties) =>
  properties.map((property) => ({ object, property, message: NOT_IN_HERMES }));

/** A method of arrays called straight on an iterator, as in `map.values().filter(…)`. */
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  ' > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name=matchAll])';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'build', '.expo']),
  expo,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['App.js', 'src/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  {
    // Node and browsers have these, so no test would notice.
    files: ['App.js', 'index.js', 'src/**'],
    ignores: ['**/*.test.js', '**/*.web.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        ...lacking('Object', 'groupBy'),
        ...lacking('Map', 'groupBy'),
        ...lacking('Array', 'fromAsync'),
        ...lacking('Iterator', 'from'),
        ...lacking(
          'Intl',
          'Segmenter',
          'ListFormat',
          'PluralRules',
          'RelativeTimeFormat',
          'DisplayNames',
        ),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message: NOT_IN_HERMES }],
    },
  },
  {
    files: ['src/components/**'],
    rules: { 'no-restricted-imports': ['error', 'react-redux', 'lucide-react-native'] },
  },
  {
    // The rules and the store also load in plain Node, which needs file extensions.
    files: ['src/redux/**'],
    rules: {
      'import/extensions': [
        'error',
        'always',
        { ignorePackages: true, pathGroupOverrides: WEB_TWINS },
      ],
    },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '**/*.mjs', '**/*.test.js', 'test/**'],
    languageOptions: { globals: globals.node },
  },
]);
