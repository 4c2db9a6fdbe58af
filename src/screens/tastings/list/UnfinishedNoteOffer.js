import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../../components/overlays/Dialog';
import { linksOf } from '../../../redux/features/tastings/form';
import { useInitialSelector } from '../../../redux/hooks';
import { KEPT_DAYS } from '../../../redux/records/kinds/deletions';
import { unfinishedNoteDiscarded } from '../../../redux/records/kinds/unfinishedNotes';
import { selectTasting, selectUnfinishedNotes } from '../../../redux/records/selectors/tastings';
import { UnfinishedNoteGist } from '../parts/UnfinishedNoteGist';

/** @import { NoteLinks } from '../../../redux/features/tastings/form' */

const WORDS = {
  note: {
    title: 'Finish your tasting?',
    message: 'This note is not in the journal yet, but what you entered is still here.',
    question: 'Discard this note?',
    loss: `It stays in Recently deleted for ${KEPT_DAYS} days.`,
  },
  edit: {
    title: 'Finish your edit?',
    message: 'The tasting is in the journal as it was, and your changes are still here.',
    question: 'Discard this edit?',
    loss: 'The tasting stays as it was.',
  },
};

/**
 * Offers back, at launch, the unfinished note that was written in last.
 * @param {{onContinue: (links: NoteLinks) => void}} props
 */
export function UnfinishedNoteOffer({ onContinue }) {
  const dispatch = useDispatch();
  const offer = useInitialSelector((state) => {
    const note = selectUnfinishedNotes(state).at(0);
    return note && { note, ...WORDS[selectTasting(state, note.id) ? 'edit' : 'note'] };
  });
  const [stage, setStage] = useState(/** @type {'offer' | 'discard' | null} */ ('offer'));
  if (!offer || !stage) return null;

  const { note, title, message, question, loss } = offer;
  /** @type {import('../../../components/overlays/Dialog').Action} */
  const discard = { label: 'Discard', variant: 'danger', onPress: () => setStage('discard') };
  const asked =
    stage === 'offer'
      ? {
          title,
          message,
          actions: [{ label: 'Continue', onPress: () => onContinue(linksOf(note)) }, discard],
          cancelLabel: 'Later',
        }
      : {
          title: question,
          message: loss,
          actions: [{ ...discard, onPress: () => dispatch(unfinishedNoteDiscarded(note.id)) }],
          cancelLabel: 'Keep for later',
        };
  return (
    <Dialog key={stage} {...asked} onClose={() => setStage((now) => (now === stage ? null : now))}>
      <UnfinishedNoteGist note={note} />
    </Dialog>
  );
}
