import { notesFor, reasonsFor } from '../planner/advice.js';
import { cellarGap } from '../planner/gaps.js';
import { without } from '../planner/lineup.js';
import { assessLineup } from '../planner/readiness.js';
import { idsToFillIn, wishesFor } from '../planner/remedies.js';
import { checklistOf } from './flight.js';
import { proposalAround, termsOf } from './revise.js';

/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Serving } from '../planner/pour.js' */
/** @import { Plan } from './flight.js' */
/** @import { Cellar } from './revise.js' */

/** @typedef {ReturnType<typeof reportOnPlan>} PlanReport */

/**
 * What a plan lacks, and what would help: pours that the cellar has for it by now, bottles whose
 * details are missing, and wishes.
 * @param {Plan} plan
 * @param {Cellar} cellar
 * @param {Pick<Serving, 'unit' | 'strengthUnit'>} units
 */
function shortfallOf(plan, cellar, units) {
  const { pours, theme, size } = plan;
  const terms = { ...termsOf(plan), kept: pours, ...units };
  const short = theme !== null && pours.length < size;
  const lack = short ? cellarGap(cellar.bottles, theme, size, terms) : undefined;
  return {
    lack,
    offered: short ? without(proposalAround(plan, pours, cellar), pours) : [],
    toFillIn: theme ? idsToFillIn(lack ? cellar.bottles : [], theme, terms) : [],
    wishes: theme && lack ? wishesFor(cellar.bottles, theme, size, terms) : null,
  };
}

/**
 * All that the planner has to say about a plan.
 * @param {Plan} plan
 * @param {Cellar} cellar
 * @param {VolumeUnit} unit
 * @param {Serving['strengthUnit']} [strengthUnit]
 */
export function reportOnPlan(plan, cellar, unit, strengthUnit) {
  const { pours, theme } = plan;
  const assessment = assessLineup(pours, theme, { ...termsOf(plan), unit, strengthUnit });
  const { lack, ...remedies } = shortfallOf(plan, cellar, { unit, strengthUnit });
  return {
    ...assessment,
    ...remedies,
    gaps: lack ? [lack, ...assessment.gaps] : assessment.gaps,
    // The cellar check, which comes last, is worth a word only when it fails.
    checks: assessment.checks.filter(
      ({ result }, at, all) => result !== 'pass' || at < all.length - 1,
    ),
    withoutAbv: theme ? (cellar.withoutAbv ?? []) : [],
    reasons: reasonsFor(pours, theme, strengthUnit),
    notes: notesFor(pours, theme),
    checklist: checklistOf(plan),
  };
}
