import { perText } from '../../common/memo.js';
import { rowReader } from '../cells.js';
import { rowIdColumn } from '../columns.js';
import { nameDigest } from '../identity.js';
import { collectionAdder } from './collection.js';
import { entryOf } from './entry.js';
import { knownRecords } from './known.js';
import { logAdder } from './log.js';
import { sheetRules } from './rules.js';

/** @import { Sheet } from '../planFile.js' */

/**
 * Adds a Whiskybase export, or a spreadsheet of the user's own making.
 * @param {Sheet} sheet
 */
export async function addSheet(sheet) {
  const { format, columns, headers, rows, each, outcome } = sheet;
  const numbered = format === 'whiskybase' && rowIdColumn(columns);
  const used = numbered ? [...columns, { ...numbered, field: 'rowId' }] : columns;
  const read = rowReader(used, sheetRules(sheet), headers);
  // Only where rows share their bottles do names repeat enough to be worth remembering.
  const keyOf = sheet.joins ? perText((name) => nameDigest(name ?? '')) : nameDigest;

  const known = await knownRecords(sheet);
  const { take, finish } = (sheet.joins ? logAdder : collectionAdder)(known, sheet);
  await each(
    rows,
    (row) => {
      const entry = entryOf(read(row), sheet, keyOf);
      if ('reason' in entry) outcome.leftOut.push(entry);
      else take(entry);
    },
    5,
  );
  await finish();
}
