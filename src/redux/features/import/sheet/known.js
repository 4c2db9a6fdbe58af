import { addTo } from '../../../common/collections.js';
import { bottlingKey } from '../../../whisky/twins.js';
import { partsOf } from '../rows/identity.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Context } from '../readImport.js' */

/**
 * The journal's records of one kind, indexed in each way that a row can match one. Each stands
 * for one row at most, so that twins stay two.
 * @template {{id: string}} T
 */
class RecordIndex {
  /** @type {Map<string, T>} */
  byId = new Map();
  /** @type {Map<string, T[]>} */
  byWhat = new Map();
  /** @type {Map<string, T[]>} */
  byLikeness = new Map();
  /** @type {Set<T>} */
  taken = new Set();

  /** @type {(record: T, likeness: string) => void} */
  add(record, likeness) {
    this.byId.set(record.id, record);
    const { what } = partsOf(record.id);
    if (what !== undefined) addTo(this.byWhat, what, record);
    addTo(this.byLikeness, likeness, record);
  }

  /** @param {T | undefined} record */
  take(record) {
    if (!record || this.taken.has(record)) return undefined;
    this.taken.add(record);
    return record;
  }

  /**
   * What an earlier import made of this row, when the row said something else.
   * @param {string} what
   */
  takeEarlier(what) {
    const records = this.byWhat.get(what) ?? [];
    let found;
    while (!found && records.length) found = this.take(records.pop());
    return found;
  }

  /** @param {string[]} likenesses */
  alike(likenesses) {
    return likenesses.flatMap((likeness) => this.byLikeness.get(likeness) ?? []);
  }

  /** @type {(likenesses: string[], fits?: (record: T) => boolean) => T | undefined} */
  takeAlike(likenesses, fits = () => true) {
    const isFree = (/** @type {T} */ one) => !this.taken.has(one) && fits(one);
    for (const likeness of likenesses) {
      const found = this.byLikeness.get(likeness)?.find(isFree);
      if (found) return this.take(found);
    }
    return undefined;
  }
}

/**
 * Tells whether a new id is that of a deleted record, or of a later state of its row. Each deleted
 * record matches one row at most.
 * @param {string[]} ids
 * @returns {(id: string) => boolean}
 */
export function deletedFinder(ids) {
  const deleted = new RecordIndex();
  for (const id of ids) deleted.add({ id }, '');
  return (id) =>
    ids.length > 0 &&
    Boolean(deleted.take(deleted.byId.get(id)) ?? deleted.takeEarlier(partsOf(id).what ?? ''));
}

/** @type {(bottleId: string | null, tasting: {date: string | null, rating: number}) => string} */
export const tastingLikeness = (bottleId, { date, rating }) => `${bottleId} ${date} ${rating}`;

/**
 * Bottles are alike by their name, now or when they were imported. Tastings are alike by their
 * bottle, day and rating.
 * @param {Context} context
 */
export async function knownRecords({ journal, each }) {
  const bottles = /** @type {RecordIndex<Bottle>} */ (new RecordIndex());
  const tastings = /** @type {RecordIndex<Tasting>} */ (new RecordIndex());
  await each(journal.bottles, (bottle) => {
    bottles.add(bottle, bottlingKey(bottle));
    const first = partsOf(bottle.id).name;
    if (first !== undefined) addTo(bottles.byLikeness, first, bottle);
  });
  await each(journal.tastings, (tasting) =>
    tastings.add(tasting, tastingLikeness(tasting.bottleId, tasting)),
  );
  return { bottles, tastings };
}

/** @typedef {Awaited<ReturnType<typeof knownRecords>>} Known */
