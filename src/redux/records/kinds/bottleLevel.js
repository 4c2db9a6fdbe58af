import { addTo } from '../../common/collections.js';
import { haveSameItems, memoizeList } from '../../common/memo.js';
import { round } from '../../common/volume.js';
import { laterOf } from '../base/stamps.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Bottle } from './bottles.js' */
/** @import { PourRecord } from './pours.js' */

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

/** @param {Bottle} bottle */
export const isEmpty = ({ owned, status }) => owned && status === 'empty';

/**
 * @param {Bottle} bottle
 * @param {number} lowLevelPct
 */
export const isLow = (bottle, lowLevelPct) =>
  bottle.owned && bottle.status === 'open' && bottle.levelPct < lowLevelPct;

/** @type {(pour: PourRecord, bottle: Bottle) => boolean} An earlier pour is part of the reading. */
export const isSinceReading = ({ updatedAt }, { levelAt }) => updatedAt > (levelAt ?? '');

/**
 * A bottle's level is its last reading less the pours since, and its first pour opens it. The
 * level also settles the status, which another device may have changed apart from it.
 * @type {(bottle: Bottle, pours: PourRecord[]) => Bottle}
 */
function afterPours(bottle, pours) {
  const since = pours.filter((pour) => isSinceReading(pour, bottle));
  const { volumeMl } = bottle;
  const levelPct = since.reduce(
    (level, { ml }) => levelAfterPour({ levelPct: level, volumeMl }, ml),
    bottle.levelPct,
  );
  const wasSealed = bottle.status === 'sealed';
  const status = levelPct === 0 ? 'empty' : wasSealed && levelPct === 100 ? 'sealed' : 'open';
  const keepSealed = bottle.keepSealed && status === 'sealed';
  if (since.length === 0 && status === bottle.status && keepSealed === bottle.keepSealed) {
    return bottle;
  }
  // A note's day can be corrected to before the purchase, which is no day to have opened it.
  const days = since.map(({ day }) => day).filter((day) => day >= (bottle.boughtOn ?? ''));
  const [firstDay = null] = days.sort();
  const openedAt = bottle.openedAt ?? (wasSealed ? firstDay : null);
  const updatedAt = laterOf(bottle.updatedAt, since.at(-1)?.updatedAt ?? '');
  return { ...bottle, levelPct, status, keepSealed, openedAt, updatedAt };
}

/** @param {PourRecord[]} pours */
export function poursByBottle(pours) {
  /** @type {Map<string, PourRecord[]>} */
  const byBottle = new Map();
  for (const pour of pours) addTo(byBottle, pour.bottleId, pour);
  return byBottle;
}

/** @type {PourRecord[]} */
const NO_POURS = [];

/** @type {WeakMap<Bottle, {pours: PourRecord[], shown: Bottle}>} So that only a poured bottle's row is drawn again. */
const lastShown = new WeakMap();

export const withPours = memoizeList(
  /** @type {(bottles: Bottle[], allPours: PourRecord[]) => Bottle[]} */
  (bottles, allPours) => {
    const byBottle = poursByBottle(allPours);
    return bottles.map((bottle) => {
      const pours = byBottle.get(bottle.id) ?? NO_POURS;
      const last = lastShown.get(bottle);
      if (last && haveSameItems(last.pours, pours)) return last.shown;
      const shown = bottle.owned ? afterPours(bottle, pours) : bottle;
      if (shown !== bottle) lastShown.set(bottle, { pours, shown });
      return shown;
    });
  },
);
