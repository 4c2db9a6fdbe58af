import { byName } from '../bottles/byName.js';
import { dayPoured, dropsPoured } from '../flights/done.js';
import { flightAdded, flightEdited } from '../flights/kind.js';
import { together } from '../journal.js';
import { snapshotOf } from '../planner/pour.js';
import { checklistFor } from './checklist.js';
import { factsOf } from './facts.js';
import { shuffled } from './shuffle.js';

// The actions that take a round from stage to stage. The reveal has a file of its own.

/** @import { OwnedBottle } from '../bottles/kind.js' */
/** @import { Flight } from '../flights/kind.js' */
/** @import { BlindFlight, Round } from './round.js' */

/**
 * @param {Pick<Flight, 'id' | 'name' | 'date' | 'people' | 'pourMl'> & Pick<Round, 'way' | 'surprise'>} setUp
 * @param {OwnedBottle[]} bottles In any order.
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
  together(
    ...dropsPoured(drops, id, dayPoured(date, [])),
    flightEdited(id, { lowered: bottleIds }),
  );
