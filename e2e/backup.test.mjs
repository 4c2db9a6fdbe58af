import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { FORMAT } from '../src/redux/device/storage/format.js';
import { photosIn, RECORD_KINDS } from '../src/redux/records/journal/journal.js';
import {
  backupFiles,
  backupOf,
  everyKind,
  RELEASED_BACKUP,
  underTodaysNames,
  withoutForms,
} from '../test/backups.js';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { filesOfZip, zipOf } from '../test/zip.js';
import { backUp, pick, seedPhotos, storeOf } from './backups.mjs';
import { browserTests, stored, until, userOf } from './browser.mjs';

const { browser, inBrowser } = await browserTests();

const records = everyKind();
const names = [...photosIn(records)];

async function contentsOf(page) {
  const entries = Object.entries(await storeOf(page, 'journal', 'entries'));
  return {
    journal: Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)])),
    full: await storeOf(page, 'photos', 'full'),
    thumb: await storeOf(page, 'photos', 'thumb'),
  };
}

async function restore(page, file) {
  const { tap, see } = userOf(page);
  await pick(page, 'Restore', file);
  await tap('Restore now');
  await see(/^Restored$/);
}

const [atLaunch, forms] = withoutForms(records);

inBrowser(
  'every kind of record and every photo comes back in a fresh profile',
  { entries: entriesOf(atLaunch) },
  async ({ page, tab, tap, see }) => {
    await seedPhotos(page, names);
    await tab('More');
    await restore(page, await backupOf(forms));
    await tap('Done');
    const { name, buffer } = await backUp(page);
    assert.match(name, /^whisky-journal-\d{4}-\d\d-\d\d\.zip$/);
    await see('Backup made');
    await see('no changes since');
    const original = await contentsOf(page);
    for (const { list, prefix } of RECORD_KINDS) {
      assert.deepEqual(original.journal[prefix + records[list][0].id], records[list][0]);
    }
    assert.deepEqual(Object.keys(original.full), names.toSorted());
    // What a phone's unzip finds in it.
    assert.equal(filesOfZip(buffer).length, 4 + 2 * names.length);

    const fresh = await browser.open();
    const user = userOf(fresh.page);
    await user.tap('Yes');
    await user.see('Your cellar is empty');
    await restore(fresh.page, buffer);
    assert.deepEqual(await contentsOf(fresh.page), original);

    await user.tap('Done');
    await user.see('Ardbeg Uigeadail');
    await user.tab('More');
    await pick(fresh.page, 'Restore', buffer);
    await user.see('Nothing to restore');
    assert.deepEqual(fresh.problems, []);
    await fresh.context.close();
  },
);

inBrowser(
  'a phone’s backup restores, and Undo takes back its records and photos',
  { entries: entriesOf({ bottles: [aBottle({ name: 'Talisker 10' })] }) },
  async ({ page, tab, tap, see }) => {
    const before = await contentsOf(page);
    const photos = Object.fromEntries(names.map((name) => [name, { full: name, thumb: 'small' }]));
    const stray = { name: '../stray.jpg', content: 'x' };
    await tab('More');
    await restore(page, zipOf([...(await backupFiles(records, { photos })), stray]));
    const { full } = await contentsOf(page);
    assert.deepEqual(full, Object.fromEntries(names.map((name) => [name, btoa(name)])));

    await tap('Undo');
    await see('Restore undone');
    await until(async () => Object.keys(await storeOf(page, 'photos', 'full')).length === 0);
    assert.deepEqual(await contentsOf(page), before);
  },
);

inBrowser('the backup of 0.2.0 restores whole', { entries: entriesOf() }, async ({ page }) => {
  await restore(page, RELEASED_BACKUP);
  const { journal, full } = await contentsOf(page);
  const files = filesOfZip(readFileSync(RELEASED_BACKUP));
  const file = JSON.parse(files.find(({ name }) => name === 'journal.json').content);
  for (const { list, prefix } of RECORD_KINDS) {
    for (const record of file[list] ?? []) {
      const restored = journal[prefix + record.id];
      // Later formats add fields, also to an unfinished form.
      const { form, ...fields } = underTodaysNames(record);
      assert.deepEqual(restored, { ...restored, ...fields });
      if (form) assert.deepEqual(restored.form, { ...restored.form, ...form });
    }
  }
  const photos = files.filter(({ name }) => /^[^.]+\.jpg$/.test(name));
  assert.ok(photos.length > 0);
  for (const { name, content } of photos) assert.equal(full[name], content.toString('base64'));
});

inBrowser(
  'each bad file gets its own message, and changes nothing',
  { entries: entriesOf({ bottles: [aBottle()] }) },
  async ({ page, tab, see }) => {
    const photos = { [names[0]]: { full: 'a picture' } };
    const [journal, photo] = await backupFiles(records, { photos });
    const newer = journal.content.replace(`"format":${FORMAT}`, `"format":${FORMAT + 1}`);
    const before = await contentsOf(page);
    await tab('More');
    let button = 'Restore';
    for (const [file, cause] of [
      [Buffer.from('name,abv'), 'not a zip file'],
      [zipOf([journal, photo]).subarray(0, -200), 'its end is missing'],
      [zipOf([journal, { ...photo, crc: 1 }]), 'checksum'],
      [zipOf([photo]), 'holds no journal'],
      [zipOf([{ ...journal, size: 10 }]), 'checksum'],
      [zipOf([{ ...journal, content: newer }]), 'newer version'],
      [zipOf([journal, { ...photo, size: 26e6 }]), 'too large'],
      [zipOf([{ ...journal, encrypted: true }]), 'password'],
      [zipOf([journal, journal]), 'same name'],
    ]) {
      await pick(page, button, file);
      await see(cause);
      button = 'Choose a file';
    }
    assert.deepEqual(await contentsOf(page), before);
  },
);

inBrowser(
  'a page that is closed while it stores a restore has none of it',
  { entries: entriesOf() },
  async ({ page, tap, see }) => {
    const bottle = aBottle();
    const tastings = Array.from({ length: 3000 }, () => aTasting(bottle));
    await pick(page, 'Restore', zipOf(await backupFiles({ bottles: [bottle], tastings })));
    // From the thousandth write on, the transaction is kept busy and never ends.
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      let writes = 0;
      IDBObjectStore.prototype.put = function (...given) {
        const keepBusy = () => (this.count().onsuccess = keepBusy);
        window.stuck ||= (writes += 1) === 1000 && !!keepBusy();
        return put.apply(this, given);
      };
    });
    await tap('Restore now');
    await page.waitForFunction(() => window.stuck);
    page.on('dialog', (dialog) => dialog.accept());
    await page.reload();
    await see('Your cellar is empty');
    assert.deepEqual(await storeOf(page, 'journal', 'entries'), entriesOf());
  },
);

inBrowser(
  'a journal that ends in 240 million newlines restores',
  { entries: entriesOf() },
  async ({ page, see }) => {
    const [journal] = await backupFiles({ bottles: [aBottle({ name: 'Oban 14' })] });
    const zip = zipOf([{ ...journal, content: journal.content + '\n'.repeat(240e6) }], 9);
    assert.ok(zip.length < 1e6);
    await restore(page, zip);
    await see('Oban 14');
  },
);

inBrowser(
  'after a restore that was too large is undone, the space comes back and a star is saved',
  { entries: entriesOf({ bottles: [aBottle({ name: 'Jura' })] }), onDisk: true, quota: 4e6 },
  async ({ page, tab, tap, see }) => {
    const bottle = aBottle();
    const photos = Object.fromEntries(
      Array.from({ length: 60 }, (_, at) => [
        `${at}.jpg`,
        { full: randomBytes(55000), thumb: 'small' },
      ]),
    );
    const tastings = Array.from({ length: 5000 }, (_, at) =>
      aTasting(bottle, {
        photoName: at < 60 ? `${at}.jpg` : null,
        nose: randomBytes(20).toString('hex'),
      }),
    );
    await tab('More');
    await pick(page, 'Restore', await backupOf({ bottles: [bottle], tastings }, { photos }));
    await tap('Restore now');
    await see(/^Not saved yet$/);
    await tap('Undo');
    await tab('Cellar');
    await tap('Favorite: Jura', 'checkbox');
    await see('The storage is full');
    // Looking into a database meanwhile would keep it open.
    await page.getByText('The storage is full').waitFor({ state: 'hidden' });
    await stored(page, '"favorite":true');
  },
);
