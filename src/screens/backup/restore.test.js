import { act, screen, within } from '@testing-library/react-native';
import { isOffered, launchWith, settle, shows, tab, tap } from '../../../test/app';
import { backupFiles, backupOf, everyKind } from '../../../test/backups';
import {
  launchOnTabs,
  leftovers,
  openInRestore,
  picturesFor,
  storedPhotos,
  storePhotos,
} from '../../../test/backupSteps';
import { memoryDatabase } from '../../../test/database';
import { documentPicker } from '../../../test/native/expo-document-picker';
import { disk, files } from '../../../test/native/expo-file-system';
import { shareSheet } from '../../../test/native/react-native-share';
import { zipArchive } from '../../../test/native/react-native-zip-archive';
import { aPicture } from '../../../test/pictures';
import { aBottle, aTasting, journalOf } from '../../../test/records';
import { zipOf } from '../../../test/zip';
import { bottleEdited } from '../../redux/bottles/kind';
import { MIGRATIONS } from '../../redux/storage/format';
import { loadJournal } from '../../redux/storage/load';
import { phoneDatabase } from '../../redux/storage/phoneDatabase';

const LATER = '2025-09-01T00:00:00.000Z';
const records = everyKind();
const photos = picturesFor(records);

/** The number beside a line of the preview or the result. */
function countOf(label) {
  const line = screen.getAllByRole('listitem').find((item) => within(item).queryByText(label));
  return line ? Number(within(line).getByText(/^\d+$/).props.children) : undefined;
}

test('a backup made here brings everything back on a fresh install, and only once', async () => {
  storePhotos(photos);
  const old = await launchOnTabs(records);
  await tab('More');
  await tap('Back up');
  const [{ bytes }] = shareSheet.shared;
  screen.unmount();
  files.clear();

  let app = await launchWith();
  await openInRestore(bytes);
  expect(shows('Restore the backup of 14 Mar 2026?')).toBe(true);
  expect([app.journal(), storedPhotos()]).toEqual([journalOf(), {}]);
  await tap('Restore now');
  expect(shows('Restored')).toBe(true);
  await tap('Done');
  await settle(2000);
  expect(leftovers()).toEqual([]);

  await openInRestore(bytes);
  expect([shows('Nothing to restore'), isOffered('Restore now')]).toEqual([true, false]);
  app = await app.restart();
  expect([app.journal(), storedPhotos()]).toEqual([old.journal(), photos]);
});

test('the preview counts, and Undo takes back records and photos', async () => {
  const [a, b, c] = ['a', 'b', 'c'].map((name) => aBottle({ name, photoName: `${name}.jpg` }));
  const here = { bottles: [a, { ...b, updatedAt: LATER }] };
  const there = {
    bottles: [{ ...a, photoName: 'retaken.jpg', updatedAt: LATER }, b, c],
    tastings: [aTasting(c), aTasting(c)],
  };
  storePhotos(picturesFor(here));
  let app = await launchWith(here);
  await openInRestore(await backupOf(there, { photos: picturesFor(there) }));
  const lines = ['New', 'Newer in the backup', 'Kept, because newer here', 'Photos added'];
  expect(lines.map(countOf)).toEqual([3, 1, 1, 2]);
  expect(shows('2 tastings and 1 bottle')).toBe(true);

  await tap('Restore now');
  expect(app.journal().bottles).toEqual([there.bottles[0], here.bottles[1], c]);
  await settle(60000);
  await tap('Undo');
  expect(shows('Restore undone')).toBe(true);
  await settle(2000);
  app = await app.restart();
  expect([app.journal(), storedPhotos()]).toEqual([journalOf(here), picturesFor(here)]);
});

test('an edit made during the preview is not overwritten', async () => {
  const oban = aBottle();
  const app = await launchWith({ bottles: [oban] });
  await openInRestore(await backupOf({ bottles: [{ ...oban, notes: 'old', updatedAt: LATER }] }));
  act(() => void app.store.dispatch(bottleEdited(oban.id, { notes: 'just now' })));
  await tap('Restore now');
  expect([app.journal().bottles[0].notes, countOf('Kept, because newer here')]).toEqual([
    'just now',
    1,
  ]);
});

test('damaged records and missing photos are counted, and the rest is restored', async () => {
  const bottles = ['gone', 'no-picture', 'no-thumb'].map((name) =>
    aBottle({ name, photoName: `${name}.jpg` }),
  );
  const app = await launchWith();
  const extras = {
    damaged: { 'tasting:x': '{' },
    photos: { 'no-picture.jpg': { full: 'text' }, 'no-thumb.jpg': { full: aPicture() } },
  };
  await openInRestore(await backupOf({ bottles: [...bottles, aBottle({ abv: -1 })] }, extras));
  expect(['New', 'Damaged records', 'Missing photos'].map(countOf)).toEqual([3, 2, 1]);
  await tap('Restore now');
  expect(['Photos added', 'Missing photos'].map(countOf)).toEqual([1, 2]);
  expect(app.journal().bottles).toEqual(bottles);
  expect(storedPhotos()).toEqual({
    'no-thumb.jpg': { full: aPicture(), thumb: expect.any(Buffer) },
  });
});

test('mends a record that is damaged here, and a photo that has gone', async () => {
  const key = `tasting:${records.tastings[1].id}`;
  const { 'tastings.jpg': _gone, ...others } = photos;
  storePhotos({ ...others, 'bottles.jpg': { full: photos['bottles.jpg'].full } });
  const app = await launchOnTabs(records, { [key]: '{"id' });
  await openInRestore(await backupOf(records, { photos }));
  expect(['New', 'Mended', 'Photos added'].map(countOf)).toEqual([1, 1, 2]);
  await tap('Restore now');
  expect([app.journal(), storedPhotos()]).toEqual([journalOf(records), photos]);
  expect(app.database.entries()[`damaged:${key}`]).toBe('{"id');
});

test('a kill at any write leaves all of it or none, and never a record without its photo', async () => {
  const bottle = aBottle({ photoName: 'label.jpg' });
  const tastings = Array.from({ length: 1100 }, () => aTasting(bottle));
  const there = { bottles: [bottle], tastings, settings: { volumeUnit: 'oz' } };
  const app = await launchWith();
  await openInRestore(await backupOf(there, { photos: picturesFor(there) }));
  const kills = [];
  app.database.before = () => kills.push([app.database.entries(), storedPhotos()]);
  await tap('Restore now');
  kills.push([app.database.entries(), storedPhotos()]);

  const outcomes = new Set();
  for (const [entries, photosThen] of kills) {
    const { journal } = await loadJournal(phoneDatabase(memoryDatabase(entries)), MIGRATIONS);
    const whole = journal.tastings.length > 0;
    outcomes.add(whole);
    expect(journal).toEqual(journalOf(whole ? there : {}));
    if (whole) expect(photosThen).toEqual(picturesFor(there));
  }
  expect([kills.length > 5, outcomes.size]).toEqual([true, 2]);
});

test('can’t be cancelled once its records are being stored', async () => {
  const app = await launchWith();
  await openInRestore(await backupOf(records, { photos }));
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  app.database.before = () => held;
  await tap('Restore now');
  expect([shows('Saving the records'), shows(/^Restored/)]).toEqual([true, false]);
  await tap('Cancel');
  goOn();
  await settle();
  expect(shows(/^Restored/)).toBe(true);
});

test('is not called restored until it is stored', async () => {
  const app = await launchWith();
  await openInRestore(await backupOf(records, { photos }));
  app.database.failOn('setMany');
  await tap('Restore now');
  expect([shows('Not saved yet'), shows(/^Restored/)]).toEqual([true, false]);
  app.database.heal();
  await tap('Retry');
  expect(shows(/^Restored/)).toBe(true);
  expect((await app.restart()).journal()).toEqual(journalOf(records));
});

test('a disk that fills while photos are stored leaves nothing behind', async () => {
  const app = await launchWith();
  const lastWithoutThumb = { ...photos, 'tastings.jpg': { full: aPicture() } };
  await openInRestore(await backupOf(records, { photos: lastWithoutThumb }));
  disk.full = true;
  await tap('Restore now');
  expect([shows('Nothing was restored'), shows('not enough space')]).toEqual([true, true]);
  await tap('Back');
  await settle(2000);
  expect([app.journal(), storedPhotos(), leftovers()]).toEqual([journalOf(), {}, []]);
});

test('the check shows its progress and can be cancelled', async () => {
  const app = await launchWith();
  let goOn;
  zipArchive.beforeFile = ({ name }) =>
    name === 'tastings.jpg' && new Promise((resolve) => (goOn = resolve));
  await openInRestore(await backupOf(records, { photos }));
  const bar = screen.getByRole('progressbar', { name: 'Checking the backup' });
  expect(bar.props['aria-valuenow']).toBeGreaterThan(0);
  await tap('Cancel');
  goOn();
  await settle();
  expect([isOffered('Back up'), app.journal(), leftovers()]).toEqual([true, journalOf(), []]);
});

test('a cancelled picker does nothing, and one that fails says why', async () => {
  await launchWith();
  await tab('More');
  await tap('Restore');
  expect(shows('Merge a backup')).toBe(true);
  documentPicker.next = new Error('The provider has gone');
  await tap('Restore');
  expect(shows('The provider has gone')).toBe(true);
});

test('takes a backup that was unpacked and zipped again, and unpacks no stray entry', async () => {
  const own = (await backupFiles(records, { photos })).map(({ name, content }) => ({
    name: `whisky-journal (1)/${name}`,
    content,
  }));
  const strays = [
    '../../documents/photos/full/bottles.jpg',
    'whisky-journal (1)/../x.jpg',
    '/etc/x',
    '__MACOSX/whisky-journal (1)/._journal.json',
    'whisky-journal (1)/',
  ].map((name) => ({ name, content: '' }));
  const app = await launchWith();
  await openInRestore(zipOf([...strays, ...own]));
  await tap('Restore now');
  expect([app.journal(), storedPhotos()]).toEqual([journalOf(records), photos]);
  expect(zipArchive.unpacked).toEqual(own.map(({ name }) => name));
});
