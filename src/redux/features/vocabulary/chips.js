import { createSelector } from '@reduxjs/toolkit';
import { selectTastings } from '../../records/selectors/tastings.js';
import { mentionKey } from '../../whisky/terms/mentions.js';
import { SPIRIT_DESCRIPTORS, WHISKY_ONLY } from '../../whisky/terms/spirits.js';
import { bundledIn, selectOwnTerms, spiritTermsIn, termsIn } from './bank.js';
import { selectTermsOfText } from './usage.js';

/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */
/** @import { Sense } from '../../whisky/terms/descriptors.js' */

/** Habits are read from this many of the latest notes, so a long journal costs no more. */
const RECENT_NOTES = 200;
const MOST_USED = 10;

/**
 * In how many of the latest notes each term stands, by its key.
 * @type {(tastings: Tasting[], sense: Sense, termsOf: (text: string) => {term: string}[]) => Map<string, number>}
 */
function recentUses(tastings, sense, termsOf) {
  const uses = new Map();
  let read = 0;
  for (const tasting of tastings) {
    if (!tasting[sense]) continue;
    for (const { term } of new Set(termsOf(tasting[sense]))) {
      uses.set(mentionKey(term), (uses.get(mentionKey(term)) ?? 0) + 1);
    }
    if ((read += 1) === RECENT_NOTES) break;
  }
  return uses;
}

/**
 * A step's chips by group, each term once: the most used, one's own, the spirit's, then the rest.
 * @type {(state: State, sense: Sense, spirit: string) => {title: string, terms: string[]}[]}
 */
export const selectChipGroups = createSelector(
  [
    selectTastings,
    selectOwnTerms,
    selectTermsOfText,
    (_, /** @type {Sense} */ sense) => sense,
    (_, __, /** @type {string} */ spirit) => spirit,
  ],
  (tastings, own, termsOf, sense, spirit) => {
    const suits = (/** @type {string} */ term) =>
      !(spirit in SPIRIT_DESCRIPTORS && WHISKY_ONLY.has(term));
    const groups = Object.entries({
      'Your terms': termsIn(sense, own).flatMap(({ id, term }) => (id ? term : [])),
      ...spiritTermsIn(sense, [spirit]),
      ...bundledIn(sense),
    }).map(([title, terms]) => ({ title, terms: terms.filter(suits) }));

    const uses = recentUses(tastings, sense, termsOf);
    const usesOf = (/** @type {string} */ term) => uses.get(mentionKey(term)) ?? 0;
    const favorites = groups
      .flatMap(({ terms }) => terms.filter(usesOf))
      .sort((a, b) => usesOf(b) - usesOf(a))
      .slice(0, MOST_USED);

    const seen = new Set();
    const isNew = (/** @type {string} */ term) =>
      !seen.has(mentionKey(term)) && seen.add(mentionKey(term));
    return [{ title: 'Most used', terms: favorites }, ...groups]
      .map(({ title, terms }) => ({ title, terms: terms.filter(isNew) }))
      .filter(({ terms }) => terms.length > 0);
  },
);
