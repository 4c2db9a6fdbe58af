import { isOffered, launchWith, settle, shows, tab, tap } from '../../../test/app';
import {
  emptyRecentlyDeleted,
  openRecentlyDeleted,
  picturesFor,
  storedPhotos,
  storePhotos,
} from '../../../test/backupSteps';
import { shareSheet } from '../../../test/native/react-native-share';
import { aBottle, aFlight, aRecord, aTasting, journalOf, shown } from '../../../test/records';
import { filesOfZip } from '../../../test/zip';
import { linkTo } from '../../redux/records/kinds/bottleLink';

const DAY_MS = 24 * 3600 * 1000;

const facts = { region: 'Highland', caskType: 'Oloroso sherry' };
const oban = aBottle({
  name: 'Oban 14',
  ...facts,
  notes: 'From Rab',
  location: 'Attic',
  photoName: 'oban.jpg',
});
const jura = aBottle({ name: 'Jura 10' });
const flight = aFlight([oban, jura]);
const records = {
  bottles: [jura, oban],
  flights: [flight],
  tastings: [84, 86, 91].map((rating) =>
    aTasting(oban, { rating, nose: 'Seaweed', flightId: flight.id }),
  ),
  pairings: [aRecord('pairings', { ...linkTo(oban), subject: 'Stilton' })],
  pours: [aRecord('pours', { bottleId: oban.id, ml: 70 })],
};

const withoutMarks = (app) => ({ ...app.journal(), deletions: [] });

async function deleteOban(answer) {
  storePhotos(picturesFor(records));
  const app = await launchWith(records);
  await tap('Oban 14');
  await tap('Delete bottle');
  await tap(answer);
  return app;
}

async function textOfBackup() {
  await tab('More');
  await tap('Back up');
  const files = filesOfZip(shareSheet.shared.at(-1).bytes);
  return files.map(({ name, content }) => `${name} ${content}`).join();
}

test('deleting a bottle has an Undo', async () => {
  const app = await deleteOban('Delete with');
  expect(app.journal()).toMatchObject({ bottles: [jura], tastings: [], pairings: [] });
  await tap('Undo');
  expect(withoutMarks(app)).toEqual(shown(journalOf(records)));
});

test('deleting a tasting has an Undo', async () => {
  const app = await launchWith(records);
  await tab('Tastings');
  await tap('Oban 14');
  await tap('Delete tasting');
  await tap('Delete');
  expect(app.journal().tastings).toHaveLength(2);
  await tap('Undo');
  expect(withoutMarks(app)).toEqual(shown(journalOf(records)));
});

test('a bottle comes back after a restart, with its photo, level, notes and links', async () => {
  const first = await deleteOban('Delete with');
  await settle(29 * DAY_MS);
  const app = await first.restart();
  await settle(60000);
  await openRecentlyDeleted();
  expect(['With 3 tastings and 1 pairing', '1 day left'].map(shows)).toEqual([true, true]);
  await tap('Bring back: Oban 14');
  expect([shows('Brought back Oban 14'), shows('Nothing here')]).toEqual([true, true]);
  expect(withoutMarks(await app.restart())).toEqual(shown(journalOf(records)));
  expect(storedPhotos()).toEqual(picturesFor(records));
});

test('after 30 days it is erased', async () => {
  const first = await deleteOban('Delete with');
  await settle(30 * DAY_MS);
  const app = await first.restart();
  await settle(60000);
  expect(JSON.stringify(app.database.entries())).not.toMatch(/From Rab|Seaweed|Stilton/);
  expect([storedPhotos(), app.storedJournal().pours]).toEqual([{}, []]);
});

test('emptying takes words and photos from the device and from later backups', async () => {
  const app = await deleteOban('Delete with');
  const words = /From Rab|Attic|Seaweed|Stilton|oban\.jpg/;
  expect(await textOfBackup()).toMatch(words);
  await emptyRecentlyDeleted();
  expect([isOffered('Bring back'), storedPhotos()]).toEqual([false, {}]);
  expect(JSON.stringify(app.database.entries())).not.toMatch(words);
  await tap('Back');
  expect(await textOfBackup()).not.toMatch(words);
});

test('tastings that are kept go on counting, also once their bottle is erased', async () => {
  const first = await deleteOban('Delete, keep');
  await emptyRecentlyDeleted();
  expect(JSON.stringify(first.database.entries())).not.toMatch(/From Rab|Attic/);
  await first.restart();
  await tab('Dashboard');
  await tap('Highland');
  expect(shows('deleted bottle')).toBe(true);
  await tab('More');
  await tap('Cask reference');
  await tap('Sherry');
  expect(shows('average rating 87 from 3 tastings')).toBe(true);
});
