import { screen } from '@testing-library/react-native';
import { control, isOffered, launchWith, shows, tab, tap } from '../../../test/app';
import { aBottle, aTasting } from '../../../test/records';

const bottles = [
  aBottle({ name: 'Ardbeg', region: 'Islay', abv: 57.1, levelPct: 5, favorite: true }),
  aBottle({ name: 'Oban', region: 'Highland', abv: 43, openedAt: '2020-01-01' }),
  aBottle({ name: 'Mystery', status: 'sealed' }),
  aBottle({ name: 'Jura', region: 'Islands', levelPct: 0 }),
  aBottle({ name: 'Bar dram', region: 'Japan', owned: false }),
];
const smoky = [0, 0, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0];
const tastings = [
  ...[88, 90, 92].map((rating) => aTasting(bottles[0], { rating, wheel: smoky })),
  aTasting(bottles[1], { rating: 70 }),
];

async function openDashboard(records) {
  await launchWith(records);
  await tab('Dashboard');
}

test('an empty journal says what will be here', async () => {
  await openDashboard();
  expect(shows('Nothing to count yet')).toBe(true);
  expect(isOffered('Add bottle')).toBe(true);
});

test('under three wheels there is not enough data', async () => {
  await openDashboard({ bottles, tastings: tastings.slice(1) });
  expect(shows(/Not enough data.* 1 more tasting/)).toBe(true);
});

test('every figure opens the list behind it', async () => {
  await openDashboard({ bottles, tastings });
  expect(screen.getByLabelText('Palate profile: smoky 4 of 5')).toBeOnTheScreen();
  expect(isOffered('Japan') || isOffered('Islands')).toBe(false);

  const totals = ['open', 'sealed', 'tastings'].map((name) => control(name));
  ['2open', '1sealed', '4tastings'].forEach((text, at) =>
    expect(totals[at]).toHaveTextContent(text),
  );

  const lists = {};
  const figures = {
    open: ['Ardbeg', 'Oban'],
    sealed: ['Mystery'],
    tastings: ['Ardbeg', 'Ardbeg', 'Ardbeg', 'Oban'],
    'Finish these': ['Ardbeg', 'Oban'],
    'Never tasted': ['Mystery'],
    'Favorite nearly gone': ['Ardbeg'],
    'Highland: 1': ['Oban'],
    'No region: 1': ['Mystery'],
    '55.1–60%: 1': ['Ardbeg'],
    'Open for over two years': ['Oban'],
    'Below 20%': ['Ardbeg'],
    'Empty and still listed': ['Jura'],
    '3 with a wheel': ['Ardbeg', 'Ardbeg', 'Ardbeg'],
    'Islay, 3 tastings: 90': ['Ardbeg', 'Ardbeg', 'Ardbeg'],
  };
  for (const figure of Object.keys(figures)) {
    await tap(figure);
    const names = screen.getAllByText(/^(Ardbeg|Oban|Mystery|Jura|Bar dram)$/);
    lists[figure] = names.flatMap(({ props }) => [props.children].flat(Infinity)).sort();
    await tap('Back');
  }
  expect(lists).toEqual(figures);
});

test('it shows a change made on another tab', async () => {
  await openDashboard({ bottles, tastings });
  await tab('Cellar');
  await tap('Favorite: Ardbeg', 'checkbox');
  await tab('Dashboard');
  expect(control('Finish these')).toHaveTextContent(/Ardbeg and 1 more/);
  expect(isOffered('Favorite nearly gone')).toBe(false);
});
