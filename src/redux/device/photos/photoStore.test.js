import { disk, files, Paths, putFile } from '../../../../test/native/expo-file-system.js';
import { inMemory } from '../../../../test/native/expo-image-manipulator.js';
import { imagePicker } from '../../../../test/native/expo-image-picker.js';
import { aPicture, readPicture } from '../../../../test/pictures.js';
import { isPhotoName, newPhotoName, storedSize } from './photo.js';
import {
  adoptPhoto,
  hasPhoto,
  listPhotos,
  photoDataUri,
  photoFile,
  removePhotos,
} from './photoStore.js';
import { choosePhoto } from './picker.js';

const bytesOf = async (name, size) => files.get(await photoFile(name, size));
const unpacked = (name, bytes) => putFile(`${Paths.cache.uri}unpacked/${name}`, bytes);

test('a chosen picture is stored upright and small, and only its pixels are left', async () => {
  expect(await choosePhoto('a.jpg')).toBe(true);
  const kept = { shows: 'a label', exif: null };
  expect(readPicture(await bytesOf('a.jpg', 'full'))).toEqual({
    ...kept,
    width: 1536,
    height: 2048,
  });
  expect(readPicture(await bytesOf('a.jpg', 'thumb'))).toEqual({
    ...kept,
    width: 240,
    height: 320,
  });
  expect(files.size).toBe(2);
  expect(inMemory.size).toBe(0);
});

test('a file that is no picture leaves nothing behind', async () => {
  imagePicker.next = Buffer.from('name,abv');
  await expect(choosePhoto('a.jpg')).rejects.toMatchObject({ reason: 'noImage' });
  expect(files.size).toBe(0);
  expect(inMemory.size).toBe(0);
});

test('a file that the encoder could not finish is not stored', async () => {
  const full = unpacked('a', aPicture());
  disk.full = true;
  await expect(adoptPhoto('a.jpg', { full })).rejects.toMatchObject({ reason: 'diskFull' });
  expect([...files.keys()]).toEqual([full]);
});

test.each([
  [800, 600, { width: 800, height: 600 }],
  [2049, 1000, { width: 2048, height: 1000 }],
  [30000, 2, { width: 2048, height: 1 }],
])('%i by %i is stored as %j', (width, height, expected) => {
  expect(storedSize({ width, height }, 'full')).toEqual(expected);
});

test('restored files are kept byte for byte, until they are removed', async () => {
  expect(await listPhotos()).toEqual([]);
  await adoptPhoto('a.jpg', { full: unpacked('1', 'large'), thumb: unpacked('2', 'small') });
  expect(await listPhotos()).toEqual(['a.jpg']);
  expect(await hasPhoto('a.jpg')).toBe(true);
  expect(String(await bytesOf('a.jpg', 'full'))).toBe('large');
  expect(await photoDataUri('a.jpg', 'thumb')).toBe('data:image/jpeg;base64,c21hbGw=');

  await removePhotos(['never-there.jpg', 'a.jpg']);
  expect(files.size).toBe(0);
  expect(await hasPhoto('a.jpg')).toBe(false);
  expect(await photoFile('a.jpg', 'full')).toBeNull();
  expect(await photoDataUri('a.jpg', 'full')).toBeNull();
});

test.each([
  '../a.jpg',
  'a/b.jpg',
  'a\\b.jpg',
  '.jpg',
  'a.jpg\n',
  'a.png',
  `${'a'.repeat(41)}.jpg`,
  null,
])('%j is no name for a photo', async (name) => {
  expect(isPhotoName(name)).toBe(false);
  await expect(adoptPhoto(name, { full: unpacked('1', aPicture()) })).rejects.toThrow(
    'not the name',
  );
});

test('a new name is one', () => expect(isPhotoName(newPhotoName())).toBe(true));
