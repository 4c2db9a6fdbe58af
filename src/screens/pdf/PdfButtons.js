import { useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FileTextIcon, PrinterIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { causeOf } from '../../redux/common/text';
import { photoDataUri } from '../../redux/device/photos/photoStore';
import { headCount } from '../../redux/features/flights/company';
import { selectFlight } from '../../redux/features/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectUnit } from '../../redux/records/journal/settings';
import { selectBottle } from '../../redux/records/selectors/bottles';
import { selectPeople } from '../../redux/records/selectors/people';
import { useStrengthUnit } from '../shared/useStrength';

/** @import { Printable } from '../../redux/device/printing/paper' */
/** @import { MatFlight, MatPour } from './documents/mat' */

/**
 * Makes a document, and shares or prints it.
 * @param {object} props
 * @param {string} props.label
 * @param {(documents: typeof import('./printing')) => Printable | Promise<Printable>} props.make
 * @param {import('../../components/icons').Icon} [props.icon]
 */
export function PdfButton({ label, make, icon = PrinterIcon }) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState('');

  async function print() {
    setBusy(true);
    setError('');
    try {
      const printing = await import('./printing');
      await printing.printDocument(await make(printing), () => setBusy(false));
    } catch (cause) {
      setBusy(false);
      setError(`The PDF failed, and your journal is unchanged. The cause: ${causeOf(cause)}`);
    }
  }

  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        label={busy ? 'Making the PDF…' : label}
        icon={icon}
        disabled={busy}
        onPress={print}
      />
      {error ? <ErrorBanner text={error} /> : null}
    </Stack>
  );
}

/** @param {{tasting: import('../../redux/records/kinds/tastings').Tasting}} props */
export function TastingCardButton({ tasting }) {
  const unit = useAppSelector(selectUnit);
  const strengthUnit = useStrengthUnit();
  const bottle = useAppSelector((state) => selectBottle(state, tasting.bottleId));
  const flightName = useAppSelector((state) => selectFlight(state, tasting.flightId)?.name);
  return (
    <PdfButton
      label="Export PDF card"
      icon={FileTextIcon}
      make={async ({ tastingCard }) => {
        const photo = tasting.photoName && (await photoDataUri(tasting.photoName, 'full'));
        return tastingCard({ tasting, unit, strengthUnit, bottle, flightName, photo });
      }}
    />
  );
}

/**
 * One mat and, where guests are named, one for each person, with a blank one for the unnamed.
 * @param {{flight: MatFlight & {people: number, guestIds: string[]}, pours: MatPour[]}} props The
 *   pours in their order.
 */
export function MatButtons({ flight, pours }) {
  const unit = useStrengthUnit();
  const named = useAppSelector(selectPeople).filter(({ id }) => flight.guestIds.includes(id));
  const guests = Array.from(
    { length: headCount(flight.people, named) },
    (_, at) => named[at]?.name ?? null,
  );
  return (
    <>
      <PdfButton
        label="Tasting mat"
        make={({ tastingMat }) => tastingMat(flight, pours, { unit })}
      />
      {named.length > 0 && (
        <PdfButton
          label="A mat for each person"
          make={({ tastingMat }) => tastingMat(flight, pours, { unit, guests })}
        />
      )}
    </>
  );
}
