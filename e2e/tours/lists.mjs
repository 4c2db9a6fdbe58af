import { linkTo } from '../../src/redux/records/kinds/bottleLink.js';
import { aRecord, aTasting, entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

const withLists = ({ bottles, tastings }) => ({
  tastings: [
    ...tastings,
    ...bottles.slice(2, 24).map((bottle, at) =>
      aTasting(bottle, {
        rating: 78 + 3 * bottle.peatLevel + (at % 4),
        wheel: [3, 1, 3, 2, 2, 0, 0, 1, 3, 2, 2, 1]
          .with(5, bottle.peatLevel)
          .with(6, bottle.peatLevel + (at % 2)),
      }),
    ),
  ],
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
    await tab('Dashboard');
    await visit('dashboard-empty');
    await tab('More');
    await tap('Wishlist');
    await visit('wishlist-empty');
    await tap('Back');
    await tap('Pairings');
    await visit('pairings-empty');
  });
  await walk(sampleJournal(withLists), async (page, visit) => {
    const { find, tap, tab } = userOf(page);
    await tab('Dashboard');
    await visit('dashboard');
    await find('button', 'Over 60%').first().scrollIntoViewIfNeeded();
    await visit('dashboard-charts');
    await tab('Peat');
    await visit('dashboard-likes');
    await tap(/^\d+ open/);
    await visit('bottle-list');
    await tap('Back');
    await tap(/^\d+ tastings/);
    await visit('tasting-list');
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
