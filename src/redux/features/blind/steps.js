import { byName } from '../../common/collections.js';
import { batchActions } from '../../records/journal/journal.js';
import { flightAdded, flightEdited } from '../../records/kinds/flights.js';
import { factsOf } from '../../records/round/facts.js';
import { dayPoured, dropsPoured } from '../flights/done.js';
import { snapshotOf } from '../planner/pour.js';
import { shuffled } from './chance.js';
import { checklistFor } from './checklist.js';

// The actions that take a round from stage to stage. The reveal has a file of its own.

/** @import { BottleWithAbv } from '../../records/kinds/bottles.js' */
/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { BlindFlight, Round } from '../../records/round/round.js' */

/**
 * @param {Pick<Flight, 'id' | 'name' | 'date' | 'people' | 'guestIds' | 'pourMl'> & Pick<Round, 'way' | 'surprise'>} setUp
 * @param {BottleWithAbv[]} bottles In any order.
 * @param {() => number} [random]
 */
export function roundStarted({ way, surprise, ...fields }, bottles, random) {
  const lineup = bottles.slice().sort(byName);
  const indexes = lineup.map((_, index) => index);
  /** @type {Round} */
  const round = {
    way,
    surprise,
    stage: 'pouring',
    lineup: lineup.map(factsOf),
    key: way === 'helper' ? shuffled(indexes, random) : indexes.map(() => null),
    deleted: [],
    results: [],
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
  roundEdited(flight, flight.round.stage === 'revealed' ? {} : { stage: 'locked' });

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
 * Answers the offer of levels, once for the whole round.
 * @param {BlindFlight} flight
 * @param {import('../flights/done.js').Drop[]} drops
 */
export const levelsLowered = ({ id, date, bottleIds }, drops) =>
  batchActions(
    ...dropsPoured(drops, id, dayPoured(date, [])),
    flightEdited(id, { lowered: bottleIds }),
  );
