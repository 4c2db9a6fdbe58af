// What the Jest tests of backups do alike.
import { act } from '@testing-library/react-native';
import { photoUri } from '../src/redux/device/photos/photoStore';
import { journalPatched, photosIn } from '../src/redux/records/journal/journal';
import { isOffered, launch, settle, tab, tap } from './app';
import { withoutForms } from './backups';
import { memoryDatabase } from './database';
import { documentPicker } from './native/expo-document-picker';
import { files, putFile } from './native/expo-file-system';
import { aPicture } from './pictures';
import { entriesOf } from './records';

/** Starts on the tabs, also if the records hold unfinished forms. */
export async function launchOnTabs(records, otherEntries = {}) {
  const [atLaunch, forms] = withoutForms(records);
  const app = await launch(memoryDatabase({ ...entriesOf(atLaunch), ...otherEntries }));
  act(() => void app.store.dispatch(journalPatched({ put: forms })));
  await settle();
  return app;
}

/** A picture and a thumbnail for each photo that the records name. */
export const picturesFor = (lists) =>
  Object.fromEntries(
    [...photosIn(lists)].map((name) => [
      name,
      { full: aPicture({ shows: name }), thumb: aPicture({ shows: name, width: 320 }) },
    ]),
  );

export function storePhotos(photos) {
  for (const [name, sizes] of Object.entries(photos)) {
    for (const [size, bytes] of Object.entries(sizes)) putFile(photoUri(name, size), bytes);
  }
}

/** The photo store's files, as `storePhotos` takes them. */
export function storedPhotos() {
  const photos = {};
  for (const [uri, bytes] of files) {
    const [, size, name] = /\/photos\/(\w+)\/(.+)$/.exec(uri) ?? [];
    if (name) photos[name] = { ...photos[name], [size]: bytes };
  }
  return photos;
}

/** What a job has left in the cache, apart from the file that it shared. */
export const leftovers = () => [...files.keys()].filter((uri) => /\/cache\/(?!shared)/.test(uri));

export async function openInRestore(content) {
  documentPicker.next = { name: 'whisky-journal.zip', content };
  if (isOffered('Choose a file')) return tap('Choose a file');
  await tab('More');
  await tap('Restore');
}

export async function openRecentlyDeleted() {
  await tab('More');
  await tap('Recently deleted');
}

export async function emptyRecentlyDeleted() {
  await openRecentlyDeleted();
  await tap('Empty');
  await tap('Erase');
  await settle(2000);
}
