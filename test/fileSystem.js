// A stand-in for expo-file-system, with the errors that its types document.

export const files = new Map();
const folders = new Set();

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  create({ idempotent } = {}) {
    if (folders.has(this.uri) && !idempotent) throw new Error('The folder already exists');
    folders.add(this.uri);
  }
}

export class File {
  constructor(folder, name) {
    this.folder = folder.uri;
    this.uri = `${folder.uri}/${name}`;
  }

  create({ overwrite } = {}) {
    if (!folders.has(this.folder)) throw new Error('The folder does not exist');
    if (files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    files.set(this.uri, '');
  }

  write(text) {
    files.set(this.uri, text);
  }
}
