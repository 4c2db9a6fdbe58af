import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { browserTests } from './browser.mjs';
import { attach, sidewaysJpeg } from './photoFiles.mjs';

const { inBrowser } = await browserTests();

const bottle = aBottle({
  name: 'Lagavulin 16',
  region: 'Islay',
  ageYears: 16,
  abv: 43,
  caskType: 'Refill sherry',
});
const withNote = (fields, options) => ({
  entries: entriesOf({ bottles: [bottle], tastings: [aTasting(bottle, fields)] }),
  ...options,
});

async function openNote({ tab, tap }) {
  await tab('Tastings');
  await tap('Lagavulin 16');
}

/** In the page: a picture's size, and how much of each of its ten bands differs from its edge. */
async function measure(base64) {
  const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
  await image.decode();
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const inked = Array.from({ length: 10 }, (_, band) => {
    const { data } = context.getImageData(0, (band * height) / 10, width, height / 10);
    return data.filter((value, at) => Math.abs(value - data[at % 4]) > 60).length / data.length;
  });
  return { width, height, inked };
}

/** Shares the previewed cards, which a desktop downloads. They are kept beside the screenshots. */
async function sharePictures({ page, tap }, name) {
  const cards = await page.getByTestId('share-card').all();
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await tap(/^Share (\d+ )?picture/);
  await page.waitForEvent('download', () => downloads.length === cards.length);

  mkdirSync('build/screenshots', { recursive: true });
  for (const [at, download] of downloads.entries()) {
    const path = `build/screenshots/shared-${name}-${at + 1}.png`;
    await download.saveAs(path);
    const { width, height, inked } = await page.evaluate(measure, readFileSync(path, 'base64'));
    const shown = await cards[at].boundingBox();
    assert.ok(width >= 1000, `${width} pixels wide`);
    assert.ok(
      Math.abs(height / width - shown.height / shown.width) < 0.01,
      'as tall as its preview',
    );
    assert.ok(inked.filter((share) => share > 0.002).length >= 7, `drawn to its end: ${inked}`);
  }
  return downloads.map((download) => download.suggestedFilename());
}

inBrowser('a bare note is a picture in two taps', withNote({}), async (user) => {
  await openNote(user);
  const taps = await user.countTaps(async () => {
    await user.tap('Share');
    assert.deepEqual(await sharePictures(user, 'bare'), ['Lagavulin 16.png']);
  });
  assert.equal(taps, 2);
});

inBrowser(
  'a full note’s picture has its photo and wheel',
  withNote({
    color: 'Old gold',
    nose: 'Lapsang tea, iodine and dried fig, then orange peel.',
    palate: 'Rich and dry. Smoked ham, salt, a little leather.',
    finish: 'Long, on embers.',
    comment: '煙の香りが長く続く。\nدخان ثقيل، ثم عسل.\nДымный и солёный 🥃',
    wheel: [2, 0, 3, 2, 3, 5, 5, 1, 2, 1, 1, 4],
    glassware: 'glencairn',
    rating: 91,
  }),
  async (user) => {
    await openNote(user);
    await user.tap('Edit');
    await user.tab('Photo');
    await attach(user.page, await sidewaysJpeg(user.page));
    await user.find('button', 'Remove photo').waitFor();
    await user.tap('Save');
    await user.tap('Share');
    await user.page.getByTestId('share-card').getByTestId('photo-full').waitFor();
    await sharePictures(user, 'full');
  },
);

inBrowser(
  'a very long note runs on over several pictures',
  withNote(
    {
      nose: 'Peat smoke, iodine and dried fig, then orange peel. '.repeat(110),
      finish: 'The end.',
    },
    { colorScheme: 'dark' },
  ),
  async (user) => {
    await openNote(user);
    await user.tap('Share');
    assert.equal((await sharePictures(user, 'long')).length, 3);
    assert.match(await user.page.getByTestId('share-card').last().innerText(), /The end\./);
  },
);

inBrowser(
  'the text is copied in three taps where there is no share sheet',
  withNote({ nose: 'Tar' }, { permissions: ['clipboard-read', 'clipboard-write'] }),
  async (user) => {
    await openNote(user);
    const taps = await user.countTaps(async () => {
      await user.tap('Share');
      await user.tab('Text');
      await user.tap('Share text');
    });
    await user.see('Copied');
    const copied = await user.page.evaluate(() => navigator.clipboard.readText());
    assert.match(copied, /^Lagavulin 16: 85\/100\n[^]*Nose: Tar/);
    assert.equal(taps, 3);
  },
);
