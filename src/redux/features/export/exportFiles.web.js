import { inSlices } from '../../common/jobs.js';
import { csvInParts } from './csv.js';

const PARTS_A_BLOB = 20;

/**
 * A browser encodes a blob's text in one go, so each file is made of several small ones.
 * @type {typeof import('./exportFiles.js').exportFiles}
 */
export async function exportFiles(journal, options) {
  const files = [];
  for (const { name, parts } of await csvInParts(journal, options)) {
    /** @type {Blob[]} */
    const blobs = [];
    await inSlices(
      Array.from({ length: Math.ceil(parts.length / PARTS_A_BLOB) }),
      () => blobs.push(new Blob([parts.splice(0, PARTS_A_BLOB).join('')])),
      { signal: options?.signal },
    );
    files.push({ name, blob: new Blob(blobs) });
  }
  return files;
}
