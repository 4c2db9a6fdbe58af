import { Device, exchange } from '../../../../test/device.js';
import { aBottle, aFlight, aRecord, journalOf } from '../../../../test/records.js';
import { recordsJoined } from '../journal/journal.js';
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
  const undo = device.dispatch(recordsJoined(people, [two.id, one.id], { name: two.name }));
  const [{ id }] = device.shown.people;
  expect(device.shown.people).toMatchObject([{ name: 'Guest 2' }]);
  expect(scoresOn(device)).toEqual([
    [id, 85],
    [id, 90],
  ]);
  undo();
  expect(device.shown.people.map(({ name }) => name)).toEqual(['Guest 1', 'Guest 2']);
  expect(scoresOn(device)).toHaveLength(3);
});

test('joined guests have the guesses of both, and a change to one guess keeps the others', () => {
  const device = aDevice();
  const guess = ({ id }, answers) =>
    device.dispatch(guestGuessChanged({ flightId: flight.id, personId: id, pour: 'A' }, answers));
  guess(two, { guessRegion: 'Islay', guessCask: 'sherry', guessAbvBand: 'from46' });
  guess(one, { guessAgeBand: 'nas' });
  device.dispatch(recordsJoined(people, [two.id, one.id], { name: one.name }));
  guess(one, { guessRegion: 'Speyside' });
  guess(one, { guessAbvBand: null });
  expect(device.shown.guestGuesses).toMatchObject([
    { guessRegion: 'Speyside', guessCask: 'sherry', guessAbvBand: null, guessAgeBand: 'nas' },
  ]);
});

test('a score that a guest got by a join can be cleared', () => {
  const device = aDevice();
  device.dispatch(scored(two, 0, 85));
  device.dispatch(recordsJoined(people, [two.id, one.id], { name: one.name }));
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
