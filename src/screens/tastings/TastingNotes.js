import { Facts } from '../../components/Facts';
import { Card, Heading, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { capitalize } from '../../redux/common/text';
import { selectFlight } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectUnit } from '../../redux/settings/slice';
import { describeWater } from '../../redux/tastings/water';
import { SENSES, shadeOf } from '../../redux/vocabulary/descriptors';
import { Swatch } from './Swatch';

/**
 * What was written down. A step that was skipped says nothing.
 * @param {{tasting: import('../../redux/tastings/kind').Tasting}} props
 */
export function TastingNotes({ tasting }) {
  const unit = useAppSelector(selectUnit);
  const flight = useAppSelector((state) => selectFlight(state, tasting.flightId));
  const { color, glassware } = tasting;
  const shade = shadeOf(color);
  const texts = [...SENSES, /** @type {const} */ ('comment')].filter((field) => tasting[field]);
  const facts = {
    Glass: glassware && capitalize(glassware),
    Water: describeWater(tasting, unit),
    Place: tasting.place,
    Flight: flight?.name ?? null,
  };
  const hasFacts = Object.values(facts).some(Boolean);
  return (
    <Card gap="lg">
      {color ? (
        <Row>
          {shade && <Swatch shade={shade} />}
          <Text variant="strong">{color}</Text>
        </Row>
      ) : null}
      {texts.map((field) => (
        <Stack key={field} gap="xs">
          <Heading>{capitalize(field)}</Heading>
          <Text selectable>{tasting[field]}</Text>
        </Stack>
      ))}
      {hasFacts && <Facts facts={facts} />}
      {!color && texts.length === 0 && !hasFacts && (
        <Text tone="muted">No words yet. Edit the tasting to add some.</Text>
      )}
    </Card>
  );
}
