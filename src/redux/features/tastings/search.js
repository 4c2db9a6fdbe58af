import { perRecord, perText } from '../../common/memo.js';
import { capitalize } from '../../common/text.js';
import { findMatches, matchesWords, queryWords, searchForm } from '../../common/words.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */

/** A note's texts, the most telling first. */
const TEXT_FIELDS = /** @type {const} */ (['nose', 'palate', 'finish', 'comment', 'color']);

/** More than a row can show, but far less than a whole note for a screen reader to sit through. */
const LENGTH = 120;
/** What stands before a match, at most, so that the match is in sight on a narrow row. */
const LEAD = 16;
const MOST_EXCERPTS = 3;

/** @param {Pick<Tasting, typeof TEXT_FIELDS[number]>} note A tasting or its form. */
export const firstWords = (note) =>
  (TEXT_FIELDS.map((field) => note[field].trim()).find(Boolean) ?? '')
    .slice(0, LENGTH)
    .replace(/\s+/g, ' ');

/**
 * The part of a text around its first match, after a label, with the places of its matches.
 * @type {(label: string, text: string, ranges: number[][]) => {text: string, ranges: number[][]}}
 */
function around(label, text, ranges) {
  const [first] = ranges[0];
  const space = text.indexOf(' ', first - LEAD);
  const start = first <= LEAD ? 0 : space >= 0 && space < first ? space + 1 : first;
  const before = `${label}: ${start ? '…' : ''}`;
  return {
    text: before + text.slice(start, start + LENGTH).replace(/\s/g, ' '),
    ranges: ranges
      .filter(([from]) => from < start + LENGTH)
      .map((range) => range.map((at) => at - start + before.length)),
  };
}

/**
 * The lines that show why a search found a tasting: one for each text that holds a word of the
 * query which is not in sight yet.
 * @param {Tasting} tasting
 * @param {string} query
 * @param {string} shown What its row shows anyway.
 */
export function matchingExcerpts(tasting, query, shown) {
  let missing = queryWords(query)
    .map(matchesWords)
    .filter((matches) => !matches(searchForm(shown)));
  const excerpts = [];
  for (const field of TEXT_FIELDS) {
    if (missing.length === 0 || excerpts.length === MOST_EXCERPTS) break;
    const form = searchForm(tasting[field]);
    const rest = missing.filter((matches) => !matches(form));
    const ranges = rest.length < missing.length ? findMatches(tasting[field], query) : [];
    if (ranges.length) excerpts.push(around(capitalize(field), tasting[field], ranges));
    missing = rest;
  }
  return excerpts;
}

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
