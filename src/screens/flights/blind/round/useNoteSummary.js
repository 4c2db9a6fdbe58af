import { selectBlindNote } from '../../../../redux/features/tastings/blindNotes';
import { readRating } from '../../../../redux/features/tastings/form';
import { useAppSelector } from '../../../../redux/hooks';

/**
 * A few words on a glass's note. Empty if it has none.
 * @param {string} flightId
 * @param {string} letter
 */
export function useNoteSummary(flightId, letter) {
  const note = useAppSelector((state) => selectBlindNote(state, flightId, letter));
  if (!note) return '';
  if (!note.form.rating.trim()) return 'Notes, no rating';
  const { value, error } = readRating(note.form.rating);
  return error ? 'Needs correcting' : `Rated ${value}`;
}
