import { perRecord, perText } from '../common/memo.js';
import { compareText, fold } from '../common/text.js';

/** @import { Bottle, Status } from './bottle.js' */

/**
 * @typedef {object} CellarFilter
 * @property {string} query
 * @property {Status | null} [status]
 * @property {string | null} [region]
 * @property {boolean} [favorites]
 */

/** {@link fold} for a region, cask or distillery. */
export const foldLabel = perText(fold);

const searchText = perRecord(
  (/** @type {Bottle} */ { name, distillery, region, caskType }) =>
    `${fold(name)} ${foldLabel(distillery)} ${foldLabel(region)} ${foldLabel(caskType)}`,
);

/**
 * A test for folded text that holds every word of the query, in any order.
 * @param {string} query
 */
export function matchesWords(query) {
  const words = fold(query).split(' ');
  return (/** @type {string} */ folded) => words.every((word) => folded.includes(word));
}

/**
 * @param {Bottle[]} bottles
 * @param {CellarFilter} filter
 */
export function filterBottles(bottles, { query, status, region, favorites }) {
  const matches = matchesWords(query);
  const wantedRegion = fold(region);
  return bottles.filter(
    (bottle) =>
      (!status || bottle.status === status) &&
      (!favorites || bottle.favorite) &&
      (!wantedRegion || foldLabel(bottle.region) === wantedRegion) &&
      (!query || matches(searchText(bottle))),
  );
}

/**
 * The values that a field takes in the cellar, most used first, each in one spelling.
 * @param {Bottle[]} bottles
 * @param {'region' | 'caskType'} key
 */
export function valuesInUse(bottles, key) {
  /** @type {Map<string, {text: string, count: number}>} */
  const seen = new Map();
  for (const bottle of bottles) {
    const text = bottle[key];
    if (!text) continue;
    const entry = seen.get(foldLabel(text));
    if (entry) entry.count += 1;
    else seen.set(foldLabel(text), { text, count: 1 });
  }
  return [...seen.values()]
    .sort((a, b) => b.count - a.count || compareText(a.text, b.text))
    .map(({ text }) => text);
}
