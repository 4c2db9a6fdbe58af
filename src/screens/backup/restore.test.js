import { act, screen, within } from '@testing-library/react-native';
import { isOffered, launchWith, settle, shows, tab, tap } from '../../../test/app';
import { backupFiles, backupOf, everyKind } from '../../../test/backups';
import {
  emptyRecentlyDeleted,
  launchOnTabs,
  leftovers,
  openInRestore,
  picturesFor,
  storedPhotos,
  storePhotos,
} from '../../../test/backupSteps';
import { memoryDatabase } from '../../../test/database';
import { documentPicker } from '../../../test/native/expo-document-picker';
import { disk, files } from '../../../test/native/expo-file-system';
import { shareSheet } from '../../../test/native/react-native-share';
import { zipArchive } from '../../../test/native/react-native-zip-archive';
import { aPicture } from '../../../test/pictures';
import { aBottle, aRecord, aTasting, bottleDeleted, journalOf } from '../../../test/records';
import { answers, withRound } from '../../../test/rounds';
import { zipOf } from '../../../test/zip';
import { MIGRATIONS } from '../../redux/device/storage/format';
import { loadJournal } from '../../redux/device/storage/load';
import { phoneDatabase } from '../../redux/device/storage/phoneDatabase';
import { withEdit } from '../../redux/records/base/stamps';
import { kindOf } from '../../redux/records/journal/journal';
import { bottleEdited } from '../../redux/records/kinds/bottles';

const LATER = '2025-09-01T00:00:00.000Z';
const edited = (bottle, fields) => withEdit(kindOf('bottles'), bottle, fields, LATER);
const records = everyKind();
const photos = picturesFor(records);

/** The number beside a line of the preview or the result. */
function countOf(label) {
  const line = screen.getAllByRole('listitem').find((item) => within(item).queryByText(label));
  return line ? Number(within(line).getByText(/^\d+$/).props.children) : undefined;
}

test('a backup made here brings everything back on a fresh install, and only once', async () => {
  storePhotos(photos);
  const old = await launchOnTabs(records);
  await tab('More');
  await tap('Back up');
  const [{ bytes }] = shareSheet.shared;
  screen.unmount();
  files.clear();

  let app = await launchWith();
  await openInRestore(bytes);
  expect(shows('Restore the backup of 14 Mar 2026?')).toBe(true);
  expect([app.storedJournal(), storedPhotos()]).toEqual([journalOf(), {}]);
  await tap('Restore now');
  expect(shows('Restored')).toBe(true);
  await tap('Done');
  await settle(2000);
  expect(leftovers()).toEqual([]);

  await openInRestore(bytes);
  expect([shows('Nothing to restore'), isOffered('Restore now')]).toEqual([true, false]);
  app = await app.restart();
  expect([app.storedJournal(), storedPhotos()]).toEqual([old.storedJournal(), photos]);
});

test('the preview names names, and Undo takes back records and photos', async () => {
  const [a, b, c, d] = ['Arran', 'Bowmore', 'Caol Ila', 'Dalmore'].map((name, at) =>
    aBottle({ name, photoName: `${at}.jpg`, notes: 'Figs' }),
  );
  const here = { bottles: [a, edited(b, { favorite: true }), d] };
  const there = {
    bottles: [edited(a, { photoName: 'retaken.jpg', notes: 'Dates' }), b, c],
    tastings: [aTasting(c), aTasting(c, { date: '2025-07-01' })],
    pours: [aRecord('pours', { bottleId: a.id, ml: 70 })],
    deletions: [aRecord('deletions', { id: `bottle:${d.id}` })],
  };
  storePhotos(picturesFor(here));
  let app = await launchWith(here);
  await openInRestore(await backupOf(there, { photos: picturesFor(there) }));
  expect(['Edited here since', 'Photos added'].map(countOf)).toEqual([1, 2]);
  const lines = [
    'Dalmore · bottle',
    'Arran · bottle',
    'Level: 50% → 40%',
    'Notes: Figs → Dates',
    'Photo: a photo → another photo',
    '2 tastings, 1 bottle and 1 pour',
    'Caol Ila, 1 Jul 2025 · tasting',
    '70 ml of Arran · pour',
    'go to Recently deleted',
  ];
  expect(lines.filter((line) => !shows(line))).toEqual([]);
  await tap('Restore now');
  expect(app.storedJournal().bottles).toEqual([there.bottles[0], here.bottles[1], c, d]);
  expect(app.journal().bottles).toHaveLength(3);

  await settle(60000);
  await tap('Undo');
  expect(shows('Restore undone')).toBe(true);
  await settle(2000);
  app = await app.restart();
  expect([app.storedJournal(), storedPhotos()]).toEqual([journalOf(here), picturesFor(here)]);
});

describe('what was deleted here since', () => {
  const [oban, jura] = [
    aBottle({ name: 'Oban', photoName: 'oban.jpg' }),
    aBottle({ name: 'Jura' }),
  ];
  const old = { bottles: [jura, oban], tastings: [aTasting(oban, { nose: 'Salt' })] };

  async function previewAfterErasing() {
    storePhotos(picturesFor(old));
    const app = await launchWith(old);
    for (const bottle of old.bottles) {
      act(() => void app.store.dispatch(bottleDeleted({ bottle, keepTastings: false })));
    }
    await emptyRecentlyDeleted();
    expect(storedPhotos()).toEqual({});
    await tap('Back');
    await openInRestore(await backupOf(old, { photos: picturesFor(old) }));
    return app;
  }

  test('is listed, and stays deleted unless it is asked for', async () => {
    await previewAfterErasing();
    expect([shows('With 1 tasting'), isOffered('Bring back: Jura')]).toEqual([true, true]);
    expect([shows('Nothing new to restore'), isOffered('Restore now')]).toEqual([true, false]);
  });

  test('comes back one at a time, with its notes and photo', async () => {
    const app = await previewAfterErasing();
    await tap('Bring back: Oban');
    await tap('Restore now');
    expect((await app.restart()).journal()).toMatchObject({ ...old, bottles: [oban] });
    expect(storedPhotos()).toEqual(picturesFor(old));
  });

  test('comes back all at once, but for one that is left deleted', async () => {
    const app = await previewAfterErasing();
    await tap('Bring back all');
    await tap('Leave deleted: Oban');
    await tap('Restore now');
    expect(app.storedJournal()).toMatchObject({ bottles: [jura], tastings: [] });
  });
});

test('the preview of a round that is not revealed ties no bottle to a glass', async () => {
  const bottles = [aBottle({ name: 'Oban' }), aBottle({ name: 'Jura' })];
  const here = withRound(journalOf({ bottles }), bottles, { surprise: true, stage: 'pouring' });
  await launchWith(here);
  const played = {
    surprise: true,
    notes: { A: { nose: 'tar' } },
    guesses: { A: answers('Islay') },
  };
  await openInRestore(await backupOf(withRound(journalOf({ bottles }), bottles, played)));
  expect([shows('Glass A of Friday blind'), shows('Round: pouring → guessing')]).toEqual([
    true,
    true,
  ]);
  expect([shows('Oban'), shows('Jura')]).toEqual([false, false]);
});

test('an edit made during the preview is not overwritten', async () => {
  const oban = aBottle();
  const app = await launchWith({ bottles: [oban] });
  await openInRestore(await backupOf({ bottles: [edited(oban, { notes: 'old' })] }));
  act(() => void app.store.dispatch(bottleEdited(oban.id, { notes: 'just now' })));
  await tap('Restore now');
  expect([app.journal().bottles[0].notes, countOf('Edited here since')]).toEqual(['just now', 1]);
});

test('damaged records and missing photos are counted, and the rest is restored', async () => {
  const bottles = ['gone', 'no-picture', 'no-thumb'].map((name) =>
    aBottle({ name, photoName: `${name}.jpg` }),
  );
  const app = await launchWith();
  const extras = {
    damaged: { 'tasting:x': '{' },
    photos: { 'no-picture.jpg': { full: 'text' }, 'no-thumb.jpg': { full: aPicture() } },
  };
  await openInRestore(await backupOf({ bottles: [...bottles, aBottle({ abv: -1 })] }, extras));
  expect([shows('3 bottles'), ...['Damaged records', 'Missing photos'].map(countOf)]).toEqual([
    true,
    2,
    1,
  ]);
  await tap('Restore now');
  expect(['Photos added', 'Missing photos'].map(countOf)).toEqual([1, 2]);
  expect(app.journal().bottles).toEqual(bottles);
  expect(storedPhotos()).toEqual({
    'no-thumb.jpg': { full: aPicture(), thumb: expect.any(Buffer) },
  });
});

test('mends a record that is damaged here, and a photo that has gone', async () => {
  const key = `tasting:${records.tastings[1].id}`;
  const { 'tastings.jpg': _gone, ...others } = photos;
  storePhotos({ ...others, 'bottles.jpg': { full: photos['bottles.jpg'].full } });
  const app = await launchOnTabs(records, { [key]: '{"id' });
  await openInRestore(await backupOf(records, { photos }));
  expect(['Mended', 'Photos added'].map(countOf)).toEqual([1, 2]);
  await tap('Restore now');
  expect([app.storedJournal(), storedPhotos()]).toEqual([journalOf(records), photos]);
  expect(app.database.entries()[`damaged:${key}`]).toBe('{"id');
});

test('a kill at any write leaves all of it or none, and never a record without its photo', async () => {
  const bottle = aBottle({ photoName: 'label.jpg' });
  const tastings = Array.from({ length: 1100 }, () => aTasting(bottle));
  const there = { bottles: [bottle], tastings, settings: { volumeUnit: 'oz' } };
  const app = await launchWith();
  await openInRestore(await backupOf(there, { photos: picturesFor(there) }));
  const kills = [];
  app.database.before = () => kills.push([app.database.entries(), storedPhotos()]);
  await tap('Restore now');
  kills.push([app.database.entries(), storedPhotos()]);

  const outcomes = new Set();
  for (const [entries, photosThen] of kills) {
    const { journal } = await loadJournal(phoneDatabase(memoryDatabase(entries)), MIGRATIONS);
    const whole = journal.tastings.length > 0;
    outcomes.add(whole);
    expect(journal).toEqual(journalOf(whole ? there : {}));
    if (whole) expect(photosThen).toEqual(picturesFor(there));
  }
  expect([kills.length > 5, outcomes.size]).toEqual([true, 2]);
});

test('can’t be cancelled once its records are being stored', async () => {
  const app = await launchWith();
  await openInRestore(await backupOf(records, { photos }));
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  app.database.before = () => held;
  await tap('Restore now');
  expect([shows('Saving the records'), shows(/^Restored/)]).toEqual([true, false]);
  await tap('Cancel');
  goOn();
  await settle();
  expect(shows(/^Restored/)).toBe(true);
});

test('is not called restored until it is stored', async () => {
  const app = await launchWith();
  await openInRestore(await backupOf(records, { photos }));
  app.database.failOn('setMany');
  await tap('Restore now');
  expect([shows('Not saved yet'), shows(/^Restored/)]).toEqual([true, false]);
  app.database.heal();
  await tap('Retry');
  expect(shows(/^Restored/)).toBe(true);
  expect((await app.restart()).storedJournal()).toEqual(journalOf(records));
});

test('a disk that fills while photos are stored leaves nothing behind', async () => {
  const app = await launchWith();
  const lastWithoutThumb = { ...photos, 'tastings.jpg': { full: aPicture() } };
  await openInRestore(await backupOf(records, { photos: lastWithoutThumb }));
  disk.full = true;
  await tap('Restore now');
  expect([shows('Nothing was restored'), shows('not enough space')]).toEqual([true, true]);
  await tap('Back');
  await settle(2000);
  expect([app.storedJournal(), storedPhotos(), leftovers()]).toEqual([journalOf(), {}, []]);
});

test('the check shows its progress and can be cancelled', async () => {
  const app = await launchWith();
  let goOn;
  zipArchive.beforeFile = ({ name }) =>
    name === 'tastings.jpg' && new Promise((resolve) => (goOn = resolve));
  await openInRestore(await backupOf(records, { photos }));
  const bar = screen.getByRole('progressbar', { name: 'Checking the backup' });
  expect(bar.props['aria-valuenow']).toBeGreaterThan(0);
  await tap('Cancel');
  goOn();
  await settle();
  expect([isOffered('Back up'), app.storedJournal(), leftovers()]).toEqual([true, journalOf(), []]);
});

test('a cancelled picker does nothing, and one that fails says why', async () => {
  await launchWith();
  await tab('More');
  await tap('Restore');
  expect(shows('Merge a backup')).toBe(true);
  documentPicker.next = new Error('The provider has gone');
  await tap('Restore');
  expect(shows('The provider has gone')).toBe(true);
});

test.each([
  'whisky-journal (1)/',
  'Sauvegarde été/',
  'whisky-0.2.0/',
  'Downloads/whisky/',
  '100% #1/',
])('takes a backup that was zipped again in %s, and unpacks no stray entry', async (folder) => {
  const own = (await backupFiles(records, { photos })).map(({ name, content }) => ({
    name: folder + name,
    content,
  }));
  const strays = [
    '../../documents/photos/full/bottles.jpg',
    `${folder}../x.jpg`,
    '../journal.json',
    '/etc/x',
    `__MACOSX/${folder}._journal.json`,
    folder,
  ].map((name) => ({ name, content: '' }));
  const app = await launchWith();
  await openInRestore(zipOf([...strays, ...own]));
  await tap('Restore now');
  expect([app.storedJournal(), storedPhotos()]).toEqual([journalOf(records), photos]);
  expect(zipArchive.unpacked).toEqual(own.map(({ name }) => name));
});
