import { listWords } from '../common/text.js';
import { FEWEST_POURS, isGone, mayNotPour, namesOf, PENALTY, USUAL_POURS } from './pour.js';
import { THEMES } from './themes.js';

/** @import { Pour } from './pour.js' */
/** @import { Check, ThemeId } from './themes.js' */

/**
 * @typedef {object} Assessment
 * @property {number | null} readiness Null with fewer than two pours.
 * @property {'draft' | 'ready'} status
 * @property {Check[]} checks
 * @property {string[]} gaps
 * @property {{points: number, reason: string}[]} deductions
 */

export const READY_FROM = 80;

/**
 * @param {Pour[]} pours
 * @returns {Check}
 */
function checkStock(pours) {
  const gone = pours.filter(isGone);
  return gone.length
    ? { result: 'fail', text: `Emptied or deleted: ${listWords(namesOf(gone))}.` }
    : { result: 'pass', text: 'Every bottle is still in the cellar.' };
}

/** @param {Pour} pour */
function whyMayNotPour(pour) {
  if (pour.deleted) return 'it has been deleted';
  return pour.status === 'empty' ? 'it is empty' : `only ${pour.levelPct}% is left`;
}

/**
 * Scores a lineup in the order given.
 * @param {Pour[]} pours
 * @param {ThemeId} theme
 * @returns {Assessment}
 */
export function assessLineup(pours, theme) {
  if (pours.length < FEWEST_POURS) {
    const gaps = ['A flight needs at least two pours.'];
    return { readiness: null, status: 'draft', checks: [], gaps, deductions: [] };
  }
  const themeCheck = THEMES[theme].check(pours);
  const stockCheck = checkStock(pours);
  const low = pours.filter(mayNotPour);

  const deductions = [];
  if (themeCheck.result !== 'pass') {
    const reason = `Theme check ${themeCheck.result === 'fail' ? 'failed' : 'warns'}`;
    deductions.push({ points: PENALTY[themeCheck.result], reason });
  }
  if (stockCheck.result === 'fail') {
    deductions.push({ points: PENALTY.fail, reason: 'Cellar check failed' });
  }
  for (const { name } of low) {
    deductions.push({ points: PENALTY.mayNotPour, reason: `${name} is below 10%` });
  }
  if (pours.length < USUAL_POURS) {
    deductions.push({ points: PENALTY.short, reason: 'Fewer than three pours' });
  }

  const readiness = Math.max(
    0,
    deductions.reduce((rest, { points }) => rest - points, 100),
  );
  return {
    readiness,
    status: readiness >= READY_FROM ? 'ready' : 'draft',
    checks: [themeCheck, stockCheck],
    gaps: low.map((pour) => `${pour.name} may not pour: ${whyMayNotPour(pour)}.`),
    deductions,
  };
}
