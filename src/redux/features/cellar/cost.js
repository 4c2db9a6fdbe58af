import { addTo } from '../../common/collections.js';
import { currencyKey } from '../../common/input/prices.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */

/** @typedef {Bottle & {price: number}} PricedBottle */

/**
 * A dram that was only tried has no volume, so no price of its own counts.
 * @param {Bottle} bottle
 * @returns {bottle is PricedBottle}
 */
export const isPriced = (bottle) => bottle.owned && bottle.price !== null;

/**
 * What one pour cost, in the bottle's currency. A sample that holds less is one dram.
 * @param {Bottle} bottle
 * @param {number} pourMl
 */
export const costPerDram = (bottle, pourMl) =>
  isPriced(bottle) ? bottle.price * Math.min(1, pourMl / bottle.volumeMl) : null;

/**
 * Rating for the money: points for what a litre cost. It ranks bottles of one currency only, and
 * is null for a gift, which would beat any whisky.
 * @param {Bottle} bottle
 * @param {number | null | undefined} rating
 */
export const valueForMoney = (bottle, rating) =>
  isPriced(bottle) && bottle.price > 0 && typeof rating === 'number'
    ? (rating * bottle.volumeMl) / (1000 * bottle.price)
    : null;

/**
 * The priced bottles of each currency, in the order given. The commonest currency comes first, and
 * each is spelled as on its first bottle.
 * @param {Bottle[]} bottles
 * @returns {{key: string, currency: string | null, bottles: PricedBottle[]}[]}
 */
export function byCurrency(bottles) {
  /** @type {Map<string, PricedBottle[]>} */
  const groups = new Map();
  for (const bottle of bottles.filter(isPriced))
    addTo(groups, currencyKey(bottle.currency), bottle);
  return [...groups]
    .map(([key, priced]) => ({ key, currency: priced[0].currency, bottles: priced }))
    .sort((a, b) => b.bottles.length - a.bottles.length);
}
