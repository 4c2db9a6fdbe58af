import * as fc from 'fast-check';
import { memoryDatabase } from '../../../test/database.js';
import { aBottle, aTasting } from '../../../test/records.js';
import { bottleDeleted, bottleSaved, favoriteToggled, levelSet } from '../bottles/kind.js';
import { flightOf } from '../flights/flight.js';
import { flightDeleted, flightSaved } from '../flights/kind.js';
import { settingsChanged } from '../settings/slice.js';
import { openJournal } from '../store.js';
import { unfinishedNoteKept, unfinishedNoteDiscarded } from '../unfinishedNotes/kind.js';
import { blankTastingForm, linksOf } from '../tastings/form.js';
import { tastingDeleted, tastingSaved } from '../tastings/kind.js';

// The model is the list of journals that the user has seen since the last one reported as saved.
// After a kill the app must open one of them: nothing older, and no mixture.

const bottle = (slot, n = 0) => aBottle({ id: `b${slot}`, name: `Bottle ${n}` });
const tasting = (slot, n) =>
  aTasting(bottle(n % 3), {
    id: `t${slot}`,
    rating: n,
    date: `2025-0${1 + (n % 9)}-01`,
    flightId: `f${n % 3}`,
  });

const ACTIONS = {
  saveBottle: (slot, n) => bottleSaved(bottle(slot, n)),
  star: (slot) => favoriteToggled(`b${slot}`),
  pour: (slot, n) => levelSet(`b${slot}`, n),
  deleteBottle: (slot, n) => bottleDeleted({ bottle: bottle(slot), keepTastings: n % 2 === 0 }),
  saveTasting: (slot, n) => tastingSaved(tasting(slot, n)),
  deleteTasting: (slot) => tastingDeleted(`t${slot}`),
  draft: (slot, n) =>
    unfinishedNoteKept({ ...linksOf(tasting(slot, n)), step: n % 7, form: blankTastingForm() }),
  discardDraft: (slot) => unfinishedNoteDiscarded(`t${slot}`),
  saveFlight: (slot, n) =>
    flightSaved(
      flightOf(
        { theme: 'peatLadder', size: 3, pours: [bottle(1), bottle(0)], ticked: ['water'] },
        { id: `f${slot}`, name: `Flight ${n}`, createdAt: '2025-01-01T00:00:00.000Z' },
      ),
    ),
  deleteFlight: (slot) => flightDeleted(`f${slot}`),
  settings: (_, n) => settingsChanged({ lowLevelPct: n }),
};

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      ...Object.keys(ACTIONS),
      'breakWrites',
      'slowWrites',
      'heal',
      'save',
      'save',
      'restart',
      'restart',
    ),
    slot: fc.nat(2),
    n: fc.nat(100),
    pause: fc.constantFrom(0, 0, 2, 30),
  }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Starts on a copy of the disk, so that the killed app can no longer write to it. */
async function restart(killed, failedReads) {
  const disk = killed.entries();
  const database = memoryDatabase(disk);
  let calls = 0;
  database.before = () => {
    if (failedReads.includes((calls += 1))) throw new Error('read failed');
  };
  const app = openJournal(database);
  for (await wait(5); app.store.getState().storage.phase === 'failed'; await wait(5))
    app.retryLoad();
  expect(database.entries()).toEqual(disk);
  database.heal();
  return { ...app, database };
}

async function run(sequence) {
  let app = await restart(memoryDatabase(), []);
  const journal = () => app.store.getState().journal;
  let acceptable = [journal()];

  for (const { kind, slot, n, pause } of [
    ...sequence,
    { kind: 'restart', slot: 0, n: 0, pause: 0 },
  ]) {
    if (kind === 'breakWrites') app.database.failOn(slot ? 'setMany' : 'removeMany');
    else if (kind === 'slowWrites')
      app.database.before = () => new Promise((done) => setTimeout(done, n % 20));
    else if (kind === 'heal') app.database.heal();
    else if (kind === 'save') {
      await Promise.all([app.saveNow(), wait(1000)]);
      if (app.store.getState().storage.saveError === null) acceptable = [journal()];
    } else if (kind === 'restart') {
      app = await restart(app.database, [slot, n % 7]);
      expect(acceptable).toContainEqual(journal());
      expect(app.store.getState().storage.unreadable).toBe(0);
      acceptable = [journal()];
    } else {
      app.store.dispatch(ACTIONS[kind](slot, n));
      acceptable.push(journal());
    }
    if (pause) await wait(pause);
  }
  jest.clearAllTimers();
}

test('no change reported as saved is ever missing', async () => {
  jest.useFakeTimers();
  await fc.assert(fc.asyncProperty(steps, run), { seed: 1988, numRuns: 1000 });
});
