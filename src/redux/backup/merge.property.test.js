import * as fc from 'fast-check';
import { everyKind } from '../../../test/backups.js';
import { journalOf } from '../../../test/records.js';
import { bottleDeleted } from '../bottles/kind.js';
import { linkTo } from '../bottles/link.js';
import { journalPatched, journalReducer, KINDS } from '../journal.js';
import { undone } from '../undo.js';
import { journalText, readJournalText } from './journalFile.js';
import { merge } from './merge.js';

const START = journalOf(everyKind());

const steps = fc.array(
  fc.record({
    side: fc.constantFrom(0, 1),
    deed: fc.constantFrom('add', 'edit', 'edit', 'delete'),
    kind: fc.constantFrom(...KINDS.map(({ list }) => list)),
    pick: fc.nat(),
  }),
  { maxLength: 40, size: 'max' },
);

/** Each addition and edit leaves its number in the record's `mark`, a field that shapes let through. */
function actionFor({ deed, kind: list, pick }, mark, journal) {
  const kind = KINDS.find((one) => one.list === list);
  const among = (records) => records[pick % records.length];
  const record = among(journal[list]);
  if (deed === 'add' || !record) {
    const bottle = among(journal.bottles);
    return kind.added({
      id: `new${mark}`,
      mark,
      ...('pourId' in kind.defaults && bottle && linkTo(bottle)),
      ...(list === 'tastings' && { flightId: among(journal.flights)?.id ?? null }),
      ...(list === 'terms' && { term: `term ${mark}` }),
      ...(list === 'guesses' && { flightId: `round ${mark}` }),
    });
  }
  if (deed === 'edit') return kind.edited(record.id, { mark });
  return list === 'bottles'
    ? bottleDeleted({ bottle: record, keepTastings: pick % 3 > 0 })
    : kind.deleted(record.id);
}

async function restored(journal, other) {
  const backup = await readJournalText(await journalText(other, {}));
  expect(backup.damaged).toBe(0);
  return journalReducer(journal, journalPatched((await merge(journal, {}, backup)).patch));
}

/** What the user wrote, and what each record is tied to. */
const essence = (journal) =>
  KINDS.map(({ list }) =>
    journal[list].map(({ id, mark, bottleId, flightId }) => ({ id, mark, bottleId, flightId })),
  );

afterEach(() => jest.useRealTimers());

test('two copies that are edited apart and restored into each other lose no newer edit', async () => {
  jest.useFakeTimers({ now: new Date(2026, 0, 1) });
  const property = fc.asyncProperty(steps, async (script) => {
    const copies = [START, START];
    script.forEach((step, at) => {
      jest.advanceTimersByTime(1000);
      const journal = copies[step.side];
      copies[step.side] = journalReducer(journal, actionFor(step, at + 1, journal));
    });

    const results = [await restored(copies[0], copies[1]), await restored(copies[1], copies[0])];
    for (const [side, result] of results.entries()) {
      for (const { list, isValid } of KINDS) {
        const latest = new Map();
        for (const { id, mark = 0 } of copies.flatMap((copy) => copy[list])) {
          latest.set(id, Math.max(mark, latest.get(id) ?? 0));
        }
        expect(new Map(result[list].map(({ id, mark = 0 }) => [id, mark]))).toEqual(latest);
        expect(result[list].length).toBe(latest.size);
        expect(result[list].every(isValid)).toBe(true);
      }
      const has = (list, id) => result[list].some((record) => record.id === id);
      for (const { bottleId, pourId } of [...result.tastings, ...result.pairings]) {
        expect(bottleId).toBe(has('bottles', pourId) ? pourId : null);
      }
      for (const { flightId } of result.tastings) {
        expect(flightId === null || has('flights', flightId)).toBe(true);
      }
      expect(await restored(result, copies[1 - side])).toBe(result);
      expect(journalReducer(result, undone(copies[side], result, result))).toEqual(copies[side]);
    }
    expect(essence(results[0])).toEqual(essence(results[1]));
  });
  await fc.assert(property, { seed: 11, numRuns: 150 });
});
