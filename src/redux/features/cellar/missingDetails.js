import { perRecord } from '../../common/memo.js';
import { compareText } from '../../common/text.js';
import { missingIn } from '../../records/kinds/bottles.js';
import { abvInName } from '../../whisky/distilleries/numbersInName.js';
import { readMaker } from '../../whisky/distilleries/readName.js';
import { peatOf } from '../../whisky/spirits.js';
import { foldLabel } from './search.js';

/** @import { Bottle, Details } from '../../records/kinds/bottles.js' */

/**
 * A bottle that lacks details, and what the table offers for it.
 * @typedef {object} Gap
 * @property {string} id The bottle's.
 * @property {Bottle} bottle
 * @property {string | null} distillery As given, or as its name tells.
 * @property {ReturnType<typeof missingIn>} lacks
 * @property {Details | null} suggestion
 */

export const gapOf = perRecord(
  /** @type {(bottle: Bottle) => Gap} */ (
    (bottle) => {
      const facts = readMaker(bottle.name, bottle.distillery);
      const lacks = missingIn(bottle);
      const abv = lacks.abv && abvInName(bottle.name);
      const peatLevel = peatOf(bottle.spiritType, facts.peatLevel);
      const found = {
        ...(abv && { abv }),
        ...(lacks.region && facts.region && { region: facts.region }),
        ...(lacks.peatLevel && peatLevel !== undefined && { peatLevel }),
      };
      const named = !bottle.distillery && facts.distillery ? { distillery: facts.distillery } : {};
      return {
        id: bottle.id,
        bottle,
        lacks,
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

/**
 * The gaps that details given by hand would fill, each with those as its suggestion. An ABV is one
 * bottle's own, so the others don't get it.
 * @type {(gap: Gap, others: Gap[], details: Required<Omit<Details, 'distillery'>>) => Gap[]}
 */
export const filledByHand = (gap, others, { abv, region, peatLevel }) =>
  [gap, ...others].flatMap((one) => {
    const given = {
      ...(one === gap && abv !== null && { abv }),
      ...(one.lacks.region && region !== null && { region }),
      ...(one.lacks.peatLevel && peatLevel !== null && { peatLevel }),
    };
    return Object.keys(given).length > 0 ? { ...one, suggestion: given } : [];
  });
