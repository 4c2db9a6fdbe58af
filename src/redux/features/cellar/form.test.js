import { aBottle, journalOf, shown } from '../../../../test/records.js';
import { today } from '../../common/dates.js';
import { journalReducer } from '../../records/journal/reducer.js';
import { levelSet } from '../../records/kinds/bottles.js';
import { pourAdded } from '../../records/kinds/pours.js';
import { STATUSES } from '../../whisky/label.js';
import { bottleToForm, changesIn, formToBottle } from './form.js';
import { openingDayPicked, statusTapped } from './stockForm.js';

const UNITS = { volumeUnit: 'ml', strengthUnit: 'abv' };

const formOf = (bottle, typed) => ({ ...bottleToForm(bottle, UNITS), ...typed });
const tapping = (form, taps) =>
  taps.reduce((current, status) => ({ ...current, ...statusTapped(current, status) }), form);

/** Every run of up to four taps on a status. */
const runsOf = (length) =>
  length === 0
    ? [[]]
    : [[], ...runsOf(length - 1).flatMap((run) => STATUSES.map((one) => [...run, one]))];
const SLIPS = runsOf(4);

describe.each([
  ['a stored level', aBottle({ levelPct: 45.7 }), {}, 45.7, '2025-03-01'],
  ['a typed level', aBottle(), { levelPct: '35', openedAt: '2024-05-06' }, 35, '2024-05-06'],
  ['no opening day', aBottle({ openedAt: null }), {}, 50, null],
  [
    'an empty one with no day',
    aBottle({ levelPct: 0, openedAt: null }),
    { levelPct: '20' },
    20,
    null,
  ],
  ['an empty bottle refilled', aBottle({ levelPct: 0 }), { levelPct: '20' }, 20, '2025-03-01'],
  [
    'a sealed bottle opened',
    aBottle({ status: 'sealed' }),
    { levelPct: '70', openedAt: '2024-05-06' },
    70,
    '2024-05-06',
  ],
])('with %s, after any slips', (_, bottle, typed, levelPct, openedAt) => {
  test.each([
    { status: 'open', levelPct, openedAt },
    { status: 'empty', levelPct: 0, openedAt },
    { status: 'sealed', levelPct: 100, openedAt: null },
  ])('a tap gives %j', (stock) => {
    for (const slips of SLIPS) {
      const form = tapping(formOf(bottle, typed), [...slips, stock.status]);
      expect(formToBottle(form, bottle, UNITS)).toMatchObject(stock);
    }
  });
});

test('a sealed bottle opens today, unless its day is said to be unknown', () => {
  const bottle = aBottle({ status: 'sealed' });
  const open = tapping(formOf(bottle), ['open']);
  expect(formToBottle(open, bottle, UNITS).openedAt).toBe(today());
  expect(formToBottle({ ...open, ...openingDayPicked(open, null) }, bottle, UNITS)).toMatchObject({
    status: 'open',
    openedAt: null,
  });
});

describe('an edit', () => {
  const bottle = aBottle({ levelPct: 45.7, openedAt: null, price: 39.9, volumeMl: 751.1669 });

  test('holds only what was changed', () => {
    expect(changesIn(formOf(bottle), bottle, UNITS)).toEqual({});
    expect(changesIn(formOf(bottle, { region: ' Islay ' }), bottle, UNITS)).toEqual({
      region: 'Islay',
    });
  });

  test('of the level holds the whole stock, and invents no opening day', () => {
    expect(changesIn(formOf(bottle, { levelPct: '30' }), bottle, UNITS)).toEqual({
      levelPct: 30,
      status: 'open',
      openedAt: null,
      keepSealed: false,
    });
  });
});

test('a kept bottle is no longer kept once it is opened', () => {
  const kept = aBottle({ status: 'sealed', keepSealed: true });
  const after = (action) =>
    shown(journalReducer(journalOf({ bottles: [kept] }), action)).bottles[0];
  expect(after(levelSet(kept.id, 100)).keepSealed).toBe(true);
  expect(after(levelSet(kept.id, 90)).keepSealed).toBe(false);
  expect(after(pourAdded({ bottleId: kept.id, ml: 30, day: '2024-03-04' })).keepSealed).toBe(false);
  expect(changesIn(tapping(formOf(kept), ['open']), kept, UNITS).keepSealed).toBe(false);
});
