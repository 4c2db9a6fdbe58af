import { useState } from 'react';
import { Field } from '../../components/forms/Field';
import { Dialog } from '../../components/overlays/Dialog';
import { nameProblem } from '../../redux/flights/flight';

/** @param {{preset: string, noun?: string, onSave: (name: string) => void, onClose: () => void}} props */
export function NameDialog({ preset, noun = 'plan', onSave, onClose }) {
  const [name, setName] = useState(preset);
  const error = nameProblem(name, noun);
  return (
    <Dialog
      title={`Name this ${noun}`}
      actions={[{ label: 'Save', allowed: () => !error, onPress: () => onSave(name.trim()) }]}
      onClose={onClose}
    >
      <Field label="Name" selectTextOnFocus value={name} onChangeText={setName} error={error} />
    </Dialog>
  );
}
