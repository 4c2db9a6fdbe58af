import { aPastEvening, idsOf, peopleNamed, scoresOf } from '../../../../test/club.js';
import { Device, exchange } from '../../../../test/device.js';
import { aBottle, aFlight, aTasting, journalOf } from '../../../../test/records.js';
import { afterReveal, withRound } from '../../../../test/rounds.js';
import { personAdded } from '../../records/kinds/people.js';
import { scoreChanged } from '../../records/kinds/scores.js';
import { guestsNamed, withNames } from '../flights/company.js';
import { toText } from '../share/shareable.js';
import { selectFavoritesOf, selectVerdictOnBottle } from './history.js';
import { selectResult } from './result.js';
import { shareableResult } from './shareables.js';
import { readScore, selectTable } from './table.js';

const bottles = ['Arran', 'Brora', 'Caol Ila', 'Dalmore'].map((name) => aBottle({ name }));
const guests = peopleNamed('Anna', 'Ben', 'Cara');
const flight = aPastEvening(bottles, guests);

function resultFor(rows, tastings = []) {
  const scores = scoresOf(flight, guests, idsOf(bottles), rows);
  const journal = journalOf({ bottles, people: guests, flights: [flight], scores, tastings });
  return selectResult({ journal }, flight);
}

const ROWS = [
  [80, 90, 70, null],
  [84, 85.5, 95, null],
  [null, 90, 81, null],
];
const OWN = [aTasting(bottles[0], { flightId: flight.id, rating: 99 })];

test('the ranking is by the guests’ mean, a gap is no zero, and a tie shares its place', () => {
  const { ranking, unscored } = resultFor(ROWS, OWN);
  expect(ranking).toMatchObject([
    { glass: { name: 'Brora', own: null }, place: 1, isTie: false, mean: 88.5, count: 3 },
    { glass: { name: 'Arran', own: 99 }, place: 2, isTie: true, mean: 82, count: 2 },
    { glass: { name: 'Caol Ila' }, place: 2, isTie: true, mean: 82, count: 3 },
  ]);
  expect(unscored).toMatchObject([{ name: 'Dalmore' }]);
});

test('a score of 0 counts', () => {
  expect(resultFor([[0], [50]]).ranking).toMatchObject([{ mean: 25, count: 2 }]);
});

test.each([
  ['the widest spread', ROWS, ['Caol Ila']],
  [
    'both of two alike',
    [
      [80.1, 70.1],
      [90.1, 80.1],
    ],
    ['Arran', 'Brora'],
  ],
  [
    'none where all agree',
    [
      [80, 70],
      [80, 70],
    ],
    [],
  ],
  ['none with one guest', [[80, 70]], []],
])('the most divisive is %s', (_, rows, names) => {
  expect(resultFor(rows).divisive.map(({ glass }) => glass.name)).toEqual(names);
});

test('the shared result has names only when asked, and a tied favorite lists both', () => {
  const result = resultFor([[90, 90, 70], ...ROWS.slice(1)], OWN);
  const shared = (withNames) => toText(shareableResult(flight, result, withNames));
  expect(shared(false)).toBe(
    [
      'Club night\nScored by 3 guests',
      '1. Brora: 88.5 (3 scores)\n2. Arran: 87 (2 scores, mine 99)\n3. Caol Ila: 82 (3 scores)',
      'Most divisive: Caol Ila, from 70 to 95',
      '7 Feb 2025',
    ].join('\n\n'),
  );
  expect(shared(true)).toContain(
    'Favorites:\nAnna: 90 (Arran and Brora)\nBen: 95 (Caol Ila)\nCara: 90 (Brora)',
  );
});

test.each([
  ['86,5', 86.5],
  [' 87 pts', 87],
  ['90/100', 90],
  ['', null],
  ['101', undefined],
  ['8 7', undefined],
])('the score "%s" reads as %s', (text, value) => {
  expect(readScore(text).value).toBe(value);
});

test('typed names make one person each, and a known name makes none', () => {
  const known = peopleNamed('Zoë', 'Tom and Jo');
  const named = withNames([], ' zoe ,Ben  Li; ben li and Cara,, ', known);
  expect(named.map(({ name }) => name)).toEqual(['Zoë', 'Ben Li', 'Cara']);
  expect(named[0]).toBe(known[0]);
  expect(withNames([], 'tom and jo', known)).toEqual([known[1]]);
});

test('a round’s scores name no bottle until its reveal', () => {
  const [arran, brora] = bottles;
  const scores = scoresOf({ id: 'round' }, guests, ['A', 'B'], [[91, 72]]);
  const secret = withRound(journalOf({ bottles, people: guests, scores }), [brora, arran]);
  const seen = (journal) => ({
    glasses: selectTable({ journal }, journal.flights[0]).glasses.map(({ name }) => name),
    brora: selectVerdictOnBottle({ journal }, brora.id)?.mean,
    favorites: selectFavoritesOf({ journal }, guests[0].id).map(({ bottle }) => bottle.name),
  });
  expect(seen(secret)).toEqual({ glasses: ['Glass A', 'Glass B'], favorites: [] });
  expect(seen(afterReveal(secret))).toEqual({
    glasses: ['Brora', 'Arran'],
    brora: 91,
    favorites: ['Brora', 'Arran'],
  });
});

test('two devices name and score different guests of one evening, and both show all of it', async () => {
  const evening = aFlight(bottles.slice(0, 2));
  const devices = [0, 1].map(() => new Device(journalOf({ bottles, flights: [evening] })));
  const sheets = [
    { Anna: [80, 90], Cara: [70] },
    { Ben: [84, 92], cara: [70, 88] },
  ];
  devices.forEach((device, on) => {
    const idOf = (name) => `${name}-${on}`;
    for (const [name, ratings] of Object.entries(sheets[on])) {
      device.dispatch(personAdded({ id: idOf(name), name }));
      ratings.forEach((rating, at) => {
        const seat = { flightId: evening.id, personId: idOf(name), pour: bottles[at].id };
        device.dispatch(scoreChanged(seat, rating));
      });
    }
    device.dispatch(guestsNamed(evening, Object.keys(sheets[on]).map(idOf)));
  });
  await exchange(...devices);
  for (const { state, shown } of devices) {
    expect(selectTable(state, shown.flights[0]).guests).toHaveLength(3);
    expect(selectResult(state, shown.flights[0]).ranking).toMatchObject([
      { glass: { name: 'Brora' }, mean: 90, count: 3 },
      { glass: { name: 'Arran' }, mean: 78, count: 3 },
    ]);
  }
});
