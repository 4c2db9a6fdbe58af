import { entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tap, tab } = userOf(page);
    await tab('More');
    await tap('Cask reference');
    await visit('reference');
    await tap('Cask sizes');
    await visit('reference-sizes');
    await tap('Sherry casks');
    await visit('reference-family-empty');
  });
  await walk(sampleJournal(), async (page, visit) => {
    const { tap, tab } = userOf(page);
    await tab('More');
    await tap('Cask reference');
    await tap('Sherry casks');
    await visit('reference-family');
  });
}
