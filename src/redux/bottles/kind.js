import { createAction } from '@reduxjs/toolkit';
import { isDayOrNull, now, stampAfter, toDay } from '../common/dates.js';
import { defineKind, editRecord } from '../common/defineKind.js';
import { changeRecords, removeRecords } from '../common/records.js';
import { isFlag, isLine, isLineOrNull, isNote, isWhole, isWithin } from '../common/shapes.js';
import { byName } from './byName.js';
import { afterPour, withLevel } from './level.js';

/** @import { ActionCreatorWithPayload } from '@reduxjs/toolkit' */
/** @import { Day } from '../common/dates.js' */
/** @import { KindDefinition } from '../common/defineKind.js' */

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

export const BOTTLE_LIMITS = {
  abv: { min: 1, max: 80 },
  ageYears: { min: 0, max: 60 },
  volumeMl: { min: 5, max: 30000 },
  levelPct: { min: 0, max: 100 },
  peatLevel: { min: 0, max: PEAT_NAMES.length - 1 },
  price: { min: 0, max: 1e9 },
};

/** @typedef {typeof STATUSES[number]} Status */

/**
 * @typedef {object} Bottle
 * @property {string} id
 * @property {string} name
 * @property {boolean} owned Off for a dram that was only tried. Its volume, level and status then
 *   hold their defaults and mean nothing.
 * @property {string | null} distillery
 * @property {typeof SPIRIT_TYPES[number]} spiritType
 * @property {string | null} region
 * @property {string | null} caskType
 * @property {number | null} ageYears Null is no age statement.
 * @property {number | null} abv An owned bottle always has one.
 * @property {number} volumeMl
 * @property {number} levelPct With its fraction.
 * @property {Status} status
 * @property {number | null} peatLevel
 * @property {Day | null} openedAt
 * @property {boolean} favorite
 * @property {boolean} keepSealed
 * @property {string} notes
 * @property {string | null} photoName
 * @property {string | null} bottler
 * @property {string | null} vintage
 * @property {number | null} price
 * @property {string | null} currency
 * @property {Day | null} boughtOn
 * @property {string | null} location
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/** @typedef {Bottle & {abv: number}} OwnedBottle */

/**
 * What a label tells. Wishes and a flight's pours hold these fields too.
 * @param {any} record
 */
export const hasLabel = (record) =>
  isLine(record?.name) &&
  isLineOrNull(record.distillery) &&
  isLineOrNull(record.region) &&
  isLineOrNull(record.caskType) &&
  (record.abv === null || isWithin(record.abv, BOTTLE_LIMITS.abv)) &&
  (record.peatLevel === null || isWhole(record.peatLevel, BOTTLE_LIMITS.peatLevel));

/** @param {any} record */
export const hasStock = (record) =>
  isWithin(record.levelPct, BOTTLE_LIMITS.levelPct) && STATUSES.includes(record.status);

/** @param {unknown} value */
export const isPriceOrNull = (value) => value === null || isWithin(value, BOTTLE_LIMITS.price);

/**
 * `keepTastings` also decides over its pairings.
 * @type {ActionCreatorWithPayload<{bottle: Bottle, keepTastings: boolean}>}
 */
export const bottleDeleted = createAction('bottle/deletedWithChoice');

export const favoriteToggled = createAction(
  'bottle/favoriteToggled',
  (/** @type {string} */ id) => ({ payload: { id, at: now() } }),
);

/** @type {(id: string, levelPct: number) => {payload: {id: string, levelPct: number, at: string}}} */
const toLevel = (id, levelPct) => ({ payload: { id, levelPct, at: now() } });

export const levelSet = createAction('bottle/levelSet', toLevel);

/** The level after a pour on `day`, which is when a sealed bottle was opened. */
export const bottlePoured = createAction(
  'bottle/poured',
  (/** @type {string} */ id, /** @type {number} */ levelPct, /** @type {Day} */ day) => ({
    payload: { ...toLevel(id, levelPct).payload, day },
  }),
);

/** @typedef {Partial<Pick<Bottle, 'distillery' | 'region' | 'peatLevel'>>} Details */

/** @param {Bottle} bottle */
export const lacksDetails = (bottle) => bottle.region === null || bottle.peatLevel === null;

/** Gives any number of bottles, by id, the details that they lack. It overwrites nothing. */
export const detailsFilled = createAction(
  'bottle/detailsFilled',
  (/** @type {Record<string, Details>} */ byId) => ({ payload: { byId, at: now() } }),
);

/** @type {(old: Bottle, details: Details, at: string) => Bottle} */
const withDetails = (old, details, at) => ({
  ...old,
  distillery: old.distillery ?? details.distillery ?? null,
  region: old.region ?? details.region ?? null,
  peatLevel: old.peatLevel ?? details.peatLevel ?? null,
  updatedAt: stampAfter(old.updatedAt, at),
});

/**
 * A bottle that has been opened is no longer one to keep sealed.
 * @type {(old: Bottle, stock: import('./level.js').Stock) => Partial<Bottle>}
 */
const withStock = (old, stock) => ({
  ...stock,
  keepSealed: old.keepSealed && stock.status === 'sealed',
});

export const bottles = defineKind(
  /** @type {KindDefinition<Bottle>} */ ({
    prefix: 'bottle:',
    noun: 'bottle',
    defaults: {
      name: '',
      owned: false,
      distillery: null,
      spiritType: 'whisky',
      region: null,
      caskType: null,
      ageYears: null,
      abv: null,
      volumeMl: 700,
      levelPct: 100,
      status: 'sealed',
      peatLevel: null,
      openedAt: null,
      favorite: false,
      keepSealed: false,
      notes: '',
      photoName: null,
      bottler: null,
      vintage: null,
      price: null,
      currency: null,
      boughtOn: null,
      location: null,
      createdAt: '',
    },
    hasShape: (bottle) =>
      hasLabel(bottle) &&
      hasStock(bottle) &&
      isFlag(bottle.owned) &&
      (bottle.abv !== null || !bottle.owned) &&
      SPIRIT_TYPES.includes(bottle.spiritType) &&
      (bottle.ageYears === null || isWhole(bottle.ageYears, BOTTLE_LIMITS.ageYears)) &&
      isWithin(bottle.volumeMl, BOTTLE_LIMITS.volumeMl) &&
      isDayOrNull(bottle.openedAt) &&
      isFlag(bottle.favorite) &&
      isFlag(bottle.keepSealed) &&
      isNote(bottle.notes) &&
      isLineOrNull(bottle.photoName) &&
      isLineOrNull(bottle.bottler) &&
      isLineOrNull(bottle.vintage) &&
      isPriceOrNull(bottle.price) &&
      isLineOrNull(bottle.currency) &&
      isDayOrNull(bottle.boughtOn) &&
      isLineOrNull(bottle.location) &&
      isLine(bottle.createdAt),
    order: byName,
    photoOf: (bottle) => bottle.photoName,
    answer(records, action) {
      if (bottleDeleted.match(action)) {
        return removeRecords(records, ({ id }) => id === action.payload.bottle.id);
      }
      if (favoriteToggled.match(action)) {
        return editRecord(records, action.payload, (old) => ({ favorite: !old.favorite }), byName);
      }
      if (levelSet.match(action)) {
        const { levelPct, at } = action.payload;
        const day = toDay(new Date(at));
        return editRecord(
          records,
          action.payload,
          (old) => withStock(old, withLevel(old, levelPct, day)),
          byName,
        );
      }
      if (bottlePoured.match(action)) {
        const { levelPct, day } = action.payload;
        return editRecord(
          records,
          action.payload,
          (old) => withStock(old, afterPour(old, levelPct, day)),
          byName,
        );
      }
      if (detailsFilled.match(action)) {
        const { byId, at } = action.payload;
        return changeRecords(
          records,
          ({ id }) => Object.hasOwn(byId, id),
          (old) => withDetails(old, byId[old.id], at),
        );
      }
      return records;
    },
  }),
);

export const { added: bottleAdded, edited: bottleEdited } = bottles;
