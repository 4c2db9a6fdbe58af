import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { aBottle, aTasting, entriesOf, realCellar } from '../test/records.js';
import { browserTests, stored, userOf } from './browser.mjs';

const { inBrowser } = await browserTests();

async function addBottle(page, bottle) {
  const { tap, type } = userOf(page);
  await tap('Add bottle');
  await type('Name', bottle.name);
  await type('ABV', String(bottle.abv).replace('.', ','));
  await tap('More details');
  await type('Age', String(bottle.ageYears ?? ''));
  await type('Distillery', bottle.distillery ?? '');
  await type('Region', bottle.region ?? '');
  await type('Cask', bottle.caskType ?? '');
  await tap(`Peat ${bottle.peatLevel}`, 'radio');
  await type('Level', String(bottle.levelPct));
  await tap('Save');
  await stored(page, JSON.stringify(bottle.name));
}

inBrowser(
  'bottles, a tasting and a Peat Ladder, then a reload',
  {},
  async ({ page, find, tap, tab, type, see, pours }) => {
    await tap('Yes');
    for (const bottle of realCellar()) await addBottle(page, bottle);
    await type('Search', 'ten ARDBEG');
    await tap('Ardbeg Ten');
    await tap('Start tasting');
    await tab('Nose');
    await tap('tar', 'checkbox');
    await tab('Rating');
    await type('Rating', '89');
    await tap('Save');
    await tap('Save level');
    await see('Open · 50%');

    await tab('Flights');
    await tap('Peat Ladder');
    await see('Readiness 100');
    assert.deepEqual(await pours(), [
      'Aberlour 12 Double Cask Matured',
      'Bowmore 12',
      'Octomore 15.3',
    ]);

    await page.reload();
    await see('30 bottles');
    await tab('Tastings');
    await find('button', /^Ardbeg Ten .* tar rated 89/).waitFor();
  },
);

inBrowser(
  'plan, swap, tick, save and reopen a flight',
  { entries: entriesOf({ bottles: realCellar() }) },
  async ({ page, find, tap, tab, type, see, pours }) => {
    await tab('Flights');
    await tap('Peat Ladder');
    await tap('Swap: Bowmore 12');
    await type('Search bottles', 'longrow red');
    await tap('Longrow Red');
    await tap('Open Longrow Red', 'checkbox');
    await tap('Save plan');
    await type('Name', 'Burns Night');
    await tap('Save');
    await stored(page, 'Burns Night');

    await page.reload();
    await tab('Flights');
    await tap('Burns Night');
    await see('Readiness 100');
    assert.equal((await pours())[1], 'Longrow Red 2019');
    assert.equal(await find('checkbox', 'Open Longrow Red').isChecked(), true);
  },
);

const bottles = [aBottle({ name: '山崎 12' }), aBottle({ name: '<b>Oban</b>' })];
const notes = ['=1+1\nand "more"', 'fig, 🥃', ''];
const tastings = notes.map((nose) => aTasting(bottles[0], { nose }));

inBrowser(
  'acceptance 10: Export CSV downloads both files',
  { entries: entriesOf({ bottles, tastings }) },
  async ({ page, tap, tab, see }) => {
    await see('<b>Oban</b>');
    const downloads = [];
    const both = page.waitForEvent('download', (download) => downloads.push(download) === 2);
    await tab('More');
    await tap('Export CSV');
    await both;

    const files = {};
    for (const download of downloads) {
      files[download.suggestedFilename()] = parse(readFileSync(await download.path()), {
        bom: true,
        columns: true,
      });
    }
    assert.deepEqual(
      files['tastings.csv'].map(({ nose }) => nose),
      ['', notes[1], `'${notes[0]}`],
    );
    assert.deepEqual(
      files['bottles.csv'].map(({ name }) => name),
      ['<b>Oban</b>', '山崎 12'],
    );
  },
);

inBrowser(
  'leaving the page with a changed form asks first',
  { entries: entriesOf() },
  async ({ page, tap, type }) => {
    await tap('Add bottle');
    await type('Name', 'Oban');
    const asked = page.waitForEvent('dialog');
    // Closing asks the same question, but can crash Chromium as the test ends.
    await page.evaluate(() => void setTimeout(() => location.reload()));
    const question = await asked;
    assert.equal(question.type(), 'beforeunload');
    await question.dismiss();
  },
);

inBrowser(
  'a double tap on Save makes one tasting and does not answer the level offer',
  { entries: entriesOf({ bottles }) },
  async ({ find, tap, tab, type, see }) => {
    await tap('山崎');
    await tap('Start tasting');
    await find('tab', 'Rating').press('Space');
    await type('Rating', '80');
    await find('button', 'Save').dblclick({ delay: 20 });
    await tap('Save level');
    await see('Open · 45%');
    await tab('Tastings');
    await see('1 note');
  },
);

inBrowser(
  'a cleared level and a cleared opening day each get their message',
  { entries: entriesOf({ bottles }) },
  async ({ tap, type, see }) => {
    await tap('山崎');
    await tap('Edit bottle');
    await tap('More details');
    await type('Level', '');
    await type('Opened on', '');
    await tap('Save');
    await see('Enter the level');
    await see('Pick a full date');
  },
);

const many = Array.from({ length: 700 }, (_, at) => aBottle({ name: `Cask ${at + 1}` }));

inBrowser(
  'a long list scrolls to its end, and keeps its place behind a bottle',
  { entries: entriesOf({ bottles: many }) },
  async ({ page, find, tap, see }) => {
    await see('700 bottles');
    await page.mouse.move(200, 400);
    for (let turns = 0; turns < 100 && !(await find('button', 'Cask 700').count()); turns += 1) {
      await page.mouse.wheel(0, 5000);
      await page.waitForTimeout(50);
    }
    await tap('Cask 700');
    await tap('Adjust level');
    await tap('Save level');
    await tap('Back');
    await page.waitForTimeout(300);
    const { y } = await find('button', 'Cask 700').boundingBox();
    assert.ok(y > 0 && y < page.viewportSize().height, `the row is at ${y}`);
    const drawn = await find('checkbox', 'Favorite: ').count();
    // FlashList draws further ahead the faster the scroll and the slower the machine.
    assert.ok(drawn < many.length / 4, `${drawn} of ${many.length} rows are drawn.`);
  },
);
