// Builders for records, shared by Jest, the browser tests and the benchmark.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { perRecord } from '../src/redux/common/memo.js';
import { FORMAT, textOf } from '../src/redux/device/storage/format.js';
import { changesBetween } from '../src/redux/device/storage/writes.js';
import { planFields } from '../src/redux/features/flights/flight.js';
import { emptyJournal, journalPatched, KINDS } from '../src/redux/records/journal/journal.js';
import { journalReducer } from '../src/redux/records/journal/reducer.js';
import { visibleJournal } from '../src/redux/records/journal/visible.js';
import { linkTo } from '../src/redux/records/kinds/bottleLink.js';
import { bottlesDeleted } from '../src/redux/records/kinds/bottles.js';
import { flights } from '../src/redux/records/kinds/flights.js';

const STAMP = '2025-03-01T18:00:00.000Z';

let serial = 0;
const nextId = (prefix) => `${prefix}${String((serial += 1)).padStart(6, '0')}`;

export function aBottle(fields = {}) {
  const id = fields.id ?? nextId('b');
  const levelPct = fields.levelPct ?? (fields.status === 'sealed' ? 100 : 50);
  const status = fields.status ?? (levelPct ? 'open' : 'empty');
  return aRecord('bottles', {
    id,
    owned: true,
    peatLevel: 0,
    name: `Bottle ${id}`,
    abv: 46,
    levelPct,
    status,
    openedAt: status === 'sealed' ? null : '2025-03-01',
    ...fields,
  });
}

export const aTasting = (bottle, fields = {}) =>
  aRecord('tastings', { ...linkTo(bottle), date: '2025-06-14', rating: 85, ...fields });

/** The thirty real bottlings. */
export const realCellar = () =>
  parse(readFileSync('test/fixtures/cellar.csv'), { columns: true }).map((row, index) =>
    aBottle({
      ...row,
      id: `real${String(index).padStart(2, '0')}`,
      ageYears: row.ageYears ? Number(row.ageYears) : null,
      abv: Number(row.abv),
      peatLevel: Number(row.peatLevel),
      levelPct: Number(row.levelPct),
    }),
  );

/** A saved flight of the given bottles, in that order. */
export const aFlight = (pours, fields = {}) =>
  flights.create(
    {
      id: nextId('f'),
      name: 'Burns Night',
      ...planFields({ theme: 'peatLadder', size: pours.length, pours, ticked: [] }),
      ...fields,
    },
    STAMP,
  );

/** A record of any kind, by the name of its list. */
export const aRecord = (list, fields = {}) => ({
  ...KINDS.find((kind) => kind.list === list).create({ id: nextId(list[0]) }, STAMP),
  ...fields,
});

/** A journal whose owner has passed the age gate, with its lists in order. */
export function journalOf({ settings, ...lists } = {}) {
  const empty = emptyJournal();
  const patch = { put: lists, settings: { ...empty.settings, ageConfirmed: true, ...settings } };
  return journalReducer(empty, journalPatched(patch));
}

/** The stored entries of such a journal. */
export function entriesOf(records) {
  const changes = [...changesBetween(emptyJournal(), journalOf(records))];
  return {
    format: String(FORMAT),
    ...Object.fromEntries(changes.map(([key, value]) => [key, textOf(value)])),
  };
}

/** A journal's lists as its screens see them, with its settings. */
export const shown = perRecord((journal) => {
  const { deletedBottles, ...lists } = visibleJournal(journal);
  return lists;
});

/** The journal without what tells that it was edited, to compare it with an earlier one after an Undo. */
export const withoutStamps = (value) =>
  JSON.parse(JSON.stringify(value), (key, part) =>
    ['stamps', 'updatedAt', 'deletions'].includes(key) ? undefined : part,
  );

export const after = (journal, ...actions) => actions.reduce(journalReducer, journal);

/** `keepTastings` also decides over its pairings. */
export const bottleDeleted = ({ bottle, keepTastings }) =>
  bottlesDeleted(bottle.id, { withLinked: !keepTastings });
