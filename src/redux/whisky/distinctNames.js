import { addTo } from '../common/collections.js';
import { fold, plural } from '../common/text.js';
import { abvInName } from './distilleries/numbersInName.js';
import { formatStrength } from './label.js';
import { bottlingKey } from './twins.js';

/** @import { StrengthUnit } from './label.js' */

/** @typedef {import('./twins.js').Bottling & {id: string, caskType?: string | null}} Named */

/** @type {(batch: string) => string} A bare number says nothing beside a name. */
const batchInWords = (batch) => (/^\d+$/.test(batch) ? `No. ${batch}` : batch);

/** @type {((record: Named, unit: StrengthUnit) => string | null | undefined)[]} Most telling first. */
const FACTS = [
  ({ bottler }) => bottler,
  ({ batch }) => batch && batchInWords(batch),
  ({ vintage }) => vintage,
  ({ name, abv }, unit) => (abv && abv !== abvInName(name) ? formatStrength(abv, unit) : null),
  ({ ageYears }) => (typeof ageYears === 'number' ? plural(ageYears, 'year') : null),
  ({ distillery }) => distillery,
  ({ caskType }) => caskType,
];

/** @type {<T>(items: T[], keyOf: (item: T) => string) => T[][]} */
function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) addTo(groups, keyOf(item), item);
  return [...groups.values()];
}

/**
 * Gives a function that names each of these records. Where names collide, it adds as few facts as
 * tell them apart: "Caol Ila 12 (Signatory)". Records that differ in no fact keep one name.
 * @param {Named[]} records Bottles, a flight's pours or a round's facts.
 * @param {StrengthUnit} [unit]
 * @returns {(record: {id: string, name: string}) => string}
 */
export function distinctNames(records, unit = 'abv') {
  /** @type {Map<string, string[]>} */
  const added = new Map();
  let alike = groupsOf(records, bottlingKey);
  for (const factOf of FACTS) {
    alike = alike.flatMap((group) => {
      if (group.length === 1) return [];
      const parts = groupsOf(group, (record) => fold(factOf(record, unit)));
      for (const record of parts.length > 1 ? group : []) {
        const fact = factOf(record, unit);
        if (fact && !added.get(record.id)?.includes(fact)) addTo(added, record.id, fact);
      }
      return parts;
    });
  }
  return ({ id, name }) => (added.has(id) ? `${name} (${added.get(id)?.join(', ')})` : name);
}
