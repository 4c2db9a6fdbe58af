import { Chip } from '../../../components/forms/Chip';
import { Row } from '../../../components/layout';

/**
 * What the user may have meant, under a field whose number pad can't type a unit.
 * @param {{offers?: string[], onPick: (text: string) => void}} props
 */
export function Offers({ offers, onPick }) {
  if (!offers?.length) return null;
  return (
    <Row wrap>
      {offers.map((text) => (
        <Chip key={text} label={`Use ${text}`} onPress={() => onPick(text)} />
      ))}
    </Row>
  );
}
