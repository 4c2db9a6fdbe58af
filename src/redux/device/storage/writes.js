import { differencesBetween } from '../../records/journal/differences.js';
import { SETTINGS_KEY } from './format.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Changes } from './format.js' */

/**
 * The writes that turn one journal into another.
 * @param {Journal} before
 * @param {Journal} after
 */
export function changesBetween(before, after) {
  /** @type {Changes} */
  const changes = new Map();
  if (before.settings !== after.settings) changes.set(SETTINGS_KEY, after.settings);
  for (const { kind, written, replaced } of differencesBetween(before, after)) {
    for (const { id } of replaced) changes.set(kind.prefix + id, null);
    for (const record of written) changes.set(kind.prefix + record.id, record);
  }
  return changes;
}
