/**
 * expo-file-system refuses to delete what is not there.
 * @param {import('expo-file-system').File | import('expo-file-system').Directory} entry
 */
export function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}
