import { capitalize } from '../../common/text.js';
import { CASK_FAMILIES, readCask } from '../../whisky/casks.js';
import { regionKey } from '../../whisky/regions.js';
import { inStrengthUnit } from '../../whisky/strengthWords.js';
import { demandFor, isOnOfferFor } from './pool.js';
import { isGone, isGuest } from './pour.js';
import { hasKnownPeat, isBold, THEMES } from './themes.js';

/** @import { Wish } from '../../records/kinds/wishes.js' */
/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { Terms } from './pool.js' */
/** @import { Pour } from './pour.js' */

/** @typedef {{name: string} & Partial<Pick<Wish, 'region' | 'caskType' | 'peatLevel' | 'abv'>>} Idea */

/** @type {(pour: Pour) => boolean} Agave has no level to fill in. */
const lacksPeat = (pour) => !hasKnownPeat(pour) && pour.spiritType !== 'agave';

/** @type {Partial<Record<ThemeId, (pour: Pour) => boolean>>} */
const LACKS_A_DETAIL = {
  regionContrast: (pour) => regionKey(pour.region) === '',
  peatLadder: lacksPeat,
  gentleIntro: (pour) => lacksPeat(pour) && !isBold(pour),
};

/**
 * The user's own bottles that the theme can't judge until a region or peat is filled in: those among
 * the kept pours, and those that could be proposed.
 * @type {(bottles: Pour[], theme: ThemeId, terms: Terms<Pour>) => string[]}
 */
export function idsToFillIn(bottles, theme, terms) {
  const lacks = LACKS_A_DETAIL[theme];
  if (!lacks) return [];
  const own = (terms.kept ?? []).filter((pour) => !isGuest(pour) && !isGone(pour));
  const unknown = [...own, ...bottles.filter(isOnOfferFor(terms))].filter(lacks);
  return [...new Set(unknown.map(({ id }) => id))];
}

/** @type {Record<ThemeId, (pool: Pour[], unit: StrengthUnit) => Idea[]>} What to wish for, the likeliest first. */
const IDEAS = {
  regionContrast: () =>
    [
      ['A Highland', 'Highlands'],
      ['A Speyside', 'Speyside'],
      ['An Islay', 'Islay'],
      ['A Lowland', 'Lowlands'],
      ['A Campbeltown', 'Campbeltown'],
      ['A Japanese', 'Japan'],
    ].map(([kind, region]) => ({ name: `${kind} whisky`, region })),
  caskContrast: () =>
    CASK_FAMILIES.map((family) => ({
      name: `A whisky from ${family} casks`,
      caskType: capitalize(family),
    })),
  peatLadder: () => [
    { name: 'An unpeated whisky', peatLevel: 0 },
    { name: 'A heavily peated whisky', peatLevel: 4 },
    { name: 'A medium-peated whisky', peatLevel: 2 },
    { name: 'A lightly peated whisky', peatLevel: 1 },
    { name: 'A peaty whisky', peatLevel: 3 },
  ],
  proofLadder: (pool, unit) =>
    [46, 58, 40, 50, 54, 62]
      .filter((abv) => pool.every((pour) => Math.abs(pour.abv - abv) >= 2))
      .map((abv) => ({ name: `A whisky at ${inStrengthUnit(`${abv}%`, unit)}`, abv })),
  openBottleRescue: () => [],
  gentleIntro: (_, unit) =>
    [43, 40, 46].map((abv) => ({
      name: `An unpeated whisky at ${inStrengthUnit(`${abv}%`, unit)}`,
      abv,
      peatLevel: 0,
    })),
};

/**
 * Which wishes would give a short flight one more pour, and new ones to suggest. Null where no new
 * bottle would, as it is sealed or too small, or the ladder is complete.
 * @param {Pour[]} bottles
 * @param {ThemeId} theme
 * @param {number} size
 * @param {Terms<Pour>} terms
 */
export function wishesFor(bottles, theme, size, terms) {
  const { pool, misfits, demand } = demandFor(bottles, theme, size, terms);
  const { admits, distinct } = THEMES[theme];
  const isOnOffer = isOnOfferFor(terms);
  const taken = new Set(distinct ? pool.map(distinct) : []);

  /** @type {(wish: Idea) => Pour} An unknown strength is not taken for a gentle one. */
  const bought = ({ name, region = null, caskType = null, peatLevel = null, abv }) => ({
    ...{ id: '', name, distillery: null, levelPct: 100, status: 'sealed' },
    ...{ region, caskType, peatLevel, abv: abv ?? Infinity },
  });
  /** @param {Idea} wish */
  const keyOf = (wish) => (distinct ? distinct(bought(wish)) : wish.name);
  /** @param {Idea} wish */
  function closes(wish) {
    if (theme === 'caskContrast' && !readCask(wish.caskType ?? null).namesWood) return false;
    return isOnOffer(bought(wish)) && admits(bought(wish)) && !(distinct && taken.has(keyOf(wish)));
  }
  const ideas = IDEAS[theme](pool, terms.strengthUnit ?? 'abv').filter(closes);

  /** @type {(wishes: Idea[]) => Idea[]} One for each pour that these wishes still leave missing. */
  function ideasBeside(wishes) {
    const covered = new Set(wishes.filter(closes).map(keyOf));
    const missing = size - misfits.length - demand.length - covered.size;
    return ideas.filter((idea) => !covered.has(keyOf(idea))).slice(0, Math.max(0, missing));
  }
  return ideas.length > 0 ? { closes, ideasBeside } : null;
}
