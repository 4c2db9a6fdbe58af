import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectCellarWithAbv } from '../../records/selectors/bottles.js';
import { readCask } from '../../whisky/casks.js';
import { abvBandOf, ageBandOf } from '../../whisky/label.js';
import { drawSurprise, pourableIn } from './chance.js';
import { selectProgress } from './selectors.js';

/** @import { BottleWithAbv } from '../../records/kinds/bottles.js' */
/** @import { QuestionId, Truth } from '../../records/round/questions.js' */
/** @import { MixUp } from './progress.js' */

/** @typedef {{mixUp: MixUp, sides: BottleWithAbv[][]}} Practice */

/** @type {Record<QuestionId, (truth: Truth) => string[]>} The guesses that would have been right. */
const RIGHT_GUESSES = {
  region: ({ region }) => [String(region)],
  cask: ({ caskType }) => readCask(caskType).families,
  abv: ({ abv }) => [abvBandOf(Number(abv))],
  age: ({ ageYears }) => [ageBandOf(ageYears)],
  bottle: ({ id }) => [id],
};

/**
 * The bottles that are like the glass of a mix-up, and those that are like what it was taken for.
 * One that is both, as a port finish after sherry casks is, would teach nothing.
 * @type {(mixUp: MixUp, bottles: BottleWithAbv[]) => BottleWithAbv[][]}
 */
function sidesOf({ question, example }, bottles) {
  const right = RIGHT_GUESSES[question.id](example.truth);
  const wrong = String(example[question.field]);
  /** @type {BottleWithAbv[][]} */
  const sides = [[], []];
  for (const bottle of bottles) {
    const truth = { ...bottle, twinIds: [] };
    const isLikeGlass = right.every((guess) => question.isRight(guess, truth));
    if (isLikeGlass !== question.isRight(wrong, truth) && question.isKnown(bottle)) {
      sides[isLikeGlass ? 0 : 1].push(bottle);
    }
  }
  return sides;
}

/** The commonest mix-up whose two sides the cellar can pour. Null if there is none. */
export const selectPractice = createSelector(
  [selectProgress, selectCellarWithAbv],
  /** @returns {Practice | null} */
  (progress, cellar) => {
    const pourable = pourableIn(cellar, {});
    for (const mixUp of progress?.mixUps ?? []) {
      const sides = sidesOf(mixUp, pourable);
      if (sides.every((side) => side.length > 0)) return { mixUp, sides };
    }
    return null;
  },
  { memoize: lruMemoize },
);

/**
 * Two bottles of each side, drawn by chance, since one against one is a coin toss. No bottle is
 * opened to be the second.
 * @type {(practice: Practice, random?: () => number) => string[]}
 */
export const drawPractice = ({ sides }, random) =>
  sides.flatMap((side) =>
    drawSurprise(side, {}, random)
      .filter(({ status }, at) => at === 0 || (at === 1 && status === 'open'))
      .map(({ id }) => id),
  );
