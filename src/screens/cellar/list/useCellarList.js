import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { filterBottles } from '../../../redux/bottles/search';
import { selectCellar } from '../../../redux/bottles/selectors';
import { selectSortedCellar, selectSortedTried } from '../../../redux/bottles/sorting';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { filterWishes, selectWishes } from '../../../redux/wishes/selectors';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** @import { Bottle } from '../../../redux/bottles/kind' */

/** @typedef {import('../../../redux/bottles/search').CellarFilter & {tried?: boolean}} Filter */
/** @typedef {Bottle | import('../../../redux/wishes/kind').Wish} Item */

/** @type {Filter} */
export const NO_FILTER = { query: '' };

/**
 * The bottles that are new to the cellar or have a new name, and so stand where the user has not
 * seen them.
 * @param {Bottle[]} before
 * @param {Bottle[]} after
 */
function arrivalsBetween(before, after) {
  if (before === after) return [];
  const names = new Map(before.map(({ id, name }) => [id, name]));
  return after.filter(({ id, name }) => names.get(id) !== name);
}

/**
 * What the cellar's list holds. A search also finds drams that were only tried, and wishes.
 * @param {(id: string) => void} onArrival Hears of a bottle that was saved on another screen.
 */
export function useCellarList(onArrival) {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const cellar = useAppSelector(selectSortedCellar);
  const tried = useAppSelector(selectSortedTried);
  const wishes = useAppSelector(selectWishes);
  const [chosen, setFilter] = useState(NO_FILTER);
  const [revealId, setRevealId] = useState(/** @type {string | null} */ (null));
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

  const reveal = useEffectEvent((/** @type {Bottle[]} */ arrivals) => {
    if (arrivals.length === 0) return;
    if (filter.tried || filterBottles(arrivals, filter).length < arrivals.length) {
      setFilter(NO_FILTER);
    }
    if (arrivals.length > 1) return;
    setRevealId(arrivals[0].id);
    onArrival(arrivals[0].id);
  });
  useEffect(() => {
    let seen = selectCellar(store.getState());
    // A list can't be scrolled while another screen covers it.
    const stops = [
      navigation.addListener('blur', () => setRevealId(null)),
      navigation.addListener('focus', () => {
        const before = seen;
        seen = selectCellar(store.getState());
        reveal(arrivalsBetween(before, seen));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, store]);

  return { cellar, tried, items, found, filter, setFilter, revealId };
}
