import { yearOf } from '../../common/dates.js';
import { perRecord, perText } from '../../common/memo.js';
import { capitalize, plural } from '../../common/text.js';
import { findMatches, matchesWords, queryWords, searchForm } from '../../common/words.js';
import { readCask } from '../../whisky/casks.js';
import { labelSearchForm, regionSearchForm, testsByStrength } from '../cellar/search.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { UnfinishedNote } from '../../records/kinds/unfinishedNotes.js' */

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

/** A cask as it was typed and under its families, so that "sherry" finds an Oloroso butt. */
const caskSearchForm = perText((text) => searchForm([text, ...readCask(text).families].join('\n')));

/**
 * The facts of a bottle that any of some tests find, as a line with the places of a query's words.
 * @type {(bottle: Bottle, tests: ((form: string) => boolean)[], query: string) => {text: string, ranges: number[][]}[]}
 */
function matchingFacts(bottle, tests, query) {
  const { distillery, region, caskType, ageYears, style, batch, bottler, vintage } = bottle;
  const age = ageYears === null ? null : plural(ageYears, 'year');
  const text = [
    [region, regionSearchForm(region)],
    [caskType, caskSearchForm(caskType)],
    ...[distillery, age, style, batch, bottler, vintage].map((fact) => [fact, searchForm(fact)]),
  ]
    .flatMap(([fact, form]) => (tests.some((matches) => matches(form ?? '')) ? fact : []))
    .join(' · ');
  return text ? [{ text, ranges: findMatches(text, query) }] : [];
}

/**
 * The lines that show why a search found a tasting: one for each text that holds a word of the
 * query which is not in sight yet, and one for its bottle's facts.
 * @param {Tasting} tasting
 * @param {string} query
 * @param {string} shown What its row shows anyway.
 * @param {Bottle} [bottle]
 */
export function matchingExcerpts(tasting, query, shown, bottle) {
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
  return bottle ? [...matchingFacts(bottle, missing, query), ...excerpts] : excerpts;
}

/** Working these out takes most of a first search, so a long list does it ahead, in slices. */
export const noteSearchForm = perRecord((/** @type {Tasting | UnfinishedNote} */ record) => {
  const note = 'form' in record ? record.form : record;
  return searchForm(
    [yearOf(note.date), note.place, ...TEXT_FIELDS.map((field) => note[field])].join('\n'),
  );
});

const nameSearchForm = perText(searchForm);

const bottleSearchForm = perRecord(
  (/** @type {Bottle} */ bottle) =>
    `${labelSearchForm(bottle)}\n${caskSearchForm(bottle.caskType)}`,
);

/**
 * The notes that hold every word of a query in their texts, place and year, or in their bottle's
 * label as it is today.
 * @type {<T extends Tasting | UnfinishedNote>(notes: T[], query: string, bottlesById: Map<string, Bottle>) => T[]}
 */
export function searchNotes(notes, query, bottlesById) {
  const testsFor = testsByStrength(query);
  // Many notes share one bottle, whose label is read only once.
  const notOnLabel = perRecord((/** @type {Bottle} */ bottle) =>
    testsFor(bottle.abv).filter((holds) => !holds(bottleSearchForm(bottle))),
  );
  return notes.filter((note) => {
    const bottle = bottlesById.get(note.bottleId ?? '');
    const tests = bottle
      ? notOnLabel(bottle)
      : testsFor(null).filter((holds) => !holds(nameSearchForm(note.bottleNameSnapshot)));
    return tests.every((holds) => holds(noteSearchForm(note)));
  });
}
