import { linkTo } from '../../src/redux/records/kinds/bottleLink.js';
import { aBottle, aRecord, aTasting, entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

const unknown = { peatLevel: null, status: 'sealed' };

const collection = () =>
  sampleJournal(({ bottles, tastings }) => {
    const [ten] = bottles;
    Object.assign(ten, { price: 42.5, currency: '£', boughtOn: '2025-02-11', location: 'Hall' });
    const tried = aBottle({ name: 'Ardbeg Supernova', owned: false, abv: null, ...unknown });
    return {
      bottles: [
        ...bottles,
        tried,
        { ...ten, id: 'spare', status: 'sealed', levelPct: 100, openedAt: null, keepSealed: true },
        aBottle({ name: 'Clynelish 14', ...unknown }),
        aBottle({ name: 'Kilchoman Machir Bay', ...unknown }),
        aBottle({ name: 'Uncle Rab’s own cask', distillery: 'Glen Rab', ...unknown }),
        aBottle({ name: 'Uncle Rab’s second cask', distillery: 'Glen Rab', ...unknown }),
      ],
      tastings: [...tastings, aTasting(tried, { nose: 'tar, black coffee', rating: 92 })],
      pairings: [aRecord('pairings', { ...linkTo(ten), subject: 'Stilton', rating: 4 })],
      wishes: [aRecord('wishes', { name: 'Ardbeg Supernova', sourceId: tried.id })],
    };
  });

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    await userOf(page).see('Your cellar is empty');
    await visit('cellar-empty');
  });
  await walk(collection(), async (page, visit) => {
    const { find, tap, type, see } = userOf(page);
    // On a tablet the bottle stands beside the list.
    const back = async () => (await find('button', 'Back').isVisible()) && tap('Back');
    await see('35 bottles');
    await visit('cellar');
    await tap('Region');
    await visit('region-filter');
    await tap('Islay');
    await type('Search', 'no such thing');
    await visit('cellar-no-match');
    await tap('Show all bottles');
    await type('Search', 'ten');
    await find('button', 'Ardbeg Ten').first().click();
    await visit('bottle');
    await tap('Adjust level');
    await visit('adjust-level');
    await tap('Cancel');
    await tap('Delete bottle');
    await visit('delete-bottle');
    await tap('Cancel');
    await visit('bottle-end');
    await back();
    await type('Search', 'supernova');
    await find('button', 'Ardbeg Supernova').first().click();
    await visit('tried-dram');
    await back();
    await type('Search', 'ardbeg su');
    await visit('cellar-search');
  });
}
