import { lruMemoize } from '@reduxjs/toolkit';

/**
 * Remembers a function's result for each record. Records are immutable, so it never goes stale.
 * @template {object} K
 * @template V
 * @param {(record: K) => V} compute
 */
export const perRecord = (compute) =>
  remember(/** @type {WeakMap<K, V>} */ (new WeakMap()), compute);

/**
 * Remembers a function's result for each text. Meant for the few regions, casks and distilleries
 * that a cellar repeats.
 * @template V
 * @param {(text: string | null) => V} compute
 */
export const perText = (compute) => remember(new Map(), compute);

/**
 * @template K, V
 * @param {{get(key: K): V | undefined, set(key: K, value: V): unknown}} cache
 * @param {(key: K) => V} compute
 * @returns {(key: K) => V}
 */
function remember(cache, compute) {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) cache.set(key, (value = compute(key)));
    return value;
  };
}

/** @type {(a: unknown[], b: unknown[]) => boolean} */
export const haveSameItems = (a, b) =>
  a === b || (a.length === b.length && a.every((item, at) => item === b[at]));

/**
 * Remembers the last list that a function made, and returns that again while the items are the same.
 * @type {<F extends (...given: any[]) => any[]>(compute: F) => F}
 */
export const memoizeList = (compute) => lruMemoize(compute, { resultEqualityCheck: haveSameItems });
