import { useRef, useState } from 'react';
import { useAppDispatch, useAppStore } from '../../redux/hooks';
import { journalPatched } from '../../redux/journal';
import { saved } from '../../redux/store';
import { undone } from '../../redux/undo';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Plan } from '../../redux/import/readImport' */

/** Lets the button show that it is busy before a large change holds up the thread. */
const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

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
    await afterPaint();
    const journal = () => store.getState().journal;
    const before = journal();
    const saving = dispatch(saved(journalPatched({ put })));
    const after = journal();
    const undoing = () => undone(before, after, journal());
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
