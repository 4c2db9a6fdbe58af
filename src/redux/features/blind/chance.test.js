import { aBottle } from '../../../../test/records.js';
import { seeded } from '../../../../test/rounds.js';
import { drawSurprise, shuffled } from './chance.js';
import { roundStarted } from './steps.js';

/** Pearson's statistic for the outcomes of `draw`, against `kinds` equally likely ones. */
function chiSquared(draw, kinds, each) {
  const counts = new Map();
  for (let turn = 0; turn < kinds * each; turn += 1) {
    const outcome = String(draw());
    counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  const all = [...counts.values(), ...Array(Math.max(0, kinds - counts.size)).fill(0)];
  return all.reduce((sum, count) => sum + (count - each) ** 2 / each, 0);
}

const upTo = (length) => Array.from({ length }, (_, at) => at);

describe('the shuffle', () => {
  // A uniform shuffle stays under each limit 999 times in 1,000.
  test.each([
    [2, 2, 10.83],
    [3, 6, 20.52],
    [4, 24, 49.73],
    [5, 120, 172.4],
    [6, 720, 841.9],
  ])('of %d glasses gives all %d orders alike', (size, orders, limit) => {
    const random = seeded(size);
    const items = upTo(size);
    const each = Math.ceil(36000 / orders);
    expect(chiSquared(() => shuffled(items, random), orders, each)).toBeLessThan(limit);
  });

  test('is told from a sort by chance, which is not uniform', () => {
    const random = seeded(4);
    expect(chiSquared(() => upTo(4).sort(() => random() - 0.5), 24, 200)).toBeGreaterThan(49.73);
  });

  test('decides a new round’s key and nothing else, whatever the order of picking', () => {
    const bottles = ['Cragganmore', 'Ardbeg', 'Bowmore'].map((name) => aBottle({ name }));
    const random = seeded(1);
    const rest = new Set();
    const keyOfNewRound = () => {
      const setUp = { id: 'r', people: 1, way: 'helper', surprise: false };
      const { round, ...fields } = roundStarted(setUp, shuffled(bottles, random), random).payload
        .fields;
      rest.add(JSON.stringify([fields, { ...round, key: null }]));
      return round.key;
    };
    expect(chiSquared(keyOfNewRound, 6, 200)).toBeLessThan(20.52);
    expect(rest.size).toBe(1);
  });
});

describe('Surprise me', () => {
  const draws = (cellar, serving) =>
    upTo(40).map((seed) => drawSurprise(cellar, serving, seeded(seed)).map(({ name }) => name));

  test('takes only what can be poured for everyone', () => {
    const cellar = [
      aBottle({ name: 'Just enough', volumeMl: 800, levelPct: 20 }),
      aBottle({ name: 'A drop short', volumeMl: 795, levelPct: 20 }),
      aBottle({ name: 'Empty', levelPct: 0 }),
      aBottle({ name: 'Heirloom', status: 'sealed', keepSealed: true }),
      aBottle({ name: 'Miniature', status: 'sealed', volumeMl: 50 }),
      aBottle({ name: 'Sealed', status: 'sealed' }),
    ];
    expect(new Set(draws(cellar, { people: 8, pourMl: 20 }).map(String))).toEqual(
      new Set(['Just enough,Sealed']),
    );
  });

  test('opens a bottle only when the open ones run out, and never pours twins', () => {
    const open = ['Ardbeg Ten', 'ardbeg  ten', 'Oban 14', 'Talisker 10'];
    const cellar = [
      ...open.map((name) => aBottle({ name })),
      ...['Oban 14', 'Glenlivet 12'].map((name) => aBottle({ name, status: 'sealed' })),
    ];
    for (const names of draws(cellar, { people: 1 })) {
      expect(names).toHaveLength(4);
      expect(names[3]).toBe('Glenlivet 12');
    }
  });

  test('gives every open bottle the same chance, and stops at six', () => {
    const cellar = upTo(10).map(() => aBottle());
    const random = seeded(7);
    expect(drawSurprise(cellar, {}, random)).toHaveLength(6);
    expect(chiSquared(() => drawSurprise(cellar, {}, random)[0].id, 10, 100)).toBeLessThan(27.88);
  });
});
