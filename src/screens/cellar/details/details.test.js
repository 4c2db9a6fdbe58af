import { act, screen } from '@testing-library/react-native';
import { isOffered, launchWith, settle, shows, tap, type } from '../../../../test/app';
import { aBottle, withoutStamps } from '../../../../test/records';
import { favoriteToggled } from '../../../redux/records/kinds/bottles';

const lacking = (name, fields) => aBottle({ name, peatLevel: null, ...fields });

const bottles = [
  lacking('Lagavulin 16', { distillery: 'lagavulin' }),
  lacking('Lagavulin 8', { region: 'South coast' }),
  lacking('House rum', { spiritType: 'rum', region: 'Jamaica' }),
  lacking('Rab’s first', { distillery: 'Glen Rab' }),
  lacking('Rab’s second', { distillery: 'Glen Rab', peatLevel: 2 }),
  aBottle({ name: 'Oban', region: 'Highlands' }),
];

const detailsIn = (app) =>
  Object.fromEntries(
    app.journal().bottles.map(({ name, region, peatLevel }) => [name, [region, peatLevel]]),
  );

async function fillIn(records = { bottles }) {
  const app = await launchWith(records);
  await tap('Fill in details');
  return app;
}

test('the bottles that lack something stand under their distillery', async () => {
  await fillIn();
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Fill in details', 'Glen Rab', 'Lagavulin', 'No distillery']);
  expect(shows('Oban')).toBe(false);
});

test('one suggestion is accepted alone', async () => {
  const app = await fillIn();
  await tap('Accept: Lagavulin 16');
  expect(detailsIn(app)).toMatchObject({
    'Lagavulin 16': ['Islay', 4],
    'Lagavulin 8': ['South coast', null],
  });
  expect(isOffered('Accept: Lagavulin 16')).toBe(false);
});

test('all are accepted at once, overwrite nothing, and can be undone', async () => {
  const app = await fillIn();
  const before = app.journal().bottles;
  await tap('Accept all (3)');
  expect(detailsIn(app)).toMatchObject({
    'Lagavulin 16': ['Islay', 4],
    'Lagavulin 8': ['South coast', 4],
    'House rum': ['Jamaica', 0],
    'Rab’s first': [null, null],
  });
  await tap('Undo');
  expect(withoutStamps((await app.restart()).journal().bottles)).toEqual(withoutStamps(before));
});

test('what the table does not know is set by hand, for a whole distillery if asked', async () => {
  const app = await fillIn();
  await tap('Accept all');
  await tap('Rab’s first');
  await type('Region', 'x'.repeat(121));
  await tap('Save');
  expect(shows('Region is too long')).toBe(true);
  await type('Region', 'Fife');
  await tap('Peat 1', 'radio');
  await tap('Also for 1 other bottle of Glen Rab', 'checkbox');
  await tap('Save');
  expect(detailsIn(app)).toMatchObject({ 'Rab’s first': ['Fife', 1], 'Rab’s second': ['Fife', 2] });
  expect(shows('Nothing to fill in')).toBe(true);
  await tap('Done');
  expect(isOffered('Fill in details')).toBe(false);
});

test('2,000 bottles are filled in as one change', async () => {
  const many = Array.from({ length: 2000 }, (_, at) => lacking(`Laphroaig cask ${at}`));
  const app = await fillIn({ bottles: many });
  await settle();
  await tap('Accept all (2000)');
  const { bottles: stored } = (await app.restart()).journal();
  expect(
    stored.filter(({ region, peatLevel }) => region === 'Islay' && peatLevel === 4),
  ).toHaveLength(2000);
});

test('Undo also takes the details from a bottle that was starred since', async () => {
  const app = await fillIn();
  await tap('Accept all');
  act(() => void app.store.dispatch(favoriteToggled(bottles[0].id)));
  await tap('Undo');
  expect(app.journal().bottles.find(({ id }) => id === bottles[0].id)).toMatchObject({
    region: null,
    peatLevel: null,
    favorite: true,
  });
});

test('peat follows the spirit: a gin has none, whoever made it, and agave is not asked', async () => {
  const app = await fillIn({
    bottles: [
      lacking('Kilchoman Rockside', { spiritType: 'gin' }),
      lacking('Del Maguey Vida', { spiritType: 'agave' }),
    ],
  });
  await tap('Accept all (2)');
  expect(detailsIn(app)).toEqual({
    'Kilchoman Rockside': ['Islay', 0],
    'Del Maguey Vida': ['Oaxaca', null],
  });
  expect(shows('Nothing to fill in')).toBe(true);
});

test('an unknown ABV is taken from the name or asked for, and goes to no other bottle', async () => {
  const unknown = { abv: null, distillery: 'Glen Rab' };
  const app = await fillIn({
    bottles: ['Rab A', 'Rab B', 'Rab C 57,1%'].map((name) => lacking(name, unknown)),
  });
  await tap('Accept: Rab C');
  await tap('Rab A');
  await type('ABV', '133');
  await tap('Save');
  await tap('Use 133 proof');
  await type('Region', 'Fife');
  await tap('Also for 2 other bottles', 'checkbox');
  await tap('Save');
  expect(app.journal().bottles.map(({ abv, region }) => [abv, region])).toEqual([
    [66.5, 'Fife'],
    [null, 'Fife'],
    [57.1, 'Fife'],
  ]);
});
