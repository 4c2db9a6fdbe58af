import { object } from 'yup';
import { field, lineProblem } from '../../common/input/fields.js';
import { capitalize } from '../../common/text.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { selectJournal } from '../../records/journal/visible.js';
import { AXIS_OF_TERM, COLORS, DESCRIPTORS } from '../../whisky/terms/descriptors.js';
import { phrasesOfTerm } from '../../whisky/terms/phrases.js';
import { SPIRIT_DESCRIPTORS } from '../../whisky/terms/spirits.js';

/** @import { Term } from '../../records/kinds/terms.js' */
/** @import { State } from '../../store.js' */

/** @typedef {Term['category']} Category */
/** @typedef {Pick<Term, 'term' | 'category' | 'axis'>} TermForm */

/** @param {State} state */
export const selectOwnTerms = (state) => selectJournal(state).terms;

/**
 * The bundled terms of a category that belong to no one spirit, by group.
 * @type {(category: Category) => Record<string, string[]>}
 */
export const bundledIn = (category) =>
  category === 'color' ? { 'Pale to dark': Object.keys(COLORS) } : DESCRIPTORS[category];

/**
 * The terms of a category that some spirits have for themselves, a group for each.
 * @type {(category: Category, spirits?: string[]) => Record<string, string[]>}
 */
export const spiritTermsIn = (category, spirits = Object.keys(SPIRIT_DESCRIPTORS)) =>
  Object.fromEntries(
    spirits.flatMap((spirit) => {
      const terms = category !== 'color' && SPIRIT_DESCRIPTORS[spirit]?.[category];
      return terms ? [[capitalize(spirit), Object.keys(terms)]] : [];
    }),
  );

/** What two spellings of one term share. */
const termKey = (/** @type {string} */ term) => phrasesOfTerm(term).join(' ');

/**
 * The bundled terms of a category and then the user's own, each once: a restore can bring in one
 * that was also added here.
 * @param {Category} category
 * @param {Term[]} own
 * @returns {{term: string, axis: string | null, id?: string}[]} Only one's own have an id.
 */
export function termsIn(category, own) {
  const seen = new Set();
  return [
    ...Object.values(bundledIn(category))
      .flat()
      .map((term) => ({ term, axis: AXIS_OF_TERM.get(term) ?? null })),
    ...own.filter((term) => term.category === category),
  ].filter(({ term }) => termKey(term) && !seen.has(termKey(term)) && seen.add(termKey(term)));
}

/**
 * The terms of a category that hold every word of a query in their text, group or axis.
 * @param {Category} category
 * @param {Term[]} own
 * @param {string} query
 */
export function findTerms(category, own, query) {
  const matches = matchesWords(query);
  const isFound = (/** @type {(string | null | undefined)[]} */ ...texts) =>
    matches(searchForm(texts.join('\n')));
  return {
    own: own.filter((term) => term.category === category && isFound(term.term, term.axis)),
    groups: Object.entries({ ...bundledIn(category), ...spiritTermsIn(category) })
      .map(([title, terms]) => ({
        title,
        terms: terms.filter((term) => isFound(term, title, AXIS_OF_TERM.get(term))),
      }))
      .filter(({ terms }) => terms.length > 0),
  };
}

/** @type {(text: string, category: Category, others: Term[]) => string | undefined} */
function termProblem(text, category, others) {
  const problem = lineProblem(text, 'Term', 'Type the term.');
  if (problem) return problem;
  if (!searchForm(text).trim()) return 'A term needs a word.';
  const twin = termsIn(category, others).find(({ term }) => termKey(term) === termKey(text));
  return twin && `“${twin.term}” is already ${twin.id ? 'your' : 'a built-in'} ${category} term.`;
}

/** @param {Term[]} others The user's terms, without the one in the form. */
export const termSchema = (others) =>
  object({ term: field((text, { category }) => termProblem(text, category, others)) });

/** @type {(form: TermForm) => TermForm} */
export const formToTerm = ({ term, category, axis }) => ({
  term: term.trim(),
  category,
  axis: category === 'color' ? null : axis,
});
