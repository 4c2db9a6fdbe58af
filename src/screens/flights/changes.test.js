import { screen } from '@testing-library/react-native';
import {
  control,
  isOffered,
  launchWith,
  pickDate,
  pours,
  shows,
  tab,
  tap,
  type,
} from '../../../test/app';
import { aBottle, aFlight, aRecord, aTasting, journalOf } from '../../../test/records';
import { withRound } from '../../../test/rounds';
import { assessLineup, proposeLineup } from '../../redux/flights/planner';
import { linkTo } from '../../redux/records/kinds/bottleLink';
import { blankTastingForm } from '../../redux/records/kinds/unfinishedNotes';

const OBAN = aBottle({ name: 'Oban', abv: 43 });
const ARRAN = aBottle({ name: 'Arran', abv: 50 });
const STAGG = aBottle({ name: 'Stagg', abv: 64 });
const flight = aFlight([OBAN, ARRAN], { theme: null });
const rated = (bottle, rating) => aTasting(bottle, { flightId: flight.id, rating });

async function open(name, records) {
  const app = await launchWith({ bottles: [OBAN, ARRAN, STAGG], flights: [flight], ...records });
  await tab('Flights');
  await tap(name);
  return app;
}

async function setDate(date) {
  await tap('The evening');
  await pickDate('Date', date);
  await tap('Done');
}

test('a pour that was tasted and then swapped out stays in the ranking and in Mark done', async () => {
  const app = await open('Burns Night', { tastings: [rated(OBAN, 90), rated(ARRAN, 80)] });
  await tap('Swap: Oban');
  await tap('Stagg');
  await tap('Save changes');
  expect(shows('Tasted earlier, and still in the ranking: Oban.')).toBe(true);
  await tap('Mark done');
  await tap('Mark done');
  expect(screen.getAllByTestId('place')[0]).toHaveTextContent('1stOban90');
  expect(pours()).toEqual(['Arran', 'Stagg', 'Oban']);
  expect(app.journal().pours).toHaveLength(3);
});

test('the tasting form has the order and the day that were on screen', async () => {
  const app = await open('Burns Night');
  await tap('Pour later: Oban');
  await setDate(new Date(2026, 2, 1));
  await tap('Start tasting: Arran');
  expect(control('Glass 1', 'tab')).toBeSelected();
  await tab('Rating');
  await type('Rating', '88');
  await tap('Save');
  expect(app.journal().tastings).toMatchObject([{ bottleId: ARRAN.id, date: '2026-03-01' }]);
});

test('Mark done saves a rated note that was kept for later, and leaves an unrated one', async () => {
  const kept = (bottle, rating) =>
    aRecord('unfinishedNotes', {
      ...linkTo(bottle),
      flightId: flight.id,
      form: { ...blankTastingForm(), date: '2026-03-13', nose: 'fig', rating },
    });
  const app = await launchWith({
    bottles: [OBAN, ARRAN],
    flights: [flight],
    unfinishedNotes: [kept(OBAN, '87'), kept(ARRAN, '')],
  });
  await tap('Later');
  await tab('Flights');
  await tap('Burns Night');
  await tap('Mark done');
  await tap('Mark done');
  expect(shows('Flight marked done, and 1 note saved')).toBe(true);
  expect(app.journal()).toMatchObject({
    flights: [{ status: 'done', date: '2026-03-13' }],
    tastings: [{ bottleId: OBAN.id, rating: 87 }],
    unfinishedNotes: [{ bottleId: ARRAN.id }],
  });
  await tap('Undo');
  expect(app.journal()).toMatchObject({
    flights: [{ status: 'draft' }],
    tastings: [{ nose: 'fig' }],
  });
});

test('the app’s name for a lineup follows its day, and the user’s does not', async () => {
  const app = await open('My own lineup', { flights: [] });
  await tap('Oban', 'checkbox');
  await tap('Arran', 'checkbox');
  await tap('Save plan');
  const nameOn = async (day) => {
    await setDate(new Date(2026, 3, day));
    await tap('Save changes');
    return app.journal().flights[0].name;
  };
  expect(await nameOn(20)).toBe('Lineup, 20 Apr 2026');
  expect(await nameOn(21)).toBe('Lineup, 21 Apr 2026');
  await tap('Rename');
  await type('Name', 'Spring');
  await tap('Save');
  expect(await nameOn(22)).toBe('Spring');
});

test('namesakes are told apart in the picker, the plan and the columns, and stored as they are', async () => {
  const bottles = ['Signatory', 'Cadenhead'].map((bottler) =>
    aBottle({ name: 'Caol Ila 12', bottler }),
  );
  const names = ['Caol Ila 12 (Signatory)', 'Caol Ila 12 (Cadenhead)'];
  const app = await open('My own lineup', { bottles, flights: [] });
  for (const name of names) await tap(name, 'checkbox');
  await tap('Save plan');
  expect(pours()).toEqual(names);
  await tap('Mark done');
  expect(isOffered(names[1], 'checkbox')).toBe(true);
  await tap('Mark done');
  await tap('Compare side by side');
  expect(screen.getAllByTestId('column-name').map(({ props }) => props.children)).toEqual(names);
  expect(JSON.stringify(app.journal().flights)).not.toContain('Signatory');
});

test('Region Contrast takes the islands, Islay apart, as one region', () => {
  const from = (...regions) => regions.map((region) => aBottle({ region }));
  const resultOf = (...regions) =>
    assessLineup(from(...regions), 'regionContrast').checks[0].result;
  expect([resultOf('Orkney', 'Islands'), resultOf('Orkney', 'Islay')]).toEqual(['fail', 'pass']);
  expect(proposeLineup(from('Orkney', 'Isle of Skye', 'Islay'), 'regionContrast', 3)).toHaveLength(
    2,
  );
});

describe('a bottle with no ABV', () => {
  const BRORA = aBottle({ name: 'Brora', abv: null });

  test('is left out by the planner, which says so', async () => {
    expect(proposeLineup([BRORA, OBAN, ARRAN], 'proofLadder', 3)).toEqual([OBAN, ARRAN]);
    await open('Proof Ladder', { bottles: [OBAN, ARRAN, STAGG, BRORA], flights: [] });
    expect(pours()).toEqual(['Oban', 'Arran', 'Stagg']);
    expect(shows('The planner leaves out 1 bottle with no ABV.')).toBe(true);
    expect(isOffered('Fill in details')).toBe(true);
  });

  test('can be picked by hand once it is given one, and stays the user’s own', async () => {
    const app = await open('My own lineup', { bottles: [OBAN, BRORA], flights: [] });
    await tap('Brora', 'checkbox');
    await type('ABV', '54');
    await tap('Add to the flight');
    await tap('Oban', 'checkbox');
    await tap('Save plan');
    expect(app.journal().bottles[0]).toMatchObject({ name: 'Brora', abv: 54, owned: true });
  });
});

test('Comparative lists a plan once two of its pours have notes', async () => {
  const other = aFlight([OBAN, STAGG], { name: 'Not poured yet' });
  await launchWith({
    bottles: [OBAN, ARRAN, STAGG],
    flights: [flight, other],
    tastings: [rated(OBAN, 90), rated(ARRAN, 80)],
  });
  await tab('Flights');
  await tab('Comparative');
  expect(isOffered('Not poured yet')).toBe(false);
  await tap('Burns Night');
  expect(shows('Flavor wheels')).toBe(true);
});

test('a ranking is shared as it is shown', async () => {
  const done = { ...flight, status: 'done', date: '2026-01-25' };
  await open('Burns Night', { flights: [done], tastings: [rated(OBAN, 80), rated(ARRAN, 90)] });
  await tap('Share');
  await tab('Text');
  expect(shows('Burns Night 1. Arran: 90 2. Oban: 80 25 Jan 2026')).toBe(true);
});

test('a plan that was poured blind leads to its round, whose glasses keep their letters', async () => {
  const journal = journalOf({ bottles: [OBAN, ARRAN], flights: [{ ...flight, status: 'done' }] });
  await open(
    'Burns Night',
    withRound(journal, [OBAN, ARRAN], { stage: 'revealed', planId: flight.id }),
  );
  expect(['Reopen', 'Start tasting'].filter((name) => isOffered(name))).toEqual([]);
  await tap('Open the blind round');
  await tap('Compare side by side');
  expect(screen.getAllByRole('img', { name: /^Pour / })).toEqual([
    control('Pour A', 'img'),
    control('Pour B', 'img'),
  ]);
});

test('a guest’s new bottle takes a proof, and its spirit from its name', async () => {
  const app = await open('Burns Night', { settings: { strengthUnit: 'proof' } });
  await tap('Add a pour');
  await tap('Add a guest');
  await type('Name', 'Hampden rum');
  await type('Proof', '120');
  await tap('Use these details', 'checkbox');
  await tap('Add to the flight');
  await tap('Save changes');
  expect(shows('120 proof')).toBe(true);
  expect(app.journal().bottles[1]).toMatchObject({ abv: 60, spiritType: 'rum', owned: false });
});
