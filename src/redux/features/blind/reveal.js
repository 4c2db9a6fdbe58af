import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { findRecord } from '../../common/collections.js';
import { batchActions } from '../../records/journal/journal.js';
import { selectJournal } from '../../records/journal/visible.js';
import { flightEdited } from '../../records/kinds/flights.js';
import { guessChanged } from '../../records/kinds/guesses.js';
import { lineupToday } from '../../records/round/round.js';
import { marksFor, scoreOf } from '../../records/round/score.js';
import { selectBottles, selectBottlesById } from '../../records/selectors/bottles.js';
import { lettersOf } from '../../whisky/flights.js';
import { areTwins } from '../../whisky/twins.js';
import { dayPoured } from '../flights/done.js';
import { poursToday } from '../flights/flight.js';
import { snapshotOf } from '../planner/pour.js';
import { blindNoteSaved } from '../tastings/blindNotes.js';
import { selectAnswers, selectRound } from './selectors.js';

/** @import { BlindFlight, Round } from '../../records/round/round.js' */
/** @import { Result } from '../../records/round/score.js' */
/** @import { State } from '../../store.js' */

/**
 * Whether the round is still to be revealed, and every glass's bottle is known.
 * @param {Round} round
 * @returns {round is Round & {key: number[]}}
 */
export const canReveal = (round) => round.stage !== 'revealed' && !round.key.includes(null);

/** The owner's results for every glass, as a reveal would fix them now. They give the key away. */
const selectComingResults = createSelector(
  [
    (/** @type {State} */ _, /** @type {BlindFlight} */ flight) => flight.round,
    (state, flight) => selectAnswers(state, flight.id),
    selectBottles,
    selectBottlesById,
  ],
  /** @returns {Result[]} */
  (round, answers, bottles, bottlesById) => {
    const lineup = lineupToday(round, bottlesById);
    const gone = [...round.deleted, ...lineup].filter((bottle) => !bottlesById.has(bottle.id));
    const candidates = [...bottles, ...gone];
    return round.key.map((index, glass) => {
      const facts = lineup[Number(index)];
      const twins = candidates.filter((other) => other.id !== facts.id && areTwins(facts, other));
      const truth = { ...facts, twinIds: [...new Set(twins.map((twin) => twin.id))] };
      return {
        ...answers[glass],
        guessBottleName: findRecord(candidates, answers[glass].guessBottleId)?.name ?? null,
        truth,
        marks: marksFor(answers[glass], truth),
      };
    });
  },
  { memoize: lruMemoize },
);

const firstOf = lruMemoize((/** @type {Result[]} */ results, /** @type {number} */ count) =>
  results.slice(0, count),
);

/**
 * The owner's results for the glasses that have been named so far.
 * @type {(state: State, flight: BlindFlight) => Result[]}
 */
export function selectShownResults(state, flight) {
  const { stage, shown = 0, results } = flight.round;
  return stage === 'revealing' ? firstOf(selectComingResults(state, flight), shown) : results;
}

/**
 * The one change that ends a round: it fixes each glass's guesses, truth and points, and gives its
 * notes their bottles. It changes nothing if the round can't be revealed.
 * @param {State} state
 * @param {string} id
 */
export function revealAction(state, id) {
  const flight = selectRound(state, id);
  if (!flight || !canReveal(flight.round)) return batchActions();

  const { shown, ...round } = flight.round;
  const bottlesById = selectBottlesById(state);
  const lineup = lineupToday(round, bottlesById);
  const letters = lettersOf(lineup.length);
  const results = selectComingResults(state, flight);
  const notes = selectJournal(state).unfinishedNotes.filter((note) => note.flightId === id);
  const done = { status: /** @type {const} */ ('done'), date: dayPoured(flight.date, []) };

  return batchActions(
    flightEdited(id, {
      ...done,
      bottleSnapshots: poursToday(flight.bottleSnapshots, bottlesById).map((pour, index) => {
        const { name, distillery, region, caskType, abv } = lineup[index];
        return snapshotOf({ ...pour, name, distillery, region, caskType, abv: abv ?? pour.abv });
      }),
      pourOrder: round.key,
      round: { ...round, stage: 'revealed', deleted: [], results },
    }),
    ...(round.planId ? [flightEdited(round.planId, done)] : []),
    ...results.flatMap((result, glass) => [
      guessChanged(id, letters[glass], {
        actualBottleId: result.truth.id,
        points: scoreOf([result]).points,
      }),
      ...notes
        .filter((note) => note.glass === letters[glass])
        .flatMap((note) => blindNoteSaved(note, result.truth)),
    ]),
  );
}
