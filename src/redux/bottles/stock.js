import { addTo } from '../common/groups.js';
import { haveSameItems, memoizeList } from '../common/memo.js';
import { withoutRepeats } from '../pours/kind.js';
import { laterOf } from '../records/stamps.js';
import { levelAfterPour } from './level.js';

/** @import { PourRecord } from '../pours/kind.js' */
/** @import { Bottle } from './kind.js' */

/**
 * A bottle's level is its last reading less the pours since, and its first pour opens it. The
 * level also settles the status, which another device may have changed apart from it.
 * @type {(bottle: Bottle, pours: PourRecord[]) => Bottle}
 */
function afterPours(bottle, pours) {
  const since = pours.filter(({ updatedAt }) => updatedAt > (bottle.levelAt ?? ''));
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
  const [firstDay = null] = since.map(({ day }) => day).sort();
  const openedAt = bottle.openedAt ?? (wasSealed ? firstDay : null);
  const updatedAt = laterOf(bottle.updatedAt, since.at(-1)?.updatedAt ?? '');
  return { ...bottle, levelPct, status, keepSealed, openedAt, updatedAt };
}

/** @type {PourRecord[]} */
const NO_POURS = [];

/** @type {WeakMap<Bottle, {pours: PourRecord[], shown: Bottle}>} So that only a poured bottle's row is drawn again. */
const lastShown = new WeakMap();

export const withPours = memoizeList(
  /** @type {(bottles: Bottle[], allPours: PourRecord[]) => Bottle[]} */
  (bottles, allPours) => {
    /** @type {Map<string, PourRecord[]>} */
    const byBottle = new Map();
    for (const pour of withoutRepeats(allPours)) addTo(byBottle, pour.bottleId, pour);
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
