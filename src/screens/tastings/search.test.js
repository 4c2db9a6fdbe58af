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
import { aBottle, aRecord, aTasting, bottleDeleted } from '../../../test/records';
import { linkTo } from '../../redux/records/kinds/bottleLink';
import { bottleEdited } from '../../redux/records/kinds/bottles';
import { blankTastingForm } from '../../redux/records/kinds/unfinishedNotes';

const oban = aBottle({ name: 'Oban 14', caskType: 'Oloroso butt', bottler: 'Signatory' });
const ardbeg = aBottle({ name: 'Ardbeg Ten', region: 'Islay' });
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
  ['2025', [91], ['2025']],
  ['islay tar', [91], ['Islay', 'tar']],
  ['signatory 2026', [80], ['2026', 'Signatory']],
  ['sherry', [80], []],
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

test('an unfinished note is found by its name and its words', async () => {
  const form = { ...blankTastingForm(), palate: 'waxy' };
  const draft = aRecord('unfinishedNotes', {
    ...linkTo({ id: 'new', name: 'Clynelish 14' }),
    newDram: true,
    form,
  });
  await launchWith({ ...journal, unfinishedNotes: [draft] });
  await tap('Later');
  await tab('Tastings');
  for (const [query, isFound] of [
    ['clynelish', true],
    ['waxy', true],
    ['oban', false],
  ]) {
    await type('Search', query);
    expect([isOffered('Unfinished'), shows('No note matches')]).toEqual([isFound, false]);
  }
});

describe('filters', () => {
  const plain = aBottle({ name: 'House pour' });
  const scapa = aBottle({ name: 'Scapa', region: 'Orkney', caskType: 'PX' });
  const records = {
    bottles: [...journal.bottles, plain, scapa],
    tastings: [
      ...journal.tastings,
      aTasting(scapa, { date: null, rating: 87, blind: true }),
      ...Array.from({ length: 12 }, () => aTasting(plain, { date: '2020-02-02', rating: 70 })),
    ],
  };

  test('stay out of sight in a short list', async () => {
    await openList();
    expect(isOffered('Filter')).toBe(false);
  });

  test.each([
    [{ Year: '2025' }, [91]],
    [{ Year: 'No date' }, [87]],
    [{ Region: 'Islands' }, [87]],
    [{ Cask: 'Sherry' }, [80, 87]],
    [{ Rating: '85 and up' }, [91, 87]],
    [{ Blind: 'Tasted blind' }, [87]],
    [{ Cask: 'Sherry', Blind: 'Not blind' }, [80]],
    [{ Region: 'Islay', Year: '2026' }, []],
  ])('%j leaves %j, also of a deleted bottle', async (choices, found) => {
    const app = await openList(records);
    act(() => void app.store.dispatch(bottleDeleted({ bottle: scapa, keepTastings: true })));
    await tap('Filter');
    for (const [name, option] of Object.entries(choices)) {
      await tap(`${name}: `);
      await tap(option);
    }
    expect(ratings()).toEqual(found);
    expect(shows(`${found.length} of 15 notes`)).toBe(true);
    await tap('Clear filters');
    expect(ratings()).toHaveLength(15);
  });
});

test('sorting by rating puts the best first, without months, and is remembered', async () => {
  const app = await openList();
  await tap('Sort');
  await tap('Rating');
  expect(ratings()).toEqual([91, 80]);
  expect(shows('June 2025')).toBe(false);
  await settle(2000);
  await app.restart();
  await tab('Tastings');
  expect(ratings()).toEqual([91, 80]);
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
  await type('Search', 'kumquat');
  expect(isOffered('Delete tasting')).toBe(false);
  await tap('Clear search');
  await tap('Ardbeg Ten');
  expect(control('Ardbeg Ten')).toBeSelected();
  await tap('Delete tasting');
  await tap('Delete');
  expect(isOffered('Ardbeg Ten')).toBe(false);
  expect(screen.getByRole('heading', { name: 'Oban 14' })).toBeOnTheScreen();
});
