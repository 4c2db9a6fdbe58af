import { useState } from 'react';
import { Button } from '../../../components/Button';
import { CheckIcon } from '../../../components/icons';
import { plural } from '../../../redux/common/text';
import { dropsFor, flightFinished, idsToLower } from '../../../redux/features/flights/done';
import { selectFlightTastings, selectTasted } from '../../../redux/features/flights/selectors';
import { without } from '../../../redux/features/planner/lineup';
import { keptNotesSaved } from '../../../redux/features/tastings/saving';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { batchActions } from '../../../redux/records/journal/journal';
import { selectBottlesById } from '../../../redux/records/selectors/bottles';
import { useSave } from '../../shared/useSave';
import { LevelsDialog } from './LevelsDialog';

/**
 * Saves a flight's rated notes, and then ends it and lowers its levels in one change.
 * @param {object} props
 * @param {import('../../../redux/records/kinds/flights').Flight} props.flight
 * @param {import('../../../redux/features/flights/flight').Plan} props.plan As it is on screen.
 * @param {'primary' | 'secondary'} props.variant
 * @param {boolean} [props.grow]
 */
export function MarkDone({ flight, plan, ...look }) {
  const dispatch = useAppDispatch();
  const save = useSave();
  const bottlesById = useAppSelector(selectBottlesById);
  const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
  const [asking, setAsking] = useState(false);
  const tasted = useAppSelector((state) => selectTasted(state, flight));
  const ids = idsToLower(flight, [...plan.pours, ...without(tasted, plan.pours)], tastings);

  /** @param {import('../../../redux/features/flights/done').Drop[]} drops */
  const finish = (drops) =>
    dispatch((_, getState) => {
      // A change of their own, so that Undo does not take the notes away.
      const notes = keptNotesSaved(getState(), flight.id);
      dispatch(batchActions(...notes));
      const withNotes = selectFlightTastings(getState(), flight.id);
      const action = flightFinished(flight, plan, drops, withNotes, bottlesById);
      const also = notes.length ? `, and ${plural(notes.length, 'note')} saved` : '';
      return save(action, `Flight marked done${also}`, { undo: true });
    });

  return (
    <>
      <Button
        {...look}
        label="Mark done"
        icon={CheckIcon}
        onPress={() => (dropsFor(ids, bottlesById, plan).length ? setAsking(true) : finish([]))}
      />
      {asking && (
        <LevelsDialog
          title="What is left?"
          confirmLabel="Mark done"
          bottleIds={ids}
          serving={plan}
          onConfirm={finish}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
