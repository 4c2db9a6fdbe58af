// What the browser test, the tour and the benchmark of backups do alike.
import { readFile } from 'node:fs/promises';
import { choose, userOf } from './browser.mjs';

/** Puts real JPEGs of noise into the page's photo store. `side` is the long side of the full one. */
export const seedPhotos = (page, names, side = 400) =>
  page.evaluate(
    async ([names, side]) => {
      async function jpeg(width) {
        const noise = new ImageData(Math.ceil(width / 12), Math.ceil(width / 16));
        noise.data.forEach((_, at) => (noise.data[at] = at % 4 === 3 ? 255 : Math.random() * 256));
        const canvas = new OffscreenCanvas(width, width * 0.75);
        const picture = await createImageBitmap(noise);
        canvas.getContext('2d').drawImage(picture, 0, 0, canvas.width, canvas.height);
        return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      }
      const sizes = { full: await jpeg(side), thumb: await jpeg(Math.min(side, 320)) };
      const request = indexedDB.open('photos', 1);
      request.onupgradeneeded = () =>
        Object.keys(sizes).forEach((size) => request.result.createObjectStore(size));
      await new Promise((resolve) => (request.onsuccess = resolve));
      // On disk, one transaction of many thousand photos never ends.
      for (let at = 0; at < names.length; at += 200) {
        const batch = request.result.transaction(Object.keys(sizes), 'readwrite');
        for (const [size, blob] of Object.entries(sizes)) {
          // Decoders ignore what follows a JPEG's end, and it makes each file differ.
          for (const name of names.slice(at, at + 200))
            batch.objectStore(size).put(new Blob([blob, name], blob), name);
        }
        await new Promise((resolve, reject) => {
          batch.oncomplete = resolve;
          batch.onabort = () => reject(batch.error);
        });
      }
      request.result.close();
    },
    [names, side],
  );

/** One of the page's object stores, by key. A blob is given as base64. */
export const storeOf = (page, database, store) =>
  page.evaluate(
    async ([name, store]) => {
      if (!(await indexedDB.databases()).some((one) => one.name === name)) return {};
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open(name));
      const source = database.transaction(store).objectStore(store);
      const [keys, values] = await Promise.all([source.getAllKeys(), source.getAll()].map(done));
      database.close();
      const entries = {};
      for (const [at, value] of values.entries()) {
        const bytes = value instanceof Blob && new Uint8Array(await value.arrayBuffer());
        entries[keys[at]] = bytes ? btoa(String.fromCharCode(...bytes)) : value;
      }
      return entries;
    },
    [database, store],
  );

/** Taps "Back up", and resolves to the file that the browser downloads. */
export async function backUp(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    userOf(page).tap('Back up'),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Taps a button that asks for a file, and picks this one: its bytes, or its path. */
export async function pick(page, button, file) {
  await choose(
    page,
    button,
    typeof file === 'string'
      ? file
      : { name: 'backup.zip', mimeType: 'application/zip', buffer: file },
  );
}
