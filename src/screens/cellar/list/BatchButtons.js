import { useState } from 'react';
import { Button } from '../../../components/Button';
import { MapPinIcon } from '../../../components/icons';
import { Dialog } from '../../../components/overlays/Dialog';
import { useToast } from '../../../components/overlays/Toast';
import { planBatch } from '../../../redux/features/cellar/batch';
import { countInWords } from '../../../redux/features/cellar/labels';
import { DeleteBottles } from '../../shared/bottles/DeleteBottles';
import { useSave } from '../../shared/useSave';
import { BATCH_FIELDS, BatchDialog } from './BatchDialog';

/** @import { BatchField } from '../../../redux/features/cellar/batch' */
/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * What can be done to all the selected bottles, each as one change with one Undo.
 * @param {{bottles: Bottle[], onDone: () => void}} props
 */
export function BatchButtons({ bottles, onDone }) {
  const save = useSave();
  const show = useToast();
  const [step, setStep] = useState(/** @type {BatchField | 'menu' | null} */ (null));
  const disabled = bottles.length === 0;
  // A dialog closes after its answer, which may have opened the next one.
  const close = () => setStep((now) => (now === step ? null : now));

  /** @type {(field: BatchField, value: any) => void} */
  function change(field, value) {
    const { changed, action } = planBatch(bottles, field, value);
    if (changed.length === 0) return show({ text: 'That changes none of them' });
    onDone();
    const verb = field === 'location' && value ? 'Moved' : 'Changed';
    void save(action, `${verb} ${countInWords(changed)}`, { undo: true });
  }

  return (
    <>
      <Button
        grow
        label="Move"
        icon={MapPinIcon}
        disabled={disabled}
        onPress={() => setStep('location')}
      />
      <Button
        grow
        label="Change"
        variant="secondary"
        disabled={disabled}
        onPress={() => setStep('menu')}
      />
      <DeleteBottles bottles={bottles} label="Delete" onDeleted={onDone} />
      {step === 'menu' ? (
        <Dialog
          title={`Change ${countInWords(bottles)}`}
          actions={Object.entries(BATCH_FIELDS).map(([field, { title }]) => ({
            label: title,
            variant: 'secondary',
            onPress: () => setStep(/** @type {BatchField} */ (field)),
          }))}
          onClose={close}
        />
      ) : (
        step && (
          <BatchDialog
            field={step}
            bottles={bottles}
            onChoose={(value) => change(step, value)}
            onClose={close}
          />
        )
      )}
    </>
  );
}
