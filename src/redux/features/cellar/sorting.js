import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectSettings } from '../../records/journal/settings.js';
import { selectBottles, selectCellar } from '../../records/selectors/bottles.js';
import { selectRatingsByBottle } from '../../records/selectors/tastings.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Ratings } from '../../records/selectors/tastings.js' */
/** @import { State } from '../../store.js' */

/** @typedef {import('../../records/journal/settings.js').Settings['cellarSort']} CellarSort */

/**
 * What a bottle is ranked by, the highest first. Bottles without it come after the others.
 * @type {Record<CellarSort, (bottle: Bottle, ratings?: Ratings) => number | string | null | undefined>}
 */
const RANKS = {
  name: () => null,
  rating: ({ owned }, ratings) =>
    ratings && (owned ? ratings.sum / ratings.count : ratings.lastRating),
  // The lowest first: those are the ones to finish.
  level: ({ owned, levelPct }) => (owned ? -levelPct : null),
  abv: ({ abv }) => abv,
  age: ({ ageYears }) => ageYears,
  lastTasted: (_, ratings) => ratings?.lastDay,
  added: ({ createdAt }) => createdAt,
};

/** @param {Bottle} bottle */
const isEmpty = ({ owned, status }) => owned && status === 'empty';

/**
 * Empty bottles come last, whatever the order, and ties stay in the order of their names.
 * @template {Bottle} T
 * @param {T[]} bottles In the order of their names.
 * @param {CellarSort} sort
 * @param {Map<string, Ratings> | null} ratings
 */
function sortBottles(bottles, sort, ratings) {
  /** @type {{bottle: T, rank: number | string}[]} */
  const ranked = [];
  const unranked = [];
  for (const bottle of bottles) {
    const rank = RANKS[sort](bottle, ratings?.get(bottle.id)) ?? null;
    if (rank === null) unranked.push(bottle);
    else ranked.push({ bottle, rank });
  }
  const sorted = ranked
    .sort((a, b) => (a.rank > b.rank ? -1 : a.rank < b.rank ? 1 : 0))
    .map(({ bottle }) => bottle)
    .concat(unranked);
  return sorted.filter((bottle) => !isEmpty(bottle)).concat(sorted.filter(isEmpty));
}

/** @param {State} state */
export const selectCellarSort = (state) => selectSettings(state).cellarSort;

/**
 * Null for the other orders, so that a new tasting does not sort the cellar again.
 * @param {State} state
 */
const selectRatingsToSortBy = (state) =>
  ['rating', 'lastTasted'].includes(selectCellarSort(state)) ? selectRatingsByBottle(state) : null;

/** @param {(state: State) => Bottle[]} selectList */
const sorted = (selectList) =>
  createSelector([selectList, selectCellarSort, selectRatingsToSortBy], sortBottles, {
    memoize: lruMemoize,
  });

export const selectSortedCellar = sorted(selectCellar);

export const selectSortedTried = sorted(
  createSelector([selectBottles], (bottles) => bottles.filter(({ owned }) => !owned), {
    memoize: lruMemoize,
  }),
);
