import assert from 'node:assert/strict';
import { aBottle, aFlight, entriesOf } from '../test/records.js';
import { browserTests, stored } from './browser.mjs';
import { printedBy } from './printing.mjs';

const { inBrowser } = await browserTests();

const DRAMS = ['Aberlour', 'Bowmore', 'Clynelish', 'Dalmore', 'Edradour', 'Fettercairn'];
const bottles = DRAMS.map((name, at) => aBottle({ name, abv: 40 + 3 * at, levelPct: 90 }));
const entries = entriesOf({ bottles, flights: [aFlight(bottles, { theme: null })] });

/** Seven guests and the owner make eight. Dev left early, and the first two drams tie. */
const SHEET = {
  Anna: [84, 86, 90, 70, 81, 88],
  Ben: [86, 84, 91.5, 95, 80, 87],
  Cara: [85, 85, 89, 72, 79, 90],
  Dev: [83, 87, 88, 93, null, null],
  Eilidh: [87, 83, 92, 75, 82, 86],
  Femi: [82, 88, 90, 90, 78, 85],
  Gus: [88, 82, 87, 68, 83, 91],
};
const GUESTS = Object.keys(SHEET);
const scoresFor = (dram) => GUESTS.map((guest) => SHEET[guest][dram]);

function expectedRanking() {
  const drams = DRAMS.map((name, at) => {
    const given = scoresFor(at).filter((score) => score !== null);
    const mean = Number((given.reduce((a, b) => a + b) / given.length).toFixed(1));
    return { name, mean, count: given.length };
  });
  return drams
    .toSorted((a, b) => b.mean - a.mean)
    .map(({ name, mean, count }) => {
      const nth = ['1st', '2nd', '3rd', '4th', '5th', '6th'][
        drams.filter((other) => other.mean > mean).length
      ];
      const tie = drams.filter((other) => other.mean === mean).length > 1 ? 'Tie · ' : '';
      return `${nth}${name}${tie}${count} scores${mean}`;
    });
}

async function openEvening({ tab, tap }) {
  await tab('Flights');
  await tap('Burns Night');
}

async function nameGuests({ tap, type }) {
  await tap('The evening');
  await type('Add guests', GUESTS.join(', '));
  await tap('Done');
}

/** Nothing but the keypad: a score and Enter, or Enter alone for a gap. */
async function keyIn({ keyboard }, scores) {
  for (const score of scores) {
    await keyboard.type(String(score ?? '').replace('.', ','));
    await keyboard.press('Enter');
  }
}

for (const [device, width] of [
  ['a phone', 390],
  ['a tablet', 1024],
]) {
  inBrowser(
    `on ${device}, eight people score six drams, with a restart in the middle`,
    { entries, viewport: { width, height: 800 } },
    async (user) => {
      const { page, find, tap, tab, see, countTaps } = user;
      await openEvening(user);
      assert.equal(await countTaps(() => nameGuests(user)), 3);
      await see('8 people');
      await tap('Save changes');
      await tap('Enter scores');
      assert.equal(await page.getByRole('textbox').count(), width > 740 ? 42 : 7);
      await tap('Anna: Aberlour', 'textbox');
      await keyIn(page, [0, 1, 2].flatMap(scoresFor));
      await keyIn(page, [SHEET.Anna[3]]);
      await stored(page, '"rating":70');

      await page.reload();
      await openEvening(user);
      await tap('Enter scores');
      await tab('By person');
      assert.equal(await find('textbox', 'Anna: Clynelish').inputValue(), '90');
      // Typing over a score replaces it, also in the field that a new page starts with.
      await tap('Anna: Aberlour', 'textbox');
      await keyIn(page, Object.values(SHEET).flat());
      await tap('Done');

      await tap('The result');
      await see('Dalmore, from 68 to 95');
      assert.deepEqual(await page.getByTestId('place').allTextContents(), expectedRanking());
      assert.deepEqual(
        await page.getByTestId('favorite').allTextContents(),
        Object.entries(SHEET).map(([guest, scores]) => {
          const best = Math.max(...scores);
          return guest + DRAMS.filter((_, at) => scores[at] === best).join(' and ') + best;
        }),
      );
    },
  );
}

inBrowser('each of eight people gets a mat of one page', { entries }, async (user) => {
  await openEvening(user);
  await nameGuests(user);
  const { html, text } = await printedBy(user, 'A mat for each person');
  assert.deepEqual(text.match(new RegExp(GUESTS.join('|'), 'g')), GUESTS);
  const paper = await user.context.newPage();
  await paper.route('**/mats', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await paper.goto(`${user.url}mats`);
  const pdf = await paper.pdf({ format: 'Letter', scale: 16 / 15 });
  assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g).length, 8);
});
