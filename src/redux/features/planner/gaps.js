import { listWords, plural } from '../../common/text.js';
import { formatVolume } from '../../common/volume.js';
import { readCask } from '../../whisky/casks.js';
import { PEAT_NAMES } from '../../whisky/label.js';
import { regionKey, regionOf } from '../../whisky/regions.js';
import { inStrengthUnit } from '../../whisky/strengthWords.js';
import { demandFor } from './pool.js';
import { mlNeeded } from './pour.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { Terms } from './pool.js' */
/** @import { Pour } from './pour.js' */

/** @type {(noun: string, have: string[], missing: number) => string} */
const needsAnother = (noun, have, missing) =>
  have.length
    ? `Needs ${plural(missing, `more ${noun}`)}: the cellar has only ${listWords(have)}.`
    : `Needs ${plural(missing, noun)}: no bottle that can be poured has one recorded.`;

/** @type {Record<ThemeId, (pool: Pour[], missing: number, size: number, unit: StrengthUnit) => string>} */
const WHAT_IS_MISSING = {
  regionContrast(pool, missing) {
    const regions = pool.map(({ region }) => String(regionOf(region)));
    const byKey = new Map(regions.reverse().map((region) => [regionKey(region), region]));
    return needsAnother('region', [...byKey.values()].sort(), missing);
  },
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
  gentleIntro: (_pool, missing, _size, unit) =>
    `Needs ${plural(missing, 'more bottle')} at ${inStrengthUnit('46%', unit)} or less with peat 0 or 1.`,
};

/**
 * What the cellar lacks for a flight of this size, if anything, and which terms hold bottles back.
 * @param {Pour[]} bottles
 * @param {ThemeId} theme
 * @param {number} size
 * @param {Terms<Pour>} [terms]
 */
export function cellarGap(bottles, theme, size, terms = {}) {
  const { pool, misfits, demand } = demandFor(bottles, theme, size, terms);
  const missing = size - misfits.length - demand.length;
  if (missing <= 0) return undefined;
  const helps = (/** @type {Terms<Pour>} */ eased) =>
    demandFor(bottles, theme, size, { ...terms, ...eased }).demand.length > demand.length;
  const needed = formatVolume(mlNeeded(terms), terms.unit ?? 'ml');
  return [
    WHAT_IS_MISSING[theme](pool, missing, size - misfits.length, terms.strengthUnit ?? 'abv'),
    helps({ people: 1 }) && `Bottles with under ${needed} are left out.`,
    helps({ openOnly: false }) && 'Sealed bottles are left out.',
  ]
    .filter(Boolean)
    .join(' ');
}
