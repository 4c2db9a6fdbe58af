import { byName } from '../../common/collections.js';
import { batchActions } from '../../records/journal/journal.js';
import { flightAdded, flightDeleted, flightEdited } from '../../records/kinds/flights.js';
import { factsOf } from '../../records/round/facts.js';
import { takesGuesses } from '../../records/round/round.js';
import { dayPoured, dropsPoured } from '../flights/done.js';
import { snapshotOf } from '../planner/pour.js';
import { shuffled } from './chance.js';
import { checklistFor } from './checklist.js';
import { canReveal } from './reveal.js';

// The actions that take a round from stage to stage. The reveal has a file of its own.

/** @import { BottleWithAbv } from '../../records/kinds/bottles.js' */
/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { BlindFlight, Round } from '../../records/round/round.js' */

/**
 * @param {Pick<Flight, 'id' | 'name' | 'date' | 'people' | 'guestIds' | 'pourMl'> & Pick<Round, 'way' | 'surprise' | 'planId'>} setUp
 * @param {BottleWithAbv[]} bottles In any order.
 * @param {() => number} [random]
 */
export function roundStarted({ way, surprise, planId, ...fields }, bottles, random) {
  const lineup = bottles.slice().sort(byName);
  const indexes = lineup.map((_, index) => index);
  /** @type {Round} */
  const round = {
    way,
    surprise,
    stage: 'pouring',
    lineup: lineup.map(factsOf),
    key: way === 'solo' ? indexes.map(() => null) : shuffled(indexes, random),
    deleted: [],
    results: [],
    ...(planId && { planId }),
  };
  return flightAdded({
    ...fields,
    kind: 'blind',
    size: lineup.length,
    bottleIds: lineup.map(({ id }) => id),
    bottleSnapshots: lineup.map(snapshotOf),
    pourOrder: indexes,
    checklist: checklistFor({ people: fields.people, checklist: [], round }, lineup),
    round,
  });
}

/** @type {(flight: BlindFlight, changes: Partial<Round>) => ReturnType<typeof flightEdited>} */
const roundEdited = ({ id, round }, changes) =>
  flightEdited(id, { round: { ...round, ...changes } });

/** @param {BlindFlight} flight */
export const glassesPoured = (flight) =>
  roundEdited(flight, flight.round.stage === 'pouring' ? { stage: 'guessing' } : {});

/** @param {BlindFlight} flight */
export const guessesLocked = (flight) =>
  roundEdited(flight, takesGuesses(flight.round) ? { stage: 'locked' } : {});

/**
 * Enters what is under a glass. If another glass had that number, the two change places, so a
 * number is never there twice.
 * @param {BlindFlight} flight
 * @param {number} glass
 * @param {number} index The number less one.
 */
export function numberEntered(flight, glass, index) {
  const { key, stage } = flight.round;
  const entered = key.map((old, at) => (at === glass ? index : old === index ? key[glass] : old));
  return roundEdited(flight, stage === 'locked' ? { key: entered } : {});
}

/**
 * Names one more glass. The first fixes the guesses, and the rest of the journal learns nothing until
 * the reveal itself.
 * @param {BlindFlight} flight
 */
export function nextGlassShown(flight) {
  const { round } = flight;
  const shown = Math.min((round.shown ?? 0) + 1, round.lineup.length);
  return roundEdited(flight, canReveal(round) ? { stage: 'revealing', shown } : {});
}

/**
 * A round that is given up before its reveal gives its plan back.
 * @param {BlindFlight} flight
 */
export const roundDeleted = ({ id, round: { planId, stage } }) =>
  batchActions(
    flightDeleted(id),
    ...(planId && stage !== 'revealed' ? [flightEdited(planId, { status: 'draft' })] : []),
  );

/**
 * Answers the offer of levels, once for the whole round. The pours are its plan's, if it has one, so
 * they count once even if another device has marked that plan done.
 * @param {BlindFlight} flight
 * @param {import('../flights/done.js').Drop[]} drops
 */
export const levelsLowered = ({ id, date, bottleIds, round }, drops) =>
  batchActions(
    ...dropsPoured(drops, round.planId ?? id, dayPoured(date, [])),
    flightEdited(id, { lowered: bottleIds }),
  );
