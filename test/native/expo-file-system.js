// A disk in memory, which refuses what the module's Kotlin and Swift refuse.
import { posix } from 'node:path';
import { Platform } from 'react-native';

const APP = 'file:///app';

/** Each file's bytes, by its uri. */
export const files = new Map();
const folders = new Set();

/** The files that other apps lend on Android, by their uris. */
const lent = new Map();

/**
 * Once `full` is set, every write fails. Moving and deleting still work. `crashed` tells of a failure
 * that JavaScript could not have caught. `pickedFolder` is null for a cancel.
 */
export const disk = {};

beforeEach(() => {
  Object.assign(disk, { full: false, crashed: false, pickedFolder: `${APP}/picked` });
  lent.clear();
  files.clear();
  folders.clear();
  for (const name of ['cache', 'documents', 'bundle', 'tmp', 'picked'])
    folders.add(`${APP}/${name}`);
});

afterEach(() => expect(disk.crashed).toBe(false));

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const under = (path, paths) => [...paths].filter((other) => other.startsWith(`${path}/`));

function refuseIf(refused, message) {
  if (refused) throw new Error(message);
}

function store(path, bytes) {
  refuseIf(!folders.has(parentOf(path)), 'No such file or directory');
  refuseIf(folders.has(path), 'A folder with the same name already exists');
  refuseIf(disk.full, 'write failed: ENOSPC (No space left on device)');
  files.set(path, Buffer.from(bytes));
}

/** Writes a file, and its folders, as another native module would. Returns its uri. */
export function putFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** The uri that a picker or "Open with" gives: on Android the user's own file, on iOS a copy. */
export function handOver(name, content) {
  if (Platform.OS !== 'android') return putFile(`${APP}/tmp/Inbox/${encodeURI(name)}`, content);
  const uri = `content://documents/${lent.size}/${encodeURIComponent(name)}`;
  lent.set(uri, Buffer.from(content));
  return uri;
}

/** From expo-file-system/legacy. */
export async function copyAsync({ from, to }) {
  await null;
  refuseIf(!lent.has(from), 'Permission Denial: opening provider');
  store(to, lent.get(from));
}

const coded = (code, message) => Object.assign(new Error(message), { code });

class Entry {
  constructor(...parts) {
    const [first, ...rest] = parts.map((part) => part.uri ?? part);
    refuseIf(!first.startsWith('file:///'), 'URI is not absolute');
    const joined = posix.join(first.slice('file://'.length), ...rest.map(encodeURI));
    this.path = `file://${joined.replace(/\/$/, '')}`;
  }

  get name() {
    return decodeURIComponent(posix.basename(this.path));
  }

  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }

  checkPermission() {
    refuseIf(!this.path.startsWith(`${APP}/`), 'Missing permission for accessing the file');
  }

  prepare({ overwrite, intermediates }) {
    this.checkPermission();
    refuseIf(this.exists && !overwrite, 'Unable to create file or directory: it already exists');
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    refuseIf(!this.parentDirectory.exists, 'Unable to create: the parent does not exist');
  }

  delete() {
    this.checkPermission();
    refuseIf(!this.exists, `Unable to delete: uri '${this.uri}' does not exist`);
    for (const held of [files, folders]) {
      for (const path of [this.path, ...under(this.path, held.keys())]) held.delete(path);
    }
  }

  relocate(destination, { overwrite } = {}, moving) {
    refuseIf(!this.exists, 'The source does not exist');
    const inside = destination instanceof Directory && (this instanceof File || destination.exists);
    const target = inside ? new this.constructor(destination, this.name) : destination;
    refuseIf(target.constructor !== this.constructor, 'Unable to move a folder to a file');
    if (target.exists && !overwrite) {
      throw coded('ERR_DESTINATION_ALREADY_EXISTS', 'Destination already exists');
    }
    target.prepare({ overwrite });
    if (target.exists) target.delete();
    const renamed = (path) => target.path + path.slice(this.path.length);
    for (const path of [
      this.path,
      ...under(this.path, folders),
      ...under(this.path, files.keys()),
    ]) {
      if (folders.has(path)) folders.add(renamed(path));
      else if (moving) files.set(renamed(path), files.get(path));
      else store(renamed(path), files.get(path));
    }
    if (!moving) return;
    this.delete();
    this.path = target.path;
  }

  rename(name) {
    this.moveSync(new this.constructor(this.parentDirectory, name));
  }

  copySync(destination, options) {
    this.relocate(destination, options, false);
  }

  moveSync(destination, options) {
    this.relocate(destination, options, true);
  }

  // These two finish later, so a caller that does not wait finds nothing yet.
  async copy(destination, options) {
    await null;
    this.copySync(destination, options);
  }

  async move(destination, options) {
    await null;
    this.moveSync(destination, options);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!disk.pickedFolder) throw coded('ERR_PICKER_CANCELLED', 'The file picker was cancelled');
    return new Directory(disk.pickedFolder);
  }

  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return folders.has(this.path);
  }

  create(options = {}) {
    if (this.exists && options.idempotent) return;
    this.prepare(options);
    folders.add(this.path);
  }

  list() {
    refuseIf(!this.exists, 'The folder does not exist');
    const own = (paths) => [...paths].filter((path) => parentOf(path) === this.path);
    return [
      ...own(folders).map((path) => new Directory(path)),
      ...own(files.keys()).map((path) => new File(path)),
    ];
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }

  get exists() {
    return files.has(this.path);
  }

  get size() {
    return files.get(this.path)?.length ?? null;
  }

  create(options = {}) {
    this.prepare(options);
    files.set(this.path, Buffer.alloc(0));
  }

  /** As on Android, the old content is gone even if the write then fails. */
  write(content, { append, encoding } = {}) {
    disk.crashed ||= Boolean(append && disk.full && Platform.OS === 'ios');
    if (!append || !this.exists) this.create({ overwrite: true });
    store(this.path, Buffer.concat([this.read(), Buffer.from(content, encoding)]));
  }

  read() {
    refuseIf(!this.exists, `${this.uri}: open failed: ENOENT (No such file or directory)`);
    return files.get(this.path);
  }

  bytesSync() {
    return new Uint8Array(this.read());
  }

  textSync() {
    return this.read().toString();
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return this.textSync();
  }

  async base64() {
    return this.read().toString('base64');
  }

  open(mode = FileMode.ReadWrite) {
    this.read();
    if (mode === FileMode.Truncate) this.create({ overwrite: true });
    return new FileHandle(this, mode);
  }
}

class FileHandle {
  constructor(file, mode) {
    Object.assign(this, { file, mode, offset: mode === FileMode.Append ? file.size : 0 });
  }

  get size() {
    return this.offset === null ? null : this.file.size;
  }

  readBytes(length) {
    refuseIf(this.offset === null || !this.mode.includes('r'), 'Unable to read from the handle');
    const bytes = new Uint8Array(this.file.read().subarray(this.offset, this.offset + length));
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    refuseIf(this.offset === null || !this.mode.includes('w'), 'Unable to write to the handle');
    const old = this.file.read();
    const end = this.offset + bytes.length;
    store(this.file.path, Buffer.concat([old.subarray(0, this.offset), bytes, old.subarray(end)]));
    this.offset = end;
  }

  close() {
    this.offset = null;
  }
}

export const FileMode = {
  ReadWrite: 'rw',
  ReadOnly: 'r',
  WriteOnly: 'w',
  Append: 'wa',
  Truncate: 'wt',
};

export const Paths = {
  get bundle() {
    return new Directory(APP, 'bundle');
  },
  get cache() {
    return new Directory(APP, 'cache');
  },
  get document() {
    return new Directory(APP, 'documents');
  },
  get availableDiskSpace() {
    return disk.full ? 0 : 2 ** 34;
  },
};
