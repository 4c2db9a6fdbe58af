import assert from 'node:assert/strict';
import { seededJournal, SIZES } from '../bench/journal.mjs';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { browserTests, stored } from './browser.mjs';

const { inBrowser } = await browserTests();

inBrowser(
  'a dram at a bar takes six taps from launch, also with an empty cellar',
  { entries: entriesOf() },
  async ({ page, find, tap, tab, type, see, countTaps }) => {
    const taps = await countTaps(async () => {
      await tab('Tastings');
      await tap('Start tasting');
      await type('Search', 'Lagavulin 16');
      await tap('Taste ‘Lagavulin 16’');
      await tap('90 points');
      await tap('Save');
    });
    assert.equal(taps, 6);
    await see('Tasting saved');
    await stored(page, '"owned":false');
    await page.reload();
    await tab('Tastings');
    await find('button', 'Lagavulin 16').getByLabel('rated 90').waitFor();
  },
);

const large = seededJournal(SIZES.large, 1);
const needle = { ...large.tastings.at(-7), nose: 'honey, a wet Labrador by the fire' };

inBrowser(
  'one note among 20,000 is found by a word of its nose',
  { entries: entriesOf({ ...large, tastings: large.tastings.with(-7, needle) }) },
  async ({ page, tab, type, see }) => {
    await tab('Tastings');
    await type('Search', 'labrador');
    await see(/^1 of 20,?000 notes$/);
    assert.deepEqual(await page.getByTestId('highlight').allTextContents(), ['Labrador']);
    await page.getByRole('button', { name: /wet Labrador/ }).click();
    await page.getByText(needle.nose, { exact: true }).waitFor();
  },
);

const oban = aBottle({ name: 'Oban 14' });

inBrowser(
  'a term of one’s own goes from the bank into a note and its wheel',
  { entries: entriesOf({ bottles: [oban] }) },
  async ({ page, find, tap, tab, type, see }) => {
    await tab('More');
    await tap('Vocabulary');
    await tap('Add term');
    await type('Term', 'wet wool');
    await tap('Peaty', 'radio');
    await tap('Save');
    await see('Term saved');

    await tab('Tastings');
    await tap('Start tasting');
    await tap('Oban 14');
    await tab('Nose');
    await find('textbox', 'Nose').pressSequentially('fig, we');
    await tap('wet wool', 'checkbox');
    await tab('Wheel');
    await tap('Start from your words');
    await tap('Save');
    await tap('85 points');
    await tap('Save');
    await tap('Leave it');
    await page.getByRole('button', { name: /fig, wet wool/ }).click();
    await find('img', 'Flavor wheel: fruity 2 of 5, peaty 2 of 5').waitFor();
  },
);

const older = Array.from({ length: 300 }, () => aTasting(oban, { rating: 90 }));

inBrowser(
  'a saved note is scrolled into sight, wherever it belongs',
  { entries: entriesOf({ bottles: [oban], tastings: older }) },
  async ({ page, tap, tab, type }) => {
    await tab('Tastings');
    await tap('Sort');
    await tap('Rating');
    await tap('Start tasting');
    await type('Search bottles', 'House pour');
    await tap('Taste ‘');
    await tap('70 points');
    await tap('Save');
    await page.waitForFunction(() => {
      const box = document.querySelector('[aria-label="rated 70"]')?.getBoundingClientRect();
      return box && box.top > 0 && box.bottom < innerHeight;
    });
  },
);
