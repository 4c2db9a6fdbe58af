import { perText } from '../../common/memo.js';
import { NOTE_LIMIT } from '../../common/shapes.js';
import { fold } from '../../common/text.js';

// A note is a run of phrases with punctuation between them.

/** The punctuation that ends a phrase. */
export const MARKS = ',;.:!?…\n、。，！？';

// Captured, so that splitting a note keeps its separators at the odd positions.
const SEPARATOR = new RegExp(`([${MARKS}]+[ \t]*)`);

/** Further back than this, nothing can be the start of a term. */
const LONGEST_START = 60;

/**
 * The folded phrases of a note.
 * @param {string} note
 */
const phrasesOf = (note) =>
  note
    .split(SEPARATOR)
    .filter((_, at) => at % 2 === 0)
    .map(fold);

/**
 * One's own term may hold punctuation ("St. John's wort"), and is then several phrases in a row.
 * @type {(term: string) => string[]}
 */
export const phrasesOfTerm = perText((term) => phrasesOf(term ?? '').filter(Boolean));

/** @type {(phrases: string[], term: string) => number} */
function placeOf(phrases, term) {
  const wanted = phrasesOfTerm(term);
  return phrases.findIndex((_, at) => wanted.every((part, step) => phrases[at + step] === part));
}

/** @type {(phrases: string[], term: string) => boolean} */
const hasPhrase = (phrases, term) => placeOf(phrases, term) >= 0;

/**
 * A chip can't take a note past what can be kept, any more than a paste can.
 * @type {(note: string, longer: string) => string}
 */
const withinLimit = (note, longer) => (longer.length > 2 * NOTE_LIMIT ? note : longer);

/** @type {(note: string, term: string) => string} */
function joined(note, term) {
  const text = note.trimEnd();
  if (!text) return term;
  if (/\n[ \t]*$/.test(note.slice(text.length))) return note + term;
  return `${text}${SEPARATOR.test(text.slice(-1)) ? '' : ','} ${term}`;
}

/** @type {(note: string, term: string) => string} Adds a term to the end of a note. */
export const withTerm = (note, term) => withinLimit(note, joined(note, term));

/**
 * Takes a term out where it stands alone or is the last thing written. It stays inside a sentence,
 * which would break without it.
 * @type {(note: string, term: string) => string}
 */
export function withoutTerm(note, term) {
  const at = 2 * placeOf(phrasesOf(note), term);
  if (at < 0) {
    const text = note.trimEnd();
    return fold(text.slice(-term.length - 2)).endsWith(` ${fold(term)}`)
      ? text.slice(0, -term.length)
      : note;
  }
  const parts = note.split(SEPARATOR);
  // A comma goes with the term, but a full stop stays with the sentence that it ends.
  const commaBefore = at > 0 && /^[,;]/.test(parts[at - 1]);
  parts.splice(commaBefore ? at - 1 : at, 2 * phrasesOfTerm(term).length);
  return parts.join('');
}

/**
 * Those of some names that stand alone in a text, in the text's order.
 * @type {(text: string, names: string[]) => string[]}
 */
export function namesIn(text, names) {
  const phrases = phrasesOf(text);
  return names
    .filter((name) => hasPhrase(phrases, name))
    .sort((a, b) => placeOf(phrases, a) - placeOf(phrases, b));
}

/** @type {(text: string, name: string) => string} Puts a name in front of a text, or moves it there. */
export function withNameFirst(text, name) {
  const rest = (hasPhrase(phrasesOf(text), name) ? withoutTerm(text, name) : text).trim();
  return rest ? `${name}, ${rest}` : name;
}

const foldTerm = perText(fold);

/**
 * The terms that the end of a note could become, and where in the note their start is typed. The
 * longest such end wins, so "lots of peat s" asks for "peat smoke" and not for "seaweed".
 * @param {string} note
 * @param {string[]} terms
 * @returns {{from: number, terms: string[]} | null}
 */
export function completions(note, terms) {
  const phrase =
    note
      .slice(-LONGEST_START - 1)
      .split(SEPARATOR)
      .at(-1) ?? '';
  for (const { index } of phrase.matchAll(/\S+/g)) {
    const typed = phrase.slice(index);
    if (typed.length > LONGEST_START) continue;
    const start = fold(typed) + (/\s$/.test(typed) ? ' ' : '');
    const found = [
      ...terms.filter((term) => foldTerm(term).startsWith(start)),
      ...terms.filter(
        (term) => !foldTerm(term).startsWith(start) && foldTerm(term).includes(` ${start}`),
      ),
    ];
    if (found.length) return { from: note.length - typed.length, terms: found };
  }
  return null;
}

/**
 * Puts a term in place of its typed start. If the note has it already, the start is just dropped.
 * @param {string} note
 * @param {number} from
 * @param {string} term
 */
export function completePhrase(note, from, term) {
  const before = note.slice(0, from);
  const phrases = phrasesOf(before);
  return phrases.at(-1) === '' && hasPhrase(phrases, term)
    ? before.replace(/[,;]? *$/, '')
    : withinLimit(note, before + term);
}
