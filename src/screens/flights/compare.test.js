import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { control, input, isOffered, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aBottle, aFlight, aTasting } from '../../../test/records';

const bottles = ['Oban', 'Ardbeg', 'Stagg'].map((name, at) => aBottle({ name, abv: 43 + at }));
const flight = aFlight(bottles);
const wheelOf = (fruity, smoky) => [fruity, 0, 2, 0, 0, smoky, 0, 0, 0, 0, 0, 0];
const tastings = [
  { nose: 'orange peel', wheel: wheelOf(4, 1), rating: 84 },
  { nose: 'tar', wheel: wheelOf(2, 5), rating: 90 },
  { nose: 'cherry', rating: 88 },
].map((note, at) => aTasting(bottles[at], { ...note, flightId: flight.id }));

const columns = () => screen.getAllByTestId('column-name').map((text) => text.props.children);
const chart = () => screen.getByLabelText(/^Flavor wheels: /).props['aria-label'];

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } }));

async function comparePlan() {
  const app = await launchWith({ bottles, tastings, flights: [flight] });
  await tab('Flights');
  await tap('Burns Night');
  await tap('Compare side by side');
  return app;
}

test('wheels are overlaid without the untouched one, and the widest axes are named', async () => {
  await comparePlan();
  expect(chart()).toMatch(/Oban: fruity 4.*Ardbeg: smoky 5/);
  expect(chart()).not.toMatch('Stagg');
  expect(shows('No wheel yet for Stagg')).toBe(true);
  const [first, second, third] = screen.getAllByTestId('difference');
  expect(first).toHaveTextContent('Smoky5Ardbeg1Oban');
  expect(second).toHaveTextContent(/^Fruity/);
  expect(third).toBeUndefined();
  await tap('Show Oban', 'checkbox');
  expect(chart()).not.toMatch('Oban');
});

test('a phone shows any two columns, and each leads to its tasting form', async () => {
  const app = await comparePlan();
  expect(columns()).toEqual(['Oban', 'Ardbeg']);
  await tap('Pour 1: Oban', 'checkbox');
  await tap('Pour 3: Stagg', 'checkbox');
  expect(columns()).toEqual(['Oban', 'Stagg']);
  await tap('Rated 88, edit: Stagg');
  await tab('Nose');
  expect(input('Nose').props.value).toBe('cherry');
  await type('Nose', 'cherry cola');
  await tap('Save');
  expect(screen.getByLabelText('Stagg, nose: cherry cola')).toBeOnTheScreen();
  expect(app.journal().tastings).toHaveLength(3);
});

test('large text lists the pours by number, where a long word would not fit a column', async () => {
  await comparePlan();
  const measure = (width, height) =>
    fireEvent(screen.getByText('Color'), 'layout', { nativeEvent: { layout: { width, height } } });
  const numbers = () => screen.getAllByLabelText('Pour 2');

  await measure(326, 26);
  expect(numbers()).toHaveLength(1);
  await measure(326, 40);
  // Beside its name, its rating and each of the four senses.
  expect(numbers()).toHaveLength(6);
  expect(screen.getByLabelText('Ardbeg, nose: tar')).toBeOnTheScreen();
  await measure(0, 0);
  expect(numbers()).toHaveLength(6);
  await measure(200, 20);
  expect(numbers()).toHaveLength(1);
});

test('a comparison is made, tasted, marked done and deleted in its own segment', async () => {
  const app = await launchWith({ bottles });
  await tab('Flights');
  await tab('Comparative');
  await tap('New comparison');
  await tap('Stagg', 'checkbox');
  await tap('Oban', 'checkbox');
  await tap('Compare');
  expect(columns()).toEqual(['Oban', 'Stagg']);
  await tap('Start tasting: Stagg');
  await tab('Rating');
  await type('Rating', '91');
  await tap('Save');
  expect(shows('1 of 2 rated')).toBe(true);
  await tap('Mark done');
  await tap('Mark done');
  expect(app.journal().flights).toMatchObject([{ kind: 'comparative', status: 'done' }]);

  await tap('Back');
  await tab('Planned');
  expect(isOffered('Comparison, 14 Mar 2026')).toBe(false);
  await tab('Comparative');
  await tap('Comparison, 14 Mar 2026');
  await tap('Open the plan');
  await tap('Delete plan');
  await tap('Delete');
  expect(control('Comparative', 'tab')).toBeSelected();
  expect(shows('Taste side by side')).toBe(true);
});
