import { toDay } from '../../common/dates.js';
import { laterOf } from '../base/stamps.js';
import { isSinceReading, poursByBottle } from './bottleLevel.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Bottle } from './bottles.js' */
/** @import { PourRecord } from './pours.js' */

/** @typedef {{opened: Day | null, finished: Day | null}} BottleDays */

/**
 * For an empty bottle and its pours: the day of the last pour, or on which it was set to empty. One
 * that was added or imported empty has none.
 * @type {(bottle: Bottle, pours: PourRecord[]) => Day | null}
 */
export function finishedOn(bottle, pours) {
  const lastPoured = pours.map(({ day }) => day).reduce(laterOf, '');
  if (pours.some((pour) => isSinceReading(pour, bottle))) return lastPoured;
  if (!bottle.levelAt || !bottle.stamps?.level) return null;
  return laterOf(lastPoured, toDay(new Date(bottle.levelAt)));
}

/**
 * By id, the days of the owned bottles that are no longer sealed.
 * @type {(bottles: Bottle[], pours: PourRecord[]) => Map<string, BottleDays>}
 */
export function daysOf(bottles, pours) {
  const poursOf = poursByBottle(pours);
  const begun = bottles.filter(({ owned, status }) => owned && status !== 'sealed');
  return new Map(
    begun.map((bottle) => {
      const { id, status, openedAt } = bottle;
      const finished = status === 'empty' ? finishedOn(bottle, poursOf.get(id) ?? []) : null;
      return [id, { opened: openedAt, finished }];
    }),
  );
}
