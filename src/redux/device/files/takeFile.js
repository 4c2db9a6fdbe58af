import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { newId } from '../../common/collections.js';
import { deleteIfThere } from './deleteIfThere.js';

/** @type {Set<string>} */
const inUse = new Set();

/**
 * Brings a file that the system has handed over into the app's cache.
 * @param {{name: string, uri: string}} handed
 * @returns {Promise<import('./pickFile.js').PickedFile>}
 */
export async function takeFile({ name, uri }) {
  const folder = new Directory(Paths.cache, 'incoming');
  folder.create({ idempotent: true });
  // What a kill left behind.
  for (const old of folder.list()) if (!inUse.has(old.name)) old.delete();

  const own = new File(folder, newId());
  inUse.add(own.name);
  function dispose() {
    inUse.delete(own.name);
    deleteIfThere(own);
  }
  try {
    // Android lends the user's file. `File.copy` would make an empty copy of one that its provider
    // streams. iOS has made a copy already, which is the app's to remove.
    if (Platform.OS === 'android') await copyAsync({ from: uri, to: own.uri });
    else await new File(uri).move(own);
  } catch (error) {
    dispose();
    throw error;
  }
  // Some Android providers tell no size, so it is the copy's.
  return { name, uri: own.uri, size: own.size, bytes: () => own.bytes(), dispose };
}
