import { round } from '../common/volume.js';

/** @import { Day } from '../common/dates.js' */
/** @import { Bottle } from './kind.js' */

/** @typedef {Pick<Bottle, 'levelPct' | 'status' | 'openedAt'>} Stock */

/**
 * Sets the level, and the status and opening day that follow from it. A bottle that has
 * been opened keeps its day, even an unknown one.
 * @param {Stock} stock
 * @param {number} levelPct
 * @param {Day} today
 * @returns {Stock}
 */
export function withLevel({ status, openedAt }, levelPct, today) {
  if (levelPct === 0) return { levelPct, status: 'empty', openedAt };
  if (levelPct === 100 && status === 'sealed') return { levelPct, status, openedAt: null };
  return {
    levelPct,
    status: 'open',
    openedAt: status === 'sealed' ? (openedAt ?? today) : openedAt,
  };
}

/** @param {Pick<Bottle, 'levelPct' | 'volumeMl'>} bottle */
export const mlLeft = ({ levelPct, volumeMl }) => round((levelPct * volumeMl) / 100, 4);

/**
 * @param {Pick<Bottle, 'levelPct' | 'volumeMl'>} bottle
 * @param {number} pourMl
 */
export const levelAfterPour = (bottle, pourMl) =>
  (100 * Math.max(0, round(mlLeft(bottle) - pourMl, 4))) / bottle.volumeMl;

/**
 * The level as it is shown: rounded down, but never 0 while some is left.
 * @param {number} levelPct
 */
export const shownLevel = (levelPct) => levelPct && Math.max(1, Math.floor(round(levelPct, 6)));

/**
 * @param {Bottle} bottle
 * @param {number} lowLevelPct
 */
export const isLow = (bottle, lowLevelPct) =>
  bottle.owned && bottle.status === 'open' && bottle.levelPct < lowLevelPct;
