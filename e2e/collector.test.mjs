import assert from 'node:assert/strict';
import { collection } from '../test/collection.js';
import { entriesOf } from '../test/records.js';
import { browserTests, stored } from './browser.mjs';

const { inBrowser } = await browserTests();

const { bottles, tastings } = collection();
for (const [at, bottle] of bottles.entries())
  if (at % 7 === 3 && at < 140) bottle.location = 'Garage';
const cellar = { entries: entriesOf({ bottles, tastings }) };

inBrowser(
  'moving 20 bottles that a search has found takes six taps, and one Undo',
  cellar,
  async ({ page, tap, type, see, countTaps }) => {
    const taps = await countTaps(async () => {
      await type('Search', 'garage');
      await tap('Select');
      await tap('Select all');
      await tap('Move');
      await type('Location', 'Attic');
      await tap('Save');
    });
    assert.equal(taps, 6);
    await see('Moved 20 bottles');
    await stored(page, '"location":"Attic"');
    await type('Search', 'attic');
    await see(/^20 of /);
    await tap('Undo');
    await see(/^0 of /);
  },
);

inBrowser('a pour takes one tap on a bottle', cellar, async ({ page, tap, see, countTaps }) => {
  await tap('Ardbeg Ten');
  assert.equal(await countTaps(() => tap('Pour')), 1);
  await see('About 355 ml left');
  await stored(page, '"ml":30');
  await page.reload();
  await see('Open · 50%');
});

inBrowser('a long press selects its bottle, and opens nothing', cellar, async ({ find, see }) => {
  await find('button', 'Ardbeg Ten').click({ delay: 800 });
  await see('1 selected');
  assert.equal(await find('checkbox', 'Ardbeg Ten').isChecked(), true);
});

inBrowser('eight rows fit a phone, above Add bottle', cellar, async ({ find, see }) => {
  await see('146 bottles and 4 samples');
  const { y: floor } = await find('button', 'Add bottle').boundingBox();
  const stars = await find('checkbox', 'Favorite: ').all();
  const boxes = await Promise.all(stars.map((star) => star.boundingBox()));
  assert.ok(boxes.filter(({ y, height }) => y + height <= floor).length >= 8);
});
