import { fold } from '../../../common/text.js';
import { PEAT_NAMES } from '../../../whisky/label.js';

/** @import { Reader } from './text.js' */

/**
 * @template T
 * @param {[T, string][]} meanings Each value with its words, between bars.
 * @returns {(text: string) => T | undefined}
 */
function wordsFor(meanings) {
  const values = new Map(
    meanings.flatMap(([value, words]) => words.split('|').map((word) => [word, value])),
  );
  return (text) => values.get(fold(text).replace(/[.!]$/, ''));
}

/** @type {(meaningOf: (text: string) => unknown) => Reader} */
export const readerOf = (meaningOf) => (text) => {
  const value = meaningOf(text);
  return value === undefined ? { error: 'The app does not know that word.' } : { value };
};

/** @type {(words: readonly string[]) => Reader} */
export const readOneOf = (words) => readerOf(wordsFor(words.map((word) => [word, word])));

export const flagOf = wordsFor([
  [true, 'true|yes|y|x|1|✓|✔|★|*|ja|wahr|oui|vrai'],
  [false, 'false|no|n|0|nein|falsch|non|faux'],
]);

export const statusOf = wordsFor([
  ['sealed', 'sealed|closed|unopened|not opened|new|geschlossen|zu|ungeoffnet|verschlossen|ferme'],
  ['open', 'open|opened|in use|offen|geoffnet|ouvert|ouverte'],
  ['empty', 'empty|emptied|finished|gone|killed|drunk|leer|vide'],
]);

export const levelOf = wordsFor([
  [100, 'full|voll'],
  [75, 'three quarters'],
  [50, 'half|half full|halb|halbvoll'],
  [25, 'quarter|a quarter'],
  [0, 'none'],
]);

/** A plain "yes" or "peated" tells no level. */
export const peatOf = wordsFor([
  [0, `${PEAT_NAMES[0]}|none|no`],
  [1, `${PEAT_NAMES[1]}|trace|light|lightly peated`],
  [2, `${PEAT_NAMES[2]}|medium`],
  [3, PEAT_NAMES[3]],
  [4, `${PEAT_NAMES[4]}|heavy|heavily peated`],
]);

const SPIRITS = Object.entries({
  whisky: /whiske?y|malt|bourbon|scotch|\brye\b/,
  rum: /\b(rh?um|ron)\b/,
  brandy: /brandy|cognac|armagnac|calvados|grappa|pisco/,
  agave: /agave|tequila|mezcal/,
  gin: /\b(gin|genever)\b/,
  other: /^other$|vodka|liqueur/,
});

/** @type {Reader} "Single malt" says more than the app's "whisky", and so is kept too. */
export function readSpirit(text) {
  const plain = fold(text).replace('whiskey', 'whisky');
  const [value] = SPIRITS.find(([, words]) => words.test(plain)) ?? [];
  return { value, keep: value !== plain };
}
