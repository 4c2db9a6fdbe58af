import { Directory, File, Paths } from 'expo-file-system';
import {
  BEST_SPEED,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { newId } from '../../common/collections.js';
import { aFewAtOnce, inSlices, splitProgress, stopIfCancelled } from '../../common/jobs.js';
import { deleteIfThere } from '../../device/files/deleteIfThere.js';
import { isDiskFull } from '../../device/files/isDiskFull.js';
import { pathOf, startOf } from '../../device/files/zips.js';
import { BackupProblem, whyNotListed } from './problems.js';
import { writeText } from './writeText.js';

// The native module goes from file to file, so no photo passes through JavaScript.

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Entry } from './entries.js' */

/** @typedef {string} Stored A file as the photo store gives and takes it: here, a uri. */

/** A zip has one compression level. With more photos than this, compressing saves too little. */
const MOST_FILES_COMPRESSED = 200;

/** The module compares each wanted name with every entry, and iOS frees nothing until it returns. */
const NAMES_AT_ONCE = 200;

/** @type {Set<string>} */
const foldersInUse = new Set();

/** @param {File | Directory} entry */
function tidyAway(entry) {
  try {
    deleteIfThere(entry);
  } catch {
    // A cancelled job may still be writing in it. The next one tries again.
  }
}

/** A new folder for one job. Those that a kill left behind are removed. */
function workFolder() {
  const all = new Directory(Paths.cache, 'backup');
  for (const old of all.exists ? all.list() : []) if (!foldersInUse.has(old.name)) tidyAway(old);
  const folder = new Directory(all, newId());
  folder.create({ intermediates: true });
  foldersInUse.add(folder.name);
  function dispose() {
    foldersInUse.delete(folder.name);
    tidyAway(folder);
  }
  return { folder, dispose };
}

/** iOS does not say that a full disk is why it could not zip. */
function needSpace(/** @type {number} */ bytes) {
  if (bytes > Paths.availableDiskSpace) throw new BackupProblem('diskFull');
}

/**
 * Counts the module's events, one a file. Android's own figure is always 100% for a list of files.
 * @param {number} count
 * @param {JobOptions} job
 * @param {() => Promise<unknown>} work
 */
async function withProgress(count, job, work) {
  let done = 0;
  const subscription = subscribe(() => job.onProgress?.(Math.min(done++, count), count));
  try {
    await work();
  } finally {
    subscription.remove();
  }
}

/**
 * @param {{name: string, text: string}[]} texts
 * @param {{name: string, file: Stored}[]} photos
 * @param {JobOptions} job
 * @returns {Promise<{file: {uri: string} | {blob: Blob}, dispose: () => void}>}
 */
export async function writeZip(texts, photos, job) {
  const { folder, dispose } = workFolder();
  try {
    const count = texts.length + photos.length;
    const [copying, zipping] = splitProgress(job, [photos.length / 10, count]);
    const files = [];
    for (const { name, text } of texts) {
      files.push(new File(folder, name));
      await writeText(files[files.length - 1], text, { signal: job.signal });
    }
    /** An entry is named after its file, so a thumbnail needs a copy under another name. */
    async function add(/** @type {typeof photos[number]} */ { name, file }) {
      const stored = new File(file);
      const named = stored.name === name ? stored : new File(folder, name);
      files.push(named);
      if (named !== stored) await stored.copy(named);
    }
    await aFewAtOnce(photos, add, copying);

    let bytes = 0;
    await inSlices(files, ({ size }) => (bytes += size));
    needSpace(bytes);
    const { uri } = new File(folder, 'backup.zip');
    const paths = files.map((file) => pathOf(file.uri));
    const compressionLevel = count > MOST_FILES_COMPRESSED ? NO_COMPRESSION : BEST_SPEED;
    await withProgress(count, zipping, () =>
      zip(paths, pathOf(uri), { compressionLevel, signal: job.signal }),
    );
    return { file: { uri }, dispose };
  } catch (error) {
    dispose();
    throw error;
  }
}

/**
 * Lists a zip without unpacking anything.
 * @param {import('../../device/files/pickFile.js').PickedFile} picked
 */
export async function openZip({ uri = '' }) {
  const listed = await listContents(pathOf(uri)).catch(() => {
    throw whyNotListed(startOf(uri));
  });
  const { folder, dispose } = workFolder();
  const fileOf = (/** @type {Entry} */ { name }) => new File(folder, name);

  /** @type {(names: string[] | undefined, job: JobOptions) => Promise<unknown>} */
  const extract = (entries, job) =>
    unzip(pathOf(uri), pathOf(folder.uri), { entries, signal: job.signal }).catch((error) => {
      stopIfCancelled(job);
      // Android gives a failed checksum the code of any other failure.
      throw isDiskFull(error) ? error : new BackupProblem('checksum');
    });

  return {
    /** @type {Entry[]} */
    entries: listed.map(({ path, size, isEncrypted }) => ({
      name: path,
      size,
      encrypted: isEncrypted,
    })),

    /** @type {(entries: Entry[], job: JobOptions) => Promise<void>} Checks each as it goes. */
    async unpack(entries, job) {
      needSpace(entries.reduce((sum, { size }) => sum + size, 0));
      const names = entries.map(({ name }) => name);
      await withProgress(names.length, job, async () => {
        if (names.length === listed.length) return extract(undefined, job);
        while (names.length > 0) await extract(names.splice(0, NAMES_AT_ONCE), job);
      });
      // The module skips links, and iOS skips the checksum of data that ends early.
      await inSlices(entries, (entry) => {
        if (fileOf(entry).size !== entry.size) throw new BackupProblem('checksum');
      });
    },

    text: (/** @type {Entry} */ entry) => fileOf(entry).text(),
    /** @type {(entry: Entry) => Stored} */
    file: (entry) => fileOf(entry).uri,
    dispose,
  };
}
