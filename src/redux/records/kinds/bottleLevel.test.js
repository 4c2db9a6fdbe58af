import { aBottle, after, journalOf, shown } from '../../../../test/records.js';
import { byName } from '../../common/collections.js';
import { isLow, levelAfterPour, mlLeft, shownLevel, withLevel } from './bottleLevel.js';
import { pourAdded } from './pours.js';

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
  [stock('empty', 0), 100, stock('open', 100)],
])('%j set to level %d', (before, level, left) => {
  expect(withLevel(before, level, TODAY)).toEqual(left);
});

test('a bottle whose opening day is unknown is not given one', () => {
  expect(withLevel(stock('open', 60), 40, TODAY)).toEqual(stock('open', 40));
});

test.each([
  [stock('sealed', 100), 35, stock('open', 95, EARLIER)],
  [stock('sealed', 100), 700, stock('empty', 0, EARLIER)],
  [stock('open', 40, '2020-01-01'), 35, stock('open', 35, '2020-01-01')],
  [stock('open', 40), 35, stock('open', 35)],
])('%j less %d ml, poured on an earlier day', (before, ml, left) => {
  const bottle = aBottle(before);
  const journal = after(
    journalOf({ bottles: [bottle] }),
    pourAdded({ bottleId: bottle.id, ml, day: EARLIER }),
  );
  expect(shown(journal).bottles).toMatchObject([left]);
});

test.each([
  [700, 50, 45],
  [750, 100, 96],
  [1000, 29, 26],
  [700, 3, 0],
  [700, 4.5, 1],
  [50, 100, 40],
])('a pour from %d ml at %d%% shows as %d%%', (volumeMl, levelPct, after) => {
  expect(shownLevel(levelAfterPour({ volumeMl, levelPct }, 30))).toBe(after);
});

test.each([
  [700, 23, 10],
  [180, 6, 0],
])('%d ml gives %d full pours and leaves %d ml', (volumeMl, pours, left) => {
  const bottle = { volumeMl, levelPct: 100 };
  let count = 0;
  for (; mlLeft(bottle) >= 30; count += 1) bottle.levelPct = levelAfterPour(bottle, 30);
  expect([count, mlLeft(bottle)]).toEqual([pours, left]);
});

test('low is under the setting, not at it', () => {
  expect([19.9, 20].map((levelPct) => isLow(aBottle({ levelPct }), 20))).toEqual([true, false]);
});

test('names sort without case or accents, and numbers by value', () => {
  const names = ['Bowmore 9', 'bowmore 12', 'Éigg', 'Fettercairn'];
  const bottles = [...names].reverse().map((name) => aBottle({ name }));
  expect(bottles.sort(byName).map(({ name }) => name)).toEqual(names);
});
