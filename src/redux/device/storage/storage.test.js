import { memoryDatabase, openOn as open } from '../../../../test/database.js';
import { aBottle, aTasting, bottleDeleted, entriesOf, shown } from '../../../../test/records.js';
import { newNoteLinks } from '../../features/tastings/form.js';
import { journalPatched, batchActions } from '../../records/journal/journal.js';
import { settingsChanged } from '../../records/journal/settings.js';
import { bottleAdded, bottleEdited } from '../../records/kinds/bottles.js';
import { tastingDeleted, tastingEdited } from '../../records/kinds/tastings.js';
import { blankTastingForm, unfinishedNoteKept } from '../../records/kinds/unfinishedNotes.js';
import { saveChange } from './save.js';
import { selectIsSaved } from './status.js';

const journalIn = async (entries) => (await open(memoryDatabase(entries))).state().journal;

const oban = aBottle({ name: 'Oban' });
const manyTastings = Array.from({ length: 1500 }, () => aTasting(oban));

test('a launch writes nothing and reads in chunks, and an edit writes one record', async () => {
  const database = memoryDatabase(entriesOf({ bottles: [oban], tastings: manyTastings }));
  const reads = [];
  database.before = (step, keys) => step === 'getMany' && reads.push(keys.length);
  const app = await open(database);
  await app.saveNow();
  expect(database.batches).toEqual([]);
  expect(Math.max(...reads)).toBe(500);

  await app.save(tastingEdited(manyTastings[700].id, { date: '2020-01-01' }));
  const edited = app.journal().tastings.at(-1);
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
    const commit = survivors.findIndex((journal) => shown(journal).bottles.length === 0);
    expect(commit).toBeGreaterThan(0);
    expect(survivors).toEqual(survivors.map((_, at) => (at < commit ? before : after)));
    expect(shown(after).tastings).toHaveLength(keepTastings ? 1500 : 0);
    expect(database.entries()).toEqual(entriesOf(after));
  },
);

test('a tombstone that could not be swept stays deleted, and goes at the next launch', async () => {
  const [tasting] = manyTastings;
  const database = memoryDatabase(entriesOf({ tastings: [tasting] }));
  const first = await open(database);
  database.failOn('removeMany');
  await first.save(tastingDeleted(tasting.id, { erase: true }));
  expect(first.state().storage.saveError).toBeNull();

  database.heal();
  expect(database.data.get(`tasting:${tasting.id}`)).toBe('"deleted"');
  const second = await open(database);
  expect(second.state()).toMatchObject({ journal: { tastings: [] }, storage: { unreadable: 0 } });
  expect(database.data.has(`tasting:${tasting.id}`)).toBe(false);
});

test('saves never overlap, so a slow one cannot undo a later one', async () => {
  const database = memoryDatabase(entriesOf());
  const app = await open(database);
  let delay = 30;
  database.before = () => new Promise((resolve) => setTimeout(resolve, delay));
  const slow = app.save(bottleAdded(oban));
  await new Promise((resolve) => setTimeout(resolve, 5));
  delay = 0;
  await Promise.all([slow, app.save(bottleEdited(oban.id, { name: 'Later' }))]);
  expect((await journalIn(database.entries())).bottles).toMatchObject([{ name: 'Later' }]);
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
  await app.save(bottleAdded(oban));
  expect(database.data.get('settings')).toBe('{"age');
  await app.save(settingsChanged({ volumeUnit: 'oz' }));
  expect(database.data.get('damaged:settings')).toBe('{"age');
  expect((await journalIn(database.entries())).settings.volumeUnit).toBe('oz');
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

test('a record that is saved again is not swept with its old tombstone', async () => {
  const [tasting] = manyTastings;
  const database = memoryDatabase(entriesOf({ tastings: [tasting] }));
  database.data.set(`bottle:${oban.id}`, '"deleted"');
  // The first read finds the tombstone, and the launch's own save is stuck behind a large change.
  database.data.set('staged:a:0', JSON.stringify([['tasting:gone', '"deleted"']]));
  database.data.set('staged', '["staged:a:0"]');
  database.failOn('setMany');
  const app = await open(database);
  database.heal();
  await app.save(bottleAdded(oban));
  await app.save(tastingDeleted(tasting.id));
  await app.save(journalPatched({ put: { tastings: [tasting] } }));
  expect(await journalIn(database.entries())).toMatchObject({
    bottles: [{ id: oban.id }],
    tastings: [tasting],
  });
});

test('a large change of the longest notes stays within the size of a row', async () => {
  const long = '崎"\u0001'.repeat(6000);
  const tastings = manyTastings
    .slice(0, 600)
    .map((tasting, at) =>
      at < 30 ? { ...tasting, nose: long, palate: long, finish: long } : tasting,
    );
  const database = memoryDatabase(entriesOf());
  const app = await open(database);
  await app.save(journalPatched({ put: { tastings } }));
  expect(app.state().storage.saveError).toBeNull();
  expect(database.entries()).toEqual(entriesOf({ tastings }));
});

test('a large change that fails for lack of room leaves nothing behind, and is tried again', async () => {
  const database = memoryDatabase(entriesOf());
  const app = await open(database);
  let writes = 0;
  database.before = (step) => {
    if (step === 'setMany' && (writes += 1) > 1) throw new Error('disk is full');
  };
  await app.save(journalPatched({ put: { tastings: manyTastings } }));
  expect(app.state().storage.saveError).toBe('disk is full');
  expect(database.entries()).toEqual(entriesOf());
  database.heal();
  await app.saveNow();
  expect(database.entries()).toEqual(entriesOf({ tastings: manyTastings }));
});

test('an edit keeps createdAt, and does not bring back a record that has gone', async () => {
  const app = await open(memoryDatabase(entriesOf({ bottles: [oban] })));
  await app.save(bottleEdited(oban.id, { name: 'Oban 14' }));
  const [edited] = app.journal().bottles;
  expect(edited).toEqual({
    ...oban,
    name: 'Oban 14',
    updatedAt: expect.any(String),
    stamps: { name: edited.updatedAt },
  });
  expect(edited.updatedAt > oban.updatedAt).toBe(true);
  await app.save(bottleDeleted({ bottle: edited, keepTastings: true }));
  await app.save(bottleEdited(oban.id, { name: 'Oban 18' }));
  expect([app.journal().bottles, shown(app.journal()).bottles]).toEqual([[edited], []]);
});

test('one unreadable part refuses the whole change', async () => {
  const database = memoryDatabase(entriesOf({ bottles: [oban] }));
  const app = await open(database);
  const change = batchActions(
    bottleEdited(oban.id, { name: 'Oban 14' }),
    settingsChanged({ pourMl: NaN }),
  );
  expect(await app.store.dispatch(saveChange(change))).toBe(false);
  expect(app.journal().bottles).toEqual([oban]);
  expect(database.batches).toEqual([]);
});

test('a change counts as saved only once it is stored', async () => {
  const database = memoryDatabase(entriesOf());
  const app = await open(database);
  database.failOn('setMany');
  const saving = app.store.dispatch(saveChange(bottleAdded(oban)));
  expect(selectIsSaved(app.state())).toBe(false);
  expect(await saving).toBe(false);
  database.heal();
  expect(await app.store.dispatch(saveChange(bottleEdited(oban.id, { favorite: true })))).toBe(
    true,
  );
  expect(selectIsSaved(app.state())).toBe(true);
});
