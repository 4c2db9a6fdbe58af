import { perRecord } from '../common/memo.js';
import { compareText, fold } from '../common/text.js';
import { POUR_ML } from '../common/volume.js';

/** @import { Day } from '../common/dates.js' */

export const SPIRIT_TYPES = /** @type {const} */ ([
  'whisky',
  'rum',
  'brandy',
  'agave',
  'gin',
  'other',
]);
export const STATUSES = /** @type {const} */ (['sealed', 'open', 'empty']);

/** By peat level. */
export const PEAT_NAMES = ['unpeated', 'a trace of peat', 'medium peat', 'peaty', 'heavy peat'];

/** @typedef {typeof STATUSES[number]} Status */

/**
 * @typedef {object} Bottle
 * @property {string} id
 * @property {string} name
 * @property {string | null} distillery
 * @property {typeof SPIRIT_TYPES[number]} spiritType
 * @property {string | null} region
 * @property {string | null} caskType
 * @property {number | null} ageYears Null is no age statement.
 * @property {number} abv
 * @property {number} volumeMl
 * @property {number} levelPct
 * @property {Status} status
 * @property {number} peatLevel
 * @property {Day | null} openedAt
 * @property {boolean} favorite
 * @property {string} notes
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/** @typedef {Pick<Bottle, 'levelPct' | 'status' | 'openedAt'>} Stock */

/**
 * Sets the level, and the status and opening day that follow from it.
 * @param {Stock} stock
 * @param {number} levelPct
 * @param {Day} today
 * @returns {Stock}
 */
export function withLevel({ status, openedAt }, levelPct, today) {
  if (levelPct === 0) return { levelPct, status: 'empty', openedAt };
  if (levelPct === 100 && status === 'sealed') return { levelPct, status, openedAt: null };
  return { levelPct, status: 'open', openedAt: openedAt ?? today };
}

/**
 * Sets the status, and the level and opening day that follow from it.
 * @param {Stock} stock
 * @param {Status} status
 * @param {Day} today
 * @returns {Stock}
 */
export function withStatus(stock, status, today) {
  const levelPct = { sealed: 100, open: stock.levelPct || 100, empty: 0 }[status];
  return withLevel({ ...stock, status }, levelPct, today);
}

/** @param {Pick<Bottle, 'levelPct' | 'volumeMl'>} bottle */
export const levelAfterPour = ({ levelPct, volumeMl }) =>
  Math.max(0, Math.floor(levelPct - (100 * POUR_ML) / volumeMl));

/**
 * @param {Bottle} bottle
 * @param {number} lowLevelPct
 */
export const isLow = (bottle, lowLevelPct) =>
  bottle.status === 'open' && bottle.levelPct < lowLevelPct;

// Padding puts "Bowmore 9" before "Bowmore 12" without a collator, which is slow on Hermes.
const sortKey = perRecord((/** @type {Bottle} */ bottle) =>
  fold(bottle.name).replace(/\d+/g, (digits) => digits.padStart(6, '0')),
);

/** @type {(a: Bottle, b: Bottle) => number} */
export const byName = (a, b) => compareText(sortKey(a), sortKey(b)) || compareText(a.id, b.id);
