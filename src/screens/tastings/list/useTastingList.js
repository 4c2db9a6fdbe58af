import { useMemo, useState } from 'react';
import { filterTastings, isFiltering, NO_FILTER } from '../../../redux/features/tastings/filter';
import { noteSearchForm, searchNotes } from '../../../redux/features/tastings/search';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { selectEveryBottleById } from '../../../redux/records/selectors/bottles';
import { selectTastings, selectTastingsByRating } from '../../../redux/records/selectors/tastings';
import { usePrecomputed } from '../../shared/usePrecomputed';

/** The search gets ready once the list has been drawn and left alone for this long. */
const IDLE_MS = 400;

/** The Tastings tab's search, filters and sort order, and the notes that they leave. */
export function useTastingList() {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const query = typed.trim();
  const sort = useAppSelector((state) => selectSettings(state).tastingSort);
  const all = useAppSelector(sort === 'rating' ? selectTastingsByRating : selectTastings);
  const isNarrowed = query !== '' || isFiltering(filter);
  const bottlesById = useAppSelector((state) => (isNarrowed ? selectEveryBottleById(state) : null));
  const { isReady } = usePrecomputed(all, noteSearchForm, query ? 0 : IDLE_MS);
  const filtered = useMemo(
    () => (bottlesById ? filterTastings(all, filter, bottlesById) : all),
    [all, bottlesById, filter],
  );
  const found = useMemo(
    () =>
      query && bottlesById ? searchNotes(isReady ? filtered : [], query, bottlesById) : filtered,
    [bottlesById, filtered, isReady, query],
  );
  const isSearching = query !== '' && !isReady;
  return { typed, setTyped, query, filter, setFilter, sort, all, found, isNarrowed, isSearching };
}
