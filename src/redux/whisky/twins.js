import { addTo } from '../common/collections.js';
import { perRecord, perText } from '../common/memo.js';
import { fold } from '../common/text.js';
import { round } from '../common/volume.js';
import { queryWords, searchForm, wordsOf } from '../common/words.js';
import { abvInName, numbersIn } from './distilleries/numbersInName.js';

/** @import { Bottle } from '../records/kinds/bottles.js' */

/**
 * @typedef {Pick<Bottle, 'name'>
 *   & Partial<Pick<Bottle, 'abv' | 'ageYears' | 'distillery' | 'bottler' | 'vintage' | 'batch'>>} Bottling
 */

const STRENGTH =
  /\babv:? ?(\d\d(?:[.,]\d\d?)?)%?|\b(\d\d(?:[.,]\d\d?)?) ?(?:% ?(?:abv|vol|alc)?|abv\b|vol\b|度)/g;
const PROOF = /\b(\d{2,3}(?:\.\d+)?)[ °-]*proof\b/;
const SIZE = /\b\d+(?:[.,]\d+)? ?(?:[mc]?l|ltr|lit(?:re|er)s?|oz)\b/g;

/**
 * The words of a text, with numbers in figures.
 * @param {string} text
 */
function plainWords(text) {
  const words = wordsOf(searchForm(text)).filter((word) => word !== 'aged');
  for (const { start, end, value } of numbersIn(words).reverse())
    words.splice(start, end - start, String(value));
  return queryWords(words.join(' '));
}

/**
 * Runs words together, but keeps numbers apart.
 * @param {string[]} words
 */
const keyOf = (words) =>
  words.join(' ').replace(/(\d) (?=\d)| /g, (_, digit) => (digit ? `${digit} ` : ''));

/**
 * The words that name a whisky, which its strength and size do not.
 * @param {string} name
 */
export function bottlingWords(name) {
  const abv = abvInName(name);
  const bare = fold(name)
    // Another percentage belongs to the name, as in "51% Rye".
    .replace(STRENGTH, (all, before, after) =>
      Number((before ?? after).replace(',', '.')) === abv ? ' ' : all,
    )
    .replace(PROOF, ' ')
    .replace(SIZE, ' ');
  return plainWords(bare);
}

/**
 * What all spellings of a name share. "The Ardbeg Ten 46% 70cl" and "ardbeg 10yo" have one key.
 * @param {string} name
 */
export const nameKey = (name) => keyOf(bottlingWords(name)) || fold(name);

/** {@link nameKey} of a record. */
export const bottlingKey = perRecord((/** @type {Bottling} */ { name }) => nameKey(name));

const labelKey = perText((text) => keyOf(plainWords(text ?? '')) || fold(text));

/**
 * The ABVs that a record may have, by its field or else its name. A proof may be American or British.
 * @param {Bottling} bottling
 */
function strengthsOf({ name, abv }) {
  const given = abv ?? abvInName(name);
  if (given !== undefined) return [given];
  const proof = Number(PROOF.exec(fold(name))?.[1]);
  return proof ? [proof / 2, round((4 * proof) / 7, 1), round((4 * proof) / 7, 0)] : [];
}

/** @type {(a: Bottling, b: Bottling) => boolean} */
function strengthsAgree(a, b) {
  if (a.abv && b.abv) return a.abv === b.abv;
  const [ofA, ofB] = [strengthsOf(a), strengthsOf(b)];
  return ofA.length === 0 || ofB.length === 0 || ofA.some((abv) => ofB.includes(abv));
}

/** @type {(a?: number | null, b?: number | null) => boolean} */
const agesAgree = (a, b) => typeof a !== 'number' || typeof b !== 'number' || a === b;

/** @type {(a?: string | null, b?: string | null) => boolean} */
const textsAgree = (a, b) => !a || !b || labelKey(a) === labelKey(b);

const TELLING_TEXTS = /** @type {const} */ (['distillery', 'bottler', 'vintage', 'batch']);

/** @type {(label: Bottling) => number} How many of the facts that tell namesakes apart it gives. */
export const countTellingFacts = (label) =>
  [label.ageYears, label.abv, ...TELLING_TEXTS.map((fact) => label[fact])].filter(Boolean).length;

/**
 * Whether no fact that both labels give tells them apart.
 * @type {(a: Bottling, b: Bottling) => boolean}
 */
export const factsAgree = (a, b) =>
  agesAgree(a.ageYears, b.ageYears) &&
  TELLING_TEXTS.every((fact) => textsAgree(a[fact], b[fact])) &&
  strengthsAgree(a, b);

/**
 * The one rule for "the same whisky": the same name, however it is spelled, and facts that agree.
 * A record is its own twin. The name comes last, since it takes longest to compare.
 * @type {(a: Bottling, b: Bottling) => boolean}
 */
export const areTwins = (a, b) => factsAgree(a, b) && bottlingKey(a) === bottlingKey(b);

/** @type {<T extends Bottling>(bottles: T[], label: Bottling) => T | undefined} */
export const findTwin = (bottles, label) => bottles.find((bottle) => areTwins(label, bottle));

/**
 * The other records of a bottle's bottling.
 * @template {Bottle} T
 * @param {Bottling & {id: string}} bottle
 * @param {T[]} bottles
 */
export const twinsOf = (bottle, bottles) =>
  bottles.filter((other) => other.id !== bottle.id && areTwins(bottle, other));

/**
 * {@link twinsOf} for asking about many bottles.
 * @template {Bottle} T
 * @param {T[]} bottles
 * @returns {(bottle: Bottling & {id: string}) => T[]}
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
