import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { phoneDatabase } from './device/storage/phoneDatabase.js';
import { openJournal } from './store.js';

/** Opens this device's journal. A phone runs one copy of the app, so there is none to take it from. */
export const launchJournal = () => openJournal(phoneDatabase(createAsyncStorage('journal')));
