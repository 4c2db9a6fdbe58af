import { perRecord, perText } from '../../common/memo.js';
import { compareText, fold } from '../../common/text.js';
import { searchForm, wordTests } from '../../common/words.js';
import { isInRegion, regionKey, regionNames, regionOf } from '../../whisky/regions.js';

/** @import { Bottle, Status } from '../../records/kinds/bottles.js' */

/**
 * @typedef {object} CellarFilter
 * @property {string} query
 * @property {Status | 'notEmpty' | 'sample' | null} [status] Only an owned bottle has one.
 * @property {string | null} [region]
 * @property {string | null} [location]
 * @property {Bottle['spiritType'] | null} [spirit]
 * @property {boolean} [favorites]
 */

/** {@link fold} for a region, cask, distillery or location. */
export const foldLabel = perText(fold);

/** The search form of a region: as it was typed, under its usual names, and as the Islands if it is one. */
export const regionSearchForm = perText((text) =>
  searchForm([text, ...regionNames(text), regionOf(text)].join('\n')),
);

/** @type {Record<string, string>} Where a spirit type is not simply searched by its name. */
const SPIRIT_WORDS = { whisky: 'whisky\nwhiskey', other: '' };

const repeatedSearchForm = perText(searchForm);

/** What a bottle's label says, for `matchesWords`. */
export const labelSearchForm = perRecord((/** @type {Bottle} */ bottle) =>
  [
    searchForm(bottle.name),
    repeatedSearchForm(bottle.distillery),
    regionSearchForm(bottle.region),
    repeatedSearchForm(bottle.caskType),
    bottle.ageYears,
    repeatedSearchForm(String(bottle.abv ?? '')),
    SPIRIT_WORDS[bottle.spiritType] ?? bottle.spiritType,
    repeatedSearchForm(bottle.style),
    repeatedSearchForm(bottle.batch),
    repeatedSearchForm(bottle.bottler),
    repeatedSearchForm(bottle.vintage),
  ].join('\n'),
);

/** Everything by which a bottle can be found. */
export const bottleSearchForm = perRecord((/** @type {Bottle} */ bottle) =>
  [
    labelSearchForm(bottle),
    repeatedSearchForm(bottle.location),
    repeatedSearchForm(bottle.cameFrom),
    bottle.sample ? 'sample' : '',
    searchForm(bottle.notes),
  ].join('\n'),
);

const PROOF = /(\d+(?:[.,]\d+)?)[ -]?(?:proof|pf)\b/i;

/**
 * The {@link wordTests} that a record of a given strength has to pass. A number is a proof only where
 * the query says so, as "101 proof" does, since a bare one is more often an age or a batch.
 * @type {(query: string) => (abv: number | null) => ReturnType<typeof wordTests>}
 */
export function testsByStrength(query) {
  const proof = Number(PROOF.exec(query)?.[1].replace(',', '.'));
  const [all, rest] = [query, query.replace(PROOF, ' ')].map(wordTests);
  return (abv) => (abv === proof / 2 ? rest : all);
}

/** @type {(query: string) => (form: string, abv: number | null) => boolean} */
export function matchesWordsOrProof(query) {
  const testsFor = testsByStrength(query);
  return (form, abv) => testsFor(abv).every((holds) => holds(form));
}

/** @type {(bottle: Bottle, wanted: CellarFilter['status']) => boolean} */
function hasStatus({ owned, status, sample }, wanted) {
  if (wanted === 'sample') return owned && sample;
  return owned && (wanted === 'notEmpty' ? status !== 'empty' : status === wanted);
}

/**
 * @template {Bottle} T
 * @param {T[]} bottles
 * @param {CellarFilter} filter
 */
export function filterBottles(bottles, { query, status, region, location, spirit, favorites }) {
  const matches = matchesWordsOrProof(query);
  const wantedLocation = fold(location);
  /** @param {T} bottle */
  const isFound = (bottle) =>
    matches(bottleSearchForm(bottle), bottle.abv) ||
    (bottle.region !== null && isInRegion(bottle.region, query));
  return bottles.filter(
    (bottle) =>
      (!status || hasStatus(bottle, status)) &&
      (!favorites || bottle.favorite) &&
      (!spirit || bottle.spiritType === spirit) &&
      (!location || foldLabel(bottle.location) === wantedLocation) &&
      (!region || isInRegion(bottle.region, region)) &&
      (!query || isFound(bottle)),
  );
}

/** What two values of a field share if they are one value. Oloroso and PX stay two casks here. */
export const VALUE_KEYS = {
  region: regionKey,
  caskType: foldLabel,
  style: foldLabel,
  location: foldLabel,
  cameFrom: foldLabel,
};

/**
 * The values that a field takes in the cellar, most used first, each in one spelling.
 * @param {Bottle[]} bottles
 * @param {keyof typeof VALUE_KEYS} key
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

/**
 * The regions that can be filtered by: those in use, and the Islands if any lies there.
 * @param {Bottle[]} bottles
 */
export function regionsInUse(bottles) {
  const named = valuesInUse(bottles, 'region').flatMap((name) => [regionOf(name) ?? name, name]);
  return named.filter(
    (name, at) => named.findIndex((other) => regionKey(other) === regionKey(name)) === at,
  );
}
