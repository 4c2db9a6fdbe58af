// Journals and backup files for Jest, the browser tests and the benchmark.
import { thumbOf } from '../src/redux/features/backup/entries.js';
import { journalText } from '../src/redux/features/backup/journalFile.js';
import { RECORD_KINDS } from '../src/redux/records/journal/journal.js';
import { linkTo } from '../src/redux/records/kinds/bottleLink.js';
import { seatId } from '../src/redux/records/kinds/scores.js';
import { aBottle, aFlight, aRecord, aTasting, journalOf } from './records.js';
import { withRound } from './rounds.js';
import { zipOf } from './zip.js';

const withPhoto = (record, photoName) =>
  JSON.parse(JSON.stringify(record), (key, value) => (key === 'photoName' ? photoName : value));

/** The flights and guesses of one blind round that is revealed, and one that is not. */
function blindRounds(bottles) {
  const setUp = {
    name: 'Blind',
    people: 2,
    pourMl: 20,
    guesses: { A: { guessBottleId: bottles[0].id } },
  };
  const first = withRound(journalOf({ bottles }), bottles, {
    ...setUp,
    id: 'revealed',
    stage: 'revealed',
  });
  const { flights, guesses } = withRound(first, bottles, {
    ...setUp,
    id: 'running',
    stage: 'pouring',
  });
  // As if played when the other records were made, and not on the day of the test.
  const [{ updatedAt }] = bottles;
  const backdated = ({ stamps, ...record }) => ({ ...record, updatedAt });
  return {
    flights: flights.map((flight) => ({ ...backdated(flight), createdAt: updatedAt })),
    guesses: guesses.map(backdated),
  };
}

/** Records of every kind, tied together. Each kind that can have a photo has one. */
export function everyKind() {
  const ardbeg = aBottle({ name: 'Ardbeg Uigeadail', notes: 'Line one\n"two", \\ 余市 🥃\u2028' });
  const oban = aBottle({ name: 'Oban 14', levelPct: 33.25 });
  const talisker = aBottle({ name: 'Talisker Storm' });
  const people = ['Guest 1', 'Guest 2'].map((name) => aRecord('people', { name }));
  const flight = aFlight([ardbeg, oban], { guestIds: people.map(({ id }) => id), people: 3 });
  const seated = (list, seat, fields) => aRecord(list, { id: seatId(seat), ...seat, ...fields });
  const personId = people[0].id;
  const rounds = blindRounds([ardbeg, oban]);
  const lists = {
    bottles: [ardbeg, oban, talisker],
    flights: [flight, ...rounds.flights],
    guesses: rounds.guesses,
    tastings: [aTasting(ardbeg, { nose: '=tar, smoke', flightId: flight.id }), aTasting(oban)],
    pairings: [aRecord('pairings', { ...linkTo(oban), subject: 'Stilton', rating: 4 })],
    unfinishedNotes: [aRecord('unfinishedNotes', linkTo(oban))],
    pours: [aRecord('pours', { bottleId: talisker.id, day: '2025-03-01' })],
    people,
    scores: [seated('scores', { flightId: flight.id, personId, pour: oban.id }, { rating: 87.5 })],
    guestGuesses: [
      seated(
        'guestGuesses',
        { flightId: 'running', personId, pour: 'A' },
        { guessRegion: 'Islay' },
      ),
    ],
    terms: [aRecord('terms', { term: 'Wet dog' })],
    wishes: [aRecord('wishes', { name: 'Brora 30' })],
  };
  for (const { list, photoOf } of RECORD_KINDS) {
    lists[list] ??= [aRecord(list)];
    if (photoOf) lists[list][0] = withPhoto(lists[list][0], `${list}.jpg`);
  }
  return { ...lists, settings: { volumeUnit: 'oz', lowLevelPct: 35 } };
}

/** Splits off the unfinished forms, which a launch would offer before anything else. */
export const withoutForms = ({ unfinishedBottles, unfinishedNotes, ...others }) => [
  others,
  { unfinishedBottles, unfinishedNotes },
];

/** A backup's files. `photos` has each one's `{full, thumb}` bytes by its name. */
export async function backupFiles(records, { photos = {}, damaged = {} } = {}) {
  return [
    { name: 'journal.json', content: await journalText(journalOf(records), damaged) },
    ...Object.entries(photos).flatMap(([name, { full, thumb }]) => [
      { name, content: full },
      ...(thumb ? [{ name: thumbOf(name), content: thumb }] : []),
    ]),
  ];
}

export const backupOf = async (records, extras) => zipOf(await backupFiles(records, extras));

/** Backups as released versions made them in a browser. Every later version must restore them. */
export const RELEASED_BACKUP = 'test/fixtures/backup-0.2.0.zip';
export const RELEASED_BACKUP_WITH_GUEST = 'test/fixtures/backup-0.2.0-guests.zip';

/** A record of format 1 or 2 under today's names. A deleted bottle's id was kept in `pourId`. */
export const underTodaysNames = ({ pourId, backedUpRecords, ...record }) =>
  pourId ? { ...record, bottleId: pourId } : record;

/** What a backup holds of a journal. */
export const sharedPartOf = ({ versions, importedFiles, ...shared }) => shared;
