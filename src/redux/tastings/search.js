import { matchesWords, searchForm } from '../common/words.js';
import { TEXT_FIELDS } from './excerpts.js';
import { createWordIndex } from './wordIndex.js';

/** @import { Bottle } from '../bottles/kind.js' */
/** @import { Tasting } from './kind.js' */

/** Reading a note into the index is the dear part, so one step reads no more than this. */
export const READ_IN_A_STEP = 100;

/**
 * How far a search has come. `found` is the start of the full result, in the order of the list.
 * @typedef {{found: Tasting[], done: boolean}} Progress
 */

/**
 * Searches lists of tastings through their name, place and every text. Each note is read once,
 * when a search first comes by; after an edit or a bottle's renaming, only those notes are read again.
 */
export function createNoteSearch() {
  const index = createWordIndex();
  /** @type {WeakMap<Tasting, {name: string, number: number}>} */
  const entries = new WeakMap();
  /** @type {{list?: Tasting[], bottles?: unknown, numbers: number[]}} The last list's places in the index. */
  let last = { numbers: [] };

  /** @type {(tasting: Tasting, bottles: Map<string, Bottle>) => number} */
  function numberOf(tasting, bottles) {
    const name = bottles.get(tasting.bottleId ?? '')?.name ?? tasting.bottleNameSnapshot;
    const entry = entries.get(tasting);
    if (entry?.name === name) return entry.number;
    const texts = [name, tasting.place, ...TEXT_FIELDS.map((field) => tasting[field])];
    const number = index.add(searchForm(texts.join('\n')));
    entries.set(tasting, { name, number });
    return number;
  }

  /**
   * Starts a search. Each call of the result takes it a step further: until it has `more` new
   * matches, or has read its share of notes. Without a query it only reads.
   * @param {Tasting[]} list
   * @param {Map<string, Bottle>} bottles
   * @param {string} query
   * @returns {(more: number) => Progress}
   */
  return function search(list, bottles, query) {
    if (last.list !== list || last.bottles !== bottles) last = { list, bottles, numbers: [] };
    const { numbers } = last;
    const isRuledOut = query ? index.ruledOut(query) : () => true;
    const matches = matchesWords(query);
    /** @type {Tasting[]} */
    let found = [];
    let place = 0;

    return (more) => {
      const mostRead = index.forms.length + READ_IN_A_STEP;
      const fresh = [];
      let at = place;
      for (; at < list.length && fresh.length < more && index.forms.length < mostRead; at += 1) {
        if (at === numbers.length) numbers.push(numberOf(list[at], bottles));
        if (!isRuledOut(numbers[at]) && matches(index.forms[numbers[at]])) fresh.push(list[at]);
      }
      place = at;
      if (fresh.length) found = found.concat(fresh);
      return { found, done: at === list.length };
    };
  };
}
