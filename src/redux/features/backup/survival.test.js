// What users can store beyond a plain bottle and note, through each thing that could lose it.
import { memoryDatabase, openOn } from '../../../../test/database.js';
import { Device, exchange, fakeClock } from '../../../../test/device.js';
import formatTwo from '../../../../test/fixtures/format-2.json';
import {
  aBottle,
  aFlight,
  after,
  aRecord,
  aTasting,
  bottleDeleted,
  journalOf,
  shown,
} from '../../../../test/records.js';
import { withRound } from '../../../../test/rounds.js';
import { journalPatched } from '../../records/journal/journal.js';
import { bottlesDeleted, favoriteToggled } from '../../records/kinds/bottles.js';
import { flightEdited } from '../../records/kinds/flights.js';
import { pourAdded } from '../../records/kinds/pours.js';
import { unfinishedBottleKept } from '../../records/kinds/unfinishedBottles.js';
import { selectBottleFormStart } from '../cellar/formStart.js';
import { newNoteLinks } from '../tastings/form.js';
import { tastingRemoved } from '../tastings/moving.js';
import { journalText, readJournalText } from './journalFile.js';
import { merge } from './merge.js';

// With ids of their own, since generated ones could be the fixture's.
const own = aBottle({
  id: 'own',
  name: 'Linkwood',
  status: 'sealed',
  keepSealed: true,
  bottler: 'Cadenhead',
  vintage: '09.2008',
  price: 72.5,
  currency: 'EUR',
  boughtOn: '2024-03-04',
  location: 'Attic',
});
const guest = aBottle({ id: 'guest', name: 'Rab’s Ledaig', owned: false });
const comparison = aFlight([own, guest], { id: 'comparison', kind: 'comparative', theme: null });
const tasting = aTasting(guest, {
  id: 'tasting',
  flightId: comparison.id,
  comment: 'Again!',
  place: 'The Pot Still',
  waterMeasure: 'drops',
  blind: true,
  photoName: 'glass.jpg',
});
const wish = aRecord('wishes', { id: 'wish', name: guest.name, sourceId: guest.id });
const [edit, copy] = [{ id: guest.id }, { id: 'copy', copyOf: guest.id }].map((purpose) =>
  aRecord('unfinishedBottles', purpose),
);

/** The format 2 fixture, with these records, a solo round under way and other settings. */
async function fullJournal() {
  const app = await openOn(memoryDatabase(formatTwo));
  const put = {
    bottles: [own, guest],
    flights: [comparison],
    tastings: [tasting],
    wishes: [wish],
    unfinishedNotes: [
      aRecord('unfinishedNotes', { id: 'note', newDram: true, bottleNameSnapshot: 'Oban' }),
    ],
    unfinishedBottles: [edit, copy],
  };
  const settings = { ...app.journal().settings, pourMl: 15, cellarSort: 'rating' };
  const journal = after(app.journal(), journalPatched({ put, settings }));
  return withRound(journal, [own, guest], { way: 'solo', notes: { A: { nose: 'tar' } } });
}

async function restarted(journal) {
  const database = memoryDatabase();
  const { settings, ...put } = journal;
  await (await openOn(database)).save(journalPatched({ put, settings }));
  return (await openOn(database)).journal();
}

async function restoredAfresh(journal) {
  const backup = await readJournalText(await journalText(journal, {}));
  const { patch } = await merge(journalOf(), backup);
  return after(journalOf(), journalPatched(patch));
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['a restart', restarted],
  ['a backup on a fresh install', restoredAfresh],
])('after %s', (_, through) => {
  test('all of it is there', async () => {
    const journal = await fullJournal();
    expect(await through(journal)).toEqual(journal);
  });

  test('a deleted bottle has its days', async () => {
    const bottle = aBottle({ openedAt: '2024-03-04' });
    const journal = after(
      journalOf({ bottles: [bottle], tastings: [aTasting(bottle)] }),
      pourAdded({ bottleId: bottle.id, day: '2025-06-07', ml: 700 }),
      bottlesDeleted(bottle.id),
    );
    const days = { opened: '2024-03-04', finished: '2025-06-07' };
    expect((await through(journal)).deletions).toMatchObject([{ days }]);
  });

  test('a second device learns who brought a bottle, what was typed, and what went unasked', async () => {
    fakeClock(new Date(2026, 0, 1));
    const dram = aBottle({ name: 'Brora 30', owned: false });
    const note = aTasting(dram);
    const start = journalOf({
      bottles: [own, guest, dram],
      tastings: [note],
      flights: [comparison],
    });
    const [phone, tablet] = [new Device(start), new Device(start)];
    tablet.save(newNoteLinks(dram), { rating: '91' });
    tablet.dispatch(favoriteToggled(own.id));
    jest.setSystemTime(Date.now() + 1000);

    const [first, second] = comparison.bottleSnapshots;
    const bottleSnapshots = [first, { ...second, broughtBy: 'Rab' }];
    phone.dispatch(flightEdited(comparison.id, { bottleSnapshots }));
    const { initial, purpose } = selectBottleFormStart(phone.state, { id: own.id });
    phone.dispatch(unfinishedBottleKept(own.id, purpose, { ...initial, location: '' }, initial));
    phone.dispatch(tastingRemoved(note, dram));
    await exchange(tablet, new Device(await through(phone.journal)));

    expect(tablet.shown.flights[0].bottleSnapshots[1].broughtBy).toBe('Rab');
    const { resumed } = selectBottleFormStart(tablet.state, { resumeId: own.id });
    expect(resumed).toMatchObject({ location: '', favorite: true });
    expect(tablet.shown.bottles).toContainEqual(dram);
    expect(tablet.shown.tastings).toMatchObject([{ bottleId: dram.id, rating: 91 }]);
  });
});

test('of all that refers to a deleted guest’s bottle, only an edit of it goes', async () => {
  const journal = await fullJournal();
  const left = shown(after(journal, bottleDeleted({ bottle: guest, keepTastings: true })));
  expect(left.tastings).toContainEqual(tasting);
  expect(left.flights).toContainEqual(comparison);
  expect(left.flights).toHaveLength(journal.flights.length);
  expect(left.wishes).toContainEqual(wish);
  expect(left.unfinishedNotes).toEqual(journal.unfinishedNotes);
  expect(left.unfinishedBottles).toContainEqual(copy);
  expect(left.unfinishedBottles).not.toContainEqual(edit);
});
