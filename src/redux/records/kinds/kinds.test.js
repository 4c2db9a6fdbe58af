import { readdirSync } from 'node:fs';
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
import { linksOf } from '../../features/tastings/form.js';
import { selectNoteToOpen } from '../../features/tastings/opening.js';
import { journalPatched, KINDS } from '../journal/journal.js';
import { rollBack } from '../journal/undo.js';
import { selectLastTasted } from '../selectors/tastings.js';
import { linkTo } from './bottleLink.js';
import { bottleEdited } from './bottles.js';
import { flightDeleted } from './flights.js';
import { tastingAdded, tastingEdited } from './tastings.js';

const isValid = (list, record) => KINDS.find((kind) => kind.list === list).isValid(record);

test('every file that defines a kind is in the list, under a prefix of its own', () => {
  const defined = readdirSync(__dirname)
    .filter((file) => !/^index|test/.test(file))
    .flatMap((file) => Object.values(require(`./${file}`)))
    .flatMap((value) => value.prefix ?? []);
  expect(KINDS.map(({ prefix }) => prefix).sort()).toEqual([...new Set(defined)].sort());
  expect(defined).toHaveLength(KINDS.length);
});

test.each(KINDS.map(({ list }) => list))('the shape of %s checks every field', (list) => {
  const record = aRecord(list);
  expect(isValid(list, record)).toBe(true);
  const unchecked = Object.keys(record).filter((field) =>
    [undefined, { odd: true }].some((value) => isValid(list, { ...record, [field]: value })),
  );
  expect(unchecked).toEqual([]);
});

const oban = aBottle({ name: 'Obn' });
const jura = aBottle({ name: 'Jura' });

test.each([
  ['bottles', aBottle({ abv: 92 })],
  ['bottles', aBottle({ levelPct: 100.5 })],
  ['bottles', aBottle({ openedAt: '2024-13-01' })],
  ['bottles', aBottle({ name: 'x'.repeat(241) })],
  ['tastings', aTasting(oban, { rating: 86.5 })],
  ['flights', aFlight([oban, jura], { pourOrder: [0, 2] })],
  ['flights', aFlight([oban, { ...jura, abv: 92 }])],
  ['flights', aFlight([oban, jura], { bottleSnapshots: [] })],
])('damaged record %# of %s fails its shape', (list, record) => {
  expect(isValid(list, record)).toBe(false);
});

describe('links', () => {
  const flight = aFlight([oban, jura]);
  const tasting = aTasting(oban, { flightId: flight.id });
  const edit = aRecord('unfinishedNotes', { id: tasting.id, ...linkTo(oban) });
  const note = aRecord('unfinishedNotes', linkTo(oban));
  const journal = journalOf({
    bottles: [oban, jura],
    tastings: [tasting],
    flights: [flight],
    pairings: [aRecord('pairings', linkTo(oban))],
    unfinishedNotes: [edit, note],
  });
  const renamed = bottleEdited(oban.id, { name: 'Oban' });

  test('what outlives a bottle shows its last name, and is stored as it was', () => {
    const next = after(journal, renamed, bottleDeleted({ bottle: oban, keepTastings: true }));
    const link = { bottleId: oban.id, bottleNameSnapshot: 'Oban' };
    expect(shown(next).tastings).toEqual([{ ...tasting, ...link }]);
    expect(shown(next)).toMatchObject({ pairings: [link], unfinishedNotes: [link, link] });
    expect(shown(next).flights[0].bottleSnapshots.map(({ name }) => name)).toEqual([
      'Oban',
      'Jura',
    ]);
    for (const list of ['tastings', 'pairings', 'flights']) expect(next[list]).toBe(journal[list]);
  });

  test('tastings that go with their bottle take their unfinished edits along, but no new note', () => {
    expect(
      shown(after(journal, bottleDeleted({ bottle: oban, keepTastings: false }))),
    ).toMatchObject({
      tastings: [],
      pairings: [],
      unfinishedNotes: [{ id: note.id }],
    });
  });

  test('a deleted flight’s tastings stay, and open as notes of no flight', () => {
    const next = after(journal, flightDeleted(flight.id));
    expect(shown(next).tastings).toEqual([tasting]);
    expect(selectNoteToOpen({ journal: next }, linksOf(tasting)).links.flightId).toBeNull();
  });
});

test('the newest tasting counts as the last', () => {
  const tastings = ['2024-01-01', '2026-01-01', '2025-01-01'].map((date) =>
    aTasting(oban, { date }),
  );
  expect(selectLastTasted({ journal: journalOf({ tastings }) }).get(oban.id)).toBe('2026-01-01');
});

describe('Undo of an import or a restore', () => {
  const [kept, dropped] = [aTasting(oban), aTasting(oban)];
  const before = journalOf({ bottles: [oban], tastings: [kept, dropped] });
  const changed = after(
    before,
    journalPatched({
      put: { bottles: [jura], tastings: [{ ...kept, rating: 10 }, aTasting(jura)] },
      remove: { tastings: [dropped.id] },
      settings: { ...before.settings, volumeUnit: 'oz' },
    }),
  );
  const undo = (current) => after(current, rollBack(before, changed, current));

  test('brings back the journal as it was', () => expect(undo(changed)).toEqual(before));

  test('leaves what was edited since', () => {
    const since = after(
      changed,
      tastingEdited(kept.id, { rating: 99 }),
      bottleEdited(jura.id, { favorite: true }),
    );
    expect(undo(since)).toMatchObject({
      bottles: [{ id: jura.id }, oban],
      tastings: [dropped, { rating: 99 }],
    });
  });

  test('leaves a new bottle that has been tasted since', () => {
    expect(undo(after(changed, tastingAdded(aTasting(jura)))).bottles).toEqual([jura, oban]);
  });
});
