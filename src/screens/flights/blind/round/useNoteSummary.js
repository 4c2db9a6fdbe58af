import { perRecord } from '../../../../redux/common/memo';
import { selectBlindNote } from '../../../../redux/features/tastings/blindNotes';
import { problemOfNote, readRating } from '../../../../redux/features/tastings/form';
import { useAppSelector } from '../../../../redux/hooks';

/** @import { UnfinishedNote } from '../../../../redux/records/kinds/unfinishedNotes' */

const summaryOf = perRecord((/** @type {UnfinishedNote} */ { form }) => {
  if (problemOfNote(form)) return 'Needs correcting';
  const { value } = readRating(form.rating);
  return typeof value === 'number' ? `Rated ${value}` : 'Notes, no rating';
});

/**
 * A few words on a glass's note. Empty if it has none.
 * @param {string} flightId
 * @param {string} letter
 */
export function useNoteSummary(flightId, letter) {
  const note = useAppSelector((state) => selectBlindNote(state, flightId, letter));
  return note ? summaryOf(note) : '';
}
