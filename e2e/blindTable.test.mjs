// A club night played blind. Every figure is worked out here, from the labels as a guest reads them.
import assert from 'node:assert/strict';
import { aBottle, aFlight, aRecord, entriesOf } from '../test/records.js';
import { seeded } from '../test/rounds.js';
import { browserTests, stored } from './browser.mjs';

const { inBrowser } = await browserTests();

/** A bottle's name, region, cask, ABV and age, and then the right choice for each question. */
const DRAMS = [
  ['Ardbeg Ten', 'Islay', 'Ex-bourbon', 46, 10, 'Islay', 'Bourbon', '46–55%', '10–14'],
  ['Glenfarclas 105', 'Speyside', 'Oloroso', 60, null, 'Speyside', 'Sherry', '55.1–60%', 'NAS'],
  ['Highland Park 18', 'Orkney', 'Sherry', 43, 18, 'Islands', 'Sherry', 'Under 46%', '15–20'],
  ['Quinta Ruban', 'Highland', 'Ruby port', 46, 14, 'Highlands', 'Port', '46–55%', '10–14'],
  ['Stagg', 'Kentucky', 'Virgin oak', 64.5, 8, 'Kentucky', 'New oak', 'Over 60%', 'Under 10'],
  ['Springbank 21', 'Campbeltown', 'Rum', 46, 21, 'Campbeltown', 'Rum', '46–55%', '21 and over'],
];
const RIGHT = new Map(DRAMS.map((dram) => [dram[0], [...dram.slice(5), dram[0]]]));
const GUESTS = ['Anna', 'Ben', 'Cat', 'Dev', 'Eilidh', 'Femi', 'Gus'];
const PLAYERS = ['You', ...GUESTS];

const bottles = DRAMS.map(([name, region, caskType, abv, ageYears]) =>
  aBottle({ name, region, caskType, abv, ageYears }),
);
const people = GUESTS.map((name) => aRecord('people', { name }));
const plan = aFlight(bottles, { people: 8, guestIds: people.map(({ id }) => id), pourMl: 15 });

/** For each player and glass, five guesses or gaps. Gus copies from Anna, which makes a tie. */
function sheetsFor(truths) {
  const random = seeded(26);
  const aSheet = () =>
    truths.map((truth) =>
      truth.map((right, question) => {
        const roll = random();
        if (roll < 0.3) return right;
        return roll < 0.5 ? truths[Math.floor(random() * 6)][question] : null;
      }),
    );
  const sheets = PLAYERS.slice(0, -1).map(aSheet);
  return [...sheets, sheets[1]];
}

const pointsOf = (sheet, truths) =>
  2 *
  truths.flatMap((truth, glass) => truth.filter((right, at) => sheet[glass][at] === right)).length;

/** As the rows read: "=2Anna 24/60". */
function leaderboardOf(sheets, truths) {
  const points = sheets.map((sheet) => pointsOf(sheet, truths));
  return PLAYERS.map((name, at) => ({ name, own: points[at] }))
    .sort((a, b) => b.own - a.own)
    .map(({ name, own }) => {
      const place = 1 + points.filter((other) => other > own).length;
      const tie = points.filter((other) => other === own).length > 1 ? '=' : '';
      return `${tie}${place}${name} ${own}/${10 * truths.length}`;
    });
}

async function shownLeaderboard(page) {
  const rows = await page.getByTestId('standing').filter({ visible: true }).allTextContents();
  return rows.map((row) => row.replace(/\+\d+ /, ''));
}

async function readKey({ page, find, tap }) {
  await tap('Hand over');
  await find('button', 'Hold to see the key').hover();
  await page.mouse.down();
  await page.getByTestId('key-line').first().waitFor();
  const lines = await page.getByTestId('key-line').allTextContents();
  await page.mouse.up();
  await tap('Done pouring');
  return lines.map((line) => line.slice(2));
}

async function takeTurn({ page, tap, see }, name, sheet) {
  await see(name === 'You' ? 'The host’s turn' : `${name}’s turn`);
  await tap('Start');
  for (const [glass, guesses] of sheet.entries()) {
    await see(`Glass ${'ABCDEF'[glass]} · ${name === 'You' ? 'Host' : name}`);
    assert.equal(await page.getByRole('radio', { checked: true }).count(), 0);
    for (const guess of guesses.filter(Boolean)) await tap(guess, 'radio');
    await tap(glass < 5 ? 'Next glass' : 'Done');
  }
}

async function restart({ page, tab, tap }) {
  await page.reload();
  await tab('Flights');
  await tab('Blind');
  await tap('Blind round 1');
}

inBrowser(
  'eight people guess six drams through two restarts, and the leaderboard adds up',
  { entries: entriesOf({ bottles, people, flights: [plan] }) },
  async (user) => {
    const { page, find, tab, tap, see } = user;
    await tab('Flights');
    await tap('Burns Night');
    await tap('Pour it blind');
    await tap('Start round');
    const key = await readKey(user);
    const truths = key.map((name) => RIGHT.get(name));
    const sheets = sheetsFor(truths);

    await tap('Continue');
    for (const at of [0, 1, 2, 3]) await takeTurn(user, PLAYERS[at], sheets[at]);
    const lastGlass = 'ABCDEF'[sheets[3].findLastIndex((guesses) => guesses.some(Boolean))];
    await stored(page, `${people[2].id}-${lastGlass}`);
    await restart(user);
    await tap('Dev');
    for (const at of [4, 5, 6, 7]) await takeTurn(user, PLAYERS[at], sheets[at]);

    await tap('Reveal');
    await tap('Glass by glass');
    for (const letter of 'BC') await tap(`Reveal glass ${letter}`);
    await stored(page, '"shown":3');
    await restart(user);
    await find('heading', key[2]).waitFor();
    assert.deepEqual(await shownLeaderboard(page), leaderboardOf(sheets, truths.slice(0, 3)));
    for (const name of key.slice(3)) {
      assert.equal(await page.getByText(name).filter({ visible: true }).count(), 0);
    }

    for (const letter of 'DEF') await tap(`Reveal glass ${letter}`);
    await tap('See the result');
    await find('heading', 'Leaderboard').waitFor();
    assert.deepEqual(await shownLeaderboard(page), leaderboardOf(sheets, truths));

    await page.getByTestId('standing').first().hover();
    await page.mouse.wheel(0, 100);
    await find('button', `Start tasting: ${key[5]}`).waitFor();

    await tap('Back');
    await see(`in 1 round: ${pointsOf(sheets[0], truths)} of 60 points`);
  },
);
