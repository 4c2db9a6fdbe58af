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
  await inSlices(piecesOf(text), (piece) => file.write(piece, { append: true }), job);
}
