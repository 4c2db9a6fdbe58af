import { aBottle } from '../../../test/records.js';
import { byName, levelAfterPour, withLevel, withStatus } from './bottle.js';
import { filterBottles, valuesInUse } from './search.js';
import { suggest } from './suggestions.js';

const TODAY = '2026-03-14';
const EARLIER = '2024-05-01';
const stock = (status, levelPct, openedAt = null) => ({ status, levelPct, openedAt });

test.each([
  [stock('sealed', 100), 99, stock('open', 99, TODAY)],
  [stock('sealed', 100), 1, stock('open', 1, TODAY)],
  [stock('sealed', 100), 100, stock('sealed', 100)],
  [stock('sealed', 100), 0, stock('empty', 0)],
  [stock('open', 40, EARLIER), 0, stock('empty', 0, EARLIER)],
  [stock('open', 40, EARLIER), 100, stock('open', 100, EARLIER)],
  [stock('empty', 0, EARLIER), 20, stock('open', 20, EARLIER)],
  [stock('empty', 0), 100, stock('open', 100, TODAY)],
])('%j set to level %d', (before, level, after) => {
  expect(withLevel(before, level, TODAY)).toEqual(after);
});

test.each([
  [stock('sealed', 100), 'open', stock('open', 100, TODAY)],
  [stock('empty', 0, EARLIER), 'open', stock('open', 100, EARLIER)],
  [stock('open', 40, EARLIER), 'sealed', stock('sealed', 100)],
  [stock('open', 40, EARLIER), 'empty', stock('empty', 0, EARLIER)],
])('%j set to %s', (before, status, after) => {
  expect(withStatus(before, status, TODAY)).toEqual(after);
});

test.each([
  [700, 50, 45],
  [750, 100, 96],
  [1000, 29, 26],
  [700, 3, 0],
  [50, 100, 40],
])('a pour from %d ml at %d%% leaves %d%%', (volumeMl, levelPct, after) => {
  expect(levelAfterPour({ volumeMl, levelPct })).toBe(after);
});

test('names sort without case or accents, and numbers by value', () => {
  const names = ['Bowmore 9', 'bowmore 12', 'Éigg', 'Fettercairn'];
  const bottles = [...names].reverse().map((name) => aBottle({ name }));
  expect(bottles.sort(byName).map(({ name }) => name)).toEqual(names);
});

describe('search', () => {
  const bottles = [
    aBottle({
      name: 'A’bunadh',
      distillery: 'Aberlour',
      region: 'Speyside',
      caskType: 'Pedro Ximénez',
    }),
    aBottle({ name: '山崎 12', distillery: 'Høst', region: ' SPEYSIDE', notes: 'aberlour' }),
    aBottle({ name: 'Oban (14)', region: 'Highlands' }),
  ];

  test.each([
    [{ query: 'XIMENEZ   aberlour' }, [0]],
    [{ query: "a'bunadh spéyside" }, [0]],
    [{ query: '山崎 host' }, [1]],
    [{ query: '(14' }, [2]],
    [{ query: 'aberlour oban' }, []],
    [{ query: '  ' }, [0, 1, 2]],
    [{ query: '', region: 'speyside' }, [0, 1]],
  ])('%j', (filter, found) => {
    expect(filterBottles(bottles, filter)).toEqual(found.map((at) => bottles[at]));
  });

  test('suggestions put the cellar first, each value once', () => {
    const inUse = valuesInUse(bottles, 'region');
    expect(suggest('region', inUse, '').slice(0, 3)).toEqual(['Speyside', 'Highlands', 'Islay']);
    expect(suggest('region', inUse, 'LANDS')).toEqual(['Highlands', 'Islands', 'Lowlands']);
  });
});
