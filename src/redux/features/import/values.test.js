import Papa from 'papaparse';
import { imported } from '../../../../test/importing.js';

/** A sheet with one row for each of these cells, beside a name and any fixed cells. */
const sheet = (header, cells, fixed = { ABV: 46 }) =>
  Papa.unparse(cells.map((cell, at) => ({ Name: `Cask no ${at}`, ...fixed, [header]: cell })));

const valuesOf = (records, field) => records.map((record) => record[field]);

test.each([
  [
    'ABV',
    ['46%', '46,3 % vol', '5.71E+01', '４３', '100 proof', '57.142857'],
    [46, 46.3, 57.1, 43, 50, 57.14],
  ],
  ['Alcohol', ['0.46', '0,571'], [46, 57.1]],
  ['Proof', ['126.4', '90'], [63.2, 45]],
  ['Strength (proof)', ['101'], [50.5]],
  ['Strength', ['70 UK proof'], [40]],
])('%s of %j is an ABV of %j', async (header, cells, right) => {
  expect(valuesOf((await imported(sheet(header, cells, {}))).bottles, 'abv')).toEqual(right);
});

test.each([
  [
    'Size',
    ['750 mL bottle', '70cl', '0,7 l', '1,000', '700'],
    'volumeMl',
    [750, 700, 700, 1000, 700],
  ],
  ['Size', ['70', '100', '5'], 'volumeMl', [700, 1000, 50]],
  ['Volume', ['0.7', '1'], 'volumeMl', [700, 1000]],
  ['Size (ml)', ['50'], 'volumeMl', [50]],
  ['Level', ['75%', '3/4', '½', 'half', '350 ml', '62.5'], 'levelPct', [75, 75, 50, 50, 50, 62.5]],
  ['Fill level', ['0.25', '1', '0'], 'levelPct', [25, 100, 0]],
  ['Left (ml)', ['175'], 'levelPct', [25]],
  ['Left', ['full', 'Unopened', '10', 'Empty'], 'status', ['sealed', 'sealed', 'open', 'empty']],
  ['Opened?', ['Yes', 'no'], 'status', ['open', 'sealed']],
  ['Age', ['12 years', 'NAS', 'N/A', '18yo', '10.0'], 'ageYears', [12, null, null, 18, 10]],
  ['Price', ['1.250,50\xa0€', '$45', 'CHF 1’200'], 'price', [1250.5, 45, 1200]],
  ['Price (GBP)', ['45', '€50'], 'currency', ['GBP', '€']],
  ['Peat', ['unpeated', 'Heavy', 'yes', ''], 'peatLevel', [0, 4, null, null]],
  ['Peat', ['2', '35'], 'peatLevel', [null, null]],
  ['Type', ['Rum', 'Cognac', 'Single malt'], 'spiritType', ['rum', 'brandy', 'whisky']],
  ['Type', ['Rum', 'Cognac', 'Bourbon'], 'style', [null, 'Cognac', 'Bourbon']],
  ['Type', ['Bourbon', 'Islay'], 'region', [null, 'Islay']],
  ['Style', ['Reposado'], 'spiritType', ['agave']],
  ['Batch', ['23B', '007'], 'batch', ['23B', '007']],
  ['Sample?', ['yes', 'no'], 'sample', [true, false]],
  ['Gift from', ['Anna'], 'cameFrom', ['Anna']],
  ['Remaining', ['350', '70', '700'], 'levelPct', [50, 10, 100]],
  ['Remaining %', ['70', '350'], 'levelPct', [70, 100]],
  ['Qty', ['2', '0', '', 'x1'], 'status', ['sealed', 'sealed', 'empty', 'sealed', 'sealed']],
  ['Favourite', ['x', 'FALSE'], 'favorite', [true, false]],
  ['Finish', ['PX'], 'notes', ['Finish: PX']],
])('%s of %j gives a %s of %j', async (header, cells, field, right) => {
  expect(valuesOf((await imported(sheet(header, cells))).bottles, field)).toEqual(right);
});

test.each(
  `2024-03-04|2024/3/4|2024-03-04 20:15:00|2024-03-04T20:15:00Z|20240304|4.3.2024|04/03/24|4-3-2024|4 Mar 2024|4th March 2024|04-Mar-24|March 4, 2024|Monday, March 4th 2024|4. März 2024|45355|4/3/2024 8:15 PM`.split(
    '|',
  ),
)('%s is 4 March 2024', async (cell) => {
  expect((await imported(sheet('Bought', [cell]))).bottles[0].boughtOn).toBe('2024-03-04');
});

test('a year of two digits is never in the future', async () => {
  expect((await imported(sheet('Bought', ['1.1.75']))).bottles[0].boughtOn).toBe('1975-01-01');
});

test.each([
  ['Age', '70'],
  ['Bought', '31.02.2024'],
  ['Bought', '2999-01-01'],
  ['Opened', 'last Christmas'],
  ['Size', 'magnum'],
  ['Quantity', '246'],
  ['Price', '9'.repeat(5000)],
  ['Level', '900 ml'],
  ['Price', 'a gift'],
  ['Status', 'lent to Sam'],
  ['Rating', 'B+'],
  ['Region', 'far '.repeat(40).trim()],
])('%s of %s goes into the notes, and the preview says so', async (header, cell) => {
  const { bottles, tastings, notices } = await imported(sheet(header, [cell]));
  expect(bottles[0].notes).toBe(`${header}: ${cell}`);
  expect(tastings).toEqual([]);
  expect(notices).toEqual([{ text: expect.stringContaining(header), example: cell, rows: [2] }]);
});

test('what contradicts the status or the currency is kept', async () => {
  const { bottles } = await imported(
    'Name,ABV,Status,Level,Opened,Price,Currency\nOban,43,sealed,50,2020-01-02,$5,EUR',
  );
  expect(bottles[0]).toMatchObject({ status: 'sealed', levelPct: 100, openedAt: null });
  expect(bottles[0].notes).toBe('Level: 50\nOpened: 2 Jan 2020\nCurrency: EUR');
});

test('a name that is too long is cut and kept, and a note that is too long is refused', async () => {
  const name = 'Glen '.repeat(30).trim();
  const { bottles, leftOut } = await imported(`Name,Notes\n${name},\nOban,${'x'.repeat(20001)}`);
  expect(bottles).toMatchObject([{ name: `${name.slice(0, 119)}…`, notes: `Name: ${name}` }]);
  expect(leftOut).toMatchObject([{ row: 3, reason: expect.stringContaining('20,000') }]);
});

test.each([
  ['Distillery,Expression\nArdbeg,Uigeadail', 'Ardbeg Uigeadail'],
  ['Distillery,Name\nGlenlivet,12 years', 'Glenlivet 12 years'],
  ['Distillery,Age\nGlenfarclas,15', 'Glenfarclas 15'],
  ['Brand,Name\nOban,Oban Little Bay', 'Oban Little Bay'],
])('%j is named %s', async (text, name) => {
  expect((await imported(text)).bottles[0].name).toBe(name);
});

test.each([
  ['Name,Brand\nOban 14,Oban\nJura 10,Jura\nBaker’s,Jim Beam', 'Baker’s', 'Brand: Jim Beam'],
  ['Name,Brand\nOban 14,Oban\nJura 10,Jura\n12 years,Aberlour', 'Aberlour 12 years', ''],
  ['Name,Brand\nOban 14,Oban\nTen,Jura\nUigeadail,Ardbeg', 'Ardbeg Uigeadail', ''],
  ['Brand,Name\nOban,Oban 14\nJura,Jura 10\nArdbeg,Uigeadail', 'Ardbeg Uigeadail', ''],
])('a brand goes before a name unless the names are whole: %j', async (text, name, notes) => {
  const { bottles } = await imported(text);
  expect([bottles[0], bottles[2]]).toMatchObject([
    { name: 'Oban 14', notes: '' },
    { name, notes },
  ]);
});

test('whole names that are alike stay apart under different brands', async () => {
  const rows = ['Oban 14,Oban', 'Jura 10,Jura', 'Arran 10,Arran', 'Rye,Bulleit', 'Rye,Sazerac'];
  const { bottles } = await imported(`Name,Brand\n${rows.join('\n')}`, {
    answers: { holds: 'tried' },
  });
  expect(bottles.slice(3).map(({ notes }) => notes)).toEqual(['Brand: Bulleit', 'Brand: Sazerac']);
});

describe('questions', () => {
  test.each([
    ['Date', ['3/4/2019', '25/4/2019'], { dateOrder: 'day' }],
    ['Date', ['3/4/2019', '4/25/2019'], { dateOrder: 'month' }],
    ['Date', ['4/25/2019', '2019-03-04', '5/5/2019'], {}],
    ['Rating', ['3', '4.5'], { scale: '5' }],
    ['Rating', ['3', '7', '8', '9', '85'], { scale: '10' }],
    ['Rating', ['3', '4', '5', '4.5', '8'], { scale: '10' }],
    ['Rating', ['16', '17.5', '0', '9'], { scale: '20' }],
    ['Left', ['350', '50'], { levelUnit: 'ml' }],
    ['Rating', ['85', '4/5', '0'], {}],
    ['Rating (1-5)', ['3'], {}],
    ['Size', ['70', '75'], { sizeUnit: 'cl' }],
    ['Size', ['700', '750', ''], { size: '700' }],
    ['Size', ['750', ''], { size: '750' }],
    ['Status', ['open'], { level: '50' }],
    ['Status', [''], { status: 'sealed' }],
  ])('%s of %j asks %j', async (header, cells, right) => {
    const fixed = { ABV: 46, Size: 700, Status: 'sealed' };
    expect((await imported(sheet(header, cells, fixed))).asked).toEqual({
      holds: 'owned',
      ...right,
    });
  });

  test('the answers decide, and an open bottle gets no day or peat', async () => {
    const { bottles, tastings } = await imported(
      'Name,ABV,Size,Bought,Rating\nOban,43,50,3/4/2019,4',
      { answers: { sizeUnit: 'ml', dateOrder: 'month', scale: '10', status: 'open', level: '25' } },
    );
    expect(bottles).toMatchObject([
      { volumeMl: 50, boughtOn: '2019-03-04', levelPct: 25, openedAt: null, peatLevel: null },
    ]);
    expect(tastings).toMatchObject([{ rating: 40, date: null }]);
  });

  test('a dram keeps its size and an odd ABV in its notes', async () => {
    const { bottles } = await imported('Name,ABV,Size\nOban,high,3cl', {
      answers: { holds: 'tried' },
    });
    expect(bottles).toMatchObject([{ owned: false, volumeMl: 700, notes: 'ABV: high\nSize: 3cl' }]);
  });
});

test('a rating may say its own scale, and 0 is none, and no day is invented', async () => {
  const cells = ['4/5', '8,5 / 10', '★★★☆☆', '4.5 stars', '88 pts', '0', '17 out of 20'];
  const { tastings, said } = await imported(sheet('Rating', cells), { answers: { scale: '100' } });
  expect(valuesOf(tastings, 'rating')).toEqual([80, 85, 60, 90, 88, 85]);
  expect(tastings[0].date).toBeNull();
  expect(said).toContain('in no year');
});

test('a column can be switched off, or take the field of another', async () => {
  const { bottles } = await imported('Name,Code,Secret\nOban,Little Bay,x', {
    columns: [
      [2, 'skip'],
      [1, 'name'],
    ],
  });
  expect(bottles).toMatchObject([{ name: 'Little Bay', notes: 'Name: Oban' }]);
});

test.each([
  ['Glenfarclas 15', '', 15],
  ['Lagavulin Sixteen', 'N/A', 16],
  ['Glenfarclas 105', '', null],
  ['Glenfarclas 15', 'NAS', null],
  ['Glenfarclas 15', '16', 16],
  ['Mortlach 75 years', '', null],
])('a bottle of %s with an age of %j is %j years old', async (Name, Age, right) => {
  const { bottles, said } = await imported(Papa.unparse([{ Name, Age, ABV: 46 }]));
  expect(bottles[0].ageYears).toBe(right);
  expect(said.includes('the one in its name')).toBe(right !== null && right !== Number(Age));
});
