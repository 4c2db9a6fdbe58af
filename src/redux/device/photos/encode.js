import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, storedSize } from './photo.js';
import { PhotoProblem } from './problems.js';

/**
 * On a full disk, Android's encoder reports success and leaves a file without its end marker.
 * @param {File} jpeg
 */
function isWhole(jpeg) {
  if (jpeg.size < 2) return false;
  const handle = jpeg.open(FileMode.ReadOnly);
  try {
    handle.offset = jpeg.size - 2;
    const [first, second] = handle.readBytes(2);
    return first === 0xff && second === 0xd9;
  } finally {
    handle.close();
  }
}

/**
 * Writes a picture's pixels, upright, and nothing else of it, to a temporary JPEG.
 * @param {string} uri
 * @param {import('./photo.js').PhotoSize} size
 */
export async function encode(uri, size) {
  const context = ImageManipulator.manipulate(uri);
  // Decoded pictures are too large to be left to the garbage collector.
  /** @type {{release: () => void}[]} */
  const inMemory = [context];
  try {
    const original = await context.renderAsync().catch(() => {
      throw new PhotoProblem('noImage');
    });
    inMemory.push(original);
    const resized = await context.resize(storedSize(original, size)).renderAsync();
    inMemory.push(resized);
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const jpeg = new File(saved.uri);
    if (isWhole(jpeg)) return saved.uri;
    jpeg.delete();
    throw new PhotoProblem('diskFull');
  } finally {
    for (const shared of inMemory) shared.release();
  }
}
