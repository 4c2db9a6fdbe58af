import { screen } from '@testing-library/react-native';
import { control, isOffered, launchWith, pours, shows, tab, tap, type } from '../../../test/app';
import { aBottle, realCellar } from '../../../test/records';
import { THEMES } from '../../redux/features/planner/themes';

const THREE = [
  aBottle({ name: 'Caol Ila', peatLevel: 3 }),
  aBottle({ name: 'Glenkinchie', peatLevel: 0 }),
  aBottle({ name: 'Oban', peatLevel: 1 }),
];

async function plan(theme, bottles) {
  const app = await launchWith({ bottles });
  await tab('Flights');
  await tap(theme);
  return app;
}

async function savedLadder(bottles = THREE) {
  const app = await plan('Peat Ladder', bottles);
  await tap('Save plan');
  await type('Name', 'Burns Night');
  await tap('Save');
  return app;
}

async function inCellar(name, ...taps) {
  await tab('Cellar');
  await tap(name);
  for (const step of taps) await (typeof step === 'function' ? step() : tap(step));
  await tab('Flights');
}

test('acceptance 5 and 6: peat 0, 1, 3 at 100, then 90 with a bottle at 5%', async () => {
  await savedLadder();
  expect(pours()).toEqual(['Glenkinchie', 'Oban', 'Caol Ila']);
  expect(shows('Readiness 100')).toBe(true);

  await inCellar('Oban', 'Adjust level', () => type('Level', '5'), 'Save level');
  expect(shows('Readiness 90')).toBe(true);
  expect(shows('Oban may not pour: only 5% is left')).toBe(true);
  expect(shows('−10')).toBe(true);
});

test.each(Object.values(THEMES).map(({ title }) => title))(
  '%s is one tap from the tab',
  async (title) => {
    await plan(title, realCellar());
    expect(pours()).toHaveLength(3);
    expect(shows(/^Ready · /)).toBe(true);
  },
);

test('a theme says what the cellar can fill, and a gap names what is missing', async () => {
  await plan('Peat Ladder', THREE);
  await tap('Pours 5', 'radio');
  expect(shows('No bottle at peat 2 or 4.')).toBe(true);
  await tap('Theme');
  await tap('Region Contrast');
  expect(shows('A flight needs at least two pours')).toBe(true);
  expect(shows('Readiness') || isOffered('Save')).toBe(false);
  await tap('Back');
  expect(control('Peat Ladder')).toHaveTextContent(/fills up to 3 pours/);
  expect(control('Region Contrast')).toHaveTextContent(/can’t fill it/);
});

test('the score follows reordering and removing, and leaving asks first', async () => {
  const app = await plan('Peat Ladder', THREE);
  await tap('Pour earlier: Caol Ila');
  expect(pours()).toEqual(['Glenkinchie', 'Caol Ila', 'Oban']);
  expect(['Readiness 85', 'Fail', 'Oban is no peatier than Caol Ila'].every(shows)).toBe(true);
  await tap('Remove: Glenkinchie');
  expect(shows('Draft · 75')).toBe(true);
  await tap('Use the theme’s order');
  await tap('Add a pour');
  await tap('Glenkinchie');
  expect(shows('Readiness 100')).toBe(true);
  await tap('Back');
  await tap('Discard');
  expect(app.journal().flights).toEqual([]);
});

test('the swap list puts the theme first and can be searched, and ticks survive a swap', async () => {
  const extra = [
    aBottle({ name: 'Aberlour', status: 'sealed' }),
    aBottle({ name: 'Talisker', peatLevel: 2, status: 'sealed' }),
  ];
  const app = await savedLadder([...THREE, ...extra]);
  await tap('Set out 3 glasses', 'checkbox');
  await tap('Swap: Oban');
  expect(screen.getAllByText(/^(Aberlour|Talisker)$/).map((text) => text.props.children)).toEqual([
    'Talisker',
    'Aberlour',
  ]);
  await type('Search', 'talis');
  expect(isOffered('Aberlour')).toBe(false);
  await tap('Talisker');
  await tap('Save changes');

  await app.restart();
  await tab('Flights');
  await tap('Burns Night');
  expect(pours()).toEqual(['Glenkinchie', 'Talisker', 'Caol Ila']);
  expect(control('Set out 3 glasses', 'checkbox')).toBeChecked();
  expect(control('Open Talisker', 'checkbox')).not.toBeChecked();
});

test('a saved plan stores a tick at once, but a new theme only on Save', async () => {
  const app = await savedLadder();
  await tap('Fill a jug', 'checkbox');
  await tap('Theme');
  await tap('Gentle Intro');
  await tap('Back');
  await tap('Discard');
  const [flight] = app.journal().flights;
  expect(flight.theme).toBe('peatLadder');
  expect(flight.checklist.filter(({ done }) => done)).toMatchObject([{ id: 'water' }]);
});

test('a deleted bottle fails the cellar check and counts as low', async () => {
  await savedLadder();
  await inCellar('Oban', 'Delete bottle', 'Delete');
  expect(['Draft · 75', 'Emptied or deleted: Oban', 'deleted bottle'].every(shows)).toBe(true);
  await tap('Back');
  expect(screen.getByLabelText('readiness 75')).toBeOnTheScreen();
});

test('a pour starts a linked tasting, and a finished flight outlives the bottle', async () => {
  const app = await savedLadder();
  await tap('Start tasting: Oban');
  await tab('Rating');
  await type('Rating', '88');
  await tap('Save');
  expect(app.journal().tastings[0].flightId).toBe(app.journal().flights[0].id);
  await tap('Mark done');
  await tap('Mark done');
  await inCellar('Oban', 'Delete bottle', 'Delete, keep');

  expect(pours()).toEqual(['Glenkinchie', 'Oban', 'Caol Ila']);
  expect(isOffered('Rated 88: Oban')).toBe(true);
  expect(shows('Fail') || shows('may not pour')).toBe(false);
  await tap('Reopen plan');
  expect(isOffered('Swap: Oban')).toBe(true);
});

test('a plan is renamed and deleted', async () => {
  const app = await savedLadder();
  await tap('Rename plan');
  await type('Name', '   ');
  await tap('Save');
  expect(shows('Give the plan a name')).toBe(true);
  await type('Name', 'Hogmanay');
  await tap('Save');
  expect(app.journal().flights).toMatchObject([{ name: 'Hogmanay' }]);
  await tap('Delete plan');
  await tap('Delete');
  expect(shows('Plan a flight')).toBe(true);
  expect((await app.restart()).journal().flights).toEqual([]);
});
