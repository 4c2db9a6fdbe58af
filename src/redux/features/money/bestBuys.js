import { selectBottle } from '../../records/selectors/bottles.js';
import { selectWhiskyRating } from '../../records/selectors/whiskies.js';
import { valueForMoney } from '../cellar/cost.js';
import { onePerWhisky, selectAverageRating } from './ratings.js';

/** @import { State } from '../../store.js' */
/** @import { PricedBottle } from '../cellar/cost.js' */

const BEST_BUYS = 3;

/**
 * The best value among the bottles that the user rates no lower than their own average, since the
 * cheapest would win otherwise, however bad.
 * @param {State} state
 * @param {PricedBottle[]} priced Of one currency. Deleted ones don't compete.
 */
export function selectBestBuys(state, priced) {
  const ratingOf = selectWhiskyRating(state);
  const average = selectAverageRating(state) ?? 0;
  const buys = priced.flatMap((bottle) => {
    if (!selectBottle(state, bottle.id)) return [];
    const rating = ratingOf(bottle);
    if (bottle.sample || rating === null || rating < average) return [];
    const value = valueForMoney(bottle, rating);
    return value === null ? [] : { bottle, rating, value };
  });
  return onePerWhisky(
    buys.sort((a, b) => b.value - a.value),
    BEST_BUYS,
  );
}
