import { Directory, File, Paths } from 'expo-file-system';
import { byId } from '../../common/collections.js';
import { today } from '../../common/dates.js';
import { deleteIfThere } from '../../device/files/deleteIfThere.js';
import { differencesBetween } from '../../records/journal/differences.js';
import { countRecords, kindOf, recordsById } from '../../records/journal/journal.js';
import { journalText, readJournalText } from './journalFile.js';
import { writeText } from './writeText.js';

// Android deletes a database that it finds corrupt. One journal.json beside it outlives that.

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { State } from '../../store.js' */

/** Keeps the work away from the launch, and from the change that calls for it. */
export const COPY_AFTER_MS = 20000;

const COPY_NAME = /^journal-\d{4}-\d\d-\d\d\.json$/;

const folder = () => new Directory(Paths.document, 'safety');

/** There are two only if a kill came between storing one and removing the one before. */
const latestName = () =>
  (folder().exists ? folder().list() : [])
    .map(({ name }) => name)
    .filter((name) => COPY_NAME.test(name))
    .sort()
    .at(-1);

/**
 * @typedef {object} SafetyCopy
 * @property {import('../../common/dates.js').Day} day
 * @property {(job: JobOptions) => Promise<import('./journalFile.js').Contents>} read
 * @property {() => void} discard
 */

/** @returns {SafetyCopy | null} */
export function findSafetyCopy() {
  const name = latestName();
  if (!name) return null;
  return {
    day: name.slice('journal-'.length, -'.json'.length),
    read: async (job) => readJournalText(await new File(folder(), name).text(), job),
    discard: () => deleteIfThere(folder()),
  };
}

/** @type {(before: Journal, after: Journal) => boolean} A draft that is saved goes too, but is not erased. */
const hasErased = (before, after) =>
  differencesBetween(before, after).some(({ kind, written, replaced }) => {
    const kept = byId(written.filter(({ labelOnly }) => !labelOnly));
    const isSaved = (/** @type {{id: string}} */ { id }) =>
      kind.draftOf && recordsById(after, kindOf(kind.draftOf)).has(id);
    return replaced.some((record) => !kept.has(record.id) && !isSaved(record));
  });

/**
 * @param {Journal} journal
 * @param {Record<string, string>} damaged
 * @param {boolean} isOutdated Whether today's copy holds what has been erased.
 */
async function replaceCopy(journal, damaged, isOutdated) {
  if (countRecords(journal) + Object.keys(damaged).length === 0) return deleteIfThere(folder());
  const name = `journal-${today()}.json`;
  if (latestName() === name && !isOutdated) return;
  const partial = () => new File(folder(), 'partial');
  try {
    await writeText(partial(), await journalText(journal, damaged));
    // A move onto the old copy would delete it first. One to a new name is whole or absent.
    await partial().move(new File(folder(), name), { overwrite: true });
  } finally {
    deleteIfThere(partial());
  }
  for (const old of folder().list()) if (old.name !== name) old.delete();
}

/**
 * Copies the stored journal once a day, and again after anything is erased. A journal that has lost its database is back before the
 * age gate, which only follows the offer of the copy, so it never replaces a copy unasked.
 * @param {{getState: () => State, subscribe: (listener: () => void) => () => void}} store
 * @returns {() => void} Stops.
 */
export function keepSafetyCopy(store) {
  /** @type {Journal | null} */
  let seen = null;
  let isCopied = false;
  /** @type {ReturnType<typeof setTimeout> | undefined} Set until the copy is done. */
  let timer;

  async function copy() {
    const { stored, damaged } = store.getState().storage;
    const isOutdated = Boolean(seen && stored && hasErased(seen, stored));
    [seen, isCopied] = [stored, true];
    // After a failure the last copy stands, and the next change tries again.
    if (stored?.settings.ageConfirmed)
      await replaceCopy(stored, damaged, isOutdated).catch(() => {});
    timer = undefined;
  }

  function follow() {
    const { stored } = store.getState().storage;
    seen ??= stored;
    if (stored && (stored !== seen || !isCopied)) timer ??= setTimeout(copy, COPY_AFTER_MS);
  }

  const unsubscribe = store.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
