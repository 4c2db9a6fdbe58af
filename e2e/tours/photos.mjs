import { aBottle, entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { attach, sidewaysJpeg } from '../photoFiles.mjs';

export async function tour(walk) {
  const bottles = [aBottle({ name: 'Oban 14', photoName: 'missing.jpg' })];
  await walk(entriesOf({ bottles }), async (page, visit) => {
    const { tap, tab, see } = userOf(page);
    await tap('Oban 14');
    await see('This photo is missing');
    await visit('photo-missing');
    await tap('Edit');
    await attach(page, { name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('a') });
    await page.getByText('not a picture').scrollIntoViewIfNeeded();
    await visit('photo-refused');
    await attach(page, await sidewaysJpeg(page));
    await page.getByTestId('photo-full').scrollIntoViewIfNeeded();
    await visit('photo-field');
    await tap('View photo');
    await tap('Zoom in');
    await visit('photo-view');
    await tap('Cancel');
    await tap('Save');
    await see('Bottle saved');
    await visit('photo-bottle');
    await tab('Cellar');
    await visit('photo-cellar');
  });
}
