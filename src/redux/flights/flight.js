import { compareText } from '../common/text.js';
import { lineProblem } from '../input/fields.js';
import { tasksFor } from '../planner/advice.js';
import { snapshotOf } from '../planner/pour.js';

/** @import { Pour } from '../planner/pour.js' */
/** @import { ThemeId } from '../planner/themes.js' */
/** @import { Flight } from './kind.js' */

/**
 * The part of a flight that the user edits.
 * @typedef {{theme: ThemeId, size: number, pours: Pour[], ticked: string[]}} Plan
 */

/** @param {string} name */
export const nameProblem = (name) => lineProblem(name, 'Name', 'Give the plan a name.');

/**
 * @param {Flight} flight
 * @returns {Plan}
 */
export const planOf = ({ theme, size, pourOrder, bottleSnapshots, checklist }) => ({
  theme: /** @type {ThemeId} */ (theme),
  size,
  pours: pourOrder.map((index) => bottleSnapshots[index]),
  ticked: checklist.filter(({ done }) => done).map(({ id }) => id),
});

/**
 * The pours as the cellar has them today.
 * @param {Pour[]} pours
 * @param {Map<string, import('../bottles/kind.js').Bottle>} bottlesById
 * @returns {Pour[]}
 */
export const poursToday = (pours, bottlesById) =>
  pours.map((pour) => {
    const bottle = bottlesById.get(pour.id);
    return bottle ? { ...bottle, abv: bottle.abv ?? pour.abv } : { ...pour, deleted: true };
  });

/** @param {Plan} plan */
export const checklistOf = ({ pours, theme, ticked }) =>
  tasksFor(pours, theme).map((task) => ({ ...task, done: ticked.includes(task.id) }));

/**
 * The fields of a flight that hold its plan.
 * @param {Plan} plan
 */
export function planFields(plan) {
  const bottles = plan.pours.slice().sort((a, b) => compareText(a.id, b.id));
  return {
    theme: plan.theme,
    size: plan.size,
    bottleIds: bottles.map((bottle) => bottle.id),
    bottleSnapshots: bottles.map(snapshotOf),
    pourOrder: plan.pours.map((pour) => bottles.indexOf(pour)),
    checklist: checklistOf(plan),
  };
}

/**
 * The latest tasting of a pour. In format 1, a deleted bottle's tastings kept only its last name,
 * as its snapshot did.
 * @param {import('../tastings/kind.js').Tasting[]} tastings The flight's, newest first.
 * @param {Pour} pour
 */
export const tastingOfPour = (tastings, pour) =>
  tastings.find(({ pourId, bottleNameSnapshot }) =>
    pourId ? pourId === pour.id : pour.deleted && bottleNameSnapshot === pour.name,
  );
