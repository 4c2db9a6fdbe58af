import { backupFiles, backupOf } from '../../test/backups.js';
import { aBottle, aRecord, aTasting, entriesOf } from '../../test/records.js';
import { zipOf } from '../../test/zip.js';
import { pick, seedPhotos } from '../backups.mjs';
import { userOf } from '../browser.mjs';

const LATER = '2025-09-01T00:00:00.000Z';

/** Holds up every job at its next read of a file, until the function that it resolves to is called. */
async function holdFiles(page) {
  await page.evaluate(() => {
    const [{ arrayBuffer }, held] = [Blob.prototype, Promise.withResolvers()];
    window.letGo = (error) => {
      Blob.prototype.arrayBuffer = arrayBuffer;
      if (error) held.reject(new DOMException('', error));
      else held.resolve();
    };
    Blob.prototype.arrayBuffer = function () {
      return held.promise.then(() => arrayBuffer.call(this));
    };
  });
  return (error) => page.evaluate((name) => window.letGo(name), error);
}

export async function tour(walk) {
  const bottles = Array.from({ length: 60 }, () => aBottle());
  const [first, second, ...rest] = bottles;
  const added = aBottle({ photoName: 'gone.jpg' });
  const backup = await backupOf({
    bottles: [first, { ...second, updatedAt: LATER }, ...rest, added, aBottle({ abv: 0 })],
    tastings: [aTasting(added), aTasting(added)],
    wishes: [aRecord('wishes'), aRecord('wishes')],
  });
  const here = {
    bottles: [{ ...first, photoName: 'label.jpg', updatedAt: LATER }, second, ...rest],
  };

  await walk(entriesOf(here), async (page, visit) => {
    const { tab, tap, see } = userOf(page);
    await tab('More');
    await visit('backup-more');

    await seedPhotos(page, ['label.jpg']);
    let letGo = await holdFiles(page);
    await tap('Back up');
    await see('Backing up');
    await visit('backup-progress');
    await letGo('QuotaExceededError');
    await see('not enough space');
    await visit('backup-failed');
    await tap('Close');

    await pick(page, 'Restore', zipOf(await backupFiles({})).subarray(0, -30));
    await see('its end is missing');
    await visit('restore-refused');
    letGo = await holdFiles(page);
    await pick(page, 'Choose a file', backup);
    await see('Checking the backup');
    await visit('restore-checking');
    await letGo();
    await see('Newer in the backup');
    await visit('restore-preview');
    await tap('Restore now');
    await see(/^Restored$/);
    await visit('restore-done');
  });
}
