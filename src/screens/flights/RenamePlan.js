import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { PencilIcon } from '../../components/icons';
import { flightEdited } from '../../redux/flights/kind';
import { useSave } from '../shared/useSave';
import { NameDialog } from './NameDialog';

/** @param {{flight: import('../../redux/flights/kind').Flight}} props */
export function RenamePlan({ flight }) {
  const save = useSave();
  const [naming, setNaming] = useState(false);
  return (
    <>
      <IconButton label="Rename plan" icon={PencilIcon} onPress={() => setNaming(true)} />
      {naming && (
        <NameDialog
          preset={flight.name}
          onSave={(name) => save(flightEdited(flight.id, { name }), 'Plan renamed')}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
