import { Device } from '../../../../test/device.js';
import { aBottle, journalOf } from '../../../../test/records.js';
import { unfinishedBottleKept } from '../../records/kinds/unfinishedBottles.js';
import { formSaved, selectBottleFormStart } from './formStart.js';

describe('an edit that is resumed after pours', () => {
  const bottle = aBottle({ name: 'Oban 14', levelPct: 50 });

  /** Leaves the form unfinished twice, with a pour after each, and then saves it. */
  function savedAfter(typed) {
    const device = new Device(journalOf({ bottles: [bottle] }));
    for (const params of [{ id: bottle.id }, { resumeId: bottle.id }]) {
      const { initial, purpose, resumed } = selectBottleFormStart(device.state, params);
      const form = resumed ?? { ...initial, ...typed };
      device.dispatch(unfinishedBottleKept(bottle.id, purpose, form, initial));
      device.pour(bottle, 70);
    }
    const { start, resumed } = selectBottleFormStart(device.state, { resumeId: bottle.id });
    device.dispatch(formSaved(resumed, start, device.journal.settings));
    return device.shown.bottles[0];
  }

  test('leaves the level alone', () => {
    expect(savedAfter({ notes: 'A gift' })).toMatchObject({ notes: 'A gift', levelPct: 30 });
  });

  test('sets a level that was typed', () => {
    expect(savedAfter({ levelPct: '75' })).toMatchObject({ levelPct: 75 });
  });
});

test.each([
  ['', null],
  ['Ben', 'Ben'],
])('a bought bottle from ‘%s’ is not from the guest who once brought it', (typed, cameFrom) => {
  const dram = aBottle({ name: 'Brora 30', owned: false, cameFrom: 'Anna' });
  const device = new Device(journalOf({ bottles: [dram] }));
  const { start, initial } = selectBottleFormStart(device.state);
  const form = { ...initial, name: 'Brora 30', abv: '54', cameFrom: typed };
  device.dispatch(formSaved(form, start, device.journal.settings, { dram }));
  expect(device.shown.bottles).toMatchObject([{ id: dram.id, owned: true, cameFrom }]);
});
