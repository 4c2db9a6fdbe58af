import { readFileSync } from 'node:fs';
import { launchWith, shows, tab, tap } from '../../../test/app';
import {
  RELEASED_BACKUP,
  RELEASED_BACKUP_WITH_GUEST,
  underTodaysNames,
} from '../../../test/backups';
import { openInRestore, storedPhotos } from '../../../test/backupSteps';
import { filesOfZip } from '../../../test/zip';

/** Restores a backup, checks that every record is there, and returns its files and the app. */
async function restoreWhole(path, itsFormat) {
  const zip = readFileSync(path);
  const files = Object.fromEntries(filesOfZip(zip).map(({ name, content }) => [name, content]));
  const app = await launchWith();
  await openInRestore(zip);
  expect([shows('Damaged records'), shows('Missing photos')]).toEqual([false, false]);
  await tap('Restore now');

  const { app: _app, format, createdAt, damaged, ...journal } = JSON.parse(files['journal.json']);
  expect(format).toBe(itsFormat);
  const { settings, ...lists } = journal;
  // Later formats may add fields.
  const restarted = await app.restart();
  const restored = restarted.storedJournal();
  expect(restored.settings).toMatchObject(underTodaysNames(settings));
  for (const [list, records] of Object.entries(lists)) {
    // A deletion's days are counted anew on each device.
    const expected = records.map(({ keptSince, ...record }) => underTodaysNames(record));
    expect(restored[list]).toMatchObject(expected);
  }
  return { files, app: restarted };
}

test('a phone restores the backup that 0.2.0 made in a browser, whole', async () => {
  const { files } = await restoreWhole(RELEASED_BACKUP, 2);
  expect(storedPhotos()['bottles.jpg']).toEqual({
    full: files['bottles.jpg'],
    thumb: files['bottles.thumb.jpg'],
  });
});

test('a comparison of 0.2.0 comes back with its guest’s bottle', async () => {
  await restoreWhole(RELEASED_BACKUP_WITH_GUEST, 2);
  expect(shows('2 bottles')).toBe(true);
  await tab('Flights');
  await tab('Comparative');
  await tap('Comparison');
  expect(['Lagavulin 16', 'Talisker 10', '85'].map(shows)).toEqual([true, true, true]);
});

test('a phone restores the backup that 0.3.0 made in a browser, and its deleted bottle stays deleted', async () => {
  const { files, app } = await restoreWhole('test/fixtures/backup-0.3.0.zip', 3);
  expect(storedPhotos()['tastings.jpg']).toEqual({
    full: files['tastings.jpg'],
    thumb: files['tastings.thumb.jpg'],
  });
  const names = app.journal().bottles.map(({ name }) => name);
  expect(names).toEqual(['Ardbeg Uigeadail', 'Clynelish 14', 'Oban 14', 'Talisker Storm']);
});
