import { readFileSync } from 'node:fs';
import { launchWith, shows, tap } from '../../../test/app';
import { RELEASED_BACKUP, underTodaysNames } from '../../../test/backups';
import { openInRestore, storedPhotos } from '../../../test/backupSteps';
import { filesOfZip } from '../../../test/zip';

test('a phone restores the backup that 0.2.0 made in a browser, whole', async () => {
  const zip = readFileSync(RELEASED_BACKUP);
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
  expect(storedPhotos()['bottles.jpg']).toEqual({
    full: files['bottles.jpg'],
    thumb: files['bottles.thumb.jpg'],
  });
});
