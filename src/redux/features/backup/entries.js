import { compareText } from '../../common/text.js';
import { isPhotoName } from '../../device/photos/photo.js';
import { BackupProblem, LIMITS } from './problems.js';

// A backup has no folders. Android's zip module adds a folder in one step, with no progress and no
// way to cancel, and every photo would first have to be copied into it.

/** @typedef {{name: string, size: number, encrypted: boolean}} Entry `size` is as unpacked. */

export const JOURNAL = 'journal.json';

/** @param {string} photo */
export const thumbOf = (photo) => photo.replace(/\.jpg$/, '.thumb.jpg');

/**
 * The folder that holds the journal: none, or any that a backup was unpacked into and zipped again
 * in. One that could lead out of where it is unpacked doesn't count.
 * @param {Entry[]} entries
 * @returns {string | undefined} With its last slash.
 */
const folderOf = (entries) =>
  entries
    .filter(
      ({ name }) => `/${name}`.endsWith(`/${JOURNAL}`) && !/^\/|\\|(^|\/)\.\.?\/|\/\//.test(name),
    )
    .map(({ name }) => name.slice(0, -JOURNAL.length))
    .sort((a, b) => a.split('/').length - b.split('/').length || compareText(a, b))[0];

/** @param {string} name */
function limitOf(name) {
  if ([JOURNAL, 'bottles.csv', 'scores.csv', 'tastings.csv'].includes(name))
    return LIMITS.journalBytes;
  return isPhotoName(name.replace(/\.thumb\.jpg$/, '.jpg')) ? LIMITS.photoBytes : 0;
}

/**
 * The entries that belong to a backup, by their name in it. No other is ever unpacked, which is
 * what keeps a name like "../x" from becoming a path.
 * @param {Entry[]} entries
 */
export function backupEntries(entries) {
  if (entries.length > LIMITS.files) throw new BackupProblem('tooLarge');
  const folder = folderOf(entries);
  if (folder === undefined) throw new BackupProblem('otherZip');

  /** @type {Map<string, Entry>} */
  const own = new Map();
  let allBytes = 0;
  for (const entry of entries) {
    // A phone's unzip takes a backslash for a slash, and with a name all that lies "under" it.
    const path = entry.name.replace(/\\/g, '/');
    const [name] = path.slice(folder.length).split('/');
    const limit = path.startsWith(folder) ? limitOf(name) : 0;
    if (!limit) continue;
    if (own.has(name) || entry.name !== folder + name) throw new BackupProblem('ambiguous');
    if (entry.encrypted) throw new BackupProblem('locked');
    allBytes += entry.size;
    if (entry.size > limit || allBytes > LIMITS.allBytes) throw new BackupProblem('tooLarge');
    own.set(name, entry);
  }
  return own;
}
