let count = 0;
/** @type {Set<() => void>} */
const listeners = new Set();

/** How many dialogs, sheets and modes Back has to close before it leaves a screen. */
export const openLayers = () => count;

/** @param {() => void} listener */
export function onLayersChange(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** @param {number} change */
function add(change) {
  count += change;
  listeners.forEach((listener) => listener());
}

/** Counts a layer, until the function that it returns is called. */
export function countLayer() {
  add(1);
  return () => add(-1);
}
