import { PEAT_NAMES } from '../bottles/kind.js';
import { valuesInUse } from '../bottles/search.js';
import { listWords, plural } from '../common/text.js';
import { readCask } from '../bottles/casks.js';
import { longestLineup, poolFor } from './themes.js';

/** @import { OwnedBottle } from '../bottles/kind.js' */
/** @import { ThemeId } from './themes.js' */

/** @type {(noun: string, have: string[], missing: number) => string} */
const needsAnother = (noun, have, missing) =>
  have.length
    ? `Needs ${plural(missing, `more ${noun}`)}: the cellar has only ${listWords(have)}.`
    : `Needs ${plural(missing, noun)}: no bottle that can be poured has one recorded.`;

/** @type {Record<ThemeId, (pool: OwnedBottle[], missing: number, size: number) => string>} */
const WHAT_IS_MISSING = {
  regionContrast: (pool, missing) => needsAnother('region', valuesInUse(pool, 'region'), missing),
  caskContrast(pool, missing) {
    const casks = new Map();
    for (const { caskType } of pool) {
      const { key, families } = readCask(caskType);
      if (!casks.has(key)) casks.set(key, families.length ? key : caskType);
    }
    return needsAnother('cask type', [...casks.values()], missing);
  },
  peatLadder(pool, _, size) {
    const levels = [...PEAT_NAMES.keys()];
    const absent = levels.filter((level) => !pool.some(({ peatLevel }) => peatLevel === level));
    return [
      absent.length && `No bottle at peat ${listWords(absent, 'or')}.`,
      size > levels.length && 'Peat has five levels, so a ladder ends at five pours.',
    ]
      .filter(Boolean)
      .join(' ');
  },
  proofLadder: (_, missing) =>
    `Needs ${plural(missing, 'more bottle')} with something left to pour.`,
  openBottleRescue: (_, missing) => `Needs ${plural(missing, 'more open bottle')}.`,
  gentleIntro: (_, missing) =>
    `Needs ${plural(missing, 'more bottle')} at 46% or less with peat 0 or 1.`,
};

/**
 * What the cellar lacks for a flight of this size, if anything.
 * @param {OwnedBottle[]} bottles
 * @param {ThemeId} theme
 * @param {number} size
 */
export function cellarGap(bottles, theme, size) {
  const pool = poolFor(bottles, theme);
  const missing = size - longestLineup(pool, theme);
  return missing > 0 ? WHAT_IS_MISSING[theme](pool, missing, size) : undefined;
}
