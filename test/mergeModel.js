// What must be true of journals that exchange backups, worked out from what their users did and
// saw. It never reads a stamp.
import { isSame } from '../src/redux/common/collections.js';
import {
  KINDS,
  RECORD_KINDS,
  recordsById,
  SHARED_KINDS,
} from '../src/redux/records/journal/journal.js';
import { isPartOf, keyOf } from '../src/redux/records/journal/references.js';
import { fieldsOf, groupOf, pathsIn } from '../src/redux/records/base/stamps.js';
import { aliasesOf, liveJournal, visibleJournal } from '../src/redux/records/journal/visible.js';

/** Clocks are up to a day apart, so of two changes further apart than this the later must win. */
const SURELY_LATER_MS = 25 * 3600 * 1000;

const EXISTS = 'exists';

/** What was just typed into a new record. It counts, since another device may add the same id. */
function typedInto(kind, record, before) {
  const isNewWord = (value) => /^w\d+x/.test(value) && !JSON.stringify(before).includes(value);
  const fields = fieldsOf(kind, record);
  return Object.keys(fields).filter((path) =>
    path === 'rating' ? fields[path] < 80 : isNewWord(fields[path]),
  );
}

/** The fields that differ in any of these pairs of a record, each with the rest of its group. */
const changedIn = (kind, pairs) =>
  pairs
    .map((pair) => pair.map((record) => fieldsOf(kind, record)))
    .flatMap(([was, is]) =>
      Object.keys({ ...was, ...is }).filter((path) => !isSame(was[path], is[path])),
    )
    .map((path) => groupOf(kind, path))
    // A round only moves on, and its reveal gives a note its bottle and a guess its points.
    .filter(
      (group) => group !== (pairs[0][1].round ? 'lineup' : kind.draftOf ? 'bottle' : 'result'),
    )
    .flatMap((group) => pathsIn(kind, group));

/** The changes that one action of a user made to the records that they see. */
export function changesBetween(before, after) {
  return RECORD_KINDS.flatMap((kind) => {
    const [stored, old, current] = [before, liveJournal(before), liveJournal(after)].map(
      (journal) => recordsById(journal, kind),
    );
    const change = (record, path, value, marks) => ({
      kind,
      id: record.id,
      path,
      value,
      record,
      ...marks,
    });

    function changesOf(record) {
      const { id } = record;
      const isBack = stored.has(id) && !old.has(id);
      const earlier = old.get(id) ?? (kind.draftOf || record.joinedTo ? undefined : stored.get(id));
      // A reading that opens an emptied bottle changes the status only on screen.
      const statuses = [before, after].map((journal) => ({
        status: recordsById(visibleJournal(journal), kind).get(id)?.status,
      }));
      // One that comes back is compared as it is stored, since a join may have redirected its links.
      const latest = isBack && earlier ? storedNow.get(id) : record;
      const pairs = [[earlier, latest], ...(earlier?.levelAt !== record.levelAt ? [statuses] : [])];
      const paths = earlier ? changedIn(kind, pairs) : typedInto(kind, record, before);
      // A step of a round may revive it, or give way to a copy that is further on.
      const mayGiveWay = old.has(id) && paths.length === 0;
      if (mayGiveWay && !record.round) return [];
      return [
        change(record, EXISTS, true, { isBack, mayGiveWay }),
        ...paths.map((path) => change(record, path, fieldsOf(kind, record)[path])),
        // What a draft held is as old as its typing, which a Save does not tell.
        ...(earlier ? [] : [...(kind.words ?? []), 'rating'])
          .filter((path) => record[path])
          .map((path) => change(record, path, record[path], { mayGiveWay: true })),
      ];
    }

    const gone = [...old.values()].filter(({ id }) => !current.has(id));
    // A link that now shows another id, because its bottle came back, is nobody's edit.
    const storedNow = recordsById(after, kind);
    const isUntouched = ({ id }) => old.has(id) && storedNow.get(id) === stored.get(id);
    const changed = [...current.values()].filter(
      (record) => !isUntouched(record) && !isSame(record, old.get(record.id)),
    );
    return [...gone.map((record) => change(record, EXISTS, false)), ...changed.flatMap(changesOf)];
  });
}

const supersedes = (later, change) =>
  !later.mayGiveWay && (later.seen.has(change) || later.time - change.time > SURELY_LATER_MS);

/**
 * The fields that hold none of their last changes' values. `changes` have the true `time`, and the
 * changes that their user had `seen`.
 */
export function lostChanges(journal, changes) {
  const live = liveJournal(journal);
  const resolved = (kind, value) =>
    Object.values(kind.links ?? {}).reduce((json, { to }) => {
      const aliases = aliasesOf(
        journal,
        KINDS.find(({ list }) => list === to),
      );
      return JSON.parse(JSON.stringify(json), (_, part) => aliases.get(part) ?? part);
    }, value ?? null);

  const byField = new Map();
  for (const change of changes) {
    const field = `${keyOf(change.kind, change)} ${change.path}`;
    byField.set(field, [...(byField.get(field) ?? []), change]);
  }
  return [...byField].flatMap(([field, all]) => {
    const [{ kind, id, path, record: seen }] = all;
    const record = recordsById(live, kind).get(id);
    // A part comes and goes with its whole, and a draft with its Save.
    const isDerived = kind.draftOf || isPartOf(kind, seen, () => true);
    if (path === EXISTS ? isDerived : !record || all.every(({ mayGiveWay }) => mayGiveWay))
      return [];
    const value = path === EXISTS ? Boolean(record) : fieldsOf(kind, record)[path];
    const last = all.filter((change) => !all.some((other) => supersedes(other, change)));
    const wanted = last.map((change) => resolved(kind, change.value));
    return wanted.some((one) => isSame(one, value ?? null)) ? [] : { field, value, wanted };
  });
}

/** The words and photos that a device shows. */
export const wordsIn = ({ shown }) =>
  RECORD_KINDS.flatMap((kind) =>
    shown[kind.list].flatMap((record) =>
      (kind.words ?? []).map((path) => fieldsOf(kind, record)[path]),
    ),
  ).filter(Boolean);

/** The keys of the stored records that no screen leads to. */
export function unreachable(device) {
  const { journal, shown } = device;
  const keys = new Set([
    ...device.recentlyDeleted.flatMap((item) => item.keys),
    ...RECORD_KINDS.flatMap((kind) => [
      ...shown[kind.list].map((record) => keyOf(kind, record)),
      ...[...aliasesOf(journal, kind).keys()].map((id) => keyOf(kind, { id })),
    ]),
  ]);
  const glasses = new Set();
  const isOnItsGlass = ({ flightId, glass }) =>
    !glasses.has(flightId + glass) &&
    glasses.add(flightId + glass) &&
    shown.flights.find(({ id }) => id === flightId).round.stage !== 'revealed';
  return [
    ...RECORD_KINDS.flatMap((kind) =>
      journal[kind.list]
        .filter((record) => !record.labelOnly)
        .filter((record) =>
          isPartOf(kind, record, () => true)
            ? isPartOf(kind, record, (key) => !keys.has(key))
            : !keys.has(keyOf(kind, record)),
        )
        .map((record) => keyOf(kind, record)),
    ),
    ...shown.unfinishedNotes
      .filter((note) => note.glass && !isOnItsGlass(note))
      .map(({ id }) => id),
  ];
}

export const invalidRecords = ({ journal }) =>
  KINDS.flatMap(({ list, isValid }) => journal[list].filter((record) => !isValid(record)));

/** The flights that show a guest twice, or a pour outside a round's glasses. */
export const flightsWithRepeats = ({ shown }) =>
  shown.flights.filter(({ round, bottleIds, guestIds }) =>
    [round ? [] : bottleIds, guestIds].some((ids) => new Set(ids).size < ids.length),
  );

/** What a device shows, without what it notes for itself or takes from its own Recently deleted. */
export const recordsShown = ({ shown }) =>
  RECORD_KINDS.map(({ list }) =>
    shown[list].map(({ arrivedAfter, round, ...record }) => ({
      ...record,
      round: round && { ...round, deleted: [] },
    })),
  );

/** How many records, or marks of them, a backup does not have as they are now. */
export function countMissing(journal, backedUp) {
  const keys = SHARED_KINDS.flatMap((kind) => {
    const old = recordsById(backedUp, kind);
    // Erasing a record and revealing a note's glass change nothing that the user wrote.
    const isNew = (record) =>
      record !== old.get(record.id) &&
      !(
        old.get(record.id)?.updatedAt === record.updatedAt &&
        old.get(record.id).arrivedAfter === record.arrivedAfter &&
        (record.labelOnly || kind.draftOf)
      );
    return journal[kind.list]
      .filter(isNew)
      .map((record) => (kind.list === 'deletions' ? record.id : keyOf(kind, record)));
  });
  return new Set(keys).size;
}

/** The drafts of tastings that were saved with all that had been typed in them. */
export function draftsOvertaken({ shown }, changes) {
  const changesOf = (list, id) =>
    changes.filter((one) => one.kind.list === list && one.id === id && one.value !== false);
  return shown.unfinishedNotes.filter(({ id }) => {
    const typed = changesOf('unfinishedNotes', id);
    const saves = changesOf('tastings', id).filter(({ isBack }) => !isBack);
    const isSaved = shown.tastings.some((tasting) => tasting.id === id);
    return (
      isSaved && typed.length > 0 && saves.some(({ seen }) => typed.every((one) => seen.has(one)))
    );
  });
}
