import { FileTextIcon } from '../../components/icons';
import { selectBottle } from '../../redux/bottles/selectors';
import { selectFlight } from '../../redux/flights/selectors';
import { useAppStore } from '../../redux/hooks';
import { photoDataUri } from '../../redux/photos/photoStore';
import { selectUnit } from '../../redux/settings/slice';
import { PdfButton } from './PdfButton';

/** @param {{tasting: import('../../redux/tastings/kind').Tasting}} props */
export function TastingCardButton({ tasting }) {
  const store = useAppStore();
  return (
    <PdfButton
      label="Export PDF card"
      icon={FileTextIcon}
      make={async ({ tastingCard }) => {
        const state = store.getState();
        return tastingCard({
          tasting,
          unit: selectUnit(state),
          bottle: selectBottle(state, tasting.bottleId),
          flightName: selectFlight(state, tasting.flightId)?.name,
          photo: tasting.photoName && (await photoDataUri(tasting.photoName, 'full')),
        });
      }}
    />
  );
}
