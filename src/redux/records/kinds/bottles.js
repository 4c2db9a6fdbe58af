import { createAction } from '@reduxjs/toolkit';
import { byName, findRecord } from '../../common/collections.js';
import { isDayOrNull, isStamp, now, toDay } from '../../common/dates.js';
import { isFlag, isLine, isLineOrNull, isNote, isWhole, isWithin } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { BOTTLE_LIMITS, LABEL_FACTS, SPIRIT_TYPES, STATUSES } from '../../whisky/label.js';
import { areTwins, bottlingKey } from '../../whisky/twins.js';
import { defineKind } from '../base/defineKind.js';
import { isUnset, predatesJoin, stampOf } from '../base/stamps.js';
import { daysOf } from './bottleDays.js';
import { withLevel, withPours } from './bottleLevel.js';
import { shownPours } from './pours.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { KindDefinition, Stored } from '../base/defineKind.js' */

/** @typedef {typeof STATUSES[number]} Status */

/**
 * @typedef {object} BottleFields
 * @property {string} name
 * @property {boolean} owned Off for a dram that was only tried. Its volume, level and status then
 *   hold their defaults and mean nothing.
 * @property {string | null} distillery
 * @property {typeof SPIRIT_TYPES[number]} spiritType
 * @property {string | null} style Such as bourbon, single malt or reposado.
 * @property {string | null} batch Its batch or barrel.
 * @property {string | null} region
 * @property {string | null} caskType
 * @property {number | null} ageYears Null is no age statement.
 * @property {number | null} abv The form asks for it, but an import may not know it.
 * @property {number} volumeMl
 * @property {number} levelPct With its fraction. It is stored as last read, and shown less the pours since.
 * @property {string | null} levelAt The stamp of that reading. Null if it is the bottle's first.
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
 * @property {boolean} sample
 * @property {string | null} cameFrom Whom it came from.
 * @property {string} createdAt
 */

/** @typedef {Stored & BottleFields} Bottle */

/** @typedef {Bottle & {abv: number}} BottleWithAbv What a flight can pour. */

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

export const favoriteToggled = createAction(
  'bottle/favoriteToggled',
  (/** @type {string} */ id) => ({ payload: { id, at: now() } }),
);

/** A reading of the level, which takes the place of all pours before it. */
export const levelSet = createAction(
  'bottle/levelSet',
  (/** @type {string} */ id, /** @type {number} */ levelPct) => ({
    payload: { id, levelPct, at: now() },
  }),
);

/** Edits any number of bottles, by id, in one pass. */
export const bottlesEdited = createAction(
  'bottle/manyEdited',
  (/** @type {Record<string, Partial<Bottle>>} */ byId) => ({ payload: { byId, at: now() } }),
);

/** @typedef {Partial<Pick<Bottle, 'distillery' | 'region' | 'peatLevel' | 'abv'>>} Details */

/** @param {Bottle} bottle */
export const missingIn = ({ owned, spiritType, abv, region, peatLevel }) => ({
  abv: owned && abv === null,
  region: region === null,
  peatLevel: peatLevel === null && spiritType !== 'agave',
});

/** @param {Bottle} bottle */
export const lacksDetails = (bottle) => Object.values(missingIn(bottle)).includes(true);

/** Gives any number of bottles, by id, the details that they lack. It overwrites nothing. */
export const detailsFilled = createAction(
  'bottle/detailsFilled',
  (/** @type {Record<string, Details>} */ byId) => ({ payload: { byId, at: now() } }),
);

/** @type {(old: Bottle, details: Details) => Details} */
const withDetails = (old, details) => ({
  distillery: old.distillery ?? details.distillery ?? null,
  region: old.region ?? details.region ?? null,
  peatLevel: old.peatLevel ?? details.peatLevel ?? null,
  abv: old.abv ?? details.abv ?? null,
});

/** @type {NonNullable<KindDefinition<Bottle>['editsFor']>} */
function editsFor(action, records) {
  if (bottlesEdited.match(action) || detailsFilled.match(action)) {
    const { byId } = action.payload;
    const fieldsFor = (/** @type {Bottle} */ bottle) =>
      detailsFilled.match(action) ? withDetails(bottle, byId[bottle.id]) : byId[bottle.id];
    return records
      .filter(({ id }) => Object.hasOwn(byId, id))
      .map((bottle) => [bottle, fieldsFor(bottle)]);
  }
  const bottle = findRecord(records, action.payload.id);
  if (bottle && favoriteToggled.match(action)) return [[bottle, { favorite: !bottle.favorite }]];
  if (bottle && levelSet.match(action)) {
    const stock = withLevel(bottle, action.payload.levelPct, toDay(new Date(action.payload.at)));
    // A bottle that has been opened is no longer one to keep sealed.
    return [[bottle, { ...stock, keepSealed: bottle.keepSealed && stock.status === 'sealed' }]];
  }
  return [];
}

/** The stamps of what means nothing in a dram. */
const STOCK_GROUPS = ['owned', 'volumeMl', 'level', 'opening', 'keepSealed'];

/** What is true of the whisky, and not of one bottle of it. */
export const WHISKY_FIELDS = /** @type {const} */ ([
  'name',
  ...LABEL_FACTS,
  'photoName',
  'favorite',
  'notes',
]);

/**
 * Whether a kept record's value stands against that of one that is joined to it. It does not where
 * it has none, nor where another device has bought the dram.
 * @type {(group: any, kept: any, duplicate: Bottle) => boolean}
 */
function survivesJoin(group, kept, duplicate) {
  if (STOCK_GROUPS.includes(group)) return kept.owned && !duplicate.owned;
  if (!predatesJoin(duplicate, group)) return false;
  return WHISKY_FIELDS.includes(group) ? !isUnset(kept[group]) : !duplicate.owned;
}

/** @type {NonNullable<KindDefinition<Bottle>['outranks']>} */
function outranks(group, a, b) {
  if (a.id !== b.id && survivesJoin(group, a, b)) return 1;
  // A level that came in with a CSV file gives way to the first reading, whose pours may be known.
  return group === 'level' && !stampOf(a, group) && !stampOf(b, group)
    ? compareText(b.levelAt ?? '', a.levelAt ?? '')
    : 0;
}

/** What was spent on a bottle outlives it. */
const PURCHASE = ['price', 'currency', 'boughtOn', 'sample'];

export const bottles = defineKind(
  /** @type {KindDefinition<Bottle>} */ ({
    prefix: 'bottle:',
    noun: 'bottle',
    defaults: {
      name: '',
      owned: false,
      distillery: null,
      spiritType: 'whisky',
      style: null,
      batch: null,
      region: null,
      caskType: null,
      ageYears: null,
      abv: null,
      volumeMl: 700,
      levelPct: 100,
      levelAt: null,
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
      sample: false,
      cameFrom: null,
      createdAt: '',
    },
    hasShape: (bottle) =>
      hasLabel(bottle) &&
      hasStock(bottle) &&
      (bottle.levelAt === null || isStamp(bottle.levelAt)) &&
      isFlag(bottle.owned) &&
      isLineOrNull(bottle.style) &&
      isLineOrNull(bottle.batch) &&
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
      isFlag(bottle.sample) &&
      isLineOrNull(bottle.cameFrom) &&
      isLine(bottle.createdAt),
    order: byName,
    photoOf: (bottle) => bottle.photoName,
    groups: {
      level: ['levelPct', 'levelAt'],
      opening: ['status', 'openedAt'],
      cost: ['price', 'currency'],
    },
    outranks,
    // Two bottles of one whisky are two bottles, but a dram that was only tried is one.
    identity: (bottle) => (bottle.owned ? null : bottlingKey(bottle)),
    agree: areTwins,
    words: ['notes', 'photoName'],
    label: ['name', ...LABEL_FACTS, ...PURCHASE, 'owned', 'createdAt', 'joinedTo'],
    derive: (records, { pours, tastings }) => withPours(records, shownPours(pours, tastings)),
    // A level is a new reading, unless it comes with the stamp of an earlier one.
    onEdit: (changes, stamp, given) =>
      'levelPct' in changes && !('levelAt' in given) ? { ...changes, levelAt: stamp } : changes,
    onDelete(records, { pours }) {
      const days = daysOf(records, pours);
      return (id) => (days.has(id) ? { days: days.get(id) } : undefined);
    },
    editsFor,
  }),
);

export const { added: bottleAdded, edited: bottleEdited, deleted: bottlesDeleted } = bottles;

/**
 * What the screens call a record: one that was only tried is no bottle of the user's.
 * @param {{owned: boolean}} bottle
 */
export const bottleNoun = ({ owned }) => (owned ? 'bottle' : 'dram');

/**
 * Whether it is a dram to which the user has given nothing but a label.
 * @param {Bottle} bottle
 */
export const isBareDram = ({ owned, favorite, notes, photoName }) =>
  !owned && !favorite && !notes && !photoName;
