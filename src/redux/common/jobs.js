/** How long a job may hold the thread: half a frame. */
const SLICE_MS = 8;

/**
 * Lets the screen be drawn and touches be answered. A browser delays chained timers, by up to a
 * second in a hidden tab, so there a message is used. Hermes has no message channels.
 * @returns {Promise<void>}
 */
export const yieldToUi = () =>
  new Promise((resolve) => {
    if (typeof MessageChannel === 'undefined') return void setTimeout(resolve);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });

export class CancelledError extends Error {}

/** @typedef {{onProgress?: (done: number, total: number) => void, signal?: AbortSignal}} JobOptions */

/**
 * Visits every item without freezing the app. Rejects with a {@link CancelledError} if aborted.
 * @template T
 * @param {readonly T[]} items
 * @param {(item: T, index: number) => void} visit
 * @param {JobOptions} [options]
 */
export async function inSlices(items, visit, { onProgress, signal } = {}) {
  let until = performance.now() + SLICE_MS;
  for (let at = 0; at < items.length; at += 1) {
    if (performance.now() > until) {
      onProgress?.(at, items.length);
      await yieldToUi();
      until = performance.now() + SLICE_MS;
    }
    stopIfCancelled({ signal });
    visit(items[at], at);
  }
  onProgress?.(items.length, items.length);
}

/**
 * A job's steps, each of which fills its share of the one progress bar.
 * @param {JobOptions} job
 * @param {number[]} weights
 * @returns {JobOptions[]}
 */
export function splitProgress({ onProgress, signal }, weights) {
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
