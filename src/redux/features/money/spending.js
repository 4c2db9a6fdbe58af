import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo } from '../../common/collections.js';
import { compareText } from '../../common/text.js';
import { selectCellar, selectDrunk } from '../../records/selectors/bottles.js';
import { byCurrency, isPriced } from '../cellar/cost.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { PricedBottle } from '../cellar/cost.js' */

/**
 * An amount in one currency, the bottles that it sums, and those that it leaves out for want of a price.
 * @typedef {{amount: number, priced: PricedBottle[], unpriced: Bottle[]}} Sum
 */

/** @type {(bottle: Bottle) => string} Empty if the day is unknown. */
const yearBought = ({ boughtOn }) => boughtOn?.slice(0, 4) ?? '';

/** @type {(priced: PricedBottle[], unpriced: Bottle[], costOf?: (bottle: PricedBottle) => number) => Sum} */
const sumOf = (priced, unpriced, costOf = ({ price }) => price) => ({
  amount: Math.round(100 * priced.reduce((sum, bottle) => sum + costOf(bottle), 0)) / 100,
  priced,
  unpriced,
});

/** @type {(priced: PricedBottle[], unpriced: Bottle[]) => (Sum & {year: string})[]} The latest first. */
function sumsByYear(priced, unpriced) {
  /** @type {Map<string, PricedBottle[]>} */
  const years = new Map();
  for (const bottle of priced) addTo(years, yearBought(bottle), bottle);
  return [...years]
    .sort(([a], [b]) => compareText(b, a))
    .map(([year, bought]) => ({
      year,
      ...sumOf(
        bought,
        unpriced.filter((bottle) => yearBought(bottle) === year),
      ),
    }));
}

/** What was spent in each currency, the commonest first. Without prices it is empty. */
export const selectSpending = createSelector(
  [selectCellar, selectDrunk],
  (cellar, drunk) => {
    const gone = new Set(drunk);
    const isInStock = (/** @type {Bottle} */ one) => one.status !== 'empty' && !gone.has(one);
    // Most samples are gifts, so none is missed for its price.
    const unpriced = cellar.filter((bottle) => !isPriced(bottle) && !bottle.sample);
    return byCurrency(cellar.concat(drunk)).map(({ key, currency, bottles }) => ({
      key,
      currency,
      spent: sumOf(bottles, unpriced),
      years: sumsByYear(bottles, unpriced),
      onShelf: sumOf(
        bottles.filter(isInStock),
        unpriced.filter(isInStock),
        ({ price, levelPct }) => (price * levelPct) / 100,
      ),
    }));
  },
  { memoize: lruMemoize },
);
