import { CancelledError } from '../common/inSlices.js';

/** @import { JobOptions } from '../common/inSlices.js' */

/**
 * A job's steps, each of which fills its share of the one progress bar.
 * @param {JobOptions} job
 * @param {number[]} weights
 * @returns {JobOptions[]}
 */
export function stepsOf({ onProgress, signal }, weights) {
  const all = weights.reduce((sum, weight) => sum + weight, 0);
  let next = 0;
  return weights.map((weight) => {
    const start = next;
    next += weight;
    return {
      signal,
      onProgress: (done, total) => onProgress?.(start + weight * (total ? done / total : 1), all),
    };
  });
}

/** @param {JobOptions} job */
export function stopIfCancelled({ signal }) {
  if (signal?.aborted) throw new CancelledError('Cancelled.');
}

/** Enough to keep a disk busy while the thread works. */
const AT_ONCE = 8;

/**
 * Works through files, a few at a time. After a failure it starts no more, and rejects once those
 * under way have ended, so that the caller can clean up.
 * @template T
 * @param {T[]} items
 * @param {(item: T) => Promise<unknown>} visit
 * @param {JobOptions} job
 */
export async function aFewAtOnce(items, visit, job) {
  let started = 0;
  let done = 0;
  /** @type {unknown[]} */
  const errors = [];
  async function work() {
    while (started < items.length && errors.length === 0) {
      stopIfCancelled(job);
      await visit(items[started++]);
      job.onProgress?.((done += 1), items.length);
    }
  }
  await Promise.all(
    Array.from({ length: AT_ONCE }, () => work().catch((error) => errors.push(error))),
  );
  if (errors.length > 0) throw errors[0];
}

const PIECE_LENGTH = 100000;

/**
 * A long text in pieces that are quick to encode. They end with a line, and so split no character.
 * @param {string} text
 */
export function piecesOf(text) {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + PIECE_LENGTH) + 1 || text.length;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}
