import { screen } from '@testing-library/react-native';
import { control, launchWith, shows, tab, tap, type } from '../../../../test/app';
import { aPastEvening, idsOf, peopleNamed, scoresOf } from '../../../../test/club';
import { aBottle, aFlight, aRecord, aTasting } from '../../../../test/records';

const bottles = [aBottle({ name: 'Oban', abv: 43 }), aBottle({ name: 'Arran', abv: 50 })];
const people = peopleNamed('Anna');

async function bring(name, by) {
  await tap('Add a guest');
  await type('Name', name);
  await type('Brought by', by);
  await tap('Add to the flight');
}

test('who brought a whisky belongs to the evening', async () => {
  const flights = ['Spring', 'Autumn'].map((name) => aFlight(bottles, { name, theme: null }));
  const app = await launchWith({ bottles, flights });
  await tab('Flights');
  for (const [evening, by] of [
    ['Spring', 'Anna'],
    ['Autumn', 'Ben'],
  ]) {
    await tap(evening);
    await tap('Add a pour');
    await bring('Brora 54%', by);
    await tap('Save changes');
    expect(shows(`brought by ${by}`)).toBe(true);
    await tap('Back');
  }
  const { bottles: stored, flights: saved } = app.journal();
  const bringers = saved.map(({ name, bottleSnapshots }) => [
    name,
    bottleSnapshots.flatMap(({ broughtBy }) => broughtBy ?? []),
  ]);
  expect(Object.fromEntries(bringers)).toEqual({ Spring: ['Anna'], Autumn: ['Ben'] });
  expect(stored.filter(({ owned }) => !owned)).toMatchObject([{ cameFrom: null }]);
});

test('a host who owns no bottles plans with those of the guests', async () => {
  await launchWith({});
  await tab('Flights');
  await tap('My own lineup');
  await bring('Brora 54%', 'Anna');
  await bring('Oban 43%', 'Ben');
  await tap('Save plan');
  expect(['brought by Anna', 'brought by Ben'].map(shows)).toEqual([true, true]);
});

test('a finished club night shows the guests’ ranking, and the owner’s at a tap', async () => {
  const evening = aPastEvening(bottles, people, { name: 'Club night' });
  const tastings = bottles.map((bottle) => aTasting(bottle, { flightId: evening.id, rating: 77 }));
  const scores = scoresOf(evening, people, idsOf(bottles), [[80, 90]]);
  await launchWith({ bottles, people, flights: [evening], scores, tastings });
  await tab('Flights');
  await tap(evening.name);
  expect([shows('you 77'), screen.queryByText('Ranking')]).toEqual([true, null]);
  expect(screen.getAllByLabelText(/^Share/)).toHaveLength(1);

  await tab('Yours');
  expect([shows('you 77'), screen.getAllByLabelText('rated 77').length]).toEqual([false, 2]);
  await tap('Share');
  expect(shows('My ranking')).toBe(true);
});

async function openAnna(journal) {
  await launchWith({ people, ...journal });
  await tab('Flights');
  await tap('People');
  await tap('Anna');
}

test('a guest’s favorites tell a bottle from a dram of the same name', async () => {
  const two = [
    aBottle({ name: 'Caol Ila 12', bottler: 'Signatory' }),
    aBottle({ name: 'Caol Ila 12', bottler: 'Cadenhead', owned: false }),
  ];
  const evening = aPastEvening(two, people);
  await openAnna({
    bottles: two,
    flights: [evening],
    scores: scoresOf(evening, people, idsOf(two), [[80, 90]]),
  });
  expect(['(Signatory)', '(Cadenhead)'].map(shows)).toEqual([true, true]);
});

test('a person’s page lists what they were given', async () => {
  const gift = { bottleId: bottles[0].id, personId: people[0].id, ml: 50, day: '2026-01-02' };
  await openAnna({ bottles, pours: [aRecord('pours', gift)] });
  expect(control('Oban')).toHaveTextContent('Oban50 ml · 2 Jan 2026');
});
