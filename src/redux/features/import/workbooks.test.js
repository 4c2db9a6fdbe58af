import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { fileOf, fixture, imported } from '../../../../test/importing.js';
import { readImport, Refusal } from './readImport.js';

const contentOf = (records) =>
  records.map(({ id, bottleId, createdAt, updatedAt, ...record }) => record);

test.each(['cellar-libreoffice.xlsx', 'cellar.ods'])(
  '%s gives the records of its CSV, whatever it is called',
  async (name) => {
    const csv = await imported(fixture('cellar.csv'), { answers: { dateOrder: 'month' } });
    const workbook = await imported(fixture(name), { name: 'Opened file' });
    expect(contentOf(workbook.bottles)).toEqual(contentOf(csv.bottles));
    expect(contentOf(workbook.tastings)).toEqual(contentOf(csv.tastings));
    expect(workbook.tastings.map(({ rating }) => rating)).toEqual([90, 84]);
    expect(workbook.bottles[1]).toMatchObject({ name: 'Ardbeg 10', price: 48, currency: '£' });
    expect((await imported(fixture(name), { journal: csv.journal })).journal).toBe(csv.journal);
  },
);

test.each(['cellar.xlsx', 'cellar-libreoffice.xlsx', 'cellar.ods'])(
  '%s offers the sheets that show, and reads dates, percents and merged cells as they look',
  async (name) => {
    const { questions, titles, bottles } = await imported(fixture(name));
    expect(questions.map(({ id }) => id)).toEqual(['sheet', 'holds']);
    expect(questions[0].value).toBe('Cellar');
    expect(questions[0].options.map(({ title }) => title)).toEqual([
      'Summary',
      'Wishlist',
      'Cellar',
    ]);
    expect(titles).toEqual(['The cabinet']);
    expect(bottles).toMatchObject([
      { name: 'Ardbeg Uigeadail', abv: 54.2, levelPct: 75, boughtOn: '2024-03-04', price: 72.5 },
      { distillery: 'Ardbeg', volumeMl: 1000, status: 'sealed' },
      { distillery: 'Ardbeg' },
      { status: 'empty', price: 1250, notes: 'Càirdeas? No.' },
      { name: 'Clynelish 14', volumeMl: 200 },
    ]);
  },
);

test('a formula that was never worked out is kept, and the preview says so', async () => {
  const { bottles, said } = await imported(fixture('cellar.xlsx'));
  expect([bottles[1].notes, said]).toEqual(['Paid: =2*24', expect.stringContaining('“Paid”')]);
});

test('the sheet that was picked is picked again', async () => {
  const workbook = fixture('cellar.ods');
  const { journal } = await imported(workbook, { answers: { sheet: 'Wishlist', holds: 'tried' } });
  expect((await imported(workbook, { journal })).asked).toEqual({
    sheet: 'Wishlist',
    holds: 'tried',
  });
  const other = await imported(workbook, { journal, answers: { sheet: 'Cellar' } });
  expect(other.asked.holds).toBe('owned');
});

/** A fixture with one of its parts changed. */
function changed(name, part, change) {
  const parts = unzipSync(new Uint8Array(fixture(name)));
  return zipSync({ ...parts, [part]: strToU8(change(strFromU8(parts[part]))) }, { level: 1 });
}
const withCell = (cell) =>
  changed('cellar.xlsx', 'xl/worksheets/sheet1.xml', (xml) =>
    xml.replace('</row>', `${cell}</row>`),
  );

test.each([
  ['a far cell', () => withCell('<c r="XFD1000"><v>1</v></c>'), 'more than 1,000,000 cells'],
  [
    'repeated rows',
    () =>
      changed('cellar.ods', 'content.xml', (xml) =>
        xml.replace('<table:table-row ', '<table:table-row table:number-rows-repeated="900000" '),
      ),
    'more than 1,000,000 cells',
  ],
  [
    'a part that declares too much',
    () => {
      const bytes = Buffer.from(fixture('cellar.ods'));
      // An entry of the zip's directory has its unpacked size 22 bytes before its name.
      bytes.writeUInt32LE(31 * 2 ** 20, bytes.lastIndexOf('content.xml') - 22);
      return bytes;
    },
    'unpacks to over 30 MB',
  ],
  ['its end cut off', () => fixture('cellar.xlsx').subarray(0, 4000), 'is damaged'],
  ['no sheets', () => zipSync({ 'journal.json': strToU8('{}') }), 'open it with Restore'],
])('a workbook with %s is refused with the cause', async (_, bytes, cause) => {
  const refusal = await readImport([fileOf(bytes())]).catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toContain(cause);
});
