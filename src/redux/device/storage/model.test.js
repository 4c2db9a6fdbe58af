import * as fc from 'fast-check';
import { freezeRecords, memoryDatabase } from '../../../../test/database.js';
import formatOne from '../../../../test/fixtures/format-1.json';
import { aBottle, aFlight, aRecord, aTasting, bottleDeleted } from '../../../../test/records.js';
import { linksOf } from '../../features/tastings/form.js';
import { journalPatched, KINDS } from '../../records/journal/journal.js';
import { settingsChanged } from '../../records/journal/settings.js';
import { bottleAdded, favoriteToggled, levelSet } from '../../records/kinds/bottles.js';
import { flightAdded, flightDeleted } from '../../records/kinds/flights.js';
import { tastingAdded, tastingDeleted } from '../../records/kinds/tastings.js';
import { unfinishedNoteKept } from '../../records/kinds/unfinishedNotes.js';
import { openJournal } from '../../store.js';
import { phoneDatabase } from './phoneDatabase.js';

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

/** More than one query can name. */
const MANY = Array.from({ length: 1050 }, (_, at) => `many${at}`);

const SMALL_CHANGES = {
  ...Object.fromEntries(
    KINDS.flatMap((kind) => [
      [`add to ${kind.list}`, (slot, n) => kind.added({ id: `any${slot}`, later: n })],
      [`edit in ${kind.list}`, (slot, n) => kind.edited(`any${slot}`, { later: n })],
      [`delete from ${kind.list}`, (slot) => kind.deleted(`any${slot}`)],
    ]),
  ),
  saveBottle: (slot, n) => bottleAdded(bottle(slot, n)),
  star: (slot) => favoriteToggled(`b${slot}`),
  pour: (slot, n) => levelSet(`b${slot}`, n),
  deleteBottle: (slot, n) => bottleDeleted({ bottle: bottle(slot), keepTastings: n % 2 === 0 }),
  saveTasting: (slot, n) => tastingAdded(tasting(slot, n)),
  deleteTasting: (slot) => tastingDeleted(`t${slot}`),
  keepNote: (slot, n) => unfinishedNoteKept({ ...linksOf(tasting(slot, n)), step: n % 7 }),
  saveFlight: (slot, n) =>
    flightAdded(aFlight([bottle(1), bottle(0)], { id: `f${slot}`, name: `Flight ${n}` })),
  deleteFlight: (slot) => flightDeleted(`f${slot}`),
  settings: (_, n) => settingsChanged({ lowLevelPct: n }),
};

const LARGE_CHANGES = {
  putMany: (slot, n) =>
    journalPatched({ put: { tastings: MANY.map((id) => ({ ...tasting(slot, n), id })) } }),
  putManyOfAnyKind(_, n) {
    const { list } = KINDS[n % KINDS.length];
    return journalPatched({ put: { [list]: MANY.map((id) => aRecord(list, { id, later: n })) } });
  },
  removeMany: () => journalPatched({ remove: { tastings: MANY } }),
  editOneOfMany: (_, n) => tastingAdded({ id: MANY[n * 10], rating: n }),
  deleteBottle: SMALL_CHANGES.deleteBottle,
};

const ACTIONS = { ...SMALL_CHANGES, ...LARGE_CHANGES };
const EVENTS = [
  'breakWrites',
  'breakLater',
  'slowWrites',
  'heal',
  'save',
  'save',
  'restart',
  'restart',
];

const stepsOf = (changes, maxLength) =>
  fc.array(
    fc.record({
      kind: fc.oneof(fc.constantFrom(...Object.keys(changes)), fc.constantFrom(...EVENTS)),
      slot: fc.nat(2),
      n: fc.nat(100),
      pause: fc.constantFrom(0, 0, 2, 30),
    }),
    { minLength: 5, maxLength, size: 'max' },
  );

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Lets so many writes through. Then each fails, and with `lying` only after it has happened. */
function failAfter(database, writes, lying = false) {
  let left = writes;
  database.before = (step, batch) => {
    if (step.startsWith('get') || (left -= 1) >= 0) return;
    if (lying && step === 'setMany')
      Object.entries(batch).forEach((entry) => database.data.set(...entry));
    throw new Error('disk is full');
  };
}

/** Starts on a copy of the disk, so that the killed app can no longer write to it. */
async function restart(killed, failedReads, writesAtLaunch) {
  const database = memoryDatabase(killed.entries());
  failAfter(database, writesAtLaunch);
  const failWrites = database.before;
  let reads = 0;
  database.before = (step, keys) => {
    if (step.startsWith('get') && failedReads.includes((reads += 1)))
      throw new Error('read failed');
    failWrites(step, keys);
  };
  const app = openJournal(phoneDatabase(database));
  freezeRecords(app.store);
  for (await wait(5); app.store.getState().storage.phase === 'failed'; await wait(5)) {
    expect(database.batches).toEqual([]);
    app.retryLoad();
  }
  database.heal();
  return { ...app, database };
}

async function run(entries, sequence) {
  // The first launch may be stopped anywhere in its migration.
  let app = await restart(memoryDatabase(entries), [], sequence[0].n % 8);
  const state = () => app.store.getState();
  const seen = () => JSON.stringify(state().journal);
  let acceptable = [seen()];

  for (const { kind, slot, n, pause } of [
    ...sequence,
    { kind: 'restart', slot: 0, n: 0, pause: 0 },
  ]) {
    if (kind === 'breakWrites') app.database.failOn(slot ? 'setMany' : 'removeMany');
    else if (kind === 'breakLater') failAfter(app.database, n % 8, slot === 0);
    else if (kind === 'slowWrites') {
      app.database.before = () => new Promise((done) => setTimeout(done, n % 20));
    } else if (kind === 'heal') app.database.heal();
    else if (kind === 'save') {
      await Promise.all([app.saveNow(), wait(5000)]);
      if (state().storage.saveError === null) acceptable = [seen()];
    } else if (kind === 'restart') {
      app = await restart(app.database, [slot, n % 7], n % 8);
      expect(acceptable.includes(seen())).toBe(true);
      expect(state().storage.unreadable).toBe(0);
      acceptable = [seen()];
    } else {
      app.store.dispatch(ACTIONS[kind](slot, n));
      expect(state().storage.refused).toBeNull();
      acceptable.push(seen());
    }
    if (pause) await wait(pause);
  }
  jest.clearAllTimers();
}

beforeEach(() => jest.useFakeTimers());

test('no change reported as saved is ever missing, in any kind of record', async () => {
  const property = fc.asyncProperty(stepsOf(SMALL_CHANGES, 30), (steps) => run({}, steps));
  await fc.assert(property, { seed: 1988, numRuns: 600 });
});

test('a large change or a migration is whole or absent after a kill at any point', async () => {
  const old = MANY.map((id) => [
    `tasting:${id}`,
    formatOne['tasting:t000005'].replace('t000005', id),
  ]);
  const starts = fc.constantFrom({}, { ...formatOne, ...Object.fromEntries(old) });
  await fc.assert(fc.asyncProperty(starts, stepsOf(LARGE_CHANGES, 10), run), {
    seed: 999,
    numRuns: 60,
  });
});
