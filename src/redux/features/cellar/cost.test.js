import { aBottle } from '../../../../test/records.js';
import { byCurrency, costPerDram, valueForMoney } from './cost.js';

test('a dram costs its share of the bottle, and never more than a whole sample', () => {
  const costs = [
    { price: 70, volumeMl: 700 },
    { price: 8, volumeMl: 20 },
    { price: 0 },
    { price: null },
    { price: 12, owned: false },
  ].map((fields) => costPerDram(aBottle(fields), 30));
  expect(costs).toEqual([3, 8, 0, null, null]);
});

test('value weighs the rating against the price of equal amounts', () => {
  expect(valueForMoney(aBottle({ price: 45, volumeMl: 1000 }), 90)).toBe(2);
  expect(valueForMoney(aBottle({ price: 45, volumeMl: 500 }), 90)).toBe(1);
  expect(valueForMoney(aBottle({ price: 45 }), undefined)).toBeNull();
  expect(valueForMoney(aBottle({ price: 0 }), 90)).toBeNull();
});

test('spellings of one currency are one, and a sign that several share joins none', () => {
  const spellings = ['£', '€', 'EUR', 'euro', 'gbp', '$', 'USD', 'US$', 'kr.', 'Kr', 'SEK', null];
  const bottles = spellings.map((currency) => aBottle({ price: 50, currency }));
  const groups = byCurrency([...bottles, aBottle({ price: null, currency: 'CHF' })]);
  expect(groups.map((group) => group.bottles.map(({ currency }) => currency))).toEqual([
    ['€', 'EUR', 'euro'],
    ['£', 'gbp'],
    ['USD', 'US$'],
    ['kr.', 'Kr'],
    ['$'],
    ['SEK'],
    [null],
  ]);
});
