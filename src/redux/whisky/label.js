import { PRICE_LIMITS } from '../common/input/prices.js';
import { perRecord } from '../common/memo.js';
import { plural } from '../common/text.js';
import { mayStateAge } from './distilleries/readName.js';

export const SPIRIT_TYPES = /** @type {const} */ ([
  'whisky',
  'rum',
  'brandy',
  'agave',
  'gin',
  'other',
]);

/** The fields of a bottle that its label tells, beside its name. */
export const LABEL_FACTS = /** @type {const} */ ([
  'distillery',
  'bottler',
  'spiritType',
  'style',
  'batch',
  'region',
  'caskType',
  'ageYears',
  'vintage',
  'peatLevel',
  'abv',
]);

export const STATUSES = /** @type {const} */ (['sealed', 'open', 'empty']);

/** By peat level. */
export const PEAT_NAMES = ['unpeated', 'a trace of peat', 'medium peat', 'peaty', 'heavy peat'];

export const BOTTLE_LIMITS = {
  abv: { min: 1, max: 80 },
  ageYears: { min: 0, max: 60 },
  volumeMl: { min: 5, max: 30000 },
  levelPct: { min: 0, max: 100 },
  peatLevel: { min: 0, max: PEAT_NAMES.length - 1 },
  price: PRICE_LIMITS,
};

/** Titles by id. Guesses store the ids. */
export const ABV_BANDS = {
  under46: 'Under 46%',
  from46: '46–55%',
  over55: '55.1–60%',
  over60: 'Over 60%',
};

/** @type {(abv: number) => keyof typeof ABV_BANDS} */
export const abvBandOf = (abv) =>
  abv < 46 ? 'under46' : abv <= 55 ? 'from46' : abv <= 60 ? 'over55' : 'over60';

/** @typedef {{ageYears: number | null, owned: boolean, name: string, distillery: string | null}} Aged */

const namesAge = perRecord((/** @type {Aged} */ { name, distillery }) =>
  mayStateAge(name, distillery),
);

/**
 * An empty age means no age statement only on a label that the user has at home, and only if the
 * name has no age in it, as "Bunnahabhain 12" has. Any other empty age is unknown.
 * @param {Aged} bottle
 */
export const isAgeKnown = (bottle) =>
  bottle.ageYears !== null || (bottle.owned && !namesAge(bottle));

/**
 * "12 years" or "NAS", and null if the age is unknown.
 * @param {Aged} bottle
 */
export function ageInWords(bottle) {
  if (!isAgeKnown(bottle)) return null;
  return bottle.ageYears === null ? 'NAS' : plural(bottle.ageYears, 'year');
}

/** Titles by id. Guesses store the ids. */
export const AGE_BANDS = {
  nas: 'NAS',
  under10: 'Under 10',
  from10: '10–14',
  from15: '15–20',
  from21: '21 and over',
};

/** @type {(years: number | null) => keyof typeof AGE_BANDS} Null is no age statement. */
export function ageBandOf(years) {
  if (years === null) return 'nas';
  return years < 10 ? 'under10' : years < 15 ? 'from10' : years < 21 ? 'from15' : 'from21';
}

export const STRENGTH_UNITS = /** @type {const} */ (['abv', 'proof']);

/** @typedef {typeof STRENGTH_UNITS[number]} StrengthUnit */

/** @typedef {{volumeUnit: import('../common/volume.js').VolumeUnit, strengthUnit: StrengthUnit}} Units */

/** @type {(abv: number, unit: StrengthUnit) => string} "46% ABV", or "92 proof" as the US counts it. */
export const formatStrength = (abv, unit) =>
  unit === 'proof' ? `${2 * abv} proof` : `${abv}% ABV`;
