import { aBottle, aTasting, journalOf } from '../../../../test/records.js';
import { selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { cellarFigures } from './cellar.js';
import { palateProfile, ratingsByTrait } from './palate.js';

const TODAY = '2026-03-14';
const figuresOf = (bottles, tasted = []) => cellarFigures(bottles, new Set(tasted), 20, TODAY);
const named = (name, fields) => aBottle({ id: name, name, ...fields });
const ids = (bottles) => bottles.map(({ id }) => id);

test('ABV bands have their edges, and count no empty bottle', () => {
  const bottles = [45.9, 46, 55, 55.05, 55.1, 60, 60.1].map((abv) => aBottle({ abv }));
  const { strengths } = figuresOf([...bottles, aBottle({ abv: 40, levelPct: 0 })]);
  expect(strengths.map((band) => [band.label, band.bottles.map(({ abv }) => abv)])).toEqual([
    ['Under 46%', [45.9]],
    ['46–55%', [46, 55]],
    ['55.1–60%', [55.05, 55.1, 60]],
    ['Over 60%', [60.1]],
  ]);
});

test('regions are grouped by meaning, under their commonest spelling', () => {
  const { regions, noRegion } = figuresOf([
    ...['Highland', 'Highlands', 'Highlands', 'Irish', 'Islay', 'Ireland', null].map((region) =>
      aBottle({ region }),
    ),
    aBottle({ region: 'Japan', levelPct: 0 }),
  ]);
  expect(regions.map(({ label, bottles }) => [label, bottles.length])).toEqual([
    ['Highlands', 3],
    ['Irish', 2],
    ['Islay', 1],
  ]);
  expect(noRegion).toHaveLength(1);
});

test('the counts, the health flags and what to do next', () => {
  const figures = figuresOf(
    [
      named('two years', { openedAt: '2024-03-14' }),
      named('and a day', { openedAt: '2024-03-13' }),
      named('no day', { openedAt: null, levelPct: 20 }),
      named('low', { levelPct: 19.9 }),
      named('loved', { levelPct: 5, favorite: true }),
      named('backed up', { levelPct: 10, favorite: true }),
      aBottle({ id: 'spare', name: 'Backed Up', status: 'sealed' }),
      named('kept', { status: 'sealed', keepSealed: true }),
      named('gone', { levelPct: 0, openedAt: '2010-01-01', favorite: true }),
    ],
    ['two years', 'and a day', 'low', 'loved', 'backed up', 'spare'],
  );
  const { regions, strengths, noRegion, open, ...lists } = figures;
  expect(open).toHaveLength(6);
  expect(
    Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, ids(list)])),
  ).toEqual({
    sealed: ['spare', 'kept'],
    longOpen: ['and a day'],
    low: ['low', 'loved', 'backed up'],
    empty: ['gone'],
    toFinish: ['loved', 'backed up', 'low', 'and a day'],
    neverTasted: ['no day'],
    toReplace: ['loved'],
  });
});

test('a bottle whose twin has been tasted is not one that was never tasted', () => {
  const bottles = [named('Oban'), aBottle({ name: 'Oban', status: 'sealed' })];
  expect(figuresOf(bottles, ['Oban']).neverTasted).toEqual([]);
});

describe('the palate profile', () => {
  const oban = aBottle();
  const note = (rating, fruity, briny = 0) =>
    aTasting(oban, { rating, wheel: [fruity, ...Array(10).fill(0), briny] });
  const wheel = (fruity, briny) => [fruity, ...Array(10).fill(0), briny];

  test('needs three wheels, and an untouched one is none', () => {
    const two = [note(80, 1), note(80, 2, 3), note(99, 0)];
    expect(palateProfile(two)).toEqual({ wheels: 2, all: null, best: null });
    expect(palateProfile([...two, note(70, 3)])).toEqual({
      wheels: 3,
      all: { count: 3, wheel: wheel(2, 1) },
      best: null,
    });
  });

  test('sets the top-rated quarter against all notes', () => {
    const rest = Array.from({ length: 9 }, (_, at) => note(80 + at, 4));
    expect(
      palateProfile([note(95, 0, 5), note(100, 0), ...rest, note(90, 0, 4), note(89, 0, 3)]),
    ).toEqual({
      wheels: 12,
      all: { count: 12, wheel: wheel(3, 1) },
      best: { count: 3, from: 89, wheel: wheel(0, 4) },
    });
  });

  test('has no top quarter where all ratings are alike', () => {
    expect(palateProfile(Array.from({ length: 12 }, () => note(85, 1))).best).toBeNull();
  });
});

test('average ratings count every tasting of a group, and show no group of under three', () => {
  const ardbeg = aBottle({ region: 'Islay', caskType: 'Bourbon and PX', peatLevel: 4, abv: 55 });
  const tried = aBottle({
    owned: false,
    region: 'ISLAY',
    caskType: 'Oloroso',
    peatLevel: null,
    abv: null,
  });
  const oban = aBottle({
    region: 'Highland',
    caskType: 'Ex-bourbon',
    peatLevel: 1,
    abv: 46,
    levelPct: 0,
  });
  const tastings = [
    [ardbeg, 90],
    [ardbeg, 91],
    [ardbeg, 86],
    [tried, 80],
    [oban, 70],
    [oban, 75],
  ].map(([bottle, rating]) => aTasting(bottle, { rating }));
  const likes = ratingsByTrait(
    [ardbeg, tried, oban],
    selectRatingsByBottle({ journal: journalOf({ tastings }) }),
  );
  const shown = Object.values(likes).map((groups) =>
    groups.map(({ label, average, count }) => [label, average, count]),
  );
  expect(shown).toEqual([
    [['Islay', 86.8, 4]],
    [
      ['Sherry', 86.8, 4],
      ['Bourbon', 82.4, 5],
    ],
    [['Heavy peat', 89, 3]],
    [['46–55%', 82.4, 5]],
  ]);
});
