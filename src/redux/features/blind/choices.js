import { addTo, byName } from '../../common/collections.js';
import { perRecord } from '../../common/memo.js';
import { capitalize, compareText, fold } from '../../common/text.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { unsaidDistillery } from '../../records/round/facts.js';
import { lineupToday } from '../../records/round/round.js';
import { CASK_FAMILIES } from '../../whisky/casks.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { ABV_BANDS, AGE_BANDS } from '../../whisky/label.js';
import { COMMON_REGIONS, regionKey } from '../../whisky/regions.js';
import { inStrengthUnit } from '../../whisky/strengthWords.js';
import { areTwins, bottlingKey } from '../../whisky/twins.js';

// What a glass can be guessed to be. Nothing here reads a round's key.

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Facts } from '../../records/round/facts.js' */
/** @import { QuestionId } from '../../records/round/questions.js' */
/** @import { Round } from '../../records/round/round.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */

/** @typedef {{id: string, title: string, distillery?: string | null}} Option Its id is what a guess stores. */

/** @type {(values: readonly string[]) => Option[]} */
const optionsOf = (values) => values.map((id) => ({ id, title: capitalize(id) }));

/** @type {(bands: Record<string, string>) => Option[]} */
const bandOptions = (bands) => Object.entries(bands).map(([id, title]) => ({ id, title }));

/**
 * The common regions, then the others in alphabetical order, each meaning once.
 * @param {Facts[]} bottles
 */
function regionsOf(bottles) {
  const seen = new Set(['', ...COMMON_REGIONS.map(regionKey)]);
  const others = [...new Set(bottles.map(({ region }) => region ?? ''))]
    .sort((a, b) => compareText(fold(a), fold(b)) || compareText(a, b))
    .filter((region) => !seen.has(regionKey(region)) && seen.add(regionKey(region)));
  return [...COMMON_REGIONS, ...others];
}

/**
 * One option for each bottling, named so that no two read alike.
 * @type {(bottles: Facts[], unit?: StrengthUnit) => Option[]}
 */
function bottleOptions(bottles, unit) {
  /** @type {Map<string, Facts[]>} */
  const namesakes = new Map();
  for (const bottle of bottles.slice().sort(byName)) {
    const key = bottlingKey(bottle);
    if (!namesakes.get(key)?.some((other) => areTwins(other, bottle)))
      addTo(namesakes, key, bottle);
  }
  return [...namesakes.values()].flatMap((bottlings) => {
    // Nearly all of a large cellar's names are there once.
    const nameOf = bottlings.length > 1 ? distinctNames(bottlings, unit) : null;
    return bottlings.map((bottle) => ({
      id: bottle.id,
      title: nameOf?.(bottle) ?? bottle.name,
      distillery: unsaidDistillery(bottle),
    }));
  });
}

/**
 * @param {Round} round
 * @param {Bottle[]} cellar
 * @param {Map<string, Bottle>} bottlesById
 * @param {StrengthUnit} unit
 * @returns {Record<QuestionId, Option[]>}
 */
export function choicesFor(round, cellar, bottlesById, unit) {
  const lineup = lineupToday(round, bottlesById);
  const gone = round.deleted.filter(({ id }) => !bottlesById.has(id));
  // A surprise names no bottle for being in the lineup, not even an erased one.
  const known = [...gone, ...(round.surprise ? [] : lineup), ...cellar];
  const all = [...new Map(known.map((one) => [one.id, one])).values()];
  return {
    region: optionsOf(regionsOf(all)),
    cask: optionsOf(CASK_FAMILIES),
    abv: bandOptions(ABV_BANDS).map(({ id, title }) => ({
      id,
      title: inStrengthUnit(title, unit),
    })),
    age: bandOptions(AGE_BANDS),
    bottle: bottleOptions(round.surprise ? all : lineup, unit),
  };
}

/**
 * The option that stands for a guess. A region is found by its meaning, and stays on show even if
 * the bottle that brought it has been edited since.
 * @param {QuestionId} question
 * @param {Option[]} options
 * @param {string | null} guess
 * @returns {Option | null}
 */
export function optionFor(question, options, guess) {
  if (guess === null) return null;
  if (question !== 'region') return options.find(({ id }) => id === guess) ?? null;
  return options.find(({ id }) => regionKey(id) === regionKey(guess)) ?? optionsOf([guess])[0];
}

const searchFormOf = perRecord((/** @type {Option} */ { title, distillery }) =>
  searchForm(`${title} ${distillery ?? ''}`),
);

/**
 * @param {Option[]} options
 * @param {string} query
 */
export function filterOptions(options, query) {
  if (!query) return options;
  const matches = matchesWords(query);
  return options.filter((option) => matches(searchFormOf(option)));
}
