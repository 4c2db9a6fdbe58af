import assert from 'node:assert/strict';
import { aBottle, entriesOf } from '../test/records.js';
import { browserTests, stored, userOf } from './browser.mjs';
import { attach, PLACE, sidewaysJpeg, storedPhotos } from './photoFiles.mjs';

const { inBrowser } = await browserTests();

const empty = { entries: entriesOf() };
const withOban = { entries: entriesOf({ bottles: [aBottle({ name: 'Oban 14' })] }) };
const onAPhone = { ...withOban, hasTouch: true, isMobile: true };

async function addPhotoToOban(page, button) {
  const { tap, find } = userOf(page);
  await tap('Oban 14');
  await tap('Edit');
  await attach(page, await sidewaysJpeg(page), button);
  await find('button', 'Remove photo').waitFor();
  await tap('Save');
  await stored(page, '.jpg');
}

/** Waits until the store has this many photos, in both sizes. */
async function photosLeft(page, count) {
  const counts = async () =>
    Promise.all(['full', 'thumb'].map(async (size) => (await storedPhotos(page, size)).length));
  for (let tries = 0; tries < 100 && (await counts()).some((n) => n !== count); tries += 1) {
    await page.waitForTimeout(100);
  }
  assert.deepEqual(await counts(), [count, count]);
}

inBrowser(
  'a sideways JPEG with GPS is stored upright with neither, and is listed after a reload',
  withOban,
  async ({ page }) => {
    const original = (await sidewaysJpeg(page)).buffer;
    assert.ok(original.includes('Exif') && original.includes(PLACE));
    await addPhotoToOban(page);
    await page.reload();

    for (const [size, expected] of [
      ['full', [1536, 2048]],
      ['thumb', [240, 320]],
    ]) {
      const [{ width, height, top, text }] = await storedPhotos(page, size);
      assert.deepEqual([width, height], expected);
      assert.ok(top[0] > 240 && top[1] < 15, `the red cap is not at the top: ${top}`);
      assert.ok(text.includes('JFIF') && !text.includes('Exif') && !text.includes(PLACE));
    }
    const thumbnail = page.getByTestId('photo-thumb').locator('img');
    assert.equal(
      await thumbnail.evaluate((image) => image.decode().then(() => image.naturalHeight)),
      320,
    );
  },
);

inBrowser(
  'a file that is no picture is named as such, and the bottle saves',
  empty,
  async ({ page, tap, type, see }) => {
    await tap('Add bottle');
    await type('Name', 'Talisker 10');
    await type('ABV', '45.8');
    for (const [name, mimeType] of [
      ['notes.txt', 'text/plain'],
      ['broken.jpg', 'image/jpeg'],
    ]) {
      await attach(page, { name, mimeType, buffer: Buffer.from('Smoke and pepper') });
      await see('not a picture');
    }
    await tap('Save');
    await stored(page, 'Talisker 10');
    await photosLeft(page, 0);
  },
);

inBrowser(
  'a discarded form’s photo goes, and the saved one only when its bottle is erased',
  withOban,
  async ({ page, tap, find }) => {
    await addPhotoToOban(page);
    const [saved] = await storedPhotos(page, 'full');
    await tap('Edit');
    await attach(page, {
      name: 'screen.png',
      mimeType: 'image/png',
      buffer: await page.screenshot(),
    });
    await photosLeft(page, 2);
    await tap('Cancel');
    await tap('Discard');
    await photosLeft(page, 1);
    assert.deepEqual(await storedPhotos(page, 'full'), [saved]);

    await tap('Edit');
    await find('button', 'Remove photo').waitFor();
    await tap('Delete bottle');
    await tap('Delete');
    await tap('More', 'tab');
    await tap('Recently deleted');
    await photosLeft(page, 1);
    await tap('Empty');
    await tap('Erase');
    await photosLeft(page, 0);
  },
);

inBrowser(
  'the full view zooms by pinch and by buttons',
  onAPhone,
  async ({ page, context, tap }) => {
    await addPhotoToOban(page, 'Take photo');
    await tap('View photo');
    const box = () => page.getByTestId('zoomed-photo').boundingBox();
    const width = async () => Math.round((await box()).width);
    await page.waitForTimeout(500);
    assert.equal(await width(), 390);

    const touchScreen = await context.newCDPSession(page);
    const fingers = (type, ...xs) =>
      touchScreen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xs.map((x, id) => ({ x, y: 400, id })),
      });
    await fingers('touchStart', 145, 245);
    await fingers('touchMove', 95, 295);
    await fingers('touchEnd');
    await tap('Zoom in');
    assert.equal(await width(), 4 * 390);

    const { x } = await box();
    await tap('Look left');
    assert.equal(Math.round((await box()).x - x), 195);
  },
);

const LONG_LIST = Array.from({ length: 300 }, (_, index) =>
  aBottle({ name: `Cask ${1000 + index}`, photoName: `${index}.jpg` }),
);

inBrowser(
  'a long list keeps only the thumbnails near the screen',
  { entries: entriesOf({ bottles: LONG_LIST }) },
  async ({ page, see }) => {
    await see('Cask 1000');
    await page.getByTestId('photo-missing').first().waitFor();
    await page.evaluate(async (count) => {
      const canvas = new OffscreenCanvas(240, 320);
      canvas.getContext('2d');
      const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
      const request = indexedDB.open('photos');
      await new Promise((resolve) => (request.onsuccess = resolve));
      const batch = request.result.transaction('thumb', 'readwrite');
      for (let index = 0; index < count; index += 1)
        batch.objectStore('thumb').put(blob, `${index}.jpg`);
      await new Promise((resolve) => (batch.oncomplete = resolve));
    }, LONG_LIST.length);
    await page.addInitScript(() => {
      const { createObjectURL, revokeObjectURL } = URL;
      window.addresses = { made: 0, revoked: 0 };
      URL.createObjectURL = (blob) => ((window.addresses.made += 1), createObjectURL(blob));
      URL.revokeObjectURL = (address) => (
        (window.addresses.revoked += 1),
        revokeObjectURL(address)
      );
    });
    await page.reload();
    await see('Cask 1000');

    await page.mouse.move(195, 500);
    const last = page.getByText('Cask 1299');
    for (let turns = 0; turns < 200 && !(await last.isVisible()); turns += 1) {
      await page.mouse.wheel(0, 700);
      await page.waitForTimeout(50);
    }
    await last.waitFor();
    // How many rows a fast scroll leaves drawn depends on the machine, but never half of them.
    await page.waitForFunction((most) => {
      const { made, revoked } = window.addresses;
      const drawn = document.querySelectorAll('[data-testid=photo-thumb]').length;
      return revoked > 0 && drawn > 0 && drawn < most && made - revoked === drawn;
    }, LONG_LIST.length / 2);
  },
);
