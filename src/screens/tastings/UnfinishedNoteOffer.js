import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../components/overlays/Dialog';
import { useAppStore } from '../../redux/hooks';
import { unfinishedNoteDiscarded } from '../../redux/unfinishedNotes/kind';
import { linksOf } from '../../redux/tastings/form';
import { selectUnfinishedNotes } from '../../redux/tastings/selectors';

/** @import { NoteLinks } from '../../redux/tastings/form' */

/**
 * Offers back the tasting that was open when the app last stopped.
 * @param {{onContinue: (links: NoteLinks) => void}} props
 */
export function UnfinishedNoteOffer({ onContinue }) {
  const dispatch = useDispatch();
  const store = useAppStore();
  const [unfinished, setUnfinished] = useState(() => selectUnfinishedNotes(store.getState()).at(0));
  if (!unfinished) return null;
  return (
    <Dialog
      title="Finish your tasting?"
      message={`Your note on ${unfinished.bottleNameSnapshot} was not saved, but what you entered is still here.`}
      actions={[
        { label: 'Continue', onPress: () => onContinue(linksOf(unfinished)) },
        {
          label: 'Discard',
          kind: 'danger',
          onPress: () => dispatch(unfinishedNoteDiscarded(unfinished.id)),
        },
      ]}
      cancelLabel="Later"
      onClose={() => setUnfinished(undefined)}
    />
  );
}
