import { entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tab } = userOf(page);
    await tab('Flights');
    await visit('sample-plan');
  });
  await walk(sampleJournal(), async (page, visit) => {
    const { tap, tab, type } = userOf(page);
    await tab('Flights');
    await visit('flights');
    await tap('Cask Contrast');
    await visit('plan');
    await tap('Swap');
    await visit('swap');
    await tap('Cancel');
    await tap('Theme');
    await tap('Open Bottle Rescue');
    await tap('Save plan');
    await visit('name-plan');
    await type('Name', 'Friday with the neighbors');
    await tap('Save');
    await visit('plan-saved');
    await tap('Set out', 'checkbox');
    await visit('plan-checklist');
    await tap('Back');
    await visit('flights-saved');
    await tap('Friday');
    await tap('Mark done');
    await visit('plan-levels');
    await tap('Mark done');
    await visit('plan-done');
  });
}
