import { KINDS, RECORD_KINDS } from '../journal.js';

/** @import { Lists } from '../journal.js' */

/** @param {Lists} lists */
export const countRecords = (lists) =>
  RECORD_KINDS.reduce((sum, { list }) => sum + lists[list].length, 0);

/**
 * The names of the photos that the records refer to.
 * @param {Partial<Lists>} lists
 */
export function photosIn(lists) {
  /** @type {Set<string>} */
  const names = new Set();
  for (const { list, photoOf } of KINDS) {
    for (const record of (photoOf && lists[list]) ?? []) {
      const name = photoOf?.(record);
      if (name) names.add(name);
    }
  }
  return names;
}
