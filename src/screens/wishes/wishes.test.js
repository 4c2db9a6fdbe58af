import { screen } from '@testing-library/react-native';
import { fill, input, isOffered, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aBottle, aRecord, aTasting } from '../../../test/records';

async function openWishlist(records) {
  const app = await launchWith(records);
  await tab('More');
  await tap('Wishlist');
  return app;
}

const listed = () =>
  screen.getAllByLabelText(/^Got it: /).map(({ props }) => props.accessibilityLabel.slice(8));

test('a wish is filled from its name, and reads back as typed after a restart', async () => {
  const app = await openWishlist();
  await tap('Add wish');
  await tap('Save');
  expect(shows('Give the wish a name')).toBe(true);
  await fill({ Name: 'Lagavulin 16 43%', 'Estimated price': '79,90 €', Note: 'For Christmas' });
  await tap('Use these details');
  await tap('High', 'radio');
  await tap('Save');
  expect(shows('about €79.90')).toBe(true);
  expect((await app.restart()).journal().wishes).toMatchObject([
    {
      name: 'Lagavulin 16 43%',
      distillery: 'Lagavulin',
      region: 'Islay',
      abv: 43,
      peatLevel: 4,
      estPrice: 79.9,
      currency: '€',
      priority: 1,
      note: 'For Christmas',
    },
  ]);
});

test('wishes are sorted by priority, searched, edited, deleted and brought back', async () => {
  const wishes = [
    ['Ardbeg', 3],
    ['Clynelish', 2],
    ['Brora', 2],
    ['Talisker', 1],
  ].map(([name, priority]) => aRecord('wishes', { name, priority }));
  const app = await openWishlist({ wishes });
  expect(listed()).toEqual(['Talisker', 'Brora', 'Clynelish', 'Ardbeg']);
  await type('Search', 'ardb');
  expect(listed()).toEqual(['Ardbeg']);
  await tap('Ardbeg');
  await type('Estimated price', 'a lot');
  await tap('Save');
  expect(shows('Price must be a number')).toBe(true);
  await type('Estimated price', '60');
  await tap('Save');
  await tap('Ardbeg');
  await tap('Delete wish');
  expect(app.journal().wishes).toHaveLength(3);
  await tap('Undo');
  expect(app.journal().wishes.at(-1)).toMatchObject({ name: 'Ardbeg', estPrice: 60, priority: 3 });
});

test('a tried dram is wanted, then bought: cancelling keeps the wish, and saving keeps the notes', async () => {
  const dram = aBottle({ name: 'Ledaig 10', owned: false, abv: 46.3, status: 'sealed' });
  const app = await launchWith({ bottles: [dram], tastings: [aTasting(dram, { rating: 87 })] });
  await tab('Tastings');
  await tap('Ledaig 10');
  await tap('View');
  await tap('Want it');
  expect(isOffered('On your wishlist')).toBe(true);
  await tab('More');
  await tap('Wishlist');
  expect(shows('Last rated 87')).toBe(true);

  await tap('Got it');
  await tap('Cancel');
  expect(app.journal().wishes).toHaveLength(1);
  await tap('Got it');
  expect(input('ABV').props.value).toBe('46.3');
  app.database.batches.length = 0;
  await tap('Save');
  expect(app.database.batches).toHaveLength(1);
  expect((await app.restart()).journal()).toMatchObject({
    wishes: [],
    bottles: [{ id: dram.id, owned: true }],
    tastings: [{ bottleId: dram.id }],
  });
});

test('"Wish saved" is not said while the write fails', async () => {
  const app = await openWishlist();
  await tap('Add wish');
  await type('Name', 'Brora');
  app.database.failOn('setMany');
  await tap('Save');
  expect([shows('Wish saved'), shows('not saved yet')]).toEqual([false, true]);
});

test('Want it finds a wish that was typed', async () => {
  const dram = aBottle({ name: 'Ledaig 10', owned: false });
  await launchWith({ bottles: [dram], wishes: [aRecord('wishes', { name: 'ledaig ten' })] });
  await tap('Tried, not owned');
  await tap('Ledaig 10');
  expect([isOffered('Want it'), isOffered('On your wishlist')]).toEqual([false, true]);
});

test('a planner’s wish that is given a real name drops its strength', async () => {
  const wishes = [aRecord('wishes', { name: 'A whisky at 46%', abv: 46 })];
  const app = await openWishlist({ wishes });
  await tap('A whisky at 46%');
  await type('Name', 'Glenfarclas 105');
  await tap('Save');
  expect(app.journal().wishes).toMatchObject([{ name: 'Glenfarclas 105', abv: null }]);
});

test('a wish is found by its strength', async () => {
  const wishes = [46, 57].map((abv) => aRecord('wishes', { name: 'Springbank 10', abv }));
  await openWishlist({ wishes });
  await type('Search', 'springbank 10 46%');
  expect(listed()).toHaveLength(1);
});

test.each([
  ['The waxy one', { abv: 46, caskType: 'Refill' }],
  ['Oban 14', { abv: null, caskType: null }],
])('a wish for Clynelish 14 that is renamed %s has %j', async (name, facts) => {
  const wishes = [aRecord('wishes', { name: 'Clynelish 14', abv: 46, caskType: 'Refill' })];
  const app = await openWishlist({ wishes });
  await tap('Clynelish 14');
  await type('Name', name);
  await tap('Save');
  expect(app.journal().wishes).toMatchObject([facts]);
});
