import { formatDay, isDay } from '../../common/dates.js';
import { lineProblem } from '../../common/input/fields.js';
import { compareText } from '../../common/text.js';
import { MOST_POURS } from '../../whisky/flights.js';
import { tasksFor } from '../planner/advice.js';
import { snapshotOf } from '../planner/pour.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { Pour } from '../planner/pour.js' */

/** @typedef {Pick<Flight, 'date' | 'people' | 'guestIds' | 'pourMl'>} Evening */

/**
 * The part of a flight that the user edits.
 * @typedef {Evening & Pick<Flight, 'theme' | 'size' | 'openOnly' | 'handPicked'>
 *   & {pours: Pour[], ticked: string[]}} Plan
 */

/** @type {(name: string, noun: string) => string | undefined} */
export const nameProblem = (name, noun) => lineProblem(name, 'Name', `Give the ${noun} a name.`);

/**
 * An evening may lie ahead, or have no day yet.
 * @param {string} day
 */
export const eveningDayProblem = (day) =>
  !day || (isDay(day) && day >= '1900') ? undefined : 'Pick a full date, from 1900 on.';

/** @type {(flight: Pick<Flight, 'name' | 'date'>) => string | null} Unless the name has said it. */
export const dayBesideName = ({ name, date }) =>
  date && !name.includes(formatDay(date)) ? formatDay(date) : null;

/**
 * @param {Flight} flight
 * @returns {Plan}
 */
export const planOf = (flight) => ({
  theme: flight.theme,
  size: flight.size,
  date: flight.date,
  people: flight.people,
  guestIds: flight.guestIds,
  pourMl: flight.pourMl,
  openOnly: flight.openOnly,
  handPicked: flight.handPicked,
  pours: flight.pourOrder.map((index) => flight.bottleSnapshots[index]),
  ticked: flight.checklist.filter(({ done }) => done).map(({ id }) => id),
});

/**
 * The pours as the cellar has them today.
 * @param {Pour[]} pours
 * @param {Map<string, Bottle>} bottlesById
 * @returns {Pour[]}
 */
export const poursToday = (pours, bottlesById) =>
  pours.map((pour) => {
    const bottle = bottlesById.get(pour.id);
    if (bottle) return { ...bottle, abv: bottle.abv ?? pour.abv, broughtBy: pour.broughtBy };
    return pour.unsaved ? pour : { ...pour, deleted: true };
  });

/**
 * Marks the pours that have been tasted, or taken from their bottles already.
 * @param {Pour[]} pours
 * @param {Tasting[]} tastings The flight's.
 * @param {{pour: string}[]} scores Its guests'.
 * @param {string[]} [lowered]
 * @returns {Pour[]}
 */
export function withPoured(pours, tastings, scores, lowered = []) {
  const ids = new Set([...lowered, ...scores.map(({ pour }) => pour)]);
  return pours.map((pour) =>
    ids.has(pour.id) || tastingOfPour(tastings, pour) ? { ...pour, poured: true } : pour,
  );
}

/**
 * A blind round's lineup is a secret until it is done.
 * @param {Flight} flight
 */
export const isSecret = ({ kind, status }) => kind === 'blind' && status !== 'done';

/**
 * Whether the planner, the columns and a mat have room for it. An evening from a sheet may be longer.
 * @param {Flight} flight
 */
export const fitsAPlan = ({ bottleIds }) => bottleIds.length <= MOST_POURS;

/** @typedef {Pick<Plan, 'theme' | 'size' | 'pours' | 'ticked'> & Partial<Plan>} PlanOutline */

/** @param {PlanOutline} plan */
export const checklistOf = ({ pours, theme, people, ticked }) =>
  tasksFor(pours, theme, { people }).map((task) => ({ ...task, done: ticked.includes(task.id) }));

/**
 * The fields of a flight that hold its plan.
 * @param {PlanOutline} plan
 */
export function planFields(plan) {
  const { pours, ticked, ...settings } = plan;
  const bottles = pours.slice().sort((a, b) => compareText(a.id, b.id));
  return {
    ...settings,
    bottleIds: bottles.map((bottle) => bottle.id),
    bottleSnapshots: bottles.map(snapshotOf),
    pourOrder: pours.map((pour) => bottles.indexOf(pour)),
    checklist: checklistOf({ ...settings, pours, ticked }),
  };
}

/**
 * The latest tasting of a pour. In format 1, a deleted bottle's tastings kept only its last name,
 * as its snapshot did.
 * @param {Tasting[]} tastings The flight's, newest first.
 * @param {Pour} pour
 */
export const tastingOfPour = (tastings, pour) =>
  tastings.find(({ bottleId, bottleNameSnapshot }) =>
    bottleId ? bottleId === pour.id : pour.deleted && bottleNameSnapshot === pour.name,
  );
