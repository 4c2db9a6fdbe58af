import { entriesOf } from '../../test/records.js';
import { stored, userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tab } = userOf(page);
    await tab('Tastings');
    await visit('tastings-empty');
  });
  await walk(sampleJournal(), async (page, visit) => {
    const { find, tap, tab, type, see } = userOf(page);
    await type('Search', 'ten');
    await tap('Ardbeg Ten');
    await tap('Start tasting');
    await tap('Pale gold', 'radio');
    await visit('step-color');
    await tap('Next');
    for (const term of ['iodine', 'green apple']) await tap(term, 'checkbox');
    await visit('step-nose');
    await tab('Wheel');
    for (const [axis, value] of Object.entries({
      Fruity: 2,
      Smoky: 5,
      Peaty: 4,
      Citrus: 3,
      Briny: 4,
    })) {
      await find('slider', axis).fill(String(value));
    }
    await visit('step-wheel');
    await tap('Next');
    await visit('step-glass');
    await tap('Next');
    await tap('85 points');
    await visit('step-rating');
    await stored(page, '"rating":"85"');
    await page.reload();
    await see('Finish your tasting?');
    await visit('draft-offer');
    await tap('Continue');
    await tap('Save');
    await see('Lower the level?');
    await visit('level-offer');
    await tap('Save level');

    await tab('Tastings');
    await visit('tastings');
    await page.getByRole('button', { name: /21 Nov 2025/ }).click();
    await visit('tasting');
    await tap('Back');
    await tap('Start tasting');
    await visit('choose-bottle');
    await tap('Cancel');
  });
}
