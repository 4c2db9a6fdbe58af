import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking, Platform } from 'react-native';
import {
  fill,
  input,
  isOffered,
  launchWith,
  pressBack,
  settle,
  shows,
  tap,
} from '../../../../test/app';
import { disk, files, Paths, putFile } from '../../../../test/native/expo-file-system';
import { imagePicker } from '../../../../test/native/expo-image-picker';
import { aPicture, readPicture } from '../../../../test/pictures';
import { aBottle } from '../../../../test/records';
import { REMOVE_AFTER_MS } from '../../../redux/device/photos/keepPhotos';
import { listPhotos, photoUri } from '../../../redux/device/photos/photoStore';
import { choosePhoto } from '../../../redux/device/photos/picker';
import { rescuePhoto } from '../../../redux/device/photos/rescue';

async function openNewBottle() {
  const app = await launchWith({});
  await tap('Add bottle');
  await fill({ Name: 'Oban 14', ABV: '43' });
  return app;
}

async function editObanWithPhoto() {
  await choosePhoto('oban.jpg');
  const app = await launchWith({ bottles: [aBottle({ name: 'Oban 14', photoName: 'oban.jpg' })] });
  await tap('Oban 14');
  await tap('Edit');
  return app;
}

const savedPhoto = (app) => app.journal().bottles[0].photoName;
const subjectOf = (name) => readPicture(files.get(photoUri(name, 'full'))).shows;

async function photosLeft() {
  await settle(2 * REMOVE_AFTER_MS);
  return listPhotos();
}

/** Leaves the picker open until the returned function is called. */
function keepPickerOpen() {
  let finish;
  imagePicker.next = new Promise((resolve) => (finish = resolve));
  return (picture) => act(async () => finish(picture));
}

test('a photo shows in the list and on the bottle, and its file goes when it is removed', async () => {
  const first = await openNewBottle();
  await tap('Take photo');
  await tap('Save');
  expect(await photosLeft()).toEqual([savedPhoto(first)]);
  const app = await first.restart();
  expect(app.journal().unfinishedBottles).toEqual([]);
  expect(screen.getByTestId('photo-thumb', { hidden: true }).props.source.uri).toBe(
    photoUri(savedPhoto(app), 'thumb'),
  );
  await tap('Oban 14');
  expect(isOffered('View photo: Oban 14')).toBe(true);
  await tap('Edit bottle');
  await tap('Remove photo');
  await tap('Save');
  expect(await photosLeft()).toEqual([]);
});

test.each([
  [
    'acceptance 9: a denied camera',
    { allowed: false },
    'Take photo',
    'no permission to use the camera',
  ],
  ['no camera', { hasCamera: false }, 'Take photo', 'no camera'],
  ['a file that is no picture', { next: Buffer.from('a') }, 'Choose photo', 'not a picture'],
  [
    'a failed picker',
    { next: new Error('It is in iCloud') },
    'Choose photo',
    'cause: It is in iCloud',
  ],
])('%s is explained, and the bottle saves without a photo', async (_, device, button, text) => {
  const app = await openNewBottle();
  Object.assign(imagePicker, device);
  await tap(button);
  expect(shows(text)).toBe(true);
  expect(isOffered('Open Settings')).toBe(!imagePicker.allowed);
  expect(isOffered('Take photo')).toBe(imagePicker.hasCamera);
  await tap('Save');
  expect((await app.restart()).journal().bottles).toMatchObject([
    { name: 'Oban 14', photoName: null },
  ]);
  expect(files.size).toBe(0);
});

test('Settings can be opened, and the camera works once it is allowed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openNewBottle();
  imagePicker.allowed = false;
  await tap('Take photo');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  imagePicker.allowed = true;
  await tap('Take photo');
  expect(shows('no permission')).toBe(false);
  expect(isOffered('Remove photo')).toBe(true);
});

test.each([
  [28, false],
  [29, true],
])('on Android’s API level %i, the camera is offered: %s', async (level, offered) => {
  await launchWith({});
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  await tap('Add bottle');
  expect([isOffered('Take photo'), isOffered('Choose photo')]).toEqual([offered, true]);
});

test('a cancel and a full disk leave the photo that was there', async () => {
  const app = await editObanWithPhoto();
  imagePicker.next = null;
  await tap('Take photo');
  expect(screen.queryByRole('alert')).toBeNull();
  imagePicker.next = aPicture();
  disk.full = true;
  await tap('Choose photo');
  expect(shows('no space left for the photo')).toBe(true);
  await tap('Save');
  expect(savedPhoto(app)).toBe('oban.jpg');
  expect(await photosLeft()).toEqual(['oban.jpg']);
});

test('a replaced photo goes only once the form is saved', async () => {
  const app = await editObanWithPhoto();
  imagePicker.next = aPicture({ shows: 'the back label' });
  await tap('Choose photo');
  expect(await photosLeft()).toHaveLength(2);
  await tap('Save');
  expect(await photosLeft()).toEqual([savedPhoto(app)]);
  expect(subjectOf(savedPhoto(app))).toBe('the back label');
});

test.each(['Choose photo', 'Take photo', 'Remove photo'])(
  'discarding undoes “%s”',
  async (button) => {
    const app = await editObanWithPhoto();
    await tap(button);
    await settle(2 * REMOVE_AFTER_MS);
    await tap('Cancel');
    await tap('Discard');
    expect(savedPhoto(app)).toBe('oban.jpg');
    expect(await photosLeft()).toEqual(['oban.jpg']);
  },
);

test('Save waits for a photo that is on its way', async () => {
  const app = await openNewBottle();
  const finish = keepPickerOpen();
  await tap('Choose photo');
  await tap('Save');
  expect(app.journal().bottles).toEqual([]);
  await finish(aPicture());
  await settle();
  await tap('Save');
  expect(subjectOf(savedPhoto(app))).toBe('a label');
});

test('what was typed, and the picture, survive the app being ended behind the camera', async () => {
  const killed = await openNewBottle();
  keepPickerOpen();
  await tap('Take photo');
  imagePicker.pending = aPicture({ shows: 'the new bottle' });
  const app = await killed.restart();
  await settle();
  expect(input('Name').props.value).toBe('Oban 14');
  await tap('Save');
  expect(subjectOf(savedPhoto(app))).toBe('the new bottle');
});

describe('a picture that the camera wrote after Android killed the app', () => {
  async function relaunch() {
    const killed = await openNewBottle();
    keepPickerOpen();
    await tap('Take photo');
    putFile(`${Paths.cache.uri}ImagePicker/cancelled.jpg`, '');
    putFile(`${Paths.cache.uri}ImagePicker/taken.jpg`, aPicture({ shows: 'the new bottle' }));
    rescuePhoto();
    return killed;
  }
  const inCache = () => [...files.keys()].filter((uri) => uri.startsWith(Paths.cache.uri));

  test('is back in its form', async () => {
    const app = await (await relaunch()).restart();
    await settle();
    await tap('Save');
    expect([subjectOf(savedPhoto(app)), inCache()]).toEqual(['the new bottle', []]);
  });

  test('loses its original at once, and goes at the next launch if no form wants it', async () => {
    await relaunch();
    await settle();
    expect(inCache()).toEqual([`${Paths.cache.uri}rescued.jpg`]);
    rescuePhoto();
    expect(inCache()).toEqual([]);
  });
});

test('a picture that was taken for another form is not attached', async () => {
  imagePicker.pending = aPicture();
  const app = await openNewBottle();
  await tap('Save');
  expect(savedPhoto(app)).toBeNull();
});

test('a missing file gets a placeholder, and the record keeps its name', async () => {
  const app = await editObanWithPhoto();
  fireEvent(screen.getByTestId('photo-full'), 'error');
  expect(shows('This photo is missing')).toBe(true);
  expect(isOffered('View photo')).toBe(false);
  await tap('Save');
  expect(savedPhoto(app)).toBe('oban.jpg');
});

test('a missing thumbnail appears when its file is restored', async () => {
  await launchWith({ bottles: [aBottle({ photoName: 'oban.jpg' })] });
  const thumbnail = () => screen.queryByTestId('photo-thumb', { hidden: true });
  fireEvent(thumbnail(), 'error');
  expect(thumbnail()).toBeNull();
  await act(() => choosePhoto('oban.jpg'));
  expect(thumbnail()).not.toBeNull();
});

test('Android’s Back closes the full view, and not the form', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_, found) => found(1536, 2048));
  await editObanWithPhoto();
  await tap('View photo');
  expect(isOffered('Zoom in')).toBe(true);
  await pressBack();
  expect([isOffered('Zoom in'), isOffered('Remove photo')]).toEqual([false, true]);
});
