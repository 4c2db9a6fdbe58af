import { aFlight, aTasting, entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

const NOTES = [
  ['Pale straw', 'peat smoke, lemon zest, seaweed', [1, 0, 2, 2, 1, 5, 5, 0, 2, 3, 4, 4], 89],
  ['Deep gold', 'honey, pear', [4, 3, 4, 1, 1, 0, 0, 2, 3, 4, 1, 0], 84],
  ['Mahogany', 'raisin, fruitcake, clove, old leather', [5, 0, 4, 4, 3, 1, 0, 4, 1, 1, 1, 0], 91],
  ['', '', Array(12).fill(0), 84],
];

function aComparison({ bottles, tastings }) {
  const pours = [0, 11, 19, 14, 22, 26].map((at) => bottles[at]);
  const flight = aFlight(pours, { kind: 'comparative', theme: null, name: 'Around the world' });
  const notes = NOTES.map(([color, nose, wheel, rating], at) =>
    aTasting(pours[at], {
      color,
      nose,
      finish: nose && 'long',
      wheel,
      rating,
      flightId: flight.id,
    }),
  );
  return { flights: [flight], tastings: [...tastings, ...notes] };
}

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tab } = userOf(page);
    await tab('Flights');
    await visit('sample-plan');
    await tab('Comparative');
    await visit('comparative-empty');
  });
  await walk(sampleJournal(aComparison), async (page, visit) => {
    const { find, tap, tab, type } = userOf(page);
    await tab('Flights');
    await visit('flights');
    await tap('Region Contrast');
    await visit('plan');
    await tap('Pours 6', 'radio');
    await visit('plan-gap');
    await tap('The evening');
    for (let people = 1; people < 8; people += 1) await tap('Increase People');
    await visit('plan-evening');
    await tap('Done');
    await tap('Swap');
    await visit('swap');
    await tap('Add a guest');
    await type('Name', 'Lagavulin 16 43%');
    await visit('guest');
    await tap('Add to the flight');
    await tap('Save plan');
    await visit('name-plan');
    await type('Name', 'Friday with the neighbors');
    await tap('Save');
    await visit('plan-saved');
    await tap('Set out', 'checkbox');
    await visit('plan-checklist');
    await tap('Back');
    await visit('flights-saved');

    await tap('My own lineup');
    await tap('Ardbeg Ten', 'checkbox');
    await tap('Ardbeg Uigeadail', 'checkbox');
    await visit('bottle-picker');
    await tap('Add a guest');
    await visit('bottle-picker-guest');
    await tap('Cancel');
    await tap('Discard');

    await tab('Comparative');
    await visit('comparative');
    await tap('Around the world');
    await visit('compare');
    await page.getByText('honey, pear').scrollIntoViewIfNeeded();
    await visit('compare-notes');
    await find('img', 'Flavor wheels').evaluate((chart) => chart.scrollIntoView());
    await visit('compare-wheels');
    await tap('Mark done');
    await visit('plan-levels');
    await tap('Mark done');
    await tap('Open the plan');
    await visit('plan-done');
  });
}
