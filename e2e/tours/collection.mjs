import { collection } from '../../test/collection.js';
import { aBottle, aRecord, aTasting, entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';

/** With one bottle that has been followed from the shop, and a dram that was written down twice. */
function journal() {
  const { bottles, tastings } = collection();
  const named = (name) => bottles.find((bottle) => bottle.name === name);
  const dronach = Object.assign(named('GlenDronach 15 Revival'), {
    status: 'open',
    levelPct: 60,
    openedAt: '2025-03-01',
    boughtOn: '2025-02-11',
    price: 78,
    currency: '£',
    style: 'Single malt',
  });
  const notes = [84, 87, 86, 90, 91].map((rating, at) =>
    aTasting(dronach, {
      date: `2025-${['03', '05', '07', '10', '12'][at]}-02`,
      rating,
      color: 'Auburn',
      nose: 'dates, walnut, old leather',
      comment: 'Air has done it good. The sulphur is gone.',
    }),
  );
  const mei = aRecord('people', { name: 'Mei' });
  const pour = (fields) => aRecord('pours', { bottleId: dronach.id, ...fields });
  const drams = ['Brora 30', 'Borra 30'].map((name) => aBottle({ name, owned: false, abv: null }));
  return entriesOf({
    bottles: [...bottles, ...drams],
    tastings: [
      ...tastings.filter(({ bottleId }) => bottleId !== dronach.id),
      ...notes,
      ...drams.map((dram) => aTasting(dram, { rating: 93, color: 'Gold' })),
    ],
    people: [mei],
    pours: [
      pour({ day: '2025-12-24', ml: 50, personId: mei.id }),
      pour({ day: '2025-12-20' }),
      pour({ day: '2025-12-02', tastingId: notes[4].id }),
    ],
  });
}

export async function tour(walk) {
  await walk(journal(), async (page, visit) => {
    const { find, tap, type, see } = userOf(page);
    // On a tablet the bottle stands beside the list.
    const back = async () => (await find('button', 'Back').isVisible()) && tap('Back');
    async function open(name) {
      await type('Search', name);
      await find('button', name).first().click();
    }
    await see('146 bottles and 4 samples');
    await visit('collection');
    await open('GlenDronach 15');
    await visit('collection-bottle');
    await find('button', 'Show earlier').scrollIntoViewIfNeeded();
    await visit('collection-history');
    await tap('Another amount');
    await tap('Mei', 'radio');
    await visit('collection-gift');
    await tap('Cancel');
    await back();
    await open('Bowmore 18');
    await visit('collection-sealed');
    await back();
    await open('Ardbeg Wee Beastie');
    await visit('collection-empty');
    await back();
    await open('Borra 30');
    await visit('collection-dram');
    await tap('Join with another');
    await tap('Brora 30');
    await visit('collection-join');
    await tap('Cancel');
    await back();
    await tap('Clear search');
    await tap('Sort');
    await tap('Value');
    await visit('collection-by-value');
    await tap('Sort');
    await tap('Name');
    await type('Search', 'f');
    await visit('collection-spirits');
    await tap('Select');
    await tap('Select all');
    await visit('collection-select');
    await tap('Move');
    await visit('collection-move');
    await tap('Cancel');
    await tap('Change');
    await visit('collection-change');
    await tap('Cancel');
  });
}
