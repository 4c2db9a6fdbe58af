import { SETTINGS_KEY, TABLES, TOMBSTONE } from './format.js';

/** @import { Journal } from '../journal.js' */
/** @import { Entries } from './format.js' */

/**
 * The two lists without the runs of identical records at their ends.
 * @template T
 * @param {T[]} before
 * @param {T[]} after
 */
function differingParts(before, after) {
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  while (head < shortest && before[head] === after[head]) head += 1;
  let tail = 0;
  while (
    tail < shortest - head &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail += 1;
  }
  return [before.slice(head, before.length - tail), after.slice(head, after.length - tail)];
}

/**
 * The writes that turn one journal into another. Records are immutable, so references tell.
 * @param {Journal} before
 * @param {Journal} after
 */
export function changesBetween(before, after) {
  /** @type {Entries} */
  const changes = {};
  if (before.settings !== after.settings) changes[SETTINGS_KEY] = JSON.stringify(after.settings);
  for (const { slice, prefix } of TABLES) {
    if (before[slice] === after[slice]) continue;
    /** @type {{id: string}[][]} */
    const [old, current] = differingParts(
      /** @type {{id: string}[]} */ (before[slice]),
      after[slice],
    );
    const missing = new Map(old.map((record) => [record.id, record]));
    for (const record of current) {
      if (missing.get(record.id) !== record) changes[prefix + record.id] = JSON.stringify(record);
      missing.delete(record.id);
    }
    for (const id of missing.keys()) changes[prefix + id] = TOMBSTONE;
  }
  return changes;
}
