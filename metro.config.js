const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const RULES = join(__dirname, 'src', 'redux');
/** These import Yup or a native library, which launch does not need. */
const STAY_LAZY = /^photos|(form|fields)\.js$/;

// A module runs when it is first used, so launch does not pay for the screens that it doesn't show.
// That costs a look-up at every use of an import, which is too much in the loops over all records.
const blockList = Object.fromEntries(
  readdirSync(RULES, { recursive: true })
    .filter((file) => !STAY_LAZY.test(file))
    .map((file) => [join(RULES, file), true]),
);

config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
