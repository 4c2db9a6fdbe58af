import { compareText, fold, listWords } from '../../common/text.js';
import { round } from '../../common/volume.js';
import { guessInWords, POINTS, QUESTIONS } from '../../records/round/questions.js';
import { meanOf } from '../../records/selectors/tastings.js';
import { readCask } from '../../whisky/casks.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { abvBandOf, ageBandOf } from '../../whisky/label.js';
import { regionKey } from '../../whisky/regions.js';

/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { Question, QuestionId } from '../../records/round/questions.js' */
/** @import { Result } from '../../records/round/score.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */

/**
 * A wrong guess in words, with the latest glass in which it was made.
 * @typedef {{id: string, truth: string, guess: string, times: number, question: Question, example: Result}} MixUp
 */

const MOST_MIX_UPS = 5;

/**
 * How often each kind of guess earned its points, of the glasses in which it was scored.
 * @param {Result[]} results
 */
export const accuracyOf = (results) =>
  QUESTIONS.flatMap(({ id, title }) => {
    const scored = results.filter(({ marks }) => marks[id] !== null).length;
    const right = results.filter(({ marks }) => marks[id] === POINTS).length;
    return scored ? [{ title, right, scored, percent: Math.round((100 * right) / scored) }] : [];
  });

/** @type {(band: string | null, unit: StrengthUnit) => string | null} */
const strength = (band, unit) => guessInWords('guessAbvBand', band, unit)?.toLowerCase() ?? null;

/** @param {string | null} band */
function age(band) {
  const title = guessInWords('guessAgeBand', band);
  return title && band !== 'nas' ? `age ${title.toLowerCase()}` : title;
}

/** @type {(result: Result, results: Result[], unit: StrengthUnit) => (string | null)[]} */
function bottleNames({ truth, guessBottleId, guessBottleName }, results, unit) {
  if (!guessBottleId || fold(guessBottleName) !== fold(truth.name)) {
    return [truth.name, guessBottleName];
  }
  const poured = results.find((other) => other.truth.id === guessBottleId)?.truth;
  const pair = [truth, { ...poured, id: guessBottleId, name: truth.name }];
  return pair.map(distinctNames(pair, unit));
}

/** @type {Record<QuestionId, (result: Result, results: Result[], unit: StrengthUnit) => (string | null)[]>} Truth and guess, within a sentence. */
const WORDS = {
  region: ({ truth, guessRegion }) => [truth.region, guessRegion],
  cask: ({ truth, guessCask }) => [listWords(readCask(truth.caskType).families), guessCask],
  abv: ({ truth, guessAbvBand }, _, unit) =>
    [abvBandOf(Number(truth.abv)), guessAbvBand].map((band) => strength(band, unit)),
  age: ({ truth, guessAgeBand }) => [ageBandOf(truth.ageYears), guessAgeBand].map(age),
  bottle: bottleNames,
};

/**
 * The commonest wrong guesses. Spellings of one region count together.
 * @param {Result[]} results Newest first, which settles ties.
 * @param {StrengthUnit} [unit]
 */
export function mixUpsOf(results, unit = 'abv') {
  /** @type {Map<string, MixUp>} */
  const found = new Map();
  for (const question of QUESTIONS) {
    const keyOf = question.id === 'region' ? regionKey : fold;
    for (const result of results) {
      if (result.marks[question.id] !== 0) continue;
      const [truth, guess] = WORDS[question.id](result, results, unit);
      if (!truth || !guess) continue;
      const id = [question.id, keyOf(truth), keyOf(guess)].join('\n');
      const mixUp = found.get(id);
      if (mixUp) mixUp.times += 1;
      else found.set(id, { id, truth, guess, times: 1, question, example: result });
    }
  }
  return [...found.values()].sort((a, b) => b.times - a.times).slice(0, MOST_MIX_UPS);
}

/** @param {MixUp} mixUp */
export const mixUpText = ({ truth, guess, times }) =>
  `${truth} taken for ${guess}, ${times === 1 ? 'once' : `${times} times`}`;

/**
 * The bottles that have been rated both blind and openly, widest gap first. Twins count as one.
 * @param {Tasting[]} tastings
 * @param {Result[]} results
 */
export function blindAgainstOpen(tastings, results) {
  /** @type {Map<string, string>} */
  const bottlingOf = new Map();
  for (const { truth } of results) {
    const ids = [truth.id, ...truth.twinIds];
    const bottling = ids.map((id) => bottlingOf.get(id)).find(Boolean) ?? truth.id;
    for (const id of ids) bottlingOf.set(id, bottling);
  }

  /** @type {Map<string, {name: string} & Record<'blind' | 'open', {sum: number, count: number}>>} */
  const rated = new Map();
  const tally = (/** @type {Tasting} */ { bottleId, bottleNameSnapshot: name, blind, rating }) => {
    if (!bottleId) return;
    const id = bottlingOf.get(bottleId) ?? bottleId;
    if (blind && !rated.has(id)) {
      rated.set(id, { name, blind: { sum: 0, count: 0 }, open: { sum: 0, count: 0 } });
    }
    const ratings = rated.get(id)?.[blind ? 'blind' : 'open'];
    if (!ratings) return;
    ratings.sum += rating;
    ratings.count += 1;
  };
  for (const tasting of tastings) if (tasting.blind) tally(tasting);
  if (rated.size) for (const tasting of tastings) if (!tasting.blind) tally(tasting);

  const bottles = [...rated]
    .filter(([, { open }]) => open.count)
    .map(([id, ratings]) => {
      const [blind, open] = [meanOf(ratings.blind), meanOf(ratings.open)];
      return { id, name: ratings.name, blind, open, gap: round(blind - open, 1) };
    })
    .sort((a, b) => Math.abs(b.gap) - Math.abs(a.gap) || compareText(a.id, b.id));
  const sum = bottles.reduce((total, { gap }) => total + gap, 0);
  return { bottles, meanGap: bottles.length ? round(sum / bottles.length, 1) : 0 };
}
