// What users can store beyond a plain bottle and note, through each thing that could lose it.
import { memoryDatabase, openOn } from '../../../../test/database.js';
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

test('all of it is there after a restart', async () => {
  const database = memoryDatabase();
  const journal = await fullJournal();
  const { settings, ...put } = journal;
  await (await openOn(database)).save(journalPatched({ put, settings }));
  expect((await openOn(database)).journal()).toEqual(journal);
});

test('all of it comes back from a backup on a fresh install', async () => {
  const journal = await fullJournal();
  const backup = await readJournalText(await journalText(journal, {}));
  const { patch } = await merge(journalOf(), backup);
  expect(after(journalOf(), journalPatched(patch))).toEqual(journal);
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
