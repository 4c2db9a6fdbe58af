import { saveChange } from '../../device/storage/save.js';
import { batchActions } from '../../records/journal/journal.js';
import { selectSettings } from '../../records/journal/settings.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { flightEdited } from '../../records/kinds/flights.js';
import { selectBottle, selectBottlesById } from '../../records/selectors/bottles.js';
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

/** @typedef {{planId?: string, bottleIds?: string[]}} Origin A saved plan, or bottles to practice on. */

/**
 * What set-up starts with.
 * @type {(state: State, origin: Origin) => {evening: Required<Evening>, picked: BottleWithAbv[]}}
 */
export function selectSetUpStart(state, { planId, bottleIds = [] }) {
  const plan = selectFlight(state, planId);
  const {
    date = null,
    people = 1,
    guestIds = [],
    pourMl = selectSettings(state).pourMl,
  } = plan ?? {};
  const pours = plan?.bottleSnapshots ?? bottleIds.flatMap((id) => selectBottle(state, id) ?? []);
  return {
    evening: { date, people, guestIds, pourMl },
    picked: /** @type {BottleWithAbv[]} */ (pours),
  };
}

/**
 * The picked bottles as they are now, with what was filled in, and apart from them those that have
 * been emptied or deleted.
 * @type {(picked: BottleWithAbv[], fills: Fills, bottlesById: Map<string, Bottle>) => Record<'chosen' | 'leftOut', BottleWithAbv[]>}
 */
export function pickedToday(picked, fills, bottlesById) {
  const bottles = poursToday(picked, bottlesById).map(
    (pour) => /** @type {BottleWithAbv} */ ({ ...pour, ...fills[pour.id] }),
  );
  return { chosen: bottles.filter((bottle) => !isGone(bottle)), leftOut: bottles.filter(isGone) };
}

/**
 * Stores a new round with its guests' bottles and the facts that were filled in, as one change. A
 * plan whose bottles it pours is done from then on, so that the evening takes from them only once.
 * @type {(setUp: {id: string} & Required<Evening> & Pick<Round, 'way' | 'surprise' | 'planId'>, bottles: BottleWithAbv[], fills: Fills) => Thunk<Promise<boolean>>}
 */
export const startRound = (setUp, bottles, fills) => (dispatch, getState) => {
  const state = getState();
  const planned = selectFlight(state, setUp.planId)?.bottleIds ?? [];
  // Which plan a surprise finished would tell what was drawn.
  const isFromPlan = !setUp.surprise && bottles.some(({ id }) => planned.includes(id));
  const planId = isFromPlan ? setUp.planId : undefined;
  return dispatch(
    saveChange(
      batchActions(
        ...guestsStored(bottles, selectBottlesById(state)),
        ...Object.entries(fills).map(([id, fill]) => bottleEdited(id, fill)),
        roundStarted({ ...setUp, planId, name: selectNextName(state) }, bottles),
        ...(planId ? [flightEdited(planId, { status: 'done' })] : []),
      ),
    ),
  );
};

/** @type {(id: string) => Thunk<Promise<boolean>>} */
export const revealRound = (id) => (dispatch, getState) =>
  dispatch(saveChange(revealAction(getState(), id)));
