import { changeRecords } from '../../common/collections.js';
import { memoizeList } from '../../common/memo.js';
import { isLine, isLineOrNull } from '../../common/shapes.js';

/** @import { Bottle } from './bottles.js' */

/**
 * How a tasting, an unfinished note or a pairing refers to its bottle.
 * @typedef {object} BottleLink
 * @property {string | null} bottleId It stays when the bottle is deleted. Null if format 1 had lost it.
 * @property {string} bottleNameSnapshot
 */

/** @type {BottleLink} */
export const NO_BOTTLE = { bottleId: null, bottleNameSnapshot: '' };

export const BOTTLE_LINK_FIELDS = Object.keys(NO_BOTTLE);

/** @type {(bottle: {id: string, name: string}) => BottleLink} */
export const linkTo = ({ id, name }) => ({ bottleId: id, bottleNameSnapshot: name });

/** @param {any} record One with a `pourId` is still in format 2. */
export const hasBottleLink = (record) =>
  isLineOrNull(record.bottleId) && isLine(record.bottleNameSnapshot) && record.pourId === undefined;

/**
 * Makes a kind's `derive`. It gives the records of a deleted bottle that bottle's last name, so
 * that a typo corrected since the tasting does not come back.
 * @template {BottleLink} T
 * @returns {(records: T[], live: {deletedBottles: Bottle[]}) => T[]}
 */
export function withLastNames() {
  const rename = memoizeList((/** @type {T[]} */ records, /** @type {Bottle[]} */ deleted) => {
    if (deleted.length === 0) return records;
    const names = new Map(deleted.map(({ id, name }) => [id, name]));
    const nameFor = (/** @type {T} */ note) =>
      names.get(note.bottleId ?? '') ?? note.bottleNameSnapshot;
    return changeRecords(
      records,
      (note) => nameFor(note) !== note.bottleNameSnapshot,
      (note) => ({ ...note, bottleNameSnapshot: nameFor(note) }),
    );
  });
  return (records, { deletedBottles }) => rename(records, deletedBottles);
}
