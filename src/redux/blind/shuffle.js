/**
 * A copy in which every order is equally likely (Fisher and Yates).
 * @template T
 * @param {T[]} items
 * @param {() => number} [random]
 */
export function shuffled(items, random = Math.random) {
  const order = items.slice();
  for (let last = order.length - 1; last > 0; last -= 1) {
    const drawn = Math.floor(random() * (last + 1));
    [order[last], order[drawn]] = [order[drawn], order[last]];
  }
  return order;
}
