import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { browserTests, stored, userOf } from './browser.mjs';
import { pickFiles } from './pickFiles.mjs';

const { browser, inBrowser } = await browserTests();
const empty = { entries: entriesOf() };
const fixture = (name) => ({ [name]: readFileSync(`test/fixtures/import/${name}`) });

const scriptsOf = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join(),
  );

inBrowser('a known file is in after 3 taps from the empty cellar', empty, async (user) => {
  const { page, tap, see, countTaps } = user;
  await see('Your cellar is empty');
  assert.doesNotMatch(await scriptsOf(page), /readImport/);
  const taps = await countTaps(async () => {
    await pickFiles(page, 'Import', fixture('whiskybase-en.csv'));
    await see('5 bottles and 1 tasting');
    await tap('Import now');
  });
  // The third is the one on the file, in the system's picker.
  assert.equal(taps, 2);
  assert.match(await scriptsOf(page), /readImport/);
  await see('Your journal has gained');
  await page.reload();
  await see('Wild Turkey Rare Breed');
});

inBrowser('Windows-1252 is read, and Undo takes the import back', empty, async (user) => {
  const { page, tap, see } = user;
  await pickFiles(page, 'Import', fixture('own-sheet.csv'));
  await see('Jameson Distiller’s Safe');
  await tap('Import now');
  await stored(page, 'Cruach-Mhòna');
  await tap('Undo');
  await see('Import undone');
  await page.reload();
  await see('Your cellar is empty');
});

inBrowser('a workbook’s reader is fetched only when one is picked', empty, async (user) => {
  const { page, tap, see } = user;
  await pickFiles(page, 'Import', fixture('notes-log.csv'));
  await see('3 drams and 3 tastings');
  assert.doesNotMatch(await scriptsOf(page), /workbook/);
  await tap('Cancel');

  for (const name of ['cellar.ods', 'cellar-libreoffice.xlsx']) {
    await pickFiles(page, 'Import', fixture(name));
    await see('5 bottles and 2 tastings');
    await tap(name.endsWith('ods') ? 'Cancel' : 'Import now');
  }
  assert.match(await scriptsOf(page), /workbook/);
  await stored(page, '"boughtOn":"2024-03-04"');
});

inBrowser('a spinner is on screen before a workbook holds the thread', empty, async (user) => {
  const { page, tap, see } = user;
  const open = async () => {
    await pickFiles(page, 'Import', fixture('cellar.ods'));
    await see('5 bottles and 2 tastings');
  };
  // The second time, the reader's code is there at once.
  await open();
  await tap('Cancel');
  await page.evaluate(() => {
    window.framesWithSpinner = 0;
    requestAnimationFrame(function count() {
      if (document.querySelector('[aria-label="Opening the file"]')) window.framesWithSpinner += 1;
      requestAnimationFrame(count);
    });
    const { decode } = TextDecoder.prototype;
    TextDecoder.prototype.decode = function (...bytes) {
      window.framesBeforeReading ??= window.framesWithSpinner;
      return decode.apply(this, bytes);
    };
  });
  await open();
  assert.ok((await page.evaluate(() => window.framesBeforeReading)) >= 2);
});

inBrowser('an answer given while 50,000 rows are checked counts', empty, async (user) => {
  const { page, tap, see } = user;
  const rows = Array.from({ length: 50000 }, (_, at) => `Cask no ${at},46`);
  await pickFiles(page, 'Import', { 'long.csv': `Name,ABV\n${rows.join('\n')}` });
  await tap('Drams I tried', 'radio');
  await see('50,000 drams');
});

const bottle = aBottle({ name: 'Càirdeas', levelPct: 45.5 });
const full = entriesOf({ bottles: [bottle], tastings: [aTasting(bottle, { nose: '=tar 🥃' })] });

inBrowser('the downloaded files come back on another device', { entries: full }, async (user) => {
  const files = {};
  const both = new Promise((resolve) =>
    user.page.on('download', async (download) => {
      files[download.suggestedFilename()] = readFileSync(await download.path());
      if (Object.keys(files).length === 2) resolve();
    }),
  );
  await user.tab('More');
  await user.tap('Export CSV');
  await both;

  const { page, context } = await browser.open(empty);
  await pickFiles(page, 'Import', files);
  await userOf(page).tap('Import now');
  // The file has the level, but not when it was read.
  await stored(page, full[`bottle:${bottle.id}`].split('"levelAt"')[0]);
  await stored(page, '"nose":"=tar 🥃"');
  await context.close();
});
