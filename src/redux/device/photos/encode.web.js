import { JPEG_QUALITY, storedSize } from './photo.js';
import { PhotoProblem } from './problems.js';

/** Milder protections change a pixel by a shade, which no one sees. */
const NEARLY_WHITE = 240;

/**
 * To resist fingerprinting, a browser may answer every read of a canvas with noise.
 * @param {OffscreenCanvasRenderingContext2D} white
 */
const readsAsNoise = (white) =>
  white
    .getImageData(0, 0, Math.min(white.canvas.width, 16), 1)
    .data.some((value) => value < NEARLY_WHITE);

/**
 * A picture's pixels, upright, and nothing else of it, as a JPEG. In a browser,
 * expo-image-manipulator would make a full-size PNG at each step, and never free it.
 * @param {Blob} file
 * @param {import('./photo.js').PhotoSize} size
 */
export async function encode(file, size) {
  const picture = await createImageBitmap(file).catch(() => {
    throw new PhotoProblem('noImage');
  });
  try {
    const { width, height } = storedSize(picture, size);
    const canvas = new OffscreenCanvas(width, height);
    const context = /** @type {OffscreenCanvasRenderingContext2D} */ (canvas.getContext('2d'));
    // A JPEG would turn what is transparent black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    if (readsAsNoise(context)) throw new PhotoProblem('scrambled');
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    picture.close();
  }
}
