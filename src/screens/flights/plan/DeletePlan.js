import { flightDeleted } from '../../../redux/records/kinds/flights';
import { DeleteButton } from '../../shared/DeleteButton';
import { useSave } from '../../shared/useSave';

/** @param {{flight: import('../../../redux/records/kinds/flights').Flight, onDeleted: () => void}} props */
export function DeletePlan({ flight, onDeleted }) {
  const save = useSave();
  const remove = () => {
    onDeleted();
    void save(flightDeleted(flight.id), 'Plan deleted', { undo: true });
  };
  return (
    <DeleteButton
      label="Delete plan"
      question={`Delete ${flight.name}?`}
      message="Its bottles and tastings stay in your journal."
      answers={[{ label: 'Delete', onPress: remove }]}
    />
  );
}
