import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { PencilIcon } from '../../components/icons';
import { capitalize } from '../../redux/common/text';
import { flightEdited } from '../../redux/flights/kind';
import { useSave } from '../shared/useSave';
import { NameDialog } from './NameDialog';

/** @param {{flight: import('../../redux/flights/kind').Flight}} props */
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
