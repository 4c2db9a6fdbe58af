/** @type {Set<(name: string) => void>} */
const listeners = new Set();

/** @param {string} name A photo that has just been stored. */
export const announceArrival = (name) => listeners.forEach((listener) => listener(name));

/**
 * @param {(name: string) => void} listener
 * @returns {() => void} Stops listening.
 */
export function onArrival(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
