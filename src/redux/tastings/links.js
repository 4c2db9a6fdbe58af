import { bottleDeleted } from '../bottles/slice.js';
import { changeRecords } from '../common/records.js';
import { flightDeleted } from '../flights/slice.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Subject } from './form.js' */

/**
 * Cuts the links of tastings or drafts to a bottle or a flight that the action deletes.
 * @template {Subject} T
 * @param {T[]} notes
 * @param {UnknownAction} action
 */
export function withoutDeadLinks(notes, action) {
  if (bottleDeleted.match(action)) {
    const { id, name } = action.payload.bottle;
    // The bottle's last name, so that a typo corrected since the tasting does not come back.
    return changeRecords(
      notes,
      (note) => note.bottleId === id,
      (note) => ({ ...note, bottleId: null, bottleNameSnapshot: name }),
    );
  }
  if (flightDeleted.match(action)) {
    return changeRecords(
      notes,
      (note) => note.flightId === action.payload,
      (note) => ({ ...note, flightId: null }),
    );
  }
  return notes;
}
