import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

/** What spreadsheets save other than Unicode, the commonest first. */
const OLD_ENCODINGS = ['windows-1252', 'windows-1250', 'windows-1251', 'macintosh', 'shift_jis'];
/** The second byte of a Shift-JIS character may look like punctuation. */
const WORD = /[@-~\x80-\xff]{1,24}/g;
/** What an encoding gives for bytes that it has no letter for. */
const NO_LETTER = /[\ue000-\uf8ff\ufffd]/;
const WORDS_COMPARED = 500;

/**
 * @param {Uint8Array} bytes
 * @returns {string | undefined} Nothing if they are not Unicode.
 */
export function unicodeOf(bytes) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

/** @type {(bytes: Uint8Array, encoding?: string) => string} */
export const textIn = (bytes, encoding = OLD_ENCODINGS[0]) => legacyHookDecode(bytes, encoding);

/**
 * One of the file's own words in each old encoding, for the user to choose by. It is the word that
 * tells the most of them apart.
 * @param {Uint8Array} bytes
 * @returns {{value: string, title: string}[]}
 */
export function spellingsOf(bytes) {
  const words = new Set();
  for (const [word] of isomorphicDecode(bytes).matchAll(WORD)) {
    if (/[\x80-\xff]/.test(word) && words.add(word).size === WORDS_COMPARED) break;
  }
  let best = [{ value: OLD_ENCODINGS[0], title: '' }];
  for (const word of words) {
    const spellings = OLD_ENCODINGS.map((value) => ({
      value,
      title: textIn(isomorphicEncode(word), value),
    })).filter(({ title }, at, all) => all.findIndex((one) => one.title === title) === at);
    if (spellings.length > best.length) best = spellings;
  }
  return best.filter(({ title }, at) => at === 0 || !NO_LETTER.test(title));
}
