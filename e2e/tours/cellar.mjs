import { entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tap, type, see } = userOf(page);
    await see('Your cellar is empty');
    await visit('cellar-empty');
    await tap('Add bottle');
    await visit('bottle-form');
    await type('ABV', '92');
    await type('Volume', '1,000');
    await tap('Save');
    await see('US proof');
    await visit('bottle-form-errors');
    await tap('Cancel');
    await visit('discard');
    await tap('Discard');
  });
  await walk(sampleJournal(), async (page, visit) => {
    const { tap, type, see } = userOf(page);
    await see('30 bottles');
    await visit('cellar');
    await tap('Region');
    await visit('region-filter');
    await tap('Islay');
    await type('Search', 'no such thing');
    await visit('cellar-no-match');
    await type('Search', 'ten');
    await tap('Ardbeg Ten');
    await visit('bottle');
    await tap('Delete bottle');
    await visit('delete-bottle');
    await tap('Cancel');
  });
}
