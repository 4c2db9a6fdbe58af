import { NEVER_STAMPED } from '../../common/dates.js';
import { nextStamp } from './clock.js';
import { KINDS, recordsOf } from './journal.js';
import { isPartOf, keyOf, referencedKeys } from './references.js';
import { aliasesOf, liveJournal, visibleJournal } from './visible.js';

// Deleting marks a record, and leaves it and all links to it as they are. Erasing removes it.

/** @import { Stored } from '../base/defineKind.js' */
/** @import { Journal, Kind, Patch } from './journal.js' */

/** @type {(keys: string[], stamp: string, at: string) => Pick<Journal, 'deletions'>} */
export const marksPlaced = (keys, updatedAt, keptSince) => ({
  deletions: keys.map((id) => ({ id, updatedAt, deleted: true, keptSince })),
});

/** @type {(keys: string[], stamp: string) => Pick<Journal, 'deletions'>} */
export const marksLifted = (keys, updatedAt) => ({
  deletions: keys.map((id) => ({ id, updatedAt, deleted: false, keptSince: NEVER_STAMPED })),
});

/**
 * The keys of some records and of all that goes with them: the records joined to them, their
 * drafts and, if the user says so, the records that may go along.
 * @type {(journal: Journal, kind: Kind, ids: Set<string>, withLinked: boolean) => string[]}
 */
function cascade(journal, kind, ids, withLinked) {
  if (ids.size === 0) return [];
  const joined = [...aliasesOf(journal, kind)].flatMap(([id, to]) => (ids.has(to) ? id : []));
  const following = KINDS.flatMap((other) => {
    const fields = Object.entries(other.links ?? {})
      .filter(([, { to, mayGoAlong }]) => withLinked && mayGoAlong && to === kind.list)
      .map(([field]) => field)
      .concat(other.draftOf === kind.list ? 'id' : []);
    /** @type {any[]} */
    const records = fields.length > 0 ? liveJournal(journal)[other.list] : [];
    const linked = records.filter((record) => fields.some((field) => ids.has(record[field])));
    return cascade(journal, other, new Set(linked.map(({ id }) => id)), withLinked);
  });
  return [...ids, ...joined].map((id) => keyOf(kind, { id })).concat(following);
}

/**
 * @param {Journal} journal
 * @param {Kind} kind
 * @param {ReturnType<Kind['deleted']>['payload']} payload
 * @returns {Patch}
 */
export function deletionOf(journal, kind, { ids, withLinked = false, erase, unasked, at }) {
  const wanted = new Set(ids);
  const isWanted = (/** @type {Stored} */ { id }) => wanted.has(id);
  const live = recordsOf(liveJournal(journal), kind)
    .filter(isWanted)
    .map(({ id }) => id);
  if (live.length === 0) return {};
  const keys = cascade(journal, kind, new Set(live), withLinked);
  const shown = visibleJournal(journal);
  const kept = withLinked ? null : kind.onDelete?.(recordsOf(shown, kind).filter(isWanted), shown);
  const deletions = marksPlaced(keys, nextStamp(journal, at), at).deletions.map((mark) =>
    mark.id.startsWith(kind.prefix)
      ? { ...mark, ...(unasked && { unasked }), ...kept?.(mark.id.slice(kind.prefix.length)) }
      : mark,
  );
  const put = { deletions };
  return erase ? { put, remove: { [kind.list]: live } } : { put };
}

/** @type {(kind: Kind, record: any) => Stored} */
function labelOf(kind, record) {
  const blanks = Object.entries(kind.defaults).filter(([field]) => !kind.label?.includes(field));
  return { ...record, ...Object.fromEntries(blanks), labelOnly: true };
}

/**
 * Removes deleted records and their parts. One with a label keeps that while anything links to it,
 * and a label that nothing needs any more goes too.
 * @param {Journal} journal
 * @param {Iterable<string>} keys
 * @returns {Required<Pick<Patch, 'put' | 'remove'>>}
 */
export function erasureOf(journal, keys) {
  const erased = new Set(keys);
  /** @type {(kind: Kind, record: Stored) => boolean} */
  const goes = (kind, record) =>
    Boolean(record.labelOnly) ||
    (erased.size > 0 &&
      (erased.has(keyOf(kind, record)) || isPartOf(kind, record, (key) => erased.has(key))));
  const going = KINDS.flatMap((kind) =>
    recordsOf(journal, kind)
      .filter((record) => goes(kind, record))
      .map((record) => ({ kind, record, key: keyOf(kind, record) })),
  );
  const needed = going.some(({ kind }) => kind.label)
    ? referencedKeys(journal, new Set(going.map(({ key }) => key)))
    : new Set();
  // What links to a joined record shows the label of the one that was kept.
  const byKey = new Map(going.map((one) => [one.key, one]));
  for (const key of needed) {
    const one = byKey.get(key);
    if (one?.kind.label && one.record.joinedTo) needed.add(one.kind.prefix + one.record.joinedTo);
  }

  /** @type {{put: Record<string, any[]>, remove: Record<string, string[]>}} */
  const { put, remove } = { put: {}, remove: {} };
  for (const { kind, record, key } of going) {
    if (!kind.label || !needed.has(key)) (remove[kind.list] ??= []).push(record.id);
    else if (!record.labelOnly) (put[kind.list] ??= []).push(labelOf(kind, record));
  }
  return { put, remove };
}
