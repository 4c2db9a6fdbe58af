import { execFileSync } from 'node:child_process';
import { isDay, stampAfter } from './dates.js';

// A process has one time zone, so each case runs in its own.
const SCRIPT = `
  import { mock } from 'node:test';
  import { bottles, levelSet } from './src/redux/records/kinds/bottles.js';
  import { formatDay, toDate, toDay, today } from './src/redux/common/dates.js';
  import { dayProblem } from './src/redux/common/input/fields.js';

  const [now, stored] = process.argv.slice(1);
  mock.timers.enable({ apis: ['Date'], now: new Date(now) });
  const sealed = bottles.create({ id: 'b' });
  console.log(JSON.stringify({
    today: today(),
    openedAt: bottles.editsFor(levelSet('b', 70), [sealed])[0][1].openedAt,
    shown: formatDay(stored),
    roundTrip: toDay(toDate(stored)),
    editable: !dayProblem(stored, stored),
  }));`;

test.each([
  ['UTC−11', 'Pacific/Pago_Pago', '2026-01-01T10:30Z', '2025-12-31', '2026-01-02', '2 Jan 2026'],
  ['UTC+14', 'Pacific/Kiritimati', '2026-01-01T10:30Z', '2026-01-02', '2025-12-31', '31 Dec 2025'],
  [
    'the night clocks go forward',
    'Europe/London',
    '2026-03-29T23:30Z',
    '2026-03-30',
    '2026-03-29',
    '29 Mar 2026',
  ],
  [
    'the night clocks go back',
    'America/New_York',
    '2026-11-02T04:30Z',
    '2026-11-01',
    '2026-11-01',
    '1 Nov 2026',
  ],
  [
    'a day with no midnight',
    'America/Santiago',
    '2026-09-06T04:00Z',
    '2026-09-06',
    '2026-09-06',
    '6 Sep 2026',
  ],
])('days are local and stable: %s', (_, TZ, now, today, stored, shown) => {
  const args = ['--no-warnings', '--input-type=module', '--eval', SCRIPT, now, stored];
  const output = execFileSync(process.execPath, args, { env: { ...process.env, TZ } });
  expect(JSON.parse(output)).toEqual({
    today,
    openedAt: today,
    shown,
    roundTrip: stored,
    editable: true,
  });
});

test('isDay knows the calendar without asking Date', () => {
  const pad = (number) => String(number).padStart(2, '0');
  const texts = [1900, 2000, 2023, 2024].flatMap((year) =>
    Array.from(
      { length: 14 * 33 },
      (_, at) => `${year}-${pad(at % 14)}-${pad(Math.floor(at / 14))}`,
    ),
  );
  const real = texts.filter((text) => new Date(text).toJSON()?.startsWith(text));
  expect(real).toHaveLength(365 + 366 + 365 + 366);
  expect(texts.filter(isDay)).toEqual(real);
});

test('a stamp never goes back, even if the clock does', () => {
  const [early, late] = ['2025-01-01T00:00:00.000Z', '2026-01-01T00:00:00.000Z'];
  expect(stampAfter(early, late)).toBe(late);
  expect(stampAfter(late, early)).toBe('2026-01-01T00:00:00.001Z');
});
