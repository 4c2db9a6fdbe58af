import { noteToShare, privateFacts } from '../../redux/features/share/note';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/records/journal/settings';
import { selectBottle } from '../../redux/records/selectors/bottles';
import { TastingCardButton } from '../pdf/PdfButtons';
import { ShareButton } from './ShareButton';

/** @param {{tasting: import('../../redux/records/kinds/tastings').Tasting}} props */
export function ShareNoteButton({ tasting }) {
  const settings = useAppSelector(selectSettings);
  const bottle = useAppSelector((state) => selectBottle(state, tasting.bottleId));
  const known = Object.entries(privateFacts(tasting, bottle)).filter(([, fact]) => fact);
  return (
    <ShareButton
      inBar
      switches={known.map(([name]) => name)}
      make={(on) => noteToShare({ tasting, bottle, settings }, on)}
      pdf={(on) => (
        <TastingCardButton tasting={on.includes('Place') ? tasting : { ...tasting, place: null }} />
      )}
    />
  );
}
