import { perRecord, perText } from '../common/memo.js';
import { matchesWords, searchForm } from '../common/words.js';
import { TEXT_FIELDS } from './excerpts.js';

/** @import { Bottle } from '../bottles/kind.js' */
/** @import { Tasting } from './kind.js' */

/** Working these out takes most of a first search, so a long list does it ahead, in slices. */
export const noteSearchForm = perRecord((/** @type {Tasting} */ tasting) =>
  searchForm([tasting.place, ...TEXT_FIELDS.map((field) => tasting[field])].join('\n')),
);

const nameSearchForm = perText(searchForm);

/**
 * The tastings that hold every word of a query in their texts, their place, or their bottle's name
 * as it is today.
 * @type {(tastings: Tasting[], query: string, bottlesById: Map<string, Bottle>) => Tasting[]}
 */
export function filterTastings(tastings, query, bottlesById) {
  const matches = matchesWords(query);
  return tastings.filter((tasting) => {
    const name = bottlesById.get(tasting.bottleId ?? '')?.name ?? tasting.bottleNameSnapshot;
    return matches(`${nameSearchForm(name)}\n${noteSearchForm(tasting)}`);
  });
}
