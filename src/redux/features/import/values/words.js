import { fold } from '../../../common/text.js';
import { readMaker } from '../../../whisky/distilleries/readName.js';
import { PEAT_NAMES, SPIRIT_TYPES } from '../../../whisky/label.js';
import { readLine } from './text.js';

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

/** @type {(plain: string) => string | undefined} Words that tell a spirit, though not in a name. */
const spiritOfType = (plain) =>
  SPIRIT_TYPES.find((spirit) => spirit === plain) ??
  (/vodka|liqueur/.test(plain) ? 'other' : /malt/.test(plain) ? 'whisky' : undefined);

/** @type {Reader} Its value is `{spirit, style}`. "Single malt" says more than "whisky", and is a style. */
export function readSpirit(text) {
  const { error } = readLine(text);
  if (error) return { error };
  const plain = fold(text).replace('whiskey', 'whisky');
  const spirit = spiritOfType(plain) ?? readMaker(text).spiritType;
  return { value: { spirit, style: spirit === plain ? undefined : text } };
}
