import { addTo } from '../../common/collections.js';
import { capitalize } from '../../common/text.js';
import { readCask } from '../../whisky/casks.js';
import { ABV_BANDS, abvBandOf, PEAT_NAMES } from '../../whisky/label.js';
import { regionKey } from '../../whisky/regions.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */

/** @typedef {{label: string, bottles: Bottle[]}} Group */

/**
 * @param {Bottle[]} bottles
 * @param {(bottle: Bottle) => string[]} keysOf None for a bottle that doesn't say.
 */
function groupBy(bottles, keysOf) {
  /** @type {Map<string, Bottle[]>} */
  const groups = new Map();
  for (const bottle of bottles) {
    for (const key of keysOf(bottle)) addTo(groups, key, bottle);
  }
  return groups;
}

/**
 * By meaning, each under the spelling that most of its bottles have.
 * @type {(bottles: Bottle[]) => Group[]}
 */
export const byRegion = (bottles) =>
  [
    ...groupBy(bottles, ({ region }) => (regionKey(region) ? [regionKey(region)] : [])).values(),
  ].map((group) => {
    const spellings = [...groupBy(group, ({ region }) => [String(region)])];
    const [label] = spellings.reduce((most, next) =>
      next[1].length > most[1].length ? next : most,
    );
    return { label, bottles: group };
  });

/**
 * A bottle of mixed casks is in each of its families.
 * @type {(bottles: Bottle[]) => Group[]}
 */
export const byCaskFamily = (bottles) =>
  [...groupBy(bottles, ({ caskType }) => readCask(caskType).families)].map(([family, group]) => ({
    label: capitalize(family),
    bottles: group,
  }));

/** @type {(bottles: Bottle[]) => Group[]} */
export const byPeat = (bottles) =>
  PEAT_NAMES.map((name, level) => ({
    label: capitalize(name),
    bottles: bottles.filter(({ peatLevel }) => peatLevel === level),
  }));

/** @type {(bottles: Bottle[]) => Group[]} */
export const byStrength = (bottles) =>
  Object.entries(ABV_BANDS).map(([id, label]) => ({
    label,
    bottles: bottles.filter(({ abv }) => abv !== null && abvBandOf(abv) === id),
  }));
