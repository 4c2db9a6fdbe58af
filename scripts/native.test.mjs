// All that can be checked of the phone apps without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { test } from 'node:test';

const OUT = 'build/native';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const run = (command, ...args) =>
  execFileSync(command, args, { env, encoding: 'utf8', maxBuffer: 2 ** 28 });
const node = (script, ...args) => run(process.execPath, `node_modules/${script}`, ...args);
const read = (path) => readFileSync(path, 'utf8');
const packageOf = (name) => JSON.parse(read(`node_modules/${name}/package.json`));

const { dependencies, version } = JSON.parse(read('package.json'));
const nativeLibraries = Object.keys(dependencies).filter(
  (name) => name !== 'react-native' && packageOf(name).codegenConfig,
);

/** The libraries that autolinking adds to a platform's build. */
function linked(platform) {
  const autolink = (...args) => JSON.parse(node('expo/bin/autolinking', ...args, '--json'));
  const libraries = Object.keys(
    autolink('react-native-config', '--platform', platform).dependencies,
  );
  const { modules } = autolink('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
  return [...libraries, ...modules.map(({ packageName }) => packageName)];
}

rmSync(OUT, { recursive: true, force: true });

for (const platform of ['android', 'ios']) {
  test(`${platform}: the release bundle builds and Hermes compiles it`, () => {
    const bundle = `${OUT}/${platform}.js`;
    node(
      'expo/bin/cli',
      'export:embed',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
    );
    assert.ok(read(bundle).includes('Your cellar is empty'));
    assert.ok(!read(bundle).includes('new BroadcastChannel'), 'a browser-only file is bundled');
    run(
      `node_modules/hermes-compiler/hermesc/${HERMESC}`,
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `${bundle}.hbc`,
      bundle,
    );
  });

  test(`${platform}: codegen covers every native library`, () => {
    const folder = `${OUT}/codegen-${platform}`;
    node(
      'react-native/scripts/generate-codegen-artifacts.js',
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      folder,
    );
    const generated = readdirSync(folder, { recursive: true }).join('\n');
    assert.deepEqual(
      nativeLibraries.filter((name) => !generated.includes(packageOf(name).codegenConfig.name)),
      [],
    );
  });

  test(`${platform}: autolinking finds every native library`, () => {
    const found = linked(platform);
    assert.deepEqual(
      [...nativeLibraries, 'expo-file-system'].filter((name) => !found.includes(name)),
      [],
    );
  });
}

const permissionsIn = (manifest, { removed = false } = {}) =>
  [...read(manifest).matchAll(/<uses-permission[^>]*name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);
const appManifest = (variant) => `android/app/src/${variant}/AndroidManifest.xml`;

test('android: the release asks for no permission, and debug can reach Metro', () => {
  const asked = linked('android')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .concat(appManifest('main'), appManifest('release'))
    .flatMap((manifest) => permissionsIn(manifest));
  assert.deepEqual(
    new Set(asked),
    new Set(permissionsIn(appManifest('release'), { removed: true })),
  );
  assert.ok(permissionsIn(appManifest('debug')).includes('android.permission.INTERNET'));
});

test('both apps keep the journal out of backups, and carry the package’s version', () => {
  assert.match(read(appManifest('main')), /allowBackup="false" android:dataExtractionRules=/);
  assert.match(read('ios/WhiskyJournal/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.ok(read('android/app/build.gradle').includes(`versionName "${version}"`));
  assert.ok(read('ios/WhiskyJournal/Info.plist').includes(`<string>${version}</string>`));
});
