import { changedFields } from '../../common/collections.js';
import { formatDay, isStamp, toDay, today } from '../../common/dates.js';
import { batchActions } from '../../records/journal/journal.js';
import { flightAdded, flightEdited } from '../../records/kinds/flights.js';
import { THEMES } from '../planner/themes.js';
import { planFields } from './flight.js';
import { guestsStored } from './guests.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { Plan } from './flight.js' */

/** @typedef {Map<string, Bottle>} BottlesById */

/** @type {(plan: Pick<Plan, 'theme' | 'date'>, kind: Flight['kind']) => string} */
export function firstNameOf({ theme, date }, kind) {
  const own = kind === 'comparative' ? 'Comparison' : 'Lineup';
  return `${theme ? THEMES[theme].title : own}, ${formatDay(date ?? today())}`;
}

/**
 * A name that the app gave follows the plan's theme and day. One that the user gave stays.
 * @type {(flight: Flight, plan: Plan) => string}
 */
export function nameFor(flight, { theme, date }) {
  const { name, kind, createdAt } = flight;
  const madeOn = isStamp(createdAt) ? toDay(new Date(createdAt)) : null;
  const isTheApps = [flight.date, madeOn].some(
    (day) => day && name === firstNameOf({ theme: flight.theme, date: day }, kind),
  );
  return isTheApps ? firstNameOf({ theme, date: date ?? madeOn }, kind) : name;
}

/**
 * A new flight, with its guests' bottles.
 * @param {Pick<Flight, 'id' | 'kind' | 'name'>} flight
 * @param {Plan} plan
 * @param {BottlesById} bottlesById
 */
export const planAdded = (flight, plan, bottlesById) =>
  batchActions(
    ...guestsStored(plan.pours, bottlesById),
    flightAdded({ ...flight, ...planFields(plan) }),
  );

/**
 * Carries only the fields in which the plan differs from its flight.
 * @type {(flight: Flight, plan: Plan, bottlesById: BottlesById) => ReturnType<typeof batchActions>}
 */
export const planEdited = (flight, plan, bottlesById) =>
  batchActions(
    ...guestsStored(plan.pours, bottlesById),
    flightEdited(
      flight.id,
      changedFields(flight, { ...planFields(plan), name: nameFor(flight, plan) }),
    ),
  );
