import assert from 'node:assert/strict';
import { aBottle, entriesOf } from '../test/records.js';
import { backUp } from './backups.mjs';
import { browserTests, until } from './browser.mjs';
import { withShareSheet } from './phones.mjs';

const { inBrowser } = await browserTests();
const onAPhone = { entries: entriesOf({ bottles: [aBottle()] }), beforeLoad: withShareSheet };

const setSheet = (page, values) => page.evaluate((to) => Object.assign(window.sheet, to), values);
const firstShared = async (page) =>
  (await page.waitForFunction(() => window.sheet.shared[0])).jsonValue();

inBrowser('the CSV files go to one share sheet', onAPhone, async ({ page, tab, tap }) => {
  await tab('More');
  await tap('Export CSV');
  assert.deepEqual(await firstShared(page), ['tastings.csv', 'bottles.csv']);
});

inBrowser(
  'a backup that outlasts its tap asks for another, and counts only once it is shared',
  onAPhone,
  async ({ page, tab, tap, see }) => {
    await tab('More');
    await setSheet(page, { isTapStale: true, refusal: 'AbortError' });
    await tap('Back up');
    await tap('Share');
    await see('No backup made');
    await see('no backup yet');

    await setSheet(page, { isTapStale: true, refusal: '' });
    await tap('Back up');
    await tap('Share');
    assert.match(String(await firstShared(page)), /^whisky-journal-.*\.zip$/);
    await see('no changes since');
  },
);

inBrowser('what the sheet refuses is downloaded', onAPhone, async ({ page, tab, see }) => {
  await tab('More');
  await setSheet(page, { refusal: 'NotAllowedError' });
  assert.match((await backUp(page)).name, /\.zip$/);
  await see('Backup made');
});

inBrowser(
  'a Mac downloads every file, since its sheet can’t save them',
  { ...onAPhone, userAgent: 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)' },
  async ({ page, tab, tap }) => {
    const names = [];
    page.on('download', (download) => names.push(download.suggestedFilename()));
    await tab('More');
    await tap('Export CSV');
    await until(() => names.length === 2);
    assert.deepEqual(names, ['tastings.csv', 'bottles.csv']);
  },
);
