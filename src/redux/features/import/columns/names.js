import { fold } from '../../../common/text.js';
import { readMaker } from '../../../whisky/distilleries/readName.js';
import { columnFor, hasAny, sampleOf, valueOf } from './columns.js';
import { byRank, meaningsOf, meansNoField } from './headers.js';
import * as is from './values.js';

// A whisky's name may stand in one column, in two, or under a header that the app does not know.

/** @import { Row } from '../file/table.js' */
/** @import { Column } from './columns.js' */

/**
 * The question which column holds the name. An empty header stands for none.
 * @typedef {{headers: string[], chosen: string}} Naming
 */

const MOST_OFFERED = 5;

/** @param {string} name */
const withoutThe = (name) => fold(name).replace(/^the /, '');

/** @type {(name: string, maker: string) => boolean} "Highland Park 12" names "Highland Park Distillery". */
export const namesMaker = (name, maker) =>
  fold(name).includes(withoutThe(maker).replace(/ distill\w*$/, ''));

/** @type {is.Test} */
const isBareMaker = (value) => withoutThe(readMaker(value).distillery ?? '') === withoutThe(value);

/** @param {Column} column */
const saysName = ({ header }) => meaningsOf(header).some(({ field }) => field === 'name');

/** @param {Column} column */
export const varietyOf = ({ values }) => new Set(values).size / values.length;

/** @type {(name: Column, maker: Column, rows: Row[]) => string[][]} Of some rows that have both. */
const pairsOf = (name, maker, rows) =>
  sampleOf(rows, 60)
    .map(({ cells }) => [valueOf(cells[name.at]), valueOf(cells[maker.at])])
    .filter((pair) => pair.every(Boolean));

/**
 * Whether the names are whole without the brand, which then is only the maker of the few that don't
 * name it. That takes more evidence where the brand comes first.
 * @type {(name: Column, brand: Column, rows: Row[]) => boolean}
 */
function isWhole(name, brand, rows) {
  const pairs = pairsOf(name, brand, rows);
  const whole = pairs.filter(([own, maker]) => namesMaker(own, maker));
  return whole.length > pairs.length * (brand.at < name.at ? 0.8 : 0.5);
}

/**
 * Whether a column holds only what follows the distillery, such as "Uigeadail" or "12".
 * @type {(name: Column, distillery: Column, rows: Row[]) => boolean}
 */
function isPartial(name, distillery, rows) {
  const pairs = pairsOf(name, distillery, rows);
  const whole = pairs.filter(([own, maker]) => namesMaker(own, maker) || is.knownWhisky(own));
  const startsWithAge = is.mostly(name.values, (value) => /^\d\d?\b/.test(value), 0.1);
  return whole.length < pairs.length / 3 && (distillery.at < name.at || startsWithAge);
}

/**
 * Gives the name its columns, and marks the others that might hold a part of it.
 * @param {Column[]} columns
 * @param {Row[]} rows
 * @param {string} [answer]
 * @returns {Naming | undefined} If no header tells.
 */
export function settleName(columns, rows, answer) {
  const [name, brand, distillery] = ['name', 'brand', 'distillery'].map((field) =>
    columnFor(columns, field),
  );
  const free = columns.filter(
    ({ field, header, values }) =>
      field === 'extra' && !meansNoField(header) && is.mostly(values, is.wordy, 0.3),
  );
  const named = free.filter(saysName);

  if (name || columnFor(columns, 'series')) {
    const isBare = name && is.mostly(name.values, isBareMaker);
    for (const column of isBare ? free : named) column.mayName = true;
    if (name && brand && isWhole(name, brand, rows)) brand.field = 'maker';
    if (!name || brand || columnFor(columns, 'series')) return undefined;
    if (isBare && named[0] && varietyOf(named[0]) > 0.3) named[0].field = 'series';
    else if (distillery && isPartial(name, distillery, rows)) name.field = 'series';
    return undefined;
  }

  const hasMaker = hasAny(columns, ['brand', 'distillery']);
  const candidates = free
    .map((column) => {
      const { values } = column;
      const looks = [
        is.mostly(values, is.knownWhisky, 0.3),
        saysName(column),
        is.mostly(values, (value) => is.short(value) && !is.serial(value)),
        varietyOf(column) > 0.3,
      ];
      return { column, rank: looks.map(Number), isLikely: looks[2] && looks[3] };
    })
    .sort((a, b) => byRank(a.rank, b.rank))
    .slice(0, MOST_OFFERED);
  if (candidates.length === 0) return undefined;

  const headers = candidates.map(({ column }) => column.header).concat(hasMaker ? '' : []);
  const likely = hasMaker && !candidates[0].isLikely ? '' : headers[0];
  const chosen = answer !== undefined && headers.includes(answer) ? answer : likely;
  for (const { column } of candidates) column.mayName = answer === undefined;
  const column = candidates[headers.indexOf(chosen)]?.column;
  if (column) column.field = distillery && isPartial(column, distillery, rows) ? 'series' : 'name';
  return { headers, chosen };
}
