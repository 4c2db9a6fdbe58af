import { splitVolume } from '../../../common/input/volumes.js';
import { abvInName } from '../../../whisky/distilleries/numbersInName.js';
import { readFill, readStrength, unscaledPoints } from '../values/amounts.js';
import { bothOrders, datePart } from '../values/days.js';
import { bareNumber, plainFigures, tidyLine } from '../values/text.js';
import { columnFor } from './columns.js';

/** @import { Row } from '../file/table.js' */
/** @import { Context } from '../readImport.js' */
/** @import { Column } from './columns.js' */

/** @typedef {Awaited<ReturnType<typeof survey>>} Survey */

const DATES = ['date', 'openedAt', 'boughtOn', 'createdAt'];
const YEAR_FIRST = /^\d{4}/;

/**
 * The unit of volume that a header names, as in "Size (cl)".
 * @param {Column | undefined} column
 */
export const unitIn = (column) =>
  (column?.header ?? '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/(volume|size)(ml|cl)/i, '$1 $2')
    .split(/[^a-z]+/i)
    .map((word) => splitVolume(`1 ${word}`).unit)
    .find((unit) => unit && unit !== 'drops');

/**
 * Looks through the columns whose values can only be understood together.
 * @param {Row[]} rows
 * @param {Column[]} columns
 * @param {Context['each']} each
 */
export async function survey(rows, columns, each) {
  /** @type {Record<string, number[]>} The different bare numbers in each. */
  const numbers = { abv: [], volumeMl: [], levelPct: [], rating: [], peatLevel: [] };
  const found = {
    numbers,
    hasAbv: false,
    namesWithAbv: 0,
    /** @type {number[]} */
    openLevels: [],
    dates: { dayFirst: 0, monthFirst: 0, ambiguous: '' },
  };

  /** @type {(field: string, text: string) => void} */
  function see(field, text) {
    const number = field === 'rating' ? unscaledPoints(text) : bareNumber(text);
    if (number >= 0) numbers[field]?.push(number);
    if (field === 'abv' || field === 'proof') {
      found.hasAbv ||= number > 0 || !readStrength(text, 'percent').error;
    } else if (field === 'levelPct') {
      const pct = readFill(text, number <= 1 ? 'fraction' : 'percent').value?.pct;
      if (pct > 0 && pct < 100) found.openLevels.push(pct);
    } else if (!(field in numbers)) {
      const { day, month } = bothOrders(datePart(text)) ?? {};
      if (day && month && day !== month) found.dates.ambiguous ||= datePart(text);
      else if (day !== month) found.dates[day ? 'dayFirst' : 'monthFirst'] += 1;
    }
  }

  const watched = [...Object.keys(numbers), 'proof', ...DATES]
    .flatMap((field) => columnFor(columns, field) ?? [])
    .map(({ at, field }) => ({ at, field, isDate: DATES.includes(field), seen: new Set() }));
  const name = columnFor(columns, 'name');
  await each(rows, ({ cells }) => {
    for (const { at, field, isDate, seen } of watched) {
      const cell = cells[at];
      if (!cell || (isDate && YEAR_FIRST.test(cell)) || seen.has(cell)) continue;
      seen.add(cell);
      const text = plainFigures(tidyLine(cell));
      if (text) see(field, text);
    }
    if (name && !found.hasAbv && abvInName(cells[name.at] ?? '')) found.namesWithAbv += 1;
  });
  return found;
}
