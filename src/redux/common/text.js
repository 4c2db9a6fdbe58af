const NEEDS_MORE_THAN_LOWER_CASE = /[^ -~]| {2}/;

/** @type {Record<string, string>} Letters that Unicode does not decompose. */
const PLAIN_LETTERS = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l', đ: 'd', ð: 'd', ı: 'i' };

/**
 * Text in lower case without accents, with straight quotes and hyphens. It is slow on phones, so
 * callers keep plain ASCII away from it.
 * @param {string} text
 */
export const plainLetters = (text) =>
  text
    .replace(/[‘’‛ʼ´′]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/[øæœßłđðı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');

/**
 * The form in which text is compared: no case, accents or extra spaces.
 * @param {string | null | undefined} text
 */
export function fold(text) {
  if (!text) return '';
  const lower = text.toLowerCase().trim();
  if (!NEEDS_MORE_THAN_LOWER_CASE.test(lower)) return lower;
  return plainLetters(lower).replace(/\s+/g, ' ');
}

/**
 * Code-unit order, which is the same in every locale.
 * @param {string} a
 * @param {string} b
 */
export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/**
 * "1 pour", "3 pours", "2 wishes".
 * @param {number} count
 * @param {string} noun
 */
export const plural = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : /sh?$/.test(noun) ? 'es' : 's'}`;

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

/** @type {(text: string, length: number) => string} */
export const shortened = (text, length) =>
  text.length > length ? `${[...text.slice(0, length + 1)].slice(0, -1).join('')}…` : text;

/**
 * One line of the facts that are there.
 * @param {...(string | false | null | undefined)} facts
 */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
