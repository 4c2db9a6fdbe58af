import { createSelector } from '@reduxjs/toolkit';
import { newId } from '../../common/collections.js';
import { today } from '../../common/dates.js';
import { readVolume } from '../../common/input/volumes.js';
import { fromMl, POUR_LIMITS, POUR_ML } from '../../common/volume.js';
import { batchActions } from '../../records/journal/journal.js';
import { selectJournal } from '../../records/journal/visible.js';
import { mlLeft } from '../../records/kinds/bottleLevel.js';
import { findPerson, personAdded } from '../../records/kinds/people.js';
import { pourAdded } from '../../records/kinds/pours.js';
import { selectTastingsOfBottle } from '../../records/selectors/tastings.js';

/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Person } from '../../records/kinds/people.js' */
/** @import { State } from '../../store.js' */

/** Oldest first. */
export const selectPoursOfBottle = createSelector(
  [(/** @type {State} */ state) => selectJournal(state).pours, (_, /** @type {string} */ id) => id],
  (pours, id) => pours.filter(({ bottleId }) => bottleId === id),
);

/**
 * Whether the owner poured from a bottle on a day more often than they wrote a note on it. The
 * next note is then on a dram that has already been taken.
 * @type {(state: State, bottleId: string, day: string | null) => boolean}
 */
export const selectHasLoosePour = (state, bottleId, day) =>
  selectPoursOfBottle(state, bottleId).filter(
    (pour) => pour.day === day && !pour.flightId && !pour.personId,
  ).length >
  selectTastingsOfBottle(state, bottleId).filter(({ date, flightId }) => date === day && !flightId)
    .length;

/** @type {(bottle: Bottle, usualMl: number) => number} The usual pour, or all that is left. */
export const nextPourMl = (bottle, usualMl) => Math.min(usualMl, mlLeft(bottle));

/**
 * An amount to pour, in ml. It may be more than seems to be left, since a level is an estimate.
 * @type {(text: string, unit: VolumeUnit, bottle: Bottle) => ReturnType<typeof readVolume>}
 */
export const readAmount = (text, unit, { volumeMl }) =>
  readVolume(text, unit, {
    name: 'Amount',
    example: String(fromMl(POUR_ML, unit)),
    min: POUR_LIMITS.min,
    max: volumeMl,
    missing: 'Enter how much you poured.',
  });

/** @type {(bottle: Bottle, ml: number, personId?: string | null) => ReturnType<typeof pourAdded>} */
export const poured = ({ id }, ml, personId = null) =>
  pourAdded({ bottleId: id, ml, day: today(), personId });

/**
 * A pour for someone else, who is added to the journal's people if they are new.
 * @type {(bottle: Bottle, ml: number, name: string, people: Person[]) => import('@reduxjs/toolkit').UnknownAction}
 */
export function given(bottle, ml, name, people) {
  const known = findPerson(people, name);
  if (known) return poured(bottle, ml, known.id);
  const id = newId();
  return batchActions(personAdded({ id, name }), poured(bottle, ml, id));
}
