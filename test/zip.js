// Real zip files, made and read with nothing but zlib: for the stand-in of the phones' zip module,
// and for tests that need a file with a given fault.
import { crc32, deflateRawSync, inflateRawSync } from 'node:zlib';

const LOCAL_HEADER = 0x04034b50;
const CENTRAL_HEADER = 0x02014b50;
const END = 0x06054b50;
const DEFLATED = 8;
const UTF8_NAME = 0x800;
const FIRST_OF_JANUARY_1980 = 0x21;

/** Little-endian numbers, each given as [bytes, value]. */
const packed = (...fields) =>
  Buffer.concat(
    fields.map(([length, value]) => {
      const bytes = Buffer.alloc(length);
      bytes.writeUIntLE(value, 0, length);
      return bytes;
    }),
  );

/** Each file is `{name, content}`. It may claim another `crc` or `size`, or to be `encrypted`. */
export function zipOf(files, level = 1) {
  const parts = [];
  const directory = [];
  let offset = 0;
  for (const { name, content, crc, size, encrypted } of files) {
    const [bytes, nameBytes] = [Buffer.from(content), Buffer.from(name)];
    const data = deflateRawSync(bytes, { level });
    const facts = packed(
      [2, 20],
      [2, UTF8_NAME | (encrypted ? 1 : 0)],
      [2, DEFLATED],
      [2, 0],
      [2, FIRST_OF_JANUARY_1980],
      [4, crc ?? crc32(bytes)],
      [4, data.length],
      [4, size ?? bytes.length],
      [2, nameBytes.length],
      [2, 0],
    );
    const place = packed([6, 0], [4, 0], [4, offset]);
    directory.push(packed([4, CENTRAL_HEADER], [2, 20]), facts, place, nameBytes);
    parts.push(Buffer.concat([packed([4, LOCAL_HEADER]), facts, nameBytes, data]));
    offset += parts.at(-1).length;
  }
  const list = Buffer.concat(directory);
  const count = [2, files.length];
  const end = packed([4, END], [4, 0], count, count, [4, list.length], [4, offset], [2, 0]);
  return Buffer.concat([...parts, list, end]);
}

/** Lists a zip. An entry's `read` unpacks it, and throws if it fails its checksum. */
export function listZip(zip) {
  const end = zip.lastIndexOf(packed([4, END]));
  if (end < 0 || end + 22 > zip.length) throw new Error('Zip headers not found');
  let at = zip.readUInt32LE(end + 16);
  return Array.from({ length: zip.readUInt16LE(end + 10) }, () => {
    const header = zip.subarray(at);
    const [nameLength, extra, comment] = [28, 30, 32].map((field) => header.readUInt16LE(field));
    at += 46 + nameLength + extra + comment;
    const name = header.toString('utf8', 46, 46 + nameLength);
    const compressedSize = header.readUInt32LE(20);
    function read() {
      const local = zip.subarray(header.readUInt32LE(42));
      const start = 30 + local.readUInt16LE(26) + local.readUInt16LE(28);
      const data = local.subarray(start, start + compressedSize);
      const bytes = header.readUInt16LE(10) === DEFLATED ? inflateRawSync(data) : data;
      if (crc32(bytes) !== header.readUInt32LE(16)) {
        throw new Error(`Reached end of entry, but crc verification failed for ${name}`);
      }
      return bytes;
    }
    const encrypted = (header.readUInt16LE(8) & 1) === 1;
    return { name, size: header.readUInt32LE(24), compressedSize, encrypted, read };
  });
}

/** A zip's files, as `zipOf` takes them. */
export const filesOfZip = (zip) =>
  listZip(zip).map(({ name, read }) => ({ name, content: read() }));
