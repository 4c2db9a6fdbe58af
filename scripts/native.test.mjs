// All that can be checked of the phone apps without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import { ESLint } from 'eslint';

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

const expoModules = Object.keys(dependencies).filter((name) =>
  existsSync(`node_modules/${name}/expo-module.config.json`),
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

const browserOnly = readdirSync('src', { recursive: true })
  .filter((path) => path.endsWith('.web.js'))
  .map((path) => `src/${path.replaceAll('\\', '/')}`);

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
      '--sourcemap-output',
      `${bundle}.map`,
    );
    const ownFiles = JSON.parse(read(`${bundle}.map`))
      .sources.map((path) => path.replaceAll('\\', '/'))
      .filter((path) => !path.includes('node_modules'));
    const bundled = (path) => ownFiles.some((own) => own.endsWith(path));
    assert.ok(bundled('src/navigation/Root.js'));
    assert.deepEqual(browserOnly.filter(bundled), []);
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
      [...nativeLibraries, ...expoModules].filter((name) => !found.includes(name)),
      [],
    );
  });
}

const permissionsIn = (manifest, { removed = false } = {}) =>
  [...read(manifest).matchAll(/<uses-permission[^>]*name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);
const appManifest = (variant) => `android/app/src/${variant}/AndroidManifest.xml`;

const libraryManifests = () =>
  linked('android')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);

test('android: the release asks only for the camera, and debug can reach Metro', () => {
  const removed = permissionsIn(appManifest('release'), { removed: true });
  const asked = [...libraryManifests(), appManifest('main'), appManifest('release')]
    .flatMap((manifest) => permissionsIn(manifest))
    .filter((permission) => !removed.includes(permission));
  assert.deepEqual(new Set(asked), new Set(['android.permission.CAMERA']));
  assert.ok(permissionsIn(appManifest('debug')).includes('android.permission.INTERNET'));
});

test('android: the camera is optional, and no library’s service is left', () => {
  const main = read(appManifest('main'));
  for (const feature of ['camera', 'camera.autofocus']) {
    assert.ok(main.includes(`"android.hardware.${feature}" android:required="false"`), feature);
  }
  const services = libraryManifests()
    .flatMap((manifest) => [...read(manifest).matchAll(/<service\s[^>]*?android:name="([^"]+)"/g)])
    .map(([, name]) => name);
  assert.deepEqual(
    services.filter((name) => !main.includes(`"${name}" tools:node="remove"`)),
    [],
  );
});

test('android: the share sheet can read the whole cache, where shared files are put', () => {
  const paths = 'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml';
  assert.match(read(paths), /<cache-path [^>]*path="\/"/);
});

test('android: the release takes the user’s key, by the names in the docs and the workflow', () => {
  const gradle = read('android/app/build.gradle');
  const needed = [...gradle.matchAll(/project\.property\('(\w+)'\)/g)].map(([, name]) => name);
  assert.ok(needed.length >= 3);
  for (const name of needed) {
    assert.ok(read('docs/native.md').includes(`${name}=`), name);
    assert.ok(read('.github/workflows/phones.yml').includes(`ORG_GRADLE_PROJECT_${name}:`), name);
  }
});

test('android: a release stops without a key, and the docs name the key of earlier installs', () => {
  const gradle = read('android/app/build.gradle');
  assert.match(gradle, /signingConfig = signingConfigs.findByName\('release'\)\n/);
  assert.match(gradle, /:app:packageRelease.*!project.hasProperty\('WHISKY_KEYSTORE'\).*\s+throw/);
  const [, file, password, alias] = gradle.match(
    /debug {\s+storeFile file\('(.+)'\)\s+storePassword '(.+)'\s+keyAlias '(.+)'/,
  );
  const lines = `WHISKY_KEYSTORE=${file}\nWHISKY_KEYSTORE_PASSWORD=${password}\nWHISKY_KEY_ALIAS=${alias}`;
  assert.ok(read('docs/native.md').includes(lines));
});

test('both apps open a CSV, a workbook and a backup, and get them as the code expects', () => {
  const filter = read(appManifest('main')).match(/action\.VIEW[^]*?<\/intent-filter>/)[0];
  assert.deepEqual(filter.match(/scheme="\w+"/g), ['scheme="content"']);
  const plist = read('ios/WhiskyJournal/Info.plist');
  // Otherwise iOS would hand over the user's own file, and not a copy to move away.
  assert.match(plist, /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
  for (const type of [
    'comma-separated',
    'spreadsheetml.sheet',
    'opendocument.spreadsheet',
    'zip',
  ]) {
    assert.ok(filter.includes(type) && plist.includes(type), type);
  }
});

const appDelegate = read('ios/WhiskyJournal/AppDelegate.swift');
const project = read('ios/WhiskyJournal.xcodeproj/project.pbxproj');
const plistText = (key) =>
  read('ios/WhiskyJournal/Info.plist').match(`<key>${key}</key>\\s*<string>(.+)</string>`)?.[1];
const buildSetting = (name) =>
  new Set([...project.matchAll(`${name} = (.+);`)].map(([, value]) => value));

test('ios: Expo’s scene delegate starts the app', () => {
  const sceneDelegate = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
  assert.ok(sceneDelegate.includes(`@objc(${plistText('UISceneDelegateClassName')})`));
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative|UIWindow\(/);
});

test('ios: the camera and the photo library are explained', () => {
  assert.match(plistText('NSCameraUsageDescription'), /^Take a photo/);
  assert.match(plistText('NSPhotoLibraryUsageDescription'), /^Choose a photo/);
});

test('ios: no library needs a later system than the app', () => {
  const [target, ...others] = buildSetting('IPHONEOS_DEPLOYMENT_TARGET');
  assert.deepEqual(others, []);
  assert.ok(read('ios/Podfile').includes(`|| '${target}'`));
  const needed = linked('ios')
    .flatMap((name) => [`node_modules/${name}`, `node_modules/${name}/ios`])
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder).map((file) => `${folder}/${file}`))
    .filter((path) => path.endsWith('.podspec'))
    .flatMap((path) => read(path).match(/(?<=:ios(?:,| =>) ['"])\d+\.\d+/g) ?? []);
  assert.ok(needed.length > 0);
  assert.deepEqual(
    needed.filter((least) => Number(least) > Number(target)),
    [],
  );
});

test('both apps keep the journal and its photos out of backups', () => {
  assert.match(read(appManifest('main')), /allowBackup="false" android:dataExtractionRules=/);
  assert.match(appDelegate, /= \[\.applicationSupportDirectory, \.documentDirectory\]/);
  assert.match(appDelegate, /isExcludedFromBackup = true/);
  assert.doesNotMatch(appDelegate, /appendingPathComponent/);
});

test('both apps carry the package’s version, and the same build number', () => {
  const gradle = read('android/app/build.gradle');
  const [, build] = gradle.match(/versionCode (\d+)/);
  assert.ok(gradle.includes(`versionName "${version}"`));
  assert.equal(plistText('CFBundleShortVersionString'), version);
  assert.equal(plistText('CFBundleVersion'), build);
  assert.deepEqual(buildSetting('MARKETING_VERSION'), new Set([version]));
  assert.deepEqual(buildSetting('CURRENT_PROJECT_VERSION'), new Set([build]));
});

test('ESLint refuses what Hermes lacks', async () => {
  const eslint = new ESLint();
  async function isRefused(code) {
    const [{ messages }] = await eslint.lintText(code, { filePath: 'src/redux/store.js' });
    return messages.some(({ message }) => message.includes('Hermes'));
  }
  for (const code of [
    '[].toSorted()',
    'Object.groupBy([], String)',
    'new Map().values().map(String)',
    '"".matchAll(/a/g).toArray()',
    'new Intl.Segmenter()',
    'new Intl.ListFormat()',
  ]) {
    assert.ok(await isRefused(code), code);
  }
  assert.ok(!(await isRefused('Object.values({}).map(String); [...new Map().keys()].map(String)')));
});

test('ESLint refuses an import from a higher layer, at any depth', async () => {
  const eslint = new ESLint();
  for (const [filePath, path, isRefused] of [
    ['src/redux/whisky/twins.js', '../records/kinds/bottles.js', true],
    ['src/redux/features/import/rows/cells.js', '../planFile.js', true],
    ['src/redux/store.js', '../components/theme.js', true],
    ['src/screens/shared/useSave.js', './photos/Photo', true],
    ['src/screens/shared/photos/Photo.js', '../useSave', false],
  ]) {
    const [{ messages }] = await eslint.lintText(`import '${path}';`, { filePath });
    assert.equal(
      messages.some(({ ruleId }) => ruleId === 'import/no-restricted-paths'),
      isRefused,
      path,
    );
  }
});
