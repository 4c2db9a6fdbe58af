import { useMemo, useState } from 'react';
import { filterBottles } from '../../../redux/features/cellar/search';
import { selectSortedCellar, selectSortedTried } from '../../../redux/features/cellar/sorting';
import { selectGuestsOnly } from '../../../redux/features/club/guestsOnly';
import { filterWishes, selectWishes } from '../../../redux/features/wishes/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectTastings } from '../../../redux/records/selectors/tastings';
import { useDetail } from '../../shared/ListAndDetail';
import { useSavedRow } from '../../shared/useSavedRow';
import { useSelection } from './useSelection';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/** @typedef {import('../../../redux/features/cellar/search').CellarFilter & {tried?: boolean}} Filter */
/** @typedef {Bottle | import('../../../redux/records/kinds/wishes').Wish} Item */

/** @type {Filter} */
export const NO_FILTER = { query: '' };

/** @type {(filter: Filter) => boolean} Whether any chip is on. */
export const isNarrowed = ({ query, ...chips }) => Object.values(chips).some(Boolean);

/** The drams that are not owned. Those that were not tried come last. */
function useDrams() {
  const drams = useAppSelector(selectSortedTried);
  const guestsOnly = useAppSelector(selectGuestsOnly);
  return useMemo(
    () => [
      ...drams.filter(({ id }) => !guestsOnly.has(id)),
      ...drams.filter(({ id }) => guestsOnly.has(id)),
    ],
    [drams, guestsOnly],
  );
}

/** What the cellar's list holds. A search also finds drams that were only tried, and wishes. */
export function useCellarList() {
  const cellar = useAppSelector(selectSortedCellar);
  const tried = useDrams();
  const wishes = useAppSelector(selectWishes);
  const hasTastings = useAppSelector((state) => selectTastings(state).length > 0);
  const selection = useSelection(cellar);
  const selecting = selection.ids !== null;
  const [chosen, setFilter] = useState(NO_FILTER);
  // The filter's chip goes with the last such dram.
  const filter = chosen.tried && tried.length === 0 ? NO_FILTER : chosen;

  const { found, records, items } = useMemo(() => {
    const found = filterBottles(filter.tried ? tried : cellar, filter);
    const widens = filter.query.trim() && !filter.tried && !selecting;
    const records = widens ? [...found, ...filterBottles(tried, filter)] : found;
    /** @type {Item[]} */
    const items =
      widens && !isNarrowed(filter) ? [...records, ...filterWishes(wishes, filter.query)] : records;
    return { found, records, items };
  }, [cellar, filter, selecting, tried, wishes]);

  const [detail, choose] = useDetail(records);

  const revealId = useSavedRow(cellar, (saved) => {
    // Only a new or renamed bottle moves, so only that one is scrolled to.
    const arrivals = saved
      .filter(({ record, old }) => record.name !== old?.name)
      .map(({ record }) => record);
    if (arrivals.length === 0) return undefined;
    if (filter.tried || filterBottles(arrivals, filter).length < arrivals.length)
      setFilter(NO_FILTER);
    if (arrivals.length > 1) return undefined;
    choose(arrivals[0].id);
    return arrivals[0];
  });

  const isBlank = cellar.length + tried.length + wishes.length === 0 && !hasTastings;
  return {
    cellar,
    tried,
    isBlank,
    found,
    items,
    filter,
    setFilter,
    revealId,
    selection,
    detail,
    choose,
  };
}

/** @typedef {ReturnType<typeof useCellarList>} CellarListState */
