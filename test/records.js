// Builders for records, shared by Jest, the browser tests and the benchmark.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { blankBottle } from '../src/redux/bottles/form.js';
import { changesBetween } from '../src/redux/storage/changes.js';

let serial = 0;
const nextId = (prefix) => `${prefix}${String((serial += 1)).padStart(6, '0')}`;

export function aBottle(fields = {}) {
  const id = fields.id ?? nextId('b');
  const levelPct = fields.levelPct ?? (fields.status === 'sealed' ? 100 : 50);
  const status = fields.status ?? (levelPct ? 'open' : 'empty');
  return {
    ...blankBottle(id),
    name: `Bottle ${id}`,
    abv: 46,
    levelPct,
    status,
    openedAt: status === 'sealed' ? null : '2025-03-01',
    createdAt: '2025-03-01T18:00:00.000Z',
    updatedAt: '2025-03-01T18:00:00.000Z',
    ...fields,
  };
}

export const aTasting = (bottle, fields = {}) => ({
  id: nextId('t'),
  bottleId: bottle.id,
  bottleNameSnapshot: bottle.name,
  date: '2025-06-14',
  color: '',
  nose: '',
  palate: '',
  finish: '',
  wheel: Array(12).fill(0),
  glassware: null,
  waterMl: 0,
  rating: 85,
  flightId: null,
  ...fields,
});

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

/** The stored entries of a journal whose owner has passed the age gate. */
export function entriesOf({ settings, ...records } = {}) {
  const empty = { bottles: [], tastings: [], flights: [], unfinishedNotes: [] };
  return {
    format: '1',
    ...changesBetween(empty, {
      ...empty,
      ...records,
      settings: { ageConfirmed: true, volumeUnit: 'ml', lowLevelPct: 20, ...settings },
    }),
  };
}
