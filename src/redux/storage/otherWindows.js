/** @import { Entries } from './format.js' */

/**
 * A line to other copies of the app that use the same database.
 * @typedef {object} OtherWindows
 * @property {(batch: Entries) => void} tell
 * @property {(hear: (batch: Entries) => void) => void} listen
 */

/** @type {OtherWindows | undefined} A phone runs one copy of the app. */
export const otherWindows = undefined;
