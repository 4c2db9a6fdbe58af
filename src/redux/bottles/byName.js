import { perRecord } from '../common/memo.js';
import { compareText, fold } from '../common/text.js';

/** @typedef {{id: string, name: string}} Named */

// Padding puts "Bowmore 9" before "Bowmore 12" without a collator, which is slow on Hermes.
const sortKey = perRecord((/** @type {Named} */ { name }) =>
  fold(name).replace(/\d+/g, (digits) => digits.padStart(6, '0')),
);

/** @type {(a: Named, b: Named) => number} */
export const byName = (a, b) => compareText(sortKey(a), sortKey(b)) || compareText(a.id, b.id);
