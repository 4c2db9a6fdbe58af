import { now, today } from '../../common/dates.js';
import { aFewAtOnce, splitProgress, stopIfCancelled } from '../../common/jobs.js';
import { saveFile } from '../../device/files/saveFile';
import { holdPhotos } from '../../device/photos/holds.js';
import { isPhotoName } from '../../device/photos/photo.js';
import { listPhotos, photoFile } from '../../device/photos/photoStore';
import { saveChange } from '../../device/storage/save.js';
import { nextStamp } from '../../records/journal/clock.js';
import { countRecords, photosIn } from '../../records/journal/journal.js';
import { settingsChanged } from '../../records/journal/settings.js';
import { journalToCsv } from '../export/csv.js';
import { eraseExpired } from '../recentlyDeleted/thunks.js';
import { JOURNAL, thumbOf } from './entries.js';
import { journalText } from './journalFile.js';
import { writeZip } from './zipFile';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Thunk } from '../../store.js' */

/** For the progress bar: zipping a photo takes about as long as writing this many records. */
const PHOTO_WEIGHT = 100;

/**
 * The photos of the records, and of those that are damaged but may yet be mended.
 * @param {Journal} journal
 * @param {Record<string, string>} damaged
 */
async function photoNames(journal, damaged) {
  const names = photosIn({ ...journal, versions: [] });
  const unreadable = Object.values(damaged).join();
  for (const name of unreadable ? await listPhotos() : []) {
    if (unreadable.includes(name)) names.add(name);
  }
  return [...names].filter(isPhotoName);
}

/**
 * @param {string[]} names
 * @param {JobOptions} job
 */
async function findPhotos(names, job) {
  /** @type {Parameters<typeof writeZip>[1]} */
  const files = [];
  let missing = 0;
  /** @param {string} name */
  async function find(name) {
    const [full, thumb] = await Promise.all([photoFile(name, 'full'), photoFile(name, 'thumb')]);
    if (!full) missing += 1;
    else files.push({ name, file: full });
    if (full && thumb) files.push({ name: thumbOf(name), file: thumb });
  }
  await aFewAtOnce(names, find, job);
  return { files, missing };
}

/**
 * Hands over a zip of the whole journal, and only then counts it as a backup.
 * @param {JobOptions} job
 * @returns {Thunk<Promise<{handedOver: boolean, missingPhotos: number}>>}
 */
export const backUp = (job) => async (dispatch, getState) => {
  dispatch(eraseExpired());
  const { journal, storage } = getState();
  const records = countRecords(journal);
  // The file has these too, so a fresh install knows that all it restored is backed up.
  const stamp = { lastBackupAt: now(), backedUpTo: nextStamp(journal, now()) };
  const names = await photoNames(journal, storage.damaged);
  const release = holdPhotos(names);
  try {
    const [json, csv, finding, zipping] = splitProgress(job, [
      records / 2,
      records,
      names.length,
      3 * records + PHOTO_WEIGHT * names.length + 1,
    ]);
    const stamped = { ...journal, settings: { ...journal.settings, ...stamp } };
    const texts = [
      { name: JOURNAL, text: await journalText(stamped, storage.damaged, json) },
      ...(await journalToCsv(journal, csv)),
    ];
    const photos = await findPhotos(names, finding);
    const zip = await writeZip(texts, photos.files, zipping);
    try {
      stopIfCancelled(job);
      const name = `whisky-journal-${today()}.zip`;
      const handedOver = await saveFile({ name, type: 'application/zip', ...zip.file });
      if (handedOver) await dispatch(saveChange(settingsChanged(stamp)));
      return { handedOver, missingPhotos: photos.missing };
    } finally {
      zip.dispose();
    }
  } finally {
    release();
  }
};
