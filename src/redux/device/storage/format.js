import { toFormat2 } from './migrations/format2.js';
import { toFormat3 } from './migrations/format3.js';

// The stored layout, which docs/formats.md describes.

/**
 * What to write, by key. Null deletes, text is stored as it is, and a record as JSON.
 * @typedef {Map<string, object | string | null>} Changes
 */

/**
 * A store of text by key. Calls never overlap.
 * @typedef {object} Database
 * @property {(key: string) => Promise<string | null>} read
 * @property {(visit: (key: string, text: string) => void) => Promise<void>} readAll
 * @property {(changes: Changes, onProgress?: OnProgress) => Promise<void>} write Whole or absent,
 *   whatever its size. Only a large change reports its progress.
 */

/** @typedef {(share: number) => void} OnProgress From 0 to 1. */

/**
 * Leads from one format to the next: for each list of the journal and for its settings, a function
 * from one parsed record to the new one. A list that it leaves out stays as it is.
 * @typedef {Record<string, (record: any) => object>} Migration
 */

/** @type {Migration[]} The first leads from format 1 to 2, and so on. */
export const MIGRATIONS = [toFormat2, toFormat3];

export const FORMAT = MIGRATIONS.length + 1;

export const FORMAT_KEY = 'format';
export const SETTINGS_KEY = 'settings';

/** Where an unreadable value is put if its key has to be written again. */
export const SET_ASIDE_PREFIX = 'damaged:';

/** A deleted record that is still to be swept, since a phone's batch can only write. */
export const TOMBSTONE = '"deleted"';

/** The store was emptied while the app was open, as "Clear site data" does in a browser. */
export class StoreClearedError extends Error {}

/** @param {object | string} value */
export const textOf = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/**
 * Undefined for text that is no JSON.
 * @param {string} text
 */
export function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
