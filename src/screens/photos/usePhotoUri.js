import { photoUri } from '../../redux/photos/photoStore';

/**
 * @param {string} name
 * @param {import('../../redux/photos/photo').PhotoSize} size
 * @returns {string | null | undefined} Undefined while it is read, and null if it is missing.
 */
export const usePhotoUri = (name, size) => photoUri(name, size);
