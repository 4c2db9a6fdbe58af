import { useEffect, useMemo, useState } from 'react';
import { isSame } from '../../../redux/common/collections';
import { saveChange } from '../../../redux/device/storage/save';
import { selectDramOfNote } from '../../../redux/features/tastings/drams';
import { tastingSchema } from '../../../redux/features/tastings/form';
import { selectNoteStart } from '../../../redux/features/tastings/opening';
import { useAppDispatch, useInitialSelector } from '../../../redux/hooks';
import {
  unfinishedNoteDiscarded,
  unfinishedNoteKept,
} from '../../../redux/records/kinds/unfinishedNotes';
import { useHeldPhoto } from '../../shared/photos/useHeldPhoto';
import { useForm } from '../../shared/useForm';
import { firstStep, PHOTO_STEP, RATING_STEP } from '../steps/steps';

/** @import { NoteLinks } from '../../../redux/features/tastings/form' */

/**
 * The guided form's values and step, with an unfinished note that follows them.
 * @param {NoteLinks} links
 * @param {number} [givenStep] The step that the glass before it was on.
 */
export function useTastingForm(links, givenStep) {
  const dispatch = useAppDispatch();
  const start = useInitialSelector((state) => selectNoteStart(state, links));
  const dram = useInitialSelector((state) => selectDramOfNote(state, links));
  const { original, unfinished, kept, pristine } = start;
  const [step, setStep] = useState(
    useInitialSelector((state) => givenStep ?? firstStep(state, links, start)),
  );
  // On the other steps Save asks for a missing rating, and a flight's glass may stay without one.
  const needsRating = step === RATING_STEP && !links.flightId;
  const schema = useMemo(() => tastingSchema(original, needsRating), [original, needsRating]);
  const form = useForm(unfinished?.form ?? pristine, schema);
  const [photoBusy, setPhotoBusy] = useState(false);
  const [closed, setClosed] = useState(false);
  const { values } = form;
  const changed = !closed && !isSame(values, pristine);

  useHeldPhoto(values.photoName);
  useHeldPhoto(pristine.photoName);

  const keeping = useMemo(
    () => unfinishedNoteKept({ ...links, form: values, step }, pristine),
    [links, pristine, step, values],
  );
  const forgetting = useMemo(
    () =>
      kept
        ? unfinishedNoteKept({ id: kept.id, form: kept.form })
        : unfinishedNoteDiscarded(links.id, { erase: true }),
    [kept, links.id],
  );
  useEffect(() => {
    if (!closed) dispatch(changed || photoBusy ? keeping : forgetting);
  }, [changed, closed, dispatch, forgetting, keeping, photoBusy]);

  return {
    form,
    start,
    dram,
    step,
    setStep,
    changed,
    /** Tells at once, whereas asking Formik draws the form twice more. */
    isValid: () => schema.isValidSync(values),
    photoBusy,
    /** The action that keeps the form as it stands. With nothing in it, it keeps no note. */
    keepAction: changed ? keeping : forgetting,
    /** The note stops following the form. */
    close: () => setClosed(true),
    discard() {
      setClosed(true);
      dispatch(kept ? forgetting : unfinishedNoteDiscarded(links.id));
    },
    photoProps: {
      onBusy: setPhotoBusy,
      // Android may end the app while the camera is open.
      onCamera: () => dispatch(saveChange(keeping)),
      resumed: givenStep === undefined && unfinished?.step === PHOTO_STEP,
    },
  };
}
