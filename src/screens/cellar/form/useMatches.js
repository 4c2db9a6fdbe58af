import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { matchesFor } from '../../../redux/features/cellar/formStart';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { selectJournal } from '../../../redux/records/journal/visible';

/**
 * The tried dram and the wish that the form describes, and which of them the user agrees with.
 * @param {import('../../../redux/features/cellar/form').BottleForm} values
 * @param {import('../../../redux/features/cellar/formStart').FormStart} start
 */
export function useMatches(values, start) {
  const found = useAppSelector(
    (state) => matchesFor(selectJournal(state), values, start, selectSettings(state)),
    shallowEqual,
  );
  const [declined, setDeclined] = useState({ dram: false, wish: false });
  return {
    found,
    agreed: {
      dram: declined.dram ? undefined : found.dram,
      wish: declined.wish ? undefined : found.wish,
    },
    toggle: (/** @type {keyof typeof declined} */ which) =>
      setDeclined({ ...declined, [which]: !declined[which] }),
  };
}
