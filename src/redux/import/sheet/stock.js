import { stampOf } from '../values/days.js';

/** @import { Bottle, Status } from '../../bottles/kind.js' */
/** @import { Jottings } from '../jottings.js' */
/** @import { Sheet } from '../planFile.js' */

/** What only a bottle on the user's own shelf has. */
const OF_OWNED = ['volumeMl', 'levelPct', 'status', 'openedAt', 'boughtOn', 'price', 'location'];

/** @type {Record<string, RegExp>} */
const CODES = { '€': /^EUR/i, '£': /^GBP/i, $: /^(US|CA|AU|NZ|SG|HK|TW)D/i, '¥': /^(JPY|CNY)/i };

/** @type {(beside: string, column?: string) => boolean} */
const sameCurrency = (beside, column = beside) =>
  beside.toUpperCase() === column.toUpperCase() || Boolean(CODES[beside]?.test(column));

/**
 * Status, level and opening day, made to agree. A stated status wins, and what contradicts it goes
 * into the notes.
 * @param {Jottings} row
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
 * @param {Jottings} row
 * @param {Sheet} sheet
 * @returns {Partial<Bottle>}
 */
export function stockOf(row, sheet) {
  const added = row.take('createdAt');
  /** @type {Partial<Bottle>} */
  const stock = { favorite: row.take('favorite') ?? false };
  if (added) stock.createdAt = stampOf(added);

  if (sheet.answers.holds === 'tried') {
    const given = OF_OWNED.filter((field) => row.cells[field]);
    for (const field of given) row.jot(row.cells[field]);
    if (row.cells.price) row.jot(row.cells.currency);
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
