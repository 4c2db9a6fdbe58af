import { openWith } from '../../../../test/database.js';
import { aBottle, aFlight, after, bottleDeleted, journalOf } from '../../../../test/records.js';
import { selectBottlesById } from '../../records/selectors/bottles.js';
import { newGuest } from '../flights/guests.js';
import { pickedToday, revealRound, selectSetUpStart, startRound } from './thunks.js';

const [oban, arran] = ['Oban', 'Arran'].map((name) => aBottle({ name }));

test('set-up starts from a plan’s evening, and keeps its deleted bottles apart', () => {
  const plan = aFlight([oban, arran], { people: 6, pourMl: 20 });
  const journal = after(
    journalOf({ bottles: [oban, arran], flights: [plan] }),
    bottleDeleted({ bottle: arran, keepTastings: true }),
  );
  const { evening, picked } = selectSetUpStart({ journal }, { planId: plan.id });
  expect(evening).toMatchObject({ people: 6, pourMl: 20 });
  expect(pickedToday(picked, {}, selectBottlesById({ journal }))).toMatchObject({
    chosen: [{ id: oban.id }],
    leftOut: [{ id: arran.id }],
  });
});

test('a round, its guest’s bottle and the facts filled in are stored in one write', async () => {
  const app = await openWith({ bottles: [oban] });
  const fills = { [oban.id]: { region: 'Highland' } };
  const picked = [oban, newGuest({ name: 'Brora', abv: 54 })];
  const bottles = pickedToday(picked, fills, selectBottlesById(app.state())).chosen;
  const setUp = { id: 'round', way: 'helper', surprise: false, date: null, people: 1, pourMl: 30 };
  const writes = app.database.batches.length;

  expect(await app.store.dispatch(startRound(setUp, bottles, fills))).toBe(true);
  expect(app.database.batches).toHaveLength(writes + 1);
  expect(app.journal().bottles).toMatchObject([
    { name: 'Brora', owned: false },
    { name: 'Oban', region: 'Highland' },
  ]);

  expect(await app.store.dispatch(revealRound('round'))).toBe(true);
  expect(app.journal().flights).toMatchObject([{ status: 'done', round: { stage: 'revealed' } }]);
});
