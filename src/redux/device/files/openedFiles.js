import { Linking, Platform } from 'react-native';
import { listContents } from 'react-native-zip-archive';
import { pathOf, startOf } from './zips.js';
import { takeFile } from './takeFile.js';

/** @import { PickedFile } from './pickFile.js' */

/** Only these are files that another app has handed over. Any other address is ignored. */
const isHandedOver = (/** @type {string} */ uri) =>
  Platform.OS === 'android' ? uri.startsWith('content://') : /^file:.*Inbox\/[^/]+$/.test(uri);

/**
 * Calls back with each file that is opened with the app, also the one that launched it.
 * @param {(uri: string) => void} listener
 * @returns {() => void} Stops listening.
 */
export function onFileOpened(listener) {
  const hear = (/** @type {string | null | undefined} */ uri) =>
    void (uri && isHandedOver(uri) && listener(uri));
  Linking.getInitialURL().then(hear, () => {});
  const subscription = Linking.addEventListener('url', ({ url }) => hear(url));
  return () => subscription.remove();
}

/** Android's address for a mail's attachment is only a number. */
const nameIn = (/** @type {string} */ uri) =>
  decodeURIComponent(uri).match(/[^/:]+\.[a-z]{3,7}$/i)?.[0] ?? 'Opened file';

/** Excel's, OpenDocument's and Numbers' workbooks are zips too, each with one of these in it. */
const WORKBOOK_ENTRY = /^(?:\[Content_Types\]\.xml$|mimetype$|Index\/)/;

/** @param {PickedFile} file A damaged zip counts as a backup, whose check says what is wrong. */
async function isBackup({ uri = '' }) {
  if (String.fromCharCode(...startOf(uri)) !== 'PK') return false;
  const entries = await listContents(pathOf(uri)).catch(() => []);
  return !entries.some(({ path }) => WORKBOOK_ENTRY.test(path));
}

/**
 * Takes an opened file, and tells by its content what it is.
 * @param {string} uri
 */
export async function takeOpenedFile(uri) {
  const file = await takeFile({ name: nameIn(uri), uri });
  return { file, isBackup: await isBackup(file) };
}
