import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

export async function tour(walk) {
  await walk(sampleJournal(), async (page, visit) => {
    const { find, tap, tab, type } = userOf(page);
    await tab('More');
    await visit('more');
    await find('textbox', 'Low level').scrollIntoViewIfNeeded();
    await visit('settings');
    await tap('Dilution');
    await type('Current', '60');
    await type('Target', '45');
    await visit('dilution');
  });
}
