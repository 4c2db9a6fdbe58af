import { act, screen } from '@testing-library/react-native';
import { control, isOffered, launchWith, shows, tab, tap, settle } from '../../../test/app';
import { aBottle, aTasting } from '../../../test/records';
import { bottleEdited } from '../../redux/records/kinds/bottles';
import { tastingAdded, tastingEdited } from '../../redux/records/kinds/tastings';
import { linkTo } from '../../redux/records/kinds/bottleLink';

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
  const app = await launchWith(records);
  await tab('Dashboard');
  return app;
}

const listed = () =>
  screen
    .queryAllByText(/^(Ardbeg|Oban|Mystery|Jura|Bar dram|Sample)$/)
    .flatMap(({ props }) => [props.children].flat(Infinity))
    .sort();

/** Opens each figure's list, and compares it with the names given for it. */
async function expectLists(figures) {
  const lists = {};
  for (const figure of Object.keys(figures)) {
    await tap(figure);
    lists[figure] = listed();
    await tap('Back');
  }
  expect(lists).toEqual(figures);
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

  await expectLists({
    open: ['Ardbeg', 'Oban'],
    sealed: ['Mystery'],
    tastings: ['Ardbeg', 'Ardbeg', 'Ardbeg', 'Oban'],
    'Finish these': ['Ardbeg', 'Oban'],
    'Never tasted': ['Mystery'],
    'Buy again': ['Ardbeg'],
    'Highland: 1': ['Oban'],
    'No region: 1': ['Mystery'],
    '55.1–60%: 1': ['Ardbeg'],
    'Open for over two years': ['Oban'],
    'Below 20%': ['Ardbeg'],
    'Empty and still listed': ['Jura'],
    '3 with a wheel': ['Ardbeg', 'Ardbeg', 'Ardbeg'],
    'Islay, 3 tastings: 90, 5 above your average': ['Ardbeg', 'Ardbeg', 'Ardbeg'],
  });
});

test('what a small cellar has no use for is left out', async () => {
  await openDashboard({ bottles: [aBottle({ name: 'Oban' })] });
  for (const text of ['Money', 'What you like', 'in whisky', 'sample', 'Finish these', 'Regions'])
    expect([text, shows(text)]).toEqual([text, false]);
  expect(shows('No bottle is low, empty or long open.')).toBe(true);
});

test('it shows a change made on another tab', async () => {
  await openDashboard({ bottles });
  expect(isOffered('Buy again')).toBe(true);
  await tab('Cellar');
  await tap('Favorite: Ardbeg', 'checkbox');
  await tab('Dashboard');
  expect(isOffered('Buy again')).toBe(false);
});

test('a list loses and gains members while it is open', async () => {
  const { store } = await openDashboard({ bottles, tastings });
  async function change(action) {
    act(() => void store.dispatch(action));
    await settle();
  }
  await tap('Never tasted');
  await tap('Mystery');
  await change(tastingAdded({ id: 'new', ...linkTo(bottles[2]), date: '2026-03-01', rating: 80 }));
  await tap('Back');
  expect(shows('No bottles here')).toBe(true);
  await tap('Go back');

  await tap('Islay, 3 tastings');
  await change(bottleEdited(bottles[1].id, { region: 'Islay' }));
  await change(tastingEdited(tastings[0].id, linkTo(bottles[3])));
  expect(listed()).toEqual(['Ardbeg', 'Ardbeg', 'Oban']);
});

test('strength is in proof for those who chose it, and an unknown one is in no band', async () => {
  await openDashboard({
    bottles: [...bottles, aBottle({ name: 'Sample', abv: null })],
    tastings,
    settings: { strengthUnit: 'proof' },
  });
  await tab('Proof');
  await expectLists({
    'Under 92 proof: 1': ['Oban'],
    'Strength unknown: 1': ['Sample'],
    '110.2–120 proof, 3 tastings': ['Ardbeg', 'Ardbeg', 'Ardbeg'],
  });
});

test('money is shown a currency at a time, and each figure says what it leaves out', async () => {
  const [ardbeg, oban, mystery, jura] = bottles;
  await openDashboard({
    bottles: [
      { ...ardbeg, price: 1400, currency: '€', boughtOn: '2025-02-01' },
      { ...oban, price: 60, currency: '£' },
      { ...mystery, boughtOn: '2025-08-01' },
      { ...jura, price: 35.5, currency: 'EUR', boughtOn: '2024-02-01' },
      aBottle({ name: 'Sample', sample: true, status: 'sealed', price: 8, currency: 'EUR' }),
    ],
    tastings,
  });
  expect(control('Spent')).toHaveTextContent(/€1,443.50.*2 bottles and 1 sample.*1 with no price/s);
  await tap('Spent');
  expect(shows('2 bottles and 1 sample, and 1 with no price')).toBe(true);
  await tap('Back');
  expect(control('Still on the shelf')).toHaveTextContent(/€78.*1 with no price/s);
  expect(shows('€60 a dram')).toBe(true);
  await expectLists({
    sample: ['Sample'],
    'Still on the shelf': ['Ardbeg', 'Mystery', 'Sample'],
    '2025, 1 with no price: €1,400': ['Ardbeg', 'Mystery'],
    '2024: €35.50': ['Jura'],
    'No date: €8': ['Sample'],
  });
  await tab('£');
  expect(control('Spent')).toHaveTextContent(/£60/);
  await expectLists({ Spent: ['Mystery', 'Oban'] });
});

test('the year opens the list behind each figure, goes to other years, and can be shared', async () => {
  const [ardbeg, oban] = bottles.map((bottle) => ({
    ...bottle,
    distillery: `${bottle.name} works`,
  }));
  await openDashboard({
    bottles: [ardbeg, oban],
    tastings: [
      aTasting(ardbeg, { date: '2025-06-14', rating: 92, nose: 'tar' }),
      aTasting(oban, { date: '2025-11-02', rating: 80, nose: 'tar, honey' }),
      aTasting(oban, { date: '2024-01-01', rating: 70, nose: 'tar' }),
      aTasting(oban, { date: '2025-06-01', rating: 83 }),
    ],
  });
  await tap('2025 in whisky');
  await expectLists({
    '3 drams': ['Ardbeg', 'Oban', 'Oban'],
    'new distillery': ['Ardbeg'],
    'bottle opened': ['Ardbeg'],
    'tar, 2 notes': ['Ardbeg', 'Oban'],
  });
  await tap('3 drams');
  expect(shows('June: 2 drams')).toBe(true);
  await tap('Back');
  await tap('Oban');
  expect(shows('1 Jun 2025')).toBe(true);
  await tap('Back');

  await tap('Year: 2025');
  await tap('2024');
  await expectLists({ '1 dram': ['Oban'], 'new distillery': ['Oban'] });
  await tap('Share');
  await tab('Text');
  expect(shows(/My 2024 in whisky.*1\. Oban: 70/s)).toBe(true);
});

test('a dashboard that is shown again on a later day counts to that day', async () => {
  await openDashboard({ bottles: [aBottle({ name: 'Oban', openedAt: '2024-03-20' })] });
  expect(isOffered('Open for over two years')).toBe(false);
  await tab('Cellar');
  jest.setSystemTime(new Date(2026, 2, 25));
  await tab('Dashboard');
  expect(isOffered('Open for over two years')).toBe(true);
});
