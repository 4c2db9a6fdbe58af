// Whole stories from an empty start, across the features.
import assert from 'node:assert/strict';
import { backUp, pick } from './backups.mjs';
import { browserTests } from './browser.mjs';
import { pickFiles } from './pickFiles.mjs';

const { inBrowser } = await browserTests();

const SHEET = `Whisky;ABV;Size;Left;Score
Lagavulin 16;43;70cl;50%;90
Glenfarclas 15;46;70cl;3/4;86`;

inBrowser(
  'a collector moves in, and goes from a gap to a wish to the bottle that closes it',
  {},
  async ({ page, find, tap, tab, type, see, pours }) => {
    await tap('Yes');
    await pickFiles(page, 'Import', { 'sheet.csv': SHEET });
    await tap('Import now');
    await tap('Fill in details');
    await tap('Accept all');
    await page.waitForTimeout(300);
    await page.reload();

    await tab('Flights');
    await tap('Region Contrast');
    await see('Needs 1 more region');
    await tap('Add to wishlist: A Highland whisky');
    await tap('Got it: A Highland whisky');
    await type('Name', 'Oban 14');
    await type('ABV', '43');
    await tap('Save');
    await tap('Add this pour');
    await see('Readiness 100');
    assert.deepEqual((await pours()).sort(), ['Glenfarclas 15', 'Lagavulin 16', 'Oban 14']);

    await tab('More');
    await tap('Wishlist');
    await see('Nothing on your wishlist');
    await tab('Dashboard');
    for (const region of ['Highland', 'Islay', 'Speyside']) await find('button', region).waitFor();
  },
);

inBrowser(
  'a learner notes a dram, wants it, pairs it, and has it all on a new device',
  {},
  async ({ page, context, find, tap, tab, type, see }) => {
    await tap('Yes');
    await tab('Tastings');
    await tap('Start tasting');
    await type('Search', 'Ledaig 10');
    await tap('Taste');
    await type('Rating', '87');
    await tap('Save');
    await tap('Ledaig 10');
    await tap('Add pairing');
    await type('Subject', 'Stilton');
    await tap('Rating 5', 'radio');
    await tap('Save');
    await tap('View');
    await tap('Want it');
    await tab('More');
    const { buffer } = await backUp(page);

    const devtools = await context.newCDPSession(page);
    const { origin } = new URL(page.url());
    await page.goto('about:blank');
    await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await page.goto(origin);
    await tap('Yes');
    await pick(page, 'Restore', buffer);
    await tap('Restore now');
    await tap('Done');
    await tab('More');
    await tap('Wishlist');
    await see('last rated 87');
    await tap('Back');
    await tap('Pairings');
    await find('button', 'Stilton with Ledaig 10').waitFor();
  },
);
