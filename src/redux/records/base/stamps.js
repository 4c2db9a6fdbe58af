import { isSame } from '../../common/collections.js';
import { isStamp } from '../../common/dates.js';
import { compareText } from '../../common/text.js';

// A record remembers when each of its fields was edited, so that two copies merge field by field.
// A field without a stamp is as it was made or imported, which is older than any edit. The stamp
// `rest` stands for all fields that have none of their own: format 2 kept one time for a record.
// The stamp `saved` has no field: it tells when a draft that was put aside became this record.

/** @import { Kind } from '../journal/journal.js' */
/** @import { Stored } from './defineKind.js' */

/** @typedef {Record<string, any>} Fields By path: `notes`, or `form.nose` in a draft. */

export const UNEDITED = '';

/** @param {any} record */
export function hasStamps({ updatedAt, stamps }) {
  if (!isStamp(updatedAt)) return false;
  if (stamps === undefined) return true;
  if (typeof stamps !== 'object' || stamps === null) return false;
  for (const group in stamps) {
    const stamp = stamps[group];
    if (stamp !== updatedAt && stamp !== UNEDITED && !isStamp(stamp)) return false;
  }
  return true;
}

/** @type {(a: string, b: string) => string} */
export const laterOf = (a, b) => (a > b ? a : b);

/** @param {Stored} record */
export const lastEditOf = ({ stamps = {} }) => Object.values(stamps).reduce(laterOf, UNEDITED);

/** @type {(record: Stored, group: string) => string} For a field that the record has. */
export const stampOf = ({ stamps }, group) => stamps?.[group] ?? stamps?.rest ?? UNEDITED;

/**
 * Whether a joined record had this value when the user chose to keep the other.
 * @type {(duplicate: Stored, group: string) => boolean}
 */
export const predatesJoin = (duplicate, group) =>
  stampOf(duplicate, group) < (duplicate.stamps?.joinedTo ?? UNEDITED);

/** @type {(value: unknown) => boolean} Nothing was given. A level or a peat of 0 is something. */
export const isUnset = (value) =>
  Array.isArray(value) ? !value.some(Boolean) : !value && value !== 0;

/** @type {(kind: Kind, path: string) => string} A field that is in no group is its own. */
export function groupOf({ groups }, path) {
  for (const group in groups) if (groups[group].includes(path)) return group;
  return path;
}

/** @type {(kind: Kind, group: string) => string[]} */
export const pathsIn = ({ groups }, group) => groups?.[group] ?? [group];

/**
 * What a record, or a part of one, says: all but its bookkeeping.
 * @type {(kind: Kind, record: any) => Fields}
 */
export function fieldsOf(kind, { id, updatedAt, stamps, labelOnly, arrivedAfter, ...fields }) {
  if (!kind.draftOf) return fields;
  const { form, ...flat } = fields;
  for (const name in form) flat[`form.${name}`] = form[name];
  return flat;
}

/** @type {(record: any, fields: Fields) => any} */
function withFields(record, fields) {
  const next = { ...record };
  for (const [path, value] of Object.entries(fields)) {
    if (path.startsWith('form.')) next.form = { ...next.form, [path.slice('form.'.length)]: value };
    else if (value === undefined) delete next[path];
    else next[path] = value;
  }
  return next;
}

/**
 * The record after an edit of these fields.
 * @type {<T extends Stored>(kind: Kind, record: T, changes: Fields, stamp: string) => T}
 */
export function withEdit(kind, record, changes, stamp) {
  const stamps = { ...record.stamps };
  for (const path in changes) stamps[groupOf(kind, path)] = stamp;
  return { ...withFields(record, changes), updatedAt: stamp, stamps };
}

/** @type {(value: unknown) => number} Nothing for null, 0, false, no text and an untouched wheel. */
function sizeOf(value) {
  if (Array.isArray(value)) return value.reduce((sum, item) => sum + sizeOf(item), 0);
  return value ? JSON.stringify(value).length : 0;
}

/**
 * Settles a tie so that every device chooses alike: the fuller value wins, and else the lower.
 * @type {(a: unknown[], b: unknown[]) => number}
 */
const compareValues = (a, b) =>
  sizeOf(a) - sizeOf(b) || compareText(JSON.stringify(b), JSON.stringify(a));

/** @type {(record: Stored, group: string, values: unknown[]) => string} */
const stampOfValues = (record, group, values) =>
  values[0] === undefined ? (record.stamps?.[group] ?? UNEDITED) : stampOf(record, group);

/**
 * One group of one copy.
 * @type {(kind: Kind, record: Stored, fields: Fields, group: string) =>
 *   {values: unknown[], stamp: string, isErased: boolean}}
 */
function versionOf(kind, record, fields, group) {
  const values = pathsIn(kind, group).map((path) => fields[path]);
  const isErased = Boolean(record.labelOnly) && !kind.label?.includes(pathsIn(kind, group)[0]);
  return { values, stamp: stampOfValues(record, group, values), isErased };
}

/**
 * Two copies of a record as one, each field from the copy that changed it last. The order makes no
 * difference, except that the result is `own` itself if `other` has nothing new.
 * @type {<T extends Stored>(kind: Kind, own: T, other: T) => T}
 */
export function mergeRecords(kind, own, other) {
  if (kind.merge) return kind.merge(own, other);
  if (own.updatedAt === other.updatedAt && isSame(own, other)) return own;

  const [ownFields, otherFields] = [fieldsOf(kind, own), fieldsOf(kind, other)];
  const paths = Object.keys({ ...ownFields, ...otherFields });
  const rest = laterOf(own.stamps?.rest ?? UNEDITED, other.stamps?.rest ?? UNEDITED);
  /** @type {Record<string, string>} */
  const stamps = rest ? { rest } : {};
  /** @type {Fields} */
  const taken = {};
  // `saved`, and a field that an Undo took away, have only a stamp.
  const stamped = Object.keys({ ...own.stamps, ...other.stamps }).filter((name) => name !== 'rest');
  for (const group of new Set([...paths.map((path) => groupOf(kind, path)), ...stamped])) {
    const [a, b] = [
      versionOf(kind, own, ownFields, group),
      versionOf(kind, other, otherFields, group),
    ];
    const lead =
      Number(b.isErased) - Number(a.isErased) ||
      kind.outranks?.(group, own, other) ||
      compareText(a.stamp, b.stamp) ||
      compareValues(a.values, b.values);
    const { stamp, values } = lead < 0 ? b : a;
    if (stamp !== (values[0] === undefined ? UNEDITED : rest)) stamps[group] = stamp;
    if (lead < 0) pathsIn(kind, group).forEach((path, at) => (taken[path] = values[at]));
  }

  const made = own.updatedAt < other.updatedAt ? own.updatedAt : other.updatedAt;
  const merged = withFields(own, {
    ...taken,
    stamps: Object.keys(stamps).length > 0 ? stamps : undefined,
    labelOnly: own.labelOnly && other.labelOnly,
  });
  merged.updatedAt = lastEditOf(merged) || made;
  return isSame(merged, own) ? own : merged;
}
