import { useState } from 'react';
import { Dialog } from '../../../components/overlays/Dialog';
import { readRating } from '../../../redux/features/tastings/form';
import { RatingPicker } from '../parts/RatingPicker';

/** @import { StepProps } from '../steps/steps' */

/**
 * Asks for the one thing that a note can't be saved without.
 * @param {object} props
 * @param {StepProps['form']} props.form
 * @param {StepProps['noteId']} props.noteId
 * @param {StepProps['dram']} props.dram
 * @param {() => void} props.onSave
 * @param {() => void} [props.onKeep] Only for a note with something in it.
 * @param {() => void} props.onClose
 */
export function RatingDialog({ form, noteId, dram, onSave, onKeep, onClose }) {
  // As it was at first, so that no button comes or goes under the finger.
  const [canKeep] = useState(Boolean(onKeep));
  const [refused, setRefused] = useState(false);
  const { error } = readRating(form.values.rating);
  const allowed = () => {
    setRefused(Boolean(error));
    return !error;
  };
  /** @type {import('../../../components/overlays/Dialog').Action[]} */
  const actions = [{ label: 'Save', allowed, onPress: onSave }];
  if (canKeep && onKeep)
    actions.push({ label: 'Keep for later', variant: 'secondary', onPress: onKeep });
  return (
    <Dialog title="Give it a rating" actions={actions} cancelLabel="Keep editing" onClose={onClose}>
      <RatingPicker
        values={form.values}
        noteId={noteId}
        dram={dram}
        onChange={(rating) => form.change({ rating })}
        error={refused ? error : undefined}
      />
    </Dialog>
  );
}
