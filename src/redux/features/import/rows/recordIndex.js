import { partsOf } from './identity.js';

/** Bounds the work for one row, however many records share a name. */
const MOST_COMPARED = 100;

/**
 * Records under each key by which a row may find them. Each stands for one row at most, so that
 * twins stay two.
 * @template T
 */
export class RecordIndex {
  /** @type {Map<string, {records: T[], first: number}>} All before `first` are taken. */
  queues = new Map();
  /** @type {Set<T>} */
  taken = new Set();

  /** @type {(record: T, keys: (string | undefined | false)[]) => void} */
  add(record, keys) {
    for (const key of keys) {
      const queue = key && this.queues.get(key);
      if (queue) queue.records.push(record);
      else if (key) this.queues.set(key, { records: [record], first: 0 });
    }
  }

  /** @type {(key: string) => T[]} Taken or not. */
  under(key) {
    return this.queues.get(key)?.records.slice(0, MOST_COMPARED) ?? [];
  }

  /** @type {(key: string, fits?: (record: T) => boolean) => T | undefined} One that is not taken. */
  find(key, fits = () => true) {
    const queue = this.queues.get(key);
    if (!queue) return undefined;
    const { records } = queue;
    while (this.taken.has(records[queue.first])) queue.first += 1;
    const end = Math.min(records.length, queue.first + MOST_COMPARED);
    for (let at = queue.first; at < end; at += 1) {
      if (!this.taken.has(records[at]) && fits(records[at])) return records[at];
    }
    return undefined;
  }

  /**
   * Takes one that fits, under the first key that has any: the first, or the one that scores highest.
   * @type {(keys: string[], fits?: (record: T) => boolean, scoreOf?: (record: T) => number) => T | undefined}
   */
  take(keys, fits = () => true, scoreOf) {
    for (const key of keys) {
      const first = this.find(key, fits);
      if (!first) continue;
      const record = scoreOf ? this.bestFrom(first, key, fits, scoreOf) : first;
      return (this.taken.add(record), record);
    }
    return undefined;
  }

  /** @type {(best: T, key: string, fits: (record: T) => boolean, scoreOf: (record: T) => number) => T} */
  bestFrom(best, key, fits, scoreOf) {
    const next = this.find(key, (one) => one !== best && scoreOf(one) > scoreOf(best) && fits(one));
    return next ? this.bestFrom(next, key, fits, scoreOf) : best;
  }
}

/**
 * Tells whether a new id is that of a deleted record, or of a later state of its row. Each deleted
 * record matches one row at most.
 * @param {string[]} ids
 * @returns {(id: string) => boolean}
 */
export function deletedFinder(ids) {
  const deleted = /** @type {RecordIndex<string>} */ (new RecordIndex());
  for (const id of ids) deleted.add(id, [id, partsOf(id).what]);
  return (id) => ids.length > 0 && Boolean(deleted.take([id, partsOf(id).what ?? '']));
}
