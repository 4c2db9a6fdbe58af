import { ABV_BANDS } from '../bottles/abvBands.js';
import { byName } from '../bottles/byName.js';
import { CASK_FAMILIES } from '../bottles/casks.js';
import { COMMON_REGIONS, regionKey } from '../bottles/regions.js';
import { areTwins } from '../bottles/twins.js';
import { capitalize, compareText, fold } from '../common/text.js';
import { AGE_BANDS } from './questions.js';
import { lineupToday } from './round.js';

// What a glass can be guessed to be. Nothing here reads a round's key.

/** @import { Bottle } from '../bottles/kind.js' */
/** @import { Facts } from './facts.js' */
/** @import { QuestionId } from './questions.js' */
/** @import { Round } from './round.js' */

/** @typedef {{id: string, title: string}} Option Its id is what a guess stores. */

/** @type {(values: readonly string[]) => Option[]} */
const optionsOf = (values) => values.map((id) => ({ id, title: capitalize(id) }));

/**
 * The common regions, then the others in alphabetical order, each meaning once.
 * @param {Facts[]} bottles
 */
function regionsOf(bottles) {
  const seen = new Set(['', ...COMMON_REGIONS.map(regionKey)]);
  const others = [...new Set(bottles.map(({ region }) => region ?? ''))]
    .sort((a, b) => compareText(fold(a), fold(b)) || compareText(a, b))
    .filter((region) => !seen.has(regionKey(region)) && seen.add(regionKey(region)));
  return [...COMMON_REGIONS, ...others];
}

/** @param {Facts} bottle */
const distinctions = ({ distillery, bottler, vintage, ageYears, abv }) => [
  distillery,
  bottler,
  vintage,
  ageYears === null ? null : `${ageYears} years`,
  abv === null ? null : `${abv}%`,
];

/**
 * One option for each bottling of one name, with the facts that tell it from the others.
 * @param {Facts[]} namesakes
 * @returns {Option[]}
 */
function namesakeOptions(namesakes) {
  /** @type {Facts[]} */
  const bottlings = [];
  for (const bottle of namesakes) {
    if (!bottlings.some((other) => areTwins(other, bottle))) bottlings.push(bottle);
  }
  if (bottlings.length === 1) return [{ id: bottlings[0].id, title: bottlings[0].name }];
  const facts = bottlings.map(distinctions);
  const differs = facts[0].map((first, at) => facts.some((other) => other[at] !== first));
  return bottlings.map(({ id, name }, index) => {
    const telling = facts[index].filter((fact, at) => fact && differs[at]);
    return { id, title: telling.length ? `${name} (${telling.join(', ')})` : name };
  });
}

/** @param {Facts[]} bottles */
function bottleOptions(bottles) {
  /** @type {Map<string, Facts[]>} */
  const groups = new Map();
  for (const bottle of bottles.slice().sort(byName)) {
    const name = fold(bottle.name);
    const group = groups.get(name);
    if (group) group.push(bottle);
    else groups.set(name, [bottle]);
  }
  return [...groups.values()].flatMap(namesakeOptions);
}

/**
 * @param {Round} round
 * @param {Bottle[]} cellar
 * @param {Map<string, Bottle>} bottlesById
 * @returns {Record<QuestionId, Option[]>}
 */
export function choicesFor(round, cellar, bottlesById) {
  const lineup = lineupToday(round, bottlesById);
  const gone = round.deleted.filter(({ id }) => !bottlesById.has(id));
  const all = [...new Map([...gone, ...lineup, ...cellar].map((one) => [one.id, one])).values()];
  return {
    region: optionsOf(regionsOf(all)),
    cask: optionsOf(CASK_FAMILIES),
    abv: optionsOf(ABV_BANDS),
    age: optionsOf(AGE_BANDS),
    bottle: bottleOptions(round.surprise ? all : lineup),
  };
}
