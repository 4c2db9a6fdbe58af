import { readFileSync } from 'node:fs';
import { everyKind, sharedPartOf } from '../../../../test/backups.js';
import { memoryDatabase, openOn } from '../../../../test/database.js';
import { aBottle, aTasting, journalOf } from '../../../../test/records.js';
import { FORMAT } from '../../device/storage/format.js';
import { KINDS } from '../../records/journal/journal.js';
import { journalText, readJournalText } from './journalFile.js';
import { piecesOf } from './pieces.js';

const journal = journalOf(everyKind());
const { settings, ...lists } = journal;

test('is plain JSON with every list, and damaged values as they are', async () => {
  const damaged = { 'bottle:x': '{"id":"x",\n', 'damaged:tasting:y': 'older' };
  const text = await journalText(journal, damaged);
  expect(JSON.parse(text)).toEqual({
    app: 'whisky-tasting-journal',
    format: FORMAT,
    createdAt: expect.any(String),
    ...sharedPartOf(journal),
    damaged,
  });
  expect(await readJournalText(text)).toMatchObject({ lists, settings, damaged: 1 });
});

test.each([
  ['on one line', (text) => JSON.stringify(JSON.parse(text))],
  ['indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['saved on Windows', (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`],
])('reads the same %s', async (_, layOut) => {
  const contents = await readJournalText(layOut(await journalText(journal, {})));
  expect([contents.lists, contents.settings, contents.damaged]).toEqual([lists, settings, 0]);
});

test('a format 1 file gives what opening that journal gives', async () => {
  const entries = JSON.parse(readFileSync('test/fixtures/format-1.json', 'utf8'));
  const file = { app: 'whisky-tasting-journal', format: 1, settings: JSON.parse(entries.settings) };
  for (const { list, prefix } of KINDS) {
    const texts = Object.keys(entries).filter((key) => key.startsWith(prefix));
    file[list] = texts.map((key) => JSON.parse(entries[key])).filter(({ id }) => id);
  }
  const read = await readJournalText(JSON.stringify(file));
  const opened = (await openOn(memoryDatabase(entries))).journal();
  expect(opened.tastings.length).toBeGreaterThan(0);
  expect(journalOf({ ...read.lists, settings: read.settings })).toEqual(opened);
});

test('counts each record that can’t be read or stored, and keeps the others', async () => {
  const [good, ...bad] = [
    aBottle(),
    aBottle({ abv: 400 }),
    aBottle({ padding: 'x'.repeat(700000) }),
    aBottle({ name: 'Torn' }),
  ];
  const text = await journalText(journalOf({ bottles: [good, ...bad] }), {});
  const contents = await readJournalText(text.replace('"Torn"', '"To'));
  expect([contents.lists.bottles, contents.damaged]).toEqual([[good], 3]);
});

test('a photo’s name that could be a path is dropped, and its record kept', async () => {
  const tasting = aTasting(aBottle(), { photoName: '../../databases/journal.jpg' });
  const contents = await readJournalText(await journalText(journalOf({ tastings: [tasting] }), {}));
  expect(contents.lists.tastings).toEqual([{ ...tasting, photoName: null }]);
});

test('pieces of a text are short, and split no character', () => {
  const text = `${'🥃'.repeat(333)}\n`.repeat(500) + 'no line end';
  const pieces = piecesOf(text);
  expect(pieces.length).toBe(4);
  expect(Buffer.concat(pieces.map((piece) => Buffer.from(piece))).toString()).toBe(text);
});

test('blank lines cost no memory, however many they are', async () => {
  const text = (await journalText(journal, {})) + '\n'.repeat(150e6);
  expect((await readJournalText(text)).lists).toEqual(lists);
});

test.each([
  ['values', `"bottles":[${'{},'.repeat(6e6)}{}]`],
  ['lines', `\n"bottles":[\n${'{"":0},\n'.repeat(1e6 + 1)}]`],
])('too many %s are refused before they are parsed', async (_, list) => {
  const text = `{"app":"whisky-tasting-journal","format":3,${list}}`;
  await expect(readJournalText(text)).rejects.toThrow('too large');
});
