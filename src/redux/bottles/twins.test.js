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

test.each(['ageYears', 'vintage', 'bottler'])('another %s is another bottling', (field) => {
  const [a, b] = field === 'ageYears' ? [12, 15] : ['1995', '1996'];
  expect(areTwins({ ...glenlivet, [field]: a }, { ...glenlivet, [field]: b })).toBe(false);
});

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
