import { LONGEST_NUMBER, readNumber } from './numbers.js';

/** @import { Reading } from './numbers.js' */

export const PRICE_LIMITS = { min: 0, max: 1e9 };

const CURRENCY = '[A-Za-z]{0,3}[$€£¥₹₩₪₺₽円]|[A-Za-z]{3}|[Kk]r\\.?|Fr\\.?|zł|Kč';
const PRICE = new RegExp(`^(${CURRENCY})?\\s*([-\\d.,'’\\s]*?)(?:[.,][-–]+)?\\s*(${CURRENCY})?$`);

/** Groups of three digits, then perhaps decimals after a different mark. */
const GROUPED = /^[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?!\1)([.,]\d{1,2})?$/;

/**
 * Reads a price, with the currency sign or code that stands beside it, as it was typed. No price
 * has three decimals, so "1,250" is more than a thousand.
 * @param {string} text
 * @param {string} [name]
 * @returns {Reading & {currency: string | null}}
 */
export function readPrice(text, name = 'Price') {
  const typed = text.trim();
  const [, before, amount, after] = (typed.length <= LONGEST_NUMBER && PRICE.exec(typed)) || [];
  const [, mark] = GROUPED.exec(amount ?? '') ?? [];
  const digits = mark ? amount.replaceAll(mark, '') : amount;
  const reading = readNumber(digits || typed, {
    name,
    example: '54.90',
    unit: /^$/,
    ...PRICE_LIMITS,
    decimals: 2,
  });
  return { ...reading, currency: before ?? after ?? null };
}

/**
 * "39.90 EUR", "£45", or the bare amount.
 * @param {number} price
 * @param {string | null} currency
 */
export function formatPrice(price, currency) {
  const amount = Number.isInteger(price) ? String(price) : price.toFixed(2);
  if (!currency) return amount;
  return /[$€£¥₹₩]$/.test(currency) ? currency + amount : `${amount} ${currency}`;
}
