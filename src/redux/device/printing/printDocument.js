import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { shareFiles } from '../files/shareFiles.js';
import { withStyle } from './html.js';
import { fileNameOf, fontFace, FONTS, MARGIN_MM, paperFor } from './paper.js';

/** @import { Printable } from './paper.js' */

const MARGIN = Math.round((MARGIN_MM / 25.4) * 72);

/** The web view that prints can't reach the app's fonts, so they go inline. */
async function inlineFonts() {
  const folder = Platform.OS === 'android' ? 'fonts/' : '';
  const faces = await Promise.allSettled(
    FONTS.map(async (font) => {
      const data = await new File(Paths.bundle, `${folder}${font}.ttf`).base64();
      return fontFace(font, `data:font/ttf;base64,${data}`);
    }),
  );
  // A page in the system's type is better than none.
  return faces.map((face) => (face.status === 'fulfilled' ? face.value : '')).join('');
}

/**
 * Makes a PDF and hands it to the share sheet. Dismissing the sheet is no error.
 * @param {Printable} printable
 * @param {() => void} onMade Called when the wait is over, and the sheet takes the screen.
 */
export async function printDocument({ name, html }, onMade) {
  // iOS takes its margins as an option, and must not add those of the page to them.
  const margins = Platform.OS === 'ios' ? '@page{margin:0}' : '';
  const { uri } = await printToFileAsync({
    html: withStyle(html, (await inlineFonts()) + margins),
    ...paperFor(Intl.DateTimeFormat().resolvedOptions().locale),
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android would enlarge the type with the phone's own setting.
    textZoom: 100,
  });
  onMade();
  await shareFiles([{ name: `${fileNameOf(name)}.pdf`, type: 'application/pdf', uri }]);
}
