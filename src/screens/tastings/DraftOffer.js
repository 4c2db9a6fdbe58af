import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../components/Dialog';
import { useAppStore } from '../../redux/hooks';
import { draftDiscarded } from '../../redux/tastings/drafts';
import { subjectOf } from '../../redux/tastings/form';
import { selectDrafts } from '../../redux/tastings/selectors';

/** @import { Subject } from '../../redux/tastings/form' */

/**
 * Offers back the tasting that was open when the app last stopped.
 * @param {{onContinue: (subject: Subject) => void}} props
 */
export function DraftOffer({ onContinue }) {
  const dispatch = useDispatch();
  const store = useAppStore();
  const [draft, setDraft] = useState(() => selectDrafts(store.getState()).at(0));
  if (!draft) return null;
  return (
    <Dialog
      title="Finish your tasting?"
      message={`Your note on ${draft.bottleNameSnapshot} was not saved, but what you entered is still here.`}
      actions={[
        { label: 'Continue', onPress: () => onContinue(subjectOf(draft)) },
        { label: 'Discard', kind: 'danger', onPress: () => dispatch(draftDiscarded(draft.id)) },
      ]}
      cancelLabel="Later"
      onClose={() => setDraft(undefined)}
    />
  );
}
