import { useAppSelector } from '../../../redux/hooks';
import { flightDeleted } from '../../../redux/records/kinds/flights';
import { selectScoresOfFlight } from '../../../redux/records/selectors/people';
import { DeleteButton } from '../../shared/DeleteButton';
import { useSave } from '../../shared/useSave';

/** @param {{flight: import('../../../redux/records/kinds/flights').Flight, onDeleted: () => void}} props */
export function DeletePlan({ flight, onDeleted }) {
  const save = useSave();
  const isScored = useAppSelector((state) => selectScoresOfFlight(state, flight.id).length > 0);
  const remove = () => {
    onDeleted();
    void save(flightDeleted(flight.id), 'Plan deleted', { undo: true });
  };
  return (
    <DeleteButton
      label="Delete plan"
      question={`Delete ${flight.name}?`}
      message={`Its bottles and tastings stay in your journal.${isScored ? ' Your guests’ scores go with it.' : ''}`}
      answers={[{ label: 'Delete', onPress: remove }]}
    />
  );
}
