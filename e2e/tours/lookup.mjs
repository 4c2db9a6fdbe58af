import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

async function inAShop(page, visit) {
  const { type, see } = userOf(page);
  await type('Search', 'ardbeg ten');
  await see('Last tasted');
  await visit('lookup-found');
  await type('Search', 'Ardbek Ten Heavy');
  await see('Near matches');
  await visit('lookup-near');
  await type('Search', 'Ardbeg 17');
  await see('Not tried');
  await visit('lookup-not-tried');
}

export async function tour(walk) {
  await walk(sampleJournal(), inAShop);
}
