import { captureRef } from 'react-native-view-shot';

/**
 * Draws a view as a PNG, for `shareFiles`. That moves it out of Android's external cache, which
 * the share sheet can't read.
 * @param {import('react-native').View} view
 * @returns {Promise<{uri: string} | {blob: Blob}>}
 */
export async function takePicture(view) {
  // By default, iOS gives a blank picture of a view that is much taller than the screen.
  const path = await captureRef(view, { format: 'png', useRenderInContext: true });
  // Android answers with an address, and iOS with a bare path.
  return { uri: path.startsWith('/') ? `file://${path}` : path };
}
