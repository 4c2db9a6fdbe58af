import { perText } from '../common/memo.js';
import { matchesWords, queryWords, searchForm } from '../common/words.js';
import { TEXT_FIELDS } from './excerpts.js';
import { createWordIndex } from './wordIndex.js';

/** @import { Bottle } from '../bottles/kind.js' */
/** @import { Tasting } from './kind.js' */

/** @typedef {Map<string, Bottle>} Bottles */

/**
 * How far a search has come. `found` is the start of the full result, in the order of the list.
 * @typedef {{found: Tasting[], done: boolean}} Progress
 */

/** One step reads this many notes in full, at most. Skimming one costs about a tenth of that. */
export const READ_IN_A_STEP = 100;
const SKIM_COST = 0.1;

const UNREAD = -1;

/** @type {(tasting: Tasting, bottles: Bottles) => string} */
const nameOf = (tasting, bottles) =>
  bottles.get(tasting.bottleId ?? '')?.name ?? tasting.bottleNameSnapshot;

/** @type {(tasting: Tasting, name: string) => string} */
const formOf = (tasting, name) =>
  searchForm([name, tasting.place, ...TEXT_FIELDS.map((field) => tasting[field])].join('\n'));

/**
 * A quick test of a note as it was typed, which fails only if the note can't match. It looks for
 * the letters of the query's longest word, and for any character that may stand for other letters.
 * @param {string} query
 * @returns {(tasting: Tasting, name: string) => boolean}
 */
function skimFor(query) {
  const [longest = ''] = queryWords(query).sort((a, b) => b.length - a.length);
  const letters = longest.match(/[a-z\d\u0080-\uffff]/g) ?? [];
  const spelled = letters.join('[ -/:-@[-`{-~]*');
  const inText = new RegExp(`${spelled}|[^\\n -%'-~]`, 'i');
  // Many notes share a name, so each name is read in full, once.
  const inForm = new RegExp(spelled);
  const inName = perText((name) => inForm.test(searchForm(name)));
  return (tasting, name) =>
    inName(name) ||
    inText.test(tasting.place ?? '') ||
    TEXT_FIELDS.some((field) => inText.test(tasting[field]));
}

/**
 * Searches lists of tastings through their name, place and every text. It is quickest for the notes
 * that it has read into its index. After an edit or a bottle's renaming, only those are unread.
 */
export function createNoteSearch() {
  const index = createWordIndex();
  /** @type {WeakMap<Tasting, {name: string, number: number}>} */
  const entries = new WeakMap();
  /** @type {{list?: Tasting[], bottles?: Bottles, numbers: Int32Array}} */
  let last = { numbers: new Int32Array(0) };

  /**
   * Gives the number in the index for each place of a list, looking each up only once.
   * @type {(list: Tasting[], bottles: Bottles) => (at: number) => number}
   */
  function numbersOf(list, bottles) {
    if (last.list !== list || last.bottles !== bottles) {
      last = { list, bottles, numbers: new Int32Array(list.length).fill(UNREAD) };
    }
    const { numbers } = last;
    return (at) => {
      const entry = numbers[at] === UNREAD && entries.get(list[at]);
      if (entry && entry.name === nameOf(list[at], bottles)) numbers[at] = entry.number;
      return numbers[at];
    };
  }

  return {
    /**
     * Each call of the result reads some more notes, and says whether that was all.
     * @type {(list: Tasting[], bottles: Bottles) => () => boolean}
     */
    read(list, bottles) {
      const numberAt = numbersOf(list, bottles);
      let at = 0;
      return () => {
        for (let work = 0; at < list.length && work < READ_IN_A_STEP; at += 1) {
          if (numberAt(at) !== UNREAD) continue;
          const name = nameOf(list[at], bottles);
          entries.set(list[at], { name, number: index.add(formOf(list[at], name)) });
          work += 1;
        }
        return at === list.length;
      };
    },

    /**
     * Each call of the result takes the search a step further: until it has `more` new matches, or
     * has been through its share of unread notes.
     * @type {(list: Tasting[], bottles: Bottles, query: string) => (more: number) => Progress}
     */
    find(list, bottles, query) {
      const numberAt = numbersOf(list, bottles);
      const isRuledOut = index.ruledOut(query);
      const mayMatch = skimFor(query);
      const matches = matchesWords(query);
      /** @type {Tasting[]} */
      let found = [];
      let at = 0;
      return (more) => {
        const fresh = [];
        for (
          let work = 0;
          at < list.length && fresh.length < more && work < READ_IN_A_STEP;
          at += 1
        ) {
          const tasting = list[at];
          const number = numberAt(at);
          if (number !== UNREAD) {
            if (!isRuledOut(number) && matches(index.forms[number])) fresh.push(tasting);
            continue;
          }
          const name = nameOf(tasting, bottles);
          const isLikely = mayMatch(tasting, name);
          work += isLikely ? 1 : SKIM_COST;
          if (isLikely && matches(formOf(tasting, name))) fresh.push(tasting);
        }
        if (fresh.length) found = found.concat(fresh);
        return { found, done: at === list.length };
      };
    },
  };
}
