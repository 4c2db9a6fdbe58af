import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { byId } from '../../common/collections.js';
import { selectJournal } from '../../records/journal/visible.js';
import { isBareDram } from '../../records/kinds/bottles.js';
import { isImported } from '../../records/kinds/importedFiles.js';
import { resultOfGlass } from '../../records/round/round.js';
import { selectEveryBottle } from '../../records/selectors/bottles.js';
import { selectScores } from '../../records/selectors/people.js';
import { selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { isSecret } from '../flights/flight.js';

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { State } from '../../store.js' */

/**
 * The bottle that a score is of. A round's scores have none until it has been revealed.
 * @type {(score: {pour: string}, flight: Flight | undefined) => string | undefined}
 */
export function bottleIdOf({ pour }, flight) {
  if (!flight || isSecret(flight)) return undefined;
  return flight.round ? resultOfGlass(flight, pour)?.truth.id : pour;
}

const selectScoredIds = createSelector(
  [selectScores, (/** @type {State} */ state) => selectJournal(state).flights],
  (scores, flights) => {
    const flightsById = byId(flights);
    return new Set(scores.map((score) => bottleIdOf(score, flightsById.get(score.flightId))));
  },
  { memoize: lruMemoize },
);

/** @type {(a: Set<string>, b: Set<string>) => boolean} */
const haveSameMembers = (a, b) => a.size === b.size && [...a].every((id) => b.has(id));

/**
 * The ids of the drams that a guest brought or scored, and the owner has not rated. They don't count
 * as tried. A bare dram with no note came with a flight, unless an imported list named it.
 */
export const selectGuestsOnly = createSelector(
  [selectEveryBottle, selectScoredIds, selectRatingsByBottle],
  (bottles, scored, ratings) =>
    new Set(
      bottles
        .filter(({ id, owned }) => !owned && !ratings.has(id))
        .filter((dram) => scored.has(dram.id) || (isBareDram(dram) && !isImported(dram)))
        .map(({ id }) => id),
    ),
  // A new note seldom changes them, and the cellar's list should then stay as it is.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameMembers } },
);
