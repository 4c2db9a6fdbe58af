import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { aBottle, aTasting } from '../../../test/records.js';
import { WHEEL_AXES } from '../tastings/kind.js';
import { journalToCsv } from './csv.js';

/** Through UTF-8 bytes and a reader that shares no code with the writer. */
const exported = (journal) =>
  journalToCsv(journal).map(({ text }) => parse(Buffer.from(text), { bom: true, columns: true }));

function noteThroughCsv(notes) {
  const [, [row]] = exported({ bottles: [aBottle({ notes })], tastings: [] });
  return row.notes;
}

test('an empty journal gives a byte-order mark and a header row', () => {
  for (const { text } of journalToCsv({ bottles: [], tastings: [] })) {
    expect(text).toMatch(/^\ufeffid,[\w,]+\r\n$/);
  }
});

test('every field is there, with the axes in columns and ids that join', () => {
  const bottle = aBottle({ abv: 46.3, favorite: true });
  const tasting = aTasting(bottle, { wheel: [5, 4, 3, 2, 1, 0, 1, 2, 3, 4, 5, 0], waterMl: 0.15 });
  const { wheel, ...rest } = tasting;
  const axes = Object.fromEntries(WHEEL_AXES.map((axis, at) => [axis, wheel[at]]));
  const asText = (record) =>
    Object.fromEntries(Object.entries(record).map(([key, value]) => [key, String(value ?? '')]));
  const [[tastingRow], [bottleRow]] = exported({ bottles: [bottle], tastings: [tasting] });
  expect(asText({ ...rest, ...axes })).toMatchObject(tastingRow);
  expect(asText(bottle)).toMatchObject(bottleRow);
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
])('%j comes back as it was', (text) => expect(noteThroughCsv(text)).toBe(text));

test.each(['=1+1', '+44 tar', '-ish', '@home', '=SUM(A1)\nmore', '\t=1', ' =1', "'=1"])(
  '%j is marked as text for a spreadsheet',
  (text) => expect(noteThroughCsv(text)).toBe(`'${text}`),
);

test('any text comes back whole by the rule in docs/formats.md', () => {
  const tricky = fc.string({ unit: fc.constantFrom(...`'"=+-@, \t\r\na崎🥃`) });
  fc.assert(
    fc.property(tricky, (text) => {
      const cell = noteThroughCsv(text);
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(cell.replace(/^'(?='*(\s*[=+\-@]|[\t\r]))/, '')).toBe(text);
    }),
    { seed: 4180, numRuns: 500 },
  );
});
