import { orderOf } from './themes.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Pour } from './pour.js' */

/** @type {(pours: Pour[], theme: ThemeId | null) => boolean} */
export const isInPourOrder = (pours, theme) =>
  pours.every((pour, index) => index === 0 || orderOf(theme)(pours[index - 1], pour) <= 0);

/** @type {(pours: Pour[], theme: ThemeId | null) => Pour[]} */
export const inPourOrder = (pours, theme) => pours.slice().sort(orderOf(theme));

/**
 * Puts a bottle in a slot; the slot past the end adds a pour. A lineup in the theme's order stays
 * in it, and one that the user has ordered stays as they left it.
 * @param {Pour[]} pours
 * @param {number} slot
 * @param {Pour} bottle
 * @param {ThemeId | null} theme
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

/**
 * Takes on another set of bottles in the same way: in the theme's order, or else with the pours that
 * stay in the user's order and the new ones last.
 * @type {(pours: Pour[], next: Pour[], theme: ThemeId | null) => Pour[]}
 */
export function withPours(pours, next, theme) {
  const merged = [...pours.filter(isAmong(next)), ...without(next, pours)];
  return isInPourOrder(pours, theme) ? inPourOrder(merged, theme) : merged;
}

/** @type {(pours: Pour[]) => (pour: Pour) => boolean} */
export const isAmong = (pours) => (pour) => pours.some(({ id }) => id === pour.id);

/**
 * @template {Pour} T
 * @param {T[]} pours
 * @param {Pour[]} others
 */
export function without(pours, others) {
  const ids = new Set(others.map(({ id }) => id));
  return pours.filter(({ id }) => !ids.has(id));
}
