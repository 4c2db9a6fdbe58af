import { FileMode } from 'expo-file-system';
import { inSlices } from '../../common/jobs.js';
import { piecesOf } from './pieces.js';

/**
 * Writes a long text on a phone, where each write holds the thread.
 * @param {import('expo-file-system').File} file
 * @param {string} text
 * @param {import('../../common/jobs.js').JobOptions} [job]
 */
export async function writeText(file, text, job) {
  file.create({ intermediates: true, overwrite: true });
  // On a full iPhone, appending with `file.write` ends the app. A handle throws.
  const handle = file.open(FileMode.Append);
  const encoder = new TextEncoder();
  try {
    await inSlices(piecesOf(text), (piece) => handle.writeBytes(encoder.encode(piece)), job);
  } finally {
    handle.close();
  }
}
