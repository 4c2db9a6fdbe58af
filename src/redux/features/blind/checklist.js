import { lettersOf } from '../../whisky/flights.js';
import { tasksFor } from '../planner/advice.js';
import { isShared } from '../planner/pour.js';

/** @import { BlindFlight } from '../../records/round/round.js' */
/** @import { Pour } from '../planner/pour.js' */

/** Stands for every pour of a surprise round: open, so that none is named, and strong enough for a pipette. */
const UNSEEN = /** @type {const} */ ({ status: 'open', abv: 61 });

/**
 * What to prepare for a round, with its ticks.
 * @param {Pick<BlindFlight, 'people' | 'checklist' | 'round'>} flight
 * @param {Pour[]} pours In the lineup's order, never the glasses'.
 */
export function checklistFor({ people, checklist, round }, pours) {
  const label =
    round.way === 'solo'
      ? `Label ${isShared({ people }) ? 'jugs' : 'glasses'} 1 to ${pours.length}, underneath`
      : `Label glasses A to ${lettersOf(pours.length).at(-1)}`;
  const seen = round.surprise ? pours.map((pour) => ({ ...pour, ...UNSEEN })) : pours;
  const [glasses, ...rest] = tasksFor(seen, null, { people });
  return [glasses, { id: 'label', text: label }, ...rest].map((task) => ({
    ...task,
    done: checklist.some(({ id, done }) => done && id === task.id),
  }));
}
