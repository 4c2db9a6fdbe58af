import { input, isOffered, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aBottle, aRecord } from '../../../test/records';

async function name(text, records) {
  const app = await launchWith(records);
  await tab('Tastings');
  await tap('Start tasting');
  await type('Search', text);
  return app;
}

test('a new dram is added with its note, with what its name says and no guessed peat', async () => {
  const app = await name(' Lagavulin 16 43% ');
  await tap('Taste ‘Lagavulin 16 43%’');
  await tap('90 points');
  await tap('Save');
  expect(shows('Lower the level?')).toBe(false);
  expect(shows('Tasting saved')).toBe(true);
  expect(isOffered('Lagavulin 16 43%')).toBe(true);
  const { bottles, tastings, unfinishedNotes } = (await app.restart()).journal();
  expect(bottles).toMatchObject([
    {
      owned: false,
      distillery: 'Lagavulin',
      region: 'Islay',
      ageYears: 16,
      abv: 43,
      peatLevel: null,
    },
  ]);
  expect(tastings).toMatchObject([{ bottleId: bottles[0].id, rating: 90 }]);
  expect(unfinishedNotes).toEqual([]);
});

test('an age past the limit does not stop the note being saved', async () => {
  const app = await name('Macallan 81 years old');
  await tap('Taste ‘');
  await tap('95 points');
  await tap('Save');
  expect(app.journal()).toMatchObject({
    bottles: [{ ageYears: null }],
    tastings: [{ rating: 95 }],
  });
});

test('cancelling leaves nothing', async () => {
  const app = await name('House pour');
  await tap('Taste ‘');
  await tap('90 points');
  await tap('Cancel');
  await tap('Discard');
  expect(app.journal()).toMatchObject({ bottles: [], tastings: [], unfinishedNotes: [] });
});

test('a dram of that name is offered instead, and opens at the rating', async () => {
  const app = await name('makers mark', {
    bottles: [aRecord('bottles', { name: 'Maker’s Mark' })],
  });
  expect(isOffered('Taste ‘')).toBe(false);
  await tap('Maker’s Mark');
  await tap('80 points');
  await tap('Save');
  expect(shows('Lower the level?')).toBe(false);
  expect(app.journal()).toMatchObject({ bottles: [{ owned: false }], tastings: [{ rating: 80 }] });
});

test('a name that is only part of a bottle’s can still be tasted', async () => {
  await name('Ardbeg', { bottles: [aBottle({ name: 'Ardbeg Ten' })] });
  expect([isOffered('Ardbeg Ten'), isOffered('Taste ‘Ardbeg’')]).toEqual([true, true]);
});

test('a name that is too long is refused', async () => {
  await name('x'.repeat(121));
  expect(shows('The name is too long')).toBe(true);
  expect(isOffered('Taste ‘')).toBe(false);
});

test('its unfinished note is offered again, and never doubles the dram', async () => {
  const app = await name('House pour');
  await tap('Taste ‘');
  await tap('70 points');
  await tap('Cancel');
  await tap('Keep for later');
  expect(shows('deleted bottle')).toBe(false);

  await tap('Start tasting');
  await type('Search', 'house pour');
  await tap('Taste ‘');
  await tap('Start a new note');
  await tap('80 points');
  await tap('Save');

  await tap('Unfinished');
  expect(input('Rating').props.value).toBe('70');
  await tap('Save');
  const { bottles, tastings } = app.journal();
  expect(bottles).toHaveLength(1);
  expect(tastings.map(({ bottleId }) => bottleId)).toEqual([bottles[0].id, bottles[0].id]);
});
