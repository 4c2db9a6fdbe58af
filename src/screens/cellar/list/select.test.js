import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  isOffered,
  launchWith,
  pressBack,
  settle,
  shows,
  tap,
  type,
} from '../../../../test/app';
import { aBottle, aTasting, withoutStamps } from '../../../../test/records';

const bottles = [
  aBottle({ name: 'Ardbeg Ten', location: 'Hall' }),
  aBottle({ name: 'Ardbeg Uigeadail', status: 'sealed' }),
  aBottle({ name: 'Ardbeg Supernova', owned: false }),
  aBottle({ name: 'Hampden', location: 'Hall' }),
];
const [ten, , , hampden] = bottles;
const records = { bottles, tastings: [aTasting(ten), aTasting(hampden)] };
const valuesOf = (app, field) => app.journal().bottles.map((bottle) => bottle[field]);

async function selectArdbegs() {
  const app = await launchWith(records);
  await type('Search', 'ardbeg');
  await tap(/^Select$/);
  await tap('Select all');
  return app;
}

test('Select all takes the bottles that are shown, and moves them in one save with one Undo', async () => {
  const app = await selectArdbegs();
  const before = app.journal();
  await tap('Move');
  await type('Location', ' Attic ');
  await tap('Save');
  // In name order, the tried Supernova comes first.
  expect(valuesOf(app, 'location')).toEqual([null, 'Attic', 'Attic', 'Hall']);
  expect(app.database.batches).toHaveLength(1);
  expect([shows('Moved 2 bottles'), isOffered('Add bottle')]).toEqual([true, true]);
  await tap('Undo');
  expect(withoutStamps(app.journal())).toEqual(withoutStamps(before));
});

test.each([
  [['Spirit', 'Rum'], 'spiritType', ['whisky', 'rum', 'rum', 'whisky']],
  [['Favorite', 'Favorite'], 'favorite', [false, true, true, false]],
  [['Keep sealed', 'Keep sealed'], 'keepSealed', [false, false, true, false]],
  [['Status', 'Empty'], 'levelPct', [50, 0, 0, 50]],
  [['Location', 'Clear location'], 'location', [null, null, null, 'Hall']],
  [['Region', 'Use Islay', 'Save'], 'region', [null, 'Islay', 'Islay', null]],
  [['Cask', 'Use Ex-bourbon', 'Save'], 'caskType', [null, 'Ex-bourbon', 'Ex-bourbon', null]],
])('Change, then %j', async (taps, field, values) => {
  const app = await selectArdbegs();
  for (const name of ['Change', ...taps]) await tap(name);
  expect(valuesOf(app, field)).toEqual(values);
});

test('deleting many asks about their tastings, and one Undo brings all back', async () => {
  const app = await selectArdbegs();
  await tap('Delete');
  expect(shows('Delete 2 bottles?')).toBe(true);
  await tap('Delete with 1 tasting');
  expect(valuesOf(app, 'name')).toEqual(['Ardbeg Supernova', 'Hampden']);
  expect(app.journal().tastings).toMatchObject([{ bottleId: hampden.id }]);
  await tap('Undo');
  expect([app.journal().bottles.length, app.journal().tastings.length]).toEqual([4, 2]);
});

test('a long press starts a selection, which outlasts a search and says so, until Back', async () => {
  await launchWith(records);
  fireEvent(control('Hampden'), 'longPress');
  await settle();
  await type('Search', 'ten');
  await tap('Ardbeg Ten', 'checkbox');
  expect(screen.getByText('2 selected, 1 not shown')).toBeOnTheScreen();
  await tap('Select none');
  expect(control('Move')).toBeDisabled();
  expect(await pressBack()).toBe(true);
  expect(isOffered('Ardbeg Ten')).toBe(true);
});
