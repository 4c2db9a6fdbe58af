import { defineKind } from '../common/defineKind.js';
import { removeRecords } from '../common/records.js';
import { isLine, isLineOrNull, isWhole } from '../common/shapes.js';
import { compareText } from '../common/text.js';
import { flightDeleted } from '../flights/kind.js';

/** @import { KindDefinition } from '../common/defineKind.js' */

/**
 * The guesses for one glass of a blind round. A guess that was left out is null.
 * @typedef {object} BlindGuess
 * @property {string} id
 * @property {string} flightId
 * @property {string} label
 * @property {string | null} actualBottleId Null until the reveal, as `points` is.
 * @property {string | null} guessRegion
 * @property {string | null} guessCask
 * @property {string | null} guessAbvBand
 * @property {string | null} guessAgeBand
 * @property {string | null} guessBottleId
 * @property {number | null} points
 * @property {string} updatedAt
 */

export const guesses = defineKind(
  /** @type {KindDefinition<BlindGuess>} */ ({
    prefix: 'guess:',
    noun: 'blind guess',
    defaults: {
      flightId: '',
      label: 'A',
      actualBottleId: null,
      guessRegion: null,
      guessCask: null,
      guessAbvBand: null,
      guessAgeBand: null,
      guessBottleId: null,
      points: null,
    },
    hasShape: (guess) =>
      isLine(guess.flightId) &&
      isLine(guess.label) &&
      [
        guess.actualBottleId,
        guess.guessRegion,
        guess.guessCask,
        guess.guessAbvBand,
        guess.guessAgeBand,
        guess.guessBottleId,
      ].every(isLineOrNull) &&
      (guess.points === null || isWhole(guess.points, { min: 0, max: 10 })),
    order: (a, b) => compareText(a.id, b.id),
    answer: (records, action) =>
      flightDeleted.match(action)
        ? removeRecords(records, ({ flightId }) => flightId === action.payload)
        : records,
  }),
);
