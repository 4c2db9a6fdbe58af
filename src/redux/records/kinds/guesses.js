import { isLine, isLineOrNull, isWhole } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { lettersOf, MOST_POURS } from '../../whisky/flights.js';
import { defineKind } from '../base/defineKind.js';
import { hasAnswers, NO_ANSWERS, POINTS, QUESTIONS } from '../round/questions.js';

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */
/** @import { Answers } from '../round/questions.js' */

/**
 * The guesses for one glass of a blind round. `actualBottleId` and `points` are null until the reveal.
 * @typedef {Stored & Answers
 *   & {flightId: string, label: string, actualBottleId: string | null, points: number | null}} BlindGuess
 */

const LABELS = lettersOf(MOST_POURS);

export const guesses = defineKind(
  /** @type {KindDefinition<BlindGuess>} */ ({
    prefix: 'guess:',
    noun: 'blind guess',
    defaults: { flightId: '', label: 'A', actualBottleId: null, ...NO_ANSWERS, points: null },
    hasShape: (guess) =>
      isLine(guess.flightId) &&
      LABELS.includes(guess.label) &&
      isLineOrNull(guess.actualBottleId) &&
      hasAnswers(guess) &&
      (guess.points === null || isWhole(guess.points, { min: 0, max: POINTS * QUESTIONS.length })),
    order: (a, b) => compareText(a.id, b.id),
    links: {
      flightId: { to: 'flights', isPart: () => true },
      guessBottleId: { to: 'bottles' },
      actualBottleId: { to: 'bottles' },
    },
    groups: { result: ['actualBottleId', 'points'] },
  }),
);

/**
 * Sets some fields of a glass's guesses. Its id follows from the glass, so there is never a second
 * record, even after a restore.
 * @param {string} flightId
 * @param {string} label
 * @param {Partial<Answers & Pick<BlindGuess, 'actualBottleId' | 'points'>>} fields
 */
export const guessChanged = (flightId, label, fields) =>
  guesses.added(
    { id: `${flightId}-${label}`, flightId, label, ...fields },
    { base: { flightId, label } },
  );
