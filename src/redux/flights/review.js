import { notesFor, reasonsFor } from './advice.js';
import { assessLineup } from './assess.js';
import { checklistOf } from './flight.js';
import { cellarGap } from './gaps.js';

/** @import { Bottle } from '../bottles/bottle.js' */
/** @import { Plan } from './flight.js' */

/** @typedef {ReturnType<typeof reviewPlan>} Review */

/**
 * All that the planner has to say about a plan.
 * @param {Plan} plan
 * @param {Bottle[]} bottles
 */
export function reviewPlan(plan, bottles) {
  const { pours, theme, size } = plan;
  const assessment = assessLineup(pours, theme);
  const lack = pours.length < size ? cellarGap(bottles, theme, size) : undefined;
  return {
    ...assessment,
    gaps: lack ? [lack, ...assessment.gaps] : assessment.gaps,
    reasons: reasonsFor(pours, theme),
    notes: notesFor(pours, theme),
    checklist: checklistOf(plan),
  };
}
