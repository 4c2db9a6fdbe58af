const NEEDS_MORE_THAN_LOWER_CASE = /[^ -~]| {2}/;

/** @type {Record<string, string>} Letters and marks that Unicode does not decompose. */
const PLAIN_FORMS = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l', '’': "'", '‘': "'" };

/**
 * The form in which text is compared: no case, accents or extra spaces.
 * @param {string | null | undefined} text
 */
export function fold(text) {
  if (!text) return '';
  const lower = text.toLowerCase().trim();
  if (!NEEDS_MORE_THAN_LOWER_CASE.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øæœßł’‘]/g, (letter) => PLAIN_FORMS[letter])
    .replace(/\s+/g, ' ');
}

/**
 * Code-unit order, which is the same in every locale.
 * @param {string} a
 * @param {string} b
 */
export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/**
 * "1 pour", "3 pours".
 * @param {number} count
 * @param {string} noun
 */
export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/**
 * "a, b and c".
 * @param {(string | number)[]} items
 * @param {string} [conjunction]
 */
export const listWords = (items, conjunction = 'and') =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;

/** @param {string} text */
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** @param {unknown} error */
export const causeOf = (error) => (error instanceof Error ? error.message : String(error));
