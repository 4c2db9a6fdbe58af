import { aBottle, aTasting, realCellar } from '../../../../test/records.js';
import { proposeLineup } from '../../flights/planner.js';
import { THEME_IDS } from '../../whisky/flights.js';
import { wishesFor } from '../planner/remedies.js';
import { judgeBeside } from '../planner/swaps.js';
import { wheelsOf, widestAxes } from './compare.js';
import { rankingOf } from './done.js';
import { tastingOfPour } from './flight.js';
import { emptyPlan, withAnotherLineup, withChoice, withSize, withTheme } from './revise.js';

const having = (key, ...values) => values.map((value) => aBottle({ [key]: value }));
const cellarOf = (bottles) => ({ bottles, lastTasted: new Map() });
const planFrom = (cellar, theme, size = 3) => withTheme(emptyPlan(size, 30), theme, cellar);
const valuesOf = ({ pours }, key) => pours.map((pour) => pour[key]);

test.each(THEME_IDS)('%s: a change of size adds or drops only the difference', (theme) => {
  const cellar = cellarOf(realCellar());
  const three = planFrom(cellar, theme);
  const four = withSize(three, 4, cellar);
  expect(four.pours).toHaveLength(4);
  expect(four.pours).toEqual(expect.arrayContaining(three.pours));
  const two = withSize(four, 2, cellar);
  expect(two.pours).toHaveLength(2);
  expect(four.pours).toEqual(expect.arrayContaining(two.pours));
});

test('pours that were chosen or tasted outlast any size, in the user’s order', () => {
  const cellar = cellarOf(having('peatLevel', 0, 1, 2, 3, 4));
  const [none, trace, medium, , heavy] = cellar.bottles;
  const plan = {
    ...planFrom(cellar, 'peatLadder', 4),
    pours: [heavy, { ...medium, poured: true }, trace, none],
    handPicked: [trace.id],
  };
  expect(valuesOf(withSize(plan, 2, cellar), 'peatLevel')).toEqual([2, 1]);
  expect(valuesOf(withSize(plan, 5, cellar), 'peatLevel')).toEqual([4, 2, 1, 0, 3]);
  const allChosen = { ...plan, handPicked: valuesOf(plan, 'id') };
  expect(withSize(allChosen, 2, cellar)).toEqual(allChosen);
});

test('a Proof Ladder with no room between its rungs is proposed anew, unless one was chosen', () => {
  const cellar = cellarOf(having('abv', 40, 42, 43, 44, 46));
  const plan = planFrom(cellar, 'proofLadder');
  expect(valuesOf(withSize(plan, 4, cellar), 'abv')).toEqual([40, 42, 44, 46]);
  const chosen = withChoice(plan, 1, cellar.bottles[2]);
  expect(valuesOf(withSize(chosen, 4, cellar), 'abv')).toEqual(
    expect.arrayContaining([40, 43, 46]),
  );
});

test('another theme or lineup keeps a guest’s bottle and a tasted pour, even against the theme', () => {
  const cellar = cellarOf(realCellar());
  const fixed = [
    aBottle({ owned: false, peatLevel: null }),
    { ...cellar.bottles[0], poured: true },
  ];
  const plan = withTheme({ ...emptyPlan(4, 30), pours: fixed }, 'gentleIntro', cellar);
  const another = withAnotherLineup(plan, [], cellar);
  for (const { pours } of [plan, another]) {
    expect(pours).toHaveLength(4);
    expect(pours).toEqual(expect.arrayContaining(fixed));
  }
  expect(another.pours.filter((pour) => plan.pours.includes(pour))).toHaveLength(2);
});

test.each([
  ['peatLadder', 'peatLevel', [4, 0], { 2: 'pass', 4: 'fail', null: 'warn' }],
  ['peatLadder', 'peatLevel', [1, 1], { 2: 'pass', 1: 'fail' }],
  ['proofLadder', 'abv', [60, 40], { 50: 'pass', 41: 'warn' }],
  ['gentleIntro', 'abv', [60, 40], { 43: 'pass', 50: 'fail' }],
])('%s beside %s %j judges only the bottle: %j', (theme, key, others, results) => {
  const judge = judgeBeside(having(key, ...others), theme);
  for (const [value, result] of Object.entries(results)) {
    expect([value, judge(aBottle({ [key]: JSON.parse(value) }))]).toEqual([value, result]);
  }
});

describe('wishes for a gap', () => {
  const first = { region: 'Highland', caskType: 'Bourbon', abv: 46, peatLevel: 0 };

  test.each(THEME_IDS.filter((theme) => theme !== 'openBottleRescue'))(
    '%s: buying each suggestion adds a pour, up to the longest flight',
    (theme) => {
      const bottles = [aBottle(first)];
      const size = theme === 'peatLadder' ? 5 : 6;
      while (bottles.length < size) {
        const [suggestion] = wishesFor(bottles, theme, size, {}).ideasBeside([]);
        bottles.push(aBottle({ peatLevel: null, ...suggestion, status: 'sealed' }));
        expect(proposeLineup(bottles, theme, size)).toHaveLength(bottles.length);
      }
    },
  );

  test.each([
    ['regionContrast', { region: 'Highlands' }, false],
    ['regionContrast', { region: 'Jura' }, true],
    ['regionContrast', { region: null }, false],
    ['caskContrast', { caskType: 'Ex-bourbon' }, false],
    ['caskContrast', { caskType: 'Hogshead' }, false],
    ['peatLadder', { peatLevel: null }, false],
    ['gentleIntro', { peatLevel: 0, abv: null }, false],
  ])('%s is closed by %j: %s', (theme, wish, closes) => {
    expect(wishesFor([aBottle(first)], theme, 3, {}).closes(wish)).toBe(closes);
  });

  test('a gap of two regions gets two, less those on the wishlist', () => {
    const { ideasBeside } = wishesFor(having('region', 'Islay'), 'regionContrast', 3, {});
    const namesBeside = (...wishes) => ideasBeside(wishes).map(({ name }) => name);
    expect(namesBeside()).toEqual(['A Highland whisky', 'A Speyside whisky']);
    expect(namesBeside({ name: 'Oban 14', region: 'Highland' })).toEqual(['A Speyside whisky']);
  });

  test('there are none where a new bottle would not help', () => {
    expect(wishesFor([], 'proofLadder', 3, { people: 30, pourMl: 30 })).toBeNull();
    expect(wishesFor([], 'openBottleRescue', 3, {})).toBeNull();
    expect(wishesFor([], 'regionContrast', 3, { openOnly: true })).toBeNull();
    expect(wishesFor(having('peatLevel', 0, 1, 2, 3, 4), 'peatLadder', 6, {})).toBeNull();
  });
});

test('two deleted bottles of one name keep their own ratings', () => {
  const twins = having('name', 'Oban', 'Oban').map((pour) => ({ ...pour, deleted: true }));
  const tastings = twins.map((pour, at) => aTasting(pour, { rating: 80 + at }));
  expect(twins.map((pour) => tastingOfPour(tastings, pour).rating)).toEqual([80, 81]);
});

test('equal ratings share a place, and an unrated pour has none', () => {
  const pours = having('name', 'A', 'B', 'C', 'D');
  const tastings = [0, 90, 90].map((rating, at) => aTasting(pours[at], { rating }));
  expect(rankingOf(pours, tastings).map(({ pour, place }) => pour.name + place)).toEqual([
    'B1',
    'C1',
    'A3',
  ]);
});

test('an untouched wheel makes no difference, and equal axes are not named', () => {
  const columns = [
    [3, 4, 1],
    [3, 1, 5],
    [0, 0, 0],
  ].map((start, at) => ({
    pour: { name: 'ABC'[at] },
    tasting: { wheel: [...start, ...Array(9).fill(0)] },
  }));
  expect(widestAxes(wheelsOf(columns))).toMatchObject([
    { axis: 'sweet', high: { value: 5, names: ['B'] }, low: { value: 1, names: ['A'] } },
    { axis: 'floral', range: 3 },
  ]);
});
