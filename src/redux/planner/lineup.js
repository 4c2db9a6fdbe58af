import { isGone, mayNotPour } from './pour.js';
import { THEMES } from './themes.js';

/** @import { Pour } from './pour.js' */
/** @import { Check, ThemeId } from './themes.js' */

/** @type {(pours: Pour[], theme: ThemeId) => boolean} */
export const isInPourOrder = (pours, theme) =>
  pours.every((pour, index) => index === 0 || THEMES[theme].order(pours[index - 1], pour) <= 0);

/** @type {(pours: Pour[], theme: ThemeId) => Pour[]} */
export const inPourOrder = (pours, theme) => pours.slice().sort(THEMES[theme].order);

/**
 * Puts a bottle in a slot; the slot past the end adds a pour. A lineup in the theme's order stays
 * in it, and one that the user has ordered stays as they left it.
 * @param {Pour[]} pours
 * @param {number} slot
 * @param {Pour} bottle
 * @param {ThemeId} theme
 */
export function withPour(pours, slot, bottle, theme) {
  const next = pours.slice();
  next[slot] = bottle;
  return isInPourOrder(pours, theme) ? inPourOrder(next, theme) : next;
}

/** @type {(pours: Pour[], from: number, to: number) => Pour[]} */
export function withPourMoved(pours, from, to) {
  const next = pours.slice();
  next.splice(to, 0, ...next.splice(from, 1));
  return next;
}

const RANK = { pass: 0, warn: 2, fail: 4 };

/**
 * The bottles that could take a slot: first those that keep the theme, and within each kind those
 * that are sure to pour.
 * @template {Pour} T
 * @param {T[]} bottles
 * @param {Pour[]} pours
 * @param {number} slot
 * @param {ThemeId} theme
 */
export function swapChoices(bottles, pours, slot, theme) {
  const taken = new Set(pours.map(({ id }) => id));
  const { check, admits } = THEMES[theme];
  // Where the other pours already break the theme, a bottle is judged on its own.
  const others = check(pours.filter((_, index) => index !== slot)).result;
  /** @type {Map<string, Check['result']>} */
  const results = new Map();
  /** @type {T[][]} */
  const ranks = [[], [], [], [], [], []];
  for (const bottle of bottles) {
    if (isGone(bottle) || taken.has(bottle.id)) continue;
    const { result } = check(withPour(pours, slot, bottle, theme));
    const own = result === others && admits(bottle) ? 'pass' : result;
    results.set(bottle.id, result);
    ranks[RANK[own] + Number(mayNotPour(bottle))].push(bottle);
  }
  return { bottles: ranks.flat(), results };
}
