import { photoUri } from '../../../redux/device/photos/photoStore';

/**
 * @param {string} name
 * @param {import('../../../redux/device/photos/photo').PhotoSize} size
 * @returns {string | null | undefined} Undefined while it is read, and null if it is missing.
 */
export const usePhotoUri = (name, size) => photoUri(name, size);
