import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

export async function tour(walk) {
  await walk(undefined, async (page, visit) => {
    const { tap, see } = userOf(page);
    await see('legal drinking age');
    await visit('age-gate');
    await tap('No');
    await visit('age-declined');
  });
  await walk({ ...sampleJournal(), 'bottle:torn': '{' }, async (page, visit) => {
    const { see } = userOf(page);
    await see('could not be read');
    await visit('unreadable');
    const other = await page.context().newPage();
    await other.goto(page.url());
    await userOf(other).see('open in another window');
    await visit('other-window', other);
  });
  await walk({ format: '99' }, async (page, visit) => {
    const { see } = userOf(page);
    await see('Update the app');
    await visit('newer-format');
  });
}
