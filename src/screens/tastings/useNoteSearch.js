import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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
 * After a delay, takes steps in slices until one says that it was the last. Gives a way to stop.
 * @type {(step: () => boolean, delay: number) => () => void}
 */
function keepStepping(step, delay) {
  function slice() {
    const until = Date.now() + SLICE_MS;
    while (Date.now() < until) if (step()) return;
    timer = setTimeout(slice);
  }
  let timer = setTimeout(slice, delay);
  return () => clearTimeout(timer);
}

/**
 * The tastings of a list that match a query, the first at once and the rest in slices. Whenever the
 * screen is shown and idle, it reads the notes that the search's index lacks.
 * @param {Tasting[]} list
 * @param {string} query
 */
export function useNoteSearch(list, query) {
  const bottles = useAppSelector(selectBottlesById);
  const [search] = useState(createNoteSearch);

  /** @param {number} wanted */
  function begin(wanted) {
    const step = query ? search.find(list, bottles, query) : null;
    return { list, bottles, query, step, ...(step?.(wanted) ?? { found: list, done: true }) };
  }
  let [state, setState] = useState(() => begin(SCREENFUL));
  if (state.list !== list || state.bottles !== bottles || state.query !== query) {
    // After an edit the list must be as long as it was, or the user would lose their place in it.
    state = begin(SCREENFUL + (state.query === query ? state.found.length : 0));
    setState(state);
  }

  const { step, found, done } = state;
  const isAwaited = !done && found.length < SCREENFUL;
  const goOn = useCallback(() => {
    if (done || !step) return keepStepping(search.read(list, bottles), PAUSE_MS);
    return keepStepping(
      () => {
        const next = step(FOUND_IN_A_STEP);
        if (next.done || (isAwaited && next.found !== found)) {
          setState((now) => (now.step === step ? { ...now, ...next } : now));
        }
        return next.done;
      },
      isAwaited ? 0 : PAUSE_MS,
    );
  }, [bottles, done, found, isAwaited, list, search, step]);
  useFocusEffect(goOn);

  return { found, done };
}
