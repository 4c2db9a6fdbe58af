import { launchWith, tap, type } from '../../../../test/app';
import { aBottle } from '../../../../test/records';

test('Save takes the strength that the name states, and leaves the name as typed', async () => {
  const app = await launchWith({});
  await tap('Add bottle');
  await type('Name', 'Lagavulin 16 43%');
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ name: 'Lagavulin 16 43%', abv: 43 }]);
});

test('Add bottle starts with a name that the search did not find', async () => {
  const app = await launchWith({ bottles: [aBottle({ name: 'Oban' })] });
  await type('Search the cellar', 'Arran 10');
  await tap('Add bottle');
  await type('ABV', '46');
  await tap('Save');
  expect(app.journal().bottles[0]).toMatchObject({ name: 'Arran 10', abv: 46 });
});
