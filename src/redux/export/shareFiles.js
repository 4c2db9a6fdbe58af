import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** @import { ExportFile } from './csv.js' */

/**
 * Hands the files to one share sheet. Dismissing the sheet is no error.
 * @param {ExportFile[]} files
 */
export async function shareFiles(files) {
  // The receiving app may read after the sheet has closed, so the files are not deleted here.
  // Each export replaces the one before.
  const folder = new Directory(Paths.cache, 'export');
  folder.create({ idempotent: true });
  const urls = files.map(({ name, text }) => {
    const file = new File(folder, name);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  });
  await Share.open({ urls, type: 'text/csv', failOnCancel: false });
}
