import { perText } from '../../../common/memo.js';
import { nameKey } from '../../../whisky/twins.js';
import { rowIdColumn } from '../columns/columns.js';
import { rowReader } from '../rows/cells.js';
import { nameDigest } from '../rows/identity.js';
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
  const { format, columns, headers, eachRow, outcome } = sheet;
  const numbered = format === 'whiskybase' && rowIdColumn(columns);
  const used = numbered ? [...columns, { ...numbered, field: 'rowId' }] : columns;
  const read = rowReader(used, sheetRules(sheet), headers);
  const namesOf = perText((name) => ({ key: nameKey(name ?? ''), digest: nameDigest(name ?? '') }));
  const known = await knownRecords(sheet);
  const { take, finish } = (sheet.joins ? logAdder : collectionAdder)(known, sheet);
  await eachRow((row) => {
    const entry = entryOf(read(row), sheet, namesOf);
    if ('reason' in entry) outcome.leftOut.push(entry);
    else take(entry);
  });
  await finish();
}
