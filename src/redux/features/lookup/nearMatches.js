import leven from 'leven';
import { perRecord, perText } from '../../common/memo.js';
import { readCask } from '../../whisky/casks.js';
import { readMaker } from '../../whisky/distilleries/readName.js';
import { spiritInName } from '../../whisky/distilleries/spiritInName.js';
import { isPlace } from '../../whisky/regions.js';
import { bottlingWords } from '../../whisky/twins.js';

/** @import { Bottling } from '../../whisky/twins.js' */

const SAYS_NOTHING = new Set('single malt scotch whisky whiskey straight batch'.split(' '));

/** An age, a year or a batch. It is right or wrong, and never a typo. */
const MARK = /^(?:[\d.]+|[a-z])$/;

/** How much a mark counts, in letters. */
const MARK_WEIGHT = 4;
/** How much a mistyped or unfinished word counts. */
const ALMOST = 0.85;
/** The share of their letters that two names need in common if each has words of its own. */
const MOSTLY = 0.65;

/** @param {string} text */
export function tellingWords(text) {
  const words = bottlingWords(text);
  const telling = words.filter((word) => !SAYS_NOTHING.has(word));
  return telling.length ? telling : words;
}

/** @param {string} word */
const tellsOnlyAKind = (word) =>
  /^\d+$/.test(word) ||
  SAYS_NOTHING.has(word) ||
  Boolean(spiritInName([word]).spiritType) ||
  readCask(word).families.length > 0;

/**
 * Whether a text could be one whisky's name, as "bourbon", "Islay", "sherry" and "133" can't.
 * @param {string} text
 */
export const mayBeName = (text) =>
  Boolean(readMaker(text).region) || !(isPlace(text) || tellingWords(text).every(tellsOnlyAKind));

const wordsOfFact = perText((text) => tellingWords(text ?? ''));

/** @param {string} word */
const lettersOf = (word) => [...word].sort().join('');

/**
 * Whether one word could be the other, mistyped: by one letter, or two if it is long or they are swapped.
 * @type {(a: string, b: string) => boolean}
 */
export function isTypo(a, b) {
  const length = Math.max(a.length, b.length);
  if (length < 4 || Math.abs(a.length - b.length) > 2 || /\d/.test(a + b)) return false;
  const distance = leven(a, b, { maxDistance: 3 });
  return distance < 2 || (distance === 2 && (length > 7 || lettersOf(a) === lettersOf(b)));
}

/**
 * Each word, and each two in a row as one, since "Glen Dronach" is "Glendronach". A piece with a
 * mark in it, or with a short word at its side, is only ever matched letter for letter.
 * @param {string[]} words
 */
const piecesOf = (words) =>
  words.flatMap((word, at) => {
    const one = { text: word, at: [at], isStrict: MARK.test(word) };
    const next = words[at + 1];
    if (!next || /\d/.test(word + next)) return [one];
    return [one, { text: word + next, at: [at, at + 1], isStrict: !word[2] || !next[2] }];
  });

/** A record's words: those of its name, and then those of the facts that people say with it. */
export const wordsOfRecord = perRecord((/** @type {Bottling} */ record) => {
  const named = tellingWords(record.name);
  const { distillery, bottler, batch, vintage, ageYears } = record;
  const facts = [distillery, bottler, batch, vintage, ageYears?.toString()];
  const words = [...named, ...facts.flatMap((fact) => (fact ? wordsOfFact(fact) : []))];
  return { named, words, pieces: piecesOf(words) };
});

/** The distillery under its usual name, if it is a known one. */
export const knownDistillery = perRecord(
  (/** @type {Bottling} */ { name, distillery }) => readMaker(name, distillery).distillery ?? null,
);

/** @param {string} word */
const weightOf = (word) => (MARK.test(word) ? MARK_WEIGHT : word.length);

/** @type {(words: string[], credits?: number[]) => number} */
const weigh = (words, credits) =>
  words.reduce((sum, word, at) => sum + weightOf(word) * (credits ? credits[at] : 1), 0);

/** @type {(words: string[], credits: number[]) => boolean} */
const missesAMark = (words, credits) => words.some((word, at) => !credits[at] && MARK.test(word));

/** @type {(words: string[], credits: number[]) => boolean} */
const hasFirstWord = (words, credits) => credits[words.findIndex((word) => !MARK.test(word))] > 0;

/**
 * Makes a function that says how well each word of a record and of the query is found in the other.
 * @param {string[]} asked
 */
function crediting(asked) {
  const askedPieces = piecesOf(asked);
  // Thousands of names are made of a few hundred words.
  const likeness = perText((found) =>
    askedPieces.flatMap((piece) => {
      const text = String(found);
      if (piece.text === text) return { at: piece.at, how: 'same' };
      if (piece.at.includes(asked.length - 1) && !/\d/.test(text) && text.startsWith(piece.text))
        return { at: piece.at, how: 'begun' };
      return !piece.isStrict && isTypo(piece.text, text) ? { at: piece.at, how: 'typo' } : [];
    }),
  );
  return (/** @type {Bottling} */ record) => {
    const { words, pieces } = wordsOfRecord(record);
    const ofAsked = asked.map(() => 0);
    const ofRecord = words.map(() => 0);
    const typed = new Set();
    for (const piece of pieces) {
      for (const { at, how } of likeness(piece.text)) {
        // "Glen" begins "Glen Grant", but says nothing of Grant.
        if (how === 'begun' ? piece.at.length > at.length : how === 'typo' && piece.isStrict)
          continue;
        const credit = how === 'same' ? 1 : ALMOST;
        for (const index of at) ofAsked[index] = Math.max(ofAsked[index], credit);
        for (const index of piece.at) ofRecord[index] = Math.max(ofRecord[index], credit);
        if (how !== 'typo') for (const index of at) typed.add(index);
      }
    }
    return { ofAsked, ofRecord, hasAllWords: typed.size === asked.length };
  };
}

/**
 * The records that a typed name may mean, likeliest first. One of another age, year, batch or
 * distillery is never among them. `hasAllWords` says that no word of the query had to be forgiven.
 * @template {Bottling} T
 * @param {T[]} records
 * @param {string} query
 */
export function nearMatches(records, query) {
  const asked = tellingWords(query);
  const maker = knownDistillery({ name: query });
  const credit = crediting(asked);
  const matches = records.flatMap((record) => {
    const { ofAsked, ofRecord, hasAllWords } = credit(record);
    if (!ofAsked.some((found, at) => found && !MARK.test(asked[at]))) return [];
    const { named, words } = wordsOfRecord(record);
    if (missesAMark(asked, ofAsked) && missesAMark(words, ofRecord)) return [];

    const distillery = knownDistillery(record);
    if (maker && distillery && maker !== distillery) return [];

    const score = (weigh(asked, ofAsked) + weigh(named, ofRecord)) / (weigh(asked) + weigh(named));
    const holdsTheOther = ofAsked.every(Boolean) || named.every((_, at) => ofRecord[at]);
    // Two bottlings that share only their maker are kin.
    const sharesMore = named.some(
      (word, at) => ofRecord[at] && at > 0 && !wordsOfFact(distillery).includes(word),
    );
    const beginsAlike = hasFirstWord(asked, ofAsked) || hasFirstWord(named, ofRecord);
    const isMostlyAlike = score >= MOSTLY && sharesMore && beginsAlike;
    return holdsTheOther || isMostlyAlike ? [{ record, score, hasAllWords }] : [];
  });
  return matches.sort((a, b) => b.score - a.score);
}
