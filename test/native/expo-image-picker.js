import { Platform } from 'react-native';
import { aPicture } from '../pictures';
import { Paths, putFile } from './expo-file-system';

/**
 * `next` is what the user takes or chooses: bytes, null to cancel, an Error, or a promise of one.
 * `pending` is a picture that was taken while Android had ended the app's window. A killed process
 * has none.
 */
export const imagePicker = {};

beforeEach(() => {
  Object.assign(imagePicker, { next: aPicture(), pending: null, allowed: true, hasCamera: true });
});

let picks = 0;

const refusal = (code, message) => Object.assign(new Error(message), { code });

function resultOf(picked) {
  if (picked instanceof Error) throw picked;
  if (!picked) return { canceled: true, assets: null };
  const uri = putFile(`${Paths.cache.uri}ImagePicker/${++picks}.jpeg`, picked);
  return { canceled: false, assets: [{ uri, type: 'image' }] };
}

export async function requestCameraPermissionsAsync() {
  const granted = imagePicker.allowed;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
}

export const launchImageLibraryAsync = async () => resultOf(await imagePicker.next);

export async function launchCameraAsync() {
  if (!imagePicker.hasCamera) {
    throw refusal('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'Failed to resolve activity');
  }
  const needsStorage = Platform.OS === 'android' && Platform.Version < 29;
  if (!imagePicker.allowed || needsStorage) {
    throw refusal('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions');
  }
  return resultOf(await imagePicker.next);
}

export async function getPendingResultAsync() {
  const { pending } = imagePicker;
  imagePicker.pending = null;
  return pending && resultOf(pending);
}
