import { Device } from '../../../../test/device.js';
import { imported } from '../../../../test/importing.js';
import { aBottle, after, aRecord, aTasting, journalOf, shown } from '../../../../test/records.js';
import { changedFields } from '../../common/collections.js';
import { journalPatched } from '../../records/journal/journal.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { tastingEdited } from '../../records/kinds/tastings.js';

const fieldsOf = (changes) => changes.map(({ old, record }) => changedFields(old, record));
const shelf = (level, location = 'A', notes = 'gift') =>
  `Name,ABV,Level,Location,Notes\nOban 14,43,${level},${location},${notes}`;
const first = async (text) => (await imported(text)).journal;

describe('a row that has changed', () => {
  test('updates its bottle each time, unless the user declines', async () => {
    const second = await imported(shelf(60, 'B', 'a gift'), { journal: await first(shelf(80)) });
    expect(fieldsOf(second.updates)).toEqual([{ levelPct: 60, location: 'B', notes: 'a gift' }]);

    const { journal } = second;
    const third = await imported(shelf(0, 'B', 'a gift'), { journal });
    expect(third.journal.bottles).toMatchObject([{ levelPct: 0, status: 'empty', location: 'B' }]);
    const declined = await imported(shelf(0), { journal, answers: { changes: 'leave' } });
    expect([declined.updates.length, declined.journal]).toEqual([1, journal]);
  });

  test('changes nothing that it leaves open', async () => {
    const journal = await first('Name,ABV,Status,Level,Size,Price\nOban 14,43,open,80,1000,60');
    const again = await imported('Name,ABV,Status,Level,Size,Price\nOban 14,43,open,,,', {
      journal,
    });
    expect(again.journal).toBe(journal);
  });

  test('never undoes an edit or a pour, unless the user says so', async () => {
    const start = await first(shelf(80));
    const [{ id }] = start.bottles;
    const pour = aRecord('pours', { bottleId: id, ml: 70, updatedAt: '2099-01-01T00:00:00.000Z' });
    const edited = after(start, bottleEdited(id, { notes: 'mine' }));
    const journal = after(edited, journalPatched({ put: { pours: [pour] } }));

    const kept = await imported(shelf(75, 'B'), { journal });
    expect(fieldsOf(kept.conflicts)).toEqual([{ levelPct: 75, notes: 'mine\n\ngift' }]);
    expect(shown(kept.journal).bottles).toMatchObject([
      { levelPct: 70, location: 'B', notes: 'mine' },
    ]);

    const taken = await imported(shelf(75), { journal, answers: { conflicts: 'file' } });
    expect(shown(taken.journal).bottles[0].levelPct).toBe(75);
    expect(taken.journal.importedFiles[0].answers).toEqual([['holds', 'owned']]);
  });

  test('says so if its quantity has gone down', async () => {
    const journal = await first('Name,Qty\nOban 14,3');
    const fewer = await imported('Name,Qty\nOban 14,2', { journal });
    expect([fewer.journal, fewer.said]).toEqual([journal, expect.stringContaining('more bottles')]);
    expect((await imported('Name,Qty\nOban 14,4', { journal })).bottles).toHaveLength(1);
  });
});

test('a typed bottle gains what it lacks, keeps what it has, and its row is listed', async () => {
  const typed = aBottle({ name: 'Oban 14', abv: 43, levelPct: 40, notes: 'from the ferry' });
  const next = await imported('Name,ABV,Level,Location,Notes,Rating\nOban 14,43,80,A,gift,85', {
    journal: journalOf({ bottles: [typed] }),
  });
  expect(fieldsOf(next.updates)).toEqual([{ location: 'A', notes: 'from the ferry\n\ngift' }]);
  expect(fieldsOf(next.conflicts)).toEqual([{ levelPct: 80 }]);
  expect(next.journal).toMatchObject({ bottles: [{ levelPct: 40 }], tastings: [{ rating: 85 }] });
});

test('another file adds to a bottle’s notes, and replaces none', async () => {
  const other = 'Whisky,Strength,Notes\nOban 14,43,salty';
  const { journal } = await imported(other, { journal: await first(shelf(80)), name: 'other.csv' });
  expect(journal.bottles).toMatchObject([{ notes: 'gift\n\nsalty' }]);
});

test('another list’s row can be another bottle of the same whisky', async () => {
  const cabin = { journal: await first(shelf(80)), name: 'cabin.csv' };
  const text = 'Whisky,ABV,Left,Location\nOban 14,43,30,Cabin';
  expect((await imported(text, cabin)).asked.twins).toBe('same');
  const { journal } = await imported(text, { ...cabin, answers: { twins: 'new' } });
  expect(journal.bottles.map(({ levelPct }) => levelPct).sort()).toEqual([30, 80]);
  expect((await imported(text, { ...cabin, journal })).journal).toBe(journal);
});

test('a bottle bought on another day is another bottle', async () => {
  const list = (day) => `Name,ABV,Bought\nOban 14,43,${day}`;
  const typed = journalOf({
    bottles: [aBottle({ name: 'Oban 14', abv: 43, boughtOn: '2020-01-01' })],
  });
  for (const journal of [await first(list('2020-01-01')), typed]) {
    expect((await imported(list('2021-06-01'), { journal })).journal.bottles).toHaveLength(2);
    expect((await imported(list('1 Jan 2020'), { journal })).bottles).toEqual([]);
  }
});

describe('a note on a day that has one', () => {
  const log = (rating, words) => `Date,Name,Rating,Comment\n2025-06-14,Oban 14,${rating},${words}`;

  test.each([
    ['its rating', log(88, 'neat'), { rating: 88 }],
    ['its words', log(85, 'salty'), { comment: 'salty' }],
  ])('is the same one if the file has changed %s', async (_, text, change) => {
    const next = await imported(text, { journal: await first(log(85, 'neat')) });
    expect([next.tastings, fieldsOf(next.updates)]).toEqual([[], [change]]);
  });

  test('is another if both differ, or if it is from another file', async () => {
    const journal = await first(log(85, 'neat'));
    expect((await imported(log(88, 'watered'), { journal })).journal.tastings).toHaveLength(2);

    const other = 'Whisky,Day,Score,Comment\nOban 14,2025-06-14,85,watered';
    const both = (await imported(other, { journal, name: 'other.csv' })).journal;
    expect(both.tastings.map(({ comment }) => comment).sort()).toEqual(['neat', 'watered']);
    expect((await imported(other, { journal: both, name: 'other.csv' })).journal).toBe(both);
  });

  test('is another beside a typed note with other words', async () => {
    const bottle = aBottle({ name: 'Oban 14' });
    const tastings = [aTasting(bottle, { date: '2025-06-14', rating: 85, comment: 'neat' })];
    const journal = journalOf({ bottles: [bottle], tastings });
    expect((await imported(log(85, 'watered'), { journal })).tastings).toHaveLength(1);
    expect((await imported(log(85, 'neat'), { journal })).tastings).toEqual([]);
  });
});

describe('the app’s own files, edited in a spreadsheet', () => {
  const bottle = aBottle({ name: 'Obn', location: 'Hall', notes: 'gift' });
  const tasting = aTasting(bottle, { rating: 85, nose: 'salt' });
  const device = () => new Device(journalOf({ bottles: [bottle], tastings: [tasting] }));
  const edited = ([tastings, bottles]) => [
    bottles.replace('Obn', 'Oban').replace('Hall', 'Attic').replace('gift', ''),
    tastings.replace(',85,', ',88,').replace('salt', 'brine'),
  ];

  test('update their records, also what was edited in the app before the export', async () => {
    const phone = device();
    phone.dispatch(bottleEdited(bottle.id, { location: 'Hall cupboard' }));
    const { journal } = await imported(edited(await phone.exportCsv()), { journal: phone.journal });
    expect(journal).toMatchObject({
      bottles: [{ name: 'Oban', location: 'Attic cupboard', notes: '' }],
      tastings: [{ rating: 88, nose: 'brine' }],
    });
  });

  test('leave what was edited in the app since', async () => {
    const phone = device();
    const files = edited(await phone.exportCsv());
    phone.dispatch(bottleEdited(bottle.id, { location: 'Bar' }));
    phone.dispatch(tastingEdited(tasting.id, { rating: 70 }));
    const { journal, conflicts } = await imported(files, { journal: phone.journal });
    expect(fieldsOf(conflicts)).toEqual([{ location: 'Attic' }]);
    expect(journal).toMatchObject({
      bottles: [{ name: 'Oban', location: 'Bar' }],
      tastings: [{ rating: 70, nose: 'brine' }],
    });
  });
});
