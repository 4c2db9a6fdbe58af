import { memoryDatabase, settled } from '../../../test/database.js';
import formatOne from '../../../test/fixtures/format-1.json';
import { aBottle, aTasting, entriesOf } from '../../../test/records.js';
import { bottleDeleted, bottleSaved, favoriteToggled } from '../bottles/kind.js';
import { settingsChanged } from '../settings/slice.js';
import { openJournal } from '../store.js';
import { unfinishedNoteKept } from '../unfinishedNotes/kind.js';
import { blankTastingForm, newNoteLinks } from '../tastings/form.js';
import { tastingDeleted, tastingSaved } from '../tastings/kind.js';

async function open(database, options) {
  const { store, saveNow } = openJournal(database, options);
  await settled(store);
  return {
    state: store.getState,
    saveNow,
    async save(action) {
      store.dispatch(action);
      await saveNow();
    },
  };
}

const journalIn = async (entries) => (await open(memoryDatabase(entries))).state().journal;

const oban = aBottle({ name: 'Oban' });
const manyTastings = Array.from({ length: 1500 }, () => aTasting(oban));

test('format 1 opens whole', async () => {
  const { journal, storage } = (await open(memoryDatabase(formatOne))).state();
  expect(storage).toMatchObject({ phase: 'ready', unreadable: 0 });
  expect(journal.settings).toMatchObject(JSON.parse(formatOne.settings));
  for (const [kind, count] of Object.entries({ bottle: 3, tasting: 3, flight: 2, draft: 1 })) {
    const stored = Object.entries(formatOne)
      .filter(([key, text]) => key.startsWith(`${kind}:`) && text !== '"deleted"')
      .map(([, text]) => JSON.parse(text));
    const records = journal[kind === 'draft' ? 'unfinishedNotes' : `${kind}s`];
    expect(records).toHaveLength(count);
    for (const record of stored) {
      expect(records.find(({ id }) => id === record.id)).toMatchObject(record);
    }
  }
});

test('a launch writes nothing and reads in chunks, and an edit writes one record', async () => {
  const database = memoryDatabase(entriesOf({ bottles: [oban], tastings: manyTastings }));
  const reads = [];
  database.before = (step, keys) => step === 'getMany' && reads.push(keys.length);
  const app = await open(database);
  await app.saveNow();
  expect(database.batches).toEqual([]);
  expect(Math.max(...reads)).toBe(500);

  const edited = { ...manyTastings[700], date: '2020-01-01' };
  await app.save(tastingSaved(edited));
  expect(database.batches).toEqual([{ [`tasting:${edited.id}`]: JSON.stringify(edited) }]);
});

test.each([true, false])(
  'a kill while deleting a bottle with 1,500 tastings leaves all or nothing (keep: %s)',
  async (keepTastings) => {
    const database = memoryDatabase(entriesOf({ bottles: [oban], tastings: manyTastings }));
    const app = await open(database);
    const before = app.state().journal;
    const atEachStep = [];
    database.before = () => atEachStep.push(database.entries());
    await app.save(bottleDeleted({ bottle: oban, keepTastings }));
    const after = app.state().journal;

    const survivors = await Promise.all([...atEachStep, database.entries()].map(journalIn));
    expect(survivors).toEqual([before, ...atEachStep.map(() => after)]);
    expect(after.tastings).toHaveLength(keepTastings ? 1500 : 0);
    expect([...database.data.values()]).not.toContain('"deleted"');
  },
);

test('a tombstone that could not be swept stays deleted, and goes with a later save', async () => {
  const [tasting] = manyTastings;
  const database = memoryDatabase(entriesOf({ tastings: [tasting] }));
  const first = await open(database);
  database.failOn('removeMany');
  await first.save(tastingDeleted(tasting.id));
  expect(first.state().storage.saveError).toBeNull();

  database.heal();
  const second = await open(database);
  expect(second.state()).toMatchObject({ journal: { tastings: [] }, storage: { unreadable: 0 } });
  await second.save(bottleSaved(oban));
  expect(database.data.has(`tasting:${tasting.id}`)).toBe(false);
});

test('saves never overlap, so a slow one cannot undo a later one', async () => {
  const database = memoryDatabase(entriesOf());
  const app = await open(database);
  let delay = 30;
  database.before = () => new Promise((resolve) => setTimeout(resolve, delay));
  const slow = app.save(bottleSaved(oban));
  await new Promise((resolve) => setTimeout(resolve, 5));
  delay = 0;
  await Promise.all([slow, app.save(bottleSaved({ ...oban, name: 'Later' }))]);
  expect((await journalIn(database.entries())).bottles).toMatchObject([{ name: 'Later' }]);
});

test('two windows keep each other’s records', async () => {
  const database = memoryDatabase(entriesOf({ bottles: [oban] }));
  const [left, right] = [await open(database), await open(database)];
  await left.save(bottleSaved(aBottle({ name: 'Left' })));
  await right.save(bottleSaved(aBottle({ name: 'Right' })));
  await left.save(bottleDeleted({ bottle: oban, keepTastings: false }));
  expect((await journalIn(database.entries())).bottles).toMatchObject([
    { name: 'Left' },
    { name: 'Right' },
  ]);
});

test('a window takes in the other’s changes without writing them again', async () => {
  const database = memoryDatabase(
    entriesOf({ bottles: [oban], tastings: manyTastings.slice(0, 1) }),
  );
  const ears = [];
  const line = (side) => ({
    otherWindows: { listen: (hear) => (ears[side] = hear), tell: (batch) => ears[1 - side](batch) },
  });
  const [left, right] = [await open(database, line(0)), await open(database, line(1))];
  await left.save(bottleSaved({ ...oban, notes: 'From the left' }));
  await left.save(tastingDeleted(manyTastings[0].id));
  await right.save(settingsChanged({ volumeUnit: 'oz' }));
  await right.save(favoriteToggled(oban.id));
  await left.saveNow();

  const stored = await journalIn(database.entries());
  expect(stored.bottles).toMatchObject([{ notes: 'From the left', favorite: true }]);
  expect([left.state().journal, right.state().journal]).toEqual([stored, stored]);
  expect(database.batches).toHaveLength(4);
});

test.each([
  ['null', 'null'],
  ['a list', '[]'],
  ['nothing', ''],
  ['another id', JSON.stringify(aTasting(oban, { id: 'other' }))],
  ['a short wheel', JSON.stringify(aTasting(oban, { id: 'x', wheel: [1] }))],
  ['an impossible day', JSON.stringify(aTasting(oban, { id: 'x', date: '2025-02-31' }))],
  ['an object for text', JSON.stringify(aTasting(oban, { id: 'x', nose: {} }))],
])('a tasting that is %s is left out and left alone', async (_, text) => {
  const database = memoryDatabase({ ...entriesOf({ bottles: [oban] }), 'tasting:x': text });
  const app = await open(database);
  expect(app.state()).toMatchObject({
    journal: { bottles: [oban], tastings: [] },
    storage: { unreadable: 1 },
  });
  await app.save(bottleDeleted({ bottle: oban, keepTastings: false }));
  expect(database.data.get('tasting:x')).toBe(text);
});

test('damaged settings skip the age gate, and are set aside when the user sets new ones', async () => {
  const database = memoryDatabase({ ...entriesOf(), settings: '{"age' });
  const app = await open(database);
  expect(app.state().journal.settings.ageConfirmed).toBe(true);
  await app.save(bottleSaved(oban));
  expect(database.data.get('settings')).toBe('{"age');
  await app.save(settingsChanged({ volumeUnit: 'oz' }));
  expect(database.data.get('damaged:settings')).toBe('{"age');
  expect((await journalIn(database.entries())).settings.volumeUnit).toBe('oz');
});

test('migrations run in order, once, and are stored in one batch with their number', async () => {
  const key = `bottle:${oban.id}`;
  const append = (word) => (entries) => ({
    [key]: entries[key].replace(/(Oban[^"]*)/, `$1 ${word}`),
  });
  const migrations = [append('Little'), append('Bay')];
  const database = memoryDatabase(entriesOf({ bottles: [oban] }));
  await open(database, { migrations });
  expect((await open(database, { migrations })).state().journal.bottles[0].name).toBe(
    'Oban Little Bay',
  );
  expect(database.batches).toEqual([{ [key]: expect.any(String), format: '3' }]);
});

test('a huge paste does not reach the stored draft', async () => {
  const database = memoryDatabase(entriesOf());
  const app = await open(database);
  const links = newNoteLinks(oban);
  for (const nose of ['fig', 'x'.repeat(3e6)]) {
    await app.save(
      unfinishedNoteKept({ ...links, step: 1, form: { ...blankTastingForm(), nose } }),
    );
  }
  expect((await journalIn(database.entries())).unfinishedNotes).toMatchObject([
    { form: { nose: 'fig' } },
  ]);
});
