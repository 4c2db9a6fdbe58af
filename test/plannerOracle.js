// docs/planner.md written out again in the plainest way, trying every subset. It uses none of the
// planner's code: only the reading of cask text, which has tests of its own.
import { readCask } from '../src/redux/whisky/casks.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const repeats = (values) => values.length - new Set(values).size;
const stepsOf = (values) => values.slice(1).map((value, at) => value - values[at]);

const regionOf = ({ region }) => region?.trim().toLowerCase().replace('welsh', 'wales');
const caskOf = ({ caskType }) =>
  caskType && (readCask(caskType).families.join() || caskType.replace(/s$/, ''));
const namesNoWood = ({ caskType }) => /^(Refill|Hogshead|Undisclosed)/.test(caskType);
const strengthOf = ({ abv }) => Math.round(abv * 100);
const peatOf = ({ peatLevel }) => peatLevel ?? 5;

const DRAWS_FROM = {
  regionContrast: regionOf,
  caskContrast: caskOf,
  peatLadder: ({ peatLevel }) => peatLevel !== null,
  proofLadder: () => true,
  openBottleRescue: ({ status }) => status === 'open',
  gentleIntro: (bottle) => bottle.abv <= 46 && peatOf(bottle) <= 1,
};
export const THEMES = Object.keys(DRAWS_FROM);

const MUST_DIFFER = { regionContrast: regionOf, caskContrast: caskOf, peatLadder: peatOf };

export const inOrder = (pours, theme) =>
  [...pours].sort((a, b) => (theme === 'peatLadder' ? 0 : a.abv - b.abv) || peatOf(a) - peatOf(b));

const servesAll = (bottle, { people, pourMl }) =>
  bottle.levelPct * bottle.volumeMl >= 100 * people * pourMl;

export const poolOf = (bottles, theme, terms) =>
  bottles.filter(
    (bottle) =>
      bottle.owned &&
      !bottle.keepSealed &&
      bottle.status !== 'empty' &&
      (bottle.status === 'open' || !terms.openOnly) &&
      (terms.people === 1 || servesAll(bottle, terms)) &&
      DRAWS_FROM[theme](bottle),
  );

export const fails = (pours, theme) =>
  theme in MUST_DIFFER && repeats(pours.map(MUST_DIFFER[theme])) > 0;

/** Of a lineup from the pool that fails no check, in pour order. */
export function readinessOf(pours, theme, { people }) {
  const warns =
    (theme === 'proofLadder' && stepsOf(pours.map(strengthOf)).some((step) => step < 200)) ||
    (theme === 'caskContrast' && pours.some(namesNoWood));
  const low = people === 1 ? pours.filter(({ levelPct }) => levelPct < 10).length : 0;
  return 100 - (warns ? 5 : 0) - 10 * low - (pours.length < 3 ? 10 : 0);
}

function* subsets(items, size, start = 0) {
  if (size === 0) return yield [];
  for (let at = start; at <= items.length - size; at += 1) {
    for (const rest of subsets(items, size - 1, at + 1)) yield [items[at], ...rest];
  }
}

/** Lower is better, and earlier places count first. */
export function rank(pours, theme, lastTasted, terms) {
  const rungs = pours.map(theme === 'peatLadder' ? peatOf : strengthOf);
  const steps = theme.endsWith('Ladder') ? stepsOf(rungs) : [];
  const casks = theme === 'caskContrast' ? pours.map((pour) => readCask(pour.caskType)) : [];
  return {
    levels: theme === 'openBottleRescue' ? sum(pours.map((pour) => pour.levelPct)) : 0,
    unreadiness: 100 - readinessOf(pours, theme, terms),
    narrowness: 0 - sum(steps),
    unevenness: sum(steps.map((step) => step ** 2)),
    woodless: theme === 'caskContrast' ? pours.filter(namesNoWood).length : 0,
    overlaps: [...subsets(casks, 2)].filter(([a, b]) =>
      a.families.some((family) => b.families.includes(family)),
    ).length,
    bottlings: repeats(pours.map((pour) => `${pour.name} at ${pour.abv}`)),
    sealed: pours.filter((pour) => pour.status === 'sealed').length,
    distilleries: repeats(pours.map((pour) => pour.distillery)),
    tasted: sum(pours.map((pour) => Date.parse(lastTasted.get(pour.id) ?? '1899-01-01'))),
  };
}

export function isBetter(a, b) {
  const place = Object.keys(a).find((key) => a[key] !== b[key]);
  return place !== undefined && a[place] < b[place];
}

/** Every lineup of the greatest length up to `size` that has the kept pours and fails no check. */
export function longestLineups(bottles, theme, size, terms) {
  const pool = inOrder(poolOf(bottles, theme, terms), theme);
  const hasKept = (pours) => (terms.kept ?? []).every((pour) => pours.includes(pour));
  for (let length = size; ; length -= 1) {
    const found = [...subsets(pool, length)].filter((all) => hasKept(all) && !fails(all, theme));
    if (found.length) return found;
  }
}
