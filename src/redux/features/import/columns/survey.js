import { splitVolume } from '../../../common/input/volumes.js';
import { fold } from '../../../common/text.js';
import { abvInName } from '../../../whisky/distilleries/numbersInName.js';
import { readFill, sizeInName, unscaledPoints } from '../values/amounts.js';
import { bothOrders, datePart } from '../values/days.js';
import { bareNumber, isBlank } from '../values/text.js';
import { tasterOf } from './club.js';
import { columnFor, valueOf } from './columns.js';
import { mostly } from './values.js';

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
 * Whether most names give a strength or a size, as those on a shelf do.
 * @type {(columns: Column[]) => boolean}
 */
const namesTellBottles = (columns) =>
  mostly(columnFor(columns, 'name')?.values ?? [], (name) =>
    Boolean(abvInName(name) ?? sizeInName(name)),
  );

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
    /** @type {number[]} */
    openLevels: [],
    dates: { dayFirst: 0, monthFirst: 0, ambiguous: '' },
    /** @type {Map<string, string>} The names of a club's tasters, by their folded form. */
    tasters: new Map(),
    namesTellBottles: namesTellBottles(columns),
  };

  /** @type {(field: string, text: string) => void} */
  function see(field, text) {
    const isRating = field === 'rating' || field === 'score';
    const number = isRating ? unscaledPoints(text) : bareNumber(text);
    // A 0 stands for no rating.
    if (isRating ? number > 0 : number >= 0) numbers[isRating ? 'rating' : field]?.push(number);
    if (field === 'levelPct') {
      const pct = readFill(text, number <= 1 ? 'fraction' : 'percent').value?.pct;
      if (pct > 0 && pct < 100) found.openLevels.push(pct);
    } else if (field === 'taster') {
      if (!found.tasters.has(fold(text))) found.tasters.set(fold(text), text);
    } else if (DATES.includes(field)) {
      const { day, month } = bothOrders(datePart(text)) ?? {};
      if (day && month && day !== month) found.dates.ambiguous ||= datePart(text);
      else if (day !== month) found.dates[day ? 'dayFirst' : 'monthFirst'] += 1;
    }
  }

  for (const column of columns) if (column.field === 'score') see('taster', tasterOf(column));
  const watched = columns
    .filter(({ field }) => field in numbers || [...DATES, 'score', 'taster'].includes(field))
    .map(({ at, field }) => ({ at, field, isDate: DATES.includes(field), seen: new Set() }));
  await each(rows, ({ cells }) => {
    for (const { at, field, isDate, seen } of watched) {
      const cell = cells[at];
      if (!cell || (isDate && YEAR_FIRST.test(cell)) || seen.has(cell)) continue;
      seen.add(cell);
      const text = valueOf(cell);
      if (!isBlank(text)) see(field, text);
    }
  });
  return found;
}
