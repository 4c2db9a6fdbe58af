import assert from 'node:assert/strict';
import { aBottle, aFlight, aTasting, entriesOf, journalOf } from '../test/records.js';
import { withRound } from '../test/rounds.js';
import { browserTests } from './browser.mjs';
import { attach, sidewaysJpeg } from './photoFiles.mjs';
import { printedBy } from './printing.mjs';

const { inBrowser } = await browserTests();

const HOSTILE = '<script>top.ran = 1</script></style><img src="/x"> & 山崎 🥃';
/** iOS prints a fifteenth larger than Chromium. */
const PAPERS = ['A4', 'Letter'].flatMap((format) =>
  [1, 16 / 15].map((scale) => ({ format, scale })),
);

/**
 * Taps a button that prints. Returns what the frame held when it was printed, and its number of
 * pages on each paper.
 */
async function print(user, button) {
  const { context, url } = user;
  const printed = await printedBy(user, button);
  assert.equal(printed.scripts, 0);
  assert.deepEqual(printed.fonts, ['loaded', 'loaded']);
  assert.deepEqual(
    printed.loaded.filter((address) => !address.startsWith(`${url}fonts/`)),
    [],
  );

  const sheet = await context.newPage();
  await sheet.route('**/sheet', (route) =>
    route.fulfill({ contentType: 'text/html', body: printed.html }),
  );
  await sheet.goto(`${url}sheet`);
  const pages = [];
  for (const paper of PAPERS) {
    const pdf = await sheet.pdf(paper);
    pages.push(pdf.toString('latin1').match(/\/Type \/Page\b/g).length);
  }
  await sheet.close();
  return { ...printed, pages };
}

function withTasting(bottleFields, fields) {
  const bottle = aBottle(bottleFields);
  return { entries: entriesOf({ bottles: [bottle], tastings: [aTasting(bottle, fields)] }) };
}

const SENTENCE = 'Peat smoke, iodine and dried fig, then orange peel and a little leather. ';

inBrowser(
  'a usual note with a photo is one page, and its frame goes when the user is back',
  withTasting(
    { name: 'Lagavulin 16', distillery: 'Lagavulin', region: 'Islay', caskType: 'Refill sherry' },
    {
      color: 'Old gold',
      nose: SENTENCE.repeat(3),
      palate: SENTENCE.repeat(3),
      finish: SENTENCE.repeat(2),
      comment: SENTENCE.repeat(2),
      wheel: [2, 0, 3, 2, 3, 5, 5, 1, 2, 1, 1, 4],
    },
  ),
  async (user) => {
    await user.tab('Tastings');
    await user.tap('Lagavulin 16');
    await user.tap('Edit');
    await user.tab('Photo');
    await attach(user.page, await sidewaysJpeg(user.page));
    await user.find('button', 'Remove photo').waitFor();
    await user.tap('Save');

    await user.tap('Share');
    const card = await print(user, 'Export PDF card');
    assert.deepEqual(card.photos, [1536]);
    assert.deepEqual(card.pages, [1, 1, 1, 1]);
    assert.equal(card.fileName, '2025-06-14 Lagavulin 16');
    assert.match(card.text, /Islay[^]*smoky 5[^]*Old gold/);

    assert.notEqual(await user.page.title(), card.fileName);
    await user.tap('Cancel');
    assert.equal(await user.page.locator('iframe').count(), 0);
  },
);

inBrowser(
  'a long note flows on, and markup in it stays text',
  withTasting(
    { name: `Odd ${HOSTILE}`, caskType: HOSTILE },
    { nose: SENTENCE.repeat(200), palate: 'x'.repeat(2000), comment: `${HOSTILE} The end.` },
  ),
  async (user) => {
    await user.tab('Tastings');
    await user.tap('Odd');
    await user.tap('Share');
    const card = await print(user, 'Export PDF card');
    assert.ok(Math.min(...card.pages) >= 4, `${card.pages} pages`);
    assert.equal(card.text.split(HOSTILE).length - 1, 3);
    assert.ok(card.text.trim().endsWith('The end.'));
    assert.deepEqual(card.photos, []);
    assert.equal(await user.page.evaluate(() => window.ran), undefined);
  },
);

const LONG = 'A walk along the windswept shore with a bonfire and a second fill hogshead';
const six = [1, 2, 3, 4, 5, 6].map((number) =>
  aBottle({ name: `Cask 29.${number} ${LONG}`, region: 'Islay', caskType: LONG }),
);

inBrowser(
  'a mat for six long names is one page',
  { entries: entriesOf({ bottles: six, flights: [aFlight(six, { name: LONG })] }) },
  async (user) => {
    await user.tab('Flights');
    await user.tap(LONG);
    const mat = await print(user, 'Tasting mat');
    assert.deepEqual(mat.pages, [1, 1, 1, 1]);
    assert.deepEqual(mat.text.match(/29\.\d/g), ['29.1', '29.2', '29.3', '29.4', '29.5', '29.6']);
  },
);

inBrowser(
  'a blind mat and score sheet name no bottle, and the key is the helper’s',
  { entries: entriesOf(withRound(journalOf({ bottles: six }), six, { stage: 'pouring' })) },
  async (user) => {
    await user.tab('Flights');
    await user.tab('Blind');
    await user.tap('Friday blind');
    const mat = await print(user, 'Mat and score sheet');
    assert.deepEqual(mat.pages, [2, 2, 2, 2]);
    assert.doesNotMatch(mat.html, /windswept|Islay/);

    await user.tap('Hand over');
    const key = await print(user, 'Print the key');
    assert.deepEqual(key.pages, [1, 1, 1, 1]);
    await user.find('button', 'Hold to see').hover();
    await user.page.mouse.down();
    await user.page.getByTestId('key-line').first().waitFor();
    const onScreen = (await user.page.getByTestId('key-line').allInnerTexts()).join('\n');
    const pairs = (text) =>
      [...text.matchAll(/([A-F])\s+Cask (29\.\d)/g)].map(([, ...pair]) => pair);
    assert.equal(pairs(key.text).length, 6);
    assert.deepEqual(pairs(key.text), pairs(onScreen));
    assert.equal(await user.page.locator('iframe').count(), 0);
  },
);
