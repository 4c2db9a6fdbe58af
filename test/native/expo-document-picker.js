import { extname } from 'node:path';
import { handOver } from './expo-file-system';

/** `next` is what the user picks: `{name, content, mimeType?}`, several, null to cancel, or an Error. */
export const documentPicker = { next: null };

const USUAL_TYPES = { '.csv': 'text/comma-separated-values', '.zip': 'application/zip' };

let open = false;

beforeEach(() => {
  documentPicker.next = null;
  open = false;
});

function assetOf({ name, content, ...file }, types) {
  const mimeType = file.mimeType ?? USUAL_TYPES[extname(name)] ?? 'application/octet-stream';
  const offered = ['*/*', mimeType, mimeType.replace(/\/.*/, '/*')];
  if (!types.some((one) => offered.includes(one))) throw new Error(`${name} is greyed out`);
  // Android providers need not tell the size.
  return { name, uri: handOver(name, content), mimeType, size: null };
}

export async function getDocumentAsync({ type = '*/*', multiple, copyToCacheDirectory = true }) {
  if (copyToCacheDirectory)
    throw new Error('This copy freezes Android, and is a second one on iOS');
  const types = [type].flat();
  if (types.length === 0) throw new Error('The list of types is empty');
  if (open) throw new Error('Different document picking in progress');
  open = true;
  const picked = await documentPicker.next;
  open = false;
  if (picked instanceof Error) throw picked;
  if (!picked) return { canceled: true, assets: null };

  const chosen = [picked].flat();
  if (chosen.length > 1 && !multiple) throw new Error('Only one file can be chosen');
  return { canceled: false, assets: chosen.map((file) => assetOf(file, types)) };
}
