import { isSettings } from '../../records/journal/settings.js';
import { MIGRATIONS } from './format.js';
import { untouchedImports } from './migrations/format3.js';

/** @import { Migration } from './format.js' */

/** @typedef {{list: string, isValid: (record: any) => boolean}} Upgradable A kind, or the settings. */

/** @type {Upgradable} */
export const SETTINGS = { list: 'settings', isValid: isSettings };

/**
 * A parsed record in today's format, or undefined if it is damaged. It is the same object if no
 * step changed it. A record that is not valid in the format given is tried as an older one, so
 * neither a lost format number nor a record that an earlier migration left behind costs anything.
 * @param {any} record
 * @param {Upgradable} kind
 * @param {number} format
 * @param {Migration[]} [migrations]
 */
export function upgrade(record, { list, isValid }, format, migrations = MIGRATIONS) {
  if (typeof record !== 'object' || record === null) return undefined;
  for (let from = format; from >= 1; from -= 1) {
    try {
      let next = record;
      for (let step = from - 1; step < migrations.length; step += 1) {
        next = migrations[step][list]?.(next) ?? next;
      }
      if (isValid(next)) return next;
    } catch {
      // One record that a step can't take must not stop the others.
    }
  }
  return undefined;
}

/**
 * A migration's second pass, which needs all records at once. Returns those that it changes.
 * @type {(lists: import('../../records/journal/journal.js').Lists, format: number) => Partial<import('../../records/journal/journal.js').Lists>}
 */
export const upgradeLists = (lists, format) => (format < 3 ? untouchedImports(lists) : {});
