import { PdfButton } from './PdfButton';

/** @import { MatFlight, MatPour } from './documents/mat' */

/** @param {{flight: MatFlight, pours: MatPour[]}} props The pours in their order. */
export function MatButton({ flight, pours }) {
  return <PdfButton label="Tasting mat" make={({ tastingMat }) => tastingMat(flight, pours)} />;
}
