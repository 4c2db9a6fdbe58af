const LINK_LIFE_MS = 60000;

/**
 * Downloads the files.
 * @type {typeof import('./shareFiles.js').shareFiles}
 */
export async function shareFiles(files) {
  for (const { name, type = 'text/csv', text = '', blob } of files) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([blob ?? text], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  }
  return true;
}
