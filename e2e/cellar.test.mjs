import assert from 'node:assert/strict';
import { aBottle, entriesOf, realCellar } from '../test/records.js';
import { browserTests, stored } from './browser.mjs';

const { inBrowser } = await browserTests();

const SMALL_PHONE = { width: 320, height: 568 };

/** Waits until nothing hides the middle of an element, without scrolling to it. */
async function inSight(locator) {
  await locator.page().waitForFunction(
    (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 4, y + height / 2));
    },
    await locator.elementHandle(),
  );
}

inBrowser(
  'a full bottle takes five taps',
  { entries: entriesOf() },
  async ({ page, tap, type, see, countTaps }) => {
    const taps = await countTaps(async () => {
      await tap('Add bottle');
      await type('Name', 'Lagavulin 16 43%');
      await tap('Use these details');
      await tap('Use Ex-bourbon');
      await tap('Save');
    });
    assert.ok(taps <= 5, `${taps} taps`);
    await see('Bottle added');
    await stored(page, '"distillery":"Lagavulin"');
    await tap('Lagavulin 16');
    for (const fact of ['16 years', 'Islay', '4, heavy peat', 'Ex-bourbon']) await see(fact);
    await page.getByText('43%', { exact: true }).waitFor();
  },
);

const many = Array.from({ length: 2000 }, (_, at) => aBottle({ name: `Cask ${at}` }));

inBrowser(
  'a saved or renamed bottle is scrolled into sight, and the search stays in reach',
  { entries: entriesOf({ bottles: many }) },
  async ({ find, tap, type }) => {
    await type('Search', 'cask 7');
    await tap('Add bottle');
    await type('Name', 'Tobermory');
    await type('ABV', '46.3');
    await tap('Save');
    await inSight(find('button', 'Tobermory'));
    await inSight(find('textbox', 'Search'));
    await tap('Tobermory');
    await tap('Edit bottle');
    await type('Name', 'Cask 900 b');
    await tap('Save');
    await tap('Back');
    await inSight(find('button', 'Cask 900 b'));
  },
);

for (const [what, day, message] of [
  ['future', '2999-01-01', 'That date is in the future.'],
  ['half-typed', '', 'Pick a full date'],
]) {
  inBrowser(
    `a ${what} opening day comes into view when Save refuses it`,
    { entries: entriesOf({ bottles: [aBottle({ name: 'Oban' })] }), viewport: SMALL_PHONE },
    async ({ page, tap, type, see }) => {
      await tap('Oban');
      await tap('Edit bottle');
      await tap('More details');
      await page.getByLabel('Opened on', { exact: true }).fill(day);
      await type('Name', 'Oban 14');
      await tap('Save');
      await inSight(page.getByText(message));
      await tap('Day not known');
      await tap('Save');
      await see('Bottle saved');
      await stored(page, '"openedAt":null');
    },
  );
}

inBrowser(
  'on a small phone the header leaves more than half of the screen to the list',
  {
    entries: entriesOf({
      bottles: [...realCellar(), aBottle({ peatLevel: null }), aBottle({ owned: false })],
      settings: { cellarSort: 'lastTasted' },
    }),
    viewport: SMALL_PHONE,
  },
  async ({ find }) => {
    const { y } = await find('heading', 'No dated note').boundingBox();
    assert.ok(y < 0.4 * SMALL_PHONE.height, `The list starts at ${y}.`);
  },
);
