import { useMemo, useState } from 'react';
import { selectNextName } from '../../../redux/blind/selectors';
import { roundStarted } from '../../../redux/blind/steps';
import { drawSurprise } from '../../../redux/blind/surprise';
import { bottleEdited } from '../../../redux/bottles/kind';
import { selectBottlesById, selectCellar } from '../../../redux/bottles/selectors';
import { newId } from '../../../redux/common/records';
import { poursToday } from '../../../redux/flights/flight';
import { guestsStored } from '../../../redux/flights/guests';
import { selectFlight } from '../../../redux/flights/selectors';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { together } from '../../../redux/journal';
import { isGone, USUAL_POURS } from '../../../redux/planner/pour';
import { selectSettings } from '../../../redux/settings/slice';

/** @import { Round } from '../../../redux/blind/round' */
/** @import { OwnedBottle } from '../../../redux/bottles/kind' */
/** @import { Evening } from '../../../redux/flights/flight' */
/** @import { State } from '../../../redux/store' */
/** @import { Fill } from './FillDialog' */

/**
 * @param {State} state
 * @param {string} [planId]
 * @returns {{evening: Evening, picked: OwnedBottle[]}}
 */
function startOf(state, planId) {
  const plan = selectFlight(state, planId);
  const { date = null, people = 1, pourMl = selectSettings(state).pourMl } = plan ?? {};
  const pours = poursToday(plan?.bottleSnapshots ?? [], selectBottlesById(state));
  const picked = /** @type {OwnedBottle[]} */ (pours.filter((pour) => !isGone(pour)));
  return { evening: { date, people, pourMl }, picked };
}

/**
 * A round in the making. Nothing is stored until it starts, what was filled in included.
 * @param {string} [planId] The saved plan that it starts from.
 */
export function useSetUp(planId) {
  const store = useAppStore();
  const cellar = useAppSelector(selectCellar);
  const bottlesById = useAppSelector(selectBottlesById);
  const [start] = useState(() => startOf(store.getState(), planId));
  const [id] = useState(newId);
  const [way, setWay] = useState(/** @type {Round['way']} */ ('helper'));
  const [evening, setEvening] = useState(start.evening);
  const [picked, setPicked] = useState(start.picked);
  const [fills, setFills] = useState(/** @type {Record<string, Fill>} */ ({}));
  const [unseen, setUnseen] = useState(false);
  const [size, setSize] = useState(USUAL_POURS);

  const surprise = unseen && way === 'helper';
  const drawn = useMemo(
    () => (surprise ? drawSurprise(cellar, evening) : []),
    [cellar, evening, surprise],
  );
  // The other tabs are within reach, so a bottle may have changed since it was picked.
  const chosen = poursToday(picked, bottlesById)
    .filter(({ deleted }) => !deleted)
    .map((pour) => /** @type {OwnedBottle} */ ({ ...pour, ...fills[pour.id] }));
  const bottles = surprise ? drawn.slice(0, size) : chosen;

  return {
    id,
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
    setPicked,

    /** @type {(bottleId: string, fill: Fill) => void} */
    fillIn: (bottleId, fill) => setFills({ ...fills, [bottleId]: { ...fills[bottleId], ...fill } }),

    started: () =>
      together(
        ...guestsStored(bottles, bottlesById),
        ...Object.entries(fills).map(([bottleId, fill]) => bottleEdited(bottleId, fill)),
        roundStarted(
          { id, name: selectNextName(store.getState()), way, surprise, ...evening },
          bottles,
        ),
      ),
  };
}
