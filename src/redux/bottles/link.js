import { changeRecords, removeRecords } from '../common/records.js';
import { isLine, isLineOrNull } from '../common/shapes.js';
import { bottleDeleted } from './kind.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */

/**
 * How a tasting, an unfinished note or a pairing refers to its bottle.
 * @typedef {object} BottleLink
 * @property {string | null} bottleId Null once the bottle is deleted.
 * @property {string} bottleNameSnapshot
 * @property {string | null} pourId The bottle's id, kept after its deletion. It ties a note to its
 *   pour in a flight, and lets a restore join the two again. Null if format 1 had lost it.
 */

/** @type {BottleLink} */
export const NO_BOTTLE = { bottleId: null, bottleNameSnapshot: '', pourId: null };

/** @type {(bottle: {id: string, name: string}) => BottleLink} */
export const linkTo = ({ id, name }) => ({ bottleId: id, bottleNameSnapshot: name, pourId: id });

/** @param {any} record */
export const hasBottleLink = (record) =>
  isLineOrNull(record.bottleId) && isLine(record.bottleNameSnapshot) && isLineOrNull(record.pourId);

/**
 * Answers the deletion of a bottle: its records go with it, or lose their link. Losing it is no
 * edit, so `updatedAt` stays and a restore still sees which copy the user changed last.
 * @template {BottleLink} T
 * @param {T[]} records
 * @param {UnknownAction} action
 * @param {(record: T) => boolean} [mayGo] False for a record that outlives its bottle either way.
 */
export function afterBottleDeleted(records, action, mayGo = () => true) {
  if (!bottleDeleted.match(action)) return records;
  const { bottle, keepTastings } = action.payload;
  const isLinked = (/** @type {T} */ record) => record.bottleId === bottle.id;
  return changeRecords(
    keepTastings ? records : removeRecords(records, (record) => isLinked(record) && mayGo(record)),
    isLinked,
    // The bottle's last name, so that a typo corrected since the tasting does not come back.
    (record) => ({ ...record, ...linkTo(bottle), bottleId: null }),
  );
}
