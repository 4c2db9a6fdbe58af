import { perRecord } from '../../common/memo.js';
import { searchForm } from '../../common/words.js';
import { selectJournal } from '../../records/journal/visible.js';
import { matchesWordsOrProof, regionSearchForm } from '../cellar/search.js';

/** @import { Wish } from '../../records/kinds/wishes.js' */
/** @import { State } from '../../store.js' */

/** @param {State} state */
export const selectWishes = (state) => selectJournal(state).wishes;

const wishSearchForm = perRecord(
  (/** @type {Wish} */ { name, distillery, region, caskType, abv, note }) =>
    `${searchForm([name, distillery, caskType, abv, note].join('\n'))}\n${regionSearchForm(region)}`,
);

/**
 * @param {Wish[]} wishes
 * @param {string} query
 */
export function filterWishes(wishes, query) {
  const matches = matchesWordsOrProof(query);
  return wishes.filter((wish) => matches(wishSearchForm(wish), wish.abv));
}
