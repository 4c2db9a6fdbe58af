import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { yearOf } from '../../common/dates.js';
import { compareText } from '../../common/text.js';
import { kindOf } from '../../records/journal/journal.js';
import { keyOf } from '../../records/journal/references.js';
import { selectSettings } from '../../records/journal/settings.js';
import { deletionsOf, selectJournal } from '../../records/journal/visible.js';
import { daysOf } from '../../records/kinds/bottleDays.js';
import {
  selectCellar,
  selectDrunk,
  selectEveryBottleById,
} from '../../records/selectors/bottles.js';
import { averageRating, selectTastings } from '../../records/selectors/tastings.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { withPlaces } from '../flights/done.js';
import { onePerWhisky } from '../money/ratings.js';
import { selectTermsOfNote } from '../vocabulary/usage.js';
import { spellingKey } from './groups.js';
import { commonWords } from './words.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */

export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const BEST = 5;
const WORDS = 8;

const memoized = { memoize: lruMemoize };

/** @type {(state: State, year: string) => string} */
const givenYear = (_state, year) => year;

/** @type {(day: Day | null) => number} Its place in {@link MONTHS}. */
export const monthOf = (day) => Number(day?.slice(5, 7)) - 1;

/**
 * The year that the dashboard opens with: that of the latest note. In January there is more to
 * see in the year that has just ended, if it has notes.
 * @param {State} state
 * @param {Day} today
 */
export function selectCoverYear(state, today) {
  const tastings = selectTastings(state);
  const year = Number(yearOf(today));
  const earlier = monthOf(today) === 0 && tastings.find(({ date }) => Number(yearOf(date)) < year);
  const justEnded = earlier && Number(yearOf(earlier.date)) === year - 1;
  return yearOf((justEnded ? earlier : tastings[0])?.date ?? null);
}

/** A year's tastings, latest first, with their count in each month. */
export const selectDrams = createSelector(
  [selectTastings, givenYear],
  (all, year) => {
    const tastings = all.filter(({ date }) => date?.startsWith(year));
    const months = MONTHS.map(() => 0);
    for (const { date } of tastings) months[monthOf(date)] += 1;
    return { tastings, months, average: tastings.length ? averageRating(tastings) : null };
  },
  memoized,
);

const BOTTLES = kindOf('bottles');

/** Each bottle with the days on which it was opened and finished, where they are known. */
const selectBottleDays = createSelector(
  [
    selectCellar,
    (/** @type {State} */ state) => selectJournal(state).pours,
    selectDrunk,
    (/** @type {State} */ state) => deletionsOf(state.journal, BOTTLES),
  ],
  (cellar, pours, drunk, marks) => {
    const ofCellar = daysOf(cellar, pours);
    return cellar.concat(drunk).flatMap((bottle) => {
      const days = ofCellar.get(bottle.id) ?? marks.get(keyOf(BOTTLES, bottle))?.days;
      return days && !bottle.sample ? { bottle, ...days } : [];
    });
  },
  memoized,
);

/** Every year in which something was tasted, opened or finished, latest first. */
export const selectYears = createSelector(
  [selectTastings, selectBottleDays],
  (tastings, bottleDays) => {
    /** @type {Set<string | undefined>} */
    const years = new Set();
    for (const { date } of tastings) years.add(yearOf(date));
    for (const { opened, finished } of bottleDays) years.add(yearOf(opened)).add(yearOf(finished));
    return [...years].flatMap((year) => year ?? []).sort((a, b) => compareText(b, a));
  },
  memoized,
);

/**
 * The first note of each distillery, latest first. One without a day may be older than any other,
 * so its distillery is new in no year.
 */
const selectFirstNotes = createSelector(
  [selectTastings, selectEveryBottleById],
  (tastings, bottles) => {
    /** @type {Map<string, {distillery: string, tasting: Tasting}>} */
    const firsts = new Map();
    for (let at = tastings.length - 1; at >= 0; at -= 1) {
      const distillery = bottles.get(tastings[at].bottleId ?? '')?.distillery;
      if (distillery && !firsts.has(spellingKey(distillery)))
        firsts.set(spellingKey(distillery), { distillery, tasting: tastings[at] });
    }
    return [...firsts.values()].reverse();
  },
  memoized,
);

/** What was new, opened and finished in a year, each latest first. */
export const selectMilestones = createSelector(
  [selectFirstNotes, selectBottleDays, givenYear],
  (firstNotes, bottleDays, year) => {
    /** @param {'opened' | 'finished'} event */
    const bottlesThatWere = (event) =>
      bottleDays
        .filter((days) => yearOf(days[event]) === year)
        .sort((a, b) => compareText(b[event] ?? '', a[event] ?? ''))
        .map(({ bottle }) => bottle);
    return {
      newDistilleries: firstNotes.filter(({ tasting }) => yearOf(tasting.date) === year),
      opened: bottlesThatWere('opened'),
      finished: bottlesThatWere('finished'),
    };
  },
  memoized,
);

/** The year's best whiskies, each by its best note. Equal ratings share a place. */
export const selectBestOfYear = createSelector(
  [selectDrams, selectEveryBottleById, selectSettings],
  ({ tastings }, bottles, { strengthUnit }) => {
    const ranked = tastings
      .map((tasting) => ({
        tasting,
        bottle: bottles.get(tasting.bottleId ?? '') ?? {
          id: tasting.id,
          name: tasting.bottleNameSnapshot,
        },
      }))
      .sort((a, b) => b.tasting.rating - a.tasting.rating);
    const best = onePerWhisky(ranked, BEST);
    const nameOf = distinctNames(
      best.map(({ bottle }) => bottle),
      strengthUnit,
    );
    return withPlaces(best, ({ tasting }) => tasting.rating).map(({ tasting, bottle, place }) => ({
      tasting,
      name: nameOf(bottle),
      place,
    }));
  },
  memoized,
);

export const selectWordsOfYear = createSelector(
  [selectDrams, selectTermsOfNote],
  ({ tastings }, termsOf) => commonWords(tastings, termsOf).slice(0, WORDS),
  memoized,
);
