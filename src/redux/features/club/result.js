import { createSelector } from '@reduxjs/toolkit';
import { round } from '../../common/volume.js';
import { averageRating } from '../../records/selectors/tastings.js';
import { withPlaces } from '../flights/done.js';
import { selectTable } from './table.js';

/** @import { Glass, Table } from './table.js' */

/** @typedef {ReturnType<typeof resultOf>} Result */

/**
 * The variance, to few enough decimals that equal spreads compare equal.
 * @param {number[]} values
 */
function spreadOf(values) {
  const meanOf = (/** @type {number[]} */ all) => all.reduce((a, b) => a + b, 0) / all.length;
  const mean = meanOf(values);
  return round(meanOf(values.map((value) => (value - mean) ** 2)), 6);
}

/**
 * All of the entries that have the highest value.
 * @type {<T>(entries: T[], valueOf: (entry: T) => number) => T[]}
 */
function highest(entries, valueOf) {
  const most = Math.max(...entries.map(valueOf));
  return entries.filter((entry) => valueOf(entry) === most);
}

/** @type {(glasses: Glass[], ratingOf: (glass: Glass) => number | null) => {glasses: Glass[], rating: number} | null} */
function favoriteAmong(glasses, ratingOf) {
  const rated = glasses.filter((glass) => ratingOf(glass) !== null);
  const best = highest(rated, (glass) => Number(ratingOf(glass)));
  return best.length ? { glasses: best, rating: Number(ratingOf(best[0])) } : null;
}

/**
 * What the guests made of an evening. The owner's ratings stand beside theirs, and are in no mean.
 * Means that read alike are a tie.
 * @param {Table} table
 */
export function resultOf({ guests, glasses, scoreOf }) {
  const scored = glasses.flatMap((glass) => {
    const ratings = guests.flatMap((guest) => scoreOf(guest, glass) ?? []);
    if (ratings.length === 0) return [];
    return {
      glass,
      mean: averageRating(ratings.map((rating) => ({ rating }))),
      count: ratings.length,
      low: Math.min(...ratings),
      high: Math.max(...ratings),
      spread: spreadOf(ratings),
    };
  });
  const disputed = scored.filter(({ spread }) => spread > 0);
  return {
    ranking: withPlaces(scored, ({ mean }) => mean),
    unscored: glasses.filter((glass) => !scored.some((entry) => entry.glass === glass)),
    divisive: scored.length > 1 ? highest(disputed, ({ spread }) => spread) : [],
    favorites: guests.flatMap((guest) => {
      const favorite = favoriteAmong(glasses, (glass) => scoreOf(guest, glass));
      return favorite ? { guest, ...favorite } : [];
    }),
    ownFavorite: favoriteAmong(glasses, ({ own }) => own),
  };
}

export const selectResult = createSelector([selectTable], resultOf);
