import { useAppSelector } from '../../redux/hooks';
import { readRating } from '../../redux/tastings/form';
import { selectBlindNote } from '../../redux/unfinishedNotes/blindNotes';

/**
 * A few words on a glass's note. Empty if it has none.
 * @param {string} flightId
 * @param {string} letter
 */
export function useNoteSummary(flightId, letter) {
  const note = useAppSelector((state) => selectBlindNote(state, flightId, letter));
  if (!note) return '';
  const { value } = readRating(note.form.rating);
  return typeof value === 'number' ? `Rated ${value}` : 'Notes, no rating';
}
