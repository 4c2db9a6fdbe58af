import { compareText } from '../common/text.js';
import { lineProblem } from '../input/fields.js';
import { tasksFor } from '../planner/advice.js';
import { snapshotOf } from '../planner/pour.js';

/** @import { Pour } from '../planner/pour.js' */
/** @import { ThemeId } from '../planner/themes.js' */

/**
 * @typedef {object} Flight
 * @property {string} id
 * @property {'planned'} kind
 * @property {ThemeId} theme
 * @property {string} name
 * @property {number} size The pours asked for, which the cellar may not have filled.
 * @property {string[]} bottleIds
 * @property {Pour[]} bottleSnapshots One for each id, so that the flight outlives its bottles.
 * @property {number[]} pourOrder Indexes into `bottleIds`.
 * @property {{id: string, text: string, done: boolean}[]} checklist
 * @property {'draft' | 'done'} status Readiness, and so "ready", is derived from the cellar.
 * @property {string} createdAt
 */

/**
 * The part of a flight that the user edits.
 * @typedef {{theme: ThemeId, size: number, pours: Pour[], ticked: string[]}} Plan
 */

/** @param {string} name */
export const nameProblem = (name) => lineProblem(name, 'Name', 'Give the plan a name.');

/** @type {(a: Flight, b: Flight) => number} */
export const latestPlanFirst = (a, b) =>
  compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);

/**
 * @param {Flight} flight
 * @returns {Plan}
 */
export const planOf = ({ theme, size, pourOrder, bottleSnapshots, checklist }) => ({
  theme,
  size,
  pours: pourOrder.map((index) => bottleSnapshots[index]),
  ticked: checklist.filter(({ done }) => done).map(({ id }) => id),
});

/**
 * The pours as the cellar has them today.
 * @param {Pour[]} pours
 * @param {Map<string, Pour>} bottlesById
 * @returns {Pour[]}
 */
export const poursToday = (pours, bottlesById) =>
  pours.map((pour) => bottlesById.get(pour.id) ?? { ...pour, deleted: true });

/** @param {Plan} plan */
export const checklistOf = ({ pours, theme, ticked }) =>
  tasksFor(pours, theme).map((task) => ({ ...task, done: ticked.includes(task.id) }));

/**
 * @param {Plan} plan
 * @param {Pick<Flight, 'id' | 'name' | 'createdAt'>} identity
 * @returns {Flight}
 */
export function flightOf(plan, { id, name, createdAt }) {
  const bottles = plan.pours.slice().sort((a, b) => compareText(a.id, b.id));
  return {
    id,
    kind: 'planned',
    theme: plan.theme,
    name,
    size: plan.size,
    bottleIds: bottles.map((bottle) => bottle.id),
    bottleSnapshots: bottles.map(snapshotOf),
    pourOrder: plan.pours.map((pour) => bottles.indexOf(pour)),
    checklist: checklistOf(plan),
    status: 'draft',
    createdAt,
  };
}

/**
 * The latest tasting of a pour. A deleted bottle's tastings have lost its id but carry its last
 * name, as its snapshot does.
 * @param {import('../tastings/tasting.js').Tasting[]} tastings The flight's, newest first.
 * @param {Pour} pour
 */
export const tastingOfPour = (tastings, pour) =>
  tastings.find(({ bottleId, bottleNameSnapshot }) =>
    bottleId ? bottleId === pour.id : pour.deleted && bottleNameSnapshot === pour.name,
  );
