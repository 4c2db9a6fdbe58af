// This build has no workers and no codec of its own: it compresses with the browser's.
import {
  BlobReader,
  BlobWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { inSlices } from '../common/inSlices.js';
import { aFewAtOnce, piecesOf, stepsOf, stopIfCancelled } from './jobs.js';
import { BackupProblem, isDiskFull, whyNotListed } from './problems.js';

/** @import { JobOptions } from '../common/inSlices.js' */
/** @import { Entry } from './entries.js' */

/** Compressing a byte takes about as long as storing this many. */
const TEXT_WEIGHT = 8;

/**
 * @param {string} text
 * @param {JobOptions} job
 */
async function blobOf(text, { signal }) {
  /** @type {Blob[]} */
  const parts = [];
  await inSlices(piecesOf(text), (piece) => parts.push(new Blob([piece])), { signal });
  return new Blob(parts);
}

/**
 * @param {{name: string, text: string}[]} texts
 * @param {{name: string, file: Blob}[]} photos
 * @param {JobOptions} job
 */
export async function writeZip(texts, photos, job) {
  const { signal } = job;
  const writer = new ZipWriter(new BlobWriter(), { signal, useWebWorkers: false });
  const steps = stepsOf(job, [
    ...texts.map(({ text }) => text.length * TEXT_WEIGHT),
    photos.reduce((sum, { file }) => sum + file.size, 0),
  ]);
  for (const [at, { name, text }] of texts.entries()) {
    const onprogress = steps[at].onProgress;
    await writer.add(name, new BlobReader(await blobOf(text, job)), { onprogress });
  }
  for (const [at, { name, file }] of photos.entries()) {
    await writer.add(name, new BlobReader(file), { level: 0 });
    steps[texts.length].onProgress?.(at + 1, photos.length);
  }
  return { file: { blob: await writer.close() }, dispose() {} };
}

/** @param {import('../files/pickFile.js').PickedFile} picked */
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
