import { selectBestOfYear, selectDrams, selectMilestones, selectWordsOfYear } from './year.js';

/** @import { State } from '../../store.js' */

/**
 * A year's counts beside its drams, each with the name and title of its list. Nothing is said of
 * what did not happen.
 * @param {State} state
 * @param {string} year
 */
export function selectYearFigures(state, year) {
  const { newDistilleries, opened, finished } = selectMilestones(state, year);
  return /** @type {const} */ ([
    ['newDistilleries', newDistilleries.length, 'new distillery', 'new distilleries'],
    ['opened', opened.length, 'bottle opened', 'bottles opened'],
    ['finished', finished.length, 'bottle finished', 'bottles finished'],
  ])
    .filter(([, value]) => value > 0)
    .map(([list, value, one, many]) => ({
      list,
      value,
      label: value === 1 ? one : many,
      title: `${many} in ${year}`,
    }));
}

/**
 * @param {State} state
 * @param {string} year
 * @returns {import('../share/shareable.js').Shareable}
 */
export function yearToShare(state, year) {
  const { tastings, average } = selectDrams(state, year);
  const words = selectWordsOfYear(state, year).map(({ word }) => word);
  return {
    heading: 'A year in whisky',
    title: `My ${year} in whisky`,
    detail: average === null ? null : `Rated ${average} on average`,
    figures: [
      { value: tastings.length, label: tastings.length === 1 ? 'dram' : 'drams' },
      ...selectYearFigures(state, year).map(({ value, label }) => ({ value, label })),
    ],
    sections: [
      {
        title: 'The best',
        rows: selectBestOfYear(state, year).map(({ place, name, tasting }) => ({
          place,
          name,
          value: tasting.rating,
        })),
      },
      { title: 'Words of the year', text: words.join(', ') },
    ],
  };
}
