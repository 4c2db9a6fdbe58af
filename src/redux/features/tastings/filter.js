import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { yearOf } from '../../common/dates.js';
import { capitalize } from '../../common/text.js';
import { selectEveryBottle } from '../../records/selectors/bottles.js';
import { selectRatingsByBottle, selectTastings } from '../../records/selectors/tastings.js';
import { CASK_FAMILIES, readCask } from '../../whisky/casks.js';
import { isInRegion } from '../../whisky/regions.js';
import { regionsInUse } from '../cellar/search.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */

/** @typedef {Record<'year' | 'region' | 'cask' | 'rating' | 'blind', string | null>} TastingFilter Each as it is shown. */

/** @type {TastingFilter} */
export const NO_FILTER = { year: null, region: null, cask: null, rating: null, blind: null };

/** @type {Record<string, (rating: number) => boolean>} */
const RATINGS = {
  '90 and up': (rating) => rating >= 90,
  '85 and up': (rating) => rating >= 85,
  '80 and up': (rating) => rating >= 80,
  'Under 80': (rating) => rating < 80,
};

const BLIND = 'Tasted blind';
const OPEN = 'Not blind';

/** @param {Tasting} tasting */
const yearInWords = ({ date }) => yearOf(date) ?? 'No date';

/** @param {Bottle} bottle */
const casksOf = ({ caskType }) => readCask(caskType).families;

/**
 * What each filter can be set to. One that has nothing to choose by has no options.
 * @type {(state: import('../../store.js').State) => Record<keyof TastingFilter, string[]>}
 */
export const selectFilterOptions = createSelector(
  [selectTastings, selectEveryBottle, selectRatingsByBottle],
  (tastings, bottles, ratings) => {
    const tasted = bottles.filter(({ id }) => ratings.has(id));
    const casks = new Set(tasted.flatMap(casksOf));
    return {
      year: [...new Set(tastings.map(yearInWords))],
      region: regionsInUse(tasted),
      cask: CASK_FAMILIES.filter((family) => casks.has(family)).map(capitalize),
      rating: Object.keys(RATINGS),
      blind: tastings.some(({ blind }) => blind) ? [BLIND, OPEN] : [],
    };
  },
  { memoize: lruMemoize },
);

/** @type {(filter: TastingFilter) => boolean} */
export const isFiltering = (filter) => Object.values(filter).some(Boolean);

/** @type {(tastings: Tasting[], filter: TastingFilter, bottlesById: Map<string, Bottle>) => Tasting[]} */
export function filterTastings(tastings, filter, bottlesById) {
  if (!isFiltering(filter)) return tastings;
  const { year, region, cask, rating, blind } = filter;
  const fitting = [...bottlesById.values()].filter(
    (bottle) =>
      (!region || isInRegion(bottle.region, region)) &&
      (!cask || casksOf(bottle).map(capitalize).includes(cask)),
  );
  /** @type {Set<string | null> | null} */
  const ids = region || cask ? new Set(fitting.map(({ id }) => id)) : null;
  return tastings.filter(
    (tasting) =>
      (!ids || ids.has(tasting.bottleId)) &&
      (!year || yearInWords(tasting) === year) &&
      (!rating || RATINGS[rating](tasting.rating)) &&
      (!blind || tasting.blind === (blind === BLIND)),
  );
}
