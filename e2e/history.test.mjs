import assert from 'node:assert/strict';
import { aBottle, entriesOf } from '../test/records.js';
import { browserTests } from './browser.mjs';

const { inBrowser } = await browserTests();
const entries = entriesOf({ bottles: [aBottle({ name: 'Oban 14' })] });

const back = async (page) => {
  await page.evaluate(() => history.back());
  await page.waitForTimeout(150);
};
const isLeft = (page) => page.waitForURL('**/blank').then(() => true);

inBrowser(
  'Back leaves a dialog, a screen and a tab before the app',
  { entries },
  async ({ page, find, tap, tab, see }) => {
    await tab('More');
    await tap('Dilution');
    await back(page);
    await see('Volume unit');
    await back(page);
    await tap('Oban 14');
    await tap('Adjust level');
    await back(page);
    assert.equal(await find('button', 'Save level').count(), 0);
    await find('button', 'Edit bottle').waitFor();
    await back(page);
    await find('button', 'Add bottle').waitFor();
    await back(page);
    assert.ok(await isLeft(page));
  },
);

inBrowser(
  'Back asks about a changed form, each time',
  { entries },
  async ({ page, find, tap, type, see }) => {
    await tap('Add bottle');
    await type('Name', 'Jura');
    await back(page);
    await tap('Keep editing');
    assert.equal(await find('textbox', 'Name').inputValue(), 'Jura');
    await back(page);
    await tap('Discard');
    await see('1 bottle');
  },
);

inBrowser(
  'the app’s own Back and a reload leave no dead steps behind',
  { entries },
  async ({ page, tap, see }) => {
    await tap('Oban 14');
    await tap('Back');
    await tap('Oban 14');
    await tap('Edit bottle');
    await page.reload();
    await see('1 bottle');
    await page.waitForFunction(() => !history.state?.depth);
    await back(page);
    assert.ok(await isLeft(page));
  },
);

inBrowser(
  'Back closes a dialog of the first screen, which leaves no dead step behind',
  { entries },
  async ({ page, tap }) => {
    const dialog = page.locator('[aria-modal="true"]');
    for (const name of ['Sort', 'Status']) {
      await tap(name);
      await page.waitForFunction(() => history.state?.depth === 1);
      await back(page);
      await dialog.waitFor({ state: 'detached' });
    }
    await tap('Sort');
    await tap('Cancel');
    await page.waitForFunction(() => !history.state?.depth);
    await back(page);
    assert.ok(await isLeft(page));
  },
);

inBrowser(
  'Back closes a selection’s dialog, then the selection, and then leaves the app',
  { entries: entriesOf({ bottles: [aBottle({ name: 'Oban 14' }), aBottle({ name: 'Jura' })] }) },
  async ({ page, find, tap, see }) => {
    await tap('Select');
    await tap('Select all');
    await tap('Move');
    await back(page);
    assert.equal(await find('textbox', 'Location').count(), 0);
    await see('2 selected');
    await back(page);
    await find('button', 'Add bottle').waitFor();
    await back(page);
    assert.ok(await isLeft(page));
  },
);
