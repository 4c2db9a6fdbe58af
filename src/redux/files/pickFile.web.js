import { getDocumentAsync } from 'expo-document-picker';

/** @type {typeof import('./pickFile.js').pickFile} */
export async function pickFile({ types }) {
  // By default the picker reads the whole file as base64, however large it is.
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  if (!assets?.[0]?.file) return null;
  const [{ file, uri }] = assets;
  return {
    name: file.name,
    size: file.size,
    blob: file,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    dispose: () => URL.revokeObjectURL(uri),
  };
}
