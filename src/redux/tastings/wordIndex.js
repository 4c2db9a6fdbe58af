import { addTo } from '../common/groups.js';
import { matchesWords, queryWords } from '../common/words.js';

/** @typedef {Uint8Array} Marks One for each text of the index: 1 if it may match. */

/** The longest word that the matcher also looks for joined to the word before it. */
const SHORT_WORD = 3;

/**
 * Knows which texts hold each word, so that a query reads the vocabulary and not the texts. It only
 * rules texts out, and `matchesWords` has the last word on the rest. Texts are only ever added.
 */
export function createWordIndex() {
  /** @type {string[]} The search forms, by their number. */
  const forms = [];
  /** @type {Map<string, number[]>} */
  const holders = new Map();
  /** @type {Map<string, string[]>} */
  const byFirstLetter = new Map();
  /** @type {Map<string, string[]>} */
  const byLastLetter = new Map();

  /**
   * Marks the texts that hold one of the words, and says whether there were any.
   * @type {(marks: Marks, words: string[], among?: Marks) => boolean}
   */
  function mark(marks, words, among) {
    let any = false;
    for (const word of words) {
      const numbers = holders.get(word) ?? [];
      for (let at = 0; at < numbers.length; at += 1) {
        if (among && !among[numbers[at]]) continue;
        marks[numbers[at]] = 1;
        any = true;
      }
    }
    return any;
  }

  /**
   * Marks the texts that have what is sought inside a word, or all the words to spell it in a row
   * ("glen grant"). Whether those do stand in a row is not known here.
   * @type {(marks: Marks, sought: string) => void}
   */
  function markHolders(marks, sought) {
    const matches = matchesWords(sought);
    holders.forEach((_, word) => word.includes(sought) && matches(word) && mark(marks, [word]));

    /** @type {Map<number, Marks>} The texts whose words can spell so many letters of it. */
    const spelling = new Map();
    for (let cut = 1; cut < sought.length; cut += 1) {
      const head = sought.slice(0, cut);
      const rest = sought.slice(cut);
      const spelled = new Uint8Array(forms.length);
      const firsts = (byLastLetter.get(sought[cut - 1]) ?? []).filter(
        (word) => word.endsWith(head) && matches(`${word} ${rest}`),
      );
      let any = mark(spelled, firsts);
      for (const [from, among] of spelling) any = mark(spelled, [head.slice(from)], among) || any;
      if (!any) continue;
      spelling.set(cut, spelled);
      const lasts = (byFirstLetter.get(rest[0]) ?? []).filter(
        (word) => word.startsWith(rest) && matches(`${head} ${word}`),
      );
      mark(marks, lasts, spelled);
    }
  }

  return {
    forms,

    /**
     * Adds a search form, and gives its number.
     * @param {string} form
     */
    add(form) {
      const number = forms.push(form) - 1;
      for (const word of form.match(/[^ \n]+/g) ?? []) {
        const numbers = holders.get(word);
        if (!numbers) {
          holders.set(word, [number]);
          addTo(byFirstLetter, word[0], word);
          addTo(byLastLetter, word[word.length - 1], word);
        } else if (numbers[numbers.length - 1] !== number) numbers.push(number);
      }
      return number;
    },

    /**
     * Gives a test of whether a text is sure not to match. One that is added later may always match.
     * @param {string} query
     */
    ruledOut(query) {
      const known = forms.length;
      const perWord = queryWords(query).map((word, at, words) => {
        const marks = new Uint8Array(known);
        markHolders(marks, word);
        if (at > 0 && word.length <= SHORT_WORD) markHolders(marks, words[at - 1] + word);
        return marks;
      });
      return (/** @type {number} */ number) => {
        for (let at = 0; at < perWord.length; at += 1) if (perWord[at][number] === 0) return true;
        return false;
      };
    },
  };
}
