import { notesFor, reasonsFor } from '../planner/advice.js';
import { assessLineup } from '../planner/readiness.js';
import { checklistOf } from './flight.js';
import { cellarGap } from '../planner/gaps.js';

/** @import { OwnedBottle } from '../bottles/kind.js' */
/** @import { Plan } from './flight.js' */

/** @typedef {ReturnType<typeof reportOnPlan>} PlanReport */

/**
 * All that the planner has to say about a plan.
 * @param {Plan} plan
 * @param {OwnedBottle[]} bottles
 */
export function reportOnPlan(plan, bottles) {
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
