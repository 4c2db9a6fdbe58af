import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { byId } from '../../common/collections.js';
import { selectStrengthUnit } from '../../records/journal/settings.js';
import { guessInWords, QUESTIONS } from '../../records/round/questions.js';
import { selectBottlesById } from '../../records/selectors/bottles.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { ageInWords } from '../../whisky/label.js';
import { inStrengthUnit, titleInUnit } from '../../whisky/strengthWords.js';
import { selectShownResults } from './reveal.js';
import { listPlayers } from './players.js';
import { selectLeaderboard } from './table.js';

/** @import { QuestionId, Truth } from '../../records/round/questions.js' */
/** @import { BlindFlight } from '../../records/round/round.js' */
/** @import { Result } from '../../records/round/score.js' */
/** @import { State } from '../../store.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { Standing } from './table.js' */

/** @typedef {Map<string, string>} Names What a reveal calls each bottle, by id. */

/** Names the bottles that have been shown or guessed, so that no two different ones read alike. */
export const selectNames = createSelector(
  [
    (/** @type {State} */ _, /** @type {BlindFlight} */ flight) => flight.round,
    selectShownResults,
    selectLeaderboard,
    selectBottlesById,
    selectStrengthUnit,
  ],
  /** @returns {Names} */
  (round, shown, board, bottlesById, unit) => {
    const guessed = board
      .flatMap(({ results }) => results)
      .flatMap(({ guessBottleId, guessBottleName }) => {
        const bottle = bottlesById.get(guessBottleId ?? '');
        return bottle ? [{ ...bottle, name: guessBottleName ?? bottle.name }] : [];
      });
    // A namesake that is still to come would give a surprise away.
    const lineup = round.surprise ? [] : round.lineup;
    const bottles = [...byId([...lineup, ...guessed, ...shown.map(({ truth }) => truth)]).values()];
    const nameOf = distinctNames(bottles, unit);
    return new Map(bottles.map((bottle) => [bottle.id, nameOf(bottle)]));
  },
  { memoize: lruMemoize },
);

/** @type {Record<QuestionId, (truth: Truth, names: Names, unit: StrengthUnit) => string | null>} */
const TRUTHS = {
  region: ({ region }) => region,
  cask: ({ caskType }) => caskType,
  abv: ({ abv }, _, unit) => (abv === null ? null : inStrengthUnit(`${abv}%`, unit)),
  age: ageInWords,
  bottle: ({ id, name }, names) => names.get(id) ?? name,
};

/**
 * A revealed glass in words: truth, guess and points for each question.
 * @param {Result} result
 * @param {Names} names
 * @param {StrengthUnit} unit
 */
export const breakdownOf = (result, names, unit) =>
  QUESTIONS.map(({ id, title, field }) => {
    const guess = result[field];
    return {
      id,
      title: titleInUnit(title, unit),
      truth: TRUTHS[id](result.truth, names, unit) || 'unknown',
      guess:
        id === 'bottle' && guess
          ? (names.get(guess) ?? result.guessBottleName ?? 'a deleted bottle')
          : guessInWords(field, guess, unit),
      points: result.marks[id],
    };
  });

/**
 * How many at the table got one fact of a glass, and who, in as few words as it takes.
 * @type {(board: Standing[], glass: number, question: QuestionId) => {count: number, who: string}}
 */
export function whoWasRight(board, glass, question) {
  const right = board.filter(({ results }) => results[glass].marks[question]);
  const wrong = board.filter((player) => !right.includes(player));
  const count = right.length;
  if (count === 0) return { count, who: 'Nobody' };
  if (count < 3 || count <= 2 * wrong.length) return { count, who: listPlayers(right) };
  return { count, who: wrong.length ? `All but ${listPlayers(wrong, 'you')}` : 'Everyone' };
}
