import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { deleteIfThere } from './deleteIfThere.js';

/**
 * A file with one of `text`, `uri` and `blob`.
 * @typedef {object} SharedFile
 * @property {string} name
 * @property {string} [type] CSV, unless given.
 * @property {string} [text]
 * @property {string} [uri] On a phone: a temporary file, which is moved away.
 * @property {Blob} [blob] In a browser.
 */

/**
 * Hands files of one type to one share sheet. Dismissing the sheet is no error.
 * @param {SharedFile[]} files
 * @returns {Promise<boolean>} Whether an app took them. Android mostly says false even so.
 */
export async function shareFiles(files) {
  const { type = 'text/csv' } = files[0];
  // The receiving app may read after the sheet has closed, so the files stay until the next ones
  // of their type replace them. Android lets the sheet read only from the cache.
  const folder = new Directory(Paths.cache, 'shared', type.replace('/', '-'));
  deleteIfThere(folder);
  folder.create({ intermediates: true });

  const urls = [];
  for (const { name, text = '', uri } of files) {
    const file = new File(folder, name);
    if (uri) await new File(uri).move(file);
    else file.write(text);
    urls.push(file.uri);
  }
  // On Android a list of one is still sent as several, which fewer apps accept.
  const what = urls.length === 1 ? { url: urls[0] } : { urls };
  const { success } = await Share.open({ ...what, type, failOnCancel: false });
  return success;
}
