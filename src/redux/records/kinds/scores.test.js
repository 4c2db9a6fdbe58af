import { Device, exchange, fakeClock } from '../../../../test/device.js';
import { aBottle, aFlight, aRecord, journalOf } from '../../../../test/records.js';
import { peopleJoined } from '../../features/club/people.js';
import { flights } from './flights.js';
import { people, personAdded } from './people.js';
import { guestGuessChanged, scoreChanged } from './scores.js';

const pours = [aBottle(), aBottle()];
const flight = aFlight(pours);
const [one, two] = ['Guest 1', 'Guest 2'].map((name) => aRecord('people', { name }));
const aDevice = () =>
  new Device(journalOf({ bottles: pours, flights: [flight], people: [one, two] }));

const scored = (person, at, rating) =>
  scoreChanged({ flightId: flight.id, personId: person.id, pour: pours[at].id }, rating);
const scoresOn = ({ shown }) => shown.scores.map(({ personId, rating }) => [personId, rating]);

afterEach(() => jest.useRealTimers());

test('two devices score different people on one evening, and both keep all of it', async () => {
  const [phone, tablet] = [aDevice(), aDevice()];
  phone.dispatch(scored(one, 0, 80));
  tablet.dispatch(scored(two, 0, 90));
  await exchange(phone, tablet);
  const both = [
    [one.id, 80],
    [two.id, 90],
  ];
  expect([phone, tablet].map(scoresOn)).toEqual([both, both]);
});

test.each([
  ['its guest', people.deleted(one.id)],
  ['its flight', flights.deleted(flight.id)],
])('a score goes and comes back with %s, and is erased with it', (_, deletion) => {
  const device = aDevice();
  device.dispatch(scored(one, 0, 80));
  const undo = device.dispatch(deletion);
  expect(scoresOn(device)).toEqual([]);
  undo();
  expect(scoresOn(device)).toEqual([[one.id, 80]]);
  device.dispatch(deletion);
  device.emptyRecentlyDeleted();
  expect(device.journal.scores).toEqual([]);
});

test('joined guests have the chosen name and one score a pour, until that is undone', () => {
  const device = aDevice();
  for (const action of [scored(one, 0, 80), scored(two, 0, 85), scored(two, 1, 90)])
    device.dispatch(action);
  const undo = device.dispatch(peopleJoined(two, one));
  const [{ id }] = device.shown.people;
  expect(device.shown.people).toMatchObject([{ name: 'Guest 1' }]);
  expect(scoresOn(device)).toEqual([
    [id, 85],
    [id, 90],
  ]);
  undo();
  expect(device.shown.people.map(({ name }) => name)).toEqual(['Guest 1', 'Guest 2']);
  expect(scoresOn(device)).toHaveLength(3);
  expect([device.recentlyDeleted, device.journal.deletions]).toEqual([[], []]);
});

test('a join leaves a new name that another device gave before it', async () => {
  fakeClock(new Date(2026, 0, 1));
  const [phone, tablet] = [aDevice(), aDevice()];
  tablet.dispatch(people.edited(one.id, { name: 'Anna' }));
  jest.setSystemTime(Date.now() + 1000);
  phone.dispatch(people.edited(two.id, { name: 'Ana' }));
  phone.dispatch(peopleJoined(two, one));
  await exchange(phone, tablet);
  expect(phone.shown.people).toMatchObject([{ name: 'Anna' }]);
});

describe('the score that gives way in a join can be swapped back', () => {
  const ratings = ({ shown }) => shown.scores.map(({ rating }) => rating);
  const again = { id: 'again', name: one.name };

  test.each([
    [
      'by hand',
      (device) => {
        device.dispatch(scored(two, 0, 85));
        device.dispatch(peopleJoined(two, one));
      },
    ],
    [
      'by Bring back',
      (device) => {
        device.dispatch(people.deleted(one.id));
        device.dispatch(personAdded(again));
        device.dispatch(scored(again, 0, 85));
        device.bringBack(device.recentlyDeleted[0]);
      },
    ],
    [
      'by a restore',
      async (device) => {
        const other = new Device(journalOf({ bottles: pours, flights: [flight] }));
        other.dispatch(personAdded(again));
        other.dispatch(scored(again, 0, 85));
        await device.restore(await other.backUp());
      },
    ],
  ])('%s', async (_, join) => {
    const device = aDevice();
    device.dispatch(scored(one, 0, 80));
    await join(device);
    expect(ratings(device)).toEqual([85]);
    expect(device.recentlyDeleted).toMatchObject([{ detail: 'Rating: 80' }]);
    device.bringBack(device.recentlyDeleted[0]);
    expect(ratings(device)).toEqual([80]);
    expect(device.recentlyDeleted).toMatchObject([{ detail: 'Rating: 85' }]);
  });
});

test('a guess that gives way in a join waits in Recently deleted', () => {
  const device = aDevice();
  const seatOf = ({ id }) => ({ flightId: flight.id, personId: id, pour: 'A' });
  device.dispatch(guestGuessChanged(seatOf(two), { guessRegion: 'Islay', guessCask: 'sherry' }));
  device.dispatch(guestGuessChanged(seatOf(one), { guessRegion: 'Speyside' }));
  device.dispatch(peopleJoined(two, one));
  expect(device.recentlyDeleted).toMatchObject([{ detail: 'Region: Islay' }]);
});

test('joined guests have the guesses of both, and a change to one guess keeps the others', () => {
  const device = aDevice();
  const guess = ({ id }, answers) =>
    device.dispatch(guestGuessChanged({ flightId: flight.id, personId: id, pour: 'A' }, answers));
  guess(two, { guessRegion: 'Islay', guessCask: 'sherry', guessAbvBand: 'from46' });
  guess(one, { guessAgeBand: 'nas' });
  device.dispatch(peopleJoined(two, one));
  guess(one, { guessRegion: 'Speyside' });
  guess(one, { guessAbvBand: null });
  expect(device.shown.guestGuesses).toMatchObject([
    { guessRegion: 'Speyside', guessCask: 'sherry', guessAbvBand: null, guessAgeBand: 'nas' },
  ]);
});

test('a score that a guest got by a join can be cleared', () => {
  const device = aDevice();
  device.dispatch(scored(two, 0, 85));
  device.dispatch(peopleJoined(two, one));
  device.dispatch(scored(one, 0, null));
  expect(scoresOn(device)).toEqual([[one.id, null]]);
});

test.each([
  ['Recently deleted', (device) => device.bringBack(device.recentlyDeleted[0])],
  ['a backup', (device, backup) => device.restore(backup, [people.prefix + one.id])],
])(
  'a guest who is brought back from %s is one with a namesake added since',
  async (_, bringBack) => {
    const device = aDevice();
    device.dispatch(scored(one, 0, 80));
    const backup = await device.backUp();
    device.dispatch(people.deleted(one.id));
    device.dispatch(personAdded({ id: 'again', name: one.name }));
    await bringBack(device, backup);
    expect(device.shown.people.map(({ id }) => id)).toEqual(['again', two.id]);
    expect(scoresOn(device)).toEqual([['again', 80]]);
  },
);
