import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareText } from '../../common/text.js';
import { selectSettings } from '../../records/journal/settings.js';
import { isLow } from '../../records/kinds/bottleLevel.js';
import { selectCellar } from '../../records/selectors/bottles.js';
import { selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { selectTwinFinder } from '../../records/selectors/whiskies.js';
import { groupBy } from './groups.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { State } from '../../store.js' */

const LONG_OPEN_YEARS = 2;
const MOST_TO_FINISH = 3;

/**
 * More than two years. Days compare as text, so 29 February needs no case of its own.
 * @type {(bottle: Bottle, today: Day) => boolean}
 */
const isLongOpen = ({ openedAt }, today) =>
  openedAt !== null && openedAt < `${Number(today.slice(0, 4)) - LONG_OPEN_YEARS}${today.slice(4)}`;

/** What the user has. A sample is no bottle, and a finished one is in no list. */
export const selectStock = createSelector(
  [selectCellar],
  (cellar) => {
    const bottles = cellar.filter(({ sample }) => !sample);
    return {
      open: bottles.filter(({ status }) => status === 'open'),
      sealed: bottles.filter(({ status }) => status === 'sealed'),
      empty: bottles.filter(({ status }) => status === 'empty'),
      samples: cellar.filter(({ sample, status }) => sample && status !== 'empty'),
    };
  },
  { memoize: lruMemoize },
);

/** The bottles that are not empty, by region and by strength. */
export const selectSpread = createSelector(
  [selectCellar],
  (cellar) => {
    const bottles = cellar.filter(({ sample, status }) => !sample && status !== 'empty');
    const spread = { Region: groupBy(bottles, 'Region'), ABV: groupBy(bottles, 'ABV') };
    spread.Region.groups.sort(
      (a, b) => b.bottles.length - a.bottles.length || compareText(a.label, b.label),
    );
    return spread;
  },
  { memoize: lruMemoize },
);

/** The open bottles and samples that air is getting to. `toFinish` has the most pressing first. */
export const selectFading = createSelector(
  [selectCellar, selectSettings, (/** @type {State} */ _, /** @type {Day} */ today) => today],
  (cellar, { lowLevelPct }, today) => {
    const open = cellar.filter(({ status }) => status === 'open');
    const low = open.filter((bottle) => isLow(bottle, lowLevelPct));
    const longOpen = open.filter((bottle) => isLongOpen(bottle, today));
    /** @param {Bottle} bottle */
    const flags = (bottle) =>
      Number(isLow(bottle, lowLevelPct)) + Number(isLongOpen(bottle, today));
    const toFinish = [...new Set([...low, ...longOpen])]
      .sort((a, b) => flags(b) - flags(a) || a.levelPct - b.levelPct)
      .slice(0, MOST_TO_FINISH);
    return { low, longOpen, toFinish };
  },
  { memoize: lruMemoize },
);

/** What is there to pour, and has no note of its own or of a twin. */
export const selectNeverTasted = createSelector(
  [selectCellar, selectRatingsByBottle, selectTwinFinder],
  (cellar, tasted, twinsOf) =>
    cellar.filter(
      (bottle) =>
        bottle.status !== 'empty' &&
        !bottle.keepSealed &&
        !tasted.has(bottle.id) &&
        !twinsOf(bottle).some(({ id }) => tasted.has(id)),
    ),
  { memoize: lruMemoize },
);
