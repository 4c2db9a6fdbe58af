import { createSelector } from '@reduxjs/toolkit';
import { perText } from '../../common/memo.js';
import { searchForm } from '../../common/words.js';
import { WHEEL_AXES, WHEEL_MAX } from '../../records/kinds/tastings.js';
import { selectTastings } from '../../records/selectors/tastings.js';
import { SENSES } from '../../whisky/terms/descriptors.js';
import { bundledIn, selectOwnTerms, termsIn } from './bank.js';

/** @import { Term } from '../../records/kinds/terms.js' */
/** @import { State } from '../../store.js' */
/** @import { Sense } from '../../whisky/terms/descriptors.js' */

/** Habits are read from this many of the latest notes, so a long journal costs no more. */
const RECENT_NOTES = 200;
const MOST_USED = 10;

/** Single spaces around every word, so that `includes` finds only whole ones. */
const spaced = (/** @type {string | null} */ text) =>
  ` ${searchForm(text).trim().replace(/\s+/g, ' ')} `;
const spacedTerm = perText(spaced);

/** @type {(terms: string[], notes: string[]) => string[]} */
function mostUsed(terms, notes) {
  const texts = notes.map(spaced);
  return terms
    .map((term) => ({ term, uses: texts.filter((text) => text.includes(spacedTerm(term))).length }))
    .filter(({ uses }) => uses > 0)
    .sort((a, b) => b.uses - a.uses)
    .slice(0, MOST_USED)
    .map(({ term }) => term);
}

/** A step's chips by group, each term once: the most used, one's own, then the bundled ones. */
export const selectChipGroups = createSelector(
  [selectTastings, selectOwnTerms, (/** @type {State} */ _, /** @type {Sense} */ sense) => sense],
  (tastings, own, sense) => {
    const bank = termsIn(sense, own);
    const notes = [];
    for (const tasting of tastings) {
      if (tasting[sense] && notes.push(tasting[sense]) === RECENT_NOTES) break;
    }
    const favorites = mostUsed(
      bank.map(({ term }) => term),
      notes,
    );
    const others = Object.entries({
      'Your terms': bank.filter(({ id }) => id).map(({ term }) => term),
      ...bundledIn(sense),
    }).map(([title, terms]) => ({
      title,
      terms: terms.filter((term) => !favorites.includes(term)),
    }));
    return [{ title: 'Most used', terms: favorites }, ...others].filter(
      ({ terms }) => terms.length > 0,
    );
  },
);

/**
 * A first wheel from the terms in a note: 2 for an axis with one of them, and 1 for each further one.
 * @param {Record<Sense, string>} note
 * @param {Term[]} own
 */
export function wheelFromWords(note, own) {
  const used = SENSES.flatMap((sense) => {
    const text = spaced(note[sense]);
    return termsIn(sense, own).filter(({ term, axis }) => axis && text.includes(spacedTerm(term)));
  });
  return {
    words: [...new Set(used.map(({ term }) => term))],
    wheel: WHEEL_AXES.map((name) => {
      const { length } = used.filter(({ axis }) => axis === name);
      return length && Math.min(WHEEL_MAX, length + 1);
    }),
  };
}
