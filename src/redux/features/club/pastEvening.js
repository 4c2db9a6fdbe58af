import { MOST_POURS } from '../../whisky/flights.js';
import { headCount } from '../flights/company.js';
import { snapshotOf } from '../planner/pour.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { FlightFields } from '../../records/kinds/flights.js' */
/** @import { Pour } from '../planner/pour.js' */

/**
 * The fields of a flight for an evening that is over, such as one from a club's sheet. It lowers no
 * level, may have more drams than can be planned, and needs no ABV of them.
 * @param {Pick<FlightFields, 'name' | 'date' | 'guestIds'>} evening
 * @param {Bottle[]} drams In the order in which they were poured, none twice.
 * @returns {Partial<FlightFields>}
 */
export function pastEveningFields(evening, drams) {
  const ids = drams.map(({ id }) => id);
  return {
    ...evening,
    status: 'done',
    people: headCount(1, evening.guestIds),
    size: Math.min(drams.length, MOST_POURS),
    bottleIds: ids,
    bottleSnapshots: /** @type {Pour[]} */ (drams).map(snapshotOf),
    pourOrder: ids.map((_, at) => at),
    lowered: ids,
  };
}
