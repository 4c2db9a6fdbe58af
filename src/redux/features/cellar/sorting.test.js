import { aBottle, aTasting, journalOf } from '../../../../test/records.js';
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
