export const WAYS_TO_POUR = /** @type {const} */ (['helper', 'solo']);

/**
 * What a blind flight has beyond the others.
 * @typedef {{way: typeof WAYS_TO_POUR[number]}} Round
 */

/** @param {any} round */
export const isRound = (round) => WAYS_TO_POUR.includes(round?.way);
