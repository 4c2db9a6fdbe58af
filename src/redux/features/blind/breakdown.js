import { guessInWords, QUESTIONS } from '../../records/round/questions.js';
import { ageInWords } from '../../whisky/label.js';

/** @import { QuestionId, Truth } from '../../records/round/questions.js' */
/** @import { Result } from '../../records/round/score.js' */

/** @type {Record<QuestionId, (truth: Truth) => string | null>} */
const TRUTHS = {
  region: ({ region }) => region,
  cask: ({ caskType }) => caskType,
  abv: ({ abv }) => (abv === null ? null : `${abv}%`),
  age: ageInWords,
  bottle: ({ name }) => name,
};

/**
 * A revealed glass in words: truth, guess and points for each question.
 * @param {Result} result
 */
export const breakdownOf = (result) =>
  QUESTIONS.map(({ id, title, field }) => ({
    title,
    truth: TRUTHS[id](result.truth) || 'unknown',
    guess:
      id === 'bottle' && result[field]
        ? (result.guessBottleName ?? 'a deleted bottle')
        : guessInWords(field, result[field]),
    points: result.marks[id],
  }));
