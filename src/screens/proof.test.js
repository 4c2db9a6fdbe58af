import { screen } from '@testing-library/react-native';
import { isOffered, launchWith, shows, tab, tap, type } from '../../test/app';
import { aBottle, aFlight, aTasting, journalOf } from '../../test/records';
import { answers, withRound } from '../../test/rounds';
import { changesInWords } from '../redux/records/journal/describe';
import { kindOf } from '../redux/records/journal/journal';
import { blindMat } from './pdf/printing';

const bottles = [aBottle({ name: 'Dickel', abv: 42 }), aBottle({ name: 'Turkey', abv: 50.5 })];
const settings = { strengthUnit: 'proof' };

test('a reveal gives truth and guess in proof, and so do the mix-ups', async () => {
  const guesses = { A: answers(null, null, 'over60'), B: answers(null, null, 'over60') };
  await launchWith(
    withRound(journalOf({ bottles, settings }), bottles, { stage: 'revealed', guesses }),
  );
  await tab('Flights');
  await tab('Blind');
  expect(shows('Under 92 proof taken for over 120 proof')).toBe(true);
  await tap('Friday blind');
  expect(isOffered('Proof: 101 proof. You said Over 120 proof', 'img')).toBe(true);
  expect(screen.queryAllByLabelText(/ABV|60%/)).toEqual([]);
});

test('the score sheet has its bands in proof', () => {
  const { html } = blindMat('Friday', 2, { unit: 'proof' });
  for (const words of ['>Proof<', 'Under 92 proof', '92–110 proof', '110.2–120 proof'])
    expect(html).toContain(words);
});

test('a ladder’s steps are in proof', async () => {
  await launchWith({ bottles, settings, flights: [aFlight(bottles, { theme: 'proofLadder' })] });
  await tab('Flights');
  await tap('Burns Night');
  expect(['17 proof stronger', 'at least 4 proof stronger'].map(shows)).toEqual([true, true]);
});

test.each([
  ['101 proof', true],
  ['turkey 101-Proof', true],
  ['101', false],
  ['100 proof', false],
  ['dickel 101 proof', false],
])('a search for "%s" finds a bottle of 50.5%%: %s', async (query, isFound) => {
  await launchWith({ bottles, settings });
  await type('Search the cellar', query);
  expect(isOffered('Turkey')).toBe(isFound);
});

test('a note is found by its bottle’s proof', async () => {
  await launchWith({ bottles, settings, tastings: bottles.map((bottle) => aTasting(bottle)) });
  await tab('Tastings');
  await type('Search', '101 proof');
  expect(['Turkey', 'Dickel'].map(shows)).toEqual([true, false]);
});

test('a bottle whose strength is missing lacks its proof', async () => {
  const unknown = aBottle({ name: 'Stagg', abv: null });
  const flights = [aFlight(bottles, { theme: 'proofLadder', size: 3 })];
  await launchWith({ bottles: [...bottles, unknown], settings, flights });
  await tab('Dashboard');
  expect(screen.queryAllByLabelText(/ABV/)).toEqual([]);
  await tab('Flights');
  await tap('Burns Night');
  expect(shows('1 bottle with no proof')).toBe(true);
  await tap('Fill in details');
  expect(shows('Proof unknown')).toBe(true);
  expect(screen.queryAllByText(/ABV/)).toEqual([]);
});

test('a change of strength is listed in proof', () => {
  const [old] = bottles;
  const journal = journalOf({ settings });
  expect(changesInWords(kindOf('bottles'), old, { ...old, abv: 45 }, journal)).toEqual([
    { label: 'Strength', from: '84 proof', to: '90 proof' },
  ]);
});
