import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '../../../components/overlays/Toast';
import { selectHasBlindNotes } from '../../../redux/features/tastings/blindNotes';
import { problemOfNote } from '../../../redux/features/tastings/form';
import { saveNotes } from '../../../redux/features/tastings/saving';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { KEPT_DAYS } from '../../../redux/records/kinds/deletions';
import { useBottleOf } from '../../shared/bottles/useBottleOf';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { STEPS } from '../steps/steps';
import { LevelOffer } from './LevelOffer';
import { RatingDialog } from './RatingDialog';

/** @import { NoteLinks } from '../../../redux/features/tastings/form' */

/** @typedef {ReturnType<typeof import('./useTastingForm').useTastingForm>} Note */

/**
 * What Discard would do to a note that was opened again, which is more than to undo this visit.
 * @param {Note['start']} start
 */
function lossOf({ original, unfinished, kept }) {
  if (!unfinished) return '';
  if (kept) return 'Discard takes back only what you have changed since opening it.';
  return original
    ? 'Discard drops the whole edit, with your earlier changes. The tasting stays as it was.'
    : `Discard deletes the whole note, with what you wrote earlier. It stays in Recently deleted for ${KEPT_DAYS} days.`;
}

/** @type {(links: NoteLinks, start: Note['start']) => {title: string, message: string}} */
const leaveQuestion = ({ glass, flightId }, start) => ({
  title: start.original ? 'Leave this edit unfinished?' : 'Leave this note unfinished?',
  message: [
    `If you keep it, it waits ${glass ? 'in this round' : 'on the Tastings tab'}.`,
    lossOf(start),
    flightId && 'The other glasses keep their notes either way.',
  ]
    .filter(Boolean)
    .join(' '),
});

/**
 * Save, Keep for later and Discard, with what each may ask first. Render `dialogs` in the screen.
 * @param {NoteLinks} links
 * @param {Note} note
 */
export function useSaveAndLeave(
  links,
  { form, start, dram, isValid, setStep, changed, keepAction, close, discard },
) {
  const dispatch = useAppDispatch();
  const show = useToast();
  const saveAndSay = useSave();
  const hasBlindNotes = useAppSelector((state) => selectHasBlindNotes(state, links.flightId));
  const { bottle } = useBottleOf(links);
  const [asksRating, setAsksRating] = useState(false);
  const [offer, setOffer] = useState(/** @type {{storing: Promise<boolean>} | null} */ (null));
  const done = useRef(false);

  function keep() {
    close();
    if (!links.glass) return void saveAndSay(keepAction, 'Kept for later');
    const problem = problemOfNote(form.values);
    void saveAndSay(
      keepAction,
      problem ? `Kept, but correct it before the reveal. ${problem}` : 'Kept for the reveal',
    );
  }
  const keepForLater = { label: 'Keep for later', onPress: keep };
  const { leave, question } = useLeaveGuard(changed, discard, {
    ...leaveQuestion(links, start),
    answers: [keepForLater],
    stored: true,
  });
  function keepAndLeave() {
    keep();
    leave();
  }

  /** Goes to the first field that is wrong. */
  async function showProblem() {
    const problem = await form.firstProblem();
    if (problem)
      setStep(STEPS.findIndex(({ fields }) => fields.some((field) => field === problem)));
  }

  async function save() {
    if (!isValid()) return void showProblem();
    if (done.current) return;
    Keyboard.dismiss();
    if (links.glass) return hasBlindNotes ? keepAndLeave() : leave();

    const result = dispatch(saveNotes({ links, form: form.values, start }));
    if (!result) return setAsksRating(true);
    done.current = true;
    close();
    if (result.offersLevel) setOffer({ storing: result.stored });
    else leave();
    if (await result.stored) show({ text: result.confirmation });
  }

  const dialogs = (
    <>
      {question}
      {asksRating && (
        <RatingDialog
          form={form}
          noteId={links.id}
          dram={dram}
          onSave={save}
          onKeep={changed ? keepAndLeave : undefined}
          onClose={() => setAsksRating(false)}
        />
      )}
      {offer && bottle && (
        <LevelOffer
          bottle={bottle}
          tastingId={links.id}
          day={form.values.date}
          storing={offer.storing}
          onClose={() => leave()}
        />
      )}
    </>
  );
  return { save, showProblem, dialogs };
}
