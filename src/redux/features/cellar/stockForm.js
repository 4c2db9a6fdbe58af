import { today } from '../../common/dates.js';
import { shownLevel } from '../../records/kinds/bottleLevel.js';
import { readLevel } from '../../whisky/fields.js';

// The level, status and opening day in the bottle form. The form keeps what was given for an open
// bottle whichever status is chosen, so that no slip on Sealed or Empty loses it.

/** @import { Stock } from '../../records/kinds/bottleLevel.js' */
/** @import { Status } from '../../records/kinds/bottles.js' */

/**
 * @typedef {object} StockForm
 * @property {Status} status As last tapped. The level outranks it.
 * @property {string} levelPct
 * @property {string} openLevel The level that a tap on Open brings back.
 * @property {string | null} openedAt Null if none was given, and empty while it is incomplete.
 * @property {boolean} opensToday Whether an open bottle with no day given was opened today.
 */

/** @param {Stock} stock */
const levelText = ({ levelPct }) => String(shownLevel(levelPct));

/** @type {(stock: Stock) => StockForm} */
export const stockToForm = (stock) => ({
  status: stock.status,
  levelPct: levelText(stock),
  openLevel: stock.status === 'open' ? levelText(stock) : '100',
  openedAt: stock.openedAt,
  opensToday: stock.status === 'sealed',
});

/**
 * Derived rather than written back, so that typing "100" does not open a sealed bottle on the way
 * through "1".
 * @param {StockForm} form
 * @returns {Status}
 */
export function statusOf({ status, levelPct }) {
  const level = readLevel(levelPct).value;
  if (typeof level !== 'number') return status;
  if (level === 0) return 'empty';
  return level === 100 && status === 'sealed' ? 'sealed' : 'open';
}

/** @param {StockForm} form */
export function openingDayOf(form) {
  const status = statusOf(form);
  if (status === 'sealed') return null;
  return form.openedAt ?? (status === 'open' && form.opensToday ? today() : null);
}

/**
 * @param {StockForm} form One whose level can be read.
 * @param {Stock} original Its level keeps its fraction unless another figure is given.
 * @returns {Stock}
 */
export function formToStock(form, original) {
  const level = Number(readLevel(form.levelPct).value);
  return {
    levelPct: level === shownLevel(original.levelPct) ? original.levelPct : level,
    status: statusOf(form),
    openedAt: openingDayOf(form),
  };
}

/**
 * What a tap on a status changes.
 * @param {StockForm} form
 * @param {Status} status
 * @returns {Partial<StockForm>}
 */
export function statusTapped(form, status) {
  const before = statusOf(form);
  if (status === before) return {};
  const openLevel = before === 'open' ? form.levelPct : form.openLevel;
  return { status, openLevel, levelPct: { sealed: '100', open: openLevel, empty: '0' }[status] };
}

/**
 * What picking a day changes. A bottle with an opening day is no longer sealed.
 * @param {StockForm} form
 * @param {string | null} openedAt Null says that the day is not known.
 * @returns {Partial<StockForm>}
 */
export const openingDayPicked = (form, openedAt) => ({
  ...(openedAt && statusOf(form) === 'sealed' && statusTapped(form, 'open')),
  openedAt,
  opensToday: false,
});
