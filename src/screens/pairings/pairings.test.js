import { screen } from '@testing-library/react-native';
import { input, isOffered, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aBottle, aRecord, aTasting } from '../../../test/records';
import { linkTo } from '../../redux/records/kinds/bottleLink';

const [oban, ardbeg] = [aBottle({ name: 'Oban' }), aBottle({ name: 'Ardbeg' })];
const aPairing = (bottle, subject, rating, type = 'food') =>
  aRecord('pairings', { ...linkTo(bottle), subject, rating, type });
const pairings = [
  aPairing(oban, 'Stilton', 3),
  aPairing(ardbeg, 'Aged stilton', 5),
  aPairing(oban, 'Kind of Blue', 4, 'music'),
];

async function openPairings(records) {
  const app = await launchWith({ bottles: [oban, ardbeg], ...records });
  await tab('More');
  await tap('Pairings');
  return app;
}

const bottlesListed = () => screen.queryAllByText(/^with /).map(({ props }) => props.children);

test('what goes with Stilton, best first', async () => {
  await openPairings({ pairings });
  await type('Search', 'stilton');
  expect(bottlesListed()).toEqual(['with Ardbeg', 'with Oban']);
  await tap('Music', 'checkbox');
  expect(shows('No pairing matches')).toBe(true);
});

test('a pairing needs a bottle, a subject and stars', async () => {
  const app = await openPairings();
  await tap('Add pairing');
  await tap('Save');
  expect(
    ['Choose the bottle.', 'Say what you paired', '1 to 5 stars'].filter((text) => !shows(text)),
  ).toEqual([]);
  await tap('Choose a bottle');
  await tap('Ardbeg');
  await tap('Cigar', 'radio');
  await type('Subject', ' Robusto ');
  await tap('Rating 4', 'radio');
  await tap('Save');
  expect((await app.restart()).journal().pairings).toMatchObject([
    { bottleId: ardbeg.id, type: 'cigar', subject: 'Robusto', rating: 4 },
  ]);
});

test('from a tasting, earlier subjects of the same type are offered', async () => {
  const app = await launchWith({ bottles: [oban, ardbeg], pairings, tastings: [aTasting(ardbeg)] });
  await tab('Tastings');
  await tap('Ardbeg');
  await tap('Add pairing');
  expect(shows('Kind of Blue')).toBe(false);
  await tap('Use Stilton');
  expect(input('Subject').props.value).toBe('Stilton');
  await tap('Rating 2', 'radio');
  await tap('Save');
  expect(app.journal().pairings.at(-1)).toMatchObject({
    bottleId: ardbeg.id,
    subject: 'Stilton',
    rating: 2,
  });
  expect([isOffered('Edit tasting'), shows('2 pairings')]).toEqual([true, true]);
});

test('a bottle shows its pairings, which are edited, deleted and brought back', async () => {
  const app = await launchWith({ bottles: [oban, ardbeg], pairings });
  await tap('Oban');
  expect(shows('2 pairings')).toBe(true);
  await tap('Stilton');
  await type('Note', 'Too salty');
  await tap('Save');
  await tap('Stilton');
  await tap('Delete pairing');
  expect(shows('1 pairing')).toBe(true);
  await tap('Undo');
  expect(app.journal().pairings.at(-1)).toMatchObject({
    subject: 'Stilton',
    note: 'Too salty',
    rating: 3,
  });
});

test.each([
  ['Delete, keep', ['with Ardbeg', 'with Oban · deleted bottle', 'with Oban · deleted bottle']],
  ['Delete with', ['with Ardbeg']],
])('"%s" counts a bottle’s pairings and decides over them', async (answer, left) => {
  await launchWith({ bottles: [oban, ardbeg], pairings });
  await tap('Oban');
  await tap('Delete bottle');
  await tap(`${answer} 2 pairings`);
  await tab('More');
  await tap('Pairings');
  expect(bottlesListed()).toEqual(left);
});

test('a pairing is found by its type', async () => {
  await openPairings({ pairings });
  await type('Search', 'music');
  expect(bottlesListed()).toEqual(['with Oban']);
});

test('a bottle shows its twin’s pairings', async () => {
  await launchWith({ bottles: [{ ...oban, levelPct: 0 }, aBottle({ name: 'OBAN' })], pairings });
  await tap(/^OBAN/);
  expect(['2 pairings', 'Kind of Blue', 'Aged stilton'].map(shows)).toEqual([true, true, false]);
});

test('whiskies of one name are told apart', async () => {
  const bottles = ['Cadenhead', 'Signatory'].map((bottler) => aBottle({ name: 'Ledaig', bottler }));
  await openPairings({
    bottles,
    pairings: bottles.map((one, at) => aPairing(one, 'Brie', 5 - at)),
  });
  expect(bottlesListed()).toEqual(['with Ledaig (Cadenhead)', 'with Ledaig (Signatory)']);
});
