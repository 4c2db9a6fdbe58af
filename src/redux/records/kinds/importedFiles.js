import { isStamp } from '../../common/dates.js';
import { isLine, isListOf } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { defineKind } from '../base/defineKind.js';

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */

/**
 * What this device remembers of a file that it has imported, for the next time.
 * @typedef {object} ImportedFileFields
 * @property {string} name
 * @property {string} header A digest of its column names.
 * @property {string[]} rows Digests of a few of its rows, by which it is known under another name.
 * @property {[header: string, field: string][]} columns The user's choices.
 * @property {[question: string, answer: string][]} answers
 * @property {string[]} imports When it was imported. A field with such a stamp is no edit of the user's.
 */

/** @typedef {Stored & ImportedFileFields} ImportedFile */

/**
 * Whether an import made this bottle or tasting. Only such ids start with a letter and a dash.
 * @param {{id: string}} record
 */
export const isImported = ({ id }) => /^[itw]-/.test(id);

/** @param {unknown} pair */
const isPair = (pair) => isListOf(pair, (text) => typeof text === 'string');

export const importedFiles = defineKind(
  /** @type {KindDefinition<ImportedFile>} */ ({
    prefix: 'importedFile:',
    noun: 'imported file',
    local: true,
    defaults: { name: '', header: '', rows: [], columns: [], answers: [], imports: [] },
    hasShape: ({ name, header, rows, columns, answers, imports }) =>
      typeof name === 'string' &&
      isLine(header) &&
      isListOf(rows, isLine) &&
      isListOf(columns, isPair) &&
      isListOf(answers, isPair) &&
      isListOf(imports, isStamp),
    order: (a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(a.id, b.id),
  }),
);
