import { KINDS, recordsOf } from './journal.js';

/** @import { Journal, Kind } from './journal.js' */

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
 * For each kind that differs, the records that are new or changed, and the former versions of those
 * that were changed or deleted. Records are immutable, so references tell.
 * @param {Journal} before
 * @param {Journal} after
 * @returns {{kind: Kind, written: any[], replaced: any[]}[]}
 */
export const differencesBetween = (before, after) =>
  KINDS.filter(({ list }) => before[list] !== after[list]).map((kind) => {
    const [old, current] = differingParts(recordsOf(before, kind), recordsOf(after, kind));
    const replaced = new Set(old);
    const written = current.filter((record) => !replaced.delete(record));
    return { kind, written, replaced: [...replaced] };
  });
