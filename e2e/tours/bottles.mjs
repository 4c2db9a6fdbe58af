import { aBottle, aRecord, aTasting, entriesOf, realCellar } from '../../test/records.js';
import { userOf } from '../browser.mjs';

const unknown = { peatLevel: null, status: 'sealed' };

function collection() {
  const tried = aBottle({ name: 'Ledaig 10', owned: false, abv: null, region: 'Islands' });
  return entriesOf({
    bottles: [
      ...realCellar().map((bottle) => ({ ...bottle, price: 50, currency: '£', location: 'Hall' })),
      tried,
      aBottle({ name: 'Clynelish 14', ...unknown, abv: null }),
      aBottle({ name: 'Clynelish Reserve 51,2%', ...unknown, abv: null }),
      aBottle({ name: 'Uncle Rab’s own cask', distillery: 'Glen Rab', ...unknown }),
    ],
    tastings: [aTasting(tried, { rating: 88 })],
    wishes: [aRecord('wishes', { name: 'Ledaig 10' })],
  });
}

export async function tour(walk) {
  await walk(collection(), async (page, visit) => {
    const { find, tap, type, see } = userOf(page);
    await tap('Add bottle');
    await visit('bottle-form-empty');
    await type('Name', 'Ledaig 10 46.3%');
    await visit('bottle-form');
    await tap('Use these details');
    await visit('bottle-form-filled');
    await tap('More details');
    await find('textbox', 'Batch').scrollIntoViewIfNeeded();
    await visit('bottle-form-label');
    await type('Volume', '1.75');
    await find('checkbox', 'Favorite').scrollIntoViewIfNeeded();
    await visit('bottle-form-stock');
    await type('ABV', '92');
    await type('Price', 'a lot');
    await tap('Save');
    await see('US proof');
    await visit('bottle-form-errors');
    await tap('Cancel');
    await visit('discard');
    await tap('Discard');
    await find('button', 'Fill in details').first().click();
    await visit('fill-in-details');
    await tap('Clynelish 14');
    await visit('details-by-hand');
  });
  await walk(entriesOf(), async (page, visit) => {
    const { find, tap, tab, type } = userOf(page);
    await tab('More');
    await tap('US proof', 'radio');
    await tap('oz', 'radio');
    await find('textbox', 'Low level').scrollIntoViewIfNeeded();
    await visit('settings-american');
    await tap('Use 750 ml');
    await tab('Cellar');
    await tap('Add bottle');
    await type('Name', 'Fortaleza Blanco Tequila 80 proof');
    await tap('Use these details');
    await visit('bottle-form-agave');
  });
}
