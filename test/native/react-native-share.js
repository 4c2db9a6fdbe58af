import { Platform } from 'react-native';
import { File, Paths } from './expo-file-system';

/** `shared` has each file that reached another app, as `{name, type, bytes}`, or `{message}`. */
export const shareSheet = { dismissed: false, shared: [] };

async function open({ message, url, urls = url ? [url] : [], type, failOnCancel = true }) {
  const handed = urls.map((uri) => {
    // Android's file provider serves only the cache.
    if (!uri.startsWith(Paths.cache.uri)) throw new Error(`Failed to find a root for ${uri}`);
    const file = new File(uri);
    return { name: file.name, type, bytes: file.read() };
  });
  if (!shareSheet.dismissed) shareSheet.shared.push(...handed, ...(message ? [{ message }] : []));
  // Android's chooser reports a cancel either way, and the module never hears which app was chosen.
  if (!shareSheet.dismissed && Platform.OS !== 'android') return { success: true };
  if (failOnCancel) throw new Error('User did not share');
  return { success: false, dismissedAction: true };
}

const Share = { open: jest.fn() };
export default Share;

beforeEach(() => {
  Object.assign(shareSheet, { dismissed: false, shared: [] });
  Share.open.mockReset().mockImplementation(open);
});
