import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  control,
  input,
  isOffered,
  launchWith,
  settle,
  shows,
  tab,
  tap,
  type,
} from '../../../test/app';
import { aBottle, aTasting } from '../../../test/records';
import { bottleEdited } from '../../redux/records/kinds/bottles';

const oban = aBottle({ name: 'Oban 14' });
const ardbeg = aBottle({ name: 'Ardbeg Ten' });
const journal = {
  bottles: [oban, ardbeg],
  tastings: [
    aTasting(oban, { date: '2026-01-02', rating: 80, nose: 'fig', place: 'The Pot Still' }),
    aTasting(ardbeg, {
      date: '2025-06-14',
      rating: 91,
      nose: 'A long way in, behind all of the tar, there is Crème brûlée',
      finish: 'ash',
    }),
  ],
};

/** The list reuses its rows, so their order in the tree is not their order on the screen. */
const ratings = () =>
  screen
    .UNSAFE_getAllByType(FlashList)
    .at(-1)
    .props.data.flatMap(({ rating }) => rating ?? []);
const marked = () => screen.queryAllByTestId('highlight').map(({ props }) => props.children);

async function openList(records = journal) {
  const app = await launchWith(records);
  await tab('Tastings');
  return app;
}

test.each([
  ['obAN', [80], ['Oban']],
  ['pot still', [80], ['Pot', 'Still']],
  ['creme ash ardbeg', [91], ['Ardbeg', 'Crème', 'ash']],
  ['fig ash', [], []],
])('%j finds its notes and shows the words', async (query, found, words) => {
  await openList();
  await type('Search', query);
  expect([ratings(), marked()]).toEqual([found, words]);
  expect(shows(`${found.length} of 2 notes`)).toBe(true);
  expect(shows('No note matches')).toBe(found.length === 0);
});

test('a match far into a note is brought to the front', async () => {
  await openList();
  await type('Search', 'brulee');
  expect(shows('Nose: …there is Crème brûlée')).toBe(true);
});

test('a note is found by today’s name of its bottle', async () => {
  const app = await openList();
  await type('Search', 'little bay');
  act(() => void app.store.dispatch(bottleEdited(oban.id, { name: 'Little Bay' })));
  await settle();
  expect(ratings()).toEqual([80]);
  await type('Search', 'oban');
  expect(ratings()).toEqual([]);
});

test('an old note is found although the search had not read so far', async () => {
  const many = Array.from({ length: 1500 }, () => aTasting(oban, { date: '2026-02-02' }));
  await openList({ ...journal, tastings: [...journal.tastings, ...many] });
  fireEvent.changeText(screen.getByLabelText('Search'), 'tar');
  expect(shows('Searching…')).toBe(true);
  await settle(500);
  expect(ratings()).toEqual([91]);
  await type('Search', 'oban');
  expect(shows('1501 of 1502 notes')).toBe(true);
});

test('sorting by rating puts the best first, without months', async () => {
  await openList();
  await tap('Sort');
  await tap('Rating');
  expect(ratings()).toEqual([91, 80]);
  expect(shows('June 2025')).toBe(false);
});

test('a new note is not hidden by the search that was on', async () => {
  await openList();
  await type('Search', 'tar');
  await tap('Start tasting');
  await tap('Oban 14');
  await tab('Rating');
  await tap('75 points');
  await tap('Save');
  await tap('Leave it');
  expect(input('Search').props.value).toBe('');
  expect(ratings()).toEqual([75, 80, 91]);
});

test('a tablet shows the chosen note beside the list', async () => {
  const window = Dimensions.get('window');
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, width: 1024 });
  await openList();
  expect(screen.getByRole('heading', { name: 'Oban 14' })).toBeOnTheScreen();
  await tap('Ardbeg Ten');
  expect(screen.getByRole('heading', { name: 'Ardbeg Ten' })).toBeOnTheScreen();
  await type('Search', 'oban');
  expect(screen.getByRole('heading', { name: 'Oban 14' })).toBeOnTheScreen();
  await tap('Clear search');
  await tap('Ardbeg Ten');
  expect(control('Ardbeg Ten')).toBeSelected();
  await tap('Delete tasting');
  await tap('Delete');
  expect(isOffered('Ardbeg Ten')).toBe(false);
  expect(screen.getByRole('heading', { name: 'Oban 14' })).toBeOnTheScreen();
});
