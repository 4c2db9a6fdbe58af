import { selectBlindNote } from '../../../../redux/features/tastings/blindNotes';
import { problemOfNote, readRating } from '../../../../redux/features/tastings/form';
import { useAppSelector } from '../../../../redux/hooks';

/**
 * A few words on a glass's note. Empty if it has none.
 * @param {string} flightId
 * @param {string} letter
 */
export function useNoteSummary(flightId, letter) {
  const note = useAppSelector((state) => selectBlindNote(state, flightId, letter));
  if (!note) return '';
  if (problemOfNote(note.form)) return 'Needs correcting';
  const { value } = readRating(note.form.rating);
  return typeof value === 'number' ? `Rated ${value}` : 'Notes, no rating';
}
