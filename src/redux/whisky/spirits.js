import { COMMON_REGIONS } from './regions.js';

/** @typedef {typeof import('./label.js').SPIRIT_TYPES[number]} SpiritType */

/** @param {string} text */
const listOf = (text) => text.trim().split(/,\s+/);

/** @typedef {Record<string, string[] | undefined>} UsualValues By field, the likeliest first. */

/** @type {Record<SpiritType, UsualValues>} What a form offers for each spirit, model-labelled. */
const USUAL_VALUES = {
  whisky: {
    region: COMMON_REGIONS,
    caskType: listOf(`Ex-bourbon, Oloroso sherry, Bourbon and sherry, PX sherry, New charred oak,
      Port, Madeira, Red wine, Sauternes, Rum, Cognac, Mizunara`),
    style: listOf(`Single malt, Bourbon, Rye, Blend, Blended malt, Single pot still, Single grain,
      Tennessee`),
  },
  rum: {
    region: listOf(`Jamaica, Barbados, Guyana, Martinique, Cuba, Trinidad, Guadeloupe, Haiti,
      Venezuela, Guatemala, Dominican Republic, Brazil`),
    caskType: listOf('Ex-bourbon, Unaged, French oak, Cognac, Oloroso sherry, Madeira, Port'),
    style: listOf('Aged, White, Agricole, Pot still, Overproof, Spiced, Cachaça, Clairin'),
  },
  brandy: {
    region: listOf('Cognac, Armagnac, Normandy, Spain, Italy, Peru, Armenia'),
    caskType: listOf('French oak, Oloroso sherry, PX sherry, Unaged'),
    style: listOf('Cognac, Armagnac, Calvados, Grappa, Pisco, Eau de vie'),
  },
  agave: {
    region: listOf('Jalisco, Oaxaca, Durango, Guerrero, Michoacán, Puebla, Sonora'),
    caskType: listOf('Unaged, Ex-bourbon, American oak, French oak'),
    style: listOf('Blanco, Reposado, Añejo, Extra añejo, Mezcal, Raicilla, Bacanora'),
  },
  gin: {
    region: listOf('England, Scotland, Netherlands, Germany, Spain, Japan, USA'),
    caskType: listOf('Unaged, Ex-bourbon, French oak'),
    style: listOf('London dry, Contemporary, Navy strength, Old Tom, Genever, Sloe'),
  },
  other: {},
};

/** @type {UsualValues} Those of American whiskey, which are not those of Scotch. */
const AMERICAN = {
  region: listOf('Kentucky, Tennessee, Indiana, Texas, New York, Colorado, Canada'),
  caskType: listOf('New charred oak, Toasted oak, Port, Oloroso sherry, Rum, Cognac'),
  style: USUAL_VALUES.whisky.style,
};

/**
 * What suits a bottle.
 * @param {{spiritType?: SpiritType, style?: string | null, region?: string | null}} bottle
 */
export const usualValuesOf = ({ spiritType = 'whisky', style, region }) =>
  spiritType === 'whisky' && /bourbon|rye|kentucky|tennessee/i.test(`${style} ${region}`)
    ? AMERICAN
    : USUAL_VALUES[spiritType];

/** @param {SpiritType} spiritType */
export const canBePeated = (spiritType) => spiritType === 'whisky' || spiritType === 'other';

/**
 * The peat of a spirit, given what its maker's whisky usually has. Mezcal's smoke is no peat, but
 * nobody would call it a gentle start, so agave has no level at all.
 * @type {(spiritType: SpiritType, usual: number | undefined) => number | undefined}
 */
export function peatOf(spiritType, usual) {
  if (spiritType === 'whisky') return usual;
  return spiritType === 'agave' || spiritType === 'other' ? undefined : 0;
}
