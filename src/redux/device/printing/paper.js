/** @typedef {{name: string, html: string}} Printable A whole page, and its name for people. */

/** Around every page. */
export const MARGIN_MM = 14;

/** In points. */
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_COUNTRY = /-(?:US|CA|MX|PH)\b/;

/** @param {string} locale Such as "en-GB". */
export const paperFor = (locale) => (LETTER_COUNTRY.test(locale) ? LETTER : A4);

/** File systems allow 255 bytes, and a character takes up to four. */
const LONGEST_NAME = 60;

/**
 * A name that every file system and file address takes, without its extension.
 * @param {string} name
 */
export const fileNameOf = (name) =>
  [...name.replace(/[\s\0-\x1f\\/:*?"<>|#%^`[\]{}]+/g, ' ')]
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');

export const FONTS = ['Cabin-Regular', 'Cabin-SemiBold'];

/**
 * @param {string} font
 * @param {string} url
 */
export const fontFace = (font, url) => `@font-face{font-family:${font};src:url(${url})}`;
