// Makes and reads real zips on the stand-in disk, and refuses what the module's Java refuses.
import { posix } from 'node:path';
import { listZip, zipOf } from '../zip';
import { files, putFile } from './expo-file-system';

export const NO_COMPRESSION = 0;
export const BEST_SPEED = 1;

/** `beforeFile` may throw, or return a promise to hold a job up. `unpacked` has each entry's name. */
export const zipArchive = { beforeFile: () => {}, unpacked: [] };

const listeners = new Set();

beforeEach(() => {
  Object.assign(zipArchive, { beforeFile: () => {}, unpacked: [] });
  listeners.clear();
});

const failure = (code, message) => Object.assign(new Error(message), { code });

/** The module takes what follows "file://" as a path, and decodes nothing. */
const uriOf = (path) => `file://${encodeURI(path.replace(/^file:\/\//, ''))}`;

function read(path) {
  const bytes = files.get(uriOf(path));
  if (!bytes) throw failure('ERR_FILE_NOT_FOUND', `Couldn't open file ${path}.`);
  return bytes;
}

export function subscribe(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const report = (progress) => listeners.forEach((listener) => listener({ progress }));

/** A cancel is reported at once, while the job only notices it before its next file. */
function eachFile(items, visit, signal, code) {
  const cancelled = failure('ERR_CANCELLED', 'Operation cancelled');
  async function work() {
    report(0);
    for (const item of items) {
      await zipArchive.beforeFile(item);
      if (signal?.aborted) throw cancelled;
      visit(item);
      // Android counts a list's files as it meets them, so it is always done.
      report(1);
    }
    report(1);
  }
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(cancelled));
    work().then(resolve, (error) => reject(failure(error.code ?? code, error.message)));
  });
}

export async function zip(paths, target, { compressionLevel, signal }) {
  // Android adds to a zip that is already there.
  if (files.has(uriOf(target))) throw failure('ERR_ZIP', 'The target exists');
  const entries = new Map();
  const add = (path) => entries.set(posix.basename(path), read(path));
  await eachFile(paths, add, signal, 'ERR_ZIP');
  const named = [...entries].map(([name, content]) => ({ name, content }));
  putFile(uriOf(target), zipOf(named, compressionLevel));
  return target;
}

function entriesOf(source) {
  const bytes = read(source);
  try {
    return listZip(bytes);
  } catch {
    throw failure('ERR_CORRUPT_ARCHIVE', 'Zip headers not found. Probably not a zip file');
  }
}

export const listContents = async (source) =>
  entriesOf(source).map(({ name, size, compressedSize, encrypted }) => ({
    path: name,
    size,
    compressedSize,
    isDirectory: name.endsWith('/'),
    isEncrypted: encrypted,
  }));

export async function unzip(source, target, { entries, signal }) {
  const isWanted = ({ name }) =>
    entries?.some((wanted) => `${name.replace(/\\/g, '/')}/`.startsWith(`${wanted}/`)) ?? true;
  const selected = entriesOf(source).filter(isWanted);
  if (entries && selected.length === 0) {
    throw failure('ERR_INVALID_ARGS', 'None of the requested entries were found in the archive');
  }
  const folder = posix.join(target.replace(/^file:\/\//, ''), '/');
  function extract(entry) {
    const path = posix.join(folder, entry.name);
    if (!path.startsWith(folder)) throw failure('ERR_UNSAFE_PATH', 'Found Zip Path Traversal');
    if (entry.encrypted) throw failure('ERR_WRONG_PASSWORD', 'Wrong password');
    zipArchive.unpacked.push(entry.name);
    if (!entry.name.endsWith('/')) putFile(uriOf(path), entry.read());
  }
  await eachFile(selected, extract, signal, 'ERR_UNZIP');
  return target;
}
