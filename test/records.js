// Builders for records, shared by Jest, the browser tests and the benchmark.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { linkTo } from '../src/redux/bottles/link.js';
import { planFields } from '../src/redux/flights/flight.js';
import { flights } from '../src/redux/flights/kind.js';
import { emptyJournal, journalPatched, journalReducer, KINDS } from '../src/redux/journal.js';
import { changesBetween } from '../src/redux/storage/changes.js';
import { FORMAT, textOf } from '../src/redux/storage/format.js';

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

export const after = (journal, ...actions) => actions.reduce(journalReducer, journal);
