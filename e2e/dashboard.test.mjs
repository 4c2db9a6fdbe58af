import assert from 'node:assert/strict';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { browserTests } from './browser.mjs';

const { inBrowser } = await browserTests();

const bottles = [
  aBottle({ name: 'Ardbeg Ten', price: 1250, currency: '€', boughtOn: '2025-01-10' }),
  aBottle({ name: 'Oban 14', price: 64.5, currency: 'EUR', boughtOn: '2025-04-02' }),
];
const entries = entriesOf({ bottles, tastings: [aTasting(bottles[0], { rating: 90 })] });

inBrowser(
  'money is grouped as the browser’s locale does',
  { entries, locale: 'de-DE' },
  async ({ find, tab }) => {
    await tab('Dashboard');
    assert.match(await find('button', 'Spent').innerText(), /€1\.314,50/);
  },
);

inBrowser(
  'a bottle that is tasted from Never tasted has left that list',
  { entries },
  async ({ tap, tab, type, see }) => {
    await tab('Dashboard');
    await tap('Never tasted');
    await tap('Oban 14');
    await tap('Start tasting');
    await tab('Rating');
    await type('Rating', '80');
    await tap('Save');
    await tap('Leave it');
    await tap('Back');
    await see('No bottles here');
  },
);
