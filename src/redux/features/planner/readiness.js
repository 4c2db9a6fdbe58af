import { listWords } from '../../common/text.js';
import { formatVolume, fromMl } from '../../common/volume.js';
import { shownLevel } from '../../records/kinds/bottleLevel.js';
import { FEWEST_POURS, USUAL_POURS } from '../../whisky/flights.js';
import {
  isGone,
  isShared,
  mayNotPourFor,
  mlIn,
  mlNeeded,
  nameOf,
  namesOf,
  PENALTY,
} from './pour.js';
import { THEMES } from './themes.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Pour, Serving } from './pour.js' */
/** @import { Check } from './themes.js' */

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
  const gone = pours.filter((pour) => isGone(pour) && !pour.poured);
  if (gone.length) {
    return { result: 'fail', text: `Emptied or deleted: ${listWords(namesOf(gone))}.` };
  }
  return { result: 'pass', text: 'No pour is missing its bottle.' };
}

/**
 * "105 ml left, 160 needed". Rounded down, so that too little never reads as enough.
 * @type {(pour: Pour, serving: Serving) => string}
 */
export function amountsOf(pour, serving) {
  const { unit = 'ml' } = serving;
  const left = formatVolume(Math.floor(mlIn(pour)) || mlIn(pour), unit);
  return `${left} left, ${fromMl(mlNeeded(serving), unit)} needed`;
}

/** @type {(pour: Pour, serving: Serving) => string} */
export function whyMayNotPour(pour, serving) {
  if (pour.deleted) return 'it has been deleted';
  if (pour.status === 'empty') return 'it is empty';
  return isShared(serving)
    ? amountsOf(pour, serving)
    : `only ${shownLevel(pour.levelPct)}% is left`;
}

/**
 * Scores a lineup in the order given.
 * @param {Pour[]} pours
 * @param {ThemeId | null} theme
 * @param {Serving} [serving]
 * @returns {Assessment}
 */
export function assessLineup(pours, theme, serving = {}) {
  if (pours.length < FEWEST_POURS) {
    const gaps = ['A flight needs at least two pours.'];
    return { readiness: null, status: 'draft', checks: [], gaps, deductions: [] };
  }
  const themeCheck = theme && THEMES[theme].check(pours, serving.strengthUnit ?? 'abv');
  const stockCheck = checkStock(pours);
  const low = pours.filter(mayNotPourFor(serving));

  const deductions = [];
  if (themeCheck && themeCheck.result !== 'pass') {
    const reason = `Theme check ${themeCheck.result === 'fail' ? 'failed' : 'warns'}`;
    deductions.push({ points: PENALTY[themeCheck.result], reason });
  }
  if (stockCheck.result === 'fail') {
    deductions.push({ points: PENALTY.fail, reason: 'Cellar check failed' });
  }
  const lack = isShared(serving) ? 'can’t serve everyone' : 'is below 10%';
  for (const pour of low) {
    deductions.push({ points: PENALTY.mayNotPour, reason: `${nameOf(pour)} ${lack}` });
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
    checks: themeCheck ? [themeCheck, stockCheck] : [stockCheck],
    gaps: low.map((pour) => `${nameOf(pour)} may not pour: ${whyMayNotPour(pour, serving)}.`),
    deductions,
  };
}
