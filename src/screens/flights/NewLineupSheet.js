import { useState } from 'react';
import { Sheet } from '../../components/overlays/Sheet';
import { selectBottlesById } from '../../redux/bottles/selectors';
import { newId } from '../../redux/common/records';
import { ownPlan } from '../../redux/flights/revise';
import { firstNameOf, planAdded } from '../../redux/flights/save';
import { useAppSelector } from '../../redux/hooks';
import { OWN_LINEUP } from '../../redux/planner/themes';
import { selectSettings } from '../../redux/settings/slice';
import { useSave } from '../shared/useSave';
import { BottlePicker } from './BottlePicker';

const WORDS = {
  planned: { title: OWN_LINEUP, confirm: 'Save plan', saved: 'Plan saved' },
  comparative: { title: 'New comparison', confirm: 'Compare', saved: 'Comparison saved' },
};

/**
 * Makes a flight of bottles that the user picks, and saves it under the day's name.
 * @param {{kind: keyof typeof WORDS, onSaved: (flight: {id: string}) => void, onClose: () => void}} props
 */
export function NewLineupSheet({ kind, onSaved, onClose }) {
  const save = useSave();
  const bottlesById = useAppSelector(selectBottlesById);
  const { pourMl } = useAppSelector(selectSettings);
  const [id] = useState(newId);
  const words = WORDS[kind];
  return (
    <Sheet title={words.title} onClose={onClose}>
      <BottlePicker
        confirmLabel={words.confirm}
        onDone={(pours) => {
          const plan = ownPlan(pours, pourMl);
          const name = firstNameOf(plan, kind);
          void save(planAdded({ id, kind, name }, plan, bottlesById), words.saved);
          onClose();
          onSaved({ id });
        }}
      />
    </Sheet>
  );
}
