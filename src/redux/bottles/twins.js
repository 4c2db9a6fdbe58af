import { addTo } from '../common/groups.js';
import { perRecord, perText } from '../common/memo.js';
import { fold } from '../common/text.js';
import { queryWords } from '../common/words.js';

/** @import { Bottle } from './kind.js' */

/**
 * @typedef {Pick<Bottle, 'name'>
 *   & Partial<Pick<Bottle, 'abv' | 'ageYears' | 'distillery' | 'bottler' | 'vintage'>>} Bottling
 */

/** @param {string | null} text */
const wordsKey = (text) => queryWords(text ?? '').join('') || fold(text);

const labelKey = perText(wordsKey);

/** What all spellings of a bottling's name share. */
export const bottlingKey = perRecord((/** @type {Bottling} */ { name }) => wordsKey(name));

/** @type {(a?: number | null, b?: number | null) => boolean} */
const numbersAgree = (a, b) => typeof a !== 'number' || typeof b !== 'number' || a === b;

/** @type {(a?: string | null, b?: string | null) => boolean} */
const textsAgree = (a, b) => !a || !b || labelKey(a) === labelKey(b);

/**
 * Whether two records are of one bottling: they have the same name, however it is spelled, and no
 * fact of the label tells them apart. A record is its own twin.
 * @param {Bottling} a
 * @param {Bottling} b
 */
export const areTwins = (a, b) =>
  // The name comes last, since it is the dearest to compare.
  numbersAgree(a.abv, b.abv) &&
  numbersAgree(a.ageYears, b.ageYears) &&
  textsAgree(a.distillery, b.distillery) &&
  textsAgree(a.bottler, b.bottler) &&
  textsAgree(a.vintage, b.vintage) &&
  bottlingKey(a) === bottlingKey(b);

/**
 * The other records of a bottle's bottling.
 * @template {Bottle} T
 * @param {Bottle} bottle
 * @param {T[]} bottles
 */
export const twinsOf = (bottle, bottles) =>
  bottles.filter((other) => other.id !== bottle.id && areTwins(bottle, other));

/**
 * {@link twinsOf} for asking about many bottles.
 * @template {Bottle} T
 * @param {T[]} bottles
 * @returns {(bottle: Bottle) => T[]}
 */
export function twinFinder(bottles) {
  /** @type {Map<string, T[]>} */
  const namesakes = new Map();
  for (const bottle of bottles) addTo(namesakes, bottlingKey(bottle), bottle);
  return (bottle) => twinsOf(bottle, namesakes.get(bottlingKey(bottle)) ?? []);
}

/**
 * Whether a twin is a spare: owned, and still sealed.
 * @param {Bottle} twin
 */
export const isSpare = (twin) => twin.owned && twin.status === 'sealed';
