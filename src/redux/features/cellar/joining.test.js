import { Device, exchange } from '../../../../test/device.js';
import { aBottle, aFlight, aTasting, journalOf, withoutStamps } from '../../../../test/records.js';
import { dramJoined, joinableWith } from './joining.js';

const aDram = (fields) => aBottle({ owned: false, status: 'sealed', abv: null, ...fields });

describe.each([
  ['lower', 'a'],
  ['higher', 'z'],
])('a dram with the %s id', (_, id) => {
  const dram = aDram({
    id,
    name: 'Obann fourteen',
    region: 'Highlands',
    abv: 40,
    notes: 'At the bar',
  });
  const kept = aBottle({ id: 'm', name: 'Oban 14', abv: 43, notes: 'A gift' });
  const tastings = [aTasting(dram), aTasting(kept)];
  const journal = journalOf({ bottles: [dram, kept], tastings });

  test('gives a bottle its notes and missing details, and leaves its name and level', async () => {
    const [phone, tablet] = [new Device(journal), new Device(journal)];
    phone.pour(kept, 70);
    phone.dispatch(dramJoined(phone.journal, dram, phone.shown.bottles[0]));
    await exchange(phone, tablet);
    const { bottles, tastings } = tablet.shown;
    expect(bottles).toMatchObject([
      {
        name: 'Oban 14',
        owned: true,
        abv: 43,
        region: 'Highlands',
        status: 'open',
        levelPct: 40,
        levelAt: null,
        notes: 'A gift\n\nAt the bar',
      },
    ]);
    expect(tastings.map(({ bottleId }) => bottleId)).toEqual([bottles[0].id, bottles[0].id]);
  });

  test('is its own again after Undo', () => {
    const device = new Device(journal);
    device.pour(kept, 70);
    const before = withoutStamps(device.shown);
    device.dispatch(dramJoined(device.journal, dram, device.shown.bottles[0]))();
    expect(withoutStamps(device.shown)).toEqual(before);
  });
});

test('drams are offered before bottles, and never one from the same flight', () => {
  const [bottle, dram, beside, other] = [
    aBottle({ name: 'A' }),
    ...['B', 'C', 'D'].map((name) => aDram({ name, abv: 46 })),
  ];
  const journal = journalOf({
    bottles: [bottle, dram, beside, other],
    flights: [aFlight([dram, beside])],
  });
  expect(joinableWith(journal, dram)).toEqual([other, bottle]);
});
