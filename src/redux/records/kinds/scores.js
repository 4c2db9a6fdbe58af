import { memoizeList } from '../../common/memo.js';
import { isLine, isWithin } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { defineKind } from '../base/defineKind.js';
import { mergeRecords } from '../base/stamps.js';
import { hasAnswers, NO_ANSWERS } from '../round/questions.js';
import { TASTING_LIMITS } from './tastings.js';

// What guests say of an evening's pours. None of it is ever the owner's opinion.

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */
/** @import { Answers } from '../round/questions.js' */

/**
 * One guest's score for one pour. `pour` is the bottle's id or, in a blind round, the glass's letter.
 * A score that was cleared is null.
 * @typedef {Stored & {flightId: string, personId: string, pour: string, rating: number | null}} Score
 */

/**
 * One guest's guesses for the glass of a blind round that has the letter `pour`.
 * @typedef {Stored & Answers & {flightId: string, personId: string, pour: string}} GuestGuess
 */

/** @typedef {Pick<Score, 'flightId' | 'personId' | 'pour'>} Seat */

/** @type {(seat: Seat) => string} The same on every device, so that nothing is counted twice. */
export const seatId = ({ flightId, personId, pour }) => `${flightId}-${personId}-${pour}`;

/** @param {any} seat */
const hasSeat = ({ flightId, personId, pour }) => [flightId, personId, pour].every(isLine);

const NO_SEAT = { flightId: '', personId: '', pour: '' };

const SEAT_LINKS = {
  flightId: { to: 'flights', isPart: () => true },
  personId: { to: 'people', isPart: () => true },
};

/**
 * Once two people or two drams are joined, one seat may have two records. They show as one, with the
 * later of each answer.
 * @type {(kind: any, records: (Stored & Seat)[]) => any[]}
 */
function oneForEachSeat(kind, records) {
  if (records.every((record) => record.id === seatId(record))) return records;
  /** @type {Map<string, Stored & Seat>} */
  const bySeat = new Map();
  for (const record of records) {
    const first = bySeat.get(seatId(record));
    bySeat.set(seatId(record), first ? mergeRecords(kind, first, record) : record);
  }
  return [...bySeat.values()];
}

/**
 * A kind that has one record for each seat.
 * @template {Stored & Seat} T
 * @param {Omit<KindDefinition<T>, 'order'>} definition
 */
function defineSeated(definition) {
  const shown = memoizeList(oneForEachSeat);
  return defineKind({
    ...definition,
    order: (a, b) => compareText(a.id, b.id),
    sharedId: seatId,
    derive: (records) => shown(definition, records),
  });
}

export const scores = defineSeated(
  /** @type {Omit<KindDefinition<Score>, 'order'>} */ ({
    prefix: 'score:',
    noun: 'guest’s score',
    defaults: { ...NO_SEAT, rating: null },
    hasShape: (score) =>
      hasSeat(score) && (score.rating === null || isWithin(score.rating, TASTING_LIMITS.rating)),
    links: { ...SEAT_LINKS, pour: { to: 'bottles' } },
  }),
);

export const guestGuesses = defineSeated(
  /** @type {Omit<KindDefinition<GuestGuess>, 'order'>} */ ({
    prefix: 'guestGuess:',
    noun: 'guest’s guess',
    defaults: { ...NO_SEAT, ...NO_ANSWERS },
    hasShape: (guess) => hasSeat(guess) && hasAnswers(guess),
    links: { ...SEAT_LINKS, guessBottleId: { to: 'bottles' } },
  }),
);

/** @type {(seat: Seat, rating: number | null) => ReturnType<typeof scores.added>} */
export const scoreChanged = (seat, rating) =>
  scores.added({ id: seatId(seat), ...seat, rating }, { base: seat });

/** @type {(seat: Seat, answers: Partial<Answers>) => ReturnType<typeof guestGuesses.added>} */
export const guestGuessChanged = (seat, answers) =>
  guestGuesses.added({ id: seatId(seat), ...seat, ...answers }, { base: seat });
