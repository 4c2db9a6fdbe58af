import { plainLetters } from './text.js';

// The one matcher behind every search. A query matches if each of its words does, in any order:
// - A word matches the start of a word, or a whole word in its other number ("oysters", "cherry").
//   A long one may also end a compound ("fiddich", "berry"), but "pear" is not in "spearmint".
// - A number matches only the same number, so "10" is in neither "100%" nor "2010".
// - A lone letter must follow the word before it ("shelf a", "B&B").
// - A word also matches several in a row, from the start of the first ("glengrant", "wl").
// - No word matches across a line break, so callers put "\n" between the fields of a record.

const NOT_ASCII = /[^\n -~]/;
const PUNCTUATION = /[\t\r!-+\-/:-@[-`{-~¡-¿\u2000-\u206f\u3001-\u3004\u3008-\u3020・]|[.,](?!\d)/g;
const AGE_UNIT =
  /(\d) *(?:y *o|yrs?|y(?:e(?:a(?:rs?)?)?)?|ans|anos|anni|jahre|年)(?: +o(?:ld?)?)?(?![a-z])/g;
const STRENGTH_UNIT = /(\d) *(?:abv|vol|alc)(?![a-z])/g;
const FILLERS = new Set(['the', 'and']);
const SHORT_WORD = /^[a-z]{1,3}$/;
const KATAKANA_TO_HIRAGANA = -0x60;

/** After this many letters of whole words, the last word of a run may be unfinished: "glengr". */
const SURE_START = 4;

/** The least letters of a compound's two parts. */
const COMPOUND = { first: 3, second: 5 };

/**
 * The step that changes a text's length. It treats each character on its own.
 * @param {string} text
 */
function spell(text) {
  const lower = NOT_ASCII.test(text)
    ? plainLetters(text).replace(/[ァ-ヶ]/g, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
      )
    : text.toLowerCase();
  return lower.replace(/['`&]/g, (mark) => (mark === '&' ? ' and ' : ''));
}

/**
 * The step that keeps a text's length: punctuation becomes spaces, but for a decimal point.
 * @param {string} spelled
 */
const blankPunctuation = (spelled) =>
  spelled
    .replace(PUNCTUATION, ' ')
    .replace(/[.,]/g, (_, at, all) => (isDigit(all[at - 1]) ? '.' : ' '));

/** @param {string | undefined} char */
const isDigit = (char = '') => char >= '0' && char <= '9';

/** @param {string | undefined} char */
const isLetter = (char = '') => char >= 'a' && char <= 'z';

/**
 * The form of a text to keep for searching: plain words with white space between them.
 * @param {string | null | undefined} text
 */
export const searchForm = (text) => (text ? blankPunctuation(spell(text)) : '');

/**
 * Every word of a search form.
 * @param {string} form
 * @returns {string[]}
 */
export const wordsOf = (form) => form.match(/\d+(?:\.\d+)*|[^\s\d]+/g) ?? [];

/**
 * A word without its plural s, for comparing: it need not be a real word.
 * @param {string} word
 */
export const singular = (word) => word.replace(/^(.{2,}[^s])s$/, '$1');

/**
 * The words that a query asks for: "The Glenlivet 12yo" gives "glenlivet" and "12".
 * @param {string} query
 */
export function queryWords(query) {
  const words = wordsOf(searchForm(query).replace(AGE_UNIT, '$1 ').replace(STRENGTH_UNIT, '$1 '));
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length ? telling : words;
}

/**
 * Where a word ends that is spelled, across spaces, from `start` on. 0 if it is not.
 * @type {(form: string, word: string, start: number) => number}
 */
function endOfRun(form, word, start) {
  let at = start;
  let whole = 0;
  for (let index = 0; index < word.length; index += 1, at += 1) {
    for (; form[at] === ' '; at += 1) whole = index;
    if (form[at] !== word[index]) return 0;
  }
  return whole >= SURE_START || !isLetter(form[at]) ? at : 0;
}

/**
 * Reports a match, and returns true to end the search.
 * @typedef {(start: number, end: number) => boolean} OnMatch
 */

/** @typedef {(form: string, onMatch: OnMatch) => boolean} Finder True if `onMatch` ended the search. */

/**
 * @param {string} word
 * @param {(form: string, start: number, end: number) => number | false} endOf For each place where
 *   the word stands: where the match ends, if it is one.
 * @returns {Finder}
 */
const finder = (word, endOf) => (form, onMatch) => {
  for (let at = form.indexOf(word); at >= 0; at = form.indexOf(word, at + 1)) {
    const end = endOf(form, at, at + word.length);
    if (end && onMatch(at, end)) return true;
  }
  return false;
};

/** @param {string} number "15" is in "15.2", as the first of a series is, but "2" is not. */
const numberFinder = (number) =>
  finder(
    number,
    (form, at, end) => !isDigit(form[at - 1]) && form[at - 1] !== '.' && !isDigit(form[end]) && end,
  );

/** @param {string} word */
const wholeWordFinder = (word) =>
  finder(word, (form, at, end) => !isLetter(form[at - 1]) && !isLetter(form[end]) && end);

/** @param {string} word */
function wordFinder(word) {
  const mayEndCompound = word.length >= COMPOUND.second;
  // Scripts without spaces have no word starts to go by.
  const standsAnywhere = !isLetter(word[0]);
  return finder(word, (form, at, end) => {
    let before = 0;
    while (before < COMPOUND.first && isLetter(form[at - 1 - before])) before += 1;
    return (standsAnywhere || before === 0 || (mayEndCompound && before === COMPOUND.first)) && end;
  });
}

/** @type {(word: string) => Finder} A word holds no punctuation, so it is safe in a pattern. */
function runFinder(word) {
  const run = new RegExp(word.split('').join(' *'), 'g');
  return (form, onMatch) => {
    for (run.lastIndex = 0; ; run.lastIndex += 1) {
      const at = run.exec(form)?.index;
      if (at === undefined) return false;
      const end = !isLetter(form[at - 1]) && endOfRun(form, word, at);
      if (end && onMatch(at, end)) return true;
      run.lastIndex = at;
    }
  };
}

/** @type {(word: string, letter: string) => Finder} */
function letterFinder(word, letter) {
  // "w l" is in "WL Weller", but "b b" is not in "BBQ".
  const rest = new RegExp(
    ` +(?:(?:and|the) +)*${letter}|${letter}${word[1] ? '' : '(?![a-z])'}`,
    'y',
  );
  return finder(word, (form, at, end) => {
    rest.lastIndex = end;
    return (word.length > 1 || !isLetter(form[at - 1])) && rest.test(form) && rest.lastIndex;
  });
}

/**
 * A word's plural or singular, where a match by its start would not find it.
 * @param {string} word
 */
function otherNumbers(word) {
  if (/..ies$/.test(word)) return [singular(word), word.replace(/ies$/, 'y')];
  if (/(?:[cs]h|[osx])es$/.test(word)) return [singular(word), word.slice(0, -2)];
  if (/..[^aeiou]y$/.test(word)) return [word.replace(/y$/, 'ies')];
  return singular(word) === word ? [] : [singular(word)];
}

/**
 * The ways to find a word of a query.
 * @param {string} word
 * @param {string} [previous] The query's word before it.
 * @returns {Finder[]}
 */
function waysToFind(word, previous = '') {
  if (isDigit(word[0])) return [numberFinder(word)];
  if (word.length === 1 && isLetter(word) && isLetter(previous[0]))
    return [letterFinder(previous, word)];
  const ways = [wordFinder(word), ...otherNumbers(word).map(wholeWordFinder), runFinder(word)];
  // "caol ila" is in "Caolila", and "a bunadh" in "A’bunadh".
  const mayBeJoined = previous && (SHORT_WORD.test(word) || SHORT_WORD.test(previous));
  return mayBeJoined ? [...ways, wordFinder(previous + word)] : ways;
}

/** @param {string} query */
const findersOf = (query) =>
  queryWords(query).map((word, at, words) => waysToFind(word, words[at - 1]));

const stop = () => true;

/**
 * For each word of a query, a test for a {@link searchForm} that holds it.
 * @type {(query: string) => ((form: string) => boolean)[]}
 */
export const wordTests = (query) =>
  findersOf(query).map((ways) => (form) => ways.some((find) => find(form, stop)));

/**
 * A test for a {@link searchForm} that holds every word of the query. An empty query passes all.
 * @param {string} query
 * @returns {(form: string) => boolean}
 */
export function matchesWords(query) {
  const tests = wordTests(query);
  return (form) => tests.every((holds) => holds(form));
}

/**
 * Where any word of the query stands in the text as it was typed: [start, end) ranges, in order
 * and apart.
 * @param {string} text
 * @param {string} query
 */
export function findMatches(text, query) {
  let spelled = '';
  /** @type {[number, number][]} Where in the text each unit of `spelled` comes from. */
  const origins = [];
  // A letter is taken with its combining accents, so that no range parts them.
  for (const { 0: char, index = 0 } of text.matchAll(/[^][\u0300-\u036f\udc00-\udfff]*/g)) {
    spelled += spell(char);
    while (origins.length < spelled.length) origins.push([index, index + char.length]);
  }
  const form = blankPunctuation(spelled);

  /** @type {[number, number][]} */
  const found = [];
  for (const find of findersOf(query).flat()) {
    find(form, (start, end) => {
      found.push([origins[start][0], origins[end - 1][1]]);
      return false;
    });
  }

  /** @type {[number, number][]} */
  const ranges = [];
  for (const range of found.sort((a, b) => a[0] - b[0])) {
    const last = ranges.at(-1);
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else ranges.push(range);
  }
  return ranges;
}
