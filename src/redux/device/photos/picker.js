import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { deleteIfThere } from '../files/deleteIfThere.js';
import { encode } from './encode.js';
import { adoptPhoto } from './photoStore.js';
import { PhotoProblem } from './problems.js';
import { pickerFolder, rescuedPhoto } from './rescue.js';

/** @import { ImagePickerOptions, ImagePickerResult } from 'expo-image-picker' */

/**
 * Gets a picture from the user and stores it under the name. False if none came.
 * @typedef {(name: string) => Promise<boolean>} PhotoSource
 */

/** @type {ImagePickerOptions} At full quality, so that a picture is compressed only once. */
const OPTIONS = { mediaTypes: 'images', quality: 1 };

const ANDROID_10 = 29;

/** Before Android 10, the picker would demand the storage permission too. */
export const canTakePhoto = () => Platform.OS !== 'android' || Platform.Version >= ANDROID_10;

/**
 * @param {string} name
 * @param {ImagePickerResult} result
 */
async function store(name, { assets }) {
  if (!assets) return false;
  try {
    await adoptPhoto(name, { full: await encode(assets[0].uri, 'full') });
    return true;
  } finally {
    // The picker's copies still say where they were taken. An asset's own uri may be the user's
    // original, so it is never the one that is deleted.
    deleteIfThere(pickerFolder());
  }
}

/** @type {PhotoSource} */
export const choosePhoto = async (name) => store(name, await launchImageLibraryAsync(OPTIONS));

/**
 * @param {string} name
 * @param {() => unknown} [beforeOpening] Awaited, since Android may end the app behind the camera.
 */
export async function takePhoto(name, beforeOpening) {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new PhotoProblem('denied');
  await beforeOpening?.();
  const result = await launchCameraAsync(OPTIONS).catch((error) => {
    const noCamera = error.code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT';
    throw noCamera ? new PhotoProblem('noCamera') : error;
  });
  return store(name, result);
}

/**
 * The picture that was taken while Android had ended the app.
 * @type {PhotoSource}
 */
export async function recoverPhoto(name) {
  const full = await rescuedPhoto();
  if (full) {
    await adoptPhoto(name, { full });
    return true;
  }
  // The picker has the result if only the app's window was ended.
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? store(name, result) : false;
}
