/** @type {Map<string, number>} How many hold each photo. */
const holds = new Map();

/** @type {((names: string[]) => void) | undefined} */
let releaseListener;

export const isHeld = (/** @type {string} */ name) => holds.has(name);

/** @param {(names: string[]) => void} listener Takes the place of the one before. */
export function onRelease(listener) {
  releaseListener = listener;
}

/**
 * Keeps photos that no record may refer to, as in an open form or while an Undo is on offer.
 * @param {string[]} names
 * @returns {() => void} Lets go. Those that nothing else refers to are then removed.
 */
export function holdPhotos(names) {
  for (const name of names) holds.set(name, (holds.get(name) ?? 0) + 1);
  let held = names.slice();
  return () => {
    for (const name of held) {
      const others = (holds.get(name) ?? 1) - 1;
      if (others > 0) holds.set(name, others);
      else holds.delete(name);
    }
    releaseListener?.(held);
    held = [];
  };
}
