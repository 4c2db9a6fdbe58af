import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { byId } from '../../common/collections.js';
import { memoizeList } from '../../common/memo.js';
import { kindOf } from '../journal/journal.js';
import { aliasesOf, selectJournal } from '../journal/visible.js';
import { bottles as bottleKind } from '../kinds/bottles.js';
import { selectRatingsByBottle } from './tastings.js';

/** @import { State } from '../../store.js' */
/** @import { Bottle, BottleWithAbv } from '../kinds/bottles.js' */
/** @import { Ratings } from './tastings.js' */

/** @param {State} state */
export const selectBottles = (state) => selectJournal(state).bottles;

/** Deleted bottles too, whose kept tastings still say what the user likes. */
export const selectEveryBottle = createSelector(
  [selectBottles, (/** @type {State} */ state) => selectJournal(state).deletedBottles],
  (bottles, deleted) => bottles.concat(deleted),
  { memoize: lruMemoize },
);

export const selectEveryBottleById = createSelector([selectEveryBottle], (all) => byId(all), {
  memoize: lruMemoize,
});

export const selectBottlesById = createSelector([selectBottles], (bottles) => byId(bottles), {
  memoize: lruMemoize,
});

/**
 * A record that has been joined to another is found by either id.
 * @param {State} state
 * @param {string | null | undefined} id
 */
export function selectBottle(state, id) {
  if (!id) return undefined;
  const bottles = selectBottlesById(state);
  return bottles.get(id) ?? bottles.get(aliasesOf(state.journal, kindOf('bottles')).get(id) ?? id);
}

/** The bottles that the user owns, without the drams that were only tried. */
export const selectCellar = createSelector(
  [selectBottles],
  (bottles) => bottles.filter(({ owned }) => owned),
  { memoize: lruMemoize },
);

const ownedAndRated = memoizeList(
  /** @type {(bottles: Bottle[], ratings: Map<string, Ratings>) => Bottle[]} */
  (bottles, ratings) => bottles.filter(({ id, owned }) => owned && ratings.has(id)),
);

/**
 * A deleted bottle whose tastings were kept has been drunk. Any other may have been a mistake.
 * @param {State} state
 */
export const selectDrunk = (state) =>
  ownedAndRated(selectJournal(state).deletedBottles, selectRatingsByBottle(state));

/** The cellar without the bottles whose ABV is unknown, which no flight can pour. */
export const selectCellarWithAbv = createSelector(
  [selectCellar],
  (cellar) =>
    cellar.filter(/** @returns {bottle is BottleWithAbv} */ (bottle) => bottle.abv !== null),
  { memoize: lruMemoize },
);

/** @param {State} state */
export const selectHasBottles = (state) => selectBottles(state).some(({ owned }) => owned);

/**
 * Whether a note's bottle has been deleted. One that is damaged has not, though it is missing too.
 * @type {(state: State, id: string | null) => boolean}
 */
export const selectIsBottleDeleted = (state, id) =>
  !selectBottle(state, id) && !(`${bottleKind.prefix}${id}` in state.storage.damaged);
