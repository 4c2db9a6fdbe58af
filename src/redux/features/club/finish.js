import { batchActions } from '../../records/journal/journal.js';
import { journalReducer } from '../../records/journal/reducer.js';
import { selectBottlesById } from '../../records/selectors/bottles.js';
import { flightFinished } from '../flights/done.js';
import { selectFlightTastings } from '../flights/selectors.js';
import { keptNotesSaved } from '../tastings/saving.js';

/**
 * What Mark done does. The notes that were rated and kept for later are saved first, so that they
 * count for the flight's day and ranking.
 * @param {import('../../store.js').State} state
 * @param {import('../../records/kinds/flights.js').Flight} flight
 * @param {import('../flights/flight.js').Plan} plan
 * @param {import('../flights/done.js').Drop[]} drops
 */
export function planFinish(state, flight, plan, drops) {
  const notes = keptNotesSaved(state, flight.id);
  const noted = { ...state, journal: notes.reduce(journalReducer, state.journal) };
  const tastings = selectFlightTastings(noted, flight.id);
  const finished = flightFinished(flight, plan, drops, tastings, selectBottlesById(noted));
  return { action: batchActions(...notes, finished), notesSaved: notes.length };
}
