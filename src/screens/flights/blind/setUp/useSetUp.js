import { useMemo, useState } from 'react';
import { newId } from '../../../../redux/common/collections';
import { drawSurprise } from '../../../../redux/features/blind/chance';
import { pickedToday, selectSetUpStart, startRound } from '../../../../redux/features/blind/thunks';
import { useAppDispatch, useAppSelector, useInitialSelector } from '../../../../redux/hooks';
import { WAYS_TO_POUR } from '../../../../redux/records/round/round';
import {
  selectBottlesById,
  selectCellarWithAbv,
} from '../../../../redux/records/selectors/bottles';
import { USUAL_POURS } from '../../../../redux/whisky/flights';

/** @import { Round } from '../../../../redux/records/round/round' */
/** @import { Fill } from './ChosenBottles' */

/**
 * A round in the making. Nothing is stored until it starts, what was filled in included.
 * @param {import('../../../../redux/features/blind/thunks').Origin} origin
 */
export function useSetUp(origin) {
  const dispatch = useAppDispatch();
  const cellar = useAppSelector(selectCellarWithAbv);
  const bottlesById = useAppSelector(selectBottlesById);
  const start = useInitialSelector((state) => selectSetUpStart(state, origin));
  const [id] = useState(newId);
  const [wantedWay, setWay] = useState(/** @type {Round['way']} */ ('helper'));
  const [evening, setEvening] = useState(start.evening);
  const [picked, setPicked] = useState(start.picked);
  const [fills, setFills] = useState(/** @type {Record<string, Fill>} */ ({}));
  const [unseen, setUnseen] = useState(false);
  const [size, setSize] = useState(USUAL_POURS);

  // A host pours only for guests who are named.
  const ways = WAYS_TO_POUR.filter((way) => way !== 'host' || evening.guestIds.length > 0);
  const way = ways.includes(wantedWay) ? wantedWay : 'helper';
  const surprise = unseen && way !== 'solo';
  const drawn = useMemo(
    () => (surprise ? drawSurprise(cellar, evening) : []),
    [cellar, evening, surprise],
  );
  const { chosen, leftOut } = pickedToday(picked, fills, bottlesById);
  const bottles = surprise ? drawn.slice(0, size) : chosen;

  return {
    id,
    ways,
    way,
    setWay,
    evening,
    setEvening,
    surprise,
    setUnseen,
    setSize,
    mostUnseen: drawn.length,
    bottles,
    chosen,
    leftOut,
    setPicked,

    /** @type {(bottleId: string, fill: Fill) => void} */
    fillIn: (bottleId, fill) => setFills({ ...fills, [bottleId]: { ...fills[bottleId], ...fill } }),

    start: () =>
      dispatch(
        startRound({ id, way, surprise, planId: origin.planId, ...evening }, bottles, fills),
      ),
  };
}
