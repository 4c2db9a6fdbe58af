import { useRef, useState } from 'react';
import { useAppDispatch, useAppStore } from '../../redux/hooks';
import { journalPatched } from '../../redux/journal';
import { rollBack } from '../../redux/records/undo';
import { saved } from '../../redux/store';
import { afterPaint } from './afterPaint';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Plan } from '../../redux/import/readImport' */
/** @import { Journal } from '../../redux/journal' */

/**
 * Details that were filled in from the result count as part of the import, or Undo would spare
 * every bottle that got one.
 * @param {Journal} after
 * @param {Plan['put']} put
 * @param {Journal} current
 */
function withDetails(after, put, current) {
  const imported = new Set(put.bottles);
  const latest = new Map(current.bottles.map((bottle) => [bottle.id, bottle]));
  const bottles = after.bottles.map((one) => (imported.has(one) && latest.get(one.id)) || one);
  return { ...after, bottles };
}

/** Stores a plan as one change. `undoing` is there once it is on disk. */
export function useCommit() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const running = useRef(false);
  const [state, setState] = useState(
    /** @type {{busy?: boolean, error?: string, undoing?: () => UnknownAction}} */ ({}),
  );

  /** @param {Plan} plan */
  async function commit({ put }) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    // The button shows that it is busy before a large change holds up the thread.
    await afterPaint();
    const journal = () => store.getState().journal;
    const before = journal();
    const saving = dispatch(saved(journalPatched({ put })));
    const after = journal();
    const undoing = () => rollBack(before, withDetails(after, put, journal()), journal());
    if (await saving) return setState({ undoing });

    // What is not on disk must not stay on show, nor hold up later saves.
    const cause = store.getState().storage.saveError;
    await dispatch(saved(undoing()));
    running.current = false;
    const error = 'The import could not be saved, and your journal is unchanged.';
    setState({ error: cause ? `${error} The cause: ${cause}` : error });
  }

  return { ...state, commit };
}
