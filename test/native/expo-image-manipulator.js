import { aPicture, readPicture } from '../pictures';
import { disk, File, files, Paths, putFile } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** The native objects that have not been released. */
export const inMemory = new Set();

beforeEach(() => inMemory.clear());

let saves = 0;

class SharedObject {
  constructor() {
    inMemory.add(this);
  }

  assertLive() {
    if (!inMemory.has(this)) throw new Error('Cannot use shared object that was already released');
  }

  release() {
    inMemory.delete(this);
  }
}

class ImageRef extends SharedObject {
  constructor(pixels) {
    super();
    Object.assign(this, pixels);
  }

  async saveAsync() {
    this.assertLive();
    const { shows, width, height } = this;
    const bytes = aPicture({ shows, width, height, exif: null });
    const file = new File(Paths.cache, 'ImageManipulator', `${++saves}.jpg`);
    if (disk.full) {
      // Android ignores the encoder's failure, and returns what it had written.
      file.create({ intermediates: true });
      files.set(file.uri, bytes.subarray(0, 8));
    } else putFile(file.uri, bytes);
    return { uri: file.uri, width, height };
  }
}

class Context extends SharedObject {
  constructor(uri) {
    super();
    this.uri = uri;
  }

  resize(size) {
    this.size = size;
    return this;
  }

  async renderAsync() {
    this.assertLive();
    const { shows, width, height, exif } = readPicture(await new File(this.uri).bytes());
    const size =
      this.size ?? (exif?.sideways ? { width: height, height: width } : { width, height });
    if (!(size.width >= 1 && size.height >= 1)) throw new Error('width and height must be > 0');
    return new ImageRef({ shows, ...size });
  }
}

export const ImageManipulator = { manipulate: (uri) => new Context(uri) };
