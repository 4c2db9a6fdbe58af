// How far the words of a row are those of a tasting, from the closest test to the loosest.

/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Entry } from './entry.js' */

const WORDS = /** @type {const} */ (['nose', 'palate', 'finish', 'comment']);
/** A line that an import wrote under a column's name. */
const LABELLED = /^[^:\n]{1,60}: .*$/gm;

/** @type {(text: string) => string} */
const ownWords = (text) => text.replace(LABELLED, '').trim();

/** @type {(entry: Entry, tasting: Tasting) => boolean} Its place too, if it has one. */
export const hasSameWords = ({ tasting: own }, tasting) =>
  (!tasting.place || tasting.place === own?.place) &&
  WORDS.every((field) => ownWords(own?.[field] ?? '') === ownWords(tasting[field]));

/** @type {(entry: Entry, tasting: Tasting) => boolean} */
export const hasAllWords = ({ cells }, tasting) =>
  WORDS.every((field) => tasting[field].includes(cells[field]?.text ?? ''));

/**
 * Tells whether they have words in common. It is undefined if either has none, or if the user has
 * rewritten the tasting's.
 * @param {(tasting: Tasting, field: string) => boolean} isRewritten
 * @returns {(entry: Entry, tasting: Tasting) => boolean | undefined}
 */
export const sharedWordsFinder =
  (isRewritten) =>
  ({ cells, tasting: own }, tasting) => {
    const said = [...WORDS, 'notes'].flatMap((field) => cells[field]?.text ?? []);
    const text = WORDS.map((field) => tasting[field]).join('\n');
    if (!own || said.length === 0) return undefined;
    if (said.some((words) => text.includes(words))) return true;
    const isUnknown = !ownWords(text) || WORDS.some((field) => isRewritten(tasting, field));
    return isUnknown ? undefined : false;
  };
