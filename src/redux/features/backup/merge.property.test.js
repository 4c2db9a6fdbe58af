// Two or three journals, whose clocks are up to a day apart, are used and exchange backups in any
// order. `MERGE_RUNS=10000` makes a long run of it.
import * as fc from 'fast-check';
import { everyKind } from '../../../../test/backups.js';
import { Device, exchange, fakeClock } from '../../../../test/device.js';
import {
  changesBetween,
  countMissing,
  draftsOvertaken,
  flightsWithRepeats,
  invalidRecords,
  lostChanges,
  recordsShown,
  unreachable,
  wordsIn,
} from '../../../../test/mergeModel.js';
import { journalOf } from '../../../../test/records.js';
import { seeded } from '../../../../test/rounds.js';
import { fieldsOf } from '../../records/base/stamps.js';
import { kindOf, RECORD_KINDS, recordsById } from '../../records/journal/journal.js';
import { keyOf } from '../../records/journal/references.js';
import { visibleJournal } from '../../records/journal/visible.js';
import { mlLeft } from '../../records/kinds/bottleLevel.js';
import { favoriteToggled, levelSet } from '../../records/kinds/bottles.js';
import { guessChanged } from '../../records/kinds/guesses.js';
import { guestGuessChanged, scoreChanged } from '../../records/kinds/scores.js';
import { revealAction } from '../blind/reveal.js';
import { glassesPoured, levelsLowered, roundStarted } from '../blind/steps.js';
import { dramJoined, joinableWith } from '../cellar/joining.js';
import { peopleJoined } from '../club/people.js';
import { dropsFor, flightFinished } from '../flights/done.js';
import { planOf } from '../flights/flight.js';
import { blindNoteLinks } from '../tastings/blindNotes.js';
import { newDramLinks } from '../tastings/drams.js';
import { linksOf, newNoteLinks } from '../tastings/form.js';
import { selectBackupStatus } from './status.js';

const RUNS = Number(process.env.MERGE_RUNS ?? 300);
const HOUR = 3600 * 1000;
const START = journalOf(everyKind());
const SHEETS = [
  'Name,ABV,Level,Rating,Date,Notes\nTalisker 10,45.8,80,86,2025-01-02,Pepper\nJura 10,40,,,,',
  'Name,Rating,Date,Nose\nLedaig 10,88,2025-02-03,Tar\nClynelish 14,87,2025-02-04,Wax',
];
const SERVING = { people: 2, pourMl: 20 };

/** Only the app's own actions set these. */
const NOT_TYPED =
  /^(createdAt|levelAt|points|bottleNameSnapshot|glass|newDram|step|label|kind|joinedTo|lowered|pour)$/;

/** An edit of any one field of any kind, with the first value that the kind's shape takes. */
function anyEdit(kind, record, among, n) {
  const paths = Object.keys(fieldsOf(kind, record));
  const path = among(paths.filter((one) => !NOT_TYPED.test(one) && !kind.links?.[one]));
  const old = fieldsOf(kind, record)[path];
  const word = path.endsWith('photoName') ? `w${n}x.jpg` : `w${n}x`;
  return [word, `2025-01-${10 + (n % 18)}`, 1 + (n % 3), 10 + n, !old, 'open']
    .map((value) =>
      path.startsWith('form.')
        ? { form: { ...record.form, [path.slice(5)]: value } }
        : { [path]: value },
    )
    .filter((fields) => !kind.draftOf || !/date|rating|water/.test(path) || !fields.form)
    .filter((fields) => kind.isValid({ ...record, ...fields }))
    .map((fields) => kind.edited(record.id, fields))[0];
}

/** A new record of any kind, linked to records that are there. */
function anyAddition(kind, shown, among, n) {
  const links = Object.entries(kind.links ?? {})
    .filter(([field]) => !Array.isArray(kind.defaults[field]))
    .map(([field, { to }]) => [field, among(shown[to])?.id]);
  if (links.some(([, id]) => !id)) return undefined;
  return kind.added({ id: `new${n}`, ...Object.fromEntries(links) });
}

const roundsOf = ({ shown }, isRevealed) =>
  shown.flights.filter(({ round }) => round && (round.stage === 'revealed') === isRevealed);

const dropsOf = ({ shown }, flight) =>
  dropsFor(flight.bottleIds, recordsById(shown, kindOf('bottles')), SERVING);

const typedIn = (among, n) => ({ [among(['nose', 'palate', 'comment'], 7)]: `w${n}x` });

/** A note to open: an unfinished one, a saved one, or a new one. */
const anyNote = ({ shown }, among) =>
  among([
    ...shown.unfinishedNotes
      .filter(({ glass }) => !glass)
      .flatMap((note) => [linksOf(note), linksOf(note)]),
    ...shown.tastings.slice(0, 2).map(linksOf),
    ...shown.bottles.slice(0, 1).map((bottle) => newNoteLinks(bottle)),
    newDramLinks('Ledaig 10'),
  ]);

const MADE_BY_DEEDS = ['pours', 'scores', 'guestGuesses'];

function anySeat({ shown }, flight, among, pours) {
  const person = among(shown.people, 3);
  return (
    flight && person && { flightId: flight.id, personId: person.id, pour: among(pours(flight), 5) }
  );
}

/** What a user does. Each returns its Undo, if the app offers one. */
const DEEDS = {
  add({ device, kind, among, n }) {
    const action = !MADE_BY_DEEDS.includes(kind.list) && anyAddition(kind, device.shown, among, n);
    return action && device.dispatch(action);
  },
  edit({ device, kind, among, n }) {
    const record = among(device.shown[kind.list]);
    const action =
      record && kind.list !== 'pours' && anyEdit(kind, record, (all) => among(all, 13), n);
    return action && device.dispatch(action);
  },
  delete({ device, kind, among, n }) {
    const record = among(device.shown[kind.list]);
    const mayGo = record && ![...MADE_BY_DEEDS, 'guesses'].includes(kind.list);
    return mayGo && device.dispatch(kind.deleted(record.id, { withLinked: n % 2 === 0 }));
  },
  star: ({ device, bottle }) => bottle && device.dispatch(favoriteToggled(bottle.id)),
  read: ({ device, bottle, n }) => bottle && device.dispatch(levelSet(bottle.id, (7 * n) % 101)),
  pour: ({ device, bottle }) => bottle && device.pour(bottle, 40),
  type: ({ device, among, n }) => device.type(anyNote(device, among), typedIn(among, n)),
  save: ({ device, among, n }) =>
    device.save(anyNote(device, among), { ...typedIn(among, n), rating: String(30 + n) }),
  markDone({ device, among }) {
    const flight = among(
      device.shown.flights.filter(({ round, status }) => !round && status === 'draft'),
    );
    const bottles = recordsById(device.shown, kindOf('bottles'));
    return (
      flight &&
      device.dispatch(flightFinished(flight, planOf(flight), dropsOf(device, flight), [], bottles))
    );
  },
  startRound({ device, n }) {
    const bottles = device.shown.bottles.filter(({ abv }) => abv !== null).slice(0, 2);
    const setUp = {
      id: `round${n}`,
      name: 'Round',
      date: null,
      ...SERVING,
      way: 'helper',
      surprise: n % 2 > 0,
    };
    if (bottles.length === 2) device.dispatch(roundStarted(setUp, bottles, () => 0));
  },
  guess({ device, round, among, n }) {
    if (!round) return;
    device.dispatch(glassesPoured(round));
    const guess = among([{ guessRegion: `w${n}x` }, { guessCask: 'sherry' }], 5);
    device.dispatch(guessChanged(round.id, 'A', guess));
  },
  noteGlass({ device, round, among, n }) {
    const typed = { ...typedIn(among, n), ...(n % 2 > 0 && { rating: '80' }) };
    if (round) device.type(blindNoteLinks(device.state, round.id, 'A'), typed);
  },
  reveal: ({ device, round }) =>
    void (round && device.dispatch(revealAction(device.state, round.id))),
  lowerLevels({ device, among }) {
    const round = among(roundsOf(device, true).filter(({ lowered }) => !lowered));
    return round && device.dispatch(levelsLowered(round, dropsOf(device, round)));
  },
  score({ device, among, n }) {
    const flight = among(device.shown.flights.filter(({ bottleIds }) => bottleIds.length > 0));
    const seat = anySeat(device, flight, among, ({ bottleIds }) => bottleIds);
    if (seat) device.dispatch(scoreChanged(seat, 50 + n));
  },
  guestGuess({ device, round, among, n }) {
    const seat = anySeat(device, round, among, () => ['A', 'B']);
    if (seat) device.dispatch(guestGuessChanged(seat, { guessRegion: `w${n}x` }));
  },
  joinPeople({ device, among }) {
    const [a, b] = [1, 3].map((by) => among(device.shown.people, by));
    return a !== b && device.dispatch(peopleJoined(a, b));
  },
  joinDram({ device, among }) {
    const dram = among(device.shown.bottles.filter(({ owned }) => !owned));
    const kept = dram && among(joinableWith(device.journal, dram), 3);
    return kept && device.dispatch(dramJoined(dram, kept));
  },
  bringBack({ device, among }) {
    // `expectedLevels` takes an undone pour to be gone.
    const item = among(device.recentlyDeleted.filter(({ noun }) => noun !== 'pour'));
    if (item) device.bringBack(item);
  },
  empty: ({ device }) => device.emptyRecentlyDeleted(),
};

const OTHER_STEPS = ['import', 'importCsv', 'backUp', 'restore', 'restoreOld', 'undo'];
const OFTEN = ['edit', 'edit', 'edit', 'delete', 'restore', 'restore', 'restore', 'undo'];

const scripts = fc.record({
  skews: fc.array(fc.constantFrom(-12 * HOUR, 0, 0, 12 * HOUR), { minLength: 2, maxLength: 3 }),
  startsFull: fc.boolean(),
  steps: fc.array(
    fc.record({
      deed: fc.constantFrom(...Object.keys(DEEDS), ...OTHER_STEPS, ...OFTEN),
      on: fc.nat(5),
      list: fc.constantFrom(
        'bottles',
        'bottles',
        'tastings',
        ...RECORD_KINDS.map(({ list }) => list),
      ),
      pick: fc.nat(2000),
      wait: fc.constantFrom(0, 1000, HOUR, 72 * HOUR),
    }),
    { minLength: 4, maxLength: 40, size: 'max' },
  ),
});

/** The devices, and all that their users have done. */
class Household {
  changes = [];
  backups = [];
  /** Whose history was cut short by erasing or saving a draft, or is shared with a joined record. */
  excused = new Set();
  revealedIds = new Set();
  time = Date.UTC(2026, 0, 1);

  constructor({ skews, startsFull }) {
    this.devices = skews.map((skew) =>
      Object.assign(new Device(startsFull ? START : journalOf()), { skew, seen: new Set() }),
    );
  }

  /** Notes what an action of the user has changed. */
  act(device, action) {
    const before = device.journal;
    const undo = action();
    const seen = new Set(device.seen);
    const changes = changesBetween(before, device.journal).map((one) => ({
      ...one,
      seen,
      time: this.time,
    }));
    for (const change of changes) device.seen.add(change);
    this.changes.push(...changes);
    this.excuse(before, device.journal);
    // A draft that is begun again takes the place of the discarded one.
    for (const change of changes.filter(({ kind, isBack }) => kind.draftOf && isBack)) {
      this.excused.add(keyOf(change.kind, change));
    }
    device.undo = undo && (() => this.act(device, undo));
  }

  excuse(before, after) {
    for (const kind of RECORD_KINDS) {
      for (const { id } of before[kind.list]) {
        const record = recordsById(after, kind).get(id);
        if (!record || record.labelOnly) this.excused.add(keyOf(kind, { id }));
      }
      for (const { id, joinedTo } of after[kind.list].filter((record) => record.joinedTo)) {
        this.excused.add(kind.prefix + id).add(kind.prefix + joinedTo);
      }
    }
  }

  async backUp(device) {
    jest.setSystemTime(this.time + device.skew);
    const backup = { text: await device.backUp(), seen: new Set(device.seen) };
    device.backedUp = device.journal;
    this.backups.push(backup);
    return backup;
  }

  async restore(device, { text, seen }) {
    jest.setSystemTime(this.time + device.skew);
    const [before, words] = [device.journal, wordsIn(device)];
    const learned = [...seen].filter((change) => !device.seen.has(change));
    const rollBack = await device.restore(text);
    for (const change of learned) device.seen.add(change);
    this.excuse(before, device.journal);
    device.undo = () => {
      rollBack();
      for (const change of learned) device.seen.delete(change);
    };

    const kept = JSON.stringify(device.journal);
    expect(words.filter((word) => !kept.includes(JSON.stringify(word).slice(1, -1)))).toEqual([]);
    const { put, remove } = (await device.plan(text)).patch;
    expect({ put, remove }).toEqual({ put: {}, remove: {} });
  }

  async take({ deed, on, list, pick, wait }, n) {
    const among = (items, by = 1) => items[Math.floor(pick / by) % items.length];
    const device = this.devices[on % this.devices.length];
    const other = among(this.devices.filter((one) => one !== device));
    jest.setSystemTime((this.time += wait) + device.skew);

    if (deed === 'backUp') await this.backUp(device);
    else if (deed === 'restore') await this.restore(device, await this.backUp(other));
    else if (deed === 'restoreOld')
      await this.restore(device, among(this.backups) ?? (await this.backUp(other)));
    else if (deed === 'import') device.undo = await device.import(among(SHEETS));
    else if (deed === 'importCsv') await this.importCsv(device, other);
    else if (deed === 'undo') this.undo(device);
    else {
      const bottle = among(device.shown.bottles.filter(({ owned }) => owned));
      const round = among(roundsOf(device, false));
      this.act(device, () => DEEDS[deed]({ device, kind: kindOf(list), among, n, bottle, round }));
    }

    expect([invalidRecords(device), unreachable(device)]).toEqual([[], []]);
    expect(flightsWithRepeats(device)).toEqual([]);
    if (device.backedUp?.settings === device.journal.settings) {
      expect(selectBackupStatus(device.state).changes).toBe(
        countMissing(device.journal, device.backedUp),
      );
    }
    if (deed === 'reveal') for (const { id } of roundsOf(device, true)) this.revealedIds.add(id);
  }

  async importCsv(device, other) {
    const { bottles, tastings } = other.shown;
    const flights = recordsById(device.journal, kindOf('flights'));
    if (bottles.length + tastings.length > 0)
      device.undo = await device.import(await other.exportCsv(), { changes: 'leave' });
    // A score for a dram that its evening lacks adds that pour, which is an edit of the evening.
    for (const flight of device.journal.flights) {
      if (flight !== (flights.get(flight.id) ?? flight)) this.excused.add(`flight:${flight.id}`);
    }
  }

  undo(device) {
    const { undo } = device;
    device.undo = undefined;
    if (undo) undo();
  }

  get standingChanges() {
    return this.changes.filter((change) => !this.excused.has(keyOf(change.kind, change)));
  }

  /** What each starting bottle has left by its pours alone, if its level was never read again. */
  get expectedLevels() {
    const isRead = ({ kind, path }) =>
      kind.list === 'bottles' && /levelPct|volumeMl|owned/.test(path);
    const pours = this.changes.filter(
      ({ kind, id }) => kind.list === 'pours' && id !== START.pours[0].id,
    );
    return visibleJournal(START)
      .bottles.filter(
        ({ id }) =>
          !this.excused.has(`bottle:${id}`) &&
          !this.changes.some((one) => one.id === id && isRead(one)),
      )
      .map((bottle) => {
        const occasions = pours
          .filter(
            ({ id, record }) => record.bottleId === bottle.id && !this.excused.has(`pour:${id}`),
          )
          .map(({ id, record }) => record.flightId ?? id);
        return { id: bottle.id, ml: Math.max(0, mlLeft(bottle) - 40 * new Set(occasions).size) };
      });
  }
}

async function run(script) {
  // New ids are drawn from it.
  Math.random = seeded(1);
  const home = new Household(script);
  const { devices } = home;
  for (const [at, step] of script.steps.entries()) await home.take(step, at + 1);

  const [first, ...others] = devices;
  for (const other of others) await home.restore(first, await home.backUp(other));
  for (const other of others) await home.restore(other, await home.backUp(first));
  // What one device has erased, a second may hold and a third revive, so that takes another turn.
  // Save erases a draft.
  const mayHaveRevived =
    script.steps.some(({ deed }) => deed === 'empty') ||
    first.shown.unfinishedNotes.some(({ id }) => home.excused.has(`draft:${id}`));
  if (devices.length > 2 && mayHaveRevived) await exchange(...devices);

  for (const device of devices) {
    expect(recordsShown(device)).toEqual(recordsShown(first));
    expect([invalidRecords(device), unreachable(device)]).toEqual([[], []]);
  }
  expect(lostChanges(first.journal, home.standingChanges)).toEqual([]);
  expect(
    roundsOf(first, false).filter(
      ({ id }) => home.revealedIds.has(id) && !home.excused.has(`flight:${id}`),
    ),
  ).toEqual([]);
  for (const { id, ml } of script.startsFull ? home.expectedLevels : []) {
    const bottle = first.shown.bottles.find((one) => one.id === id);
    if (bottle) expect(mlLeft(bottle)).toBeCloseTo(ml);
  }
  expect(draftsOvertaken(first, home.changes)).toEqual([]);
}

const { random } = Math;

afterEach(() => {
  Math.random = random;
  jest.useRealTimers();
});

test(
  'journals that exchange backups end up alike, and lose no edit',
  async () => {
    fakeClock(0);
    await fc.assert(fc.asyncProperty(scripts, run), {
      seed: Number(process.env.MERGE_SEED ?? 11),
      numRuns: RUNS,
    });
  },
  RUNS * 1000,
);
