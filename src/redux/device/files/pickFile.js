import { getDocumentAsync } from 'expo-document-picker';
import { takeFile } from './takeFile.js';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} size In bytes, known before anything is read.
 * @property {() => Promise<Uint8Array>} bytes
 * @property {() => void} dispose Deletes the app's copy. The user's own file is never touched.
 * @property {string} [uri] On a phone.
 * @property {Blob} [blob] In a browser.
 */

/**
 * @param {{types: string[], multiple?: boolean}} options
 * @returns {Promise<PickedFile[]>} None if the user cancels.
 */
export async function pickFiles({ types, multiple = true }) {
  const { assets } = await getDocumentAsync({
    type: types.filter((type) => !type.startsWith('.')),
    // Android would copy on the thread that draws, and iOS would keep two copies.
    copyToCacheDirectory: false,
    multiple,
  });
  return Promise.all((assets ?? []).map(takeFile));
}

/**
 * @param {{types: string[]}} options
 * @returns {Promise<PickedFile | null>} Null if the user cancels.
 */
export const pickFile = async ({ types }) =>
  (await pickFiles({ types, multiple: false }))[0] ?? null;
