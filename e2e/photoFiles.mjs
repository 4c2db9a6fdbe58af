import { choose } from './browser.mjs';

export const PLACE = 'Port Ellen';

/** An EXIF segment that says to turn the picture clockwise, and where it was taken. */
function exifSegment() {
  const tiff = Buffer.from(
    [
      '4d4d002a 00000008', // big-endian, with the first directory at 8
      '0002',
      '0112 0003 00000001 00060000', // Orientation: 6
      '8825 0004 00000001 00000026', // the GPS directory is at 38
      '00000000',
      '0003',
      '0001 0002 00000002 4e000000', // GPSLatitudeRef: N
      '0002 0005 00000003 00000050', // GPSLatitude, at 80
      '001c 0007 0000000a 00000068', // GPSAreaInformation, at 104
      '00000000',
      '00000037 00000001 00000025 00000001 00000030 00000001', // 55° 37′ 48″
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  );
  const segment = Buffer.concat([
    Buffer.from('ffe10000', 'hex'),
    Buffer.from('Exif\0\0'),
    tiff,
    Buffer.from(PLACE),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return segment;
}

/** A bottle as a phone's camera saves it: on its side. Upright, it has a red cap at the top. */
export async function sidewaysJpeg(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    for (const [color, ...box] of [
      ['#33414a', 0, 0, 4000, 3000],
      ['#b8701a', 500, 1300, 900, 400],
      ['#b8701a', 1300, 950, 2500, 1100],
      ['#f4eee2', 2000, 1050, 1300, 900],
      ['#ff0000', 200, 1280, 400, 440],
    ]) {
      context.fillStyle = color;
      context.fillRect(...box);
    }
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const plain = Buffer.from(base64, 'base64');
  const buffer = Buffer.concat([plain.subarray(0, 2), exifSegment(), plain.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

/** Taps a form's photo button, and answers the browser's dialog with the file. */
export async function attach(page, file, button = 'Choose photo') {
  await choose(page, button, file);
}

/** Every stored file of one size, with its size in pixels and the color near the top of it. */
export const storedPhotos = (page, size) =>
  page.evaluate(async (store) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'photos')) return [];
    const database = await done(indexedDB.open('photos'));
    const blobs = await done(database.transaction(store).objectStore(store).getAll());
    database.close();
    return Promise.all(
      blobs.map(async (blob) => {
        const picture = await createImageBitmap(blob);
        const { width, height } = picture;
        const context = new OffscreenCanvas(width, height).getContext('2d');
        context.drawImage(picture, 0, 0);
        const top = [...context.getImageData(width / 2, height / 10, 1, 1).data];
        return { width, height, top, text: await blob.text() };
      }),
    );
  }, size);
