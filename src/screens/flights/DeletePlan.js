import { useDispatch } from 'react-redux';
import { flightDeleted } from '../../redux/flights/kind';
import { DeleteButton } from '../shared/DeleteButton';

/** @param {{flight: import('../../redux/flights/kind').Flight, onDeleted: () => void}} props */
export function DeletePlan({ flight, onDeleted }) {
  const dispatch = useDispatch();
  const remove = () => {
    onDeleted();
    dispatch(flightDeleted(flight.id));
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
