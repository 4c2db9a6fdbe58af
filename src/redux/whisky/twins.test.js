import { aBottle } from '../../../test/records.js';
import { areTwins, twinFinder, twinsOf } from './twins.js';

const glenlivet = aBottle({ name: 'The Glenlivet 12yo', abv: 40, distillery: 'Glenlivet' });

test.each([
  [{ name: 'glenlivet 12' }, true],
  [{ name: 'Glenlivet 12 Year Old', distillery: 'The Glenlivet' }, true],
  [{ abv: null, distillery: null, owned: false }, true],
  [{ status: 'empty', volumeMl: 1000, bottler: 'Chivas' }, true],
  [{ name: 'Glenlivet 15' }, false],
  [{ abv: 43 }, false],
  [{ distillery: 'Tomintoul' }, false],
])('%j makes a twin: %s', (fields, twins) => {
  const other = { ...glenlivet, id: 'other', ...fields };
  expect([areTwins(glenlivet, other), areTwins(other, glenlivet)]).toEqual([twins, twins]);
});

test.each([
  ['Ardbeg Ten', 'Ardbeg 10', true],
  ['Lagavulin 16', 'Lagavulin 16 Year Old', true],
  ['Glenfiddich Twenty-One', 'Glenfiddich aged 21 years', true],
  ['Ardbeg 10 46% 70cl', 'Ardbeg 10', true],
  ['Ardbeg 10 (46,0 % vol, 0.7 l)', 'ARDBEG TEN 1L', true],
  ['Wild Turkey Rare Breed 116.8 proof', 'Wild Turkey Rare Breed', true],
  ['Laphroaig 10 40%', 'Laphroaig 10 43%', false],
  ['Octomore 10.1', 'Octomore 101', false],
  ['Ardbeg Ten', 'Ardbeg 19', false],
])('%s is %s: %s', (a, b, twins) => {
  expect(areTwins({ name: a }, { name: b })).toBe(twins);
});

test('a strength in a name must agree with the other’s ABV', () => {
  const named = { name: 'Laphroaig 10 43%' };
  expect([40, 43].map((abv) => areTwins(named, { name: 'Laphroaig 10', abv }))).toEqual([
    false,
    true,
  ]);
});

test.each(['ageYears', 'vintage', 'bottler', 'batch'])(
  'another %s is another bottling',
  (field) => {
    const [a, b] = field === 'ageYears' ? [12, 15] : ['1995', '1996'];
    expect(areTwins({ ...glenlivet, [field]: a }, { ...glenlivet, [field]: b })).toBe(false);
  },
);

test('names without letters are told apart', () => {
  expect(areTwins(aBottle({ name: '???' }), aBottle({ name: '!!!' }))).toBe(false);
});

test('a bottle’s twins are the others of its bottling', () => {
  const spare = aBottle({ name: 'Glenlivet 12', abv: 40 });
  const all = [glenlivet, aBottle({ name: 'Glenlivet 12', abv: 43 }), spare, aBottle()];
  expect(twinsOf(glenlivet, all)).toEqual([spare]);
  expect(all.map(twinFinder(all))).toEqual([[spare], [], [glenlivet], []]);
});

test('an age that is left out and one that is null tell no twins apart', () => {
  expect(areTwins({ name: 'Oban' }, { name: 'Oban', ageYears: null })).toBe(true);
});
