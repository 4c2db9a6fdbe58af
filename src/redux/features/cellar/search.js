import { perRecord, perText } from '../../common/memo.js';
import { compareText, fold } from '../../common/text.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { regionKey, regionNames } from '../../whisky/regions.js';

/** @import { Bottle, Status } from '../../records/kinds/bottles.js' */

/**
 * @typedef {object} CellarFilter
 * @property {string} query
 * @property {Status | 'notEmpty' | null} [status] Only an owned bottle has one.
 * @property {string | null} [region]
 * @property {boolean} [favorites]
 */

/** {@link fold} for a region, cask or distillery. */
export const foldLabel = perText(fold);

/** The search form of a region: as it was typed, and under its usual names. */
export const regionSearchForm = perText((text) =>
  searchForm([text, ...regionNames(text)].join('\n')),
);

/** @type {Record<string, string>} Where a spirit type is not simply searched by its name. */
const SPIRIT_WORDS = { whisky: 'whisky\nwhiskey', other: '' };

const labelSearchForm = perText(searchForm);

/** Everything by which a bottle can be found, for `matchesWords`. */
const bottleSearchForm = perRecord((/** @type {Bottle} */ bottle) =>
  [
    searchForm(bottle.name),
    labelSearchForm(bottle.distillery),
    regionSearchForm(bottle.region),
    labelSearchForm(bottle.caskType),
    bottle.ageYears,
    SPIRIT_WORDS[bottle.spiritType] ?? bottle.spiritType,
    labelSearchForm(bottle.bottler),
    labelSearchForm(bottle.vintage),
    labelSearchForm(bottle.location),
    searchForm(bottle.notes),
  ].join('\n'),
);

/** @type {(bottle: Bottle, wanted: Status | 'notEmpty') => boolean} */
const hasStatus = ({ owned, status }, wanted) =>
  owned && (wanted === 'notEmpty' ? status !== 'empty' : status === wanted);

/**
 * @template {Bottle} T
 * @param {T[]} bottles
 * @param {CellarFilter} filter
 */
export function filterBottles(bottles, { query, status, region, favorites }) {
  const matches = matchesWords(query);
  const wantedRegion = regionKey(region ?? null);
  const queriedRegion = regionKey(query);
  /** @param {T} bottle */
  const isFound = (bottle) =>
    matches(bottleSearchForm(bottle)) ||
    (queriedRegion !== '' && regionKey(bottle.region) === queriedRegion);
  return bottles.filter(
    (bottle) =>
      (!status || hasStatus(bottle, status)) &&
      (!favorites || bottle.favorite) &&
      (!wantedRegion || regionKey(bottle.region) === wantedRegion) &&
      (!query || isFound(bottle)),
  );
}

/** What two values of a field share if they are one value. Oloroso and PX stay two casks here. */
export const VALUE_KEYS = { region: regionKey, caskType: foldLabel };

/**
 * The values that a field takes in the cellar, most used first, each in one spelling.
 * @param {Bottle[]} bottles
 * @param {'region' | 'caskType'} key
 */
export function valuesInUse(bottles, key) {
  const keyOf = VALUE_KEYS[key];
  /** @type {Map<string, {text: string, count: number}>} */
  const seen = new Map();
  for (const bottle of bottles) {
    const text = bottle[key];
    if (!text) continue;
    const entry = seen.get(keyOf(text));
    if (entry) entry.count += 1;
    else seen.set(keyOf(text), { text, count: 1 });
  }
  return [...seen.values()]
    .sort((a, b) => b.count - a.count || compareText(a.text, b.text))
    .map(({ text }) => text);
}
