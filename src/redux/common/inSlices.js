/** How long a job may hold the thread: half a frame. */
const SLICE_MS = 8;

/**
 * Lets the screen be drawn and touches be answered. A browser delays chained timers, by up to a
 * second in a hidden tab, so there a message is used. Hermes has no message channels.
 * @returns {Promise<void>}
 */
export const breathe = () =>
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
      await breathe();
      until = performance.now() + SLICE_MS;
    }
    if (signal?.aborted) throw new CancelledError('Cancelled.');
    visit(items[at], at);
  }
  onProgress?.(items.length, items.length);
}
