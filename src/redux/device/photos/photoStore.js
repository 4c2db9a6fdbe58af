import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfThere } from '../files/deleteIfThere.js';
import { announceArrival } from './arrivals.js';
import { encode } from './encode.js';
import { assertPhotoName, isPhotoName } from './photo.js';

/** @import { PhotoSize } from './photo.js' */

// The full file is written first and removed last, so `listPhotos` finds what a kill left half done.

const folderOf = (/** @type {PhotoSize} */ size) => new Directory(Paths.document, 'photos', size);

/**
 * @param {string} name
 * @param {PhotoSize} size
 */
function fileOf(name, size) {
  assertPhotoName(name);
  return new File(folderOf(size), name);
}

/**
 * Where the photo would be. An iOS app's folder moves with each update, so never store this.
 * @param {string} name
 * @param {PhotoSize} size
 */
export const photoUri = (name, size) => fileOf(name, size).uri;

export async function listPhotos() {
  const folder = folderOf('full');
  return folder.exists
    ? folder
        .list()
        .map(({ name }) => name)
        .filter(isPhotoName)
    : [];
}

/** @param {string} name */
export const hasPhoto = async (name) => fileOf(name, 'full').exists && fileOf(name, 'thumb').exists;

/**
 * @param {string} name
 * @param {PhotoSize} size
 * @returns {Promise<string | null>} Its uri, or null if it is missing.
 */
export async function photoFile(name, size) {
  const file = fileOf(name, size);
  return file.exists ? file.uri : null;
}

/**
 * @param {string} name
 * @param {PhotoSize} size
 * @returns {Promise<string | null>} Null if it is missing.
 */
export async function photoDataUri(name, size) {
  const file = fileOf(name, size);
  return file.exists ? `data:image/jpeg;base64,${await file.base64()}` : null;
}

/** @param {string[]} names */
export async function removePhotos(names) {
  for (const name of names) {
    deleteIfThere(fileOf(name, 'thumb'));
    deleteIfThere(fileOf(name, 'full'));
  }
}

/**
 * Moves finished files into the store as they are. The thumbnail is made if none is given.
 * @param {string} name
 * @param {{full: string, thumb?: string | null}} uris
 */
export async function adoptPhoto(name, { full, thumb }) {
  assertPhotoName(name);
  const uris = { full, thumb: thumb ?? (await encode(full, 'thumb')) };
  for (const size of /** @type {const} */ (['full', 'thumb'])) {
    folderOf(size).create({ intermediates: true, idempotent: true });
    await new File(uris[size]).move(fileOf(name, size), { overwrite: true });
  }
  announceArrival(name);
}
