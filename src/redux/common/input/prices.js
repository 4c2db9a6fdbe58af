import { perText } from '../memo.js';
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
 * A price as a form's field holds it. {@link readPrice} reads it back in any locale.
 * @param {number} price
 */
export const priceText = (price) => (Number.isInteger(price) ? String(price) : price.toFixed(2));

/** @type {Intl.NumberFormat[]} By decimals. Making one is slow, so none is made at launch, and none twice. */
const formats = [];

/**
 * "39.90 EUR", "£1,250", or the bare amount, grouped as the device's locale does.
 * @param {number} price
 * @param {string | null} currency
 */
export function formatPrice(price, currency) {
  const cents = Math.round(price * 100);
  const decimals = cents % 100 ? 2 : 0;
  formats[decimals] ??= new Intl.NumberFormat(undefined, { minimumFractionDigits: decimals });
  const amount = formats[decimals].format(cents / 100);
  if (!currency) return amount;
  // Placed here, since a currency is whatever the user typed, and Intl takes only codes.
  return /[$€£¥₹₩]$/.test(currency) ? currency + amount : `${amount} ${currency}`;
}

/** @type {Record<string, string[]>} "$", "¥" and "kr" each stand for several, so they join none. */
const SPELLINGS = {
  EUR: ['€', 'EURO', 'EUROS'],
  GBP: ['£'],
  USD: ['US$', 'USD$'],
  CAD: ['C$', 'CA$', 'CAD$'],
  AUD: ['A$', 'AU$', 'AUD$'],
  NZD: ['NZ$', 'NZD$'],
  SGD: ['S$', 'SG$'],
  HKD: ['HK$'],
  TWD: ['NT$', 'NTD'],
  BRL: ['R$'],
  JPY: ['円', 'JP¥', 'YEN'],
  CNY: ['CN¥', 'RMB'],
  CHF: ['FR', 'SFR'],
  INR: ['₹'],
  KRW: ['₩'],
  ILS: ['₪'],
  TRY: ['₺'],
  RUB: ['₽'],
  PLN: ['ZŁ'],
  CZK: ['KČ'],
};

/** What all spellings of a currency share: "€", "eur" and "Euro" give "EUR", and none gives "". */
export const currencyKey = perText((currency) => {
  const typed = (currency ?? '').toUpperCase().replace(/[\s.]/g, '');
  return Object.keys(SPELLINGS).find((code) => SPELLINGS[code].includes(typed)) ?? typed;
});
