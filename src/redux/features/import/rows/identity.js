import { fold } from '../../../common/text.js';

// An imported record's id is made from its row: `i-NAME-WHAT-STATE-N`. NAME, WHAT and STATE are
// digests of its name, of what makes it this bottling or tasting, and of the rest. N counts equal
// rows. The id outlives every edit, so a later import still knows the record. Changing anything
// here makes every file that users have imported look new.

/**
 * Two FNV-style lanes, 52 bits in all.
 * @param {string} text
 */
export function digest(text) {
  let a = 0x811c9dc5;
  let b = 0x41c6ce57;
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    a = Math.imul(a ^ code, 0x01000193);
    b = Math.imul(b ^ code ^ (b >>> 15), 0x5bd1e995);
  }
  return (a >>> 6).toString(32) + (b >>> 6).toString(32);
}

const AGE_WORDS = /(\d)[ -]?(?:years?|yrs?|y\.?o|y)\b(?:[ -]old)?/g;
const NOT_OF_THE_NAME = /[ !-\-/:-@[-`{-~]|\.(?!\d)/g;

/**
 * Only for ids, and so fixed for good. Which names are one whisky is for `nameKey` to say.
 * @param {string} name
 */
export const nameDigest = (name) =>
  digest(fold(name).replace(AGE_WORDS, '$1').replace(NOT_OF_THE_NAME, ''));

/** Makes the ids for one file. `w` marks a bottle that Whiskybase has numbered. */
export function idMaker() {
  /** @type {Map<string, number>} */
  const counts = new Map();
  /** @type {(name: string, what: string, state: string, source?: 'i' | 'w') => string} */
  return (name, what, state, source = 'i') => {
    const stem = `${source}-${name}-${what}-${state}`;
    const count = (counts.get(stem) ?? 0) + 1;
    counts.set(stem, count);
    return `${stem}-${count}`;
  };
}

/**
 * Empty for a record that no import made.
 * @param {string} id
 * @returns {{source?: string, name?: string, what?: string, state?: string}}
 */
export function partsOf(id) {
  if (!/^[iw]-/.test(id)) return {};
  const [source, name, what, state] = id.split('-');
  return { source, name, what, state };
}
