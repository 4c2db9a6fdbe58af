import { linkTo } from '../../src/redux/records/kinds/bottleLink.js';
import { aRecord, entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

const withLists = ({ bottles }) => ({
  wishes: [
    aRecord('wishes', {
      name: 'Clynelish 14',
      distillery: 'Clynelish',
      abv: 46,
      estPrice: 52,
      currency: '£',
      priority: 1,
      note: 'The wax!',
    }),
    aRecord('wishes', { name: 'Bunnahabhain 18' }),
    aRecord('wishes', { name: 'A Lowlands whisky', region: 'Lowlands' }),
  ],
  pairings: [
    aRecord('pairings', {
      ...linkTo(bottles[0]),
      subject: 'Stilton',
      rating: 5,
      note: 'Salt meets smoke.',
    }),
    aRecord('pairings', {
      ...linkTo(bottles[19]),
      subject: 'Kind of Blue',
      type: 'music',
      rating: 4,
    }),
  ],
});

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tap, tab } = userOf(page);
    await tab('More');
    await tap('Wishlist');
    await visit('wishlist-empty');
    await tap('Back');
    await tap('Pairings');
    await visit('pairings-empty');
  });
  await walk(sampleJournal(withLists), async (page, visit) => {
    const { tap, tab } = userOf(page);
    await tab('More');
    await tap('Wishlist');
    await visit('wishlist');
    await tap('Clynelish');
    await visit('wish-form');
    await tap('Cancel');
    await tap('Back');
    await tap('Pairings');
    await visit('pairings');
    await tap('Stilton');
    await visit('pairing-form');
    await tap('Ardbeg Ten');
    await visit('pairing-bottle');
  });
}
