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

/** @type {(value: Piece | Piece[]) => string} */
function write(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(write).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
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
