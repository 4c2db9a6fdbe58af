import { useMemo, useState } from 'react';
import { filterBottles } from '../../../redux/features/cellar/search';
import { selectSortedCellar, selectSortedTried } from '../../../redux/features/cellar/sorting';
import { filterWishes, selectWishes } from '../../../redux/features/wishes/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { useSavedRow } from '../../shared/useSavedRow';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/** @typedef {import('../../../redux/features/cellar/search').CellarFilter & {tried?: boolean}} Filter */
/** @typedef {Bottle | import('../../../redux/records/kinds/wishes').Wish} Item */

/** @type {Filter} */
export const NO_FILTER = { query: '' };

/**
 * What the cellar's list holds. A search also finds drams that were only tried, and wishes.
 * @param {(id: string) => void} onArrival Hears of a bottle that was saved on another screen.
 */
export function useCellarList(onArrival) {
  const cellar = useAppSelector(selectSortedCellar);
  const tried = useAppSelector(selectSortedTried);
  const wishes = useAppSelector(selectWishes);
  const [chosen, setFilter] = useState(NO_FILTER);
  // The filter's chip goes with the last such dram.
  const filter = chosen.tried && tried.length === 0 ? NO_FILTER : chosen;

  const { found, items } = useMemo(() => {
    const bottles = filterBottles(filter.tried ? tried : cellar, filter);
    const widens = filter.query.trim() && !filter.tried && !filter.status;
    /** @type {Item[]} */
    const others = widens
      ? [
          ...filterBottles(tried, filter),
          ...(filter.region || filter.favorites ? [] : filterWishes(wishes, filter.query)),
        ]
      : [];
    return { found: bottles.length, items: others.length ? [...bottles, ...others] : bottles };
  }, [cellar, filter, tried, wishes]);

  const revealId = useSavedRow(cellar, (saved) => {
    // Only a new or renamed bottle moves, so only that one is scrolled to.
    const arrivals = saved
      .filter(({ record, old }) => record.name !== old?.name)
      .map(({ record }) => record);
    if (arrivals.length === 0) return undefined;
    if (filter.tried || filterBottles(arrivals, filter).length < arrivals.length)
      setFilter(NO_FILTER);
    if (arrivals.length > 1) return undefined;
    onArrival(arrivals[0].id);
    return arrivals[0];
  });

  return { cellar, tried, items, found, filter, setFilter, revealId };
}
