// How bottles are named, counted and colored wherever they are listed.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { perRecord, perText } from '../../common/memo.js';
import { fold, plural } from '../../common/text.js';
import { selectStrengthUnit } from '../../records/journal/settings.js';
import { selectBottles } from '../../records/selectors/bottles.js';
import { selectTastings } from '../../records/selectors/tastings.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { shadeOf } from '../../whisky/terms/descriptors.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */

const plainName = perRecord((/** @type {Bottle} */ { name }) => fold(name));

/**
 * Those that share a name. They are neighbors in name order, which spares a launch from reading
 * every name for its meaning.
 * @param {Bottle[]} bottles
 */
const namesakesIn = (bottles) =>
  bottles.filter((bottle, at) =>
    [bottles[at - 1], bottles[at + 1]].some(
      (next) => next && plainName(next) === plainName(bottle),
    ),
  );

/** Gives a bottle's name, with what tells it from its namesakes. A dram already looks unlike a bottle. */
export const selectNameOf = createSelector(
  [selectBottles, selectStrengthUnit],
  (bottles, unit) => {
    const [ofBottle, ofDram] = [true, false].map((owned) =>
      distinctNames(namesakesIn(bottles.filter((bottle) => bottle.owned === owned)), unit),
    );
    return (/** @type {Bottle} */ bottle) => (bottle.owned ? ofBottle : ofDram)(bottle);
  },
  { memoize: lruMemoize },
);

/**
 * The distillery, unless the name has said it.
 * @param {Bottle} bottle
 */
export const makerBesideName = (bottle) =>
  plainName(bottle).includes(fold(bottle.distillery).replace(/^the /, ''))
    ? null
    : bottle.distillery;

/**
 * "148 bottles and 2 samples".
 * @param {Bottle[]} bottles Owned ones.
 */
export function countInWords(bottles) {
  const samples = bottles.filter(({ sample }) => sample).length;
  const counts = [plural(bottles.length - samples, 'bottle'), plural(samples, 'sample')];
  return samples === 0 ? counts[0] : samples === bottles.length ? counts[1] : counts.join(' and ');
}

const knownShade = perText((color) => shadeOf(color ?? '') ?? null);

/** By bottle id, the color of the latest note that names one. */
export const selectShades = createSelector(
  [selectTastings],
  (tastings) => {
    /** @type {Map<string | null, string>} */
    const shades = new Map();
    for (const { bottleId, color } of tastings) {
      const shade = color && !shades.has(bottleId) && knownShade(color);
      if (shade) shades.set(bottleId, shade);
    }
    return shades;
  },
  { memoize: lruMemoize },
);
