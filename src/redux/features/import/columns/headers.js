import { perText } from '../../../common/memo.js';
import { fold } from '../../../common/text.js';
import { SHEET_FIELDS } from './fields.js';

/** @import { Format } from './fields.js' */

/**
 * One way to read a header.
 * @typedef {object} Meaning
 * @property {string} field
 * @property {boolean} isWhole The header says nothing else.
 * @property {boolean} needsValues It holds only if the values fit.
 * @property {number} order The place of its phrase among the field's.
 */

const LONGEST_HEADER = 60;
const FILLER =
  /^(\d+|s|my|the|in|out|of|to|ml|cl|l|oz|lit(er|re)s?|pct|percent|years|yrs|eur|usd|gbp|chf)$/;

/** Headers that have a field's word in them, and yet are not that field. */
const NO_FIELD = [
  // What others think of it
  /\b(community|average|avg|mean|median|critics?|meta|experts?|public|stdev|rank|wb|whiskybase)\b/,
  // Any price but that of one bottle, as paid
  /\b(retail|msrp|rrp|market|auction|value|current price|total (cost|price|paid))\b/,
  /\b(per|price|cost) (\d+ )?(oz|ounce|ml|cl|l|lit(er|re)|dram|pour|point)\b/,
  // Where it was bought
  /\b(shop|store|retailer|(purchased?|bought) (location|place|from|where))\b/,
  /\b(where|place|location)( of)? (purchased?|bought)\b/,
  // Other days
  /\b((date|year) (bottled|released|finished|emptied|killed)|updated|modified)\b/,
  /\b(bottled|bottling|released?|finish(ed)?|kill(ed)?|empty|emptied) (date|year|on)\b/,
  /\b(url|link|image|photo|owner|mash ?bill)\b/,
];

/** These go with any other word, as in "Distillery name" and "Nose notes". */
const GENERAL = ['name', 'notes', 'comment', 'date', 'spiritType', 'location', 'place'];

const PHRASES = Object.entries(SHEET_FIELDS).flatMap(([field, { phrases }]) =>
  phrases.map((phrase, order) => {
    const words = phrase.replace(/[=?]/g, '').split(' ');
    const marks = { mustBeWhole: phrase.includes('='), isWeak: phrase.includes('?') };
    return { field, order, words, key: words.join(''), ...marks };
  }),
);

/** @param {string} header */
export const keyOf = (header) => fold(header.slice(0, LONGEST_HEADER)).replace(/[^a-z\d]/g, '');

/** @param {string} header */
const plainOf = (header) =>
  fold(header.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/#/g, ' number ');

/** @type {(plain: string) => string[]} */
const wordsIn = (plain) => plain.match(/[a-z]+|\d+/g) ?? [];

/** @param {string} header */
export const wordsOfHeader = (header) => wordsIn(plainOf(header.slice(0, LONGEST_HEADER)));

/** @param {string} header */
export function meansNoField(header) {
  const words = wordsOfHeader(header).join(' ');
  return NO_FIELD.some((pattern) => pattern.test(words));
}

/** @type {(field: string) => Meaning[]} */
const surely = (field) => [{ field, isWhole: true, needsValues: false, order: 0 }];

/**
 * What a header may mean, the likeliest first: the whole header, the longer phrase, the narrower
 * field, and then the later word, since "Distillery region" is a region.
 * @type {(header: string) => Meaning[]}
 */
export const meaningsOf = perText((header) => {
  if (!header || header.length > LONGEST_HEADER || meansNoField(header)) return [];
  const plain = plainOf(header);
  if (/^[^a-z\d]*(vol(ume)?)?[^a-z\d]*$/.test(plain) && plain.includes('%')) return surely('abv');
  if (/^(strength|alc\w*|abv)\W+proof\W*$/.test(plain)) return surely('proof');

  const words = wordsIn(plain);
  const bare = wordsIn(plain.replace(/[([].*?[)\]]/g, ' ')).filter((word) => !FILLER.test(word));
  const joined = bare.join('');
  const keys = [words.join(''), joined, joined.replace(/(ml|pct|years)$/, '')];
  // "12 years" and "70 cl" are values, whatever is left of them without their numbers.
  if (!joined && !/^\d/.test(plain)) keys.push(words.filter((word) => word !== 'my').join(''));

  return PHRASES.flatMap(({ field, order, words: needed, key, mustBeWhole, isWeak }) => {
    const isThere = needed.every((word) => words.includes(word));
    const isShuffled = needed.length === bare.length && needed.every((word) => bare.includes(word));
    const isWhole = keys.includes(key) || isShuffled;
    if (!isWhole && (mustBeWhole || !isThere)) return [];
    const rank = [+isWhole, needed.length, +!GENERAL.includes(field), words.indexOf(needed[0])];
    return { field, order, isWhole, needsValues: isWeak || !isWhole, rank };
  }).sort((a, b) => byRank(a.rank, b.rank));
});

/** @type {(a: number[], b: number[]) => number} The higher first, by the first figure that differs. */
export const byRank = (a, b) => b.map((figure, at) => figure - a[at]).find(Boolean) ?? 0;

const WHISKYBASE_ONLY =
  /^(collectionid|sammlungsid|bottlingserie|abfullserie|averageshopprice|mittlererpreis|currencywhisky|wahrungwhisky)$/;

/** @type {(headers: string[]) => Format} */
export function formatOf(headers) {
  const keys = headers.map(keyOf);
  /** @param {string[]} names */
  const hasMostOf = (...names) => names.filter((name) => keys.includes(name)).length >= 4;
  if (hasMostOf('flightid', 'flightname', 'personid', 'personname', 'glass')) return 'scores';
  if (hasMostOf('id', 'bottleid', 'bottlenamesnapshot', 'waterml', 'flightid')) return 'tastings';
  if (hasMostOf('id', 'spirittype', 'levelpct', 'createdat', 'updatedat')) return 'bottles';
  return keys.filter((key) => WHISKYBASE_ONLY.test(key)).length >= 2 ? 'whiskybase' : 'sheet';
}

/** @param {Format} format */
export const isOwnFormat = (format) => format !== 'sheet' && format !== 'whiskybase';
