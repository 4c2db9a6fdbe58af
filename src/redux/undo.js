import { journalPatched, KINDS } from './journal.js';
import { differencesBetween } from './storage/changes.js';

/** @import { Journal, Patch } from './journal.js' */

/**
 * The action that takes back one change. Whatever the user has done since then stands: a record
 * that was edited again stays, and so does a new bottle that has been tasted or paired meanwhile.
 * @param {Journal} before
 * @param {Journal} after
 * @param {Journal} current
 */
export function undone(before, after, current) {
  /** @type {Record<string, any[]>} */
  const put = {};
  /** @type {Record<string, string[]>} */
  const remove = {};
  for (const { kind, written, replaced } of differencesBetween(before, after)) {
    /** @type {Map<string, unknown>} */
    const today = new Map(current[kind.list].map((record) => [record.id, record]));
    const theirs = new Map(written.map((record) => [record.id, record]));
    const isUntouched = (/** @type {{id: string}} */ { id }) => today.get(id) === theirs.get(id);
    const existed = new Set(replaced.map(({ id }) => id));
    put[kind.list] = replaced.filter(isUntouched);
    remove[kind.list] = written
      .filter((record) => !existed.has(record.id) && isUntouched(record))
      .map(({ id }) => id);
  }
  if (remove.bottles?.length) {
    const needed = bottlesInUse(current, put, remove);
    remove.bottles = remove.bottles.filter((id) => !needed.has(id));
  }
  const settings = current.settings === after.settings ? before.settings : current.settings;
  return journalPatched({ put, remove, settings });
}

/**
 * The ids of the bottles that the records outside a patch refer to.
 * @param {Journal} journal
 * @param {NonNullable<Patch['put']>} put
 * @param {NonNullable<Patch['remove']>} remove
 */
function bottlesInUse(journal, put, remove) {
  const ids = new Set();
  for (const { list } of KINDS) {
    const going = new Set([...(remove[list] ?? []), ...(put[list] ?? []).map(({ id }) => id)]);
    for (const record of journal[list]) {
      if ('bottleId' in record && !going.has(record.id)) ids.add(record.bottleId);
    }
  }
  return ids;
}
