import { act, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { pressBack, settle, shows, tab, tap, TODAY } from '../../../test/app';
import { everyKind, sharedPartOf, withoutForms } from '../../../test/backups';
import { launchOnTabs, leftovers, picturesFor, storePhotos } from '../../../test/backupSteps';
import { disk, files, Paths, putFile } from '../../../test/native/expo-file-system';
import { shareSheet } from '../../../test/native/react-native-share';
import { zipArchive } from '../../../test/native/react-native-zip-archive';
import { aBottle } from '../../../test/records';
import { filesOfZip } from '../../../test/zip';
import { countRecords } from '../../redux/records/journal/journal';
import { favoriteToggled } from '../../redux/records/kinds/bottles';
import { tastingDeleted } from '../../redux/records/kinds/tastings';

const records = everyKind();
const photos = picturesFor(records);

const sharedFiles = () =>
  Object.fromEntries(
    filesOfZip(shareSheet.shared[0].bytes).map((file) => [file.name, file.content]),
  );

async function onMore(journal = records, otherEntries = {}) {
  storePhotos(photos);
  const app = await launchOnTabs(journal, otherEntries);
  await tab('More');
  return app;
}

function expectNoBackup(app) {
  expect(shareSheet.shared).toEqual([]);
  expect(app.journal().settings.lastBackupAt).toBeNull();
  expect(leftovers()).toEqual([]);
}

test('shares one zip, named with the day, of the records, the photos and the CSV files', async () => {
  putFile(`${Paths.cache.uri}backup/killed/backup.zip`, 'half');
  storePhotos({ 'unused.jpg': photos['bottles.jpg'] });
  const app = await onMore();
  expect(shows(`${countRecords(records)} records, no backup yet`)).toBe(true);
  await tap('Back up');

  expect(shareSheet.shared).toMatchObject([
    { name: `whisky-journal-${TODAY}.zip`, type: 'application/zip' },
  ]);
  const {
    'journal.json': json,
    'bottles.csv': bottles,
    'tastings.csv': tastings,
    'scores.csv': scores,
    ...pictures
  } = sharedFiles();
  expect(JSON.parse(json)).toMatchObject(sharedPartOf(app.storedJournal()));
  expect([bottles, tastings, scores].map((csv) => parse(csv).length)).toEqual([
    4,
    3,
    1 + records.scores.length,
  ]);
  expect(pictures).toEqual(
    Object.fromEntries(
      Object.entries(photos).flatMap(([name, { full, thumb }]) => [
        [name, full],
        [name.replace('.jpg', '.thumb.jpg'), thumb],
      ]),
    ),
  );
  expect(shows('Backup made')).toBe(true);
  expect(leftovers()).toEqual([]);
});

test('More says when the last backup was made, and what has changed since', async () => {
  let app = await onMore(withoutForms(records)[0]);
  await tap('Back up');
  app = await app.restart();
  await tab('More');
  expect(shows('Last on 14 Mar 2026, no changes since')).toBe(true);
  act(() => {
    app.store.dispatch(favoriteToggled(records.bottles[0].id));
    app.store.dispatch(tastingDeleted(records.tastings[1].id));
  });
  await settle();
  expect(shows('Last on 14 Mar 2026, 2 changes since')).toBe(true);
});

test('damaged values travel as they are with their photos, and a missing photo is named', async () => {
  const torn = '{"id":"x","photoName":"bottles.jpg","na';
  await onMore({ bottles: [aBottle({ photoName: 'gone.jpg' })] }, { 'bottle:x': torn });
  await tap('Back up');
  expect(JSON.parse(sharedFiles()['journal.json']).damaged).toEqual({ 'bottle:x': torn });
  expect(sharedFiles()['bottles.jpg']).toEqual(photos['bottles.jpg'].full);
  expect(shows('Backup made, without 1 missing photo')).toBe(true);
});

test('a dismissed share sheet is no backup', async () => {
  const app = await onMore();
  shareSheet.dismissed = true;
  await tap('Back up');
  expect(shows('No backup made')).toBe(true);
  expectNoBackup(app);
});

test.each([
  ['Cancel', () => tap('Cancel')],
  ['Back', pressBack],
])('shows its progress, and %s stops it', async (_, stop) => {
  const app = await onMore();
  let goOn;
  let started = 0;
  zipArchive.beforeFile = () => (started += 1) === 6 && new Promise((resolve) => (goOn = resolve));
  await tap('Back up');
  const percent = screen.getByRole('progressbar', { name: 'Backing up' }).props['aria-valuenow'];
  expect(percent).toBeGreaterThan(20);
  expect(percent).toBeLessThan(80);

  await stop();
  goOn();
  await settle();
  expect([shows('Backup cancelled'), shows('Backing up'), started]).toEqual([true, false, 6]);
  expectNoBackup(app);
});

test.each([
  ['a full disk', () => (disk.full = true), 'not enough space'],
  [
    'a share sheet that fails',
    () => Share.open.mockRejectedValueOnce(new Error('No app')),
    'No app',
  ],
  [
    'a zip module that fails',
    () => (zipArchive.beforeFile = () => Promise.reject(new Error('unable to zip'))),
    'unable to zip',
  ],
])('%s is explained, and another try works', async (_, breakIt, cause) => {
  const app = await onMore();
  breakIt();
  await tap('Back up');
  expect([shows('No backup was made'), shows(cause)]).toEqual([true, true]);
  expectNoBackup(app);

  disk.full = false;
  zipArchive.beforeFile = () => {};
  await tap('Try again');
  expect([shareSheet.shared.length, shows('No backup was made')]).toEqual([1, false]);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  const inFolder = () => [...files].filter(([uri]) => uri.startsWith(`${disk.pickedFolder}/`));

  test('a backup goes to a folder that the user picks, beside one of the same day', async () => {
    const earlier = putFile(`${disk.pickedFolder}/whisky-journal-${TODAY}.zip`, 'earlier');
    const app = await onMore();
    await tap('Back up');
    await tap('Save to a folder');
    const [[, kept], [uri, saved]] = inFolder();
    expect([`${kept}`, uri]).toEqual(['earlier', earlier.replace('.zip', '-2.zip')]);
    expect(filesOfZip(saved).map(({ name }) => name)).toContain('journal.json');
    expect([shows('Backup made'), leftovers()]).toEqual([true, []]);
    expect(app.journal().settings.lastBackupAt).not.toBeNull();
  });

  test.each(['Cancel', 'Save to a folder'])('%s with no folder is no backup', async (answer) => {
    disk.pickedFolder = null;
    const app = await onMore();
    await tap('Back up');
    await tap(answer);
    expect(shows('No backup made')).toBe(true);
    expectNoBackup(app);
  });

  test('a full folder is no backup', async () => {
    const app = await onMore();
    await tap('Back up');
    disk.full = true;
    await tap('Save to a folder');
    expect(shows('not enough space')).toBe(true);
    expectNoBackup(app);
  });

  test.each([
    ['Yes, it is saved', true],
    ['No', false],
  ])('a shared backup counts by the user’s word: %s', async (answer, counts) => {
    const app = await onMore();
    await tap('Back up');
    await tap('Share');
    expect(shareSheet.shared).toHaveLength(1);
    await tap(answer);
    expect(app.journal().settings.lastBackupAt !== null).toBe(counts);
  });
});
