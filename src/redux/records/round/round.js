import { findRecord } from '../../common/collections.js';
import { isFlag, isLineOrNull, isListOf, isWhole } from '../../common/shapes.js';
import { FEWEST_POURS, lettersOf, MOST_POURS } from '../../whisky/flights.js';
import { factsOf, isFacts } from './facts.js';
import { isBegun } from './questions.js';
import { isResult } from './score.js';

/** @import { Bottle } from '../kinds/bottles.js' */
/** @import { Flight } from '../kinds/flights.js' */
/** @import { Facts } from './facts.js' */
/** @import { Result } from './score.js' */

/** A host pours for the guests, knows the key, and so doesn't play. */
export const WAYS_TO_POUR = /** @type {const} */ (['helper', 'solo', 'host']);

/** Only a round on one's own is ever locked, and only a reveal glass by glass takes time. */
export const STAGES = /** @type {const} */ ([
  'pouring',
  'guessing',
  'locked',
  'revealing',
  'revealed',
]);

/**
 * What a blind flight has beyond the others. Until the reveal, `key` is the only field of any
 * record that says which bottle is in which glass.
 * @typedef {object} Round
 * @property {typeof WAYS_TO_POUR[number]} way
 * @property {boolean} surprise The app chose the bottles, so the lineup is a secret too.
 * @property {typeof STAGES[number]} stage
 * @property {Facts[]} lineup In name order at set-up. On one's own, glass 1 holds the first.
 * @property {(number | null)[]} key For each letter, its index in `lineup`. On one's own it is
 *   null until the glass has been lifted.
 * @property {Facts[]} deleted The bottles that could be guessed and have been deleted since set-up.
 *   It is derived, on top of those that format 2 stored.
 * @property {Result[]} results One for each letter, from the reveal on.
 * @property {number} [shown] While it is revealing, how many glasses have been named.
 * @property {string} [planId] The plan that it was poured from, and has finished.
 */

/** @typedef {Flight & {round: Round}} BlindFlight */

/** @param {any} round One with a lineup and a stage. */
function hasKey({ key, lineup, way, stage }) {
  const isIndex = (/** @type {unknown} */ at) => isWhole(at, { min: 0, max: lineup.length - 1 });
  if (!Array.isArray(key) || key.length !== lineup.length) return false;
  const mayLackNumbers = way === 'solo' && stage !== 'revealing' && stage !== 'revealed';
  const known = mayLackNumbers ? key.filter((at) => at !== null) : key;
  return known.every(isIndex) && new Set(known).size === known.length;
}

/** @param {any} round */
export const isRound = (round) =>
  WAYS_TO_POUR.includes(round?.way) &&
  isFlag(round.surprise) &&
  STAGES.includes(round.stage) &&
  (round.way === 'solo' ? !round.surprise : round.stage !== 'locked') &&
  isListOf(round.lineup, isFacts) &&
  isWhole(round.lineup.length, { min: FEWEST_POURS, max: MOST_POURS }) &&
  hasKey(round) &&
  (round.stage !== 'revealing' || isWhole(round.shown, { min: 1, max: round.lineup.length })) &&
  isLineOrNull(round.planId ?? null) &&
  isListOf(round.deleted, isFacts) &&
  isListOf(round.results, isResult) &&
  round.results.length === (round.stage === 'revealed' ? round.lineup.length : 0);

/**
 * Whether guesses and notes can still be changed.
 * @param {Round} round
 */
export const takesGuesses = ({ stage }) => stage === 'pouring' || stage === 'guessing';

/**
 * Whether a revealed round has a score of the owner's. Among guests, making no guess is not playing.
 * @param {BlindFlight} flight
 */
export const ownerPlayed = ({ guestIds, round }) =>
  round.way !== 'host' && (guestIds.length === 0 || round.results.some(isBegun));

/**
 * What a flight's glass is called: its number, or its letter in a blind round.
 * @type {(flight: Pick<Flight, 'round'>, at: number) => string}
 */
export const glassLabel = ({ round }, at) => (round ? lettersOf(MOST_POURS)[at] : String(at + 1));

/**
 * The lineup as the journal has it today, or last had it.
 * @param {Round} round
 * @param {Map<string, Bottle>} bottlesById
 * @returns {Facts[]}
 */
export const lineupToday = ({ lineup, deleted }, bottlesById) =>
  lineup.map((first) => {
    const latest = bottlesById.get(first.id) ?? deleted.find(({ id }) => id === first.id) ?? first;
    return { ...factsOf(latest), abv: latest.abv ?? first.abv };
  });

/** @type {(flight: Flight | undefined, letter: string) => Result | undefined} None before the reveal. */
export const resultOfGlass = (flight, letter) =>
  flight?.round?.results[lettersOf(MOST_POURS).indexOf(letter)];

/**
 * An unrevealed round with its deleted bottles as they last were. A surprise round goes on offering
 * every bottle deleted since its set-up, or one that stayed among its choices would be a giveaway.
 * @type {(round: Round, deletedBottles: Bottle[], isSinceSetUp: (bottle: Bottle) => boolean) => Round}
 */
export function withDeletedBottles(round, deletedBottles, isSinceSetUp) {
  if (round.stage === 'revealed') return round;
  const lineup = round.lineup.map((first) => {
    const last = findRecord(deletedBottles, first.id);
    return last ? { ...factsOf(last), abv: last.abv ?? first.abv } : first;
  });
  const decoys = (round.surprise ? deletedBottles : []).filter(
    (bottle) =>
      bottle.owned &&
      !bottle.labelOnly &&
      isSinceSetUp(bottle) &&
      !findRecord(round.deleted, bottle.id),
  );
  return { ...round, lineup, deleted: round.deleted.concat(decoys.map(factsOf)) };
}
