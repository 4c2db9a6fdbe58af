import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '../../../components/overlays/Toast';
import { selectHasBlindNotes } from '../../../redux/features/tastings/blindNotes';
import { saveNotes } from '../../../redux/features/tastings/saving';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { useBottleOf } from '../../shared/bottles/useBottleOf';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { STEPS } from '../steps/steps';
import { LevelOffer } from './LevelOffer';
import { RatingDialog } from './RatingDialog';

/** @import { NoteLinks } from '../../../redux/features/tastings/form' */

/** @type {(links: NoteLinks, isEdit: boolean) => {title?: string, message: string}} */
function leaveQuestion({ glass, flightId }, isEdit) {
  const where = glass ? 'in this round' : 'on the Tastings tab';
  const others = flightId ? ' The other glasses keep their notes either way.' : '';
  return {
    title: isEdit ? 'Leave this edit unfinished?' : 'Leave this note unfinished?',
    message: `If you keep it, it waits ${where}.${others}`,
  };
}

/**
 * Save, Keep for later and Discard, with what each may ask first. Render `dialogs` in the screen.
 * @param {NoteLinks} links
 * @param {ReturnType<typeof import('./useTastingForm').useTastingForm>} note
 */
export function useSaveAndLeave(
  links,
  { form, start, setStep, changed, keepAction, close, discard },
) {
  const dispatch = useAppDispatch();
  const show = useToast();
  const saveAndSay = useSave();
  const hasBlindNotes = useAppSelector((state) => selectHasBlindNotes(state, links.flightId));
  const { bottle } = useBottleOf(links);
  const [dialog, setDialog] = useState(/** @type {'rating' | 'level' | null} */ (null));
  const [stored, setStored] = useState(false);
  const done = useRef(false);

  function keep() {
    close();
    void saveAndSay(keepAction, links.glass ? 'Kept for the reveal' : 'Kept for later');
  }
  const keepForLater = { label: 'Keep for later', onPress: keep };
  const { leave, question } = useLeaveGuard(changed, discard, {
    ...leaveQuestion(links, Boolean(start.original)),
    answers: [keepForLater],
    stored: true,
  });
  function keepAndLeave() {
    keep();
    leave();
  }

  async function save() {
    const problem = await form.firstProblem();
    if (problem) return setStep(STEPS.findIndex(({ fields }) => fields.includes(problem)));
    if (done.current) return;
    Keyboard.dismiss();
    if (links.glass) return hasBlindNotes ? keepAndLeave() : leave();

    const result = dispatch(saveNotes({ links, form: form.values, start }));
    if (!result) return setDialog('rating');
    done.current = true;
    close();
    if (result.offersLevel) setDialog('level');
    else leave();
    if (!(await result.stored)) return;
    show({ text: result.confirmation });
    setStored(true);
  }

  const dialogs = (
    <>
      {question}
      {dialog === 'rating' && (
        <RatingDialog
          form={form}
          onSave={save}
          onKeep={changed ? keepAndLeave : undefined}
          onClose={() => setDialog((open) => (open === 'rating' ? null : open))}
        />
      )}
      {dialog === 'level' && bottle && (
        <LevelOffer
          bottle={bottle}
          tastingId={links.id}
          day={form.values.date}
          stored={stored}
          onClose={() => leave()}
        />
      )}
    </>
  );
  return { save, dialogs };
}
