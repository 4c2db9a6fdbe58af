import { CameraType, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { encode } from './encode.web.js';
import { adoptPhoto } from './photoStore.web.js';
import { PhotoProblem } from './problems.js';

/** @import { PhotoSource } from './picker.js' */

/** Only on a phone or a tablet does a browser open the camera. Elsewhere it asks for a file. */
export const canTakePhoto = () => matchMedia('(pointer: coarse)').matches;

/**
 * @param {string} name
 * @param {Promise<import('expo-image-picker').ImagePickerResult>} picking
 */
async function store(name, picking) {
  // In a browser, the picker fails only for a file that is no picture.
  const { assets } = await picking.catch(() => {
    throw new PhotoProblem('noImage');
  });
  if (!assets?.[0].file) return false;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  await adoptPhoto(name, { full: await encode(file, 'full') });
  return true;
}

/** @type {PhotoSource} */
export const choosePhoto = (name) => store(name, launchImageLibraryAsync());

/** @type {typeof import('./picker.js').takePhoto} */
export async function takePhoto(name, beforeOpening) {
  await beforeOpening?.();
  return store(name, launchCameraAsync({ cameraType: CameraType.back }));
}

/**
 * A browser keeps no picture for a page that it has ended.
 * @type {PhotoSource}
 */
export const recoverPhoto = async () => false;
