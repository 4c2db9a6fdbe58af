import { Device } from '../../../../test/device.js';
import { aBottle, bottleDeleted, journalOf } from '../../../../test/records.js';
import { favoriteToggled } from '../../records/kinds/bottles.js';
import { isBackupDue, selectBackupStatus } from './status.js';

const BACKED_UP = '2026-03-01T12:00:00.000Z';
const SINCE = '2026-03-02T12:00:00.000Z';

const many = (length, fields) => Array.from({ length }, () => aBottle(fields));
const statusOf = (bottles, settings = { lastBackupAt: BACKED_UP, backedUpTo: BACKED_UP }) =>
  selectBackupStatus({ journal: journalOf({ bottles, settings }) });

afterEach(() => jest.useRealTimers());

test('counts each record that was added, edited or deleted once, however they offset each other', async () => {
  const bottles = many(10);
  const device = new Device(journalOf({ bottles }));
  const changes = () => selectBackupStatus(device.state).changes;
  await device.backUp();
  expect(changes()).toBe(0);

  for (const { id } of bottles.slice(0, 3)) device.dispatch(favoriteToggled(id));
  for (const bottle of bottles.slice(2, 6))
    device.dispatch(bottleDeleted({ bottle, keepTastings: true }));
  expect(changes()).toBe(6);

  // These are older than the backup, but not in it.
  const other = new Device(journalOf({ bottles: many(4) }));
  await device.restore(await other.backUp());
  await device.import(await new Device(journalOf({ bottles: many(2) })).exportCsv());
  device.emptyRecentlyDeleted();
  expect(changes()).toBe(12);
  await device.backUp();
  expect(changes()).toBe(0);
});

test('counts a change that is made while the clock is behind', async () => {
  jest.useFakeTimers({ now: new Date(SINCE), doNotFake: ['performance', 'setTimeout'] });
  const device = new Device(journalOf({ bottles: many(2) }));
  await device.backUp();
  jest.setSystemTime(new Date(BACKED_UP));
  device.dispatch(favoriteToggled(device.shown.bottles[0].id));
  expect(selectBackupStatus(device.state).changes).toBe(1);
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

test.each([
  [6, false],
  [7, true],
])('where the browser may erase the journal, after %i days a backup is due: %s', (days, due) => {
  const since = new Date(Date.now() - days * 24 * 3600 * 1000).toISOString();
  expect(isBackupDue({ changes: 1, since }, false)).toBe(due);
  expect([isBackupDue({ changes: 1, since }), isBackupDue({ changes: 0, since }, false)]).toEqual([
    false,
    false,
  ]);
});
