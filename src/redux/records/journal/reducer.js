import { byId, changedFields, findRecord, isSame } from '../../common/collections.js';
import { fieldsOf, groupOf, pathsIn, stampOf, withEdit } from '../base/stamps.js';
import { nextStamp } from './clock.js';
import { deletionOf, marksLifted } from './deleting.js';
import {
  applyPatch,
  emptyJournal,
  journalPatched,
  KINDS,
  recordsJoined,
  recordsOf,
  batchActions,
} from './journal.js';
import { keyOf } from './references.js';
import { settingsReducer } from './settings.js';
import { versionOf, versionsBetween } from './versions.js';
import { deletionsOf, liveJournal, visibleJournal } from './visible.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Stored } from '../base/defineKind.js' */
/** @import { Journal, Kind, Patch } from './journal.js' */

/**
 * @param {Stored[]} records
 * @param {Set<string>} ids
 */
function pick(records, ids) {
  // Nearly every edit is of one record, which is found faster by itself.
  const [only] = ids.size === 1 ? ids : [];
  return byId(records.filter(only ? ({ id }) => id === only : ({ id }) => ids.has(id)));
}

/**
 * Stamps the fields that an edit changes, on screen or in storage. The rest of a field's group is
 * written as the user saw it.
 * @param {Journal} journal
 * @param {Kind} kind
 * @param {[shown: Stored, fields: object][]} edits
 * @param {string} at
 * @returns {Patch}
 */
export function editOf(journal, kind, edits, at) {
  if (edits.length === 0) return {};
  const ids = new Set(edits.map(([{ id }]) => id));
  const [stored, live] = [journal, liveJournal(journal)].map((one) => pick(one[kind.list], ids));
  const stamp = nextStamp(journal, at);
  const put = edits.flatMap(([shown, given]) => {
    const [seen, kept] = [fieldsOf(kind, shown), fieldsOf(kind, live.get(shown.id))];
    const wanted = fieldsOf(kind, given);
    const changes = Object.keys(wanted)
      .filter((path) => !isSame(wanted[path], seen[path]) || !isSame(wanted[path], kept[path]))
      .flatMap((path) => pathsIn(kind, groupOf(kind, path)))
      .map((path) => [path, path in wanted ? wanted[path] : seen[path]]);
    if (changes.length === 0) return [];
    const fields = Object.fromEntries(changes);
    const record = /** @type {Stored} */ (stored.get(shown.id));
    return [withEdit(kind, record, kind.onEdit?.(fields, stamp, wanted) ?? fields, stamp)];
  });
  return { put: { [kind.list]: put } };
}

/** @type {(kind: Kind, draft: Stored) => string[]} */
const typedIn = (kind, draft) =>
  Object.keys(fieldsOf(kind, draft)).filter(
    (path) => path.startsWith('form.') && stampOf(draft, groupOf(kind, path)),
  );

/**
 * When each field of a draft was typed, under the names of the record that it is saved as.
 * @type {(draft: Stored, saved: string) => Record<string, string>}
 */
function stampsFrom({ stamps = {} }, saved) {
  const typed = Object.entries(stamps).filter(([name]) => name.startsWith('form.'));
  return {
    ...Object.fromEntries(typed.map(([name, at]) => [name.slice('form.'.length), at])),
    saved,
  };
}

/**
 * @param {Journal} journal
 * @param {Kind} kind
 * @param {ReturnType<Kind['added']>['payload']} payload
 * @param {Stored} [draft]
 * @returns {Patch}
 */
function additionOf(journal, kind, { id, fields, base, isResumed, at }, draft) {
  const stamp = nextStamp(journal, at);
  const key = keyOf(kind, { id });
  const mark = deletionsOf(journal, kind).get(key);
  // Other devices may hold edits of the deleted record, which the new values must outrank.
  const start = base ?? (mark ? {} : fields);
  const first = {
    ...kind.create({ ...start, id }, at),
    updatedAt: stamp,
    ...(isResumed && draft && { stamps: stampsFrom(draft, stamp) }),
  };
  const wanted = { ...fieldsOf(kind, first), ...fieldsOf(kind, fields) };
  const changes = start === fields ? {} : changedFields(fieldsOf(kind, first), wanted);
  const deleted = mark && findRecord(recordsOf(journal, kind), id);
  const typed = deleted ? typedIn(kind, deleted) : [];
  for (const path of typed) changes[path] = wanted[path];
  const record = Object.keys(changes).length > 0 ? withEdit(kind, first, changes, stamp) : first;
  // It takes the place of the deleted record, so what was written in that becomes a version.
  const written = kind.draftOf ? typed : (kind.words ?? []);
  const versions = deleted && versionOf(kind, deleted, wanted, written, mark.keptSince);
  return { put: { [kind.list]: [record], versions, ...(mark && marksLifted([key], stamp)) } };
}

/**
 * Adds or edits a record, which ends its draft. That needs no mark: a merge can tell that the
 * draft is older than the record.
 * @param {Journal} journal
 * @param {Kind} kind
 * @param {ReturnType<Kind['added' | 'edited']>} action
 * @returns {Patch}
 */
function saveOf(journal, kind, action) {
  const { id, fields, at } = action.payload;
  const { sharedId } = kind;
  const records = recordsOf(visibleJournal(journal), kind);
  const shown =
    findRecord(records, id) ?? (sharedId && records.find((one) => sharedId(one) === id));
  const drafts = KINDS.find(({ draftOf }) => draftOf === kind.list);
  const draft = drafts && findRecord(recordsOf(liveJournal(journal), drafts), id);
  const remove = draft && { [drafts.list]: [id] };
  if (shown) return { ...editOf(journal, kind, [[shown, fields]], at), remove };
  if (!kind.added.match(action)) return {};
  return { ...additionOf(journal, kind, action.payload, draft), remove };
}

/** @type {(journal: Journal, action: UnknownAction) => Patch} */
function patchFor(journal, action) {
  if (journalPatched.match(action)) return action.payload;
  const kind = KINDS.find(({ noun }) => action.type.startsWith(`${noun}/`));
  if (!kind) return { settings: settingsReducer(journal.settings, action) };
  if (kind.added.match(action) || kind.edited.match(action)) return saveOf(journal, kind, action);
  if (kind.deleted.match(action)) return deletionOf(journal, kind, action.payload);
  const edits = kind.editsFor?.(action, visibleJournal(journal)[kind.list]) ?? [];
  return editOf(journal, kind, edits, /** @type {any} */ (action).payload.at);
}

/** @param {Journal} journal */
export const reconciled = (journal) =>
  KINDS.reduce((next, { list, reconcile }) => {
    const records = reconcile?.(next[list], next) ?? next[list];
    return records === next[list] ? next : { ...next, [list]: records };
  }, journal);

/** @type {(journal: Journal | undefined, action: UnknownAction) => Journal} */
export function journalReducer(journal = emptyJournal(), action) {
  if (batchActions.match(action)) return action.payload.reduce(journalReducer, journal);
  if (recordsJoined.match(action)) {
    const joined = journalReducer(journal, action.payload);
    return applyPatch(joined, { put: { versions: versionsBetween(journal, joined) } });
  }
  return reconciled(applyPatch(journal, patchFor(journal, action)));
}
