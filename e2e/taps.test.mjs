import assert from 'node:assert/strict';
import { aBottle, entriesOf, realCellar } from '../test/records.js';
import { browserTests } from './browser.mjs';

const { inBrowser } = await browserTests();

const AFTERMATH_MS = 500;

async function middleOf(control) {
  // Waits until nothing covers it, such as the shield of the tap before.
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/**
 * Two clicks, the second a little to the side, as a finger's would be. Neither waits for the page,
 * which on a busy machine would stretch the gap.
 */
async function doubleTap(control, gapMs) {
  const page = control.page();
  const [x, y] = await middleOf(control);
  const first = page.mouse.click(x, y);
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  await Promise.all([first, page.mouse.click(x + 5, y - 4)]);
  await page.waitForTimeout(AFTERMATH_MS);
}

const cellar = { entries: entriesOf({ bottles: realCellar() }) };
const favorites = ['Oban', 'Scapa', 'Tormore'].map((name) => aBottle({ name, favorite: true }));
const threeFavorites = { entries: entriesOf({ bottles: favorites }) };

for (const gap of [130, 250]) {
  inBrowser(
    `taps ${gap} ms apart remove one pour`,
    cellar,
    async ({ find, tap, tab, see, pours }) => {
      await tab('Flights');
      await tap('Peat Ladder');
      await see('Readiness');
      const before = await pours();
      await doubleTap(find('button', 'Remove').first(), gap);
      assert.deepEqual(await pours(), before.slice(1));
    },
  );

  inBrowser(`taps ${gap} ms apart on Swap pick no bottle`, cellar, async ({ find, tap, tab }) => {
    await tab('Flights');
    await tap('Peat Ladder');
    await doubleTap(find('button', 'Swap').first(), gap);
    assert.equal(await find('textbox', 'Search').last().isVisible(), true);
    assert.equal(await find('button', 'Cancel').count(), 1);
  });

  inBrowser(`taps ${gap} ms apart unstar one favorite`, threeFavorites, async ({ find, tap }) => {
    await tap('Favorites', 'checkbox');
    await doubleTap(find('checkbox', 'Favorite: Oban'), gap);
    assert.equal(await find('checkbox', 'Favorite: ').count(), 2);
  });

  inBrowser(`taps ${gap} ms apart on Save reach no tab`, cellar, async ({ find, tap, type }) => {
    await tap('Add bottle');
    await type('Name', 'Oban');
    await type('ABV', '43');
    await doubleTap(find('button', 'Save'), gap);
    assert.equal(await find('tab', 'Cellar').getAttribute('aria-selected'), 'true');
  });

  inBrowser(`taps ${gap} ms apart export once`, cellar, async ({ page, find, tab }) => {
    const files = [];
    page.on('download', (download) => files.push(download.suggestedFilename()));
    await tab('More');
    await Promise.all([
      page.waitForEvent('download'),
      doubleTap(find('button', 'Export CSV'), gap),
    ]);
    assert.deepEqual(files, [...new Set(files)]);
  });
}

inBrowser(
  'a second touch that lifts late still does nothing',
  { ...threeFavorites, hasTouch: true },
  async ({ page, context, find, tap }) => {
    await tap('Favorites', 'checkbox');
    const [x, y] = await middleOf(find('checkbox', 'Favorite: Oban'));
    const devtools = await context.newCDPSession(page);
    const touch = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.touchscreen.tap(x, y);
    await page.waitForTimeout(130);
    await touch('touchStart', [{ x, y }]);
    await page.waitForTimeout(250);
    await touch('touchEnd', []);
    await page.waitForTimeout(AFTERMATH_MS);
    assert.equal(await find('checkbox', 'Favorite: ').count(), 2);
  },
);

inBrowser(
  'a chip ignores a quick second tap, and a nearby control answers it',
  threeFavorites,
  async ({ page, find }) => {
    const filter = find('checkbox', 'Favorites');
    await doubleTap(filter, 130);
    assert.equal(await filter.isChecked(), true);
    await filter.click();

    const stars = ['Oban', 'Scapa'].map((name) => find('checkbox', `Favorite: ${name}`));
    const places = [await middleOf(stars[0]), await middleOf(stars[1])];
    for (const place of places) await page.mouse.click(...place);
    assert.deepEqual([await stars[0].isChecked(), await stars[1].isChecked()], [false, false]);
  },
);

inBrowser(
  'a paste of 10 MB is refused, and never reaches the page',
  { ...cellar, permissions: ['clipboard-write'] },
  async ({ page, find, tap, tab, see }) => {
    await page.evaluate(() => {
      window.longest = 0;
      const note = ({ target }) => (window.longest = Math.max(window.longest, target.value.length));
      document.addEventListener('input', note, true);
      return navigator.clipboard.writeText('peat and smoke\n'.repeat(700_000));
    });
    async function pasteInto(name, limit) {
      const field = find('textbox', name);
      await field.fill('Ardbeg Ten');
      await field.press('ControlOrMeta+V');
      await see(`The limit is ${limit} characters`);
      assert.equal(await field.inputValue(), 'Ardbeg Ten');
    }
    await pasteInto('Search', '120');
    await tap('Ardbeg Ten');
    await tap('Start tasting');
    await tab('Nose');
    await pasteInto('Nose', '20,000');
    assert.ok((await page.evaluate(() => window.longest)) < 41_000);
  },
);
