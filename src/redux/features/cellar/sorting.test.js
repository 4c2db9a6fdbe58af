import { aBottle, aTasting, journalOf } from '../../../../test/records.js';
import { selectHeadingOf } from './headings.js';
import { selectSortedCellar } from './sorting.js';

const added = (year) => `${year}-01-01T12:00:00.000Z`;
const [a, b, c, d, empty] = [
  { name: 'A', abv: 40, levelPct: 60, createdAt: added(2021) },
  { name: 'B', abv: 57, ageYears: 10, levelPct: 9.5, createdAt: added(2020) },
  { name: 'C', abv: 46, ageYears: 18, status: 'sealed', createdAt: added(2023) },
  { name: 'D', abv: 46, levelPct: 60, createdAt: added(2022) },
  { name: '0', abv: 70, ageYears: 30, levelPct: 0, createdAt: added(2024) },
].map(aBottle);
const tastings = [
  aTasting(b, { rating: 0, date: '2025-05-01' }),
  aTasting(c, { rating: 99, date: '2023-01-01' }),
  aTasting(c, { rating: 61, date: '2024-01-01' }),
  aTasting(d, { rating: 85, date: '2022-01-01' }),
  aTasting(empty, { rating: 100, date: '2025-12-01' }),
];

test.each([
  ['name', 'ABCD0'],
  ['rating', 'DCBA0'],
  ['level', 'BADC0'],
  ['abv', 'BCDA0'],
  ['age', 'CBAD0'],
  ['lastTasted', 'BCDA0'],
  ['added', 'CDAB0'],
])('by %s the cellar reads %s, with the empty bottle last', (cellarSort, order) => {
  const bottles = [a, b, c, d, empty, aBottle({ owned: false })];
  const journal = journalOf({ bottles, tastings, settings: { cellarSort } });
  expect(selectSortedCellar({ journal }).map(({ name }) => name)).toEqual([...order]);
});

/** Each bottle's name under its heading. */
function headed(bottles, tastings, settings) {
  const state = { journal: journalOf({ bottles, tastings, settings }) };
  return selectSortedCellar(state).map(
    (bottle) => `${selectHeadingOf(state)(bottle)}: ${bottle.name}`,
  );
}

test.each([
  ['name', ['A: A', 'B: B', 'C: C', 'D: D']],
  ['rating', ['85 and over: D', '80 and over: C', 'Under 70: B', 'Not rated: A']],
  ['level', ['Running low: B', 'More than half: A', 'More than half: D', 'Sealed: C']],
  [
    'abv',
    ['110 proof and over: B', '92 proof and over: C', '92 proof and over: D', 'Under 92 proof: A'],
  ],
  ['age', ['15–20: C', '10–14: B', 'No age given: A', 'No age given: D']],
  ['lastTasted', ['May 2025: B', 'January 2024: C', 'January 2022: D', 'No dated note: A']],
])('the headings follow the sort by %s', (cellarSort, rows) => {
  const settings = { cellarSort, strengthUnit: 'proof' };
  expect(headed([a, b, c, d, empty], tastings, settings)).toEqual([...rows, 'Empty: 0']);
});

describe('money', () => {
  const priced = [
    { name: 'Dear', price: 120, currency: '€' },
    { name: 'Cheap', price: 30, currency: 'EUR' },
    { name: 'Mini', price: 10, currency: 'eur', volumeMl: 50 },
    { name: 'Yen', price: 9000, currency: 'JPY' },
    { name: 'Unpriced' },
  ].map(aBottle);
  const rated = priced.map((bottle) => aTasting(bottle));

  test('by value, a second bottle has the rating of its whisky, as in Best buys', () => {
    const second = aBottle({ name: 'Dear', price: 20, currency: '€' });
    const state = {
      journal: journalOf({
        bottles: [...priced, second],
        tastings: rated,
        settings: { cellarSort: 'value' },
      }),
    };
    expect(selectSortedCellar(state)[0]).toEqual(second);
  });

  test.each([
    ['price', ['Dear', 'Cheap', 'Mini'], 'No price'],
    ['value', ['Cheap', 'Dear', 'Mini'], 'Not rated, or no price paid'],
  ])('by %s, each currency has its own run', (cellarSort, euros, rest) => {
    expect(headed(priced, rated, { cellarSort })).toEqual([
      ...euros.map((name) => `Priced in EUR: ${name}`),
      'Priced in JPY: Yen',
      `${rest}: Unpriced`,
    ]);
  });
});
