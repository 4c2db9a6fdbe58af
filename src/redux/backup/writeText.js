import { inSlices } from '../common/inSlices.js';
import { piecesOf } from './jobs.js';

/**
 * Writes a long text on a phone, where each write holds the thread.
 * @param {import('expo-file-system').File} file
 * @param {string} text
 * @param {import('../common/inSlices.js').JobOptions} [job]
 */
export async function writeText(file, text, job) {
  file.create({ intermediates: true, overwrite: true });
  await inSlices(piecesOf(text), (piece) => file.write(piece, { append: true }), job);
}
