import { KINDS, kindOf } from './journal.js';

// A record is known across kinds by its key: its kind's prefix and its id, as it is stored.

/** @import { Journal, Kind } from './journal.js' */

/** @type {(kind: Kind, record: {id: string}) => string} */
export const keyOf = ({ prefix }, { id }) => prefix + id;

/**
 * The keys of the records that a record points at.
 * @type {(kind: Kind, record: any) => string[]}
 */
export function referencesOf(kind, record) {
  const keys = [];
  if (record.joinedTo) keys.push(kind.prefix + record.joinedTo);
  if (kind.draftOf) keys.push(keyOf(kindOf(kind.draftOf), record));
  for (const field in kind.links) {
    const ids = record[field];
    if (!ids) continue;
    const { prefix } = kindOf(kind.links[field].to);
    for (const id of Array.isArray(ids) ? ids : [ids]) keys.push(prefix + id);
  }
  return keys;
}

/**
 * Whether a record is a part of one whose key passes a test.
 * @type {(kind: Kind, record: any, test: (key: string) => boolean) => boolean}
 */
export function isPartOf({ links }, record, test) {
  for (const field in links) {
    const { to, isPart } = links[field];
    if (isPart?.(record) && test(kindOf(to).prefix + record[field])) return true;
  }
  return false;
}

/**
 * The keys that the journal's records point at, leaving out the records that are `going`.
 * @param {Journal} journal
 * @param {Set<string>} going
 */
export function referencedKeys(journal, going) {
  /** @type {Set<string>} */
  const keys = new Set();
  for (const kind of KINDS) {
    for (const record of journal[kind.list]) {
      if (going.has(keyOf(kind, record))) continue;
      for (const key of referencesOf(kind, record)) keys.add(key);
    }
  }
  return keys;
}
