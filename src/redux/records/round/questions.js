import { perRecord } from '../../common/memo.js';
import { isLineOrNull } from '../../common/shapes.js';
import { CASK_FAMILIES, readCask } from '../../whisky/casks.js';
import { ABV_BANDS, abvBandOf, AGE_BANDS, ageBandOf, isAgeKnown } from '../../whisky/label.js';
import { isInRegion, regionKey } from '../../whisky/regions.js';
import { inStrengthUnit } from '../../whisky/strengthWords.js';

/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { Facts } from './facts.js' */

export const POINTS = 2;

/** @type {Record<string, Record<string, string> | undefined>} */
const BANDS = { guessAbvBand: ABV_BANDS, guessAgeBand: AGE_BANDS };

/**
 * A guess as the user gave it, whatever id stands for it.
 * @type {(field: string, guess: string | null, unit?: StrengthUnit) => string | null}
 */
export function guessInWords(field, guess, unit = 'abv') {
  const words = guess && (BANDS[field]?.[guess] ?? guess);
  return words && field === 'guessAbvBand' ? inStrengthUnit(words, unit) : words;
}

/** @typedef {'region' | 'cask' | 'abv' | 'age' | 'bottle'} QuestionId */

/**
 * What was guessed of one glass. A guess that was left out is null.
 * @typedef {Record<`guess${'Region' | 'Cask' | 'AbvBand' | 'AgeBand' | 'BottleId'}`, string | null>} Answers
 */

/** @typedef {Facts & {twinIds: string[]}} Truth What was in a glass. */

/**
 * @typedef {object} Question
 * @property {QuestionId} id
 * @property {string} title
 * @property {keyof Answers} field
 * @property {(facts: Facts) => boolean} isKnown An unknown fact is not scored.
 * @property {(guess: string, truth: Truth) => boolean} isRight
 */

/** @type {Question[]} In the order in which they are asked. */
export const QUESTIONS = [
  {
    id: 'region',
    title: 'Region',
    field: 'guessRegion',
    isKnown: ({ region }) => regionKey(region) !== '',
    isRight: (guess, { region }) => isInRegion(region, guess),
  },
  {
    id: 'cask',
    title: 'Cask',
    field: 'guessCask',
    isKnown: ({ caskType }) => readCask(caskType).families.length > 0,
    isRight: (guess, { caskType }) => readCask(caskType).families.includes(guess),
  },
  {
    id: 'abv',
    title: 'ABV',
    field: 'guessAbvBand',
    isKnown: ({ abv }) => abv !== null,
    isRight: (guess, { abv }) => abv !== null && guess === abvBandOf(abv),
  },
  {
    id: 'age',
    title: 'Age',
    field: 'guessAgeBand',
    isKnown: isAgeKnown,
    isRight: (guess, { ageYears }) => guess === ageBandOf(ageYears),
  },
  {
    id: 'bottle',
    title: 'Bottle',
    field: 'guessBottleId',
    isKnown: () => true,
    isRight: (guess, { id, twinIds }) => guess === id || twinIds.includes(guess),
  },
];

/** @type {Answers} */
export const NO_ANSWERS = {
  guessRegion: null,
  guessCask: null,
  guessAbvBand: null,
  guessAgeBand: null,
  guessBottleId: null,
};

/** @param {any} answers */
export const hasAnswers = (answers) =>
  isLineOrNull(answers?.guessRegion) &&
  [null, ...CASK_FAMILIES].includes(answers.guessCask) &&
  [null, ...Object.keys(ABV_BANDS)].includes(answers.guessAbvBand) &&
  [null, ...Object.keys(AGE_BANDS)].includes(answers.guessAgeBand) &&
  isLineOrNull(answers.guessBottleId);

/** @type {(record: Answers) => Answers} Without the record's other fields. */
export const answersIn = perRecord(
  (record) =>
    /** @type {Answers} */ (
      Object.fromEntries(QUESTIONS.map(({ field }) => [field, record[field]]))
    ),
);

/** @param {Answers} answers */
export const countAnswered = (answers) =>
  QUESTIONS.filter(({ field }) => answers[field] !== null).length;

/** @param {Answers} answers */
export const isBegun = (answers) => countAnswered(answers) > 0;

/** @param {Facts} facts */
export const unknownsOf = (facts) => QUESTIONS.filter(({ isKnown }) => !isKnown(facts));
