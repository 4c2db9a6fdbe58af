import { readFileSync } from 'node:fs';
import { launchWith, shows, tab, tap } from '../../../test/app';
import {
  RELEASED_BACKUP,
  RELEASED_BACKUP_WITH_GUEST,
  underTodaysNames,
} from '../../../test/backups';
import { openInRestore, storedPhotos } from '../../../test/backupSteps';
import { filesOfZip } from '../../../test/zip';

/** Restores a backup, checks that every record is there, and returns the backup's files. */
async function restoreWhole(path) {
  const zip = readFileSync(path);
  const files = Object.fromEntries(filesOfZip(zip).map(({ name, content }) => [name, content]));
  const app = await launchWith();
  await openInRestore(zip);
  expect([shows('Damaged records'), shows('Missing photos')]).toEqual([false, false]);
  await tap('Restore now');

  const { app: _app, format, createdAt, damaged, ...journal } = JSON.parse(files['journal.json']);
  expect(format).toBe(2);
  const { settings, ...lists } = journal;
  // Later formats may add fields.
  const restored = (await app.restart()).journal();
  expect(restored.settings).toMatchObject(underTodaysNames(settings));
  for (const [list, records] of Object.entries(lists)) {
    expect(restored[list]).toMatchObject(records.map(underTodaysNames));
  }
  return files;
}

test('a phone restores the backup that 0.2.0 made in a browser, whole', async () => {
  const files = await restoreWhole(RELEASED_BACKUP);
  expect(storedPhotos()['bottles.jpg']).toEqual({
    full: files['bottles.jpg'],
    thumb: files['bottles.thumb.jpg'],
  });
});

test('a comparison of 0.2.0 comes back with its guest’s bottle', async () => {
  await restoreWhole(RELEASED_BACKUP_WITH_GUEST);
  expect(shows('2 bottles')).toBe(true);
  await tab('Flights');
  await tab('Comparative');
  await tap('Comparison');
  expect(['Lagavulin 16', 'Talisker 10', '85'].map(shows)).toEqual([true, true, true]);
});
