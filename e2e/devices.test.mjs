// A phone and a tablet, as two browser profiles that exchange backups through the real screens.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { aBottle, aRecord, entriesOf } from '../test/records.js';
import { backUp, pick } from './backups.mjs';
import { browserTests, until, userOf } from './browser.mjs';
import { attach, sidewaysJpeg, storedPhotos } from './photoFiles.mjs';
import { pickFiles } from './pickFiles.mjs';

const { browser } = await browserTests();

const SHEET = { 'cellar.csv': 'Name,ABV\nOban 14,43\nJura 10,40' };

function onTwoDevices(name, records, steps) {
  test(name, async () => {
    const entries = entriesOf(records);
    const sessions = [await browser.open({ entries }), await browser.open({ entries })];
    try {
      await steps(...sessions.map((session) => ({ ...session, ...userOf(session.page) })));
      assert.deepEqual(
        sessions.flatMap(({ problems }) => problems),
        [],
      );
    } finally {
      for (const { context } of sessions) await context.close();
    }
  });
}

async function importFiles({ page, tap }, files) {
  await pickFiles(page, 'Import', files);
  await tap('Import now');
  await tap('Done');
}

async function addNoteAndPhoto({ page, tap, type, find, see }) {
  await tap('Oban 14');
  await tap('Edit');
  await tap('More details');
  await type('Notes', 'From Rab');
  await attach(page, await sidewaysJpeg(page));
  await find('button', 'Remove photo').waitFor();
  await tap('Save');
  await see('Bottle saved');
}

/** Leaves the device that restores in its preview. */
async function offer(from, to) {
  await from.tab('More');
  const { buffer } = await backUp(from.page);
  await to.tab('More');
  await pick(to.page, 'Restore', buffer);
}

async function restoreNow({ tap, see }) {
  await tap('Restore now');
  await see(/^Restored$/);
  await tap('Done');
}

async function expectNoteAndPhoto({ page, tap, see }) {
  await page.reload();
  await tap('Oban 14');
  await see('From Rab');
  assert.equal((await storedPhotos(page, 'full')).length, 1);
  await page.getByTestId('photo-full').locator('img').waitFor();
}

onTwoDevices('edits outlive a later import of the same sheet', {}, async (old, fresh) => {
  await importFiles(old, SHEET);
  await addNoteAndPhoto(old);
  await old.tap('Adjust level');
  await old.type('Level', '55');
  await old.tap('Save level');
  await importFiles(fresh, SHEET);

  await offer(fresh, old);
  await old.see('Nothing to restore');
  await old.tap('Done');
  await offer(old, fresh);
  await fresh.see('Level: 100% → 55%');
  await restoreNow(fresh);
  for (const device of [old, fresh]) {
    await expectNoteAndPhoto(device);
    await device.see('55%');
  }
});

onTwoDevices('a backup brings the photos that its own CSV files lacked', {}, async (old, fresh) => {
  await importFiles(old, SHEET);
  await addNoteAndPhoto(old);
  await old.tab('More');
  const downloads = [];
  old.page.on('download', (download) => downloads.push(download));
  await old.tap('Export CSV');
  await until(() => downloads.length === 2);
  const files = {};
  for (const one of downloads) files[one.suggestedFilename()] = await readFile(await one.path());

  await importFiles(fresh, files);
  await offer(old, fresh);
  await fresh.see('Photo: none → a photo');
  await restoreNow(fresh);
  await expectNoteAndPhoto(fresh);
});

const oban = aBottle({ name: 'Oban 14' });

onTwoDevices('a note, a photo and a star all stay', { bottles: [oban] }, async (phone, tablet) => {
  await addNoteAndPhoto(phone);
  await tablet.tap('Favorite: Oban', 'checkbox');
  for (const [from, to] of [
    [tablet, phone],
    [phone, tablet],
  ]) {
    await offer(from, to);
    await restoreNow(to);
  }
  for (const device of [phone, tablet]) {
    await expectNoteAndPhoto(device);
    assert.equal(await device.find('checkbox', 'Favorite: Oban').last().isChecked(), true);
  }
});

onTwoDevices(
  'a deleted bottle and a wish that came true are gone on both',
  { bottles: [oban], wishes: [aRecord('wishes', { name: 'Brora 30', abv: 50 })] },
  async (phone, tablet) => {
    for (const button of ['Oban 14', 'Delete bottle', 'Delete']) await phone.tap(button);
    await tablet.tab('More');
    for (const button of ['Wishlist', 'Got it', 'Save', 'Back']) await tablet.tap(button);

    await offer(tablet, phone);
    await phone.find('button', 'Bring back: Oban 14').waitFor();
    await restoreNow(phone);
    await offer(phone, tablet);
    await restoreNow(tablet);
    for (const { page, tab, tap, see } of [phone, tablet]) {
      await page.reload();
      await see('Brora 30');
      await see('1 bottle');
      await tab('More');
      await tap('Wishlist');
      await see('Nothing on your wishlist');
    }
  },
);
