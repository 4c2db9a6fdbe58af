import { formatDay, today } from '../common/dates.js';
import { changedFields } from '../common/records.js';
import { together } from '../journal.js';
import { THEMES } from '../planner/themes.js';
import { planFields } from './flight.js';
import { guestsStored } from './guests.js';
import { flightAdded, flightEdited } from './kind.js';

/** @import { Bottle } from '../bottles/kind.js' */
/** @import { Plan } from './flight.js' */
/** @import { Flight } from './kind.js' */

/** @typedef {Map<string, Bottle>} BottlesById */

/** @type {(plan: Plan, kind: Flight['kind']) => string} */
export function firstNameOf({ theme, date }, kind) {
  const own = kind === 'comparative' ? 'Comparison' : 'Lineup';
  return `${theme ? THEMES[theme].title : own}, ${formatDay(date ?? today())}`;
}

/**
 * A new flight, with its guests' bottles.
 * @param {Pick<Flight, 'id' | 'kind' | 'name'>} flight
 * @param {Plan} plan
 * @param {BottlesById} bottlesById
 */
export const planAdded = (flight, plan, bottlesById) =>
  together(
    ...guestsStored(plan.pours, bottlesById),
    flightAdded({ ...flight, ...planFields(plan) }),
  );

/**
 * Carries only the fields in which the plan differs from its flight.
 * @type {(flight: Flight, plan: Plan, bottlesById: BottlesById) => ReturnType<typeof together>}
 */
export const planEdited = (flight, plan, bottlesById) =>
  together(
    ...guestsStored(plan.pours, bottlesById),
    flightEdited(flight.id, changedFields(flight, planFields(plan))),
  );
