import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import Papa from 'papaparse';
import { fileOf, imported } from '../../../../test/importing.js';
import { CancelledError } from '../../common/jobs.js';
import { readImport, Refusal } from './readImport.js';

const ROWS = [
  ['Name', 'ABV', 'Price', 'Notes'],
  ['Laphroaig Càirdeas', '52,2', '£85', 'Tar, "rope";\nsalt'],
  ['Writers’ Tears', '40', '', ''],
];
const RIGHT = [
  { name: 'Laphroaig Càirdeas', abv: 52.2, price: 85, currency: '£', notes: 'Tar, "rope";\nsalt' },
  { name: 'Writers’ Tears', abv: 40, price: null, notes: '' },
];
const csv = (options, rows = ROWS) => Papa.unparse(rows, { newline: '\n', ...options });
const windows = createSinglebyteEncoder('windows-1252');

test.each([
  ['commas', csv()],
  ['semicolons', csv({ delimiter: ';' })],
  ['tabs', csv({ delimiter: '\t' })],
  ['a space after each comma', csv({ delimiter: ', ', quotes: true })],
  ['a byte-order mark', `\ufeff${csv()}`],
  ['UTF-16', Buffer.from(`\ufeff${csv({ delimiter: '\t' })}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${csv()}`, 'utf16le').swap16()],
  ['Windows-1252', windows(csv({ delimiter: ';' }))],
  ['Windows line ends', csv().replaceAll('\n', '\r\n')],
  ['old Mac line ends', csv().replaceAll('\n', '\r')],
  ['mixed line ends', csv().replace('\n', '\r\n')],
  ['accents as marks of their own', csv().normalize('NFD')],
  ['no-break spaces', csv().replaceAll(' ', '\xa0')],
  ['a title that is a column name', `Whisky\n\nExported 2024, by me\n${csv({ delimiter: ';' })}`],
  ['a line that names the separator', `sep=;\n${csv({ delimiter: ';' })}`],
  ['empty rows', csv({}, [ROWS[0], [], ROWS[1], ['', ' ', '', ''], ROWS[2], []])],
  [
    'empty columns',
    csv(
      {},
      ROWS.map((row) => ['', ...row, '', '']),
    ),
  ],
  [
    'headers in any dress',
    csv({}, [[' WHISKY ', '% vol.', 'price_paid', 'My notes:'], ...ROWS.slice(1)]),
  ],
])('a file with %s gives the same bottles', async (_, content) => {
  expect(await imported(content)).toMatchObject({ bottles: RIGHT, leftOut: [] });
});

const PROSE = 'This is one of the best of the year, and the finish is long with a hint of the sea.';

test.each([
  ['Kyrö', (text) => text],
  ['£45', windows],
  ['Añejo', windows],
  ['山崎', (text) => text],
])('a lone %s is read right, however late in the file', async (name, encode) => {
  for (const rows of [0, 5, 400]) {
    const text = `Name,Notes\n${`Oban,"${PROSE}"\n`.repeat(rows)}${name},"${PROSE}"`;
    expect((await imported(encode(text))).bottles.at(-1).name).toBe(name);
  }
});

test('a long file keeps every row, wherever its parts are cut', async () => {
  const rows = Array.from({ length: 3000 }, (_, at) => [`Cask ${at}`, 46, `"${at}",\n${PROSE}`]);
  const { bottles } = await imported(csv({ newline: '\r\n' }, [['Name', 'ABV', 'Notes'], ...rows]));
  expect(bottles.map(({ name, abv, notes }) => [name, abv, notes])).toEqual(rows);
});

test.each([
  ['windows-1250', 'sladká vůně, kouř', 'vůně'],
  ['windows-1251', 'дым и соль', 'дым'],
  ['macintosh', 'crème brûlée', 'crème'],
  ['shift_jis', 'ソルト 山崎', 'ソルト'],
])('a file in %s asks which spelling is right', async (encoding, notes, word) => {
  const encode = encoding === 'shift_jis' ? createMultibyteEncoder : createSinglebyteEncoder;
  const content = encode(encoding)(`Name;Notes\nOban;${notes}`);
  const { questions } = await imported(content);
  expect(questions[0]).toMatchObject({ id: 'encoding', value: 'windows-1252' });
  const right = questions[0].options.find(({ title }) => notes.split(/[ ,]+/).includes(title));
  expect(right).toEqual({ value: encoding, title: word });

  const { journal } = await imported(content, { answers: { encoding } });
  expect(journal.bottles[0].notes).toBe(notes);
  expect((await imported(content, { journal })).asked.encoding).toBe(encoding);
});

test('a value that starts with a quoted word reads as typed', async () => {
  const { bottles } = await imported(
    'Name,Notes,ABV\nOban,"Salty, dry" is the word,43\nJura,"a, b",40',
  );
  expect(bottles).toMatchObject([
    { notes: '"Salty, dry" is the word', abv: 43 },
    { notes: 'a, b' },
  ]);
});

test.each([
  [
    'words of a header in it',
    'Oban 14,Scotch,43,Open\nStagg,Bourbon,64,Sealed\nJura,Scotch,40,Open',
  ],
  ['a title', 'My shelf\nOban 14;43,0;Open\nStagg;64,0;Sealed\nJura;40,0;Open'],
  ['column names further down', 'Oban 14,43\nStagg,64\nWhisky,ABV\nJura,40'],
])('a first whisky is not lost, with %s', async (_, text) => {
  expect((await imported(text)).bottles).toMatchObject([
    { name: 'Oban 14', abv: 43 },
    { name: 'Stagg', abv: 64 },
    { name: 'Jura', abv: 40 },
  ]);
});

test('a whisky that stands alone at the top is no title, but a title that names one is', async () => {
  const list = (top) => imported(`${top},,\nStagg,64,Open\nJura,40,Open`);
  expect((await list('Oban 14')).bottles).toHaveLength(3);
  expect((await list('My Oban shelf')).titles).toEqual(['My Oban shelf']);
});

test.each([
  'Oban 14\nBourbon\nStagg',
  'Oban 14\nWhisky\nStagg',
  'Name,,\nOban 14,,\nBourbon,,\nStagg,,',
])('the subheading in %j is listed, and the names around it stay', async (text) => {
  const { bottles, leftOut } = await imported(text);
  expect([bottles.map(({ name }) => name), leftOut.length]).toEqual([['Oban 14', 'Stagg'], 1]);
});

test('repeated and empty headers lose nothing', async () => {
  const { bottles } = await imported('Name,Notes,,Notes\nOban,one,two,three');
  expect(bottles[0].notes).toBe('one\nColumn 3: two\nNotes: three');
});

test('a bare list of names needs no header, and its commas stay', async () => {
  const list = await imported('Oban 14\nArdbeg Ten\n');
  expect(list.bottles.map(({ name }) => name)).toEqual(['Oban 14', 'Ardbeg Ten']);
  expect(list.asked.firstRow).toBe('data');
  expect((await imported('Name\nOban, 14 years')).bottles[0].name).toBe('Oban, 14 years');
});

test('headers that we do not know are asked about', async () => {
  const { bottles, asked } = await imported('Nimi;Hylly\nOban;ylin');
  expect(asked.firstRow).toBe('columns');
  expect(bottles).toMatchObject([{ name: 'Oban', notes: 'Hylly: ylin' }]);
});

test('rows that are no records are listed by the number that a spreadsheet shows', async () => {
  const { bottles, leftOut } = await imported(
    'Cellar\nName,ABV,Notes\nOban,43,"two\nlines"\n\nName,ABV,Notes\nArran,46,3,nice\n,40,\nJura,,\nStagg,128,\nTotal,89,\nIslay malts,,\nPrices as of May:,,',
  );
  expect(bottles.map(({ name }) => name)).toEqual(['Oban', 'Jura', 'Stagg']);
  expect(leftOut.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '5 It repeats the column names.',
    expect.stringMatching(/^6 It has more values than the file has columns/),
    '7 It has no name.',
    '10 It is a row of totals.',
    '11 It is a heading or a remark.',
    '12 It is a heading or a remark.',
  ]);
});

test('a row of totals has no say in how its columns are read', async () => {
  const { bottles, leftOut } = await imported('Shelf,Name,ABV,Level\nA,Oban,43,75\nTotal,,143,195');
  expect([bottles, leftOut]).toMatchObject([[{ abv: 43, levelPct: 75 }], [{ row: 3 }]]);
});

const noise = Buffer.from(Array.from({ length: 4000 }, (_, at) => (at * at * 31 + at) % 256));

test.each([
  ['an old workbook', fileOf([0xd0, 0xcf, 0x11, 0xe0, 1], 'a.xls'), 'old Excel workbook'],
  ['a web page named .xls', fileOf('\n<html><table><tr><td>Oban', 'a.xls'), 'is a web page'],
  ['an empty file', fileOf(''), 'is empty'],
  ['bare separators', fileOf('\ufeff;;;\r\n \r\n'), 'is empty'],
  ['only a header', fileOf('Name,ABV\n'), 'no rows below'],
  ['binary data', fileOf(noise), 'not a text file'],
  ['only zeros', fileOf(Buffer.alloc(500)), 'not a text file'],
  ['a PDF', fileOf('%PDF-1.7\n1 0 obj'), 'not a text file'],
  ['an open quote', fileOf('Name,ABV\nOban,43\n"Jura,40\nArran,46'), 'row 3 never closes'],
  ['one that a later quote ends', fileOf('Name,ABV\n"Jura,40\n"Arran",46'), 'row 2 never closes'],
  ['one in a long file', fileOf(`Name,ABV\n"${'Jura,40\n'.repeat(99999)}`), 'row 2 never closes'],
  ['too many rows', fileOf(`Name\n${'a\n'.repeat(50001)}`), 'more than 50,000 rows'],
  ['too many bottles', fileOf(`Name,Qty\n${'a,9\n'.repeat(6000)}`), 'more than 50,000 bottles'],
  ['too many columns', fileOf(`Name,ABV\n${'a,'.repeat(300)}`), 'more than 200 columns'],
  ['too many bytes, unread', { name: 'a.csv', size: 20 * 2 ** 20 + 1 }, 'over 20 MB'],
])('%s is refused with the cause', async (_, file, cause) => {
  const refusal = await readImport([file]).catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toContain(cause);
});

test('a refusal names its file among several', async () => {
  await expect(readImport([fileOf('Name\nOban'), fileOf('', 'b.csv')])).rejects.toThrow(/^b.csv: /);
});

test('50,000 rows are taken, with progress that only grows', async () => {
  const shares = [];
  const onProgress = (done, total) => shares.push(done / total);
  const { put } = await readImport([fileOf(`Name,ABV\n${'Oban,43\n'.repeat(50000)}`)], {
    onProgress,
  });
  expect(new Set(put.bottles.map(({ id }) => id)).size).toBe(50000);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeGreaterThan(0.8);
});

test('a first look reads its few rows as the whole file suggests', async () => {
  const file = fileOf('Name,Date,Score\nOban,3/4/2019,5\nJura,12/25/2019,9\nArran,1/1/2020,8');
  const {
    files: [look],
  } = await readImport([file], { rowLimit: 1 });
  expect(look).toMatchObject({ isWhole: false, tastings: [{ date: '2019-03-04', rating: 50 }] });
});

test('reading can be stopped', async () => {
  const reading = readImport([fileOf('Name\nOban')], { signal: { aborted: true } });
  await expect(reading).rejects.toThrow(CancelledError);
});
