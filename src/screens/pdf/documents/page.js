import { contourPath } from '../../../components/Contours';
import { light, type } from '../../../components/theme';
import { html, POLICY } from '../../../redux/device/printing/html';
import { MARGIN_MM } from '../../../redux/device/printing/paper';

/** @import { Html, Piece } from '../../../redux/device/printing/html' */

// Every layout here fits 170 by 235 mm. That is the width of A4 and the height of Letter, less the
// margins, on iOS, whose WebKit prints everything a fifteenth larger.
// The paper stays white, and color goes into lines and type, to spare the ink.
const STYLE = html`<style>
  @page {
    margin: ${MARGIN_MM}mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    --ink: ${light.ink};
    --muted: ${light.muted};
    --line: ${light.line};
    --outline: ${light.outline};
    --accent: ${light.accent};
    --spirit: ${light.spirit};
    --regular: ${type.body.fontFamily}, sans-serif;
    --strong: ${type.strong.fontFamily}, sans-serif;
    -webkit-text-size-adjust: none;
  }
  body {
    color: var(--ink);
    font: 11.5pt/1.4 var(--regular);
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  th,
  .strong {
    font-family: var(--strong);
    font-weight: normal;
  }
  h1 {
    font-size: 25pt;
    line-height: 1.15;
  }
  h1.long {
    font-size: 14pt;
  }
  .small {
    color: var(--muted);
    font-size: 9.5pt;
  }
  header {
    position: relative;
    display: flex;
    align-items: center;
    gap: 6mm;
    min-height: 22mm;
    border-bottom: 0.4mm solid var(--accent);
  }
  header > div {
    flex: 1;
    padding: 1mm 0 2mm;
  }
  header .heading {
    color: var(--accent);
  }
  .contours {
    position: absolute;
    top: 0;
    right: 0;
    z-index: -1;
    width: 62mm;
    height: 100%;
  }
</style>`;

const HILL = contourPath([30, 48, 68, 90, 114, 140]);
const LONG_TITLE = 36;

/**
 * The top of a sheet.
 * @param {{heading: string, title: string, detail?: string, aside?: Piece}} parts
 */
export const header = ({ heading, title, detail, aside }) => html`
  <header>
    <svg class="contours" viewBox="-165 -60 210 120" preserveAspectRatio="xMaxYMid slice">
      <path d="${HILL}" fill="none" stroke="${light.line}" />
    </svg>
    <div>
      <p class="small"><span class="heading strong">${heading}</span>${detail && ` · ${detail}`}</p>
      <h1 class="${title.length > LONG_TITLE && 'long'}" dir="auto">${title}</h1>
    </div>
    ${aside}
  </header>
`;

/**
 * A whole document.
 * @param {string} name
 * @param {Html} style
 * @param {Html} body
 * @returns {import('../../../redux/device/printing/paper').Printable}
 */
export const page = (name, style, body) => ({
  name,
  html: html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
        <title>${name}</title>
        ${STYLE}${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.text,
});
