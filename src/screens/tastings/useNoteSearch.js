import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectBottlesById } from '../../redux/bottles/selectors';
import { useAppSelector } from '../../redux/hooks';
import { createNoteSearch } from '../../redux/tastings/search';

/** @import { Tasting } from '../../redux/tastings/kind' */

/** A keystroke finds a screenful, and leaves the rest until the user pauses for this long. */
const SCREENFUL = 20;
const PAUSE_MS = 400;
const SLICE_MS = 6;
const FOUND_IN_A_STEP = 200;

/**
 * The tastings of a list that match a query, the first at once and the rest in slices. While the
 * screen is shown without a query, the slices read the notes, so that a search finds them read.
 * @param {Tasting[]} list
 * @param {string} query
 */
export function useNoteSearch(list, query) {
  const focused = useIsFocused();
  const bottles = useAppSelector(selectBottlesById);
  const [search] = useState(createNoteSearch);

  /** @param {number} wanted */
  function begin(wanted) {
    const step = search(list, bottles, query);
    return { list, bottles, query, step, ...(query ? step(wanted) : { found: [], done: false }) };
  }
  let [state, setState] = useState(() => begin(SCREENFUL));
  if (state.list !== list || state.bottles !== bottles || state.query !== query) {
    // After an edit the list must be as long as it was, or the user would lose their place in it.
    state = begin(SCREENFUL + (state.query === query ? state.found.length : 0));
    setState(state);
  }

  const { step, found, done } = state;
  const isAwaited = query !== '' && found.length < SCREENFUL;
  useEffect(() => {
    if (done || !focused) return undefined;
    function work() {
      const until = Date.now() + SLICE_MS;
      let next = step(FOUND_IN_A_STEP);
      while (!next.done && Date.now() < until) next = step(FOUND_IN_A_STEP);
      if (!next.done) timer = setTimeout(work);
      if (!query || !(next.done || isAwaited)) return;
      setState((now) =>
        now.step === step && (next.done || next.found !== now.found) ? { ...now, ...next } : now,
      );
    }
    let timer = setTimeout(work, isAwaited ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [done, focused, isAwaited, query, step]);

  return query ? { found, done } : { found: list, done: true };
}
