import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../components/overlays/Dialog';
import { KEPT_DAYS } from '../../redux/deleted/kind';
import { useInitialSelector } from '../../redux/hooks';
import { linksOf } from '../../redux/tastings/form';
import { selectTasting, selectUnfinishedNotes } from '../../redux/tastings/selectors';
import { unfinishedNoteDiscarded } from '../../redux/unfinishedNotes/kind';
import { UnfinishedNoteGist } from './UnfinishedNoteGist';

/** @import { NoteLinks } from '../../redux/tastings/form' */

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
  /** @type {import('../../components/overlays/Dialog').Action} */
  const discard = { label: 'Discard', kind: 'danger', onPress: () => setStage('discard') };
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
