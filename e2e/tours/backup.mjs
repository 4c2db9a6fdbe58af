import { kindOf } from '../../src/redux/records/journal/journal.js';
import { withEdit } from '../../src/redux/records/base/stamps.js';
import { backupFiles, backupOf } from '../../test/backups.js';
import { aBottle, aRecord, aTasting, entriesOf, realCellar } from '../../test/records.js';
import { zipOf } from '../../test/zip.js';
import { pick, seedPhotos } from '../backups.mjs';
import { userOf } from '../browser.mjs';

const edited = (bottle, fields) =>
  withEdit(kindOf('bottles'), bottle, fields, '2025-09-01T00:00:00.000Z');

const markOf = ({ id }) =>
  aRecord('deletions', { id: `bottle:${id}`, keptSince: new Date().toISOString() });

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
  const bottles = [...realCellar(), ...Array.from({ length: 30 }, () => aBottle())];
  const [first, second, ...rest] = bottles;
  const added = aBottle({ name: 'Ledaig 10', photoName: 'gone.jpg' });
  const backup = await backupOf({
    bottles: [
      first,
      edited(second, { notes: 'Figs, dates and a little smoke', favorite: true }),
      ...rest,
      added,
      aBottle({ abv: 0 }),
    ],
    tastings: [aTasting(added), aTasting(added)],
    wishes: ['Brora 30', 'Port Ellen 1979', 'Rosebank 12'].map((name) =>
      aRecord('wishes', { name }),
    ),
    pours: [aRecord('pours', { bottleId: second.id })],
    deletions: [markOf(rest[0])],
  });
  const here = {
    bottles: [
      edited(first, { photoName: 'label.jpg' }),
      { ...second, notes: 'From Rab' },
      { ...rest[0], photoName: 'label.jpg' },
      ...rest.slice(1),
    ],
    deletions: rest.slice(1, 3).map(markOf),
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
    await see('Deleted here since');
    await visit('restore-preview');
    await tap('Bring back');
    await visit('restore-bring-back');
    await tap('Show all');
    await visit('restore-all');
    await tap('Cancel');
    await tap('Restore now');
    await see(/^Restored$/);
    await visit('restore-done');
    await tap('Done');
    await tap('Recently deleted');
    await visit('recently-deleted');
    await tap('Empty');
    await visit('recently-deleted-question');
    await tap('Erase');
    await visit('recently-deleted-empty');
  });
}
