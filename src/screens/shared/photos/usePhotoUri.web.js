import { useEffect, useState } from 'react';
import { photoFile } from '../../../redux/device/photos/photoStore.web';

/** An image that scrolls past may still be fetching its address. */
const REVOKE_AFTER_MS = 2000;

/**
 * The address lives only as long as the picture is shown, so a long list keeps no more in memory
 * than a short one.
 * @type {typeof import('./usePhotoUri.js').usePhotoUri}
 */
export const usePhotoUri = (name, size) => {
  const [found, setFound] = useState(/** @type {string | null | undefined} */ (undefined));

  useEffect(() => {
    let shown = true;
    /** @type {string | null} */
    let uri = null;
    void photoFile(name, size)
      .catch(() => null)
      .then((blob) => {
        if (!shown) return;
        uri = blob && URL.createObjectURL(blob);
        setFound(uri);
      });
    return () => {
      shown = false;
      if (uri) setTimeout(URL.revokeObjectURL, REVOKE_AFTER_MS, uri);
    };
  }, [name, size]);

  return found;
};
