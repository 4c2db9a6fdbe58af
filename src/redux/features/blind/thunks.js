import { saveChange } from '../../device/storage/save.js';
import { batchActions } from '../../records/journal/journal.js';
import { selectSettings } from '../../records/journal/settings.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { selectBottlesById } from '../../records/selectors/bottles.js';
import { poursToday } from '../flights/flight.js';
import { guestsStored } from '../flights/guests.js';
import { selectFlight } from '../flights/selectors.js';
import { isGone } from '../planner/pour.js';
import { revealAction } from './reveal.js';
import { selectNextName } from './selectors.js';
import { roundStarted } from './steps.js';

/** @import { Bottle, BottleWithAbv } from '../../records/kinds/bottles.js' */
/** @import { Round } from '../../records/round/round.js' */
/** @import { State, Thunk } from '../../store.js' */
/** @import { Evening } from '../flights/flight.js' */

/** @typedef {Record<string, Partial<Bottle>>} Fills The facts that set-up has filled in, by bottle. */

/**
 * What set-up starts with: nothing, or the evening and bottles of a saved plan.
 * @type {(state: State, planId?: string) => {evening: Required<Evening>, picked: BottleWithAbv[]}}
 */
export function selectSetUpStart(state, planId) {
  const plan = selectFlight(state, planId);
  const {
    date = null,
    people = 1,
    guestIds = [],
    pourMl = selectSettings(state).pourMl,
  } = plan ?? {};
  const pours = poursToday(plan?.bottleSnapshots ?? [], selectBottlesById(state));
  const picked = /** @type {BottleWithAbv[]} */ (pours.filter((pour) => !isGone(pour)));
  return { evening: { date, people, guestIds, pourMl }, picked };
}

/**
 * The picked bottles as they are now, with what was filled in. The other tabs are within reach of
 * set-up, so one may have been changed or deleted since.
 * @type {(picked: BottleWithAbv[], fills: Fills, bottlesById: Map<string, Bottle>) => BottleWithAbv[]}
 */
export const pickedToday = (picked, fills, bottlesById) =>
  poursToday(picked, bottlesById)
    .filter(({ deleted }) => !deleted)
    .map((pour) => /** @type {BottleWithAbv} */ ({ ...pour, ...fills[pour.id] }));

/**
 * Stores a new round with its guests' bottles and the facts that were filled in, as one change.
 * @type {(setUp: {id: string} & Required<Evening> & Pick<Round, 'way' | 'surprise'>, bottles: BottleWithAbv[], fills: Fills) => Thunk<Promise<boolean>>}
 */
export const startRound = (setUp, bottles, fills) => (dispatch, getState) =>
  dispatch(
    saveChange(
      batchActions(
        ...guestsStored(bottles, selectBottlesById(getState())),
        ...Object.entries(fills).map(([id, fill]) => bottleEdited(id, fill)),
        roundStarted({ ...setUp, name: selectNextName(getState()) }, bottles),
      ),
    ),
  );

/** @type {(id: string) => Thunk<Promise<boolean>>} */
export const revealRound = (id) => (dispatch, getState) =>
  dispatch(saveChange(revealAction(getState(), id)));
