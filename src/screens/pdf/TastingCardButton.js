import { FileTextIcon } from '../../components/icons';
import { selectBottle } from '../../redux/bottles/selectors';
import { selectFlight } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { photoDataUri } from '../../redux/photos/photoStore';
import { selectUnit } from '../../redux/settings/slice';
import { PdfButton } from './PdfButton';

/** @param {{tasting: import('../../redux/tastings/kind').Tasting}} props */
export function TastingCardButton({ tasting }) {
  const unit = useAppSelector(selectUnit);
  const bottle = useAppSelector((state) => selectBottle(state, tasting.bottleId));
  const flightName = useAppSelector((state) => selectFlight(state, tasting.flightId)?.name);
  return (
    <PdfButton
      label="Export PDF card"
      icon={FileTextIcon}
      make={async ({ tastingCard }) => {
        const photo = tasting.photoName && (await photoDataUri(tasting.photoName, 'full'));
        return tastingCard({ tasting, unit, bottle, flightName, photo });
      }}
    />
  );
}
