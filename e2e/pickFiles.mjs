import { userOf } from './browser.mjs';

/** Taps a button that opens the picker, and picks these contents, given by file name. */
export async function pickFiles(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), userOf(page).tap(button)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
}
