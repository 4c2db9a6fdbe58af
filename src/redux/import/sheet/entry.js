import { noteProblem } from '../../input/fields.js';
import { Jottings } from '../jottings.js';
import { abvProblem, impliedAge, labelOf, nameOf } from './label.js';
import { stockOf } from './stock.js';

/** @import { Bottle } from '../../bottles/kind.js' */
/** @import { Tasting } from '../../tastings/kind.js' */
/** @import { ReadRow, Remark } from '../cells.js' */
/** @import { SkippedRow } from '../outcome.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Label } from './label.js' */

/** @typedef {Pick<Tasting, 'rating' | 'date' | 'place' | 'color' | 'nose' | 'palate' | 'finish' | 'comment'>} Impressions */

/**
 * What one row of a spreadsheet says.
 * @typedef {object} Entry
 * @property {number} row
 * @property {ReadRow['cells']} cells
 * @property {{key: string, digest: string}} name What its name is matched by, and what ids are made of.
 * @property {Label} label
 * @property {Partial<Bottle>} stock The bottle's other fields. The label outranks them.
 * @property {string} notes For the bottle.
 * @property {Impressions | null} tasting
 * @property {string} ownDay The key of the tasting's day, if the row has one for it.
 * @property {Remark[]} remarks About the bottle.
 * @property {Remark[]} tastingRemarks
 */

const OF_A_TASTING = ['date', 'place', 'color', 'nose', 'palate', 'finish', 'comment'];
const OTHER_DAYS = ['openedAt', 'boughtOn', 'createdAt'];
const TOTAL = /^(grand |sub)?(totals?|sum|summe|gesamt|average):?$/i;

/** @type {(...parts: (string | undefined)[]) => string} */
export const joinLines = (...parts) => parts.filter(Boolean).join('\n');

/** @type {(...notes: string[]) => string | undefined} */
function tooLong(...notes) {
  const longest = notes.reduce((a, b) => (b.length > a.length ? b : a));
  return noteProblem(longest, 'One of its notes');
}

/**
 * @param {Jottings} row
 * @param {string} today
 */
function dayWithout(row, today) {
  const field = OTHER_DAYS.find((name) => typeof row.cells[name]?.value === 'string');
  const cell = field && row.cells[field];
  const which = cell ? `the day under “${cell.column.header}”` : "today's date";
  row.remarks.push([`A tasting with no date of its own takes ${which}.`]);
  return cell ? cell.value : today;
}

/**
 * @param {Jottings} row
 * @param {string} today
 * @returns {Impressions}
 */
const impressionsOf = (row, today) => ({
  rating: row.take('rating'),
  date: row.take('date') ?? dayWithout(row, today),
  place: row.take('place') ?? null,
  color: row.take('color') ?? '',
  nose: row.take('nose') ?? '',
  palate: row.take('palate') ?? '',
  finish: row.take('finish') ?? '',
  comment: joinLines(row.take('comment'), ...row.lines),
});

/**
 * Keeps what a row with no rating says of a tasting.
 * @param {Jottings} row
 */
function jotUnrated(row) {
  row.take('rating');
  const before = row.lines.length;
  for (const field of OF_A_TASTING) row.jot(row.cells[field]);
  if (row.lines.length === before) return;
  row.remarks.push(['A row with no rating makes no tasting. Its words and day go into the notes.']);
}

/**
 * @param {ReadRow} read
 * @param {Sheet} sheet
 * @param {(name: string) => Entry['name']} namesOf
 * @returns {Entry | SkippedRow}
 */
export function entryOf({ number, cells, extras, fault }, sheet, namesOf) {
  const name = nameOf(cells);
  const skipped = (/** @type {string} */ reason) => ({ row: number, name, reason });
  if (fault) return skipped(fault);
  if (!name) return skipped('It has no name.');
  if (TOTAL.test(name)) return skipped('It is a row of totals.');

  const row = new Jottings(cells);
  const label = labelOf(name, row);
  // In a log, another row of the same whisky may give it.
  if (sheet.answers.holds === 'owned' && !label.abv && !sheet.joins) {
    return skipped(abvProblem(cells));
  }
  const stock = stockOf(row, sheet);
  if (stock.owned) stock.ageYears = impliedAge(label, row);
  const tasted = new Jottings(cells);
  const tasting = cells.rating?.value >= 0 ? impressionsOf(tasted, sheet.today) : null;
  if (!tasting) jotUnrated(row);

  let notes = joinLines(cells.notes?.text, ...row.lines, ...extras);
  // In a log, the notes are about that one day.
  if (tasting && sheet.isLog && sheet.joins)
    [tasting.comment, notes] = [joinLines(tasting.comment, notes), ''];
  const problem =
    tooLong(notes) ??
    (tasting && tooLong(tasting.nose, tasting.palate, tasting.finish, tasting.comment));
  if (problem) return skipped(problem);

  return {
    row: number,
    cells,
    name: namesOf(label.name),
    label,
    stock,
    notes,
    tasting,
    ownDay: cells.date?.key ?? '',
    remarks: row.remarks,
    tastingRemarks: tasted.remarks,
  };
}
