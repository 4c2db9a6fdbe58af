import * as fc from 'fast-check';
import { imported } from '../../../../test/importing.js';
import { aBottle, aRecord, aTasting, journalOf, shown } from '../../../../test/records.js';
import { NEVER_STAMPED } from '../../common/dates.js';
import { MEASURES } from '../../common/volume.js';
import { journalReducer } from '../../records/journal/reducer.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { GLASSWARE } from '../../records/kinds/tastings.js';
import { SPIRIT_TYPES } from '../../whisky/label.js';
import { journalToCsv } from '../export/csv.js';

async function exported(journal) {
  const [tastings, bottles] = await journalToCsv(journal);
  return { tastings: tastings.text, bottles: bottles.text };
}

/** A file's level is a reading as of its row's last change. */
const asRead = (bottle) => ({
  ...bottle,
  levelAt: bottle.updatedAt === NEVER_STAMPED ? null : bottle.updatedAt,
});

const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const PIECES = [...`'"=+-@,; \t\r\n\xa0aé崎🥃`, 'e\u0301', 'N/A', ', "', '\r\n', '1e3'];
const text = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 12 });
const filled = text.filter(Boolean);
const number = (min, max) => fc.double({ min, max, noNaN: true });
const moment = fc.date({ min: new Date(1e12), max: new Date(4e12), noInvalidDate: true });
const day = moment.map((date) => date.toISOString().slice(0, 10));
const stamp = fc.oneof(
  moment.map((date) => date.toISOString()),
  fc.constant(NEVER_STAMPED),
);
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const photoName = orNull(fc.constant('here.jpg'));

const stock = fc.oneof(
  record({ owned: fc.constant(false), abv: orNull(number(1, 80)) }),
  record({
    owned: fc.constant(true),
    abv: orNull(number(1, 80)),
    volumeMl: number(5, 30000),
    levelPct: fc.oneof(number(0, 100), fc.constantFrom(0, 100)),
    openedAt: orNull(day),
  }).map((owned) => {
    const isSealed = owned.levelPct === 100 && !owned.openedAt;
    return { ...owned, status: isSealed ? 'sealed' : owned.levelPct ? 'open' : 'empty' };
  }),
);
const label = record({
  name: filled,
  ...Object.fromEntries(
    'distillery region caskType bottler vintage currency location style batch'
      .split(' ')
      .map((field) => [field, orNull(filled)]),
  ),
  spiritType: fc.constantFrom(...SPIRIT_TYPES),
  ageYears: orNull(fc.nat(60)),
  peatLevel: orNull(fc.nat(4)),
  favorite: fc.boolean(),
  keepSealed: fc.boolean(),
  sample: fc.boolean(),
  // At the end of a row, a carriage return can't be told from the line's own.
  cameFrom: orNull(filled.filter((value) => !value.endsWith('\r'))),
  notes: text,
  photoName,
  price: orNull(fc.nat(1e8).map((cents) => cents / 100)),
  boughtOn: orNull(day),
  createdAt: stamp,
  updatedAt: stamp,
});
const note = record({
  ...Object.fromEntries(
    'color nose palate finish comment'.split(' ').map((field) => [field, text]),
  ),
  bottleNameSnapshot: filled,
  date: orNull(day),
  rating: fc.nat(100),
  place: orNull(filled),
  wheel: fc.array(fc.nat(5), { minLength: 12, maxLength: 12 }),
  glassware: orNull(fc.constantFrom(...GLASSWARE)),
  waterMl: number(0, 500),
  waterMeasure: orNull(fc.constantFrom(...MEASURES)),
  photoName,
  flightId: orNull(fc.constant('-f_1')),
  blind: fc.boolean(),
  updatedAt: stamp,
});
const journals = fc
  .array(fc.tuple(label, stock, fc.array(note, { minLength: 1, maxLength: 2 }), fc.boolean()), {
    minLength: 1,
    maxLength: 4,
  })
  .map((all) => {
    const [bottles, tastings] = [[], []];
    for (const [fields, state, notes, isDeleted] of all) {
      const bottle = aRecord('bottles', { ...fields, ...state });
      if (!isDeleted || bottles.length === 0) bottles.push(bottle);
      tastings.push(...notes.map((one) => aTasting(bottle, one)));
    }
    return journalOf({ bottles, tastings });
  });

test('any journal comes back unchanged, from both files at once or in either order', async () => {
  await fc.assert(
    fc.asyncProperty(journals, async (original) => {
      const { bottles, tastings } = await exported(original);
      for (const picks of [[[tastings, bottles]], [bottles, tastings], [tastings, bottles]]) {
        let journal = journalOf();
        for (const pick of picks)
          ({ journal } = await imported(pick, { journal, photos: ['here.jpg'] }));
        expect(journal).toEqual({ ...original, bottles: shown(original).bottles.map(asRead) });
        expect((await imported([bottles, tastings], { journal })).journal).toBe(journal);
      }
    }),
    { seed: 1823, numRuns: 100 },
  );
}, 60000);

test('the files of 0.1.0 come back, with their links', async () => {
  const { journal } = await imported([
    '\ufeffid,bottleId,bottleNameSnapshot,date,rating,color,nose,palate,finish,glassware,waterMl,flightId,fruity,floral,sweet,spicy,woody,smoky,peaty,nutty,malty,vanilla,citrus,briny\r\n' +
      't1,b1,Obna,2025-06-14,85,gold,"\'-ish, pear",,,copita,0.15,,1,0,0,0,0,2,0,0,0,0,0,5\r\n' +
      't2,,Brora,2025-01-01,93,,,,,,0,,0,0,0,0,0,0,0,0,0,0,0,0\r\n',
    '\ufeffid,name,distillery,spiritType,region,caskType,ageYears,abv,volumeMl,levelPct,status,peatLevel,openedAt,favorite,notes,createdAt,updatedAt\r\n' +
      'b1,Oban,,whisky,Highland,,14,43,700,45,open,0,2025-03-01,true,"a\r\nb",2025-03-01T18:00:00.000Z,2025-04-01T18:00:00.000Z\r\n',
  ]);
  const label = { id: 'b1', name: 'Oban', region: 'Highland', ageYears: 14, abv: 43 };
  const updatedAt = '2025-04-01T18:00:00.000Z';
  expect(journal.bottles).toEqual([
    asRead(aBottle({ ...label, levelPct: 45, favorite: true, notes: 'a\r\nb', updatedAt })),
  ]);
  expect(journal.tastings).toMatchObject([
    {
      id: 't1',
      bottleId: 'b1',
      nose: '-ish, pear',
      wheel: [1, 0, 0, 0, 0, 2, 0, 0, 0, 0, 0, 5],
    },
    { id: 't2', bottleId: null, bottleNameSnapshot: 'Brora', updatedAt: NEVER_STAMPED },
  ]);
});

test('a photo that is not on this device is dropped, and the preview says so', async () => {
  const files = await exported(journalOf({ bottles: [aBottle({ photoName: 'gone.jpg' })] }));
  const { bottles, said } = await imported(files.bottles, { photos: ['other.jpg'] });
  expect(bottles[0].photoName).toBeNull();
  expect(said).toContain('carries no photos');
});

test('a record that was edited since the export stays as it is', async () => {
  const first = journalOf({ bottles: [aBottle({ id: 'b1' })] });
  const journal = journalReducer(first, bottleEdited('b1', { name: 'Renamed' }));
  expect((await imported((await exported(first)).bottles, { journal })).journal).toBe(journal);
});

test("a spreadsheet's edits count: a new level, a copied row, a time zone", async () => {
  const bottle = aBottle({ id: 'b1', status: 'sealed' });
  const [head, row] = (await exported(journalOf({ bottles: [bottle] }))).bottles.split('\r\n');
  const edited = row
    .replace(',100,sealed', ',60,sealed')
    .replace('18:00:00.000Z', '19:00:00+01:00');
  const { bottles } = await imported([head, edited, row].join('\n').replaceAll('true', 'TRUE'));
  expect(bottles).toEqual([
    { ...asRead(bottle), levelPct: 60, status: 'open' },
    { ...asRead(bottle), id: expect.stringMatching(/^r-/) },
  ]);
});

test('tastings.csv with no rows does not stop its bottles.csv', async () => {
  const { bottles, tastings } = await exported(journalOf({ bottles: [aBottle()] }));
  expect((await imported([tastings, bottles])).journal.bottles).toHaveLength(1);
});
