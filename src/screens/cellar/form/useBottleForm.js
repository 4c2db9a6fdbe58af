import { useEffect, useMemo, useRef, useState } from 'react';
import { isSame } from '../../../redux/common/collections';
import { saveChange } from '../../../redux/device/storage/save';
import { bottleSchema } from '../../../redux/features/cellar/form';
import { selectBottleFormStart } from '../../../redux/features/cellar/formStart';
import { useAppDispatch, useInitialSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import {
  unfinishedBottleDropped,
  unfinishedBottleKept,
} from '../../../redux/records/kinds/unfinishedBottles';
import { useGuesses } from '../../shared/bottles/useGuesses';
import { useForm } from '../../shared/useForm';
import { useMatches } from './useMatches';

/** @typedef {ReturnType<typeof useBottleForm>['form']} Form */

/**
 * The state of the bottle form. Once the camera has been opened, it is also kept in the journal.
 * @param {import('../routes').Params['BottleForm']} params
 */
export function useBottleForm(params) {
  const dispatch = useAppDispatch();
  const units = useInitialSelector(selectSettings);
  // The id is fixed when the form opens, so a second tap on Save makes no second bottle.
  const { start, initial, purpose, resumed } = useInitialSelector((state) =>
    selectBottleFormStart(state, params),
  );
  const { original } = start;
  const schema = useMemo(() => bottleSchema(start, units), [start, units]);
  const form = useGuesses(useForm(resumed ?? initial, schema), {
    isOwnWord: Boolean(start.stored),
  });
  const { values } = form;
  const matching = useMatches(values, start);

  const [photoBusy, setPhotoBusy] = useState(false);
  const [isKept, setIsKept] = useState(Boolean(resumed));
  const changed = photoBusy || !isSame(values, initial);
  // Taking a form up again is no edit of it, so it is written only once it differs.
  const lastKept = useRef(resumed);
  useEffect(() => {
    if (!isKept) return;
    const { id } = original;
    if (!changed) dispatch(unfinishedBottleDropped(id));
    else if (!isSame(values, lastKept.current)) {
      dispatch(unfinishedBottleKept(id, purpose, values, initial));
    }
    lastKept.current = changed ? values : undefined;
  }, [changed, dispatch, initial, isKept, original, purpose, values]);

  return {
    form,
    start,
    units,
    matching,
    changed,
    photoBusy,
    discard: () => void dispatch(unfinishedBottleDropped(original.id)),
    photoProps: {
      value: values.photoName,
      onChange: (/** @type {string | null} */ photoName) => form.change({ photoName }),
      onCamera() {
        setIsKept(true);
        return dispatch(saveChange(unfinishedBottleKept(original.id, purpose, values, initial)));
      },
      onBusy: setPhotoBusy,
      resumed: Boolean(resumed),
    },
  };
}
