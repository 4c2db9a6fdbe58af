import { useEffect } from 'react';
import { holdPhotos } from '../../../redux/device/photos/holds';

/**
 * Keeps a form's photo for as long as the form shows it.
 * @param {string | null | undefined} name
 */
export function useHeldPhoto(name) {
  useEffect(() => (name ? holdPhotos([name]) : undefined), [name]);
}
