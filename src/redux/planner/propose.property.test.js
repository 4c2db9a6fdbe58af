import * as fc from 'fast-check';
import { aBottle, realCellar } from '../../../test/records.js';
import { readCask } from '../bottles/casks.js';
import { assessLineup, proposeLineup } from '../flights/planner.js';
import { THEME_IDS } from './themes.js';

// The oracle tries every subset, with the rules written out again in the plainest way.

const DRAWS_FROM = {
  regionContrast: (bottle) => bottle.region,
  caskContrast: (bottle) => bottle.caskType,
  openBottleRescue: (bottle) => bottle.status === 'open',
  gentleIntro: (bottle) => bottle.abv <= 46 && bottle.peatLevel <= 1,
};

function* subsets(items, size, start = 0) {
  if (size === 0) return yield [];
  for (let at = start; at <= items.length - size; at += 1) {
    for (const rest of subsets(items, size - 1, at + 1)) yield [items[at], ...rest];
  }
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const repeats = (values) => values.length - new Set(values).size;

const namesNoWood = ({ caskType }) => /^(Refill|Hogshead|Undisclosed)/.test(caskType);

/** Lower is better, and earlier places count first. */
function rank(pours, theme, lastTasted) {
  const rungs = pours.map((pour) =>
    theme === 'peatLadder' ? pour.peatLevel : Math.round(pour.abv * 100),
  );
  const steps = theme.endsWith('Ladder') ? rungs.slice(1).map((rung, at) => rung - rungs[at]) : [];
  const casks =
    theme === 'caskContrast' ? pours.map((pour) => readCask(pour.caskType).families) : [];
  return {
    levels: theme === 'openBottleRescue' ? sum(pours.map((pour) => pour.levelPct)) : 0,
    unreadiness: 100 - (assessLineup(pours, theme).readiness ?? 100),
    narrowness: 0 - sum(steps),
    unevenness: sum(steps.map((step) => step ** 2)),
    woodless: theme === 'caskContrast' ? pours.filter(namesNoWood).length : 0,
    overlaps: [...subsets(casks, 2)].filter(([a, b]) => a.some((family) => b.includes(family)))
      .length,
    bottlings: repeats(pours.map((pour) => pour.name)),
    sealed: pours.filter((pour) => pour.status === 'sealed').length,
    distilleries: repeats(pours.map((pour) => pour.distillery)),
    tasted: sum(pours.map((pour) => Date.parse(lastTasted.get(pour.id) ?? '1899-01-01'))),
  };
}

function isBetter(a, b) {
  const place = Object.keys(a).find((key) => a[key] !== b[key]);
  return place !== undefined && a[place] < b[place];
}

function exhaustive(bottles, theme, size, lastTasted) {
  const pool = bottles
    .filter((bottle) => bottle.status !== 'empty' && (DRAWS_FROM[theme] ?? Boolean)(bottle))
    .sort((a, b) => (theme === 'peatLadder' ? 0 : a.abv - b.abv) || a.peatLevel - b.peatLevel);
  for (let length = size; length >= 2; length -= 1) {
    let best;
    for (const pours of subsets(pool, length)) {
      if (assessLineup(pours, theme).checks.some(({ result }) => result === 'fail')) continue;
      const ranked = rank(pours, theme, lastTasted);
      if (!best || isBetter(ranked, best)) best = ranked;
    }
    if (best) return { length, ...best };
  }
  return { length: Math.min(1, pool.length) };
}

function expectBest(bottles, theme, size, lastTasted) {
  const pours = proposeLineup(bottles, theme, size, lastTasted);
  const found = { length: pours.length, ...(pours.length > 1 && rank(pours, theme, lastTasted)) };
  expect({ theme, size, ...found }).toEqual({
    theme,
    size,
    ...exhaustive(bottles, theme, size, lastTasted),
  });
  expect(new Set(pours).size).toBe(pours.length);
  expect(assessLineup(pours, theme).checks.map(({ result }) => result)).not.toContain('fail');
}

const cellars = fc
  .array(
    fc.record({
      maker: fc.constantFrom('A', 'B', 'C', 'D'),
      release: fc.integer({ min: 1, max: 3 }),
      region: fc.constantFrom(
        null,
        'Islay',
        ' ISLAY',
        'Speyside',
        'Jura',
        'Japan',
        'Wales',
        'Welsh',
        'Kentucky',
      ),
      caskType: fc.constantFrom(
        null,
        'Bourbon',
        'Oloroso',
        'PX',
        'Bourbon and sherry',
        'Port',
        'Port and rum',
        'Rum',
        'Refill',
        'Hogshead',
        'Hogsheads',
        'Acacia',
      ),
      abv: fc.oneof(
        fc.constantFrom(40, 43, 46, 62.1, 64.1),
        fc.integer({ min: 400, max: 520 }).map((tenths) => tenths / 10),
      ),
      peatLevel: fc.integer({ min: 0, max: 4 }),
      levelPct: fc.constantFrom(0, 4, 9, 10, 50, 50, 100, 100),
      tasted: fc.constantFrom(undefined, '2024-01-05', '2025-07-01', '2026-02-11'),
    }),
    { maxLength: 10, size: 'max' },
  )
  .map((rows) => {
    const bottles = rows.map(({ maker, release, tasted, ...fields }, at) =>
      aBottle({
        ...fields,
        id: `b${at}`,
        name: `${maker} ${release}`,
        distillery: maker,
        status: fields.levelPct === 100 ? 'sealed' : fields.levelPct ? 'open' : 'empty',
      }),
    );
    return { bottles, lastTasted: new Map(rows.map(({ tasted }, at) => [`b${at}`, tasted])) };
  });

test.each(THEME_IDS)(
  '%s equals exhaustive search in length, readiness and every tie-break',
  (theme) => {
    fc.assert(
      fc.property(cellars, ({ bottles, lastTasted }) => {
        for (let size = 2; size <= 6; size += 1) expectBest(bottles, theme, size, lastTasted);
      }),
      { seed: 1494, numRuns: 150 },
    );
  },
);

test.each(THEME_IDS)('%s equals exhaustive search on the real cellar', (theme) => {
  const bottles = realCellar();
  const lastTasted = new Map(bottles.map(({ id }, at) => [id, `2026-0${1 + ((at * 7) % 9)}-15`]));
  for (const size of [2, 3, 4]) expectBest(bottles, theme, size, lastTasted);
});

test.each(THEME_IDS)('%s does not depend on the order of the cellar', (theme) => {
  fc.assert(
    fc.property(cellars, fc.integer({ min: 2, max: 6 }), ({ bottles, lastTasted }, size) => {
      expect(proposeLineup([...bottles].reverse(), theme, size, lastTasted)).toEqual(
        proposeLineup(bottles, theme, size, lastTasted),
      );
    }),
    { seed: 1823, numRuns: 100 },
  );
});
