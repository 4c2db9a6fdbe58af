import { inPourOrder } from './lineup.js';
import { isGone, isGuest, mayNotPourFor } from './pour.js';
import { THEMES } from './themes.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Pour, Serving } from './pour.js' */
/** @import { Check } from './themes.js' */

/** @type {Check['result'][]} */
const RESULTS = ['pass', 'warn', 'fail'];

/**
 * What a bottle itself does to the theme beside the other pours. Their order, and whatever they
 * break among themselves, are not its fault.
 * @param {Pour[]} others
 * @param {ThemeId | null} theme
 * @returns {(bottle: Pour) => Check['result']}
 */
export function judgeBeside(others, theme) {
  if (!theme) return () => 'pass';
  const { check, judgedBy } = THEMES[theme];
  const harmOf = (/** @type {Pour[]} */ pours) =>
    RESULTS.indexOf(check(inPourOrder(pours, theme), 'abv').result);
  const alone = others.map((other) => harmOf([other]));
  /** @type {Map<unknown, Check['result']>} */
  const results = new Map();
  return (bottle) => {
    const key = judgedBy(bottle);
    let result = results.get(key);
    if (!result) {
      const added = others
        .map((other) => harmOf([other, bottle]))
        .filter((harm, at) => harm > alone[at]);
      result = RESULTS[Math.max(harmOf([bottle]), ...added)];
      results.set(key, result);
    }
    return result;
  };
}

/**
 * The bottles that could take a slot: first those that keep the theme, and within each kind those
 * that are sure to pour and not kept sealed. Those with no ABV follow, and guests' come last.
 * @template {Pour} T
 * @param {T[]} bottles
 * @param {Pour[]} pours
 * @param {(bottle: Pour) => Check['result']} judge
 * @param {Serving} serving
 */
export function swapChoices(bottles, pours, judge, serving) {
  const taken = new Set(pours.map(({ id }) => id));
  const mayNotPour = mayNotPourFor(serving);
  /** @type {T[][]} */
  const [guests, unjudged, ...ranks] = [[], [], [], [], [], [], [], []];
  for (const bottle of bottles) {
    if (isGone(bottle) || taken.has(bottle.id)) continue;
    if (isGuest(bottle)) guests.push(bottle);
    else if (bottle.abv === null) unjudged.push(bottle);
    else {
      const doubtful = bottle.keepSealed || mayNotPour(bottle);
      ranks[2 * RESULTS.indexOf(judge(bottle)) + Number(doubtful)].push(bottle);
    }
  }
  return ranks[0].concat(...ranks.slice(1), unjudged, guests);
}
