import { withFontsFrom, withStyle } from './html.js';
import { fileNameOf, fontFace, FONTS } from './paper.js';

/** @import { Printable } from './paper.js' */

/** The files that the app itself is set in. */
const FONT_FACES = FONTS.map((font) => fontFace(font, `fonts/${font}.ttf`)).join('');

/**
 * Opens the browser's print dialog on a frame that holds the document. Cancelling is no error.
 * @param {Printable} printable
 * @param {() => void} onMade
 */
export async function printDocument({ name, html }, onMade) {
  const frame = document.createElement('iframe');
  frame.title = name;
  frame.inert = true;
  frame.style.cssText = 'position:fixed;top:0;left:0;width:0;height:0;border:0';
  frame.srcdoc = withStyle(withFontsFrom(html, location.origin), FONT_FACES);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const page = /** @type {Window} */ (frame.contentWindow);
  // A font that is still loading prints as blank space.
  await Promise.allSettled(FONTS.map((font) => page.document.fonts.load(`1em ${font}`)));
  onMade();

  const { title } = document;
  try {
    // "Save as PDF" names the file after the window's title.
    document.title = fileNameOf(name);
    page.print();
  } finally {
    document.title = title;
    // Some browsers return while their dialog still reads the frame, so it stays until the user
    // is back in the app.
    for (const event of ['pointerdown', 'keydown']) {
      addEventListener(event, () => frame.remove(), { once: true, capture: true });
    }
  }
}
