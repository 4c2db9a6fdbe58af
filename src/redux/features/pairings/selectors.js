import { createSelector } from '@reduxjs/toolkit';
import { perRecord } from '../../common/memo.js';
import { fold } from '../../common/text.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { selectJournal } from '../../records/journal/visible.js';
import { selectBottle, selectBottles } from '../../records/selectors/bottles.js';
import { twinsOf } from '../../whisky/twins.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Pairing } from '../../records/kinds/pairings.js' */
/** @import { State } from '../../store.js' */

/**
 * Best first.
 * @param {State} state
 */
export const selectPairings = (state) => selectJournal(state).pairings;

/** A bottle's pairings and its twins', since the cheese suits the next bottle as well. */
export const selectPairingsOfWhisky = createSelector(
  [selectPairings, selectBottles, selectBottle],
  (pairings, bottles, bottle) => {
    if (!bottle || pairings.length === 0) return [];
    /** @type {Set<string | null>} */
    const ids = new Set([bottle, ...twinsOf(bottle, bottles)].map(({ id }) => id));
    return pairings.filter(({ bottleId }) => ids.has(bottleId));
  },
);

const pairingSearchForm = perRecord((/** @type {Pairing} */ { type, subject, note }) =>
  searchForm(`${type}\n${subject}\n${note}`),
);
const nameSearchForm = perRecord((/** @type {Bottle} */ { name }) => searchForm(name));

/**
 * @param {Pairing[]} pairings
 * @param {{query: string, type: Pairing['type'] | null}} filter
 * @param {Map<string, Bottle>} bottlesById
 */
export function filterPairings(pairings, { query, type }, bottlesById) {
  const matches = matchesWords(query);
  /** @param {Pairing} pairing */
  const isFound = (pairing) => {
    const bottle = bottlesById.get(pairing.bottleId ?? '');
    const name = bottle ? nameSearchForm(bottle) : searchForm(pairing.bottleNameSnapshot);
    return matches(`${pairingSearchForm(pairing)}\n${name}`);
  };
  return pairings.filter(
    (pairing) => (!type || pairing.type === type) && (!query || isFound(pairing)),
  );
}

/**
 * The subjects of earlier pairings of one type, most used first, each in one spelling.
 * @param {Pairing[]} pairings
 * @param {Pairing['type']} type
 */
export function subjectsInUse(pairings, type) {
  /** @type {Map<string, {subject: string, count: number}>} */
  const seen = new Map();
  for (const { subject } of pairings.filter((pairing) => pairing.type === type)) {
    const entry = seen.get(fold(subject)) ?? { subject, count: 0 };
    entry.count += 1;
    seen.set(fold(subject), entry);
  }
  return [...seen.values()].sort((a, b) => b.count - a.count).map(({ subject }) => subject);
}
