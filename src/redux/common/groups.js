/** @type {<K, T>(groups: Map<K, T[]>, key: K, item: T) => void} */
export function addTo(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
