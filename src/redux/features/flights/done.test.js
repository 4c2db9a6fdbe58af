import {
  aBottle,
  aFlight,
  after,
  bottleDeleted,
  journalOf,
  shown,
} from '../../../../test/records.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { selectBottlesById } from '../../records/selectors/bottles.js';
import { dropsFor, flightFinished, flightReopened, idsToLower } from './done.js';
import { selectPlanOfFlight } from './selectors.js';

const bottles = ['Oban', 'Arran', 'Ledaig'].map((name) => aBottle({ name, levelPct: 50 }));
const [oban, arran, ledaig] = bottles;
const planned = journalOf({ bottles, flights: [aFlight(bottles, { people: 7, pourMl: 20 })] });

const flightIn = (journal) => shown(journal).flights[0];
const planIn = (journal) => selectPlanOfFlight({ journal }, flightIn(journal));

function finished(journal, ids) {
  const [plan, bottlesById] = [planIn(journal), selectBottlesById({ journal })];
  const drops = dropsFor(ids, bottlesById, plan);
  return after(journal, flightFinished(flightIn(journal), plan, drops, [], bottlesById));
}

const reopened = (journal) => after(journal, flightReopened(flightIn(journal)));

test('a flight that is done twice remembers every level that it has lowered', () => {
  const journal = reopened(finished(reopened(finished(planned, [oban.id])), [arran.id]));
  expect(idsToLower(flightIn(journal), planIn(journal).pours, [])).toEqual([ledaig.id]);
  const bottlesById = selectBottlesById({ journal });
  expect(bottles.map(({ id }) => bottlesById.get(id).levelPct)).toEqual([30, 30, 50]);
});

test('a plan’s pours follow the cellar until it is done', () => {
  const changes = [
    bottleEdited(oban.id, { abv: 60 }),
    bottleDeleted({ bottle: arran, keepTastings: true }),
  ];
  const pourOf = ({ id }, journal) => planIn(journal).pours.find((pour) => pour.id === id);
  const [open, done] = [planned, finished(planned, [])].map((one) => after(one, ...changes));
  expect([pourOf(oban, open).abv, pourOf(oban, done).abv]).toEqual([60, oban.abv]);
  expect([pourOf(arran, open).deleted, pourOf(arran, done).deleted]).toEqual([true, true]);
});
