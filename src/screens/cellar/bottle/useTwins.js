import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottles } from '../../../redux/records/selectors/bottles';
import { selectTastings, selectTastingsOfBottle } from '../../../redux/records/selectors/tastings';
import { twinsOf } from '../../../redux/whisky/twins';

/**
 * A bottle's twins, its own tastings and theirs.
 * @param {import('../../../redux/records/kinds/bottles').Bottle} bottle
 */
export function useTwins(bottle) {
  const selectTwins = useMemo(
    () => createSelector([selectBottles], (bottles) => twinsOf(bottle, bottles)),
    [bottle],
  );
  // Compared one by one, so that a change to any other bottle renders nothing here.
  const twins = useAppSelector(selectTwins, shallowEqual);
  const own = useAppSelector((state) => selectTastingsOfBottle(state, bottle.id));
  const all = useAppSelector(selectTastings);
  const ofTwins = useMemo(() => {
    if (twins.length === 0) return [];
    /** @type {Set<string | null>} */
    const ids = new Set(twins.map(({ id }) => id));
    return all.filter(({ bottleId }) => ids.has(bottleId));
  }, [all, twins]);
  return { twins, own, ofTwins };
}
