import { useState } from 'react';
import { Button } from '../../../components/Button';
import { CheckIcon } from '../../../components/icons';
import { dropsFor, flightFinished, idsToLower } from '../../../redux/features/flights/done';
import { selectFlightTastings } from '../../../redux/features/flights/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottlesById } from '../../../redux/records/selectors/bottles';
import { useSave } from '../../shared/useSave';
import { LevelsDialog } from './LevelsDialog';

/**
 * Ends a flight and lowers its levels, in one change.
 * @param {object} props
 * @param {import('../../../redux/records/kinds/flights').Flight} props.flight
 * @param {import('../../../redux/features/flights/flight').Plan} props.plan As it is on screen.
 * @param {'primary' | 'secondary'} props.variant
 * @param {boolean} [props.grow]
 */
export function MarkDone({ flight, plan, ...look }) {
  const save = useSave();
  const bottlesById = useAppSelector(selectBottlesById);
  const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
  const [asking, setAsking] = useState(false);
  const ids = idsToLower(flight, plan.pours, tastings);

  /** @param {import('../../../redux/features/flights/done').Drop[]} drops */
  const finish = (drops) =>
    save(flightFinished(flight, plan, drops, tastings, bottlesById), 'Flight marked done', {
      undo: true,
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
