import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBottle, entriesOf } from '../test/records.js';
import { browserTests, userOf } from './browser.mjs';

const { browser } = await browserTests();
const entries = entriesOf({ bottles: [aBottle({ name: 'Oban 14' })] });

/** Starts the app again while `answer` decides over all script but that of the launch. */
async function relaunch(answer) {
  const { page, context } = await browser.open({ entries });
  await page.route(/\/web\/(?!index-|__expo-metro-runtime-)/, answer);
  await page.reload();
  return { page, context, ...userOf(page) };
}

test('the cellar is listed without the other screens’ code, and a tap waits for it', async () => {
  const held = [];
  const { page, context, tap, see } = await relaunch((route) => held.push(route));
  await tap('Oban 14');
  assert.ok(held.length > 0);
  await page.route('**/*.js', (route) => route.continue());
  for (const route of held) await route.continue();
  await see('Start tasting');
  await context.close();
});

test('if that code can’t be fetched, Try again fetches it', async () => {
  let isReachable = false;
  const { context, tap, see } = await relaunch((route) =>
    isReachable ? route.continue() : route.abort(),
  );
  await tap('Oban 14');
  await see('This screen ran into a problem');
  isReachable = true;
  await tap('Try again');
  await see('Start tasting');
  await context.close();
});
