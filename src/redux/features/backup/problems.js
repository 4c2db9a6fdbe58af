import { causeOf } from '../../common/text.js';
import { isDiskFull } from '../../device/files/isDiskFull.js';

/** Well above what 2,000 photos and 200,000 tastings need. */
export const LIMITS = {
  allBytes: 8e9,
  journalBytes: 250e6,
  photoBytes: 25e6,
  files: 50000,
  records: 1e6,
  values: 1e7,
};

const MESSAGES = {
  notZip: 'This file is not a zip file. Choose the one that “Back up” made.',
  truncated:
    'This zip file is incomplete or damaged: its end is missing. It may not have been downloaded or copied in full.',
  checksum:
    'This backup is damaged: a file in it does not match its checksum. Copy it again, or try another backup.',
  otherZip:
    'This zip file is not a backup of Whisky Journal: it holds no journal. Choose the one that “Back up” made.',
  ambiguous: 'This backup has been altered: two of its files go by the same name.',
  locked: 'This zip file is locked with a password. Choose the backup as “Back up” made it.',
  unreadable: 'This backup is damaged: the journal in it can’t be read. Try another backup.',
  newer: 'This backup was made by a newer version of Whisky Journal. Update the app to restore it.',
  tooLarge: `This file is too large to be a backup. The limit is ${LIMITS.allBytes / 1e9} GB in ${LIMITS.files} files, with ${LIMITS.records / 1e6} million records in ${LIMITS.journalBytes / 1e6} MB, and ${LIMITS.photoBytes / 1e6} MB a photo.`,
  diskFull: 'There is not enough space on this device. Free some and try again.',
};

/** A backup that could not be made or read, for a reason that the user can act on. */
export class BackupProblem extends Error {
  /** @param {keyof typeof MESSAGES} reason */
  constructor(reason) {
    super(MESSAGES[reason]);
  }
}

/**
 * Why a file's entries could not be listed. Every zip starts with "PK", and lists them at its end.
 * @param {Uint8Array} start
 */
export const whyNotListed = (start) =>
  new BackupProblem(String.fromCharCode(...start) === 'PK' ? 'truncated' : 'notZip');

/** @param {unknown} error */
export function explain(error) {
  if (error instanceof BackupProblem) return error.message;
  return isDiskFull(error) ? MESSAGES.diskFull : `The cause: ${causeOf(error)}`;
}
