import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfThere } from '../files/deleteIfThere.js';
import { encode } from './encode.js';

// If Android kills the app behind the camera, the picker forgets that it was waiting. The camera
// has still written its picture, with the place where it was taken, into the picker's folder.

export const pickerFolder = () => new Directory(Paths.cache, 'ImagePicker');
const rescuedFile = () => new File(Paths.cache, 'rescued.jpg');

let rescuing = Promise.resolve();

async function rescue() {
  deleteIfThere(rescuedFile());
  const folder = pickerFolder();
  if (!folder.exists) return;
  try {
    // A camera that was cancelled leaves an empty file.
    const picture = folder.list().find((entry) => entry instanceof File && entry.size > 0);
    if (picture) await new File(await encode(picture.uri, 'full')).move(rescuedFile());
  } finally {
    deleteIfThere(folder);
  }
}

/** At launch: keeps the pixels of a picture that was left behind, until the next launch. */
export function rescuePhoto() {
  rescuing = rescue().catch(() => {});
}

/** @returns {Promise<string | null>} Its uri, for the caller to move away. */
export async function rescuedPhoto() {
  await rescuing;
  return rescuedFile().exists ? rescuedFile().uri : null;
}
