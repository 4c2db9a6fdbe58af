import { createAction } from '@reduxjs/toolkit';
import { bottleDeleted } from '../bottles/kind.js';
import { putRecord, removeRecords } from '../common/records.js';
import { withoutDeadLinks } from './links.js';
import { newestFirst } from './tasting.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Tasting } from './tasting.js' */

/** @type {ActionCreatorWithPayload<Tasting>} */
export const tastingSaved = createAction('tastings/saved');

/** @type {ActionCreatorWithPayload<string>} */
export const tastingDeleted = createAction('tastings/deleted');

/**
 * @param {Tasting[] | undefined} tastings Newest first.
 * @param {UnknownAction} action
 */
export function tastingsReducer(tastings = [], action) {
  if (tastingSaved.match(action)) return putRecord(tastings, action.payload, newestFirst);
  if (tastingDeleted.match(action)) {
    return removeRecords(tastings, ({ id }) => id === action.payload);
  }
  if (bottleDeleted.match(action) && !action.payload.keepTastings) {
    return removeRecords(tastings, ({ bottleId }) => bottleId === action.payload.bottle.id);
  }
  return withoutDeadLinks(tastings, action);
}
