import { Device } from '../../../../test/device.js';
import { aBottle, journalOf } from '../../../../test/records.js';
import { flightEdited } from '../../records/kinds/flights.js';
import { scoreChanged } from '../../records/kinds/scores.js';
import { dramJoined } from '../cellar/joining.js';
import { peopleJoined } from '../club/people.js';

const SHEET = `Date,Whisky,Member,Score
2025-02-07,Harbor malt,Me,88
2025-02-07,Harbor malt,Benn,70
2025-03-07,Jura 10,Ben,80`;
const oban = aBottle({ name: 'Oban 14' });
const named = (records, wanted) => records.find(({ name }) => name === wanted);

describe.each([
  ['guest', ({ people }) => peopleJoined(named(people, 'Benn'), named(people, 'Ben'))],
  ['dram', ({ bottles }) => dramJoined(named(bottles, 'Harbor malt'), oban)],
])('after a %s has been joined to another', (_, join) => {
  test.each([
    ['the same sheet', () => SHEET],
    ['an earlier export', (device) => device.exportCsv()],
  ])('%s adds nothing, and leaves a corrected score', async (__, textsOf) => {
    const device = new Device(journalOf({ bottles: [oban] }));
    await device.import(SHEET, { taster: 'Me' });
    const texts = await textsOf(device);
    device.dispatch(join(device.shown));
    const { flightId, personId, pour } = device.shown.scores.find(({ rating }) => rating === 70);
    device.dispatch(scoreChanged({ flightId, personId, pour }, 75));
    const { scores, people, flights } = device.shown;
    await device.import(texts, { taster: 'Me' });
    expect(device.shown).toMatchObject({ scores, people, flights });
  });
});

const ONE_EVENING = `Date,Whisky,Member,Score
2025-02-07,Harbor malt,Benn,70
2025-02-07,Jura 10,Ben,80`;

test('two names of one guest at an evening are one head once they are joined', async () => {
  const device = new Device();
  await device.import(ONE_EVENING, { taster: 'Me' });
  const [benn, ben] = ['Benn', 'Ben'].map((name) => named(device.shown.people, name));
  device.dispatch(peopleJoined(benn, ben));
  expect(device.shown.flights).toMatchObject([{ guestIds: [ben.id], people: 2 }]);
  device.dispatch(flightEdited(device.shown.flights[0].id, { people: 3 }));
  expect(device.shown.flights).toMatchObject([{ guestIds: [ben.id], people: 3 }]);
});

test('an evening lists a joined dram once, after scores and then a backup, and still grows', async () => {
  const phone = new Device(journalOf({ bottles: [oban] }));
  await phone.import(ONE_EVENING, { taster: 'Me' });
  const tablet = new Device(phone.journal);
  tablet.dispatch(dramJoined(named(tablet.shown.bottles, 'Harbor malt'), oban));
  await phone.import(await tablet.exportCsv());
  await phone.restore(await tablet.backUp());
  await phone.import(`${ONE_EVENING}\n2025-02-07,Arran 10,Ben,85`, { taster: 'Me' });

  const bottles = ['Oban 14', 'Jura 10', 'Arran 10'].map((one) => named(phone.shown.bottles, one));
  const [{ bottleIds, pourOrder }] = phone.shown.flights;
  expect(pourOrder.map((at) => bottleIds[at])).toEqual(bottles.map(({ id }) => id));
  expect(phone.shown.scores.map(({ rating }) => rating).sort()).toEqual([70, 80, 85]);
});
