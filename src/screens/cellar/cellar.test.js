import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { isOffered, launchWith, shows, tab, tap, TODAY, type } from '../../../test/app';
import { aBottle, aRecord, aTasting, realCellar } from '../../../test/records';
import { BottleDrawing } from '../../components/charts/BottleDrawing';
import { bottleAdded } from '../../redux/records/kinds/bottles';
import { COLORS } from '../../redux/whisky/terms/descriptors';

const stars = () => screen.queryAllByLabelText(/^Favorite: /);
const listed = () =>
  stars()
    .map((star) => star.props.accessibilityLabel.slice(10))
    .sort();

test('search and filters narrow the list together', async () => {
  await launchWith({ bottles: realCellar() });
  await type('Search', '  OLOROSO   islay ');
  expect(listed()).toEqual(['Ardbeg Uigeadail', 'Ardbeg Wee Beastie', 'Octomore 15.3']);
  await tap('Status');
  await tap('Open');
  expect(listed()).toEqual(['Ardbeg Uigeadail', 'Octomore 15.3']);
  await tap('Favorite: Octomore', 'checkbox');
  await tap('Favorites', 'checkbox');
  expect(listed()).toEqual(['Octomore 15.3']);
  await tap('Region');
  await tap('Kentucky');
  expect(shows('No bottle matches')).toBe(true);
  await tap('Show all bottles');
  expect(screen.getByText('30 bottles')).toBeOnTheScreen();
});

test('a new bottle is listed even if a search was on', async () => {
  await launchWith({ bottles: [aBottle({ name: 'Talisker' })] });
  await type('Search', 'talisker');
  await tap('Add bottle');
  await type('Name', 'Oban');
  await type('ABV', '43');
  await tap('Save');
  expect(listed()).toEqual(['Oban', 'Talisker']);
});

test('starring one of 2,000 bottles renders that row and no other', async () => {
  const bottles = Array.from({ length: 2000 }, (_, at) => aBottle({ name: `Cask ${at}` }));
  await launchWith({ bottles });
  // A component that renders again gets new props.
  const propsOfRows = () => stars().map((star) => star.props);
  const before = propsOfRows();
  await tap(/^Favorite: Cask 3$/, 'checkbox');
  expect(before.length).toBeGreaterThan(5);
  expect(propsOfRows().filter((props) => !before.includes(props))).toMatchObject([
    { accessibilityLabel: 'Favorite: Cask 3' },
  ]);
});

test('a region is one filter however it is spelled', async () => {
  const regions = { Oban: 'Highland', Dalmore: 'The Highlands', Ardbeg: 'Islay' };
  const bottles = Object.entries(regions).map(([name, region]) => aBottle({ name, region }));
  await launchWith({ bottles });
  await tap('Region');
  expect(isOffered('Highland')).toBe(false);
  await tap('The Highlands');
  expect(listed()).toEqual(['Dalmore', 'Oban']);
});

test('the sort order is remembered, and empty bottles can be hidden', async () => {
  const [oban, jura] = [aBottle({ name: 'Oban' }), aBottle({ name: 'Jura', levelPct: 0 })];
  const tastings = [84, 89].map((rating) => aTasting(oban, { rating }));
  const app = await launchWith({ bottles: [oban, jura], tastings });
  expect(screen.getByLabelText('Rated 86.5')).toBeOnTheScreen();
  await tap('Sort: Name');
  await tap('Last tasted');
  await app.restart();
  expect(isOffered('Sort: Last tasted')).toBe(true);
  expect(shows('Tasted 14 Jun 2025')).toBe(true);
  await tap('Status');
  await tap('Hide empty');
  expect(listed()).toEqual(['Oban']);
});

describe('what is not owned', () => {
  const dram = aBottle({ name: 'Ardbeg Supernova', owned: false, abv: null, status: 'sealed' });
  const records = {
    bottles: [aBottle({ name: 'Ardbeg Ten', status: 'sealed' }), dram],
    tastings: [aTasting(dram, { rating: 70 }), aTasting(dram, { rating: 92, date: '2026-01-01' })],
    wishes: [aRecord('wishes', { name: 'Ardbeg 25' })],
  };

  test('is left out of the list and its count, and has a filter of its own', async () => {
    await launchWith(records);
    expect(listed()).toEqual(['Ardbeg Ten']);
    expect(screen.getByText('1 bottle')).toBeOnTheScreen();
    await tap('Tried, not owned', 'checkbox');
    expect(listed()).toEqual(['Ardbeg Supernova']);
  });

  test('is found by a search, with its last rating, but has no status', async () => {
    await launchWith(records);
    await type('Search', 'ardbeg');
    expect(listed()).toEqual(['Ardbeg Supernova', 'Ardbeg Ten']);
    expect(screen.getByLabelText('Last rated 92')).toBeOnTheScreen();
    expect(['On your wishlist', 'Ardbeg 25'].every(shows)).toBe(true);
    await tap('Status');
    await tap('Sealed');
    expect(listed()).toEqual(['Ardbeg Ten']);
    expect(shows('Ardbeg 25')).toBe(false);
  });
});

test('on a tablet the chosen bottle stands beside the list', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 1024, height: 768, fontScale: 1, scale: 2 });
  const detail = (name) => screen.queryByRole('heading', { name }) !== null;
  await launchWith({ bottles: ['Jura', 'Oban'].map((name) => aBottle({ name })) });
  expect(detail('Jura')).toBe(true);
  await tap('Oban');
  expect([detail('Oban'), isOffered('Jura'), isOffered('Back')]).toEqual([true, true, false]);
  await tap('Add bottle');
  await type('Name', 'Scapa');
  await type('ABV', '40');
  await tap('Save');
  expect(detail('Scapa')).toBe(true);
  await tap('Delete bottle');
  await tap('Delete');
  expect(detail('Jura')).toBe(true);
  await type('Search', 'oban');
  expect([detail('Oban'), detail('Jura')]).toEqual([true, false]);
  await tap('Clear search');
  expect(detail('Oban')).toBe(true);
});

test('on a tablet the detail goes with its row, whatever has dropped that', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 1024, height: 768, fontScale: 1, scale: 2 });
  const detail = (name) => screen.queryByRole('heading', { name }) !== null;
  await launchWith({
    bottles: [aBottle({ name: 'Jura' }), aBottle({ name: 'Oban', status: 'sealed' })],
  });
  await tap('Status');
  await tap('Sealed');
  expect([detail('Jura'), detail('Oban')]).toEqual([false, true]);
  await tap('Favorites', 'checkbox');
  expect([detail('Oban'), isOffered('Start tasting')]).toEqual([false, false]);
});

test('location and spirit are filters only in a cellar that has them', async () => {
  const app = await launchWith({ bottles: [aBottle({ name: 'Scapa', region: 'Orkney' })] });
  expect([isOffered('Location'), isOffered('Spirit')]).toEqual([false, false]);
  const more = [
    aBottle({ name: 'Hampden', spiritType: 'rum' }),
    aBottle({ name: 'Oban', location: 'Hall' }),
  ];
  act(() => more.forEach((bottle) => app.store.dispatch(bottleAdded(bottle))));
  for (const [filter, value, name] of [
    ['Location', 'Hall', 'Oban'],
    ['Spirit', 'Rum', 'Hampden'],
    ['Region', 'Islands', 'Scapa'],
  ]) {
    await tap(filter);
    await tap(value);
    expect(listed()).toEqual([name]);
    await tap(filter);
    await tap('Any');
  }
});

test('namesakes show what tells them apart', async () => {
  const bottles = ['Signatory', 'Cadenhead'].map((bottler) =>
    aBottle({ name: 'Caol Ila 12', bottler }),
  );
  await launchWith({ bottles, tastings: [aTasting(bottles[0])] });
  expect(['Caol Ila 12 (Signatory)', 'Caol Ila 12 (Cadenhead)'].every(shows)).toBe(true);
  await tab('Tastings');
  expect(isOffered('Caol Ila 12 (Signatory)')).toBe(true);
});

test('a bottle is drawn at its level, in the color of the latest note that has one', async () => {
  const oban = aBottle({ name: 'Oban' });
  const tastings = Object.entries({ 1: 'Gold', 2: 'deep, tawny', 3: 'lovely', 4: '' }).map(
    ([month, color]) => aTasting(oban, { date: `2025-0${month}-01`, color }),
  );
  await launchWith({ bottles: [oban], tastings });
  expect(screen.UNSAFE_getByType(BottleDrawing.type).props).toMatchObject({
    percent: 50,
    shade: COLORS.Tawny,
  });
});

describe('a bottle', () => {
  const oban = aBottle({ name: 'Oban 14', status: 'sealed' });
  const other = aBottle({ name: 'Talisker 10' });
  const tastings = [
    aTasting(oban, { rating: 84 }),
    aTasting(oban, { rating: 89 }),
    aTasting(other),
  ];

  async function openOban() {
    const app = await launchWith({ bottles: [oban, other], tastings });
    await tap('Oban 14');
    return app;
  }

  test('shows its history and average rating', async () => {
    await openOban();
    expect(shows('2 tastings')).toBe(true);
    expect(screen.getByLabelText('Average rating 86.5')).toBeOnTheScreen();
    expect(shows('700 ml')).toBe(true);
  });

  test('acceptance 3: a sealed bottle set to 70 is open from today', async () => {
    const app = await openOban();
    await tap('Adjust level');
    await type('Level', '170');
    await tap('Save level');
    expect(shows('Level must be between 0 and 100')).toBe(true);
    await type('Level', '70');
    await tap('Save level');
    expect(shows('Opened 14 Mar 2026')).toBe(true);
    expect(app.journal().bottles[0]).toMatchObject({
      status: 'open',
      levelPct: 70,
      openedAt: TODAY,
    });
  });

  test('acceptance 11: deleted with its tastings kept, they show "deleted bottle"', async () => {
    const app = await openOban();
    await tap('Delete bottle');
    await tap('Delete, keep 2 tastings');
    expect(listed()).toEqual(['Talisker 10']);
    await app.restart();
    await tab('Tastings');
    expect(screen.getAllByText('Oban 14')).toHaveLength(2);
    expect(screen.getAllByText(/deleted bottle/)).toHaveLength(2);
  });

  test('deleted with its tastings, it leaves the others', async () => {
    const app = await openOban();
    await tap('Delete bottle');
    await tap('Cancel');
    expect(app.journal().bottles).toHaveLength(2);
    await tap('Delete bottle');
    await tap('Delete with 2 tastings');
    expect((await app.restart()).journal().tastings).toEqual([tastings[2]]);
  });

  test('deleted from another tab, it leaves a message and a way back', async () => {
    await openOban();
    await tab('Tastings');
    await tap('Oban 14');
    await tap('View bottle');
    await tap('Delete bottle');
    await tap('Delete with');
    expect(shows('This tasting has been deleted')).toBe(true);
    await tab('Cellar');
    expect(shows('This bottle has been deleted')).toBe(true);
    await tap('Go back');
    expect(isOffered('Talisker 10')).toBe(true);
  });
});
