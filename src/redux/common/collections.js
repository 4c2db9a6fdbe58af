import { nanoid } from '@reduxjs/toolkit';
import { perRecord } from './memo.js';
import { compareText, fold } from './text.js';

// A list of records is a sorted array. Copying one is far cheaper than copying an object of
// 20,000 keys or passing it through Immer, and lists can show it as it is.

/** Ids sort by time, so storage returns records almost in order. */
export const newId = () => Date.now().toString(36).padStart(9, '0') + nanoid(9);

/**
 * @template {{id: string}} T
 * @param {T[]} records
 * @param {string | null | undefined} id
 */
export const findRecord = (records, id) => records.find((record) => record.id === id);

/** @type {<T extends {id: string}>(records: T[]) => Map<string, T>} */
export const byId = (records) => new Map(records.map((record) => [record.id, record]));

/**
 * Adds the record at its place, or replaces the one with its id.
 * @template {{id: string}} T
 * @param {T[]} records
 * @param {T} record
 * @param {(a: T, b: T) => number} compare
 */
function putRecord(records, record, compare) {
  const next = records.slice();
  const old = records.findIndex(({ id }) => id === record.id);
  if (old >= 0) next.splice(old, 1);
  let low = 0;
  let high = next.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(next[middle], record) < 0) low = middle + 1;
    else high = middle;
  }
  next.splice(low, 0, record);
  return next;
}

/**
 * Returns the same array if nothing matches.
 * @template T
 * @param {T[]} records
 * @param {(record: T) => boolean} matches
 */
export const removeRecords = (records, matches) =>
  records.some(matches) ? records.filter((record) => !matches(record)) : records;

/**
 * Returns the same array if nothing matches. The change must not affect the order.
 * @template T
 * @param {T[]} records
 * @param {(record: T) => boolean} matches
 * @param {(record: T) => T} change
 */
export const changeRecords = (records, matches, change) =>
  records.some(matches)
    ? records.map((record) => (matches(record) ? change(record) : record))
    : records;

/**
 * Whether two JSON values are alike, whatever the order of their keys.
 * @type {(a: any, b: any) => boolean}
 */
export function isSame(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  for (const key in a) if (!isSame(a[key], b[key])) return false;
  for (const key in b) if (!(key in a) && b[key] !== undefined) return false;
  return true;
}

/**
 * The fields of `after` that differ from those of `before`.
 * @template {object} T
 * @param {T} before
 * @param {Partial<T>} after
 */
export const changedFields = (before, after) =>
  /** @type {Partial<T>} */ (
    Object.fromEntries(
      Object.entries(after).filter(
        ([name, value]) => !isSame(value, before[/** @type {keyof T} */ (name)]),
      ),
    )
  );

/**
 * Adds, replaces and removes any number of records. Returns the same array if there are none.
 * @template {{id: string}} T
 * @param {T[]} records
 * @param {T[] | undefined} put
 * @param {string[] | undefined} remove
 * @param {(a: T, b: T) => number} compare
 */
export function patchRecords(records, put = [], remove = [], compare) {
  if (put.length + remove.length === 0) return records;
  if (put.length === 1 && remove.length === 0) return putRecord(records, put[0], compare);
  const incoming = new Map(put.map((record) => [record.id, record]));
  const removed = new Set(remove);
  return records
    .filter(({ id }) => !incoming.has(id) && !removed.has(id))
    .concat([...incoming.values()])
    .sort(compare);
}

/** @type {<K, T>(groups: Map<K, T[]>, key: K, item: T) => void} */
export function addTo(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** @typedef {{id: string, name: string}} Named */

// Padding puts "Bowmore 9" before "Bowmore 12" without a collator, which is slow on Hermes.
const sortKey = perRecord((/** @type {Named} */ { name }) =>
  fold(name).replace(/\d+/g, (digits) => digits.padStart(6, '0')),
);

/** @type {(a: Named, b: Named) => number} */
export const byName = (a, b) => compareText(sortKey(a), sortKey(b)) || compareText(a.id, b.id);
