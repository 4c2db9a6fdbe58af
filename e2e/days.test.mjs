// Whole stories from an empty start, across the features, on a phone and on a tablet.
import assert from 'node:assert/strict';
import { backUp, pick } from './backups.mjs';
import { browserTests } from './browser.mjs';
import { printedBy } from './printing.mjs';
import { pickFiles } from './pickFiles.mjs';

const { inBrowser } = await browserTests();

const DEVICES = {
  'a phone in light': { viewport: { width: 390, height: 844 }, colorScheme: 'light' },
  'a tablet in dark': { viewport: { width: 1024, height: 768 }, colorScheme: 'dark' },
};

function day(story, steps) {
  for (const [device, options] of Object.entries(DEVICES)) {
    inBrowser(`on ${device}, ${story}`, options, steps);
  }
}

const SHEET = `Whisky;ABV;Size;Left;Score
Lagavulin 16;43;70cl;50%;90
Glenfarclas 15;46;70cl;3/4;86`;

day(
  'a collector moves in, and goes from a gap to a wish to the bottle that closes it',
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

day(
  'a learner notes a dram, wants it, pairs it, and has it all on a new device',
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

const SHELF = `Whisky;Region;Cask;ABV;Age;Size;Left
Auchentoshan 12;Lowlands;Bourbon;40;12;70cl;100%
Clynelish 14;Highlands;Bourbon;46;14;70cl;80%
Glenfarclas 105;Speyside;Oloroso;60;;70cl;90%`;
/** What eight pours of 35 ml, or 40% of a bottle, leave after one flight and after two. */
const LEVELS = {
  'Auchentoshan 12': [60, 20],
  'Clynelish 14': [40, 0],
  'Glenfarclas 105': [50, 10],
  'Springbank 15': [60, 20],
};
const GUESTS = { 'Lagavulin 16': '43', 'Talisker 10': '45.8' };
const SIX = [...Object.keys(LEVELS), ...Object.keys(GUESTS)];

const namesIn = (text) => SIX.filter((name) => text.includes(name));

async function stockTheShelf({ page, tap, type }) {
  await tap('Yes');
  await pickFiles(page, 'Import', { 'shelf.csv': SHELF });
  await tap('Import now');
  await tap('Done');
  await tap('Add bottle');
  await type('Name', 'Springbank 15');
  await tap('Use these details');
  await type('ABV', '46');
  await tap('Save');
}

async function inviteEight({ tap, type, see }) {
  await tap('The evening');
  for (let people = 1; people < 8; people += 1) await tap('Increase People');
  await type('Pour size', '35');
  await see('That takes 280 ml from each bottle.');
  await tap('Done');
}

async function planSix(user) {
  const { tap, tab, type, see, pours } = user;
  await tab('Flights');
  await tap('My own lineup');
  for (const name of Object.keys(LEVELS)) await tap(name, 'checkbox');
  for (const [name, abv] of Object.entries(GUESTS)) {
    await tap('Add a guest');
    await type('Name', name);
    await type('ABV', abv);
    await tap('Use these details', 'checkbox');
    await tap('Add to the flight');
  }
  await tap('Save plan');
  await inviteEight(user);
  await tap('Save changes');
  await see('Set out 48 glasses');
  assert.deepEqual((await pours()).sort(), SIX.toSorted());
  assert.deepEqual(namesIn((await printedBy(user, 'Tasting mat')).text), SIX);
}

async function pourOpenly({ page, tap, tab, type, see, pours }) {
  const order = await pours();
  await tap(`Start tasting: ${order[0]}`);
  await tab('Rating');
  for (const at of order.keys()) {
    await tab(`Glass ${at + 1}`);
    await type('Rating', String(80 + at));
  }
  await tap('Save');
  await see('Rated 85');
  await tap('Mark done');
  await see('Each level goes down by 280 ml (8 × 35 ml).');
  assert.deepEqual(namesIn(await page.getByRole('dialog').innerText()), Object.keys(LEVELS));
  await tap('Mark done');
  await see('Ranking');
  assert.equal(await page.getByTestId('place').first().textContent(), `1st${order[5]}85`);
  await tap('Back');
}

async function pourBlind(user) {
  const { page, find, tap, tab } = user;
  await tab('Blind');
  await tap('New blind round');
  await inviteEight(user);
  await tap('Choose bottles');
  for (const name of SIX) await tap(name, 'checkbox');
  await tap('Use these');
  await tap('Start round');
  assert.deepEqual(namesIn((await printedBy(user, 'Mat and score sheet')).text), []);

  await tap('Hand over');
  await find('button', 'Hold to see').hover();
  await page.mouse.down();
  await page.getByTestId('key-line').first().waitFor();
  const key = (await page.getByTestId('key-line').allTextContents()).flatMap(namesIn);
  await page.mouse.up();
  await tap('Done pouring');

  // The host names every bottle but the last, and guesses nothing else.
  for (const name of key.slice(0, 5)) {
    await tap(name, 'radio');
    await tap('Next glass');
  }
  await tap('Reveal');
  await tap('Reveal');
  // Of 30 facts, the casks of the three bottles that were typed in are unknown.
  await find('heading', 'Score 10/54').waitFor();
  assert.deepEqual(
    (await page.getByTestId('revealed-glass').allTextContents()).flatMap(namesIn),
    key,
  );
  await tap('Lower the levels');
  await tap('Save levels');
}

async function checkLevels({ find, tab, see }, flights) {
  await tab('Cellar');
  await see('4 bottles');
  for (const [name, levels] of Object.entries(LEVELS)) {
    const level = levels[flights - 1];
    const shown = level ? `· ${level}%` : 'Empty';
    await find('button', name).filter({ hasText: shown }).waitFor();
  }
}

day(
  'a host pours six drams for eight, two of them guests’, openly and then blind',
  async (user) => {
    await stockTheShelf(user);
    await planSix(user);
    await pourOpenly(user);
    await checkLevels(user, 1);
    await user.tab('Flights');
    await pourBlind(user);
    await user.see('Levels saved');
    await user.page.reload();
    await checkLevels(user, 2);
  },
);
