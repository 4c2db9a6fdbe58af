import { useDispatch } from 'react-redux';
import { CheckRow } from '../../../../components/forms/CheckRow';
import { Card, Stack } from '../../../../components/layout';
import { checklistFor } from '../../../../redux/features/blind/checklist';
import { selectPours } from '../../../../redux/features/blind/selectors';
import { useAppSelector } from '../../../../redux/hooks';
import { flightEdited } from '../../../../redux/records/kinds/flights';
import { selectGuests } from '../../../../redux/records/selectors/people';
import { PdfButton } from '../../../pdf/PdfButtons';
import { useStrengthUnit } from '../../../shared/useStrength';
import { Evening } from '../../parts/Evening';
import { Shortage } from '../setUp/Shortage';

/**
 * The evening, the checklist and the mats.
 * @param {import('./RoundFrame').StageProps} props
 */
export function Preparation({ flight }) {
  const dispatch = useDispatch();
  const unit = useStrengthUnit();
  const pours = useAppSelector((state) => selectPours(state, flight));
  const guests = useAppSelector((state) => selectGuests(state, flight));
  const names = guests.map(({ name }) => name);
  const tasks = checklistFor(flight, pours);
  /** @param {string} id */
  const tick = (id) => {
    const checklist = tasks.map((task) => (task.id === id ? { ...task, done: !task.done } : task));
    dispatch(flightEdited(flight.id, { checklist }));
  };
  return (
    <Stack gap="sm">
      <Card gap="sm">
        <Evening
          value={flight}
          flightId={flight.id}
          onChange={(evening) => dispatch(flightEdited(flight.id, evening))}
        />
        {/* Of a surprise, only the key may tell which bottle runs short. */}
        {!flight.round.surprise &&
          pours.map((pour) => (
            <Shortage
              key={pour.id}
              pour={pour}
              serving={flight}
              lead={`${pour.name} may not pour`}
            />
          ))}
      </Card>
      <Card title="Checklist" gap="xs">
        {tasks.map(({ id, text, done }) => (
          <CheckRow key={id} label={text} checked={done} onToggle={() => tick(id)} />
        ))}
      </Card>
      <PdfButton
        label="Mat and score sheet"
        make={({ blindMat }) => blindMat(flight.name, pours.length, { unit })}
      />
      {names.length > 0 && (
        <PdfButton
          label="A mat for each person"
          make={({ blindMat }) => blindMat(flight.name, pours.length, { unit, guests: names })}
        />
      )}
    </Stack>
  );
}
