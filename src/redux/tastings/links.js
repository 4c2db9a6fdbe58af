import { bottleDeleted } from '../bottles/kind.js';
import { changeRecords } from '../common/records.js';
import { flightDeleted } from '../flights/kind.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { NoteLinks } from './form.js' */

/**
 * Cuts the links of tastings or unfinishedNotes to a bottle or a flight that the action deletes.
 * @template {NoteLinks} T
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
