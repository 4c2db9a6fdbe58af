import { act, fireEvent } from '@testing-library/react-native';
import {
  control,
  isOffered,
  launchWith,
  pressBack,
  settle,
  shows,
  tab,
  tap,
} from '../../../test/app';
import { fixture } from '../../../test/importing';
import { documentPicker } from '../../../test/native/expo-document-picker';
import { files } from '../../../test/native/expo-file-system';
import { shareSheet } from '../../../test/native/react-native-share';
import { aBottle, aTasting } from '../../../test/records';
import { bottleEdited } from '../../redux/records/kinds/bottles';

async function pick(name, content = fixture(name), button = 'Import') {
  documentPicker.next = { name, content };
  await tap(button);
  await settle(500);
}

async function preview(name, content) {
  const app = await launchWith();
  await pick(name, content);
  return app;
}

/** The journal as the next launch finds it. */
async function importNow(app) {
  await tap('Import now');
  await settle(500);
  expect(shows('Your journal has gained')).toBe(true);
  return (await app.restart()).journal();
}

const isChosen = (name) => control(name, 'radio').props.accessibilityState.checked;

test('an English Whiskybase export', async () => {
  const app = await preview('whiskybase-en.csv');
  expect(shows('5 bottles and 1 tasting')).toBe(true);
  expect(shows('counts in averages, but in no year')).toBe(true);
  expect(app.journal().bottles).toEqual([]);

  const { bottles, tastings } = await importNow(app);
  const ardbeg = { name: 'Ardbeg Corryvreckan The Ultimate', abv: 57.1 };
  const [open, sealed] = ['open', 'sealed'].map((is) =>
    bottles.find(({ status }) => status === is),
  );
  expect(open).toMatchObject({
    ...ardbeg,
    openedAt: null,
    levelPct: 50,
    price: 72.5,
    currency: 'EUR',
  });
  expect(sealed).toMatchObject({ ...ardbeg, price: null, currency: null });
  expect(bottles.slice(2)).toMatchObject([
    { status: 'empty', vintage: '06.2011', ageYears: 11 },
    { name: 'Big Peat NAS DL', volumeMl: 50 },
    { name: 'Wild Turkey Rare Breed', abv: 58.4, volumeMl: 750 },
  ]);
  expect(bottles.filter((one) => one.peatLevel !== null || one.photoName || one.notes)).toEqual([]);
  expect(tastings).toMatchObject([{ bottleId: open.id, rating: 91, date: null }]);
});

test('a German Whiskybase export', async () => {
  expect(await importNow(await preview('whiskybase-de.csv'))).toMatchObject({
    bottles: [
      { name: 'Bunnahabhain Mòine Fèis Ìle', vintage: 'Frühjahr 2010' },
      { ageYears: 5, vintage: null, notes: 'Zum Käse\nKaufort: Würzburg' },
    ],
    tastings: [{ rating: 83 }],
  });
});

test("a spreadsheet of the user's own", async () => {
  const app = await preview('own-sheet.csv');
  expect(shows('Row 8: “fiery”')).toBe(true);
  expect(shows('Open · 25% left · 700 ml · opened 5 Feb 2023')).toBe(true);
  expect(await importNow(app)).toMatchObject({
    bottles: [
      { name: 'Aberfeldy 12', volumeMl: 1000, ageYears: 12, status: 'sealed' },
      { name: 'Bunnahabhain Cruach-Mhòna', abv: 50.5, levelPct: 25, notes: 'Shelf mark: C4' },
      { name: "Grandad's flask", owned: true, abv: null, volumeMl: 200 },
      { name: 'Jameson Distiller’s Safe', volumeMl: 700, status: 'empty' },
    ],
    tastings: [{ rating: 95, date: null, comment: 'Tarry rope;\nsmoked plum' }, { rating: 60 }],
  });
});

test('a log of tastings', async () => {
  const app = await preview('notes-log.csv');
  expect([isChosen('Drams I tried'), isChosen('Month first')]).toEqual([true, true]);
  const { bottles, tastings } = await importNow(app);
  expect(bottles).toMatchObject([
    { name: 'Caol Ila 12', owned: false },
    { name: 'Kilkerran 12', notes: 'Date: 3 Feb 2021\nWhere: Club night\nNose: lemon' },
    { name: 'Oban 14' },
  ]);
  expect(tastings).toMatchObject([
    { bottleId: bottles[2].id, date: '2018-10-19' },
    { bottleId: bottles[2].id, date: '2018-06-07', place: 'Ferry bar', nose: 'salt, orange peel' },
    { rating: 89, comment: 'Rating: 88.5' },
  ]);
});

test('answers and reassigned columns change the preview, and what is stored', async () => {
  const app = await preview('own-sheet.csv');
  await tap('Month first', 'radio');
  expect(shows('05.02.2023 is 2 May 2023.')).toBe(true);
  await tap('Shelf mark');
  await tap('Kept at', 'radio');
  await tap('Region');
  await tap('Left out', 'radio');
  const { bottles } = await importNow(app);
  expect(bottles[1]).toMatchObject({
    openedAt: '2023-05-02',
    location: 'C4',
    notes: '',
    region: null,
  });
});

test('our own two files, picked together, give the journal back', async () => {
  const bottle = aBottle({ notes: '=1+1' });
  const old = await launchWith({ bottles: [bottle], tastings: [aTasting(bottle)] });
  const { bottles, tastings } = old.journal();
  await tab('More');
  await tap('Export CSV');
  documentPicker.next = shareSheet.shared.map(({ name, bytes }) => ({ name, content: bytes }));
  await tap('Import');
  await settle(500);
  expect(shows('Nothing new to import')).toBe(true);
  expect(isOffered('Import now')).toBe(false);

  const app = await launchWith();
  await tap('Import');
  await settle(500);
  expect(await importNow(app)).toMatchObject({
    bottles: bottles.map(({ levelAt, ...bottle }) => bottle),
    tastings,
  });
});

test('a long file is counted whole, and every row that is left out can be seen', async () => {
  await preview('long.csv', `Name,ABV\n${'Oban,43\n'.repeat(600)}${',40\n'.repeat(4)}`);
  expect(shows(/^600 bottles$/)).toBe(true);
  expect(shows('Row 605')).toBe(false);
  await tap('Show all 4 rows');
  expect(shows('Row 605')).toBe(true);
});

test('it is stored once, as one batch, and the result offers details and Undo', async () => {
  const app = await preview('own-sheet.csv');
  const button = control('Import now');
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await settle(500);
  expect(app.database.batches.map((batch) => Object.keys(batch).length)).toEqual([7]);
  await tap('Fill in details');
  expect(shows('Aberfeldy 12')).toBe(true);
  act(() => void app.store.dispatch(bottleEdited(app.journal().bottles[0].id, { peatLevel: 0 })));
  await pressBack();
  await tap('Undo');
  expect(shows('Import undone')).toBe(true);
  expect((await app.restart()).journal()).toMatchObject({ bottles: [], tastings: [] });
});

test('cancelling the picker or the preview changes nothing, and leaves no copy', async () => {
  const app = await launchWith();
  await tap('Import');
  expect(isOffered('Cancel')).toBe(false);
  await pick('own-sheet.csv');
  await tap('Cancel');
  await settle(1000);
  expect(shows('Your cellar is empty')).toBe(true);
  expect([app.database.batches, [...files.keys()]]).toEqual([[], []]);
});

test('a picker that fails, and a file that is refused, say why', async () => {
  await launchWith();
  documentPicker.next = new Error('No provider');
  await tap('Import');
  expect(shows('No provider')).toBe(true);
  await pick('cellar.xls', '<html>');
  expect(shows('This is a web page')).toBe(true);
  await pick('notes-log.csv', undefined, 'Choose another file');
  expect(shows('3 drams and 3 tastings')).toBe(true);
});

test('a failed save leaves nothing behind, and can be tried again', async () => {
  const app = await preview('own-sheet.csv');
  app.database.failOn('setMany');
  await tap('Import now');
  await settle(500);
  expect(shows(/could not be saved.*disk is full/)).toBe(true);
  expect(app.journal().bottles).toEqual([]);
  app.database.heal();
  expect((await importNow(app)).bottles).toHaveLength(4);
});

test('a long import shows how far its saving has come', async () => {
  const rows = Array.from({ length: 1999 }, (_, at) => `Cask ${at},46`);
  const app = await preview('long.csv', ['Name,ABV', ...rows].join('\n'));
  const held = [];
  app.database.before = () => new Promise((resolve) => held.push(resolve));
  await tap('Import now');
  await settle(500);
  const shown = [];
  while (held.length) {
    shown.push(control('Saving the records', 'progressbar').props['aria-valuenow']);
    held.shift()();
    await settle();
  }
  // Half the way is staging, and the rest is four chunks of 500.
  expect([...new Set(shown)].filter((percent) => percent >= 50)).toEqual([50, 62, 75, 87, 100]);
  expect([shown[0], shown]).toEqual([0, shown.toSorted((a, b) => a - b)]);
  expect(shows('Your journal has gained')).toBe(true);
});

test('a workbook opens at its likely sheet, and another can be picked', async () => {
  const app = await preview('cellar.ods');
  expect([isChosen('Cellar'), shows('5 bottles and 2 tastings')]).toEqual([true, true]);
  await tap('Wishlist', 'radio');
  await settle(500);
  expect((await importNow(app)).bottles).toMatchObject([{ name: 'Brora 30', abv: 54.3 }]);
});

test('a club’s sheet asks who the user is, and the others become guests', async () => {
  const app = await preview('club.csv', 'Date,Whisky,Anna,Ben\n2025-02-07,Oban 14,90,70');
  expect(isChosen('None of them')).toBe(true);
  await tap('Ben', 'radio');
  await settle(500);
  expect(shows('1 dram, 1 tasting, 1 guest score and 1 evening')).toBe(true);
  expect(await importNow(app)).toMatchObject({
    tastings: [{ rating: 70 }],
    people: [{ name: 'Anna' }],
    scores: [{ rating: 90 }],
  });
});

test('a changed file shows old and new, and an edit made in the app stays', async () => {
  const app = await preview('shelf.csv', 'Name,ABV,Level,Shelf\nOban,43,80,A\nJura,40,50,A');
  await tap('Import now');
  await settle(500);
  await tap('Done');
  act(
    () => void app.store.dispatch(bottleEdited(app.journal().bottles[0].id, { location: 'Bar' })),
  );
  await tab('More');
  await pick('shelf.csv', 'Name,ABV,Level,Shelf\nOban,43,60,A\nJura,40,50,B');
  expect([shows('Level: 80% → 60%'), shows('Location: Bar → B')]).toEqual([true, true]);

  await tap('Update 1 bottle', 'checkbox');
  await settle(500);
  expect(isOffered('Import now')).toBe(false);
  await tap('Update 1 bottle', 'checkbox');
  await settle(500);
  expect((await importNow(app)).bottles).toMatchObject([{ location: 'Bar' }, { levelPct: 60 }]);
});
