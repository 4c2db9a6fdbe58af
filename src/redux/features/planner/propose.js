import { compareText } from '../../common/text.js';
import { readCask } from '../../whisky/casks.js';
import { USUAL_POURS } from '../../whisky/flights.js';
import { bottlingKey, factsAgree } from '../../whisky/twins.js';
import { foldLabel } from '../cellar/search.js';
import { cheapestSet } from './cheapestSet.js';
import { outlinesFor, overlaps } from './outlines.js';
import { demandFor } from './pool.js';
import { isSealed } from './pour.js';
import { THEMES } from './themes.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { Terms } from './pool.js' */
/** @import { Pour } from './pour.js' */

/**
 * @template T
 * @typedef {{bottle: T, cost: number, name: string, distillery: string, mask: number}} Candidate
 */

// A lineup's costs, in order of priority. Each outweighs all lower ones summed over six pours.
const VAGUE_CASK = 1;
const DAY_LAST_TASTED = 2 ** 4;
const SAME_DISTILLERY = 2 ** 26;
const SEALED = 2 ** 29;
const SAME_BOTTLING = 2 ** 32;
const CASK_OVERLAP = 2 ** 35;
const NO_WOOD_NAMED = 2 ** 39;
const TIER = 2 ** 42;

/** Bounds the search among equally ready lineups. Length and readiness never depend on it. */
const EFFORT = 6000;

const BEFORE_ANY_TASTING = Date.UTC(1899, 0);

/** @param {Day | undefined} day */
const dayNumber = (day) => (day ? (Date.parse(day) - BEFORE_ANY_TASTING) / 86400000 : 0);

/**
 * One family shows a cask best, a mix less well, then another wood, and last text that names none.
 * @param {Pour} bottle
 */
function caskCost({ caskType }) {
  const { families, namesWood } = readCask(caskType);
  return namesWood ? VAGUE_CASK * ([2, 0][families.length] ?? 1) : NO_WOOD_NAMED;
}

/** @type {(candidate: Candidate<Pour>, chosen: Candidate<Pour>[]) => number} */
function surcharge(candidate, chosen) {
  let distillery = 0;
  let bottling = 0;
  for (const other of chosen) {
    if (candidate.distillery && candidate.distillery === other.distillery) {
      distillery = SAME_DISTILLERY;
    }
    if (candidate.name === other.name && factsAgree(candidate.bottle, other.bottle))
      bottling = SAME_BOTTLING;
  }
  return distillery + bottling + CASK_OVERLAP * overlaps(candidate, chosen);
}

/** @type {(a: {bottle: Pour, cost: number}, b: {bottle: Pour, cost: number}) => number} */
const cheapestFirst = (a, b) =>
  a.cost - b.cost ||
  compareText(a.bottle.name, b.bottle.name) ||
  compareText(a.bottle.id, b.bottle.id);

/**
 * The bottles of one group that can be in the best lineup. The other pours can clash with only
 * so many distilleries and bottlings, so past that many a cheaper bottle is always free.
 * @template {Pour} T
 * @param {T[]} bottles
 * @param {number} length
 * @param {(bottle: T) => number} costOf
 */
function shortlist(bottles, length, costOf) {
  const ranked = bottles.map((bottle) => ({ bottle, cost: costOf(bottle) })).sort(cheapestFirst);
  /** @type {Map<string, Set<string>>} */
  const bottlings = new Map();
  const names = new Set();
  const kept = [];
  for (const { bottle, cost } of ranked) {
    if (bottlings.size > length && names.size >= length) break;
    const distillery = foldLabel(bottle.distillery);
    const own = bottlings.get(distillery) ?? new Set();
    if (own.size >= length) continue;
    const name = bottlingKey(bottle);
    bottlings.set(distillery, own.add(name));
    names.add(name);
    kept.push({ bottle, cost, name, distillery });
  }
  return kept;
}

/**
 * The best lineup that the cellar allows, in pour order. docs/planner.md says what "best" means.
 * @template {Pour} T
 * @param {T[]} bottles
 * @param {ThemeId} theme
 * @param {number} [size]
 * @param {Map<string, Day>} [lastTasted] By bottle id.
 * @param {Terms<T>} [terms]
 * @returns {T[]}
 */
export function proposeLineup(
  bottles,
  theme,
  size = USUAL_POURS,
  lastTasted = new Map(),
  terms = {},
) {
  const { pool, misfits, demand } = demandFor(bottles, theme, size, terms);
  const { length, tierOf } = demand;
  if (length < 1) return misfits.sort(THEMES[theme].order);

  const casksMatter = theme === 'caskContrast';
  /** @param {T} bottle */
  const costOf = (bottle) =>
    TIER * tierOf(bottle) +
    (isSealed(bottle) ? SEALED : 0) +
    DAY_LAST_TASTED * dayNumber(lastTasted.get(bottle.id)) +
    (casksMatter ? caskCost(bottle) : 0);
  /** @param {T} bottle */
  const maskOf = (bottle) => (casksMatter ? readCask(bottle.caskType).mask : 0);

  const { groups, outlines } = outlinesFor(pool, theme, demand);
  const wanted = new Set(outlines.flatMap((outline) => [...outline.keys()]));
  const candidates = [...wanted]
    .flatMap((group) =>
      shortlist(groups.get(group) ?? [], length, costOf).map(
        ({ bottle, cost, name, distillery }) => {
          return { bottle, cost, name, distillery, group, mask: maskOf(bottle), room: 0 };
        },
      ),
    )
    .sort(cheapestFirst);

  const lineups = outlines.map((outline) => {
    for (const candidate of candidates) candidate.room = outline.get(candidate.group) ?? 0;
    const options = candidates.filter(({ room }) => room > 0);
    return cheapestSet(options, length, surcharge, EFFORT / outlines.length);
  });
  const { chosen } = lineups.reduce((best, lineup) => (lineup.cost < best.cost ? lineup : best));
  return [...chosen.map(({ bottle }) => bottle), ...misfits].sort(THEMES[theme].order);
}
