import { createAction } from '@reduxjs/toolkit';
import { toDay } from '../common/dates.js';
import { changeRecords, putRecord, removeRecords } from '../common/records.js';
import { byName, withLevel } from './bottle.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Bottle } from './bottle.js' */

/** @type {ActionCreatorWithPayload<Bottle>} */
export const bottleSaved = createAction('bottles/saved');

/** @type {ActionCreatorWithPayload<{bottle: Bottle, keepTastings: boolean}>} */
export const bottleDeleted = createAction('bottles/deleted');

export const favoriteToggled = createAction(
  'bottles/favoriteToggled',
  (/** @type {string} */ id) => ({ payload: { id, at: new Date().toISOString() } }),
);

export const levelSet = createAction(
  'bottles/levelSet',
  (/** @type {string} */ id, /** @type {number} */ levelPct) => ({
    payload: { id, levelPct, at: new Date().toISOString() },
  }),
);

/**
 * @param {Bottle[]} bottles
 * @param {{id: string, at: string}} edit
 * @param {(bottle: Bottle) => Partial<Bottle>} change
 */
const edited = (bottles, { id, at }, change) =>
  changeRecords(
    bottles,
    (bottle) => bottle.id === id,
    (bottle) => ({ ...bottle, ...change(bottle), updatedAt: at }),
  );

/**
 * @param {Bottle[] | undefined} bottles In name order.
 * @param {UnknownAction} action
 */
export function bottlesReducer(bottles = [], action) {
  if (bottleSaved.match(action)) return putRecord(bottles, action.payload, byName);
  if (bottleDeleted.match(action)) {
    return removeRecords(bottles, ({ id }) => id === action.payload.bottle.id);
  }
  if (favoriteToggled.match(action)) {
    return edited(bottles, action.payload, ({ favorite }) => ({ favorite: !favorite }));
  }
  if (levelSet.match(action)) {
    const { levelPct, at } = action.payload;
    const day = toDay(new Date(at));
    return edited(bottles, action.payload, (bottle) => withLevel(bottle, levelPct, day));
  }
  return bottles;
}
