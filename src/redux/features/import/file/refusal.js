export const MOST_MEGABYTES = 20;
export const MOST_ROWS = 50000;
export const MOST_COLUMNS = 200;

/** A file that can't be imported at all. The message names the cause and what to do. */
export class Refusal extends Error {}

/** @param {number} count */
export const grouped = (count) => count.toLocaleString('en-US');
