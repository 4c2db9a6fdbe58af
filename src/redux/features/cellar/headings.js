import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { format } from 'date-fns/format';
import { toDate } from '../../common/dates.js';
import { currencyKey } from '../../common/input/prices.js';
import { fold } from '../../common/text.js';
import { selectSettings } from '../../records/journal/settings.js';
import { isEmpty, isLow } from '../../records/kinds/bottleLevel.js';
import { AGE_BANDS, ageBandOf, formatStrength } from '../../whisky/label.js';
import { selectRankOf } from './sorting.js';

/** @import { Settings } from '../../records/journal/settings.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { CellarSort } from './sorting.js' */

/** @type {(value: number, floors: number[], inWords: (floor: number) => string) => string} */
function bandOf(value, floors, inWords) {
  const floor = floors.find((least) => value >= least);
  return floor ? `${inWords(floor)} and over` : `Under ${inWords(Math.min(...floors))}`;
}

/** @param {Date} date */
const monthOf = (date) => format(date, 'MMMM yyyy');

/** @param {Bottle} bottle */
function initialOf({ name }) {
  const [first] = fold(name);
  return /[a-z]/.test(first) ? first.toUpperCase() : '#';
}

/** @type {(bottle: Bottle, settings: Settings) => string} */
function levelBandOf(bottle, { lowLevelPct }) {
  if (bottle.status === 'sealed') return 'Sealed';
  if (isLow(bottle, lowLevelPct)) return 'Running low';
  return bottle.levelPct > 50 ? 'More than half' : 'Half or less';
}

/** @type {(rank: unknown, bottle: Bottle) => string} */
const currencyOf = (_, { currency }) =>
  currency ? `Priced in ${currencyKey(currency)}` : 'No currency given';

/**
 * For each order, the heading over a bottle of some rank, and the one over those that have none.
 * @type {Record<CellarSort, {of: (rank: any, bottle: Bottle, settings: Settings) => string, rest?: string}>}
 */
const HEADINGS = {
  name: { of: (_, bottle) => initialOf(bottle) },
  rating: { of: (rating) => bandOf(rating, [95, 90, 85, 80, 70], String), rest: 'Not rated' },
  level: { of: (_, bottle, settings) => levelBandOf(bottle, settings) },
  abv: {
    of: (abv, _, { strengthUnit }) =>
      bandOf(abv, [60, 55, 50, 46], (floor) => formatStrength(floor, strengthUnit)),
    rest: 'Strength not known',
  },
  age: { of: (years) => AGE_BANDS[ageBandOf(years)], rest: 'No age given' },
  lastTasted: { of: (day) => monthOf(toDate(day)), rest: 'No dated note' },
  added: { of: (stamp) => (stamp ? monthOf(new Date(stamp)) : 'Earlier') },
  price: { of: currencyOf, rest: 'No price' },
  value: { of: currencyOf, rest: 'Not rated, or no price paid' },
};

/**
 * Whether a list is long enough to gain by headings. Under initials, a short one would have nearly
 * as many headings as rows.
 * @type {(sort: CellarSort, rows: number) => boolean}
 */
export const needsHeadings = (sort, rows) => rows > (sort === 'name' ? 24 : 8);

/** Gives the heading that a bottle stands under, in the cellar's present order. */
export const selectHeadingOf = createSelector(
  [selectSettings, selectRankOf],
  (settings, rankOf) => (/** @type {Bottle} */ bottle) => {
    if (isEmpty(bottle)) return 'Empty';
    const { of, rest = null } = HEADINGS[settings.cellarSort];
    const rank = rankOf(bottle);
    return rank === null ? rest : of(rank, bottle, settings);
  },
  { memoize: lruMemoize },
);
