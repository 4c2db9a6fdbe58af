import assert from 'node:assert/strict';
import { seededJournal, SIZES } from '../bench/journal.mjs';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { browserTests, stored, until } from './browser.mjs';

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

/** Drags a real touch through some points, given from the middle of a drawing. */
async function dragOn({ page, context }, testId, points) {
  const { x, y, width } = await page.getByTestId(testId).boundingBox();
  const devtools = await context.newCDPSession(page);
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const [at, [right, down]] of points.entries()) {
    const place = { x: x + width / 2 + right, y: y + width / 2 + down };
    await touch(at ? 'touchMove' : 'touchStart', [place]);
  }
  await touch('touchEnd', []);
}

inBrowser(
  'the wheel and the dial follow a finger, and the screen holds still',
  { entries: entriesOf({ bottles: [oban] }), hasTouch: true },
  async (session) => {
    const { page, find, tap, tab } = session;
    const wheelIs = (words) => page.getByLabel(`Flavor wheel: ${words}`, { exact: true }).waitFor();
    await tap('Oban 14');
    await tap('Start tasting');
    await tab('Wheel');
    await page.getByTestId('radar').click({ trial: true });
    const place = await page.getByTestId('radar').boundingBox();

    await dragOn(session, 'radar', [[78, 0]]);
    await wheelIs('spicy 3 of 5');
    // Out from the middle, and astray over the next spoke.
    await dragOn(session, 'radar', [
      [0, 0],
      [0, -40],
      [10, -90],
      [80, -160],
    ]);
    await wheelIs('fruity 5 of 5, spicy 3 of 5');
    await dragOn(session, 'radar', [
      [78, 0],
      [40, 0],
      [-30, 0],
    ]);
    await wheelIs('fruity 5 of 5');
    assert.equal(await find('slider', 'Fruity').inputValue(), '5');
    assert.deepEqual(await page.getByTestId('radar').boundingBox(), place);

    await tab('Rating');
    const rating = find('textbox', 'Rating');
    await dragOn(session, 'dial', [[0, -112]]);
    await until(async () => (await rating.inputValue()) === '75');
    await dragOn(session, 'dial', [
      [0, -112],
      [60, -90],
      [91, -66],
    ]);
    await until(async () => (await rating.inputValue()) === '90');
  },
);

inBrowser(
  'a double tap on a swatch or a term picks it once',
  { entries: entriesOf({ bottles: [oban] }) },
  async ({ page, find, tap, tab }) => {
    await tap('Oban 14');
    await tap('Start tasting');
    for (const [step, role, name] of [
      ['Color', 'radio', 'Amber'],
      ['Nose', 'checkbox', 'fig'],
    ]) {
      await tab(step);
      await find(role, name).dblclick();
      await page.waitForTimeout(400);
      assert.equal(await find('textbox', step).inputValue(), name);
    }
  },
);
