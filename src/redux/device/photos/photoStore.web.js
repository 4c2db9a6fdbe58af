import { openDB } from 'idb';
import { browserName } from '../storage/browserName.js';
import { announceArrival } from './arrivals.js';
import { encode } from './encode.web.js';
import { assertPhotoName } from './photo.js';

/** @import { PhotoSize } from './photo.js' */

const SIZES = ['full', 'thumb'];

/** @type {Promise<import('idb').IDBPDatabase> | undefined} */
let connection;

/** @type {ReturnType<typeof setTimeout> | undefined} */
let idle;

/**
 * Chromium counts what a failed save had written against the quota, until all of a site's
 * databases have been closed for two seconds. So this one does not stay open unused.
 */
const CLOSE_AFTER_MS = 1000;

function disconnect() {
  connection?.then(
    (open) => open.close(),
    () => {},
  );
  connection = undefined;
}

// See browserDatabase.js.
addEventListener('pagehide', disconnect);

/** The browser may close a connection at any time, and the next use then opens another. */
function database() {
  clearTimeout(idle);
  connection ??= openDB(browserName('photos'), 1, {
    upgrade: (fresh) => SIZES.forEach((size) => fresh.createObjectStore(size)),
    terminated: () => (connection = undefined),
    blocking: disconnect,
  }).catch((error) => {
    connection = undefined;
    throw error;
  });
  return connection.finally(() => {
    clearTimeout(idle);
    idle = setTimeout(disconnect, CLOSE_AFTER_MS);
  });
}

/** A file out of a zip has no type. */
const asJpeg = (/** @type {Blob} */ blob) => blob.slice(0, blob.size, 'image/jpeg');

export const listPhotos = async () =>
  /** @type {string[]} */ (await (await database()).getAllKeys('full'));

/** @param {string} name */
export const hasPhoto = async (name) => (await (await database()).count('full', name)) > 0;

/**
 * @param {string} name
 * @param {PhotoSize} size
 * @returns {Promise<Blob | null>} Null if it is missing.
 */
export async function photoFile(name, size) {
  const stored = await (await database()).get(size, name);
  return stored instanceof ArrayBuffer ? asJpeg(new Blob([stored])) : (stored ?? null);
}

/** @type {typeof import('./photoStore.js').photoDataUri} */
export async function photoDataUri(name, size) {
  const blob = await photoFile(name, size);
  if (!blob) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** @param {string[]} names */
export async function removePhotos(names) {
  const transaction = (await database()).transaction(SIZES, 'readwrite');
  await Promise.all([
    ...SIZES.flatMap((size) => names.map((name) => transaction.objectStore(size).delete(name))),
    transaction.done,
  ]);
}

/** @type {(name: string, files: (Blob | ArrayBuffer)[]) => Promise<void>} One for each size. */
async function put(name, files) {
  const transaction = (await database()).transaction(SIZES, 'readwrite');
  await Promise.all([
    ...SIZES.map((size, at) => transaction.objectStore(size).put(files[at], name)),
    transaction.done,
  ]);
}

/**
 * Stores finished files as they are, both or neither. The thumbnail is made if none is given.
 * @param {string} name
 * @param {{full: Blob, thumb?: Blob | null}} blobs
 */
export async function adoptPhoto(name, { full, thumb }) {
  assertPhotoName(name);
  const blobs = [full, thumb ?? (await encode(full, 'thumb'))].map(asJpeg);
  // A blob stays on disk until it is read, which a backup of many photos needs. Safari's private
  // tabs refuse blobs, and take bytes.
  await put(name, blobs).catch(async () =>
    put(name, await Promise.all(blobs.map((blob) => blob.arrayBuffer()))),
  );
  announceArrival(name);
}
