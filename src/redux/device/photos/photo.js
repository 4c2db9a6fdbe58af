import { newId } from '../../common/collections.js';

/** @typedef {'full' | 'thumb'} PhotoSize */

/** The longest side of each stored file, in pixels. */
const LONGEST_SIDE = { full: 2048, thumb: 320 };

export const JPEG_QUALITY = 0.8;

export const newPhotoName = () => `${newId()}.jpg`;

/**
 * Whether it is safe as the name of a file: it can't be a path.
 * @param {unknown} value
 * @returns {value is string}
 */
export const isPhotoName = (value) => typeof value === 'string' && /^[\w-]{1,40}\.jpg$/.test(value);

/** @param {string} name */
export function assertPhotoName(name) {
  if (!isPhotoName(name)) throw new Error(`“${name}” is not the name of a photo`);
}

/**
 * A picture's size once stored. A small one is not enlarged.
 * @param {{width: number, height: number}} picture
 * @param {PhotoSize} size
 */
export function storedSize({ width, height }, size) {
  const scale = Math.min(1, LONGEST_SIDE[size] / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
