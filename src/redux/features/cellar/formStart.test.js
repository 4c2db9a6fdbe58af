import { Device } from '../../../../test/device.js';
import { aBottle, aRecord, journalOf } from '../../../../test/records.js';
import { toFormat3 } from '../../device/storage/migrations/format3.js';
import { DEFAULT_SETTINGS } from '../../records/journal/settings.js';
import { bottlesEdited } from '../../records/kinds/bottles.js';
import { unfinishedBottleKept } from '../../records/kinds/unfinishedBottles.js';
import { bottleToForm } from './form.js';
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

  test('is what Edit opens, too', () => {
    const device = new Device(journalOf({ bottles: [bottle] }));
    const open = () => selectBottleFormStart(device.state, { id: bottle.id });
    const { initial, purpose } = open();
    device.dispatch(
      unfinishedBottleKept(bottle.id, purpose, { ...initial, notes: 'A gift' }, initial),
    );
    device.pour(bottle, 70);
    expect(open().resumed).toMatchObject({ notes: 'A gift', levelPct: '40' });
  });

  test('sets a level that was typed', () => {
    expect(savedAfter({ levelPct: '75' })).toMatchObject({ levelPct: 75 });
  });
});

describe('an edit that 0.2.0 left unfinished', () => {
  const [BEFORE, TYPED, SINCE] = ['04', '05', '06'].map(
    (month) => `2025-${month}-01T00:00:00.000Z`,
  );
  const bottle = aBottle({ name: 'Oban 14', levelPct: 50, location: 'Hall' });
  const inFormat2 = (list, record, updatedAt) => toFormat3[list]({ ...record, updatedAt });

  function left(typed, today = inFormat2('bottles', bottle, BEFORE)) {
    const form = { ...bottleToForm(bottle, DEFAULT_SETTINGS), ...typed };
    const draft = aRecord('unfinishedBottles', { id: bottle.id, form });
    const unfinishedBottles = [inFormat2('unfinishedBottles', draft, TYPED)];
    return new Device(journalOf({ bottles: [today], unfinishedBottles }));
  }

  function savedOn(device) {
    const { start, resumed } = selectBottleFormStart(device.state, { resumeId: bottle.id });
    device.dispatch(formSaved(resumed, start, device.journal.settings));
    return device.shown.bottles[0];
  }

  test('keeps all that was typed, if the bottle is as it was', () => {
    const typed = { levelPct: '75', location: '', favorite: true };
    expect(savedOn(left(typed))).toMatchObject({ levelPct: 75, location: null, favorite: true });
  });

  test('leaves the pours and edits since', () => {
    const device = left({ notes: 'A gift' });
    device.pour(bottle, 70);
    const edits = { location: 'Attic', favorite: true, style: 'Single malt' };
    device.dispatch(bottlesEdited({ [bottle.id]: edits }));
    expect(savedOn(device)).toMatchObject({ ...edits, notes: 'A gift', levelPct: 40 });
  });

  test('leaves the level, star and details that 0.2.0 set since', () => {
    const edits = { levelPct: 20, favorite: true, region: 'Highlands' };
    const typed = { name: 'Oban', photoName: 'oban.jpg' };
    const device = left(typed, inFormat2('bottles', { ...bottle, ...edits }, SINCE));
    expect(savedOn(device)).toMatchObject({ ...edits, ...typed });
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
