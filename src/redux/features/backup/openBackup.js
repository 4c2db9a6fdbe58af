import { splitProgress, stopIfCancelled } from '../../common/jobs.js';
import { backupEntries, JOURNAL, thumbOf } from './entries.js';
import { readJournalText } from './journalFile.js';
import { BackupProblem, LIMITS } from './problems.js';
import { openZip } from './zipFile';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Entry } from './entries.js' */

/**
 * A backup that has passed every check. Its photos wait outside the journal until `dispose`.
 * @typedef {import('./journalFile.js').Contents & {
 *   photo: (name: string) => {full: string, thumb?: string} | undefined,
 *   dispose: () => void,
 * }} Backup
 */

/** For the progress bar: reading a byte of records takes as long as unpacking this many. */
const READING_WEIGHT = 5;

/**
 * Checks a whole file and reads it. Nothing in the journal changes.
 * @param {import('../../device/files/pickFile.js').PickedFile} picked
 * @param {JobOptions} job
 * @returns {Promise<Backup>}
 */
export async function openBackup(picked, job) {
  if (picked.size > LIMITS.allBytes) throw new BackupProblem('tooLarge');
  const zip = await openZip(picked);
  try {
    const entries = backupEntries(zip.entries);
    const journal = /** @type {Entry} */ (entries.get(JOURNAL));
    const all = [...entries.values()];
    const [unpacking, reading] = splitProgress(job, [
      all.reduce((sum, { size }) => sum + size, 0),
      journal.size * READING_WEIGHT,
    ]);
    await zip.unpack(all, unpacking);
    const contents = await readJournalText(await zip.text(journal), reading);
    stopIfCancelled(job);

    /** @param {string} name */
    function photo(name) {
      const [full, thumb] = [entries.get(name), entries.get(thumbOf(name))];
      return full && { full: zip.file(full), thumb: thumb && zip.file(thumb) };
    }
    return { ...contents, photo, dispose: zip.dispose };
  } catch (error) {
    zip.dispose();
    throw error;
  }
}
