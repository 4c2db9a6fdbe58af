import { Device } from '../../../../test/device.js';
import { aBottle, aFlight, aRecord, aTasting, journalOf } from '../../../../test/records.js';
import { today } from '../../common/dates.js';
import { levelSet } from '../../records/kinds/bottles.js';
import { tastingAdded, tastingEdited } from '../../records/kinds/tastings.js';
import { finishedOn } from '../../records/kinds/bottleDays.js';
import { historyOf } from './history.js';
import { selectHasLoosePour } from './pouring.js';

const linesOf = ({ shown }) =>
  historyOf(shown.bottles[0], shown, 'ml').map(({ day, text }) => `${day} ${text}`);

test('a history runs from the last pour back to the shop, with a note and its pour as one', () => {
  const bottle = aBottle({
    status: 'sealed',
    volumeMl: 200,
    boughtOn: '2025-01-05',
    price: 45,
    currency: '£',
  });
  const [mei, flight] = [aRecord('people', { name: 'Mei' }), aFlight([bottle])];
  const tastings = [
    aTasting(bottle, { date: '2025-02-01' }),
    aTasting(bottle, { date: null, rating: 70 }),
  ];
  const pours = [
    { day: '2025-02-01', ml: 30, tastingId: tastings[0].id },
    { day: '2025-03-01', ml: 50, personId: mei.id },
    { day: '2025-04-01', ml: 90, flightId: flight.id },
    { day: '2025-05-01', ml: 30 },
  ].map((pour) => aRecord('pours', { bottleId: bottle.id, ...pour }));
  const device = new Device(
    journalOf({ bottles: [bottle], people: [mei], flights: [flight], tastings, pours }),
  );
  expect(linesOf(device)).toEqual([
    '2025-05-01 Finished',
    '2025-05-01 Poured 30 ml',
    '2025-04-01 Poured 90 ml for Burns Night',
    '2025-03-01 Gave 50 ml to Mei',
    '2025-02-01 Poured 30 ml, rated 85',
    '2025-02-01 Opened',
    '2025-01-05 Bought for £45',
    'null Tasted, rated 70',
  ]);

  device.dispatch(tastingEdited(tastings[0].id, { date: '2025-01-20' }));
  expect(device.shown.bottles[0].openedAt).toBe('2025-01-20');
  device.dispatch(tastingEdited(tastings[0].id, { date: '2019-01-20' }));
  expect(device.shown.bottles[0].openedAt).toBe('2025-03-01');
});

test('a bottle has a finishing day only if it was emptied here', () => {
  const imported = aBottle({ levelPct: 0, openedAt: null, levelAt: '2025-03-01T18:00:00.000Z' });
  expect(linesOf(new Device(journalOf({ bottles: [imported] })))).toEqual(['null Finished']);

  const bottle = aBottle({ openedAt: null });
  const device = new Device(journalOf({ bottles: [bottle] }));
  device.dispatch(levelSet(bottle.id, 0));
  expect(linesOf(device)).toEqual([`${today()} Finished`]);
});

test('a pour accounts for one note of its day', () => {
  const bottle = aBottle();
  const device = new Device(journalOf({ bottles: [bottle] }));
  const isPoured = (day = today()) => selectHasLoosePour(device.state, bottle.id, day);
  device.pour(bottle);
  expect([isPoured(), isPoured('2025-01-01')]).toEqual([true, false]);
  device.dispatch(tastingAdded(aTasting(bottle, { date: today() })));
  expect(isPoured()).toBe(false);
});

test('a bottle is not finished before its last pour, in whatever order they were written down', () => {
  const bottle = aBottle({ levelPct: 8 });
  const pours = [
    { day: '2026-01-02', updatedAt: '2026-01-02T20:00:00.000Z' },
    { day: '2025-12-31', updatedAt: '2026-01-03T20:00:00.000Z' },
  ].map((pour) => aRecord('pours', { bottleId: bottle.id, ...pour }));
  const { shown } = new Device(journalOf({ bottles: [bottle], pours }));
  expect(finishedOn(shown.bottles[0], shown.pours)).toBe('2026-01-02');
});
