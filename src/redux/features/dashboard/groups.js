import { addTo } from '../../common/collections.js';
import { perText } from '../../common/memo.js';
import { capitalize } from '../../common/text.js';
import { readCask } from '../../whisky/casks.js';
import {
  ABV_BANDS,
  abvBandOf,
  AGE_BANDS,
  ageBandOf,
  isAgeKnown,
  PEAT_NAMES,
} from '../../whisky/label.js';
import { regionKey, regionOf } from '../../whisky/regions.js';
import { inStrengthUnit } from '../../whisky/strengthWords.js';
import { nameKey } from '../../whisky/twins.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */

/** @typedef {{key: string, label: string, bottles: Bottle[]}} Group */

/**
 * @typedef {object} Trait
 * @property {(bottle: Bottle) => string | string[] | null} valueOf Null for a bottle that doesn't say.
 * @property {(text: string) => string} [keyOf] What the spellings of a typed value share.
 * @property {Record<string, string>} [scale] The title of each value, where they have an order.
 */

/** "The Macallan" and "macallan" are one. */
export const spellingKey = perText((text) => nameKey(text ?? ''));

/** @satisfies {Record<string, Trait>} */
const TRAITS = {
  Region: { valueOf: ({ region }) => regionOf(region), keyOf: regionKey },
  // A bottle of mixed casks is in each of its families.
  Cask: { valueOf: ({ caskType }) => readCask(caskType).families },
  Peat: {
    valueOf: ({ peatLevel }) => (peatLevel === null ? null : String(peatLevel)),
    scale: Object.fromEntries(PEAT_NAMES.entries()),
  },
  ABV: { valueOf: ({ abv }) => (abv === null ? null : abvBandOf(abv)), scale: ABV_BANDS },
  Age: {
    valueOf: (bottle) => (isAgeKnown(bottle) ? ageBandOf(bottle.ageYears) : null),
    scale: AGE_BANDS,
  },
  Distillery: { valueOf: ({ distillery }) => distillery, keyOf: spellingKey },
  Bottler: { valueOf: ({ bottler }) => bottler, keyOf: spellingKey },
  Style: { valueOf: ({ style }) => style, keyOf: spellingKey },
};

/** @typedef {keyof typeof TRAITS} TraitName */

export const TRAIT_NAMES = /** @type {TraitName[]} */ (Object.keys(TRAITS));

/** @type {(trait: TraitName, label: string, unit: StrengthUnit) => string} A group's label, as the user reads strength. */
export const labelInUnit = (trait, label, unit) =>
  trait === 'ABV' ? inStrengthUnit(label, unit) : label;

/** @param {TraitName} name */
export const hasScale = (name) => 'scale' in TRAITS[name];

/** @type {(value: string | string[] | null) => string[]} */
const listOf = (value) => (Array.isArray(value) ? value : value ? [value] : []);

/** @type {(bottle: Bottle, name: TraitName) => string[]} Those of the groups that it is in. */
export function groupKeys(bottle, name) {
  /** @type {Trait} */
  const { valueOf, keyOf = String } = TRAITS[name];
  return listOf(valueOf(bottle)).map((value) => keyOf(value));
}

/**
 * The bottles by one trait, and those that don't say. A scale gives all its steps, in order. Typed
 * values are grouped by meaning, each under the spelling that most of its bottles have.
 * @type {(bottles: Bottle[], name: TraitName) => {groups: Group[], unknown: Bottle[]}}
 */
export function groupBy(bottles, name) {
  /** @type {Trait} */
  const { valueOf, keyOf = String, scale } = TRAITS[name];
  /** @type {Map<string, Bottle[]>} */
  const members = new Map();
  /** @type {Map<string, number>} */
  const uses = new Map();
  const unknown = [];
  for (const bottle of bottles) {
    const values = listOf(valueOf(bottle));
    if (values.length === 0) unknown.push(bottle);
    for (const value of values) {
      addTo(members, keyOf(value), bottle);
      uses.set(value, (uses.get(value) ?? 0) + 1);
    }
  }

  const labels = new Map(Object.entries(scale ?? {}));
  for (const [value] of [...uses].sort((a, b) => b[1] - a[1])) {
    if (!labels.has(keyOf(value))) labels.set(keyOf(value), value);
  }
  const groups = [...labels].map(([key, label]) => ({
    key,
    label: capitalize(label),
    bottles: members.get(key) ?? [],
  }));
  return { groups, unknown };
}
