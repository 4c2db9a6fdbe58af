/**
 * A set may hold at most `room` options of one group.
 * @typedef {{cost: number, group: string | number, room: number}} Option
 */

/**
 * Branch and bound for the cheapest set of `count` options. The first set it finds is the greedy
 * one. It then looks for better ones until it has priced `effort` options.
 * @template {Option} T
 * @param {T[]} options Cheapest first.
 * @param {number} count
 * @param {(option: T, chosen: T[]) => number} surcharge Must not fall as `chosen` grows.
 * @param {number} effort
 */
export function cheapestSet(options, count, surcharge, effort) {
  let best = { cost: Infinity, chosen: /** @type {T[]} */ ([]) };
  let spent = 0;

  /** @type {(option: T, chosen: T[]) => boolean} */
  const hasRoom = (option, chosen) => {
    let taken = 0;
    for (const other of chosen) if (other.group === option.group) taken += 1;
    return taken < option.room;
  };

  /**
   * The least that the rest of a set can cost, taken from `start` on.
   * @type {(offers: {option: T, price: number}[], start: number, chosen: T[]) => number}
   */
  const lowerBound = (offers, start, chosen) => {
    const set = chosen.slice();
    let total = 0;
    for (let at = start; at < offers.length && set.length < count; at += 1) {
      if (!hasRoom(offers[at].option, set)) continue;
      set.push(offers[at].option);
      total += offers[at].price;
    }
    return set.length < count ? Infinity : total;
  };

  /** @type {(offers: {option: T, price: number}[], chosen: T[], cost: number) => void} */
  const search = (offers, chosen, cost) => {
    for (let at = 0; at < offers.length; at += 1) {
      if (spent > effort && best.chosen.length) return;
      if (cost + lowerBound(offers, at, chosen) >= best.cost) return;
      const next = [...chosen, offers[at].option];
      if (next.length === count) {
        best = { cost: cost + offers[at].price, chosen: next };
        return;
      }
      const rest = [];
      for (let later = at + 1; later < offers.length; later += 1) {
        const { option } = offers[later];
        if (hasRoom(option, next))
          rest.push({ option, price: option.cost + surcharge(option, next) });
      }
      spent += offers.length - at;
      search(
        rest.sort((a, b) => a.price - b.price),
        next,
        cost + offers[at].price,
      );
    }
  };

  search(
    options.map((option) => ({ option, price: option.cost })),
    [],
    0,
  );
  return best;
}
