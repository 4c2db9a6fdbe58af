import { useCallback } from 'react';
import { formatDay } from '../../../redux/common/dates';
import { formatPrice } from '../../../redux/common/input/prices';
import { plural } from '../../../redux/common/text';
import { costPerDram, isPriced } from '../../../redux/features/cellar/cost';
import { needsHeadings, selectHeadingOf } from '../../../redux/features/cellar/headings';
import { selectRatingsToSortBy } from '../../../redux/features/cellar/sorting';
import { selectGuestsOnly } from '../../../redux/features/club/guestsOnly';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';

/** @import { CellarSort } from '../../../redux/features/cellar/sorting' */
/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { CellarListState, Item } from './useCellarList' */

/**
 * @type {Partial<Record<CellarSort, (bottle: Bottle, more: {pourMl: number, lastDay?: string | null}) =>
 *   string | null>>}
 */
const FIGURES = {
  age: ({ ageYears }) => (ageYears === null ? null : plural(ageYears, 'year')),
  lastTasted: (_, { lastDay }) => (lastDay ? `Tasted ${formatDay(lastDay)}` : null),
  price: (bottle) => (isPriced(bottle) ? formatPrice(bottle.price, bottle.currency) : null),
  value(bottle, { pourMl }) {
    const cost = costPerDram(bottle, pourMl);
    return cost ? `${formatPrice(cost, bottle.currency)} a dram` : null;
  },
};

/**
 * What the sort order adds to the list: its headings, and a figure that a row would not show.
 * @param {Pick<CellarListState, 'found' | 'filter'>} list
 */
export function useSortedRows({ found, filter }) {
  const { cellarSort: sort, pourMl } = useAppSelector(selectSettings);
  const ratings = useAppSelector(selectRatingsToSortBy);
  const headingOf = useAppSelector(selectHeadingOf);
  const guestsOnly = useAppSelector(selectGuestsOnly);
  const hasHeadings = needsHeadings(sort, found.length);

  const sectionOf = useCallback(
    (/** @type {Item} */ item) => {
      if (!('owned' in item)) return 'On your wishlist';
      if (guestsOnly.has(item.id)) return 'Not tasted yet';
      if (!item.owned && !filter.tried) return 'Tried elsewhere';
      return hasHeadings ? headingOf(item) : null;
    },
    [filter.tried, guestsOnly, hasHeadings, headingOf],
  );

  const figureOf = useCallback(
    (/** @type {Bottle} */ bottle) =>
      FIGURES[sort]?.(bottle, { pourMl, lastDay: ratings?.get(bottle.id)?.lastDay }),
    [pourMl, ratings, sort],
  );

  return { sort, sectionOf, figureOf };
}
