import { isOffered, launchWith, settle, shows } from '../../../test/app';
import { backupFiles, everyKind } from '../../../test/backups';
import { leftovers, openInRestore, picturesFor, storedPhotos } from '../../../test/backupSteps';
import { Paths } from '../../../test/native/expo-file-system';
import { zipArchive } from '../../../test/native/react-native-zip-archive';
import { aBottle } from '../../../test/records';
import { zipOf } from '../../../test/zip';
import { FORMAT } from '../../redux/device/storage/format';

const records = everyKind();
let good;
beforeAll(async () => (good = await backupFiles(records, { photos: picturesFor(records) })));

const changed = (name, change) =>
  zipOf(good.map((file) => (file.name === name ? { ...file, ...change(file) } : file)));
const withJournal = (edit) =>
  changed('journal.json', ({ content }) => ({ content: edit(content) }));
const plus = (files) => zipOf([...good, ...files]);
const many = (length, size) =>
  Array.from({ length }, (_, at) => ({ name: `${at}.jpg`, content: '', size }));

/** One bit of a photo flipped, in a zip that stores its bytes as they are. */
function withFlippedBit() {
  const zip = zipOf(good, 0);
  zip[zip.lastIndexOf('"width"')] ^= 1;
  return zip;
}

/** These are refused from the list of entries alone. */
const UNOPENED = [
  ['an empty file', () => '', 'not a zip file'],
  ['a CSV file', () => 'name,abv\nOban,43\n', 'not a zip file'],
  ['a truncated zip', () => zipOf(good).subarray(0, -300), 'its end is missing'],
  ['some other zip', () => zipOf([{ name: 'holiday.jpg', content: 'x' }]), 'not a backup'],
  [
    'a journal above the top',
    () => zipOf([{ ...good[0], name: '../journal.json' }]),
    'not a backup',
  ],
  ['a password', () => changed('journal.json', () => ({ encrypted: true })), 'password'],
  ['two journals', () => plus([good[0]]), 'same name'],
  ['a name under a file', () => plus([{ name: 'journal.json\\..\\x', content: '' }]), 'same name'],
  ['a huge journal', () => changed('journal.json', () => ({ size: 251e6 })), 'records in 250 MB'],
  ['a huge photo', () => changed('bottles.jpg', () => ({ size: 26e6 })), '25 MB a photo'],
  ['too much in all', () => plus(many(401, 20e6)), 'The limit is 8 GB'],
];

const OPENED = [
  [
    'a journal that fails its checksum',
    () => changed('journal.json', () => ({ crc: 1 })),
    'checksum',
  ],
  ['a flipped bit in a photo', withFlippedBit, 'checksum'],
  ['a size that is not true', () => changed('journal.json', () => ({ size: 9 })), 'checksum'],
  ['another app’s journal', () => withJournal(() => '{"entries":[]}'), 'not a backup'],
  ['a journal of null', () => withJournal(() => 'null'), 'not a backup'],
  ['half a journal', () => withJournal((text) => text.slice(0, 900)), 'can’t be read'],
  [
    'a newer format',
    () => withJournal((text) => text.replace(`"format":${FORMAT}`, `"format":${FORMAT + 1}`)),
    'newer version',
  ],
];

async function expectRefusal(content, cause) {
  const app = await launchWith({ bottles: [aBottle()] });
  const before = app.database.entries();
  await openInRestore(content);
  expect([shows('Nothing was restored'), shows(cause)]).toEqual([true, true]);
  await settle(2000);
  expect([app.database.entries(), storedPhotos(), leftovers()]).toEqual([before, {}, []]);
}

test.each(UNOPENED)('%s is refused before anything is unpacked', async (_, make, cause) => {
  await expectRefusal(make(), cause);
  expect(zipArchive.unpacked).toEqual([]);
});

test.each(OPENED)('%s is named, and changes nothing', (_, make, cause) =>
  expectRefusal(make(), cause),
);

test('too little space is said before anything is unpacked', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(100);
  await expectRefusal(zipOf(good), 'not enough space');
  expect(zipArchive.unpacked).toEqual([]);
});

test('another file can be chosen after a refusal', async () => {
  await expectRefusal('', 'not a zip file');
  await openInRestore(zipOf(good));
  expect(isOffered('Restore now')).toBe(true);
});
