import { byName } from '../bottles/bottle.js';
import { latestPlanFirst } from '../flights/flight.js';
import { latestFirst } from '../unfinishedNotes/kind.js';
import { newestFirst } from '../tastings/tasting.js';
import { isBottle, isDraft, isFlight, isTasting } from './shapes.js';

// The stored layout, which docs/formats.md describes.

/** @typedef {Record<string, string>} Entries Stored values by key. */

/**
 * The part of AsyncStorage that the journal uses.
 * @typedef {object} Database
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Entries) => Promise<void>} setMany Writes all or nothing.
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * Takes every entry of one format, and returns those that differ in the next.
 * @typedef {(entries: Entries) => Entries} Migration
 */

/** @type {Migration[]} The first leads from format 1 to 2, and so on. */
export const MIGRATIONS = [];

export const FORMAT_KEY = 'format';
export const SETTINGS_KEY = 'settings';

/** Where an unreadable value is put if its key has to be written again. */
export const SET_ASIDE_PREFIX = 'damaged:';

/** Stands for a deleted record, since a batch can only write. */
export const TOMBSTONE = '"deleted"';

/**
 * @type {{slice: 'tastings' | 'bottles' | 'flights' | 'unfinishedNotes', prefix: string,
 *   isValid: (record: any) => boolean, order: (a: any, b: any) => number}[]}
 */
export const TABLES = [
  { slice: 'tastings', prefix: 'tasting:', isValid: isTasting, order: newestFirst },
  { slice: 'bottles', prefix: 'bottle:', isValid: isBottle, order: byName },
  { slice: 'flights', prefix: 'flight:', isValid: isFlight, order: latestPlanFirst },
  { slice: 'unfinishedNotes', prefix: 'draft:', isValid: isDraft, order: latestFirst },
];

/** SQLite limits the variables of one query. */
const CHUNK_SIZE = 500;

/** @param {string[]} keys */
export const chunksOf = (keys) =>
  Array.from({ length: Math.ceil(keys.length / CHUNK_SIZE) }, (_, index) =>
    keys.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
