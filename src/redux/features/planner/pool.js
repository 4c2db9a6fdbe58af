import { MOST_POURS } from '../../whisky/flights.js';
import { PEAT_NAMES } from '../../whisky/label.js';
import { isGone, isGuest, isShared, runsShortFor } from './pour.js';
import { THEMES } from './themes.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Pour, Serving } from './pour.js' */

/**
 * What a proposal must respect, beyond its theme and size. `kept` pours are in it whatever they
 * are. `readiest` has Open Bottle Rescue, too, put readiness first.
 * @template {Pour} T
 * @typedef {Serving & {openOnly?: boolean, kept?: T[], readiest?: boolean}} Terms
 */

/** @typedef {(pour: Pour) => number} TierOf */

/**
 * What the solver looks for: `length` pours, `kept` of them given, with the lowest sum of tiers.
 * @typedef {{length: number, kept: number, tierOf: TierOf, readiest: boolean}} Demand
 */

/** One kept pour outweighs a whole lineup of low bottles, so none is ever left out. */
export const TIER = { kept: -MOST_POURS - 1, sound: 0, low: 1 };

/**
 * The test for a bottle that the planner may propose, whatever the theme.
 * @param {Terms<Pour>} terms
 * @returns {(bottle: Pour) => boolean}
 */
export function isOnOfferFor(terms) {
  const runsShort = isShared(terms) ? runsShortFor(terms) : undefined;
  return (bottle) =>
    // An imported bottle may have no ABV, and so no place in the pour order.
    typeof bottle.abv === 'number' &&
    !isGone(bottle) &&
    !isGuest(bottle) &&
    !bottle.keepSealed &&
    (!terms.openOnly || bottle.status === 'open') &&
    !runsShort?.(bottle);
}

/**
 * The length of the longest lineup that fails no check. It reads no further than it must.
 * @param {Pour[]} bottles
 * @param {ThemeId} theme
 * @param {(bottle: Pour) => boolean} [counts]
 */
export function longestLineup(bottles, theme, counts = () => true) {
  const { admits, distinct } = THEMES[theme];
  const most = theme === 'peatLadder' ? PEAT_NAMES.length : MOST_POURS;
  const found = new Set();
  for (const bottle of bottles) {
    if (counts(bottle) && admits(bottle)) found.add(distinct ? distinct(bottle) : bottle);
    if (found.size === most) break;
  }
  return found.size;
}

/**
 * The bottles that a proposal draws from, and what it must make of them. Kept pours that break the
 * theme are misfits: each takes up a glass, but the solver never sees it.
 * @template {Pour} T
 * @param {T[]} bottles
 * @param {ThemeId} theme
 * @param {number} size
 * @param {Terms<T>} terms
 */
export function demandFor(bottles, theme, size, terms) {
  const { kept = [], readiest = false } = terms;
  const { admits, distinct } = THEMES[theme];
  const fitting = kept
    .filter(admits)
    .filter(
      (pour, at, all) =>
        !distinct || all.findIndex((other) => distinct(other) === distinct(pour)) === at,
    );
  const misfits = kept.filter((pour) => !fitting.includes(pour));
  const keptIds = new Set(kept.map(({ id }) => id));
  const isKept = (/** @type {Pour} */ pour) => keptIds.size > 0 && keptIds.has(pour.id);

  const isOnOffer = isOnOfferFor(terms);
  const pool = fitting.concat(
    bottles.filter((bottle) => isOnOffer(bottle) && admits(bottle) && !isKept(bottle)),
  );
  const room = Math.max(Math.min(size, MOST_POURS) - misfits.length, fitting.length);
  const runsShort = runsShortFor(terms);
  /** @type {Demand} */
  const demand = {
    length: Math.min(room, longestLineup(pool, theme)),
    kept: fitting.length,
    tierOf: (pour) => (isKept(pour) ? TIER.kept : runsShort(pour) ? TIER.low : TIER.sound),
    readiest,
  };
  return { pool, misfits, demand };
}
