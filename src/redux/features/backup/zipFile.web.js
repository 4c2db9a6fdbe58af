// This build has no workers and no codec of its own: it compresses with the browser's.
import {
  BlobReader,
  BlobWriter,
  Uint8ArrayReader,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import {
  aFewAtOnce,
  yieldToUi,
  inSlices,
  splitProgress,
  stopIfCancelled,
} from '../../common/jobs.js';
import { isDiskFull } from '../../device/files/isDiskFull.js';
import { piecesOf } from './pieces.js';
import { BackupProblem, whyNotListed } from './problems.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Entry } from './entries.js' */

/** For the progress bar: compressing a byte takes about as long as storing this many. */
const TEXT_WEIGHT = 8;

/**
 * A text for zip.js to read. Compression holds the thread, so the page gets a turn at each piece.
 * @param {string} text
 * @param {JobOptions} job
 */
async function readerOf(text, { signal }) {
  const encoder = new TextEncoder();
  /** @type {Uint8Array[]} */
  const pieces = [];
  await inSlices(piecesOf(text), (piece) => pieces.push(encoder.encode(piece)), { signal });
  // With the size known, the zip needs no 64-bit fields.
  const size = pieces.reduce((sum, { length }) => sum + length, 0);
  const readable = new ReadableStream({
    async pull(controller) {
      await yieldToUi();
      if (pieces.length > 0) controller.enqueue(pieces.shift());
      else controller.close();
    },
  });
  return { readable, size };
}

/**
 * @param {{name: string, text: string}[]} texts
 * @param {{name: string, file: Blob}[]} photos
 * @param {JobOptions} job
 */
export async function writeZip(texts, photos, job) {
  const { signal } = job;
  const writer = new ZipWriter(new BlobWriter(), { signal, useWebWorkers: false });
  const steps = splitProgress(job, [
    ...texts.map(({ text }) => text.length * TEXT_WEIGHT),
    photos.reduce((sum, { file }) => sum + file.size, 0),
  ]);
  for (const [at, { name, text }] of texts.entries()) {
    const onprogress = steps[at].onProgress;
    await writer.add(name, await readerOf(text, job), { onprogress });
  }
  // A few photos are read ahead, while the zip takes one at a time.
  /** @type {Promise<unknown>} */
  let added = Promise.resolve();
  async function add(/** @type {typeof photos[number]} */ { name, file }) {
    const reader = new Uint8ArrayReader(new Uint8Array(await file.arrayBuffer()));
    await (added = added.then(() => writer.add(name, reader, { level: 0 })));
  }
  await aFewAtOnce(photos, add, steps[texts.length]);
  return { file: { blob: await writer.close() }, dispose() {} };
}

/** @param {import('../../device/files/pickFile.js').PickedFile} picked */
export async function openZip({ blob = new Blob() }) {
  const reader = new ZipReader(new BlobReader(blob), { checkCrc32: true, useWebWorkers: false });
  // A stray name is left alone rather than refused, as on a phone.
  const listed = await reader.getEntries({ filenameValidation: 'tolerant' }).catch(async () => {
    throw whyNotListed(new Uint8Array(await blob.slice(0, 2).arrayBuffer()));
  });
  const byName = new Map(listed.map((entry) => [entry.filename, entry]));
  /** @type {Map<Entry, Blob>} */
  const unpacked = new Map();
  const file = (/** @type {Entry} */ entry) => /** @type {Blob} */ (unpacked.get(entry));

  /** @type {(entry: Entry, job: JobOptions) => Promise<void>} */
  async function extract(entry, job) {
    const zipped = /** @type {import('@zip.js/zip.js').FileEntry} */ (byName.get(entry.name));
    try {
      unpacked.set(entry, await zipped.getData(new BlobWriter(), { signal: job.signal }));
    } catch (error) {
      stopIfCancelled(job);
      const isTheDevice = error instanceof DOMException || isDiskFull(error);
      throw isTheDevice ? error : new BackupProblem('checksum');
    }
  }

  return {
    /** @type {Entry[]} */
    entries: listed.map(({ filename, uncompressedSize, encrypted }) => ({
      name: filename,
      size: uncompressedSize,
      encrypted,
    })),
    /** @type {(entries: Entry[], job: JobOptions) => Promise<void>} */
    unpack: (entries, job) => aFewAtOnce(entries, (entry) => extract(entry, job), job),
    text: (/** @type {Entry} */ entry) => file(entry).text(),
    file,
    dispose: () => unpacked.clear(),
  };
}
