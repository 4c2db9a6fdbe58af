import { journalToCsv } from './csv.js';

/**
 * The two files, ready for `shareFiles`.
 * @type {(...given: Parameters<typeof journalToCsv>) => Promise<import('../../device/files/shareFiles.js').SharedFile[]>}
 */
export const exportFiles = journalToCsv;
