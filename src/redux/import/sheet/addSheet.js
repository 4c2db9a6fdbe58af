import { rowReader } from '../cells.js';
import { rowIdColumn } from '../columns.js';
import { addCollection } from './collection.js';
import { entryOf } from './entry.js';
import { knownRecords } from './known.js';
import { addLog } from './log.js';
import { sheetRules } from './rules.js';

/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */

/**
 * Adds a Whiskybase export, or a spreadsheet of the user's own making.
 * @param {Sheet} sheet
 */
export async function addSheet(sheet) {
  const { format, columns, headers, rows, each, outcome } = sheet;
  const numbered = format === 'whiskybase' && rowIdColumn(columns);
  const used = numbered ? [...columns, { ...numbered, field: 'rowId' }] : columns;
  const read = rowReader(used, sheetRules(sheet), headers);

  /** @type {Entry[]} */
  const entries = [];
  await each(
    rows,
    (row) => {
      const entry = entryOf(read(row), sheet);
      if ('reason' in entry) outcome.leftOut.push(entry);
      else entries.push(entry);
    },
    4,
  );
  await (sheet.joins ? addLog : addCollection)(entries, await knownRecords(sheet), sheet);
}
