/** @import { ExportFile } from './csv.js' */

const LINK_LIFE_MS = 60000;

/**
 * Downloads the files.
 * @param {ExportFile[]} files
 */
export async function shareFiles(files) {
  for (const { name, text } of files) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  }
}
