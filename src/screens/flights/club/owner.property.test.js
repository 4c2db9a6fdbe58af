// Whatever guests score or guess, the owner's screens and files read as before.
import { act, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { launchWith, settle, tab, tap } from '../../../../test/app';
import { aPastEvening, idsOf, peopleNamed } from '../../../../test/club';
import { aTasting, journalOf, realCellar } from '../../../../test/records';
import { answers, withRound } from '../../../../test/rounds';
import { journalToCsv } from '../../../redux/features/export/csv';
import { batchActions } from '../../../redux/records/journal/journal';
import { guestGuessChanged, scoreChanged } from '../../../redux/records/kinds/scores';

const bottles = realCellar()
  .slice(0, 6)
  .map((bottle, at) => ({ ...bottle, price: 40 + at, currency: '£' }));
const people = peopleNamed('Anna', 'Ben', 'Cara');
const evening = aPastEvening(bottles, people);
// The last two bottles are scored by guests alone.
const tastings = [0, 0, 1, 2, 3].map((at, nth) =>
  aTasting(bottles[at], {
    rating: 80 + 3 * nth,
    nose: 'tar',
    wheel: Array(12).fill(nth),
    flightId: evening.id,
  }),
);
const JOURNAL = withRound(
  journalOf({ bottles, people, tastings, flights: [evening] }),
  bottles.slice(0, 2),
  {
    stage: 'revealed',
    guestIds: idsOf(people),
    guesses: { A: answers('Islay', 'sherry') },
    notes: { A: { rating: '88' } },
  },
);

const personId = fc.constantFrom(...idsOf(people));
const seatsOf = (flightId, pours) =>
  fc.record({ flightId: fc.constant(flightId), personId, pour: fc.constantFrom(...pours) });
const inRound = seatsOf('round', ['A', 'B']);
const said = fc.oneof(
  fc
    .tuple(fc.oneof(seatsOf(evening.id, idsOf(bottles)), inRound), fc.option(fc.nat(100)))
    .map(([seat, rating]) => scoreChanged(seat, rating)),
  fc
    .tuple(inRound, fc.constantFrom('Islay', 'Speyside'), fc.constantFrom(...bottles))
    .map(([seat, region, bottle]) =>
      guestGuessChanged(seat, answers(region, 'bourbon', 'from46', 'from10', bottle)),
    ),
);

/** Each leads from the one before to a screen of the owner's figures. */
const SCREENS = [
  () => tab('Cellar'),
  () => tab('Tastings'),
  () => tab('Flights').then(() => tab('Blind')),
  () => tab('Dashboard'),
  () => tap(/^20\d\d in whisky/),
];

async function ownersFigures(app) {
  const texts = [];
  for (const open of SCREENS) {
    await open();
    await settle(500);
    texts.push(
      screen.getAllByText(/./).map(({ props }) =>
        [props.children]
          .flat()
          .filter((part) => typeof part !== 'object')
          .join(''),
      ),
    );
  }
  await tap('Back');
  const making = journalToCsv(app.storedJournal());
  await settle();
  // The backup reminder counts every record, as it should.
  const figures = texts.flat().filter((text) => !text.includes('no backup yet'));
  return { figures, csv: (await making).filter(({ name }) => name !== 'scores.csv') };
}

test('no guest’s score or guess changes any of the owner’s figures', async () => {
  const app = await launchWith(JOURNAL);
  const before = await ownersFigures(app);
  expect(before.figures.join(' ')).toMatch(/What you like/);
  await fc.assert(
    fc.asyncProperty(fc.array(said, { minLength: 20, maxLength: 60 }), async (actions) => {
      act(() => void app.store.dispatch(batchActions(...actions)));
      expect(await ownersFigures(app)).toEqual(before);
    }),
    { seed: 26, numRuns: 6, endOnFailure: true },
  );
  expect(app.journal().scores.length).toBeGreaterThan(20);
}, 120000);
