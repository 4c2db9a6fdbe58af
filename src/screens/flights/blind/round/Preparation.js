import { useDispatch } from 'react-redux';
import { CheckRow } from '../../../../components/forms/CheckRow';
import { Card, Stack } from '../../../../components/layout';
import { checklistFor } from '../../../../redux/features/blind/checklist';
import { selectPours } from '../../../../redux/features/blind/selectors';
import { useAppSelector } from '../../../../redux/hooks';
import { flightEdited } from '../../../../redux/records/kinds/flights';
import { BlindMatButton } from '../../../pdf/PdfButtons';
import { Evening } from '../../parts/Evening';

/**
 * The checklist, the evening and the mat.
 * @param {import('./RoundFrame').StageProps} props
 */
export function Preparation({ flight }) {
  const dispatch = useDispatch();
  const pours = useAppSelector((state) => selectPours(state, flight));
  const tasks = checklistFor(flight, pours);
  /** @param {string} id */
  const tick = (id) => {
    const checklist = tasks.map((task) => (task.id === id ? { ...task, done: !task.done } : task));
    dispatch(flightEdited(flight.id, { checklist }));
  };
  return (
    <Stack gap="sm">
      <Card title="Checklist" gap="xs">
        {tasks.map(({ id, text, done }) => (
          <CheckRow key={id} label={text} checked={done} onToggle={() => tick(id)} />
        ))}
      </Card>
      <Card>
        <Evening
          value={flight}
          onChange={(evening) => dispatch(flightEdited(flight.id, evening))}
        />
      </Card>
      <BlindMatButton name={flight.name} glasses={pours.length} />
    </Stack>
  );
}
