import { addTo } from '../../common/collections.js';
import { perText } from '../../common/memo.js';
import { searchForm, singular, wordsOf } from '../../common/words.js';
import { MARKS, phrasesOfTerm } from './phrases.js';

// Finds the terms that a text claims for the glass: "lots of raisins" has raisin, and "no peat smoke
// or iodine" has neither. Denials are read in English only.

/** What a word and its plural share. */
const stemOf = perText((word) =>
  singular(word ?? '')
    .replace(/ie$/, 'y')
    .replace(/(ch|sh|o)e$/, '$1'),
);

const stemsOf = (/** @type {string} */ words) => new Set(words.split(/\s+/).map(stemOf));

const DENIALS = stemsOf(`no not non without never neither nor none zero lacks lacking hardly barely
  instead isnt arent wasnt dont doesnt didnt cant couldnt`);
/** After a denial, these end it: "no shortage of honey", "without water I get honey". */
const TURNS = stemsOf(`but just only and with though although yet then except apart beside unlike
  shortage lack end less doubt denying mistaking water ice`);
/** "The iodine is gone." */
const ABSENCES = stemsOf('gone absent missing free');
const LINKING_VERBS = stemsOf('is are has have was');

/** How many other words may stand between a denial and its term: "not a single trace of". */
const REACH = 4;

/** A run of punctuation, or of anything else between spaces. */
const PIECE = new RegExp(`[${MARKS}]+|[^\\s${MARKS}]{1,60}`, 'g');

/** Remembered, since a long note is read again at every keystroke. */
const tokensOfPiece = perText((piece) => {
  if (piece === ',') return [','];
  const stems = wordsOf(searchForm(piece)).map(stemOf);
  return stems.length ? stems : ['.'];
});

/**
 * The stems of a text's words, with "," for a comma and "." for any other punctuation.
 * @param {string} text
 */
function tokensOf(text) {
  const tokens = [];
  for (const piece of text.match(PIECE) ?? []) {
    for (const token of tokensOfPiece(piece)) tokens.push(token);
  }
  return tokens;
}

/** @param {string | null} term */
const tokensOfTerm = (term) => tokensOf(phrasesOfTerm(term ?? '').join('.'));

/** What two terms share if a text can't tell them apart, as "Raisins" and "raisin". */
export const mentionKey = perText((term) => tokensOfTerm(term).join(' '));

/**
 * Whether the comma at `at` lies in a list of terms that ends in "or".
 * @type {(parts: unknown[], at: number) => boolean}
 */
function leadsToOr(parts, at) {
  let end = at;
  while (parts[end] === ',' || typeof parts[end] === 'object') end += 1;
  return parts[end] === 'or' || parts[end] === 'nor';
}

/** @type {(parts: any[], at: number) => boolean} */
const isSaidToBeAbsent = (parts, at) =>
  ABSENCES.has(parts[LINKING_VERBS.has(parts[at + 1]) ? at + 2 : at + 1]);

/** @type {<T extends object>(parts: (T | string)[]) => T[]} */
function undenied(parts) {
  let reach = 0;
  let isListing = false;
  const claimed = [];
  for (let at = 0; at < parts.length; at += 1) {
    const part = parts[at];
    if (typeof part === 'object') {
      if (reach <= 0 && !isSaidToBeAbsent(parts, at)) claimed.push(part);
      continue;
    }
    isListing = part === ',' && reach > 0 && (isListing || leadsToOr(parts, at));
    if (DENIALS.has(part)) reach = REACH + 1;
    else if (part === '.' || TURNS.has(part) || (part === ',' && !isListing)) reach = 0;
    else if (part !== ',' && part !== 'or') reach -= 1;
  }
  return claimed;
}

/**
 * Makes the function that lists the entries whose terms a text mentions, in the order of the text.
 * The longest term wins, so "heather honey" is neither heather nor honey.
 * @template {{term: string}} T
 * @param {T[]} entries Of two with one term, the first is found.
 * @returns {(text: string) => T[]}
 */
export function mentionFinder(entries) {
  /** @type {Map<string, {entry: T, tokens: string[]}[]>} */
  const byFirstWord = new Map();
  const spelled = entries.map((entry) => ({ entry, tokens: tokensOfTerm(entry.term) }));
  for (const one of spelled.sort((a, b) => b.tokens.length - a.tokens.length)) {
    addTo(byFirstWord, one.tokens[0], one);
  }

  return (text) => {
    const tokens = tokensOf(text);
    /** @type {(T | string)[]} */
    const parts = [];
    for (let at = 0; at < tokens.length;) {
      const found = byFirstWord
        .get(tokens[at])
        ?.find((term) =>
          term.tokens.every((token, step) =>
            token === '.' ? /^[.,]$/.test(tokens[at + step]) : tokens[at + step] === token,
          ),
        );
      parts.push(found?.entry ?? tokens[at]);
      at += found?.tokens.length ?? 1;
    }
    return undenied(parts);
  };
}
