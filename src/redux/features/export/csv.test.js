import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { idsOf, peopleNamed, scoresOf } from '../../../../test/club.js';
import {
  aBottle,
  aFlight,
  after,
  aTasting,
  bottleDeleted,
  journalOf,
} from '../../../../test/records.js';
import { NEVER_STAMPED } from '../../common/dates.js';
import { CancelledError } from '../../common/jobs.js';
import { flightDeleted } from '../../records/kinds/flights.js';
import { pourAdded } from '../../records/kinds/pours.js';
import { WHEEL_AXES } from '../../records/kinds/tastings.js';
import { journalToCsv } from './csv.js';

/** Through UTF-8 bytes and a reader that shares no code with the writer. */
const exported = async (journal) =>
  (await journalToCsv({ ...journalOf(), ...journal })).map(({ text }) =>
    parse(Buffer.from(text), { bom: true, columns: true }),
  );

async function bottleRow(fields) {
  const [, [row]] = await exported({ bottles: [aBottle(fields)], tastings: [] });
  return row;
}

const noteThroughCsv = async (notes) => (await bottleRow({ notes })).notes;

test("an empty journal gives a byte-order mark and a header that starts as 0.1.0's did", async () => {
  const [tastings, bottles] = await journalToCsv(journalOf());
  expect(tastings.text).toMatch(
    /^\ufeffid,bottleId,bottleNameSnapshot,date,rating,color,nose,palate,finish,glassware,waterMl,flightId,fruity,floral,sweet,spicy,woody,smoky,peaty,nutty,malty,vanilla,citrus,briny,[\w,]+\r\n$/,
  );
  expect(bottles.text).toMatch(
    /^\ufeffid,name,distillery,spiritType,region,caskType,ageYears,abv,volumeMl,levelPct,status,peatLevel,openedAt,favorite,notes,createdAt,updatedAt,[\w,]+\r\n$/,
  );
});

test('every field is there, with the axes in columns and ids that join', async () => {
  const bottle = aBottle({ abv: 46.3, favorite: true, price: 39.9, currency: 'EUR' });
  const tasting = aTasting(bottle, {
    color: 'gold',
    nose: 'pear',
    palate: 'honey',
    finish: 'long',
    comment: 'again',
    place: 'Home',
    glassware: 'copita',
    wheel: [5, 4, 3, 2, 1, 0, 1, 2, 3, 4, 5, 0],
    waterMl: 0.15,
    waterMeasure: 'drops',
    photoName: 'p1.jpg',
    flightId: 'f1',
  });
  const { wheel, ...rest } = tasting;
  const axes = Object.fromEntries(WHEEL_AXES.map((axis, at) => [axis, wheel[at]]));
  const asText = (record) =>
    Object.fromEntries(Object.entries(record).map(([key, value]) => [key, String(value ?? '')]));
  const [[tastingRow], [row]] = await exported({ bottles: [bottle], tastings: [tasting] });
  expect(tastingRow).toEqual(
    asText({ ...rest, ...axes, bottleName: bottle.name, pourId: bottle.id }),
  );
  const { levelAt, ...columns } = bottle;
  expect(row).toEqual(asText({ ...columns, exactLevelPct: 50, exactVolumeMl: 700 }));
});

test('a level is given less its pours, and a deleted bottle or flight leaves an empty link', async () => {
  const [poured, gone] = [aBottle(), aBottle({ name: 'Brora' })];
  const flight = aFlight([poured, gone]);
  const [[tasting], bottles] = await exported(
    after(
      journalOf({
        bottles: [poured, gone],
        flights: [flight],
        tastings: [aTasting(gone, { flightId: flight.id })],
      }),
      pourAdded({ bottleId: poured.id, ml: 70, day: '2025-06-01' }),
      bottleDeleted({ bottle: gone, keepTastings: true }),
      flightDeleted(flight.id),
    ),
  );
  expect(bottles).toMatchObject([{ levelPct: '40' }]);
  expect(tasting).toMatchObject({
    bottleId: '',
    pourId: gone.id,
    bottleName: 'Brora',
    flightId: '',
  });
});

test('level and volume stay whole, with the exact figures after them', async () => {
  expect(await bottleRow({ levelPct: 0.4, volumeMl: 751.1669 })).toMatchObject({
    levelPct: '1',
    volumeMl: '751',
    exactLevelPct: '0.4',
    exactVolumeMl: '751.1669',
  });
});

test('what is unknown is an empty cell', async () => {
  const row = await bottleRow({
    owned: false,
    abv: null,
    peatLevel: null,
    updatedAt: NEVER_STAMPED,
  });
  const unknown = 'abv peatLevel volumeMl levelPct status exactLevelPct exactVolumeMl updatedAt';
  expect(unknown.split(' ').filter((column) => row[column] !== '')).toEqual([]);
});

test("a tasting has its bottle's present name, or the last one of a deleted bottle", async () => {
  const bottle = aBottle({ name: 'Obna' });
  const [rows] = await exported({
    bottles: [{ ...bottle, name: 'Oban' }],
    tastings: [aTasting(bottle), aTasting(aBottle({ name: 'Brora' }), { bottleId: null })],
  });
  expect(rows.map((row) => [row.bottleNameSnapshot, row.bottleName])).toEqual([
    ['Obna', 'Oban'],
    ['Brora', 'Brora'],
  ]);
});

test('a long export keeps every row in order, tells its progress and can be stopped', async () => {
  const bottles = Array.from({ length: 120 }, () => aBottle());
  const journal = { ...journalOf(), bottles, tastings: bottles.map((bottle) => aTasting(bottle)) };
  const [tastingRows, bottleRows] = await exported(journal);
  expect(bottleRows.map(({ id }) => id)).toEqual(bottles.map(({ id }) => id));
  expect(tastingRows.map(({ bottleId }) => bottleId)).toEqual(bottles.map(({ id }) => id));

  const onProgress = jest.fn();
  await journalToCsv(journal, { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(6, 6);
  await expect(journalToCsv(journal, { signal: { aborted: true } })).rejects.toThrow(
    CancelledError,
  );
});

test.each([
  'a, b',
  'say "dram"',
  'one\ntwo\r\nthree',
  '🥃👩‍🌾',
  '山崎 ミズナラ',
  ' padded ',
  "A'bunadh",
  '1+1=2',
])('%j comes back as it was', async (text) => expect(await noteThroughCsv(text)).toBe(text));

test.each(['=1+1', '+44 tar', '-ish', '@home', '=SUM(A1)\nmore', '\t=1', ' =1', "'=1"])(
  '%j is marked as text for a spreadsheet',
  async (text) => expect(await noteThroughCsv(text)).toBe(`'${text}`),
);

test('any text comes back whole by the rule in docs/formats.md', async () => {
  const tricky = fc.string({ unit: fc.constantFrom(...`'"=+-@, \t\r\na崎🥃`) });
  await fc.assert(
    fc.asyncProperty(tricky, async (text) => {
      const cell = await noteThroughCsv(text);
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(cell.replace(/^'(?='*(\s*[=+\-@]|[\t\r]))/, '')).toBe(text);
    }),
    { seed: 4180, numRuns: 500 },
  );
});

test('scores.csv has the scores of a pour that was swapped out, as the result does', async () => {
  const bottles = ['Oban', 'Arran', 'Jura'].map((name) => aBottle({ name }));
  const people = peopleNamed('Anna');
  const flight = aFlight(bottles.slice(0, 2), { guestIds: idsOf(people), people: 2 });
  const scores = scoresOf(flight, people, idsOf(bottles), [[80, 81, 95]]);
  const [, , rows] = await exported(journalOf({ bottles, people, flights: [flight], scores }));
  expect(rows.map(({ bottleName, rating }) => `${bottleName} ${rating}`).sort()).toEqual([
    'Arran 81',
    'Jura 95',
    'Oban 80',
  ]);
});
