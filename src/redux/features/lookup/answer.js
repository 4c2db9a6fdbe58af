import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { memoizeList, perRecord } from '../../common/memo.js';
import { selectJournal } from '../../records/journal/visible.js';
import { isEmpty } from '../../records/kinds/bottleLevel.js';
import { tastings as tastingKind } from '../../records/kinds/tastings.js';
import { selectBottles } from '../../records/selectors/bottles.js';
import { selectTastings } from '../../records/selectors/tastings.js';
import { readMaker } from '../../whisky/distilleries/readName.js';
import { areTwins } from '../../whisky/twins.js';
import { selectGuestsOnly } from '../club/guestsOnly.js';
import { firstWords } from '../tastings/search.js';
import { selectWishes } from '../wishes/selectors.js';
import { nearMatches } from './nearMatches.js';

/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */
/** @import { Bottling } from '../../whisky/twins.js' */

/**
 * In the order in which they answer "Have I had this?". `gone` is known only by its notes, and
 * `untried` only through guests.
 */
const STANDINGS = /** @type {const} */ ([
  'owned',
  'finished',
  'tried',
  'gone',
  'untried',
  'wished',
]);

/**
 * All that the journal has on one whisky.
 * @typedef {object} Whisky
 * @property {Bottling & {id: string}} record The one that stands highest.
 * @property {typeof STANDINGS[number][]} standings
 * @property {Tasting} [lastNote]
 */

/** @typedef {{name: string, isWhisky: boolean}} Unmet Without `isWhisky`, it may be any words. */

/** With more rows than this, the user is browsing or still typing. */
const MOST_ROWS = 3;
const MOST_WHISKIES = 5;

/** @param {State} state */
const selectDeletedBottles = (state) => selectJournal(state).deletedBottles;

/** Stands for the bottle of a note that has lost it. */
const labelOfNote = perRecord((/** @type {Tasting} */ note) => ({
  id: note.id,
  name: note.bottleNameSnapshot,
}));

/** Every record that names a whisky. */
const selectKnown = createSelector(
  [selectBottles, selectDeletedBottles, selectWishes, selectTastings, selectGuestsOnly],
  (bottles, deletedBottles, wishes, tastings, guestsOnly) => {
    /** @type {Map<string, Tasting>} */
    const lastNotes = new Map();
    for (const note of tastings) {
      const key = note.bottleId ?? note.bottleNameSnapshot;
      if (!lastNotes.has(key)) lastNotes.set(key, note);
    }

    /** @type {Map<Whisky['record'], Whisky>} */
    const known = new Map();
    /** @type {(record: Whisky['record'], standing: Whisky['standings'][number], key?: string) => void} */
    const add = (record, standing, key = record.id) => {
      known.set(record, { record, standings: [standing], lastNote: lastNotes.get(key) });
      lastNotes.delete(key);
    };
    for (const bottle of bottles) {
      if (bottle.owned) add(bottle, isEmpty(bottle) ? 'finished' : 'owned');
      else add(bottle, guestsOnly.has(bottle.id) ? 'untried' : 'tried');
    }
    for (const bottle of deletedBottles) if (lastNotes.has(bottle.id)) add(bottle, 'gone');
    for (const [key, note] of lastNotes) add(labelOfNote(note), 'gone', key);
    for (const wish of wishes) add(wish, 'wished');
    return known;
  },
  { memoize: lruMemoize },
);

/**
 * Makes one whisky of each set of twins.
 * @param {Whisky[]} found
 */
function joinTwins(found) {
  /** @type {Whisky[][]} */
  const groups = [];
  for (const one of found) {
    const twins = groups.find((group) => group.every(({ record }) => areTwins(record, one.record)));
    if (twins) twins.push(one);
    else if (groups.length < MOST_WHISKIES) groups.push([one]);
  }
  return groups.map((group) => {
    const ranked = STANDINGS.flatMap((wanted) =>
      group.filter((one) => one.standings[0] === wanted),
    );
    return {
      record: ranked[0].record,
      standings: [...new Set(ranked.flatMap(({ standings }) => standings))],
      lastNote: group.flatMap(({ lastNote }) => lastNote ?? []).sort(tastingKind.order)[0],
    };
  });
}

// A new note changes no name, so the matches outlive it.
const recordsOf = memoizeList((/** @type {Map<Whisky['record'], Whisky>} */ known) => [
  ...known.keys(),
]);
const matchesIn = lruMemoize(nearMatches);

const NO_ANSWER = { listed: [], near: [], unmet: null };

/**
 * What a search of the cellar leaves unsaid: the last notes of the whiskies that it `listed`, those
 * that are `near` if it listed none, and the name that is `unmet`, if the user may not have had it.
 * @type {(state: State, query: string, rows: {id: string}[]) => {listed: Whisky[], near: Whisky[], unmet: Unmet | null}}
 */
export const selectAnswer = createSelector(
  [
    (/** @type {State} */ state, _query, rows) => rows.length <= MOST_ROWS && selectKnown(state),
    (_state, /** @type {string} */ query) => query,
    (_state, _query, /** @type {{id: string}[]} */ rows) => rows,
  ],
  (known, query, rows) => {
    if (!known) return NO_ANSWER;
    const matches = matchesIn(recordsOf(known), query);
    const whiskiesOf = (/** @type {typeof matches} */ some) =>
      joinTwins(some.flatMap(({ record }) => known.get(record) ?? []));

    const whole = matches.filter(({ hasAllWords }) => hasAllWords);
    const hasRow = (/** @type {string | null} */ id) => rows.some((row) => row.id === id);
    if (whole.some(({ record }) => hasRow(record.id))) {
      const whiskies = whiskiesOf(whole);
      const [{ record, standings }] = whiskies;
      if (whiskies.length === 1 && standings.every((standing) => standing === 'untried'))
        return { ...NO_ANSWER, unmet: { name: record.name, isWhisky: true } };
      // A note with no words says no more than its bottle's row.
      const listed = whiskies.filter(
        ({ lastNote }) => lastNote && (firstWords(lastNote) || !hasRow(lastNote.bottleId)),
      );
      return { ...NO_ANSWER, listed };
    }
    const isWhisky = Boolean(readMaker(query).region);
    // Rows for a text that names no maker were found by their shelf, cask or the like.
    if (rows.length > 0 && !isWhisky) return NO_ANSWER;
    const unmet = whole.length === 0 ? { name: query.trim(), isWhisky } : null;
    return { listed: [], near: whiskiesOf(matches), unmet };
  },
  { memoize: lruMemoize },
);
