import { imported } from '../../../../test/importing.js';
import { journalOf } from '../../../../test/records.js';
import { areTwins } from '../../whisky/twins.js';

const names = (records) => records.map(({ name }) => name);

test.each([
  ['Date of purchase', '2024-03-04', 'boughtOn'],
  ['acquisition_date', '2024-03-04', 'boughtOn'],
  ['Purchase price (each)', '45', 'price'],
  ['Price per oz', '2', 'extra'],
  ['MSRP', '45', 'extra'],
  ['Purchase location', 'Corner shop', 'extra'],
  ['When I opened it', '2024-03-04', 'openedAt'],
  ['Alcohol percentage', '46', 'abv'],
  ['Cask strength?', 'yes', 'extra'],
  ['Strength', '114.2', 'proof'],
  ['Proof', '46', 'abv'],
  ['Year', '12', 'ageYears'],
  ['Year', '1997', 'vintage'],
  ['Age', '1997', 'vintage'],
  ['Release year', '2021', 'extra'],
  ['Cask', '7741', 'barrel'],
  ['Barrel #', '12', 'barrel'],
  ['Cask', 'Oloroso 2nd fill', 'caskType'],
  ['Distillery region', 'Islay', 'region'],
  ['Location', 'Speyside', 'region'],
  ['Notes on the nose', 'tar', 'nose'],
  ['Nose score', '22', 'extra'],
  ['Average rating', '86', 'extra'],
  ['Bottles', '246', 'extra'],
  ['Bottle', '12', 'extra'],
  ['Päivä', '4.3.2024', 'date'],
  ['Bottled', '4.3.2024', 'extra'],
])('“%s” with %s in it is taken for %s', async (header, value, field) => {
  const { columns } = await imported(`Name;${header}\nOban 14;${value}`);
  expect(columns.map((column) => column.field)).toEqual(['name', field]);
});

test.each(['Rating,My rating', 'Community score,Score', 'Avg score,Personal score'])(
  'of %s, the second is the user’s',
  async (headers) => {
    expect((await imported(`Name,${headers}\nOban,80,90`)).tastings).toMatchObject([
      { rating: 90 },
    ]);
  },
);

test('worded headers give full names, facts, ratings out of 20, and no day or rating for a gap', async () => {
  const { bottles, tastings } = await imported(
    'the_distillery,the_bottling,the_years,abv_given,score_given,day drunk (roughly)\n' +
      'Glencadam,15,15,0.46,17.5,2021-05-02\nKilchoman,Sanaig,,0.46,0,2022-09-01\nOban,14,14,0.43,15,',
  );
  expect(bottles).toMatchObject([
    { name: 'Glencadam 15', distillery: 'Glencadam', ageYears: 15, abv: 46, owned: false },
    { name: 'Kilchoman Sanaig', distillery: 'Kilchoman' },
    { name: 'Oban 14' },
  ]);
  expect(tastings).toMatchObject([
    { rating: 88, date: '2021-05-02' },
    { rating: 75, date: null },
  ]);
});

describe('the name', () => {
  test.each([
    ['Distillery,Name\nBuffalo Trace,Stagg\nBuffalo Trace,Eagle Rare', ['Stagg', 'Eagle Rare']],
    [
      'Distillery,Name\nArdbeg,Uigeadail\nArdbeg,10\n,17',
      ['Ardbeg Uigeadail', 'Ardbeg 10', 'Ardbeg 17'],
    ],
    ['Whisky,Edition\nArdbeg,Uigeadail\nArdbeg,An Oa', ['Ardbeg Uigeadail', 'Ardbeg An Oa']],
    ['Distillery,Postcode\nArdbeg,PA42 7EB\nOban,PA34 5NH', ['Ardbeg', 'Oban']],
    ['Hylly,Nimi\nylin,Oban 14\nylin,Jura 10', ['Oban 14', 'Jura 10']],
  ])('in %j is %j', async (text, right) => {
    expect(names((await imported(text)).bottles)).toEqual(right);
  });

  test('is asked for where no header tells, and the answer decides', async () => {
    const text = 'Distillery,Flaska,Score\nArdbeg,Uigeadail,90\nArdbeg,An Oa,85';
    const { asked, bottles } = await imported(text);
    expect([asked.nameColumn, names(bottles)]).toEqual([
      'Flaska',
      ['Ardbeg Uigeadail', 'Ardbeg An Oa'],
    ]);
    expect(names((await imported(text, { answers: { nameColumn: '' } })).bottles)).toEqual([
      'Ardbeg',
    ]);
  });

  test('keeps rows apart that differ in a column that might be a part of it', async () => {
    const log = (header) =>
      imported(
        `Date,Name,${header},Score\n2020-01-01,Oban 14,Spring,85\n2020-02-01,Oban 14,Winter,80`,
      );
    expect((await log('Release')).bottles).toHaveLength(2);
    expect((await log('Mood')).bottles).toHaveLength(1);
  });
});

test.each([
  ['Name,ABV\nOban 14,43', 'owned'],
  ['Name,Price\nOban 14,60', 'owned'],
  ['Name,Price,Rating\nOban 14,60,85', 'tried'],
  ['Name\nOban 14 43%\nJura 10 70cl', 'owned'],
  ['Name\nOban 14 43%\nJura 10\nArran 10', 'tried'],
  ['Name,ABV,Date,Rating\nOban 14,43,2020-01-01,85', 'tried'],
  ['Name,Date,Rating,Level\nOban 14,2020-01-01,85,50', 'owned'],
])('%j holds what is %s', async (text, holds) => {
  expect((await imported(text)).asked.holds).toBe(holds);
});

test('no bottle is refused for a gap, and its size is the one in its name or the usual one', async () => {
  const journal = journalOf();
  const { bottles } = await imported('name,price\nJura 10 70cl,32\nPowers 1L,35\nArran 10 46%,41', {
    journal: { ...journal, settings: { ...journal.settings, bottleMl: 750 } },
  });
  expect(bottles.map(({ owned, abv, volumeMl }) => [owned, abv, volumeMl])).toEqual([
    [true, null, 700],
    [true, null, 1000],
    [true, 46, 750],
  ]);
});

test('a quantity makes that many bottles with one tasting, and barrels are no twins', async () => {
  const { bottles, tastings } = await imported(
    'Name,Proof,Batch,Barrel,Qty,Status,Rating\n' +
      'Booker’s,126,24-02,,3,open,91\nBlanton’s,93,,412,1,,\nBlanton’s,93,B,977,0,,',
  );
  expect(bottles.map(({ status, batch }) => `${status} ${batch}`)).toEqual([
    'open 24-02',
    'sealed 24-02',
    'sealed 24-02',
    'sealed 412',
    'empty B, barrel 977',
  ]);
  expect(tastings).toMatchObject([{ bottleId: bottles[0].id }]);
  expect(areTwins(bottles[3], bottles[4])).toBe(false);
});

test('a name tells the spirit where no column does', async () => {
  const { bottles } = await imported('Name\nHampden 8 Jamaican Rum\nBalvenie 14 Rum Cask');
  expect(bottles.map(({ spiritType }) => spiritType)).toEqual(['rum', 'whisky']);
});

test('"Where" is the shelf in a list of stock, and the place in a log', async () => {
  const { bottles } = await imported('Name,ABV,Status,Where\nOban 14,43,open,Garage');
  expect(bottles).toMatchObject([{ location: 'Garage', notes: '' }]);
  const { tastings } = await imported('Name,Date,Rating,Where\nOban 14,2024-03-04,88,Pub');
  expect(tastings).toMatchObject([{ place: 'Pub' }]);
});
