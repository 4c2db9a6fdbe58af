import { aBottle, journalOf } from '../../../test/records.js';
import { isBackupDue, selectBackupStatus } from './status.js';

const BACKED_UP = '2026-03-01T12:00:00.000Z';
const SINCE = '2026-03-02T12:00:00.000Z';

const many = (length, fields) => Array.from({ length }, () => aBottle(fields));
const statusOf = (bottles, settings = { lastBackupAt: BACKED_UP, backedUpRecords: 10 }) =>
  selectBackupStatus({ journal: journalOf({ bottles, settings }) });

afterEach(() => jest.useRealTimers());

test.each([
  ['nothing', 10, 0, 0],
  ['edits', 7, 3, 3],
  ['additions', 10, 4, 4],
  ['deletions', 8, 0, 2],
  ['edits and deletions', 5, 3, 5],
  ['rows that arrive with old stamps', 70, 1, 61],
])('counts %s', (_, older, later, changes) => {
  expect(statusOf([...many(older), ...many(later, { updatedAt: SINCE })]).changes).toBe(changes);
});

test.each([
  [49, '2026-03-31T11:59:00Z', false],
  [50, '2026-03-02T13:00:00Z', true],
  [1, '2026-03-31T12:00:00Z', true],
  [0, '2027-01-01T00:00:00Z', false],
])('with %i changes on %s, a backup is due: %s', (changes, now, due) => {
  jest.useFakeTimers({ now: new Date(now) });
  expect(isBackupDue(statusOf([...many(10), ...many(changes, { updatedAt: SINCE })]))).toBe(due);
});

test('without a backup, the 30 days run from the oldest record', () => {
  const status = statusOf(many(2, { updatedAt: SINCE }), {});
  jest.useFakeTimers({ now: new Date('2026-03-20') });
  expect([status.changes, isBackupDue(status)]).toEqual([2, false]);
  jest.setSystemTime(new Date('2026-04-02'));
  expect([isBackupDue(status), isBackupDue(statusOf([], {}))]).toEqual([true, false]);
});
