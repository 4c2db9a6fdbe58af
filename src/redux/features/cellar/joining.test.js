import { Device, exchange, fakeClock } from '../../../../test/device.js';
import { recordsShown } from '../../../../test/mergeModel.js';
import {
  aBottle,
  aFlight,
  aTasting,
  bottleDeleted,
  journalOf,
  withoutStamps,
} from '../../../../test/records.js';
import { findRecord } from '../../common/collections.js';
import { bottleEdited, levelSet } from '../../records/kinds/bottles.js';
import { flightAdded } from '../../records/kinds/flights.js';
import { selectEveryBottle } from '../../records/selectors/bottles.js';
import { planOf } from '../flights/flight.js';
import { dramJoined, joinableWith } from './joining.js';

const aDram = (fields) => aBottle({ owned: false, status: 'sealed', abv: null, ...fields });

beforeEach(() => fakeClock(new Date(2026, 0, 1)));
afterEach(() => jest.useRealTimers());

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
    phone.dispatch(dramJoined(dram, phone.shown.bottles[0]));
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

  function afterJoin(start = journal) {
    const device = new Device(start);
    device.dispatch(dramJoined(dram, kept));
    return device;
  }

  test.each([
    [true, 2],
    [false, 1],
  ])(
    'is deleted elsewhere, keeping notes: %s, and the bottle loses nothing',
    async (keepTastings, notes) => {
      const [phone, tablet] = [afterJoin(), new Device(journal)];
      phone.pour(phone.shown.bottles[0], 70);
      jest.setSystemTime(Date.now() + 1000);
      tablet.dispatch(bottleDeleted({ bottle: dram, keepTastings }));
      await exchange(phone, tablet);
      const { bottles, tastings } = phone.shown;
      expect(bottles).toMatchObject([{ name: 'Oban 14', region: 'Highlands', levelPct: 40 }]);
      expect(tastings.map(({ bottleId }) => bottleId)).toEqual(Array(notes).fill(kept.id));
    },
  );

  test('leaves the level that another device set before the join', async () => {
    const tablet = new Device(journal);
    tablet.dispatch(levelSet(kept.id, 20));
    jest.setSystemTime(Date.now() + 1000);
    const phone = afterJoin();
    await exchange(phone, tablet);
    expect(phone.shown.bottles).toMatchObject([{ owned: true, status: 'open', levelPct: 20 }]);
  });

  /** The tablet edits one of the two. Knowing nothing of that, the phone edits the dram and joins. */
  async function joinedAfter(editedId, fields) {
    const [phone, tablet] = [new Device(journal), new Device(journal)];
    tablet.dispatch(bottleEdited(editedId, fields));
    jest.setSystemTime(Date.now() + 1000);
    phone.dispatch(bottleEdited(id, { name: 'Obann', abv: 41, price: 9, cameFrom: 'Anna' }));
    phone.dispatch(dramJoined(findRecord(phone.shown.bottles, id), kept));
    await exchange(phone, tablet);
    expect(recordsShown(tablet)).toEqual(recordsShown(phone));
    return phone.shown.bottles;
  }

  test('leaves whatever another device had edited in the bottle', async () => {
    const edits = { name: 'Oban 14 Years', abv: 46, price: 70, cameFrom: 'Ben' };
    expect(await joinedAfter(kept.id, edits)).toMatchObject([edits]);
  });

  test('brings along a detail that another device had given it, if the bottle lacks that', async () => {
    const edits = { photoName: 'bar.jpg', favorite: true, peatLevel: 3, location: 'The bar' };
    expect(await joinedAfter(id, edits)).toMatchObject([
      { photoName: 'bar.jpg', favorite: true, peatLevel: 0, location: null, price: null },
    ]);
  });

  test('passes on an edit that another device makes after the join', async () => {
    const [phone, tablet] = [afterJoin(), new Device(journal)];
    jest.setSystemTime(Date.now() + 1000);
    tablet.dispatch(bottleEdited(id, { abv: 44 }));
    await exchange(phone, tablet);
    expect(phone.shown.bottles).toMatchObject([{ name: 'Oban 14', abv: 44 }]);
  });

  test('gives way again when the dram that it was joined to is joined to a third', () => {
    const middle = aDram({ id: 'n', name: 'Oban' });
    const device = new Device(journalOf({ bottles: [dram, middle, kept] }));
    const shown = (one) => findRecord(device.shown.bottles, one.id);
    device.dispatch(dramJoined(dram, middle));
    device.dispatch(dramJoined(shown(middle), kept));
    expect(device.shown.bottles).toMatchObject([{ name: 'Oban 14', abv: 43, region: 'Highlands' }]);
  });

  test('leaves its photo in Recently deleted if the bottle has one', () => {
    const both = [dram, kept].map((one) => ({ ...one, photoName: `${one.id}.jpg` }));
    const device = new Device(journalOf({ bottles: both }));
    device.dispatch(dramJoined(...both));
    expect(device.recentlyDeleted).toMatchObject([{ photoName: `${id}.jpg` }]);
    device.bringBack(device.recentlyDeleted[0]);
    expect(device.shown.bottles).toMatchObject([{ name: 'Oban 14', photoName: `${id}.jpg` }]);
    expect(device.recentlyDeleted).toMatchObject([{ photoName: 'm.jpg' }]);
  });

  test('stays one whisky when the bottle is deleted and erased, and its notes are kept', () => {
    const device = afterJoin({ ...journal, tastings: [tastings[0]] });
    const names = () => [
      ...selectEveryBottle(device.state).map(({ name }) => name),
      device.shown.tastings[0].bottleNameSnapshot,
    ];
    device.dispatch(bottleDeleted({ bottle: device.shown.bottles[0], keepTastings: true }));
    expect(names()).toEqual(['Oban 14', 'Oban 14']);
    device.emptyRecentlyDeleted();
    expect(names()).toEqual(['Oban 14', 'Oban 14']);
  });

  test('is one row of Recently deleted, as the bottle that was kept', () => {
    const device = afterJoin();
    device.dispatch(bottleDeleted({ bottle: device.shown.bottles[0], keepTastings: false }));
    expect(device.recentlyDeleted).toMatchObject([
      { title: 'Oban 14', noun: 'bottle', detail: 'With 2 tastings' },
    ]);
    device.bringBack(device.recentlyDeleted[0]);
    expect(device.shown).toMatchObject({ bottles: [{ name: 'Oban 14' }], tastings: [{}, {}] });
  });

  test('is one with a dram that another device joined to it', async () => {
    const other = { ...kept, owned: false };
    const [phone, tablet] = [1, 2].map(
      () => new Device(journalOf({ bottles: [dram, other], tastings })),
    );
    phone.dispatch(dramJoined(dram, other));
    tablet.dispatch(dramJoined(other, dram));
    await exchange(phone, tablet);
    expect(phone.shown.bottles).toHaveLength(1);
    expect(tablet.shown.bottles).toMatchObject([{ id: phone.shown.bottles[0].id }]);
    phone.dispatch(bottleDeleted({ bottle: phone.shown.bottles[0], keepTastings: false }));
    expect(phone.recentlyDeleted.filter(({ version }) => !version)).toMatchObject([
      { detail: 'With 2 tastings' },
    ]);
  });

  test('is its own again after Undo', () => {
    const device = new Device(journal);
    device.pour(kept, 70);
    const before = withoutStamps(device.shown);
    device.dispatch(dramJoined(dram, device.shown.bottles[0]))();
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

test('two pours that another device has joined are one, in the place of the first', async () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => aDram({ id, name: id, abv: 46 }));
  const start = journalOf({ bottles: [a, b, c] });
  const [phone, tablet] = [new Device(start), new Device(start)];
  phone.dispatch(flightAdded({ ...aFlight([c, b, a]), handPicked: ['a', 'c'] }));
  tablet.dispatch(dramJoined(c, a));
  await exchange(phone, tablet);

  for (const { shown } of [phone, tablet]) {
    const [flight] = shown.flights;
    expect(flight).toMatchObject({ bottleIds: ['a', 'b'], handPicked: ['a'] });
    expect(planOf(flight).pours).toMatchObject([{ id: 'a', name: 'a' }, { id: 'b' }]);
  }
});
