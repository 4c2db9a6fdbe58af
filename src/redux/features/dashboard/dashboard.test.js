import { aBottle, aTasting, journalOf } from '../../../../test/records.js';
import { selectFading, selectNeverTasted, selectSpread, selectStock } from './cellar.js';
import { labelInUnit } from './groups.js';
import { selectLikedTraits, selectLikes } from './likes.js';
import { selectListedTastings } from './lists.js';
import { selectPalateProfile } from './palate.js';
import { selectPalateWords } from './words.js';

const TODAY = '2026-03-14';
const stateOf = (bottles, tastings = []) => ({ journal: journalOf({ bottles, tastings }) });
const named = (name, fields) => aBottle({ id: name, name, ...fields });
const ids = (bottles) => bottles.map(({ id }) => id);
const idsByList = (lists) =>
  Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, ids(list)]));
const palateProfile = (tastings) => selectPalateProfile(stateOf([], tastings));

test('ABV bands have their edges, and count no empty bottle, sample or unknown strength', () => {
  const bottles = [45.9, 46, 55, 55.05, 55.1, 60, 60.1, null].map((abv) => aBottle({ abv }));
  const others = [aBottle({ abv: 40, levelPct: 0 }), aBottle({ abv: 40, sample: true })];
  const { groups, unknown } = selectSpread(stateOf([...bottles, ...others])).ABV;
  expect(groups.map((band) => [band.label, band.bottles.map(({ abv }) => abv)])).toEqual([
    ['Under 46%', [45.9]],
    ['46–55%', [46, 55]],
    ['55.1–60%', [55.05, 55.1, 60]],
    ['Over 60%', [60.1]],
  ]);
  expect(unknown).toEqual([bottles.at(-1)]);
  expect(groups.map(({ label }) => labelInUnit('ABV', label, 'proof'))).toEqual([
    'Under 92 proof',
    '92–110 proof',
    '110.2–120 proof',
    'Over 120 proof',
  ]);
});

test('regions are grouped by meaning, under their commonest spelling', () => {
  const typed = 'Highland,Highlands,Highlands,Irish,Islay,Ireland,Orkney,Isle of Skye'.split(',');
  const { groups, unknown } = selectSpread(
    stateOf([
      ...[...typed, null].map((region) => aBottle({ region })),
      aBottle({ region: 'Japan', levelPct: 0 }),
    ]),
  ).Region;
  expect(groups.map(({ label, bottles }) => [label, bottles.length])).toEqual([
    ['Highlands', 3],
    ['Irish', 2],
    ['Islands', 2],
    ['Islay', 1],
  ]);
  expect(unknown).toHaveLength(1);
});

test('a sample is no bottle, and a finished one is no health flag', () => {
  const stock = selectStock(
    stateOf([
      named('open'),
      named('sealed', { status: 'sealed' }),
      named('gone', { levelPct: 0 }),
      named('half a sample', { sample: true }),
      named('sample', { sample: true, status: 'sealed' }),
      named('finished sample', { sample: true, levelPct: 0 }),
      named('dram', { owned: false }),
    ]),
  );
  expect(idsByList(stock)).toEqual({
    open: ['open'],
    sealed: ['sealed'],
    empty: ['gone'],
    samples: ['half a sample', 'sample'],
  });
});

test('the health flags have their edges, and the three most pressing are to be finished', () => {
  const state = stateOf([
    named('two years', { openedAt: '2024-03-14' }),
    named('and a day', { openedAt: '2024-03-13' }),
    named('no day', { openedAt: null, levelPct: 20 }),
    named('low', { levelPct: 19.9 }),
    named('lower', { levelPct: 10 }),
    named('lowest', { levelPct: 5 }),
    named('both', { levelPct: 15, openedAt: '2020-01-01' }),
    named('gone', { levelPct: 0, openedAt: '2010-01-01' }),
  ]);
  expect(idsByList(selectFading(state, TODAY))).toEqual({
    longOpen: ['and a day', 'both'],
    low: ['both', 'low', 'lower', 'lowest'],
    toFinish: ['both', 'lowest', 'lower'],
  });
});

test('never tasted leaves out what a twin speaks for, and what is kept sealed or gone', () => {
  const bottles = [
    named('Oban'),
    aBottle({ name: 'Oban', status: 'sealed' }),
    named('kept', { status: 'sealed', keepSealed: true }),
    named('gone', { levelPct: 0 }),
    named('new'),
  ];
  expect(ids(selectNeverTasted(stateOf(bottles, [aTasting(bottles[0])])))).toEqual(['new']);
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

describe('the palate’s words', () => {
  const oban = aBottle();
  const withNoses = (notes) =>
    stateOf(
      [oban],
      notes.map(([rating, nose]) => aTasting(oban, { rating, nose, finish: nose && 'long' })),
    );
  const middling = Array(6).fill([85, 'toffee']);

  test('come from the best and the least liked quarter, each on the side that uses it more', () => {
    const state = withNoses([
      [99, ''],
      [95, 'tar, honey, vanilla'],
      [94, 'tar, honey, vanilla, fig'],
      [93, 'Tar and honey'],
      ...middling,
      [72, 'cut grass, vanilla, honey, no tar'],
      [71, 'cut grass, vanilla, honey, no tar'],
      [70, 'cut grass'],
    ]);
    expect(selectPalateWords(state)).toEqual({
      best: [
        { word: 'honey', count: 3 },
        { word: 'tar', count: 3 },
      ],
      least: [{ word: 'cut grass', count: 3 }],
    });
    const listed = selectListedTastings(state, { list: 'palateWord', end: 'best', word: 'honey' });
    expect(listed.map(({ rating }) => rating)).toEqual([95, 94, 93]);
  });

  test('are none where all ratings are alike, or no note has words', () => {
    for (const notes of [[...middling, ...Array(6).fill([85, 'tar'])], [[90, '']]])
      expect(selectPalateWords(withNoses(notes))).toEqual({ best: [], least: [] });
  });
});

const likesOf = (state) =>
  Object.fromEntries(
    selectLikedTraits(state).map((trait) => [
      trait,
      selectLikes(state, trait).map(({ label, average, count }) => [label, average, count]),
    ]),
  );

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
  expect(likesOf(stateOf([ardbeg, tried, oban], tastings))).toEqual({
    Region: [['Islay', 86.8, 4]],
    Cask: [
      ['Sherry', 86.8, 4],
      ['Bourbon', 82.4, 5],
    ],
    Peat: [['Heavy peat', 89, 3]],
    ABV: [['46–55%', 82.4, 5]],
    Age: [['NAS', 82.4, 5]],
  });
});

test('distilleries, bottlers and styles are one however spelled, and an unknown age is no NAS', () => {
  const bottles = [
    {
      name: 'A',
      distillery: 'Macallan',
      bottler: 'Gordon & MacPhail',
      style: 'single malt',
      ageYears: 18,
    },
    {
      name: 'B',
      distillery: 'Macallan',
      bottler: 'Gordon & MacPhail',
      style: 'single malt',
      ageYears: 15,
    },
    {
      name: 'C',
      distillery: 'The macallan',
      bottler: 'Gordon and Macphail',
      style: 'Single-Malt',
      ageYears: 20,
    },
    ...Array(3).fill({ name: 'Bunnahabhain 12' }),
  ].map((fields) => aBottle({ ...fields, abv: null, peatLevel: null }));
  const tastings = bottles.map((bottle, at) => aTasting(bottle, { rating: 90 - at }));
  expect(likesOf(stateOf(bottles, tastings))).toEqual({
    Age: [['15–20', 89, 3]],
    Distillery: [['Macallan', 89, 3]],
    Bottler: [['Gordon & MacPhail', 89, 3]],
    Style: [['Single malt', 89, 3]],
  });
});
