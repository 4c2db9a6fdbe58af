import { isLine, isLineOrNull, isListOf } from '../../common/shapes.js';
import { isFacts } from './facts.js';
import { hasAnswers, POINTS, QUESTIONS } from './questions.js';

/** @import { Answers, QuestionId, Truth } from './questions.js' */

/** @typedef {Record<QuestionId, number | null>} Marks Null where the fact was unknown. */

/**
 * One glass as the reveal fixed it.
 * @typedef {Answers & {guessBottleName: string | null, truth: Truth, marks: Marks}} Result
 */

/**
 * @param {Answers} answers
 * @param {Truth} truth
 */
export const marksFor = (answers, truth) =>
  /** @type {Marks} */ (
    Object.fromEntries(
      QUESTIONS.map(({ id, field, isKnown, isRight }) => {
        const guess = answers[field];
        if (!isKnown(truth)) return [id, null];
        return [id, guess !== null && isRight(guess, truth) ? POINTS : 0];
      }),
    )
  );

/**
 * The points of some glasses, of the most that they could give.
 * @param {{marks: Marks}[]} results At least one.
 */
export function scoreOf(results) {
  let points = 0;
  let most = 0;
  for (const { marks } of results) {
    for (const { id } of QUESTIONS) {
      points += marks[id] ?? 0;
      most += marks[id] === null ? 0 : POINTS;
    }
  }
  return { points, most, percent: Math.round((100 * points) / most) };
}

/** @param {any} result */
export const isResult = (result) =>
  hasAnswers(result) &&
  isLineOrNull(result.guessBottleName) &&
  isFacts(result.truth) &&
  isListOf(result.truth.twinIds, isLine) &&
  QUESTIONS.every(({ id }) => [null, 0, POINTS].includes(result.marks?.[id])) &&
  result.marks.bottle !== null;
