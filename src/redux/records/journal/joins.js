import { addTo, byId, changeRecords } from '../../common/collections.js';
import { compareText } from '../../common/text.js';
import { laterOf, mergeRecords, UNEDITED } from '../base/stamps.js';

// Two records of one thing both stay stored. One has `joinedTo`, and screens see them as one.

/** @import { Stored } from '../base/defineKind.js' */
/** @import { Kind } from './journal.js' */

/** @typedef {Map<string, string>} Aliases For each joined record's id, the id that it shows under. */

/**
 * For each record that has been joined to another, the one at the end of its joins. Two devices may
 * have joined a pair in opposite ways, and then the lowest id of that circle is its end.
 * @type {(records: Stored[]) => Map<string, string>}
 */
export function keptIds(records) {
  const targets = new Map(
    records.flatMap(({ id, joinedTo }) => (joinedTo ? [[id, joinedTo]] : [])),
  );
  /** @type {(id: string, path: string[]) => string} */
  function endOf(id, path) {
    if (path.includes(id)) return path.slice(path.indexOf(id)).sort(compareText)[0];
    const target = targets.get(id);
    return target ? endOf(target, [...path, id]) : id;
  }
  return new Map([...targets.keys()].map((id) => [id, endOf(id, [])]));
}

/**
 * Joined records show under the one that was kept or, if that is deleted, under the lowest id that
 * is not. A deleted one whose label lasts leads to the kept one, and so do the notes that link to it.
 * @type {(kind: Kind, records: Stored[], live: Stored[]) => Aliases}
 */
export function aliasesIn(kind, records, live) {
  /** @type {Map<string, string[]>} */
  const groups = new Map();
  for (const [id, kept] of keptIds(records)) if (id !== kept) addTo(groups, kept, id);
  const liveIds = new Set(groups.size > 0 ? live.map(({ id }) => id) : []);
  /** @type {Aliases} */
  const aliases = new Map();
  for (const [kept, ids] of groups) {
    const [shown, ...others] = [kept, ...ids.sort(compareText)].filter((id) => liveIds.has(id));
    for (const id of others) aliases.set(id, shown);
    for (const id of kind.label ? ids : []) if (!liveIds.has(id)) aliases.set(id, kept);
  }
  return aliases;
}

/** @type {(kind: Kind, records: Stored[], aliases: Aliases) => Stored[]} */
export function joined(kind, records, aliases) {
  if (aliases.size === 0) return records;
  const shown = byId(records);
  /** @type {(id: string, path: string[]) => string} When the user last joined it, or what it is joined to. */
  function joinedAt(id, path) {
    const { joinedTo, stamps } = shown.get(id) ?? {};
    if (!joinedTo || !aliases.has(id) || path.includes(id)) return UNEDITED;
    return laterOf(stamps?.joinedTo ?? UNEDITED, joinedAt(joinedTo, [...path, id]));
  }
  // What a restore has joined comes first, since the user saw those as one.
  const joins = [...aliases]
    .map(([id, target]) => ({ id, target, at: joinedAt(id, []) }))
    .sort((a, b) => compareText(a.at, b.at));
  for (const { id, target, at } of joins) {
    const [first, other] = [shown.get(target), shown.get(id)];
    if (!first || !other) continue;
    const stamps = { ...other.stamps, joinedTo: at };
    shown.set(target, mergeRecords(kind, first, { ...other, joinedTo: first.joinedTo, stamps }));
    shown.delete(id);
  }
  return [...shown.values()].sort(kind.order);
}

/**
 * Points records at the id that a joined record shows under, in their snapshots too.
 * @type {(records: any[], fields: string[], aliases: Aliases) => any[]}
 */
export const withAliases = (records, fields, aliases) =>
  aliases.size === 0
    ? records
    : changeRecords(
        records,
        (record) => fields.flatMap((field) => record[field]).some((id) => aliases.has(id)),
        (record) => JSON.parse(JSON.stringify(record), (_, value) => aliases.get(value) ?? value),
      );
