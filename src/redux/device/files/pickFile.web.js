import { getDocumentAsync } from 'expo-document-picker';

/** @type {typeof import('./pickFile.js').pickFiles} */
export async function pickFiles({ types, multiple = true }) {
  // By default the picker reads each whole file as base64, however large it is.
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ name, file, uri }) => {
    const blob = /** @type {Blob} */ (file);
    return {
      name,
      blob,
      size: blob.size,
      bytes: async () => new Uint8Array(await blob.arrayBuffer()),
      dispose: () => URL.revokeObjectURL(uri),
    };
  });
}

/** @type {typeof import('./pickFile.js').pickFile} */
export const pickFile = async ({ types }) =>
  (await pickFiles({ types, multiple: false }))[0] ?? null;
