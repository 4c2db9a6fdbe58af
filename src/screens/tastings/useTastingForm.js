import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findRecord } from '../../redux/common/records';
import { useAppStore } from '../../redux/hooks';
import { selectUnit } from '../../redux/settings/slice';
import { unfinishedNoteKept, unfinishedNoteDiscarded } from '../../redux/unfinishedNotes/kind';
import {
  blankTastingForm,
  formToTasting,
  tastingChanges,
  tastingSchema,
  tastingToForm,
} from '../../redux/tastings/form';
import { selectTasting } from '../../redux/tastings/selectors';
import { tastingAdded, tastingEdited } from '../../redux/tastings/kind';
import { isSame } from '../shared/isSame';
import { useForm } from '../shared/useForm';
import { STEPS } from './steps/steps';

/** @import { State } from '../../redux/store' */
/** @import { NoteLinks } from '../../redux/tastings/form' */

/**
 * @param {State} state
 * @param {string} id
 */
function startingPoint(state, id) {
  const original = selectTasting(state, id);
  const pristine = original ? tastingToForm(original, selectUnit(state)) : blankTastingForm();
  return { original, pristine, unfinished: findRecord(state.journal.unfinishedNotes, id) };
}

/**
 * The guided form's values and step, with an unfinished note that follows them.
 * @param {NoteLinks} links
 */
export function useTastingForm(links) {
  const dispatch = useDispatch();
  const store = useAppStore();
  const [{ original, pristine, unfinished }] = useState(() =>
    startingPoint(store.getState(), links.id),
  );
  const schema = useMemo(() => tastingSchema(original), [original]);
  const form = useForm(unfinished?.form ?? pristine, schema);
  const [step, setStep] = useState(Math.min(unfinished?.step ?? 0, STEPS.length - 1));
  const [saved, setSaved] = useState(false);
  const { values } = form;
  const changed = !saved && !isSame(values, pristine);

  useEffect(() => {
    dispatch(
      changed
        ? unfinishedNoteKept({ ...links, form: values, step })
        : unfinishedNoteDiscarded(links.id),
    );
  }, [changed, dispatch, step, links, values]);

  return {
    form,
    step,
    setStep,
    changed,
    isNew: !original,
    discard: () => dispatch(unfinishedNoteDiscarded(links.id)),

    /** Saves, or goes to the step that is in the way. Resolves to whether it saved. */
    async save() {
      const problem = await form.firstProblem();
      if (problem) {
        setStep(STEPS.findIndex(({ fields }) => fields.includes(problem)));
        return false;
      }
      setSaved(true);
      const { glass, newDram, ...stored } = links;
      dispatch(
        original
          ? tastingEdited(links.id, tastingChanges(pristine, values))
          : tastingAdded({ ...stored, ...formToTasting(values) }),
      );
      return true;
    },
  };
}
