import { underTodaysNames } from '../../../../test/backups.js';
import { memoryDatabase, openOn } from '../../../../test/database.js';
import formatOne from '../../../../test/fixtures/format-1.json';
import formatTwo from '../../../../test/fixtures/format-2.json';
import formatThree from '../../../../test/fixtures/format-3.json';
import { aBottle, entriesOf, shown } from '../../../../test/records.js';
import { KINDS } from '../../records/journal/journal.js';
import { FORMAT, MIGRATIONS } from './format.js';

const TORN = '{"id":"torn","na';

const parsed = (entries) =>
  Object.fromEntries(Object.entries(entries).map(([key, text]) => [key, JSON.parse(text)]));

/** Every record that the entries hold is in the journal, with each of its stored fields. */
function expectWhole(journal, entries) {
  expect(journal.settings).toMatchObject(underTodaysNames(JSON.parse(entries.settings)));
  for (const { list, prefix } of KINDS) {
    const stored = Object.entries(entries)
      .filter(([key, text]) => key.startsWith(prefix) && text !== '"deleted"' && text !== TORN)
      .map(([, text]) => underTodaysNames(JSON.parse(text)));
    const byId = new Map(journal[list].map((record) => [record.id, record]));
    expect(byId.size).toBe(stored.length);
    expect(stored.map(({ id }) => byId.get(id))).toMatchObject(stored);
  }
}

test('format 1 opens whole, and is stored as today’s format once', async () => {
  const database = memoryDatabase(formatOne);
  const app = await openOn(database);
  expectWhole(app.journal(), formatOne);
  expect(app.state().storage).toMatchObject({ unreadable: 0, saveError: null });
  expect(app.journal().bottles).toMatchObject([
    { owned: true },
    { peatLevel: 0 },
    { peatLevel: 0 },
  ]);
  expect(parsed(database.entries())).toEqual(parsed(entriesOf(app.journal())));

  database.batches.length = 0;
  expect((await openOn(database)).journal()).toEqual(app.journal());
  expect(database.batches).toEqual([]);
});

test('format 2 opens whole, with a record of every kind that it had', async () => {
  const app = await openOn(memoryDatabase(formatTwo));
  expectWhole(app.journal(), formatTwo);
  expect(app.state().storage).toMatchObject({ unreadable: 0, saveError: null });
  expect(KINDS.filter(({ list }) => app.journal()[list].length > 0)).toHaveLength(9);
});

test('format 3 opens whole, with its edits, pours and deletion', async () => {
  const app = await openOn(memoryDatabase(formatThree));
  expectWhole(app.journal(), formatThree);
  expect(app.state().storage).toMatchObject({ unreadable: 0, saveError: null });
  expect(KINDS.filter(({ list }) => app.journal()[list].length > 0)).toHaveLength(16);
  expect(shown(app.journal()).bottles).toMatchObject([
    { name: 'Ardbeg Uigeadail' },
    { name: 'Clynelish 14', abv: null },
    // 33.25% of 700 ml, less a pour of 1 oz.
    { name: 'Oban 14', favorite: true, levelPct: expect.closeTo(29.025) },
    { name: 'Talisker Storm', notes: 'A gift' },
  ]);
});

test.each([['{'], [''], ['0'], [undefined]])(
  'format 1 with %j for its number opens whole',
  async (format) => {
    const database = memoryDatabase({ ...formatOne, format });
    if (format === undefined) database.data.delete('format');
    const app = await openOn(database);
    expectWhole(app.journal(), formatOne);
    expect(app.state().storage.unreadable).toBe(0);
    expect(database.data.get('format')).toBe(String(FORMAT));
  },
);

test('format 1 opens whole on a full disk, and is migrated when there is room', async () => {
  const database = memoryDatabase(formatOne);
  database.failOn('setMany');
  const app = await openOn(database);
  expectWhole(app.journal(), formatOne);
  expect(app.state().storage.saveError).toBe('disk is full');
  database.heal();
  await app.saveNow();
  expect(parsed(database.entries())).toEqual(parsed(entriesOf(app.journal())));
});

test('20,000 tastings, a torn record and a tombstone open whole, also after a kill in mid-migration', async () => {
  const entries = { ...formatOne, 'bottle:torn': TORN };
  for (let at = 0; at < 20000; at += 1) {
    entries[`tasting:m${at}`] = formatOne['tasting:t000005'].replace('t000005', `m${at}`);
  }
  const database = memoryDatabase(entries);
  const killed = [];
  let chunks = 0;
  database.before = (step, batch) => {
    if (step !== 'setMany') return;
    const isChunk = Object.keys(batch).length > 1;
    // Just before the commit, and halfway through applying it.
    if ('staged' in batch || (isChunk && (chunks += 1) === 20)) killed.push(new Map(database.data));
  };
  const app = await openOn(database);
  expectWhole(app.journal(), entries);
  expect(killed).toHaveLength(2);

  for (const data of killed) {
    const survivor = Object.assign(memoryDatabase(), { data });
    const again = await openOn(survivor);
    expect(again.state().storage).toMatchObject({ unreadable: 1, saveError: null });
    expect(JSON.stringify(again.journal()) === JSON.stringify(app.journal())).toBe(true);
    expect(data.size).toBe(database.data.size);
    expect([...data].filter(([key, text]) => database.data.get(key) !== text)).toEqual([]);
    expect(data.get('bottle:torn')).toBe(TORN);
  }
});

test.each([
  [1, formatOne, 'tasting:t000005'],
  [2, formatTwo, 'tasting:t000006'],
])(
  'format %i opens whole after a kill at any write of its migration',
  async (_, fixture, model) => {
    const entries = { ...fixture };
    for (let at = 0; at < 1200; at += 1) {
      entries[`tasting:m${at}`] = JSON.stringify({ ...JSON.parse(fixture[model]), id: `m${at}` });
    }
    const database = memoryDatabase(entries);
    const killed = [];
    database.before = (step) => step.startsWith('get') || killed.push(database.entries());
    const app = await openOn(database);
    expectWhole(app.journal(), entries);
    expect(killed.length).toBeGreaterThan(5);
    for (const left of killed)
      expect((await openOn(memoryDatabase(left))).journal()).toEqual(app.journal());
  },
);

test('format 2’s guesses keep their bands, as ids', async () => {
  const guessed = (text) =>
    text.replaceAll(
      '"guessAbvBand":null,"guessAgeBand":null',
      '"guessAbvBand":"46–55%","guessAgeBand":"NAS"',
    );
  const entries = Object.fromEntries(
    Object.entries(formatTwo).map(([key, text]) => [key, guessed(text)]),
  );
  const { guesses, flights } = (await openOn(memoryDatabase(entries))).journal();
  const answers = [...guesses, ...flights.flatMap(({ round }) => round?.results ?? [])];
  expect(answers).toMatchObject(Array(5).fill({ guessAbvBand: 'from46', guessAgeBand: 'nas' }));
});

describe('later steps', () => {
  const oban = aBottle({ name: 'Oban' });
  const append = (word) => ({
    bottles: (bottle) => ({ ...bottle, name: `${bottle.name} ${word}` }),
  });

  test('run in order, and once', async () => {
    const migrations = [...MIGRATIONS, append('Little'), append('Bay')];
    const database = memoryDatabase(entriesOf({ bottles: [oban] }));
    await openOn(database, { migrations });
    expect((await openOn(database, { migrations })).journal().bottles[0].name).toBe(
      'Oban Little Bay',
    );
    expect(database.batches).toEqual([
      { [`bottle:${oban.id}`]: expect.any(String), format: String(FORMAT + 2) },
    ]);
  });

  test('leave a record that they throw on as it is', async () => {
    const other = aBottle({ name: 'Jura' });
    const picky = { bottles: (bottle) => (bottle.id === oban.id ? JSON.parse('{') : bottle) };
    const database = memoryDatabase(entriesOf({ bottles: [oban, other] }));
    const app = await openOn(database, { migrations: [...MIGRATIONS, picky] });
    expect(app.state()).toMatchObject({
      journal: { bottles: [other] },
      storage: { unreadable: 1 },
    });
    expect(JSON.parse(database.data.get(`bottle:${oban.id}`))).toEqual(oban);
  });
});
