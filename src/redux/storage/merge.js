import { SETTINGS_KEY, TABLES, TOMBSTONE } from './format.js';
import { isSettings } from './shapes.js';

/** @import { Journal } from '../journal.js' */
/** @import { Entries } from './format.js' */

/**
 * Turns a batch that another window has stored into a function that applies it. Every journal it
 * is applied to gets the very same records, so they are not taken for changes to save.
 * @param {Entries} batch
 * @returns {(journal: Journal) => Journal}
 */
export function mergerOf(batch) {
  const settings = JSON.parse(batch[SETTINGS_KEY] ?? 'null');
  const tables = TABLES.map(({ slice, prefix, isValid, order }) => {
    const entries = Object.entries(batch).filter(([key]) => key.startsWith(prefix));
    return {
      slice,
      order,
      ids: new Set(entries.map(([key]) => key.slice(prefix.length))),
      records: entries
        .filter(([, text]) => text !== TOMBSTONE)
        .map(([, text]) => JSON.parse(text))
        .filter(isValid),
    };
  }).filter(({ ids }) => ids.size > 0);

  return (journal) => {
    const merged = { ...journal, ...(isSettings(settings) && { settings }) };
    for (const { slice, order, ids, records } of tables) {
      /** @type {{id: string}[]} */
      const own = journal[slice];
      merged[slice] = [...own.filter(({ id }) => !ids.has(id)), ...records].sort(order);
    }
    return merged;
  };
}
