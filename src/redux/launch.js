import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { rescuePhoto } from './device/photos/rescue.js';
import { phoneDatabase } from './device/storage/phoneDatabase.js';
import { openJournal } from './store.js';

/** Opens this device's journal. A phone runs one copy of the app, so there is none to take it from. */
export function launchJournal() {
  rescuePhoto();
  return openJournal(phoneDatabase(createAsyncStorage('journal')));
}
