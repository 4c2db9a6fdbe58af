import { perRecord } from '../../common/memo.js';
import { compareText } from '../../common/text.js';
import { readMaker } from '../../whisky/distilleries/readName.js';
import { foldLabel } from './search.js';

/** @import { Bottle, Details } from '../../records/kinds/bottles.js' */

/**
 * A bottle that lacks details, and what the table offers for it.
 * @typedef {object} Gap
 * @property {string} id The bottle's.
 * @property {Bottle} bottle
 * @property {string | null} distillery As given, or as its name tells.
 * @property {Details | null} suggestion
 */

/** Mezcal's smoke is no peat either, but nobody would call it a gentle start. */
const NEVER_PEATED = ['rum', 'brandy', 'gin'];

export const gapOf = perRecord(
  /** @type {(bottle: Bottle) => Gap} */ (
    (bottle) => {
      const facts = readMaker(bottle.name, bottle.distillery);
      const peatLevel =
        facts.peatLevel ?? (NEVER_PEATED.includes(bottle.spiritType) ? 0 : undefined);
      const found = {
        ...(bottle.region === null && facts.region && { region: facts.region }),
        ...(bottle.peatLevel === null && peatLevel !== undefined && { peatLevel }),
      };
      const named = !bottle.distillery && facts.distillery ? { distillery: facts.distillery } : {};
      return {
        id: bottle.id,
        bottle,
        distillery: bottle.distillery ?? facts.distillery ?? null,
        suggestion: Object.keys(found).length ? { ...named, ...found } : null,
      };
    }
  ),
);

/**
 * The gaps of these bottles by distillery, each distillery in one spelling. Bottles with none come
 * last.
 * @param {Bottle[]} bottles
 * @returns {Gap[]}
 */
export function gapsByDistillery(bottles) {
  /** @type {Map<string, Gap[]>} */
  const groups = new Map();
  for (const gap of bottles.map(gapOf)) {
    const key = foldLabel(gap.distillery);
    const group = groups.get(key);
    if (!group) groups.set(key, [gap]);
    else if (gap.distillery === group[0].distillery) group.push(gap);
    else group.push({ ...gap, distillery: group[0].distillery });
  }
  return [...groups]
    .sort(([a], [b]) => Number(!a) - Number(!b) || compareText(a, b))
    .flatMap(([, group]) => group);
}
