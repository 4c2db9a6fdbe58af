import { choose } from './browser.mjs';

/** Taps a button that opens the picker, and picks these contents, given by file name. */
export async function pickFiles(page, button, files) {
  await choose(
    page,
    button,
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
}
