import { screen } from '@testing-library/react-native';
import {
  control,
  input,
  isOffered,
  launchWith,
  pickDate,
  pours,
  shows,
  tab,
  tap,
  TODAY,
  type,
} from '../../../test/app';
import { aBottle, aFlight, aTasting, withoutStamps } from '../../../test/records';

const OBAN = aBottle({ name: 'Oban', abv: 43 });
const ARRAN = aBottle({ name: 'Arran', abv: 50, levelPct: 15 });
const STAGG = aBottle({ name: 'Stagg', abv: 64, status: 'sealed' });
const TRIED = aBottle({ name: 'Brora', owned: false, abv: null, status: 'sealed' });

async function open(name, records) {
  const app = await launchWith({ bottles: [OBAN, ARRAN, STAGG, TRIED], ...records });
  await tab('Flights');
  await tap(name);
  return app;
}

async function setEvening(people, pour) {
  await tap('The evening');
  for (let count = 1; count < people; count += 1) await tap('Increase People');
  await type('Pour size', pour);
  await tap('Done');
}

const stockIn = (app) =>
  Object.fromEntries(app.journal().bottles.map(({ name, levelPct }) => [name, levelPct]));

test('a new plan starts with the usual pour, and drops a bottle that can’t serve everyone', async () => {
  const app = await open('Proof Ladder', { settings: { pourMl: 25 } });
  expect(control('The evening')).toHaveTextContent(/No date · 1 person · 25 ml/);
  await setEvening(8, 'a lot');
  expect(input('Pour size')).toBeOnTheScreen();
  await type('Pour size', '2 cl');
  await pickDate('Date', new Date(2026, 3, 3));
  await tap('Done');
  expect(pours()).toEqual(['Oban', 'Stagg']);
  expect(shows('Bottles with under 160 ml are left out')).toBe(true);
  expect(isOffered('Set out 16 glasses', 'checkbox')).toBe(true);
  await tap('Save plan');
  await tap('Save');
  expect((await app.restart()).journal().flights).toMatchObject([
    { name: 'Proof Ladder, 3 Apr 2026', date: '2026-04-03', people: 8, pourMl: 20 },
  ]);
});

test('a saved plan keeps such a bottle, and gives the amounts', async () => {
  await open('Burns Night', { flights: [aFlight([OBAN, ARRAN, STAGG], { theme: null })] });
  await setEvening(8, '20');
  expect(shows('Arran may not pour: 105 ml left, 160 needed.')).toBe(true);
  expect(shows('Readiness 90')).toBe(true);
});

test('an own lineup takes guests’ bottles, asks for their ABV, and has no theme check', async () => {
  const app = await open('My own lineup');
  await tap('Stagg', 'checkbox');
  expect(isOffered('Save plan')).toBe(false);
  await tap('Brora', 'checkbox');
  await tap('Add to the flight');
  expect(shows('Enter the ABV from the label')).toBe(true);
  await type('ABV', '54,3');
  await tap('Add to the flight');
  await type('Search bottles', 'Lagavulin 16 43%');
  await tap('Add a guest’s bottle');
  await tap('Use these details', 'checkbox');
  await tap('Add to the flight');
  expect(app.journal().bottles).toEqual([ARRAN, TRIED, OBAN, STAGG]);
  await tap('Save plan');

  expect(pours()).toEqual(['Lagavulin 16 43%', 'Brora', 'Stagg']);
  expect(shows('54.3% ABV · guest’s bottle')).toBe(true);
  expect(shows('Readiness 100')).toBe(true);
  expect(shows('Checks')).toBe(false);
  expect(screen.getAllByRole('checkbox', { name: /^Open / })).toEqual([
    control('Open Stagg', 'checkbox'),
  ]);
  expect((await app.restart()).journal().bottles.filter(({ owned }) => !owned)).toMatchObject([
    { id: TRIED.id, abv: 54.3 },
    { name: 'Lagavulin 16 43%', abv: 43, region: 'Islay', ageYears: 16 },
  ]);
});

test('a guest’s name that was tried before makes no second dram, and Cancel asks first', async () => {
  const app = await open('My own lineup');
  await tap('Oban', 'checkbox');
  await tap('Add a guest’s bottle');
  await type('Name', ' brora');
  await type('ABV', '55');
  await tap('Add to the flight');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Save plan');
  expect(pours()).toEqual(['Oban', 'Brora']);
  expect(app.journal().bottles).toHaveLength(4);
});

test('a guest’s bottle that is entered twice, however spelled, is poured and stored once', async () => {
  const app = await open('My own lineup');
  await tap('Oban', 'checkbox');
  for (const name of ['Ardbeg Ten', 'ardbeg 10yo']) {
    await tap('Add a guest’s bottle');
    await type('Name', name);
    await type('ABV', '46');
    await tap('Add to the flight');
  }
  await tap('Save plan (2)');
  expect(app.journal().bottles.filter(({ name }) => /ardbeg/i.test(name))).toHaveLength(1);
});

test('the picker stops at six', async () => {
  const bottles = [...'ABCDEFG'].map((letter) => aBottle({ name: `Glen ${letter}` }));
  await open('My own lineup', { bottles });
  for (const { name } of bottles) await tap(name, 'checkbox');
  expect(control('Glen G', 'checkbox')).not.toBeChecked();
  await tap('Glen A', 'checkbox');
  await tap('Glen G', 'checkbox');
  await tap('Save plan (6)');
  expect(pours()).toEqual(bottles.slice(1).map(({ name }) => name));
});

test.each([
  ['saved', ['Save changes'], 5],
  ['discarded', ['Back', 'Discard'], 4],
])('a guest’s bottle enters the journal only with its plan: %s', async (_, taps, bottles) => {
  const app = await open('Burns Night', { flights: [aFlight([OBAN, STAGG], { theme: null })] });
  await tap('Add a pour');
  await tap('Add a guest’s bottle');
  await type('Name', 'Ian’s flask');
  await type('ABV', '57');
  await tap('Add to the flight');
  expect(pours()).toEqual(['Oban', 'Ian’s flask', 'Stagg']);
  for (const name of taps) await tap(name);
  expect(app.journal().bottles).toHaveLength(bottles);
});

describe('Mark done', () => {
  const guest = { ...TRIED, abv: 55 };
  const evening = (fields) =>
    aFlight([OBAN, ARRAN, guest, STAGG], { theme: null, people: 7, pourMl: 20, ...fields });

  test('lowers every level of the user’s in one change, on the flight’s day, and only once', async () => {
    const app = await open('Burns Night', { flights: [evening({ date: '2026-01-25' })] });
    await tap('Mark done');
    expect(shows('140 ml (7 × 20 ml)')).toBe(true);
    expect(isOffered('Arran: 15% → empty', 'checkbox')).toBe(true);
    expect(isOffered('Brora', 'checkbox')).toBe(false);
    const batches = app.database.batches.length;
    await tap('Mark done');
    expect(app.database.batches).toHaveLength(batches + 1);
    const after = { Arran: 0, Brora: 100, Oban: 30, Stagg: 80 };
    expect(stockIn(app)).toEqual(after);
    expect(app.journal().bottles.at(-1)).toMatchObject({ status: 'open', openedAt: '2026-01-25' });
    expect(shows('Done · 25 Jan 2026')).toBe(true);

    const again = await app.restart();
    await tab('Flights');
    await tap('Burns Night');
    await tap('Reopen plan');
    expect([shows('Readiness 100'), shows('may not pour')]).toEqual([true, false]);
    await tap('Mark done');
    expect(again.journal().flights[0].status).toBe('done');
    expect(stockIn(again)).toEqual(after);
  });

  test('leaves an unticked bottle, opens none in the future, and can be undone', async () => {
    const app = await open('Burns Night', { flights: [evening({ date: '2026-12-31' })] });
    const before = app.journal();
    await tap('Mark done');
    await tap('Arran', 'checkbox');
    await tap('Mark done');
    expect(stockIn(app)).toMatchObject({ Arran: 15, Oban: 30 });
    expect(app.journal().bottles.at(-1).openedAt).toBe(TODAY);
    await tap('Undo');
    expect(withoutStamps(app.journal())).toEqual(withoutStamps(before));
    expect(isOffered('Swap: Oban')).toBe(true);
  });

  test('does not lower the levels of a flight that 0.1.0 had finished', async () => {
    const app = await open('Burns Night', { flights: [evening({ status: 'done' })] });
    await tap('Reopen plan');
    await tap('Mark done');
    expect(app.journal().flights[0].status).toBe('done');
    expect(stockIn(app)).toMatchObject({ Arran: 15, Oban: 50 });
  });
});

test('a done flight has its ranking and day, shows no level, and a rename changes only its name', async () => {
  const low = { ...ARRAN, levelPct: 4 };
  const flight = aFlight([OBAN, low], { theme: 'openBottleRescue' });
  const tastings = [OBAN, low].map((bottle, at) =>
    aTasting(bottle, { flightId: flight.id, rating: 84 + at }),
  );
  const app = await open('Burns Night', { bottles: [OBAN, low], flights: [flight], tastings });
  expect(shows('may not pour')).toBe(false);
  await tap('Mark done');
  await tap('Mark done');
  expect(shows('Done · 14 Jun 2025 · Open Bottle Rescue')).toBe(true);
  expect(screen.getAllByTestId('place')[0]).toHaveTextContent('1stArran85');
  expect(screen.queryAllByText(/% left|Down to|empty|Finished/)).toEqual([]);

  const [done] = app.journal().flights;
  await tap('Rename plan');
  await type('Name', 'Last drops');
  await tap('Save');
  expect(app.journal().flights).toEqual([
    {
      ...done,
      name: 'Last drops',
      updatedAt: expect.any(String),
      stamps: { ...done.stamps, name: expect.any(String) },
    },
  ]);
});
