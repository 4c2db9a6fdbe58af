import { sizeInName } from '../values/amounts.js';
import { stampOf } from '../values/days.js';

/** @import { Bottle, Status } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { RowValues } from '../rows/cells.js' */

/**
 * The fields of a bottle beyond its label.
 * @typedef {object} Stock
 * @property {Partial<Bottle>} stock What the row says.
 * @property {Partial<Bottle>} assumed What the answers fill in. It never updates a bottle.
 * @property {number} copies
 */

/** The fields that only an owned bottle has. */
const OF_OWNED = [
  'volumeMl',
  'levelPct',
  'status',
  'openedAt',
  'boughtOn',
  'price',
  'location',
  'quantity',
  'sample',
];

/** @type {Record<string, RegExp>} */
const CODES = { '€': /^EUR/i, '£': /^GBP/i, $: /^(US|CA|AU|NZ|SG|HK|TW)D/i, '¥': /^(JPY|CNY)/i };

/** @type {(beside: string, column?: string) => boolean} */
const sameCurrency = (beside, column = beside) =>
  beside.toUpperCase() === column.toUpperCase() || Boolean(CODES[beside]?.test(column));

/**
 * Status, level and opening day, made to agree. A stated status wins, and what contradicts it goes
 * into the notes.
 * @param {RowValues} row
 * @param {{volumeMl: number, isFinished: boolean}} bottle
 * @param {Stock} into
 * @param {Sheet} sheet
 */
function takeState(row, { volumeMl, isFinished }, { stock, assumed }, { ask }) {
  const fill = row.take('levelPct') ?? {};
  const opened = row.take('openedAt');
  const day = typeof opened === 'string' ? opened : undefined;
  /** @type {number | undefined} */
  let level = fill.ml === undefined ? fill.pct : (100 * fill.ml) / volumeMl;
  if (level !== undefined && level > 100) level = row.refuse(row.cells.levelPct);

  /** @type {Status | undefined} */
  let status = row.take('status') ?? fill.status ?? opened?.status;
  if (isFinished && !status && !level) status = 'empty';
  if (level === 0 && status !== 'sealed') status = 'empty';
  if (!status && (day || level !== undefined)) status = level === 100 && !day ? 'sealed' : 'open';
  const into = status ? stock : assumed;
  into.status = status ??= ask('status');
  if (day) stock.openedAt = day;

  if (status === 'open') {
    if (level === undefined) assumed.levelPct = Number(ask('level'));
    else stock.levelPct = level;
    return;
  }
  into.levelPct = status === 'sealed' ? 100 : 0;
  if ((level ?? into.levelPct) !== into.levelPct || (fill.status ?? status) !== status) {
    row.refuse(row.cells.levelPct);
  }
  if (status === 'sealed') into.openedAt = (day && row.refuse(row.cells.openedAt)) || null;
}

/** @type {(row: RowValues, stock: Partial<Bottle>) => void} */
function takePrice(row, stock) {
  const paid = row.take('price');
  if (!paid) return;
  stock.price = paid.price;
  stock.currency = paid.currency ?? row.take('currency') ?? null;
  if (paid.currency && !sameCurrency(paid.currency, row.cells.currency?.text)) {
    row.refuse(row.cells.currency);
  }
}

/** @type {(name: string, row: RowValues, sheet: Sheet) => Stock} */
export function stockOf(name, row, sheet) {
  /** @type {Stock} */
  const result = { stock: {}, assumed: {}, copies: 1 };
  const stock = /** @type {Record<string, unknown> & Partial<Bottle>} */ (result.stock);
  /** @param {string[]} fields */
  function takeAll(...fields) {
    for (const field of fields) {
      const value = row.take(field);
      if (value !== undefined) stock[field] = value;
    }
  }
  const added = row.take('createdAt');
  if (added) stock.createdAt = stampOf(added);
  takeAll('favorite', 'cameFrom');

  if (sheet.answers.holds === 'tried') {
    const given = OF_OWNED.filter((field) => row.cells[field]);
    for (const field of given) row.keepInNotes(row.cells[field]);
    if (row.cells.price) row.keepInNotes(row.cells.currency);
    if (given.length) row.remarks.push(["A dram's size, level and purchase go into the notes."]);
    return result;
  }

  stock.owned = true;
  let volumeMl = row.take('volumeMl') ?? sizeInName(name);
  if (volumeMl) stock.volumeMl = volumeMl;
  else result.assumed.volumeMl = volumeMl = Number(sheet.ask('size'));
  const quantity = row.take('quantity') ?? 1;
  takeState(row, { volumeMl, isFinished: quantity === 0 }, result, sheet);
  takePrice(row, stock);
  takeAll('boughtOn', 'location', 'sample');

  result.copies = Math.max(1, quantity);
  if (quantity > 1 && (stock.status ?? result.assumed.status) === 'open') {
    row.remarks.push(['Of a row’s several bottles, one is open and the others are sealed.']);
  }
  return result;
}
