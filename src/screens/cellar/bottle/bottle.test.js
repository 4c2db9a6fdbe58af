import { screen } from '@testing-library/react-native';
import { input, isOffered, launchWith, shows, tab, tap, type } from '../../../../test/app';
import { aBottle, aRecord, aTasting } from '../../../../test/records';
import { linkTo } from '../../../redux/records/kinds/bottleLink';

describe('a dram that was only tried', () => {
  const dram = aBottle({ name: 'Brora', owned: false, abv: null, status: 'sealed' });
  const tastings = [aTasting(dram, { rating: 93 })];

  async function openDram() {
    const app = await launchWith({ bottles: [dram], tastings });
    expect(shows('Your cellar is empty')).toBe(true);
    await tap('Tried, not owned');
    expect(screen.getByLabelText('Last rated 93')).toBeOnTheScreen();
    await tap('Brora');
    return app;
  }

  test('has no level, status, volume or age, and its form needs no ABV', async () => {
    const app = await openDram();
    expect(['Sealed', '700 ml', 'NAS', 'Whisky', 'null', 'Adjust level'].filter(shows)).toEqual([]);
    await tap('Edit dram');
    await tap('More details');
    expect(['Status', 'Volume', 'Level', 'Opened on', 'Keep sealed'].filter(shows)).toEqual([]);
    await type('Region', 'Highlands');
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ owned: false, abv: null, region: 'Highlands' }]);
  });

  test('moves into the cellar with its notes once it is bought and has an ABV', async () => {
    const app = await openDram();
    await tap('Want it');
    await tap('I bought it');
    await tap('Save');
    expect(shows('Enter the ABV')).toBe(true);
    expect(app.journal().bottles[0].owned).toBe(false);
    await type('ABV', '46');
    await tap('Save');
    expect(['Sealed', '1 tasting'].every(shows)).toBe(true);
    expect(app.journal()).toMatchObject({
      bottles: [{ id: dram.id, owned: true, abv: 46 }],
      tastings,
      wishes: [],
    });
    await tap('Back');
    expect(shows('1 bottle')).toBe(true);
  });
});

test('two records of one dram are joined, and the page stays on it', async () => {
  const drams = ['Brora 30', 'Borra 30'].map((name) => aBottle({ name, owned: false }));
  const app = await launchWith({ bottles: drams, tastings: drams.map((dram) => aTasting(dram)) });
  for (const name of ['Tried, not owned', 'Borra 30', 'Join with another', 'Brora 30', 'Join'])
    await tap(name);
  expect(screen.getByRole('heading', { name: 'Brora 30' })).toBeOnTheScreen();
  expect(shows('2 tastings')).toBe(true);
  await tap('Undo');
  expect(screen.getByRole('heading', { name: 'Borra 30' })).toBeOnTheScreen();
  expect(app.journal().bottles).toHaveLength(2);
});

describe('a wish', () => {
  async function gotIt(source) {
    const wish = aRecord('wishes', {
      name: 'Brora 30',
      abv: 46,
      region: 'Highlands',
      estPrice: 900,
      currency: '£',
      note: 'For my 60th',
      sourceId: source?.id ?? null,
    });
    const app = await launchWith({
      bottles: [aBottle({ name: 'Oban' }), ...(source ? [source] : [])],
      tastings: source ? [aTasting(source)] : [],
      wishes: [wish],
    });
    await type('Search', 'brora');
    await tap('Got it');
    return app;
  }
  const bought = { owned: true, status: 'sealed', abv: 46, region: 'Highlands', price: null };

  test('fills the form, and goes in the change that adds the bottle', async () => {
    const app = await gotIt();
    await tap('More details');
    expect(input('Notes').props.value).toBe('For my 60th');
    await tap('Cancel');
    expect(app.journal().wishes).toHaveLength(1);
    await tap('Got it');
    await tap('Save');
    expect(app.journal()).toMatchObject({ bottles: [bought, { name: 'Oban' }], wishes: [] });
    expect(app.database.batches).toHaveLength(1);
  });

  test('for a tried dram makes that dram the bottle', async () => {
    const dram = aBottle({ name: 'Brora 30', owned: false, abv: null, ageYears: 30 });
    const app = await gotIt(dram);
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ ...bought, id: dram.id, ageYears: 30 }, {}]);
  });

  test('for an empty bottle adds its twin, which shows the earlier tastings', async () => {
    const empty = aBottle({ name: 'Brora 30', levelPct: 0 });
    const app = await gotIt(empty);
    await tap('Save');
    expect(app.journal().bottles).toContainEqual(empty);
    await tap('Brora 30');
    expect(['Sealed', '1 tasting from other bottles'].every(shows)).toBe(true);
  });
});

describe('an owned bottle', () => {
  const oban = aBottle({
    name: 'Oban 14',
    caskType: 'Oloroso',
    location: 'Hall',
    boughtOn: '2020-01-01',
  });
  const pairings = [aRecord('pairings', { ...linkTo(oban), subject: 'Stilton' })];

  async function openOban(records) {
    const app = await launchWith({ bottles: [oban], ...records });
    await tap('Oban 14');
    return app;
  }

  test('gets a sealed copy from Add another, and counts it as a spare', async () => {
    const app = await openOban();
    expect(shows('spare')).toBe(false);
    await tap('Add another');
    await tap('Save');
    expect(shows('1 spare in the cellar')).toBe(true);
    expect(app.journal().bottles).toContainEqual(oban);
    expect(app.journal().bottles.find(({ id }) => id !== oban.id)).toMatchObject({
      name: 'Oban 14',
      location: 'Hall',
      status: 'sealed',
      levelPct: 100,
      openedAt: null,
      boughtOn: null,
    });
  });

  test('can be wished for only once it is empty', async () => {
    await openOban();
    expect(isOffered('Want it')).toBe(false);
    await tap('Adjust level');
    await type('Level', '0');
    await tap('Save level');
    expect(isOffered('Want it')).toBe(true);
  });

  test('leads to the reference for its cask', async () => {
    await openOban();
    await tap('Sherry casks');
    expect(isOffered('Start tasting')).toBe(false);
    expect(screen.getAllByRole('heading', { name: /^Sherry/ })).not.toEqual([]);
  });

  test('shows its latest five tastings, with the rest a tap away', async () => {
    const tastings = [1, 2, 3, 4, 5, 6].map((day) => aTasting(oban, { date: `2025-06-0${day}` }));
    await openOban({ tastings });
    expect([isOffered('2 Jun 2025'), isOffered('1 Jun 2025')]).toEqual([true, false]);
    await tap('Show all 6');
    expect(isOffered('1 Jun 2025')).toBe(true);
  });

  test.each([
    ['Delete, keep 1 pairing', [], [{ subject: 'Stilton', bottleId: oban.id }]],
    ['Delete with 1 pairing', [], []],
    ['Delete, keep 1 tasting and 1 pairing', [aTasting(oban)], [{ bottleId: oban.id }]],
    ['Delete with 1 tasting and 1 pairing', [aTasting(oban)], []],
  ])('lists its pairings, which follow “%s”', async (answer, tastings, left) => {
    const app = await openOban({ pairings, tastings });
    expect(shows('Stilton')).toBe(true);
    await tap('Delete bottle');
    await tap(answer);
    expect(app.journal()).toMatchObject({ bottles: [], pairings: left });
  });
});

test('a low bottle can be wished for, and deleting it says that its price goes too', async () => {
  await launchWith({ bottles: [aBottle({ name: 'Oban', levelPct: 10, price: 60 })] });
  await tap('Oban');
  expect(isOffered('Want it')).toBe(true);
  await tap('Delete bottle');
  expect(shows('Its price will no longer count in what you have spent.')).toBe(true);
});

test('a bottle that is deleted without its tastings stays in what was spent, and in its year', async () => {
  const openedAt = '2025-01-02';
  const oban = aBottle({ name: 'Oban', levelPct: 0, price: 60, currency: '€', openedAt });
  await launchWith({ bottles: [oban], tastings: [aTasting(oban, { date: openedAt })] });
  await tap('Oban');
  await tap('Delete bottle');
  expect(shows('Its price will count in what you have spent only if you keep the tastings.')).toBe(
    true,
  );
  await tap('Delete, keep 1 tasting');
  await tab('Dashboard');
  await tap('Spent');
  expect([shows('€60 · Deleted bottle'), isOffered('Oban')]).toEqual([true, false]);
  await tap('Back');
  await tap('2025 in whisky');
  await tap('bottle opened');
  expect([shows('Oban'), shows('Deleted bottle'), shows(/€60/)]).toEqual([true, true, false]);
});
