import { act, screen } from '@testing-library/react-native';
import { isOffered, launch, launchWith, settle, shows, tap, TODAY } from '../../../test/app';
import { everyKind, sharedPartOf } from '../../../test/backups';
import {
  emptyRecentlyDeleted,
  picturesFor,
  storedPhotos,
  storePhotos,
} from '../../../test/backupSteps';
import { memoryDatabase } from '../../../test/database';
import { disk, File, files } from '../../../test/native/expo-file-system';
import { aBottle, entriesOf, journalOf } from '../../../test/records';
import { COPY_AFTER_MS } from '../../redux/features/backup/safetyCopy';
import { bottleAdded, bottles } from '../../redux/records/kinds/bottles';

const DAY_MS = 24 * 3600 * 1000;
const records = everyKind();

const copies = () =>
  Object.fromEntries(
    [...files]
      .filter(([uri]) => uri.includes('/documents/safety/'))
      .map(([uri, bytes]) => [uri.split('/').at(-1), bytes.toString()]),
  );

async function addBottle(app, id) {
  act(() => void app.store.dispatch(bottleAdded({ id, name: id })));
  await settle(COPY_AFTER_MS + 100);
}

async function withCopy(journal = records) {
  const app = await launchWith(journal);
  await settle(COPY_AFTER_MS);
  return app;
}

/** The app as it starts on a later day, after Android has deleted its database. */
async function afterTheLoss(entries = {}) {
  screen.unmount();
  await settle(DAY_MS);
  return launch(memoryDatabase(entries));
}

test('one copy is kept, off the launch path and at most daily', async () => {
  const app = await launchWith(records);
  expect(copies()).toEqual({});
  await settle(COPY_AFTER_MS);
  const first = copies();
  expect(JSON.parse(first[`journal-${TODAY}.json`])).toMatchObject(
    sharedPartOf(journalOf(records)),
  );

  await addBottle(app, 'same day');
  expect(copies()).toEqual(first);
  await settle(DAY_MS);
  await addBottle(app, 'next day');
  expect(Object.keys(copies())).toEqual(['journal-2026-03-15.json']);
  expect(JSON.parse(copies()['journal-2026-03-15.json'])).toMatchObject(
    sharedPartOf(app.storedJournal()),
  );
});

test('a full disk leaves the last copy whole', async () => {
  const app = await withCopy();
  const first = copies();
  await settle(DAY_MS);
  disk.full = true;
  await addBottle(app, 'more');
  expect(copies()).toEqual(first);
});

test('a kill while the next copy is written leaves the last one to offer', async () => {
  const app = await withCopy();
  await settle(DAY_MS);
  jest.spyOn(File.prototype, 'move').mockImplementation(() => new Promise(() => {}));
  await addBottle(app, 'more');
  expect(Object.keys(copies())).toContain('partial');
  const next = await afterTheLoss();
  await tap('Restore now');
  expect(next.storedJournal()).toEqual(journalOf(records));
});

test('a journal that the user has emptied keeps no copy', async () => {
  const bottle = aBottle();
  const app = await withCopy({ bottles: [bottle] });
  act(() => void app.store.dispatch(bottles.deleted(bottle.id)));
  await emptyRecentlyDeleted();
  await settle(COPY_AFTER_MS + 100);
  expect(copies()).toEqual({});
});

test('what is erased leaves the copy on the same day', async () => {
  const bottle = aBottle({ notes: 'a secret' });
  const app = await withCopy({ bottles: [bottle, aBottle()] });
  act(() => void app.store.dispatch(bottles.deleted(bottle.id)));
  await emptyRecentlyDeleted();
  await settle(COPY_AFTER_MS);
  expect(Object.values(copies()).map((text) => text.includes('a secret'))).toEqual([false]);
});

test('it is offered before the age gate until it is answered, and restores with the photos', async () => {
  storePhotos(picturesFor(records));
  await withCopy();
  const kept = copies();
  let app = await afterTheLoss();
  expect([shows('safety copy on 14 Mar 2026'), isOffered('Yes')]).toEqual([true, false]);
  await settle(DAY_MS);
  expect([copies(), app.database.entries()]).toEqual([kept, {}]);

  app = await app.restart();
  await tap('Restore now');
  expect([shows('records restored'), isOffered('Yes')]).toEqual([true, false]);
  await settle(COPY_AFTER_MS);
  app = await app.restart();
  expect([app.storedJournal(), storedPhotos()]).toEqual([journalOf(records), picturesFor(records)]);
});

test('it is offered too if the database was lost in use, and holds only what came after', async () => {
  await withCopy();
  const late = aBottle({ name: 'Zuidam' });
  const { settings: _settings, format: _format, ...entries } = entriesOf({ bottles: [late] });
  const app = await afterTheLoss(entries);
  await settle(COPY_AFTER_MS);
  await tap('Restore now');
  expect(app.storedJournal()).toEqual(
    journalOf({ ...records, bottles: [...records.bottles, late] }),
  );
});

test('a restore that can’t be stored does not cost the copy', async () => {
  await withCopy();
  const kept = copies();
  const app = await afterTheLoss();
  app.database.failOn('setMany');
  await tap('Restore now');
  await settle(COPY_AFTER_MS);
  expect([shows('not saved yet'), shows('records restored'), copies()]).toEqual([
    true,
    false,
    kept,
  ]);
});

test('declining it takes a second answer', async () => {
  await withCopy();
  await afterTheLoss();
  await tap('Start without it');
  await tap('Keep it');
  expect(Object.keys(copies()).length).toBe(1);
  await tap('Start without it');
  await tap('Delete the copy');
  expect([copies(), isOffered('Yes')]).toEqual([{}, true]);
});

test('a copy that can’t be read says so, and is kept', async () => {
  await withCopy();
  const uri = [...files.keys()].find((one) => one.includes('/safety/'));
  files.set(uri, files.get(uri).subarray(0, 500));
  await afterTheLoss();
  await tap('Restore now');
  expect([shows('could not be restored'), files.has(uri)]).toEqual([true, true]);
  expect(isOffered('Start without it')).toBe(true);
});
