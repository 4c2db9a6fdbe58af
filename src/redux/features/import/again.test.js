import { Device } from '../../../../test/device.js';
import { fixture, imported } from '../../../../test/importing.js';
import {
  aBottle,
  after,
  aTasting,
  bottleDeleted,
  journalOf,
  shown,
} from '../../../../test/records.js';
import { byId } from '../../common/collections.js';
import { upgrade, upgradeLists } from '../../device/storage/upgrade.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { applyPatch, kindOf } from '../../records/journal/journal.js';
import { tastingDeleted, tastingEdited } from '../../records/kinds/tastings.js';

const names = (records) => records.map(({ name }) => name);
const NOTHING = { bottles: [], changed: [], tastings: [] };

test.each(['whiskybase-en.csv', 'whiskybase-de.csv', 'own-sheet.csv', 'notes-log.csv'])(
  '%s again adds nothing, though every record was edited',
  async (name) => {
    const first = (await imported(fixture(name))).journal;
    const journal = after(
      first,
      ...first.bottles.map(({ id }, at) =>
        bottleEdited(id, { name: `Mine ${at}`, abv: 41, notes: '' }),
      ),
      ...first.tastings.map(({ id }) => tastingEdited(id, { rating: 1, date: '2001-01-01' })),
    );
    const again = await imported(fixture(name), { journal });
    expect(again.journal).toBe(journal);
    expect(again.known.length + again.leftOut.length).toBe(again.rowCount);
  },
);

test('the same file adds nothing though the first answers are not given again', async () => {
  const answers = { dateOrder: 'month', scale: '10' };
  for (const text of [
    'Name,Date,Rating\nOban,3/4/2019,4',
    'Name,Rating\nOban,4',
    'Name,ABV,Size,Date,Rating\nOban,43,700,3/4/2019,4',
  ]) {
    const { journal } = await imported(text, { answers });
    expect((await imported(text, { journal })).journal).toBe(journal);
  }
});

describe('a later export', () => {
  test('of Whiskybase adds only the bottle with a new number, and offers the rest', async () => {
    const text = String(fixture('whiskybase-en.csv'));
    const { journal } = await imported(text);
    const sealed = text.split('\n')[2];
    const later = text
      .replace(sealed, sealed.replace('7402', '7499'))
      .replace(',open,', ',empty,')
      .replace('Rare Breed', 'Rare Breed Barrel Proof');
    const next = await imported(later, { journal });
    expect(next).toMatchObject({
      bottles: [{ name: 'Ardbeg Corryvreckan The Ultimate' }],
      tastings: [],
    });
    expect(next.changed).toMatchObject([{ status: 'empty', levelPct: 0 }]);
    const left = await imported(later, { journal, answers: { changes: 'leave' } });
    expect(left.journal.bottles).toEqual(expect.arrayContaining(journal.bottles));
  });

  const HEAD = 'Name,ABV,Level,Rating\n';

  test('adds a twin that stands above the bottle it has, and no second tasting', async () => {
    const { journal } = await imported(`${HEAD}Oban,43,50,85`);
    const next = await imported(`${HEAD}Oban,43,100,\nOban,43,50,85`, { journal });
    expect(next).toMatchObject({
      bottles: [{ status: 'sealed' }],
      tastings: [],
      known: [{ row: 3 }],
    });
  });

  test('knows a renamed bottle whose level, rating and columns have changed', async () => {
    const first = (await imported(`${HEAD}Oban,43,50,85\nJura,40,100,`)).journal;
    const journal = after(first, ...first.bottles.map(({ id }) => bottleEdited(id, { name: id })));
    const next = await imported(
      'Name,ABV,Level,Rating,Age\noban,43,10,88,14\nJura,40,90,70,\nArran,46,100,,10',
      { journal },
    );
    expect(names(next.bottles)).toEqual(['Arran']);
    expect(next.tastings).toMatchObject([{ rating: 70, bottleId: first.bottles[0].id }]);
  });

  test('tells batches of one name apart', async () => {
    const { journal } = await imported(`${HEAD}A'bunadh,60.7,100,`);
    const next = await imported(`${HEAD}A’bunadh,61.2,100,\nA’bunadh,60.7,80,`, { journal });
    expect(next.bottles).toMatchObject([{ abv: 61.2 }]);
  });

  test('of a log gives its new rows to the drams it made, renamed or not', async () => {
    const text = String(fixture('notes-log.csv'));
    const first = (await imported(text)).journal;
    const oban = first.bottles.find(({ name }) => name === 'Oban 14');
    const journal = after(first, bottleEdited(oban.id, { name: 'Ferry dram' }));
    const more = '1/20/2022,Oban 14 years,90,,,,\n1/21/2022,Kilkerran 12,,Pub,,,';
    const next = await imported(text.replace(',84,', ',83,') + more, { journal });
    expect(next).toMatchObject({ bottles: [], tastings: [{ bottleId: oban.id, rating: 90 }] });
    expect(next.changed[0].notes).toBe(
      'Date: 3 Feb 2021\nWhere: Club night\nNose: lemon\n\nDate: 21 Jan 2022\nWhere: Pub',
    );
  });
});

test('equal rows are two bottles in a list, and two tastings of one dram in a log', async () => {
  const list = 'Name,ABV\nOban,43\nOban,43';
  const log = 'Name,Date,Rating\nJura,2020-01-01,80\nJura,2020-01-01,80';
  const { journal } = await imported([list, log]);
  expect(names(journal.bottles)).toEqual(['Jura', 'Oban', 'Oban']);
  expect(journal.tastings).toHaveLength(2);
  expect((await imported([list, log], { journal })).journal).toBe(journal);
});

test("a row's deleted tasting stays deleted, as does a dram whose tastings were kept", async () => {
  const files = ['Name,ABV,Rating\nOban,43,85', 'Name,Date,Rating\nJura,2020-01-01,80'];
  const first = (await imported(files)).journal;
  const journal = after(
    first,
    tastingDeleted(first.tastings[1].id),
    bottleDeleted({ bottle: first.bottles[0], keepTastings: true }),
  );
  expect([names(shown(journal).bottles), shown(journal).tastings[0].rating]).toEqual([
    ['Oban'],
    80,
  ]);
  expect((await imported(files, { journal })).journal).toBe(journal);
});

describe('a record that you deleted', () => {
  const LIST = 'Name,ABV,Level,Rating\nOban,43,80,85\nJura,40,50,';
  const LOG = 'Name,Date,Rating\nLedaig,2020-01-01,80';

  async function afterDeletingRow2Of(file, isErased) {
    const device = new Device((await imported(file)).journal);
    device.dispatch(bottleDeleted({ bottle: device.shown.bottles.at(-1), keepTastings: false }));
    if (isErased) device.emptyRecentlyDeleted();
    return device.journal;
  }

  test.each([
    [LIST, false],
    [LIST, true],
    [LOG, false],
    [LOG, true],
  ])('stays deleted, and is listed, unless you ask for it (%#)', async (file, isErased) => {
    const first = shown((await imported(file)).journal);
    const journal = await afterDeletingRow2Of(file, isErased);
    const again = await imported(file, { journal });
    expect(again.journal).toBe(journal);
    expect([again.asked.deleted, again.leftOut]).toMatchObject([
      'leave',
      [{ row: 2, reason: 'You have deleted it.' }],
    ]);

    const back = shown((await imported(file, { journal, answers: { deleted: 'back' } })).journal);
    expect([names(back.bottles), back.tastings.length]).toEqual([names(first.bottles), 1]);
  });

  test('stays deleted when its row has changed', async () => {
    const journal = await afterDeletingRow2Of(LIST, true);
    expect((await imported(LIST.replace('80', '60'), { journal })).journal).toBe(journal);
  });

  test('stays deleted in the app’s own files too', async () => {
    const files = await new Device((await imported(LIST)).journal).exportCsv();
    const journal = await afterDeletingRow2Of(LIST, false);
    expect((await imported(files, { journal })).journal).toBe(journal);
  });
});

describe('with records that were typed in', () => {
  const open = aBottle({ name: 'Talisker 10', abv: 45.8 });
  const spare = aBottle({ name: 'Talisker 10', abv: 45.8, status: 'sealed' });
  const dram = aBottle({
    name: 'Brora',
    owned: false,
    abv: null,
    region: 'Highland',
    notes: 'wow',
    favorite: true,
  });
  const journal = journalOf({ bottles: [spare, open, dram], tastings: [aTasting(open)] });
  const THREE = `Name,ABV\n${'TALISKER 10-year-old,45.8\n'.repeat(3)}`;

  test('each stands for one row, unless the user says that the rows are other bottles', async () => {
    const same = await imported(THREE, { journal });
    expect([same.bottles.length, same.asked.twins]).toEqual([1, 'same']);
    expect(same.known[0].reason).toBe('In your journal as Talisker 10.');
    expect(await imported(THREE, { journal: same.journal })).toMatchObject(NOTHING);
    expect((await imported(THREE, { journal, answers: { twins: 'new' } })).bottles).toHaveLength(3);
  });

  test.each([
    ['Glenlivet 12', 'The Glenlivet 12'],
    ['Ardbeg 10', 'Ardbeg Ten 40% 70cl'],
  ])('%s is not doubled by a row that says %s', async (name, spelled) => {
    const own = journalOf({ bottles: [aBottle({ name, abv: 40 })] });
    expect(await imported(`Name,ABV\n${spelled},40`, { journal: own })).toMatchObject(NOTHING);
  });

  test('a log joins the open bottle, skips its tasting, and keeps what the bottle lacks', async () => {
    const log =
      'Name,Date,Rating,Region\nTalisker 10,2025-06-14,85,\nTalisker 10,2025-07-01,86,Skye';
    expect(await imported(log, { journal })).toMatchObject({
      bottles: [],
      known: [{ row: 2 }],
      tastings: [{ bottleId: open.id, comment: 'Region: Skye' }],
    });
  });

  test('a dram becomes the bottle and keeps what it had', async () => {
    const text = 'Name,ABV,Region,Notes\nBrora,54.3,North,auction';
    const next = await imported(text, { journal });
    expect(next.bottles).toEqual([]);
    expect(next.changed).toMatchObject([
      {
        id: dram.id,
        owned: true,
        abv: 54.3,
        region: 'Highland',
        notes: 'wow\n\nauction',
        favorite: true,
      },
    ]);
    expect(await imported(text, { journal: next.journal })).toMatchObject(NOTHING);
  });
});

test("a log's rows share what they know, and an ABV tells namesakes apart", async () => {
  const { bottles, tastings } = await imported(
    'Date,Name,ABV,Rating,Notes\n2020-01-01,Stagg,,90,first\n2020-02-01,Stagg,64,91,\n2020-03-01,Stagg,66,92,',
  );
  expect(bottles).toMatchObject([{ abv: 64, notes: '' }, { abv: 66 }]);
  expect(tastings.map(({ bottleId }) => bottleId)).toEqual([0, 0, 1].map((at) => bottles[at].id));
  expect(tastings[0].comment).toBe('first');
});

test('an undated tasting takes the day of one row, and keeps it against the next', async () => {
  let { journal } = await imported('Name,Rating\nOban,85');
  for (const day of ['2020-01-01', '2021-01-01']) {
    ({ journal } = await imported(`Name,Date,Rating\nOban,${day},85`, { journal, name: day }));
  }
  expect(journal.tastings.map(({ date }) => date)).toEqual(['2021-01-01', '2020-01-01']);
});

test('namesakes that were typed in each keep their own row’s notes', async () => {
  const bottles = ['from Anna', 'from Ben'].map((notes) =>
    aBottle({ name: 'Oban', abv: 43, notes }),
  );
  const journal = journalOf({ bottles });
  for (const rows of [
    'Oban,open,from Anna\nOban,open,from Ben',
    'Oban,open,from Ben\nOban,open,from Anna',
  ]) {
    expect(await imported(`Name,Status,Notes\n${rows}`, { journal })).toMatchObject(NOTHING);
  }
});

test('ids stay the same in every version, or old files would come in again', async () => {
  const { bottles, tastings } = await imported('Name,ABV,Rating\nOban 14,43,85');
  const log = await imported('Name,Date,Rating\nOban 14,2020-01-01,85');
  expect([bottles, tastings, log.bottles, log.tastings].map(([{ id }]) => id)).toEqual([
    'i-10cp2oe35nb-5o76i4km86-13pbiogj8de-1',
    't-tpvp11n7042',
    'i-10cp2oe35nb-bju641157dt-108sjnge6pp-1',
    'i-10cp2oe35nb-u4ro9tglqh-8dl841msr19-1',
  ]);
});

test('a dram that becomes a bottle keeps its own age, or gains the one in its name', async () => {
  const drams = [
    aBottle({ name: 'Oban 14', owned: false, abv: null, ageYears: 15 }),
    aBottle({ name: 'Talisker 10', owned: false, abv: null, ageYears: null }),
  ];
  const { journal } = await imported('Name,ABV\nOban 14,43\nTalisker 10,45.8', {
    journal: journalOf({ bottles: drams }),
  });
  expect(journal.bottles).toMatchObject([
    { id: drams[0].id, owned: true, ageYears: 15 },
    { id: drams[1].id, owned: true, ageYears: 10 },
  ]);
});

test.each(JSON.parse(fixture('imported-0.2.0.json')))(
  'a sheet that 0.2.0 imported adds no second copy: $shape',
  // `more` counts the bottles that 0.2.0 joined with another or left out, and `moreTastings` their tastings.
  // `misread` names a field that it got wrong, which the row puts right. `days` are its tastings' true ones.
  async ({ text, bottles, tastings, answers, more = 0, moreTastings = 0, misread, days = [] }) => {
    const upgraded = (list, records) => records.map((one) => upgrade(one, kindOf(list), 2));
    const put = { bottles: upgraded('bottles', bottles), tastings: upgraded('tastings', tastings) };
    const stored = applyPatch(journalOf(), { put });
    const journal = applyPatch(stored, { put: upgradeLists(stored, 2) });

    const again = await imported(text, { journal, answers });
    expect(again).toMatchObject({
      bottles: { length: more },
      tastings: { length: moreTastings },
      scores: [],
      leftOut: [],
    });
    const updated = byId(again.journal.bottles);
    for (const { id, owned, distillery, ageYears } of journal.bottles) {
      const facts = Object.entries({ owned, distillery, ageYears }).filter(
        ([field, fact]) => fact !== null && field !== misread,
      );
      expect(updated.get(id)).toMatchObject(Object.fromEntries(facts));
    }
    const tasted = byId(again.journal.tastings);
    expect(days.map((_, at) => tasted.get(tastings[at].id).date)).toEqual(days);
    expect((await imported(text, { journal: again.journal })).journal).toBe(again.journal);
  },
);

describe('a file is read as it was last time', () => {
  const TEXT = 'Code,Name,ABV\nLittle Bay,Oban,43\nSeven Wood,Jura,42';
  const CHOICES = { columns: [[0, 'name']], answers: { holds: 'tried' } };

  test.each([
    ['under another name', TEXT, 'whisky (1).csv'],
    [
      'with a new column',
      TEXT.replace(/^/gm, 'Lot 1,').replace('Lot 1', 'Shelf mark'),
      'whisky.csv',
    ],
  ])('%s', async (_, text, name) => {
    const { journal } = await imported(TEXT, CHOICES);
    const again = await imported(text, { journal, name });
    expect(again).toMatchObject({ isRemembered: true, bottles: [], asked: { holds: 'tried' } });
    expect(names(again.journal.bottles)).toEqual(['Little Bay', 'Seven Wood']);
  });

  test('but not another file with the same columns', async () => {
    const { journal } = await imported(TEXT, CHOICES);
    const other = await imported('Code,Name,ABV\nA1,Arran,46', { journal, name: 'shelf.csv' });
    expect(other.bottles).toMatchObject([{ name: 'Arran', owned: true }]);
  });
});
