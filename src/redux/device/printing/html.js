/** @type {Record<string, string>} */
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Text that is already HTML. Only {@link html} makes it. */
class Markup {
  /** @param {string} text */
  constructor(text) {
    this.text = text;
  }
}

/** @typedef {Markup} Html */
/** @typedef {Html | string | number | false | null | undefined} Piece */

/** Hebrew, Arabic and the other right-to-left scripts, and the marks that change the direction. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2069\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * Keeps such a text from drawing in the numbers and punctuation around it. Each line and each of
 * several facts stands alone. These marks do what `<bdi>` does, in attributes and SVG too.
 * @param {string} text
 */
function isolate(text) {
  if (!RIGHT_TO_LEFT.test(text)) return text;
  const marked = text.replace(/\n| · /g, '\u2069$&\u2068');
  return `\u2068${marked}\u2069`;
}

/** @type {(value: Piece | Piece[]) => string} */
function write(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(write).join('');
  if (value === false || value === null || value === undefined) return '';
  return isolate(String(value)).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value, unless the tag itself made it.
 * @param {TemplateStringsArray} parts
 * @param {...(Piece | Piece[])} values
 */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((text, part, index) => text + write(values[index - 1]) + part));

/**
 * Adds the app's own rules to a finished page, after those that it has.
 * @param {string} page
 * @param {string} css
 */
export const withStyle = (page, css) =>
  page.replace('</head>', (end) => `<style>${css}</style>${end}`);

/** A page runs no script and loads nothing. Its pictures and fonts are inside it. */
export const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/**
 * Lets a finished page load fonts from the app's own address. In a frame, Firefox doesn't take
 * 'self' for that, and no policy can name an IPv6 address, so both are given.
 * @param {string} page
 * @param {string} origin
 */
export const withFontsFrom = (page, origin) =>
  page.replace('font-src data:', `font-src 'self' ${origin}`);
