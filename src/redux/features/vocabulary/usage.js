import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { perRecord } from '../../common/memo.js';
import { WHEEL_AXES, WHEEL_MAX } from '../../records/kinds/tastings.js';
import { AXIS_OF_TERM, DESCRIPTORS, PLAIN_WORDS, SENSES } from '../../whisky/terms/descriptors.js';
import { mentionFinder } from '../../whisky/terms/mentions.js';
import { selectOwnTerms, spiritTermsIn } from './bank.js';

/** @import { State } from '../../store.js' */
/** @import { Sense } from '../../whisky/terms/descriptors.js' */

/** @typedef {{term: string, axis: string | null}} Mention */

/**
 * Gives the function that finds terms in a text: the user's own and the bundled ones, of any step.
 * @type {(state: State) => (text: string) => Mention[]}
 */
export const selectTermsOfText = createSelector(
  [selectOwnTerms],
  (own) =>
    mentionFinder([
      ...own.filter(({ category }) => category !== 'color'),
      ...SENSES.flatMap((sense) =>
        Object.values({ ...DESCRIPTORS[sense], ...spiritTermsIn(sense) }).flat(),
      ).map((term) => ({ term, axis: AXIS_OF_TERM.get(term) ?? null })),
      ...PLAIN_WORDS,
    ]),
  { memoize: lruMemoize },
);

/**
 * Gives the function that lists the terms in a note's nose, palate and finish, each once and
 * without those that the note denies. It remembers its result for each note.
 * @type {(state: State) => (note: Record<Sense, string>) => Mention[]}
 */
export const selectTermsOfNote = createSelector(
  [selectTermsOfText],
  (termsOf) =>
    perRecord((/** @type {Record<Sense, string>} */ note) => [
      ...new Set(
        SENSES.flatMap((sense) =>
          // Elsewhere, "long" or "medium" says nothing of the finish.
          termsOf(note[sense]).filter(
            ({ term }) => sense === 'finish' || !DESCRIPTORS.finish.Length.includes(term),
          ),
        ),
      ),
    ]),
  { memoize: lruMemoize },
);

/**
 * A first wheel from the terms in a note: 2 for an axis with one of them, and 1 for each further one.
 * @type {(state: State, note: Record<Sense, string>) => {words: string[], wheel: number[]}}
 */
export function selectWheelFromWords(state, note) {
  const used = selectTermsOfNote(state)(note).filter(({ axis }) => axis);
  return {
    words: used.map(({ term }) => term),
    wheel: WHEEL_AXES.map((name) => {
      const { length } = used.filter(({ axis }) => axis === name);
      return length && Math.min(WHEEL_MAX, length + 1);
    }),
  };
}
