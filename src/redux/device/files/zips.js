import { File, FileMode } from 'expo-file-system';

/** The zip module drops "file://" from a uri, but does not decode it. */
export const pathOf = (/** @type {string} */ uri) => decodeURIComponent(uri);

/**
 * A file's first two bytes, which in a zip are "PK".
 * @param {string} uri
 */
export function startOf(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(2, handle.size ?? 0));
  } finally {
    handle.close();
  }
}
