import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findRecord } from '../../redux/common/records';
import { useAppStore } from '../../redux/hooks';
import { selectUnit } from '../../redux/settings/slice';
import { draftChanged, draftDiscarded } from '../../redux/tastings/drafts';
import {
  blankTastingForm,
  formToTasting,
  tastingSchema,
  tastingToForm,
} from '../../redux/tastings/form';
import { selectDrafts, selectTasting } from '../../redux/tastings/selectors';
import { tastingSaved } from '../../redux/tastings/slice';
import { isSame } from '../shared/isSame';
import { useForm } from '../shared/useForm';
import { STEPS } from './steps/steps';

/** @import { State } from '../../redux/store' */
/** @import { Subject } from '../../redux/tastings/form' */

/**
 * @param {State} state
 * @param {string} id
 */
function startingPoint(state, id) {
  const original = selectTasting(state, id);
  const pristine = original ? tastingToForm(original, selectUnit(state)) : blankTastingForm();
  return { original, pristine, draft: findRecord(selectDrafts(state), id) };
}

/**
 * The guided form's values and step, with a stored draft that follows them.
 * @param {Subject} subject
 */
export function useTastingForm(subject) {
  const dispatch = useDispatch();
  const store = useAppStore();
  const [{ original, pristine, draft }] = useState(() =>
    startingPoint(store.getState(), subject.id),
  );
  const schema = useMemo(() => tastingSchema(original), [original]);
  const form = useForm(draft?.form ?? pristine, schema);
  const [step, setStep] = useState(Math.min(draft?.step ?? 0, STEPS.length - 1));
  const [saved, setSaved] = useState(false);
  const { values } = form;
  const changed = !saved && !isSame(values, pristine);

  useEffect(() => {
    dispatch(
      changed ? draftChanged({ ...subject, form: values, step }) : draftDiscarded(subject.id),
    );
  }, [changed, dispatch, step, subject, values]);

  return {
    form,
    step,
    setStep,
    changed,
    isNew: !original,
    discard: () => dispatch(draftDiscarded(subject.id)),

    /** Saves, or goes to the step that is in the way. Resolves to whether it saved. */
    async save() {
      const problem = await form.firstProblem();
      if (problem) {
        setStep(STEPS.findIndex(({ fields }) => fields.includes(problem)));
        return false;
      }
      setSaved(true);
      dispatch(tastingSaved(formToTasting(values, subject, original)));
      return true;
    },
  };
}
