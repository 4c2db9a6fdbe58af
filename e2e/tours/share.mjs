import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

async function shareANote(page, visit) {
  const { tap, tab } = userOf(page);
  await tab('Tastings');
  await page
    .getByRole('button', { name: /21 Nov 2025/ })
    .first()
    .click();
  await tap('Share');
  await visit('share-picture');
  await tab('Text');
  await visit('share-text');
}

export async function tour(walk) {
  await walk(sampleJournal(), shareANote);
}
