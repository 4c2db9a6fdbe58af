import { aBottle } from '../../../../test/records.js';
import { answers } from '../../../../test/rounds.js';
import { breakdownOf } from '../../features/blind/breakdown.js';
import { CASK_FAMILIES } from '../../whisky/casks.js';
import { ABV_BANDS, AGE_BANDS } from '../../whisky/label.js';
import { NO_ANSWERS } from './questions.js';
import { marksFor, scoreOf } from './score.js';

const truthOf = (fields) => ({ ...aBottle(fields), twinIds: [] });

const titlesOfRight = (bands, ...asked) =>
  rightOf(Object.keys(bands), ...asked).map((id) => bands[id]);

/** Which of the choices earn points against a bottle. */
const rightOf = (choices, field, question, fields) =>
  choices.filter((guess) => marksFor({ ...NO_ANSWERS, [field]: guess }, truthOf(fields))[question]);

test.each([
  [1, 'Under 46%'],
  [45.99, 'Under 46%'],
  [46, '46–55%'],
  [55, '46–55%'],
  [55.01, '55.1–60%'],
  [55.05, '55.1–60%'],
  [60, '55.1–60%'],
  [60.01, 'Over 60%'],
  [80, 'Over 60%'],
])('%d%% ABV is %s and nothing else', (abv, band) => {
  expect(titlesOfRight(ABV_BANDS, 'guessAbvBand', 'abv', { abv })).toEqual([band]);
});

test.each([
  [null, 'NAS'],
  [0, 'Under 10'],
  [9, 'Under 10'],
  [10, '10–14'],
  [14, '10–14'],
  [15, '15–20'],
  [20, '15–20'],
  [21, '21 and over'],
  [60, '21 and over'],
])('an age of %s is %s and nothing else', (ageYears, band) => {
  expect(titlesOfRight(AGE_BANDS, 'guessAgeBand', 'age', { ageYears })).toEqual([band]);
});

test.each([
  ['Oloroso butt', ['sherry']],
  ['Ex-bourbon, PX finish', ['bourbon', 'sherry']],
  ['Ruby port pipe', ['port']],
  ['Virgin oak', ['new oak']],
])('a cask of %s is right for %j', (caskType, families) => {
  expect(rightOf(CASK_FAMILIES, 'guessCask', 'cask', { caskType })).toEqual(families);
});

test.each([
  ['The Scottish Highlands', 'Highlands'],
  ['highland', 'Highlands'],
  ['Isle of Islay', 'Islay'],
  ['Speyside, Scotland', 'Speyside'],
  ['Éire', 'Ireland'],
  ['Orkney', 'Islands'],
  ['Isle of Skye', 'Islands'],
])('a region of %s means %s', (region, right) => {
  const choices = ['Highlands', 'Islands', 'Islay', 'Speyside', 'Ireland'];
  expect(rightOf(choices, 'guessRegion', 'region', { region })).toEqual([right]);
});

test('a bottle is right as itself or as its twin', () => {
  const truth = { ...aBottle({ id: 'poured' }), twinIds: ['spare'] };
  const pointsFor = (guessBottleId) => marksFor({ ...NO_ANSWERS, guessBottleId }, truth).bottle;
  expect(['poured', 'spare', 'other', null].map(pointsFor)).toEqual([2, 2, 0, 0]);
});

test('all of one glass and the region of another make 12 of 20, 60%', () => {
  const a = truthOf({ region: 'Islay', caskType: 'Ex-bourbon', abv: 46, ageYears: 10 });
  const b = truthOf({ region: 'Speyside', caskType: 'Oloroso', abv: 61.2 });
  const marks = [
    marksFor(answers('Islay', 'bourbon', 'from46', 'from10', a), a),
    marksFor(answers('Speyside', 'port', null, 'from15', a), b),
  ];
  expect(marks[1]).toEqual({ region: 2, cask: 0, abv: 0, age: 0, bottle: 0 });
  expect(scoreOf(marks.map((one) => ({ marks: one })))).toEqual({
    points: 12,
    most: 20,
    percent: 60,
  });
});

test.each([
  ['no region', { region: null }, ['region']],
  ['no cask', { caskType: null }, ['cask']],
  ['a cask of no family', { caskType: 'Refill hogshead' }, ['cask']],
  ['a guest’s dram without an age', { owned: false, ageYears: null }, ['age']],
  ['a guest’s dram with one', { owned: false, ageYears: 12 }, []],
  ['an owned bottle without an age', { ageYears: null }, []],
  ['an age that only the name gives', { name: 'Bunnahabhain 12' }, ['age']],
  ['no ABV', { abv: null }, ['abv']],
  ['none of the three', { owned: false, region: null, caskType: null }, ['region', 'cask', 'age']],
])('with %s, what is unknown earns nothing and lowers the maximum', (_, fields, unknown) => {
  const truth = truthOf({ region: 'Islay', caskType: 'Sherry', ...fields });
  const marks = marksFor(answers('Islay', 'sherry', 'from46', 'nas', truth), truth);
  expect(Object.keys(marks).filter((id) => marks[id] === null)).toEqual(unknown);
  expect(scoreOf([{ marks }]).most).toBe(10 - 2 * unknown.length);
});

test('the breakdown never shows an unknown age as NAS', () => {
  const ageOf = (fields) => {
    const truth = truthOf(fields);
    return breakdownOf({ ...NO_ANSWERS, truth, marks: marksFor(NO_ANSWERS, truth) }, new Map())[3]
      .truth;
  };
  expect([{}, { owned: false }, { ageYears: 1 }].map(ageOf)).toEqual(['NAS', 'unknown', '1 year']);
});
