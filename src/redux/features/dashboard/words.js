import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareText } from '../../common/text.js';
import { selectTastingsByRating } from '../../records/selectors/tastings.js';
import { DESCRIPTORS } from '../../whisky/terms/descriptors.js';
import { selectTermsOfNote } from '../vocabulary/usage.js';

/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */

/** @typedef {{word: string, count: number}} Word A term, and how many notes have it. */

/** Said once, a word is no habit. */
const FEWEST_USES = 2;
/** The notes that are read at each end of the ratings, so that a long journal costs no more. */
const MOST_NOTES = 100;
const PALATE_WORDS = 5;

/**
 * The terms that come up in these notes, the commonest first. Nearly every note says how long the
 * finish was, so those terms are left out.
 * @type {(notes: Tasting[], termsOf: (note: Tasting) => {term: string}[]) => Word[]}
 */
export function commonWords(notes, termsOf) {
  /** @type {Map<string, number>} */
  const uses = new Map();
  for (const note of notes) {
    for (const { term } of termsOf(note)) uses.set(term, (uses.get(term) ?? 0) + 1);
  }
  for (const length of DESCRIPTORS.finish.Length) uses.delete(length);
  return [...uses]
    .map(([word, count]) => ({ word, count }))
    .filter(({ count }) => count >= FEWEST_USES)
    .sort((a, b) => b.count - a.count || compareText(a.word, b.word));
}

/** @type {(state: State, notes: Tasting[], word: string) => Tasting[]} */
export function tastingsWith(state, notes, word) {
  const termsOf = selectTermsOfNote(state);
  return notes.filter((note) => termsOf(note).some(({ term }) => term === word));
}

/** The best and the least liked quarter of the notes that have words. */
export const selectRatingEnds = createSelector(
  [selectTastingsByRating],
  (byRating) => {
    const worded = byRating.filter(({ nose, palate, finish }) => nose || palate || finish);
    const size = Math.min(MOST_NOTES, Math.ceil(worded.length / 4));
    const [top, bottom] = [worded.slice(0, size), worded.slice(worded.length - size)];
    // A rating that both ends have is neither liked nor disliked.
    return {
      best: top.filter(({ rating }) => rating > bottom[0].rating),
      least: bottom.filter(({ rating }) => rating < top[size - 1].rating),
    };
  },
  { memoize: lruMemoize },
);

/** @type {(words: Word[], others: Word[]) => Word[]} */
function commonerThanIn(words, others) {
  const uses = new Map(others.map(({ word, count }) => [word, count]));
  return words.filter(({ word, count }) => count > (uses.get(word) ?? 0)).slice(0, PALATE_WORDS);
}

/** The words of each end. One that both have goes to the end that uses it more. */
export const selectPalateWords = createSelector(
  [selectRatingEnds, selectTermsOfNote],
  (ends, termsOf) => {
    const [best, least] = [commonWords(ends.best, termsOf), commonWords(ends.least, termsOf)];
    return { best: commonerThanIn(best, least), least: commonerThanIn(least, best) };
  },
  { memoize: lruMemoize },
);
