import { inSlices } from '../../common/jobs.js';
import { selectBottles } from '../../records/selectors/bottles.js';
import { bottlingKey } from '../../whisky/twins.js';
import { bottleSearchForm } from '../cellar/search.js';
import { knownDistillery, wordsOfRecord } from './nearMatches.js';

/** Each remembers its result for a bottle. */
const READINGS = [bottleSearchForm, bottlingKey, knownDistillery, wordsOfRecord];

/**
 * Reads every label in slices, so that the first search, wishlist or dashboard need not.
 * @param {import('../../store.js').State} state
 */
export const readLabelsAhead = (state) =>
  inSlices(selectBottles(state), (bottle) => READINGS.forEach((read) => read(bottle)));
