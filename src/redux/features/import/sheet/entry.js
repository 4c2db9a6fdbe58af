import { noteProblem } from '../../../common/input/fields.js';
import { RowValues } from '../rows/cells.js';
import { stampOf } from '../values/days.js';
import { abvProblem, impliedAge, labelOf, nameOf } from './label.js';

/** @import { Bottle, Status } from '../../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet, SkippedRow } from '../planFile.js' */
/** @import { ReadRow, Remark } from '../rows/cells.js' */
/** @import { Label } from './label.js' */

/** The fields that only an owned bottle has. */
const OF_OWNED = ['volumeMl', 'levelPct', 'status', 'openedAt', 'boughtOn', 'price', 'location'];

/** @type {Record<string, RegExp>} */
const CODES = { '€': /^EUR/i, '£': /^GBP/i, $: /^(US|CA|AU|NZ|SG|HK|TW)D/i, '¥': /^(JPY|CNY)/i };

/** @type {(beside: string, column?: string) => boolean} */
const sameCurrency = (beside, column = beside) =>
  beside.toUpperCase() === column.toUpperCase() || Boolean(CODES[beside]?.test(column));

/**
 * Status, level and opening day, made to agree. A stated status wins, and what contradicts it goes
 * into the notes.
 * @param {RowValues} row
 * @param {number} volumeMl
 * @param {Sheet} sheet
 * @returns {Pick<Bottle, 'status' | 'levelPct' | 'openedAt'>}
 */
function stateOf(row, volumeMl, { ask }) {
  const fill = row.take('levelPct') ?? {};
  const opened = row.take('openedAt');
  let openedAt = typeof opened === 'string' ? opened : null;
  /** @type {number | undefined} */
  let level = fill.ml === undefined ? fill.pct : (100 * fill.ml) / volumeMl;
  if (level !== undefined && level > 100) level = row.refuse(row.cells.levelPct);

  /** @type {Status | undefined} */
  let status = row.take('status') ?? fill.status ?? opened?.status;
  if (level === 0 && status !== 'sealed') status = 'empty';
  if (!status && (openedAt || level !== undefined)) {
    status = level === 100 && !openedAt ? 'sealed' : 'open';
  }
  status ??= ask('status');

  if (status === 'open') return { status, openedAt, levelPct: level ?? Number(ask('level')) };
  const levelPct = status === 'sealed' ? 100 : 0;
  if ((level ?? levelPct) !== levelPct || (fill.status ?? status) !== status) {
    row.refuse(row.cells.levelPct);
  }
  if (status === 'sealed' && openedAt) openedAt = row.refuse(row.cells.openedAt) ?? null;
  return { status, openedAt, levelPct };
}

/**
 * The fields of a bottle beyond its label.
 * @param {RowValues} row
 * @param {Sheet} sheet
 * @returns {Partial<Bottle>}
 */
function stockOf(row, sheet) {
  const added = row.take('createdAt');
  /** @type {Partial<Bottle>} */
  const stock = { favorite: row.take('favorite') ?? false };
  if (added) stock.createdAt = stampOf(added);

  if (sheet.answers.holds === 'tried') {
    const given = OF_OWNED.filter((field) => row.cells[field]);
    for (const field of given) row.keepInNotes(row.cells[field]);
    if (row.cells.price) row.keepInNotes(row.cells.currency);
    if (given.length) row.remarks.push(["A dram's size, level and purchase go into the notes."]);
    return stock;
  }

  stock.owned = true;
  stock.volumeMl = row.take('volumeMl') ?? Number(sheet.ask('size'));
  Object.assign(stock, stateOf(row, Number(stock.volumeMl), sheet));
  const paid = row.take('price');
  stock.price = paid?.price ?? null;
  stock.currency = paid ? (paid.currency ?? row.take('currency') ?? null) : null;
  if (paid?.currency && !sameCurrency(paid.currency, row.cells.currency?.text)) {
    row.refuse(row.cells.currency);
  }
  stock.boughtOn = row.take('boughtOn') ?? null;
  stock.location = row.take('location') ?? null;
  return stock;
}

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
 * @param {RowValues} row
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
 * @param {RowValues} row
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
 * @param {RowValues} row
 */
function keepUnratedInNotes(row) {
  row.take('rating');
  const before = row.lines.length;
  for (const field of OF_A_TASTING) row.keepInNotes(row.cells[field]);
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

  const row = new RowValues(cells);
  const label = labelOf(name, row);
  // In a log, another row of the same whisky may give it.
  if (sheet.answers.holds === 'owned' && !label.abv && !sheet.joins) {
    return skipped(abvProblem(cells));
  }
  const stock = stockOf(row, sheet);
  if (stock.owned) stock.ageYears = impliedAge(label, row);
  const tasted = new RowValues(cells);
  const tasting = cells.rating?.value >= 0 ? impressionsOf(tasted, sheet.today) : null;
  if (!tasting) keepUnratedInNotes(row);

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
