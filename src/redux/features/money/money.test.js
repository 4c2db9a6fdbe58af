import { Device } from '../../../../test/device.js';
import { aBottle, after, aTasting, bottleDeleted, journalOf } from '../../../../test/records.js';
import { seeded } from '../../../../test/rounds.js';
import { pourAdded } from '../../records/kinds/pours.js';
import { selectBestBuys } from './bestBuys.js';
import { selectBuyAgain } from './buyAgain.js';
import { selectSpending } from './spending.js';

/** Bottles by their fields. A `rating` gives one a tasting. */
function stateOf(given, ...actions) {
  const bottles = given.map(({ rating, ...fields }) => aBottle({ name: fields.id, ...fields }));
  const tastings = given.flatMap(({ rating }, at) =>
    rating ? aTasting(bottles[at], { rating }) : [],
  );
  return { journal: after(journalOf({ bottles, tastings }), ...actions) };
}

const ids = (bottles) => bottles.map(({ id }) => id);
const figure = ({ amount, priced, unpriced }) => [amount, priced.length, unpriced.length];

test('without a price there is nothing to show', () => {
  expect(selectSpending(stateOf([{ id: 'a' }, { id: 'b', owned: false, price: 9 }]))).toEqual([]);
});

test('twins and samples are paid for one by one, and pours lower what the shelf cost', () => {
  const [euros, pounds] = selectSpending(
    stateOf(
      [
        { id: 'a', name: 'Oban', price: 70, currency: '€', levelPct: 50, boughtOn: '2025-12-31' },
        { id: 'b', name: 'Oban', price: 80, currency: 'EUR', levelPct: 0, boughtOn: '2026-01-01' },
        { id: 'sample', sample: true, price: 9.9, currency: 'eur', status: 'sealed' },
        { id: 'gift', sample: true },
        { id: 'unpriced', boughtOn: '2025-05-05' },
        { id: 'unpriced and gone', levelPct: 0 },
        { id: 'pounds', price: 45, currency: '£', status: 'sealed' },
        { id: 'mistake', price: 1000, currency: '€' },
      ],
      pourAdded({ bottleId: 'a', day: '2026-01-02', ml: 70 }),
      bottleDeleted({ bottle: { id: 'mistake' }, keepTastings: true }),
    ),
  );
  expect(figure(euros.spent)).toEqual([159.9, 3, 2]);
  expect(figure(euros.onShelf)).toEqual([70 * 0.4 + 9.9, 2, 1]);
  expect(euros.years.map((sum) => [sum.year, ...figure(sum)])).toEqual([
    ['2026', 80, 1, 0],
    ['2025', 70, 1, 1],
    ['', 9.9, 1, 1],
  ]);
  expect([pounds.currency, ...figure(pounds.spent)]).toEqual(['£', 45, 1, 2]);
});

test('a deleted bottle whose tastings are kept was still paid for, also once it is erased', () => {
  const bought = { price: 70, currency: '€', boughtOn: '2025-12-31', rating: 90 };
  const { journal } = stateOf(
    [
      { id: 'drunk', ...bought },
      { id: 'mistake', ...bought },
    ],
    bottleDeleted({ bottle: { id: 'drunk' }, keepTastings: true }),
    bottleDeleted({ bottle: { id: 'mistake' }, keepTastings: false }),
  );
  const erased = new Device(journal);
  erased.emptyRecentlyDeleted();
  for (const state of [{ journal }, erased.state]) {
    const [{ currency, spent, years, onShelf }] = selectSpending(state);
    expect([currency, ...figure(spent), years[0].year]).toEqual(['€', 70, 1, 0, '2025']);
    expect(figure(onShelf)).toEqual([0, 0, 0]);
    expect(selectBestBuys(state, spent.priced)).toEqual([]);
  }
});

test.each([1, 2, 3])('every figure of a mixed cellar equals its sum in cents (seed %i)', (seed) => {
  const random = seeded(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const SPELLED = { EUR: ['€', 'EUR', 'Euro'], GBP: ['£', 'gbp'], $: ['$'], '': [null] };
  const rows = Array.from({ length: 150 }, () => ({
    code: pick(Object.keys(SPELLED)),
    cents: pick([null, 0, ...Array(4).fill(Math.floor(random() * 30000))]),
    year: pick(['', '2024', '2025']),
    level: pick([0, 25, 50, 100]),
    sample: random() < 0.15,
  }));
  const state = stateOf(
    rows.map(({ code, cents, year, level, sample }, at) => ({
      id: `b${at}`,
      name: pick(['Oban 14', 'Ledaig 10', 'Arran 10']),
      price: cents && cents / 100,
      currency: pick(SPELLED[code]),
      boughtOn: year ? `${year}-06-01` : null,
      levelPct: level,
      sample,
    })),
  );

  const spending = selectSpending(state);
  expect(spending.map(({ key }) => key).sort()).toEqual(Object.keys(SPELLED).sort());
  for (const { key, spent, onShelf, years } of spending) {
    function check(sum, counted, share = () => 1) {
      const priced = counted.filter(({ code, cents }) => code === key && cents !== null);
      const cents = priced.reduce((total, row) => total + row.cents * share(row), 0);
      expect(Math.abs(100 * sum.amount - cents)).toBeLessThan(0.501);
      expect(sum.priced).toHaveLength(priced.length);
      const unpriced = counted.filter((row) => row.cents === null && !row.sample);
      expect(sum.unpriced).toHaveLength(unpriced.length);
    }
    check(spent, rows);
    check(
      onShelf,
      rows.filter(({ level }) => level > 0),
      ({ level }) => level / 100,
    );
    expect(years.map(({ year }) => year)).toEqual(['2025', '2024', '']);
    for (const sum of years)
      check(
        sum,
        rows.filter(({ year }) => year === sum.year),
      );
  }
});

test('best buys are good whiskies for their price, each once and in one currency', () => {
  const state = stateOf(
    [
      { id: 'cheap and bad', price: 10, rating: 60 },
      { id: 'dear twin', name: 'Oban', price: 60, rating: 90 },
      { id: 'untasted twin', name: 'Oban', price: 30 },
      { id: 'litre', price: 50, volumeMl: 1000, rating: 89 },
      { id: 'third', price: 70, rating: 95 },
      { id: 'fourth', price: 200, rating: 96 },
      { id: 'gift', price: 0, rating: 95 },
      { id: 'sample', price: 0.5, volumeMl: 50, sample: true, rating: 95 },
      { id: 'unrated', price: 5 },
      { id: 'pounds', price: 1, currency: '£', rating: 90 },
    ].map((fields) => ({ currency: '€', ...fields })),
  );
  const buys = selectBestBuys(state, selectSpending(state)[0].spent.priced);
  expect(buys.map(({ bottle, rating }) => [bottle.id, rating])).toEqual([
    ['untasted twin', 90],
    ['litre', 89],
    ['third', 95],
  ]);
});

describe('Buy again', () => {
  const loved = { favorite: true, levelPct: 0 };

  test('keeps a favorite once it is empty, unless another bottle of it will last', () => {
    const state = stateOf([
      { id: 'empty', ...loved },
      { id: 'low', ...loved, levelPct: 19 },
      { id: 'plenty', ...loved, levelPct: 20 },
      { id: 'not loved', levelPct: 0 },
      { id: 'a sample', ...loved, sample: true },
      ...Object.entries({
        'has a spare': { status: 'sealed' },
        'opened the spare': { levelPct: 90 },
        'has only a sample': { status: 'sealed', sample: true },
        'was tried too': { owned: false },
        'finished twice': loved,
      }).flatMap(([name, twin]) => [
        { id: name, ...loved },
        { id: `${name} twin`, name, ...twin },
      ]),
    ]);
    expect(ids(selectBuyAgain(state))).toEqual([
      'low',
      'empty',
      'finished twice',
      'has only a sample',
      'was tried too',
    ]);
  });

  const emptied = (ratings) =>
    stateOf(ratings.map((rating, at) => ({ id: `${rating} no. ${at}`, rating, levelPct: 0 })));
  test.each([
    ['90 or more, while few are rated', [89, 90, 93], [93, 90]],
    ['a strict rater’s best quarter', [70, 72, 74, 76, 78, 80, 82, 84], [84, 82]],
    ['a generous rater’s best quarter', [90, 91, 92, 93, 94, 95, 96, 97], [97, 96]],
    ['none, if all are rated alike', Array(8).fill(85), []],
  ])('takes as top-rated %s', (_, ratings, listed) => {
    expect(ids(selectBuyAgain(emptied(ratings))).map((id) => parseInt(id, 10))).toEqual(listed);
  });
});
