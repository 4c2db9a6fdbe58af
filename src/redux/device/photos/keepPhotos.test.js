import { memoryDatabase } from '../../../../test/database.js';
import { Paths, putFile } from '../../../../test/native/expo-file-system.js';
import { aBottle, aTasting, entriesOf } from '../../../../test/records.js';
import { journalPatched, KINDS } from '../../records/journal/journal.js';
import { openJournal } from '../../store.js';
import { phoneDatabase } from '../storage/phoneDatabase.js';
import { holdPhotos } from './holds.js';
import { keepPhotos, REMOVE_AFTER_MS, SWEEP_AFTER_MS } from './keepPhotos.js';
import { adoptPhoto, listPhotos } from './photoStore.js';

const oban = aBottle({ photoName: 'oban.jpg' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function addPhotos(...names) {
  const made = (size) => putFile(`${Paths.cache.uri}${size}`, size);
  for (const name of names) await adoptPhoto(name, { full: made('full'), thumb: made('thumb') });
}

async function open(entries, ...photos) {
  await addPhotos(...photos);
  const database = memoryDatabase(entries);
  const { store, saveNow } = openJournal(phoneDatabase(database));
  keepPhotos(store);
  await jest.advanceTimersByTimeAsync(50);
  expect(store.getState().storage.phase).toBe('ready');
  return { database, saveNow, patch: (change) => store.dispatch(journalPatched(change)) };
}

async function photosAfter(ms = 2 * REMOVE_AFTER_MS) {
  await jest.advanceTimersByTimeAsync(ms);
  return listPhotos();
}

const afterSweep = () => photosAfter(SWEEP_AFTER_MS + 2 * REMOVE_AFTER_MS);

test('a replaced photo goes, and then the deleted record’s', async () => {
  const { patch } = await open(entriesOf({ bottles: [oban] }), 'oban.jpg', 'new.jpg');
  patch({ put: { bottles: [{ ...oban, photoName: 'new.jpg' }] } });
  expect(await photosAfter()).toEqual(['new.jpg']);
  patch({ remove: { bottles: [oban.id] } });
  expect(await photosAfter()).toEqual([]);
});

test('a photo stays until the change that dropped it is stored', async () => {
  const { patch, database, saveNow } = await open(entriesOf({ bottles: [oban] }), 'oban.jpg');
  database.failOn('setMany');
  patch({ remove: { bottles: [oban.id] } });
  holdPhotos(['oban.jpg'])();
  expect(await afterSweep()).toEqual(['oban.jpg']);
  database.heal();
  await saveNow();
  expect(await photosAfter()).toEqual([]);
});

test('a photo stays while the record that has it is still to be stored', async () => {
  const { patch, database } = await open(entriesOf(), 'oban.jpg');
  const release = holdPhotos(['oban.jpg']);
  database.failOn('setMany');
  patch({ put: { bottles: [oban] } });
  release();
  expect(await photosAfter()).toEqual(['oban.jpg']);
});

test('a shared photo goes with the last record that has it', async () => {
  const tasting = aTasting(aBottle(), { bottleId: null, photoName: 'oban.jpg' });
  const { patch } = await open(entriesOf({ bottles: [oban], tastings: [tasting] }), 'oban.jpg');
  patch({ remove: { bottles: [oban.id] } });
  expect(await photosAfter()).toEqual(['oban.jpg']);
  patch({ remove: { tastings: [tasting.id] } });
  expect(await photosAfter()).toEqual([]);
});

test('a held photo goes when its last holder lets go', async () => {
  const { patch } = await open(entriesOf({ bottles: [oban] }), 'oban.jpg');
  const [form, undo] = [holdPhotos(['oban.jpg']), holdPhotos(['oban.jpg'])];
  patch({ remove: { bottles: [oban.id] } });
  form();
  form();
  expect(await afterSweep()).toEqual(['oban.jpg']);
  undo();
  expect(await photosAfter()).toEqual([]);
});

test('leftovers are swept, but not at launch', async () => {
  await open(entriesOf({ bottles: [oban] }), 'oban.jpg', 'leftover.jpg');
  expect(await photosAfter()).toEqual(['oban.jpg', 'leftover.jpg']);
  expect(await afterSweep()).toEqual(['oban.jpg']);
});

const torn = { 'bottle:torn': '{"id":"torn","photoName":"oban.jpg","na' };

test.each([
  ['was empty', {}],
  ['had settings but no record', entriesOf()],
  ['had lost its settings', entriesOf({ bottles: [aBottle()], settings: { ageConfirmed: false } })],
  ['had a damaged record', { ...entriesOf({ bottles: [aBottle()] }), ...torn }],
])('nothing is swept after a load that %s', async (_, entries) => {
  const { patch } = await open(entries, 'lost.jpg');
  patch({ put: { bottles: [aBottle()] } });
  expect(await afterSweep()).toEqual(['lost.jpg']);
});

test('a photo that a damaged record names is kept', async () => {
  const { patch } = await open({ ...entriesOf({ bottles: [oban] }), ...torn }, 'oban.jpg');
  patch({ remove: { bottles: [oban.id] } });
  expect(await photosAfter()).toEqual(['oban.jpg']);
});

test('an edit that drops no photo looks at no other record', async () => {
  const { patch } = await open(entriesOf({ bottles: [oban, aBottle()] }), 'oban.jpg');
  const photoOf = jest.spyOn(
    KINDS.find(({ list }) => list === 'bottles'),
    'photoOf',
  );
  patch({ put: { bottles: [{ ...oban, favorite: true }] } });
  expect(await photosAfter()).toEqual(['oban.jpg']);
  expect(photoOf.mock.calls.map(([{ id }]) => id)).toEqual([oban.id, oban.id]);
});
