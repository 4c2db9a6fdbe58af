import { useState } from 'react';
import { IconButton } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { PencilIcon } from '../../../components/icons';
import { Dialog } from '../../../components/overlays/Dialog';
import { capitalize } from '../../../redux/common/text';
import { nameProblem } from '../../../redux/features/flights/flight';
import { flightEdited } from '../../../redux/records/kinds/flights';
import { useSave } from '../../shared/useSave';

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

/** @param {{flight: import('../../../redux/records/kinds/flights').Flight}} props */
export function RenamePlan({ flight }) {
  const save = useSave();
  const [naming, setNaming] = useState(false);
  const noun = flight.kind === 'blind' ? 'round' : 'plan';
  return (
    <>
      <IconButton label={`Rename ${noun}`} icon={PencilIcon} onPress={() => setNaming(true)} />
      {naming && (
        <NameDialog
          preset={flight.name}
          noun={noun}
          onSave={(name) => save(flightEdited(flight.id, { name }), `${capitalize(noun)} renamed`)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
