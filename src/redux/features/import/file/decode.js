import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import { inSlices } from '../../../common/jobs.js';
import { MOST_MEGABYTES, Refusal } from './refusal.js';

/** @import { JobOptions } from '../../../common/jobs.js' */

/** @typedef {{name: string, size: number, bytes: () => Promise<Uint8Array> | Uint8Array}} SourceFile */

const SAMPLE_BYTES = 2048;
const WORKBOOK = /\.(xls[xmb]|ods|numbers)$/i;
/** The first bytes of a zip, which today's workbooks are, and of an old Excel file. */
const WORKBOOK_START = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
/** The Latin siblings of Windows-1252, and what the decoder does not have. */
const UNLIKELY = /^(ISO-8859-[29]|windows-125[0478]|UTF-32.*|ISO-2022-..)$/;
const NOT_WRITING = /[\0-\x08\x0e-\x1a\x1c-\x1f\ufffd]/g;

const SAVE_AS_CSV = 'This is a workbook. Save it as CSV first, then import that file.';
const NOT_TEXT = 'This is not a text file. Choose a CSV file that a spreadsheet has saved.';

/**
 * The part that tells the encoding: where plain ASCII first ends. Detection on a whole file would
 * take ten times as long as parsing it.
 * @param {Uint8Array} bytes
 * @param {JobOptions} job
 */
async function tellingPart(bytes, { signal }) {
  let first = -1;
  const blocks = Array.from({ length: Math.ceil(bytes.length / SAMPLE_BYTES) });
  await inSlices(
    blocks,
    (_, block) => {
      const end = Math.min(bytes.length, (block + 1) * SAMPLE_BYTES);
      for (let at = block * SAMPLE_BYTES; first < 0 && at < end; at += 1) {
        if (bytes[at] > 127) first = at;
      }
    },
    { signal },
  );
  // An even start keeps the pairs of UTF-16 together.
  const start = Math.max(0, first - (first % 2) - SAMPLE_BYTES / 8);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** @type {(name: string) => number} Any bytes at all can be read as UTF-16. */
const leastFor = (name) => (name.startsWith('UTF-16') ? 50 : 10);

/**
 * The best of chardet's guesses. Its first alone would take English notes in UTF-8 with one accent
 * for Latin-1, and "£45" in Windows-1252 for Polish.
 * @param {Uint8Array} bytes
 */
function encodingOf(bytes) {
  const guesses = chardet
    .analyse(bytes)
    .filter(({ name, confidence }) => confidence > leastFor(name) && !UNLIKELY.test(name));
  return (guesses.find(({ name }) => name === 'UTF-8') ?? guesses[0])?.name ?? 'windows-1252';
}

/**
 * @param {SourceFile} file
 * @param {JobOptions} job
 */
export async function textOf({ name, size, bytes: readBytes }, job) {
  if (WORKBOOK.test(name)) throw new Refusal(SAVE_AS_CSV);
  if (/\.zip$/i.test(name)) {
    throw new Refusal('This is a zip archive. If it is a backup, open it with Restore.');
  }
  if (size > MOST_MEGABYTES * 2 ** 20) {
    throw new Refusal(`This file is over ${MOST_MEGABYTES} MB. Split it into smaller files.`);
  }
  const bytes = await readBytes();
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (WORKBOOK_START.test(start)) throw new Refusal(SAVE_AS_CSV);
  if (start === '%PDF') throw new Refusal(NOT_TEXT);

  const text = legacyHookDecode(bytes, encodingOf(await tellingPart(bytes, job)));
  const head = text.slice(0, SAMPLE_BYTES);
  if ((head.match(NOT_WRITING)?.length ?? 0) > 1 + head.length / 25) throw new Refusal(NOT_TEXT);
  return text;
}
