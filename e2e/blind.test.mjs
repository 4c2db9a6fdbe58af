import assert from 'node:assert/strict';
import { aBottle, entriesOf, journalOf } from '../test/records.js';
import { withRound } from '../test/rounds.js';
import { browserTests, stored } from './browser.mjs';

const { inBrowser } = await browserTests();

const bottles = [
  aBottle({ name: 'Ardbeg Ten', region: 'Islay', caskType: 'Ex-bourbon', ageYears: 10 }),
  aBottle({ name: 'Glenfarclas 105', region: 'Speyside', caskType: 'Oloroso', abv: 60 }),
];
const RIGHT = {
  'Ardbeg Ten': ['Islay', 'Bourbon', '46–55%', '10–14', 'Ardbeg Ten'],
  'Glenfarclas 105': ['Speyside', 'Sherry', '55.1–60%', 'NAS', 'Glenfarclas 105'],
};
const KEY = ['A Glenfarclas 105', 'B Ardbeg Ten'];
const toPour = entriesOf(
  withRound(journalOf({ bottles }), bottles.toReversed(), { stage: 'pouring', surprise: true }),
);

async function toBlind({ tab }) {
  await tab('Flights');
  await tab('Blind');
}

async function start(user, way) {
  await toBlind(user);
  await user.tap('New blind round');
  await user.tap(way, 'radio');
  await user.tap('Choose bottles');
  for (const { name } of bottles) await user.tap(name, 'checkbox');
  await user.tap('Use these');
  await user.tap('Start round');
}

/** All of glass A and the region of glass B, at one tap each and one for the move. */
async function guess({ tap, countTaps }, [a, b]) {
  const taps = await countTaps(async () => {
    for (const choice of RIGHT[a]) await tap(choice, 'radio');
    await tap('Next glass');
    await tap(RIGHT[b][0], 'radio');
  });
  assert.equal(taps, 7);
}

async function shownKey(page) {
  await page.getByTestId('key-line').first().waitFor();
  return page.getByTestId('key-line').allTextContents();
}

async function keyGone(page) {
  await page.getByTestId('key-line').first().waitFor({ state: 'detached' });
  assert.deepEqual(
    await page
      .getByText(/Ardbeg|Glenfarclas/)
      .filter({ visible: true })
      .all(),
    [],
  );
}

async function handOver(user) {
  await toBlind(user);
  await user.tap('Friday blind');
  await user.tap('Hand over');
  return user.find('button', 'Hold to see the key');
}

inBrowser('a helper’s round scores 12/20', { entries: entriesOf({ bottles }) }, async (user) => {
  const { page, find, tap } = user;
  await start(user, 'A helper pours');
  await tap('Hand over');
  await find('button', 'Hold to see the key').hover();
  await page.mouse.down();
  const key = await shownKey(page);
  await page.mouse.up();
  await keyGone(page);
  await tap('Done pouring');
  await guess(
    user,
    key.map((line) => line.slice(2)),
  );
  await tap('Reveal');
  await tap('Reveal');
  await find('heading', 'Score 12/20 (60%)').waitFor();
});

inBrowser(
  'a round on one’s own scores 12/20',
  { entries: entriesOf({ bottles }) },
  async (user) => {
    const { page, find, tap } = user;
    await start(user, 'On my own');
    await tap('Start guessing');
    await guess(user, ['Glenfarclas 105', 'Ardbeg Ten']);
    await tap('Lock guesses');
    await tap('Lock guesses');
    await stored(page, '"locked"');
    await page.reload();
    await toBlind(user);
    await tap('Blind round 1');
    await tap('Under glass A 2', 'radio');
    await tap('Under glass B 1', 'radio');
    await tap('Reveal');
    await tap('Reveal');
    await find('heading', 'Score 12/20 (60%)').waitFor();
  },
);

inBrowser(
  'a long, wandering touch holds the key',
  { entries: toPour, hasTouch: true },
  async (user) => {
    const { page, context } = user;
    const button = await handOver(user);
    await button.hover();
    const { x, y, width, height } = await button.boundingBox();
    const screen = await context.newCDPSession(page);
    const touch = (type, by) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: by === undefined ? [] : [{ x: x + width / 2 + by, y: y + height / 2 - by }],
      });

    for (const end of ['touchEnd', 'touchCancel']) {
      await touch('touchStart', 0);
      await page.waitForTimeout(1200);
      await touch('touchMove', 25);
      await page.waitForTimeout(200);
      assert.deepEqual(await page.getByTestId('key-line').allTextContents(), KEY);
      await touch(end);
      await keyGone(page);
    }
  },
);

inBrowser(
  'the space bar holds the key, until it or the focus goes',
  { entries: toPour },
  async (user) => {
    const { page } = user;
    const button = await handOver(user);
    await button.focus();
    await page.keyboard.down('Space');
    assert.deepEqual(await shownKey(page), KEY);
    assert.match(await page.getByRole('alert').innerText(), /Glenfarclas/);
    await page.keyboard.up('Space');
    await keyGone(page);

    await page.keyboard.down('Space');
    await shownKey(page);
    await button.blur();
    await keyGone(page);
  },
);
