import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { findRecord } from '../../common/collections.js';
import { compareText } from '../../common/text.js';
import { selectStrengthUnit } from '../../records/journal/settings.js';
import { selectJournal } from '../../records/journal/visible.js';
import { answersIn, NO_ANSWERS } from '../../records/round/questions.js';
import { lineupToday, ownerPlayed } from '../../records/round/round.js';
import { scoreOf } from '../../records/round/score.js';
import { selectBottlesById, selectCellar } from '../../records/selectors/bottles.js';
import { selectTastings } from '../../records/selectors/tastings.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { lettersOf, MOST_POURS } from '../../whisky/flights.js';
import { poursToday } from '../flights/flight.js';
import { choicesFor } from './choices.js';
import { accuracyOf, blindAgainstOpen, mixUpsOf } from './progress.js';

/** @import { BlindFlight } from '../../records/round/round.js' */
/** @import { State } from '../../store.js' */

const LATEST = { memoize: lruMemoize };

/** @type {(state: State, id: string) => string} */
const givenId = (_state, id) => id;

/** Newest first. */
const selectRounds = createSelector(
  [(/** @type {State} */ state) => selectJournal(state).flights],
  (flights) => flights.filter(/** @returns {flight is BlindFlight} */ (flight) => !!flight.round),
  LATEST,
);

/** @type {(state: State, id: string) => BlindFlight | undefined} */
export const selectRound = (state, id) => findRecord(selectRounds(state), id);

/** @type {(state: State, planId: string) => BlindFlight | undefined} */
export const selectRoundOfPlan = (state, planId) =>
  selectRounds(state).find(({ round }) => round.planId === planId);

/**
 * A name for a new round, which says nothing of its bottles.
 * @param {State} state
 */
export function selectNextName(state) {
  const names = selectRounds(state).map(({ name }) => name);
  let number = names.length + 1;
  while (names.includes(`Blind round ${number}`)) number += 1;
  return `Blind round ${number}`;
}

/** The owner's guesses for glasses A to F of a round. */
export const selectAnswers = createSelector(
  [(/** @type {State} */ state) => selectJournal(state).guesses, givenId],
  (guesses, id) => {
    const own = guesses.filter(({ flightId }) => flightId === id);
    return lettersOf(MOST_POURS).map((letter) =>
      answersIn(own.find(({ label }) => label === letter) ?? NO_ANSWERS),
    );
  },
  LATEST,
);

/** A round's pours as the cellar has them today, in the lineup's order, with namesakes told apart. */
export const selectPours = createSelector(
  [
    (/** @type {State} */ state, /** @type {BlindFlight} */ flight) => flight,
    selectBottlesById,
    selectStrengthUnit,
  ],
  ({ round, bottleSnapshots }, bottlesById, unit) => {
    const nameOf = distinctNames(lineupToday(round, bottlesById), unit);
    return poursToday(bottleSnapshots, bottlesById).map((pour) => ({
      ...pour,
      name: nameOf(pour),
    }));
  },
  LATEST,
);

export const selectChoices = createSelector(
  [
    (/** @type {State} */ state, /** @type {BlindFlight} */ flight) => flight.round,
    selectCellar,
    selectBottlesById,
    selectStrengthUnit,
  ],
  choicesFor,
  LATEST,
);

export const selectOpenRounds = createSelector(
  [selectRounds],
  (rounds) => rounds.filter(({ round }) => round.stage !== 'revealed'),
  LATEST,
);

/** Latest evening first. */
export const selectPastRounds = createSelector(
  [selectRounds],
  (rounds) =>
    rounds
      .filter(({ round }) => round.stage === 'revealed')
      .sort(
        (a, b) => compareText(b.date ?? '', a.date ?? '') || compareText(b.createdAt, a.createdAt),
      ),
  // A change to any other flight leaves the progress as it is.
  { ...LATEST, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The past rounds that count for the owner's progress. */
export const selectPlayedRounds = createSelector(
  [selectPastRounds],
  (rounds) => rounds.filter(ownerPlayed),
  { ...LATEST, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectResults = createSelector(
  [selectPlayedRounds],
  (rounds) => rounds.flatMap(({ round }) => round.results),
  LATEST,
);

/** Null before the first reveal. */
export const selectProgress = createSelector(
  [selectResults, selectStrengthUnit],
  (results, unit) =>
    results.length
      ? { score: scoreOf(results), accuracy: accuracyOf(results), mixUps: mixUpsOf(results, unit) }
      : null,
  LATEST,
);

export const selectBlindAgainstOpen = createSelector(
  [selectTastings, selectResults],
  blindAgainstOpen,
  LATEST,
);
