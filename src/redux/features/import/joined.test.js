import { Device } from '../../../../test/device.js';
import { aBottle, journalOf } from '../../../../test/records.js';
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
