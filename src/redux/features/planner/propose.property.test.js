import * as fc from 'fast-check';
import * as oracle from '../../../../test/plannerOracle.js';
import { aBottle, realCellar } from '../../../../test/records.js';
import { anotherLineup } from './another.js';
import { proposeLineup } from './propose.js';
import { assessLineup } from './readiness.js';

const ALONE = { people: 1, pourMl: 30, openOnly: false };

const idsOf = (pours) =>
  pours
    .map(({ id }) => id)
    .sort()
    .join();

function expectBest(bottles, theme, size, lastTasted, terms) {
  const lineups = oracle.longestLineups(bottles, theme, size, terms);
  const pours = proposeLineup(bottles, theme, size, lastTasted, terms);
  expect(lineups.map(idsOf)).toContain(idsOf(pours));
  expect(pours).toEqual(oracle.inOrder(pours, theme));
  if (pours.length < 2) return;
  const rank = (lineup) => oracle.rank(lineup, theme, lastTasted, terms);
  const best = lineups.map(rank).reduce((a, b) => (oracle.isBetter(b, a) ? b : a));
  expect({ size, ...rank(pours) }).toEqual({ size, ...best });
  expect(assessLineup(pours, theme, terms).readiness).toBe(100 - best.unreadiness);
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
      peatLevel: fc.constantFrom(null, 0, 0, 1, 2, 3, 4),
      levelPct: fc.constantFrom(0, 4, 9.75, 10, 20, 50, 50, 100, 100),
      volumeMl: fc.constantFrom(200, 700, 700),
      held: fc.constantFrom('tried', 'kept sealed', ...Array(8).fill('to pour')),
      tasted: fc.constantFrom(undefined, '2024-01-05', '2025-07-01', '2026-02-11'),
    }),
    { maxLength: 12, size: 'max' },
  )
  .map((rows) => {
    const bottles = rows.map(({ maker, release, tasted, held, ...fields }, at) =>
      aBottle({
        ...fields,
        id: `b${at}`,
        name: `${maker} ${release}`,
        distillery: maker,
        owned: held !== 'tried',
        keepSealed: held === 'kept sealed',
        status: fields.levelPct === 100 ? 'sealed' : fields.levelPct ? 'open' : 'empty',
      }),
    );
    return { bottles, lastTasted: new Map(rows.map(({ tasted }, at) => [`b${at}`, tasted])) };
  });

/** 7 × 20 ml is exactly a fifth of 700. */
const evenings = fc.record({
  people: fc.constantFrom(1, 1, 1, 2, 7, 12),
  pourMl: fc.constantFrom(20, 30),
  openOnly: fc.constantFrom(false, false, true),
});
const sizes = fc.integer({ min: 2, max: 6 });

describe.each(oracle.THEMES)('%s', (theme) => {
  test('equals exhaustive search in length, readiness and every tie-break', () => {
    fc.assert(
      fc.property(cellars, evenings, ({ bottles, lastTasted }, terms) => {
        for (let size = 2; size <= 6; size += 1)
          expectBest(bottles, theme, size, lastTasted, terms);
      }),
      { seed: 1494, numRuns: 200 },
    );
  });

  test('equals it around pours that must stay', () => {
    fc.assert(
      fc.property(cellars, evenings, sizes, fc.nat(), ({ bottles, lastTasted }, terms, size, n) => {
        const some = oracle.longestLineups(bottles, theme, 1 + (n % (size - 1)), terms);
        expectBest(bottles, theme, size, lastTasted, { ...terms, kept: some[n % some.length] });
      }),
      { seed: 1815, numRuns: 300 },
    );
  });

  test('equals it on the real cellar', () => {
    const bottles = realCellar();
    const lastTasted = new Map(bottles.map(({ id }, at) => [id, `2026-0${1 + ((at * 7) % 9)}-15`]));
    for (const size of [2, 3, 4]) expectBest(bottles, theme, size, lastTasted, ALONE);
    expectBest(bottles, theme, 3, lastTasted, { people: 8, pourMl: 20, openOnly: true });
  });

  test('gives another lineup of the best readiness left, until none is left', () => {
    fc.assert(
      fc.property(cellars, evenings, sizes, ({ bottles, lastTasted }, terms, size) => {
        const seen = [proposeLineup(bottles, theme, size, lastTasted, terms)];
        const readiness = (pours) => oracle.readinessOf(pours, theme, terms);
        let left = oracle.longestLineups(bottles, theme, size, terms);
        while (seen.length < 12) {
          left = left.filter((pours) => idsOf(pours) !== idsOf(seen.at(-1)));
          const next = anotherLineup(seen, bottles, theme, size, lastTasted, terms);
          if (left.length === 0) return void expect(next).toBeUndefined();
          expect(left.map(idsOf)).toContain(idsOf(next));
          if (next.length > 1) expect(readiness(next)).toBe(Math.max(...left.map(readiness)));
          seen.push(next);
        }
      }),
      { seed: 1779, numRuns: 80 },
    );
  });

  test('does not depend on the order of the cellar', () => {
    fc.assert(
      fc.property(cellars, sizes, ({ bottles, lastTasted }, size) => {
        expect(proposeLineup([...bottles].reverse(), theme, size, lastTasted)).toEqual(
          proposeLineup(bottles, theme, size, lastTasted),
        );
      }),
      { seed: 1823, numRuns: 100 },
    );
  });
});
