import { NEVER_STAMPED, today } from '../../common/dates.js';
import { batchActions } from '../../records/journal/journal.js';
import { levelAfterPour } from '../../records/kinds/bottleLevel.js';
import { flightEdited } from '../../records/kinds/flights.js';
import { pourAdded } from '../../records/kinds/pours.js';
import { mlNeeded } from '../planner/pour.js';
import { fitsAPlan, tastingOfPour } from './flight.js';
import { planEdited } from './save.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { Pour, Serving } from '../planner/pour.js' */
/** @import { Plan } from './flight.js' */

/** @typedef {{bottle: Bottle, ml: number, levelPct: number}} Drop What an evening takes from a bottle, and the level that it leaves. */

/**
 * The bottles of a flight whose levels are still to be offered. A tasting from format 1 had its
 * offer when it was saved.
 * @param {Flight} flight
 * @param {Pour[]} pours
 * @param {Tasting[]} tastings The flight's.
 */
export const idsToLower = ({ lowered = [] }, pours, tastings) =>
  pours
    .filter((pour) => tastingOfPour(tastings, pour)?.updatedAt !== NEVER_STAMPED)
    .map(({ id }) => id)
    .filter((id) => !lowered.includes(id));

/**
 * What an evening leaves in each of the user's own bottles.
 * @param {string[]} ids
 * @param {Map<string, Bottle>} bottlesById
 * @param {Serving} serving
 * @returns {Drop[]}
 */
export const dropsFor = (ids, bottlesById, serving) =>
  ids.flatMap((id) => {
    const bottle = bottlesById.get(id);
    return bottle?.owned && bottle.status !== 'empty'
      ? [{ bottle, ml: mlNeeded(serving), levelPct: levelAfterPour(bottle, mlNeeded(serving)) }]
      : [];
  });

/** @type {(drops: Drop[], flightId: string, day: Day) => import('@reduxjs/toolkit').UnknownAction[]} */
export const dropsPoured = (drops, flightId, day) =>
  drops.map(({ bottle, ml }) => pourAdded({ bottleId: bottle.id, ml, day, flightId }));

/**
 * The day of a flight that has been poured: its own, unless that is still to come, or else that of
 * its latest tasting.
 * @param {Day | null} date
 * @param {Tasting[]} tastings Newest first.
 */
export const dayPoured = (date, tastings) =>
  date && date <= today() ? date : (tastings[0]?.date ?? today());

/**
 * Ends a flight as the plan has it, and lowers the levels on its day.
 * @param {Flight} flight
 * @param {Plan} plan
 * @param {Drop[]} drops
 * @param {Tasting[]} tastings
 * @param {Map<string, Bottle>} bottlesById
 */
export function flightFinished(flight, plan, drops, tastings, bottlesById) {
  const date = dayPoured(plan.date, tastings);
  const lowered = [...(flight.lowered ?? []), ...drops.map(({ bottle }) => bottle.id)];
  return batchActions(
    planEdited(flight, { ...plan, date }, bottlesById),
    flightEdited(flight.id, { status: 'done', lowered }),
    ...dropsPoured(drops, flight.id, date),
  );
}

/**
 * A flight that was done before `lowered` was kept had each level offered after its tasting.
 * @param {Flight} flight
 */
export const flightReopened = ({ id, lowered, bottleIds }) =>
  flightEdited(id, { status: 'draft', lowered: lowered ?? bottleIds });

/**
 * An evening from a sheet may be no plan that the planner could work on.
 * @param {Flight} flight
 */
export const canReopen = (flight) =>
  fitsAPlan(flight) && flight.bottleSnapshots.every(({ abv }) => abv !== null);

/**
 * Puts entries in order, best first. Equal values share a place.
 * @template T
 * @param {T[]} entries
 * @param {(entry: T) => number} valueOf
 */
export function withPlaces(entries, valueOf) {
  const ordered = entries.slice().sort((a, b) => valueOf(b) - valueOf(a));
  const values = ordered.map(valueOf);
  return ordered.map((entry, at) => ({
    ...entry,
    place: 1 + values.indexOf(values[at]),
    isTie: values[at - 1] === values[at] || values[at + 1] === values[at],
  }));
}

/**
 * The pours that the owner rated, best first.
 * @param {Pour[]} pours
 * @param {Tasting[]} tastings
 */
export function rankingOf(pours, tastings) {
  const rated = pours.flatMap((pour) => {
    const tasting = tastingOfPour(tastings, pour);
    return tasting ? [{ pour, rating: tasting.rating }] : [];
  });
  return withPlaces(rated, ({ rating }) => rating);
}
