import { addTo } from '../../common/collections.js';
import { compareText } from '../../common/text.js';
import { readCask } from '../../whisky/casks.js';
import { cheapestSet } from './cheapestSet.js';
import { bestLadders } from './ladder.js';
import { TIER } from './pool.js';
import { strengthOf } from './pour.js';
import { PROOF_STEP, THEMES } from './themes.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Demand, TierOf } from './pool.js' */
/** @import { Pour } from './pour.js' */

// An outline is the shape of a lineup before its bottles are picked, such as "one each at peat 0,
// 2 and 4". Each theme sorts its pool into groups and says how many pours each group may give.

/** @typedef {string | number} Key */
/** @typedef {Map<Key, Pour[]>} Groups */
/** @typedef {Map<Key, number>} Outline */
/** @typedef {(groups: Groups, demand: Demand) => Outline[]} Outliner */

const EFFORT = 3000;

/** @param {Key[]} keys */
function tally(keys) {
  /** @type {Outline} */
  const outline = new Map();
  for (const key of keys) outline.set(key, (outline.get(key) ?? 0) + 1);
  return outline;
}

/** @param {Groups} groups */
const oneOfEach = (groups) => tally([...groups.keys()]);

/** @param {Groups} groups */
const ascending = (groups) => [...groups.keys()].map(Number).sort((a, b) => a - b);

/**
 * The lowest tiers among some bottles, lowest first.
 * @type {(bottles: Pour[], count: number, tierOf: TierOf) => number[]}
 */
function lowestTiers(bottles, count, tierOf) {
  const tiers = [];
  for (const bottle of bottles) {
    const tier = tierOf(bottle);
    if (tiers.length === count && tier >= tiers[count - 1]) continue;
    tiers[Math.min(tiers.length, count - 1)] = tier;
    tiers.sort((a, b) => a - b);
  }
  return tiers;
}

/**
 * @param {Groups} groups
 * @param {number} copies How many rungs one value may give.
 * @param {TierOf} tierOf
 */
function rungsOf(groups, copies, tierOf) {
  const rungs = [];
  for (const value of ascending(groups)) {
    for (const tier of lowestTiers(groups.get(value) ?? [], copies, tierOf)) {
      rungs.push({ value, tier });
    }
  }
  return rungs;
}

/** @type {Outliner} */
function proofOutlines(groups, { length, kept, tierOf }) {
  const clean = bestLadders(rungsOf(groups, 1, tierOf), length, PROOF_STEP);
  if (clean.tiers === kept * TIER.kept) return clean.ladders.map(tally);
  // A warning costs less than a low bottle, so a ladder with a short step can be the readier one.
  const warned = bestLadders(rungsOf(groups, length, tierOf), length, 0);
  return (warned.tiers < clean.tiers ? warned : clean).ladders.map(tally);
}

/**
 * How many of the chosen casks share a family with this one.
 * @param {{mask: number}} cask
 * @param {{mask: number}[]} chosen
 */
export function overlaps(cask, chosen) {
  let count = 0;
  for (const other of chosen) if (other.mask & cask.mask) count += 1;
  return count;
}

/**
 * Any casks, and also the set that overlaps least, which a search among bottles may not reach.
 * @type {Outliner}
 */
function caskOutlines(groups, { length, tierOf }) {
  const casks = [...groups]
    .map(([group, bottles]) => {
      const { mask, families, namesWood } = readCask(bottles[0].caskType);
      // Six pours have 15 pairs, so one unnamed wood outweighs every overlap, and one
      // tier outweighs both.
      return {
        group,
        room: 1,
        mask,
        breadth: families.length,
        cost: 128 * lowestTiers(bottles, 1, tierOf)[0] + (namesWood ? 0 : 16),
      };
    })
    .sort(
      (a, b) => a.cost - b.cost || a.breadth - b.breadth || compareText(`${a.group}`, `${b.group}`),
    );
  const { chosen } = cheapestSet(casks, length, overlaps, EFFORT);
  return [oneOfEach(groups), tally(chosen.map(({ group }) => group))];
}

/** @type {Outliner} */
function lowestLevels(groups, { length, tierOf, readiest }) {
  const rank = (/** @type {number} */ tier) => (readiest ? tier : Math.min(tier, TIER.sound));
  const levels = rungsOf(groups, length, tierOf)
    .sort((a, b) => rank(a.tier) - rank(b.tier) || a.value - b.value)
    .slice(0, length);
  return [tally(levels.map(({ value }) => value))];
}

/** @type {Record<ThemeId, {groupOf?: (pour: Pour) => Key, outlines: Outliner}>} */
const PLANS = {
  regionContrast: { outlines: (groups) => [oneOfEach(groups)] },
  caskContrast: { outlines: caskOutlines },
  peatLadder: {
    outlines: (groups, { length, tierOf }) =>
      bestLadders(rungsOf(groups, 1, tierOf), length, 1).ladders.map(tally),
  },
  proofLadder: { groupOf: strengthOf, outlines: proofOutlines },
  openBottleRescue: { groupOf: (pour) => pour.levelPct, outlines: lowestLevels },
  gentleIntro: { groupOf: () => 'all', outlines: (_, { length }) => [new Map([['all', length]])] },
};

/**
 * The outlines among which a theme's best lineup is found.
 * @template {Pour} T
 * @param {T[]} pool
 * @param {ThemeId} theme
 * @param {Demand} demand
 */
export function outlinesFor(pool, theme, demand) {
  const { groupOf = THEMES[theme].distinct, outlines } = PLANS[theme];
  /** @type {Map<Key, T[]>} */
  const groups = new Map();
  for (const bottle of pool) {
    addTo(groups, /** @type {Key} */ (groupOf?.(bottle)), bottle);
  }
  return { groups, outlines: outlines(groups, demand) };
}
