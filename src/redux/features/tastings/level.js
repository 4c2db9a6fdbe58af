import { batchActions } from '../../records/journal/journal.js';
import { levelSet } from '../../records/kinds/bottles.js';
import { pourAdded } from '../../records/kinds/pours.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Day } from '../../common/dates.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */

/**
 * A dram from before a bottle was bought or opened came from somewhere else.
 * @type {(bottle: Bottle, day: Day) => boolean}
 */
export const couldHavePoured = ({ owned, status, boughtOn, openedAt }, day) =>
  owned && status !== 'empty' && day >= (boughtOn ?? '') && day >= (openedAt ?? '');

/**
 * Accepts the offer to lower the level after a tasting. The usual pour is always recorded, and a
 * figure other than the one that it leaves is a reading on top of it.
 * @type {(pour: Parameters<typeof pourAdded>[0], reading: number | null) => UnknownAction}
 */
export const levelOfferAccepted = (pour, reading) =>
  batchActions(pourAdded(pour), ...(reading === null ? [] : [levelSet(pour.bottleId, reading)]));
