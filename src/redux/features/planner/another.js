import { without } from './lineup.js';
import { proposeLineup } from './propose.js';
import { assessLineup } from './readiness.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Terms } from './pool.js' */
/** @import { Pour } from './pour.js' */

/** @param {Pour[]} pours */
const keyOf = (pours) =>
  pours
    .map(({ id }) => id)
    .sort()
    .join('\n');

/**
 * The readiest lineup that has not been seen, or undefined if there is none. It shares no bottle
 * with the ones seen, or else with the last, where that costs no readiness.
 * @param {Pour[][]} seen Oldest first.
 * @param {Pour[]} bottles
 * @param {ThemeId} theme
 * @param {number} size
 * @param {Map<string, Day>} lastTasted
 * @param {Terms<Pour>} terms
 */
export function anotherLineup(seen, bottles, theme, size, lastTasted, terms) {
  const seenKeys = new Set(seen.map(keyOf));

  /**
   * The best lineup without the barred bottles. The search bars no pinned one later.
   * @param {Pour[]} barred
   * @param {Pour[]} pinned
   */
  function solve(barred, pinned) {
    const pours = proposeLineup(without(bottles, barred), theme, size, lastTasted, {
      ...terms,
      kept: pinned,
      readiest: true,
    });
    const readiness = assessLineup(pours, theme, terms).readiness ?? 0;
    return { barred, pinned, pours, readiness, isNew: !seenKeys.has(keyOf(pours)) };
  }

  const kept = terms.kept ?? [];
  const best = solve([], kept);
  if (best.pours.length === 0) return undefined;
  const isFull = (/** @type {typeof best} */ { pours }) => pours.length === best.pours.length;

  // Any other lineup has the first few bottles of a seen one and lacks the next, so these branches
  // cover each exactly once (Lawler's method).
  function bestUnseen() {
    const queue = [best];
    for (let node = queue.pop(); node; node = queue.pop()) {
      if (node.isNew) return node;
      const { barred, pinned } = node;
      const free = without(node.pours, pinned);
      const branches = free.map((pour, at) =>
        solve([...barred, pour], [...pinned, ...free.slice(0, at)]),
      );
      queue.push(...branches.filter(isFull).reverse());
      queue.sort((a, b) => a.readiness - b.readiness || Number(a.isNew) - Number(b.isNew));
    }
    return undefined;
  }

  const fresh = [seen.flat(), seen.slice(-1).flat()]
    .map((barred) => solve(barred, kept))
    .filter((lineup) => lineup.isNew && isFull(lineup));
  const freshAsReadyAs = (/** @type {typeof best} */ { readiness }) =>
    fresh.find((lineup) => lineup.readiness === readiness);

  const found = freshAsReadyAs(best) ?? bestUnseen();
  return found && (freshAsReadyAs(found) ?? found).pours;
}
