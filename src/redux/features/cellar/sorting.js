import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectSettings } from '../../records/journal/settings.js';
import { isEmpty } from '../../records/kinds/bottleLevel.js';
import { selectBottles, selectCellar } from '../../records/selectors/bottles.js';
import { meanOf, selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { selectWhiskyRating } from '../../records/selectors/whiskies.js';
import { byCurrency, isPriced, valueForMoney } from './cost.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Ratings } from '../../records/selectors/tastings.js' */
/** @import { State } from '../../store.js' */

/** @typedef {import('../../records/journal/settings.js').Settings['cellarSort']} CellarSort */

/**
 * What a bottle is ranked by, the highest first. Bottles without it come after the others.
 * @type {Record<CellarSort, (bottle: Bottle, ratings?: Ratings, whiskyRating?: number | null) => number | string | null | undefined>}
 */
const RANKS = {
  name: () => 0,
  rating: ({ owned }, ratings) => ratings && (owned ? meanOf(ratings) : ratings.lastRating),
  // The lowest first: those are the ones to finish.
  level: ({ owned, levelPct, status }) => (owned ? -levelPct - Number(status === 'sealed') : null),
  abv: ({ abv }) => abv,
  age: ({ ageYears }) => ageYears,
  lastTasted: (_, ratings) => ratings?.lastDay,
  added: ({ createdAt }) => createdAt,
  price: (bottle) => (isPriced(bottle) ? bottle.price : null),
  value: (bottle, _, whiskyRating) => valueForMoney(bottle, whiskyRating),
};

/** @param {CellarSort} sort */
export const isByMoney = (sort) => ['price', 'value'].includes(sort);

/**
 * Empty bottles come last, whatever the order, and ties stay in the order of their names.
 * Currencies are never compared: each has its own run.
 * @param {Bottle[]} bottles In the order of their names.
 * @param {CellarSort} sort
 * @param {(bottle: Bottle) => number | string | null} rankOf
 */
function sortBottles(bottles, sort, rankOf) {
  /** @type {{bottle: Bottle, rank: number | string}[]} */
  const ranked = [];
  const unranked = [];
  for (const bottle of bottles) {
    const rank = rankOf(bottle);
    if (rank === null) unranked.push(bottle);
    else ranked.push({ bottle, rank });
  }
  const inOrder = ranked
    .sort((a, b) => (a.rank > b.rank ? -1 : a.rank < b.rank ? 1 : 0))
    .map(({ bottle }) => bottle);
  const sorted = [
    ...(isByMoney(sort) ? byCurrency(inOrder).flatMap((run) => run.bottles) : inOrder),
    ...unranked,
  ];
  return sorted.filter((bottle) => !isEmpty(bottle)).concat(sorted.filter(isEmpty));
}

/** @param {State} state */
export const selectCellarSort = (state) => selectSettings(state).cellarSort;

/**
 * Null for the other orders, so that a new tasting does not sort the cellar again.
 * @param {State} state
 */
export const selectRatingsToSortBy = (state) =>
  ['rating', 'lastTasted'].includes(selectCellarSort(state)) ? selectRatingsByBottle(state) : null;

/** @param {State} state */
const selectRatingForValue = (state) =>
  selectCellarSort(state) === 'value' ? selectWhiskyRating(state) : null;

/** Gives what a bottle is ranked by in the cellar's present order, or null. */
export const selectRankOf = createSelector(
  [selectCellarSort, selectRatingsToSortBy, selectRatingForValue],
  (sort, ratings, ratingOf) => (/** @type {Bottle} */ bottle) =>
    RANKS[sort](bottle, ratings?.get(bottle.id), ratingOf?.(bottle)) ?? null,
  { memoize: lruMemoize },
);

/** @param {(state: State) => Bottle[]} selectList */
const sorted = (selectList) =>
  createSelector([selectList, selectCellarSort, selectRankOf], sortBottles, {
    memoize: lruMemoize,
  });

export const selectSortedCellar = sorted(selectCellar);

export const selectSortedTried = sorted(
  createSelector([selectBottles], (bottles) => bottles.filter(({ owned }) => !owned), {
    memoize: lruMemoize,
  }),
);
