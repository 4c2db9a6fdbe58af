import { Device, exchange } from '../../../../test/device.js';
import { aBottle, journalOf } from '../../../../test/records.js';
import { today } from '../../common/dates.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { planBatch } from './batch.js';

const bottles = [
  aBottle({ name: 'A', status: 'sealed', keepSealed: true }),
  aBottle({ name: 'B', levelPct: 50 }),
  aBottle({ name: 'C', levelPct: 0, openedAt: null }),
];
const stockOf = ({ shown }) =>
  shown.bottles.map(({ status, levelPct, openedAt, keepSealed }) => [
    status,
    levelPct,
    openedAt,
    keepSealed,
  ]);
const setAll = (device, field, value) =>
  device.dispatch(planBatch(device.shown.bottles, field, value).action);

test.each([
  [
    'sealed',
    [
      ['sealed', 100, null, true],
      ['sealed', 100, null, false],
      ['sealed', 100, null, false],
    ],
  ],
  [
    'open',
    [
      ['open', 100, today(), false],
      ['open', 40, '2025-03-01', false],
      ['open', 100, null, false],
    ],
  ],
  [
    'empty',
    [
      ['empty', 0, null, false],
      ['empty', 0, '2025-03-01', false],
      ['empty', 0, null, false],
    ],
  ],
])(
  'the status %s brings its level and day, and Undo restores what pours had left',
  (status, stock) => {
    const device = new Device(journalOf({ bottles }));
    device.pour(bottles[1], 70);
    const before = stockOf(device);
    const undo = setAll(device, 'status', status);
    expect(stockOf(device)).toEqual(stock);
    undo();
    expect(stockOf(device)).toEqual(before);
  },
);

test('a batch touches only its field, so another device’s edits and pours stand', async () => {
  const [phone, tablet] = [1, 2].map(() => new Device(journalOf({ bottles })));
  tablet.dispatch(bottleEdited(bottles[1].id, { region: 'Islay' }));
  tablet.pour(bottles[1], 70);
  setAll(phone, 'location', 'Attic');
  await exchange(phone, tablet);
  expect(tablet.shown.bottles[1]).toMatchObject({
    location: 'Attic',
    region: 'Islay',
    levelPct: 40,
  });
});
