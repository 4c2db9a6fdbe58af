import assert from 'node:assert/strict';
import { aBottle, aFlight, aTasting, entriesOf, realCellar } from '../test/records.js';
import { browserTests, stored } from './browser.mjs';
import { printedBy } from './printing.mjs';

const { inBrowser } = await browserTests();

const NAMES = ['Aberlour', 'Bowmore', 'Clynelish', 'Dalmore', 'Edradour', 'Fettercairn'];
const bottles = NAMES.map((name, at) => aBottle({ name, abv: 40 + 3 * at }));
const evening = aFlight(bottles, { theme: null, people: 4, pourMl: 35 });

inBrowser(
  'six bottles are a saved lineup in at most 9 taps',
  { entries: entriesOf({ bottles }) },
  async ({ page, tap, tab, see, pours, countTaps }) => {
    const taps = await countTaps(async () => {
      await tab('Flights');
      await tap('My own lineup');
      for (const name of NAMES) await tap(name, 'checkbox');
      await tap('Save plan');
    });
    assert.ok(taps <= 9, `${taps} taps`);
    await see('Readiness 100');
    assert.deepEqual(await pours(), NAMES);
    await stored(page, '"name":"Lineup, ');
  },
);

inBrowser(
  'six ratings and their levels take at most 20 taps',
  { entries: entriesOf({ bottles, flights: [evening] }) },
  async ({ page, find, tap, tab, type, see, countTaps }) => {
    const taps = await countTaps(async () => {
      await tab('Flights');
      await tap('Burns Night');
      await tap('Start tasting: Aberlour');
      await tab('Rating');
      for (const at of NAMES.keys()) {
        if (at > 0) await tab(`Glass ${at + 1}`);
        await type('Rating', String(80 + at));
      }
      await tap('Save');
      await find('button', 'Rated 85').waitFor();
      await tap('Mark done');
      await see('Aberlour: 50% → 30%');
      await tap('Mark done');
    });
    assert.ok(taps <= 20, `${taps} taps`);
    await see('Flight marked done');

    await page.reload();
    for (const name of NAMES) assert.match(await find('button', name).textContent(), /30%/);
    await tab('Flights');
    await tap('Burns Night');
    await see('Ranking');
    assert.deepEqual(
      await page.getByTestId('place').allTextContents(),
      ['1st', '2nd', '3rd', '4th', '5th', '6th'].map((nth, at) => nth + NAMES[5 - at] + (85 - at)),
    );
  },
);

const tastings = bottles.map((bottle, at) =>
  aTasting(bottle, { flightId: evening.id, nose: 'fig, '.repeat(1 + 9 * at), finish: 'long' }),
);

for (const [width, columns] of [
  [390, 2],
  [1024, 6],
]) {
  inBrowser(
    `at ${width} points, ${columns} columns stand side by side and their rows line up`,
    {
      entries: entriesOf({ bottles, tastings, flights: [evening] }),
      viewport: { width, height: 800 },
    },
    async ({ page, tap, tab, see }) => {
      await tab('Flights');
      await tap('Burns Night');
      await tap('Compare side by side');
      await see('Flavor wheels');
      const cells = await page.getByLabel(/, finish: long$/).all();
      const boxes = await Promise.all(cells.map((cell) => cell.boundingBox()));
      assert.equal(new Set(boxes.map(({ x }) => x)).size, columns);
      assert.equal(new Set(boxes.map(({ y }) => y)).size, 1);
      assert.ok(boxes.every((box) => box.x + box.width <= width));
    },
  );
}

const wordiest = realCellar()
  .toSorted((a, b) => (b.name + b.caskType).length - (a.name + a.caskType).length)
  .slice(0, 6);

inBrowser(
  'a mat of six real bottlings cuts no label',
  { entries: entriesOf({ bottles: wordiest, flights: [aFlight(wordiest)] }) },
  async (user) => {
    await user.tab('Flights');
    await user.tap('Burns Night');
    const { html } = await printedBy(user, 'Tasting mat');
    const paper = await user.context.newPage();
    // 170 mm, the narrowest that a page prints.
    await paper.setViewportSize({ width: 642, height: 900 });
    await paper.route('**/mat', (route) => route.fulfill({ contentType: 'text/html', body: html }));
    await paper.goto(`${user.url}mat`);
    await paper.evaluate(() => document.fonts.ready);
    const isCut = await paper
      .locator('.label')
      .evaluateAll((labels) =>
        labels.map((label) =>
          [label, ...label.children].some(
            (part) =>
              part.scrollWidth > part.clientWidth || label.scrollHeight > label.clientHeight + 2,
          ),
        ),
      );
    assert.deepEqual(isCut, Array(6).fill(false));
  },
);
