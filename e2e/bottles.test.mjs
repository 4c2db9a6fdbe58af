import assert from 'node:assert/strict';
import { collection } from '../test/collection.js';
import { entriesOf } from '../test/records.js';
import { browserTests, stored } from './browser.mjs';

const { inBrowser } = await browserTests();

inBrowser(
  'among 150 bottles, the form fits a phone’s screen, and a rum takes five taps',
  { entries: entriesOf(collection()), viewport: { width: 390, height: 844 } },
  async ({ page, find, tap, type, countTaps }) => {
    const taps = await countTaps(async () => {
      await tap('Add bottle');
      await type('Name', 'Worthy Park 109 Overproof 54,5%');
      const [fold, save] = await Promise.all(
        ['More details', 'Save'].map((name) => find('button', name).boundingBox()),
      );
      assert.ok(fold.y + fold.height < save.y, `The fold ends at ${fold.y + fold.height}.`);
      await tap('Use these details');
      await tap('Use Unaged');
      await tap('Save');
    });
    assert.equal(taps, 5);
    await stored(
      page,
      '"distillery":"Worthy Park","spiritType":"rum","style":"Overproof","batch":null,"region":"Jamaica","caskType":"Unaged"',
    );
  },
);
