import { Badge } from '../../../components/Badge';
import { Radar } from '../../../components/charts/Radar';
import { Card, Columns, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { capitalize, listWords } from '../../../redux/common/text';
import { wheelsOf, widestAxes } from '../../../redux/features/flights/compare';
import { nameOf } from '../../../redux/features/planner/pour';
import { WHEEL_AXES, WHEEL_MAX } from '../../../redux/records/kinds/tastings';

/** @param {{name: string, value: number, names: string[]}} props */
function End({ name, value, names }) {
  return (
    <Row>
      <Badge small name={name} value={value} />
      <Text variant="small">{listWords(names)}</Text>
    </Row>
  );
}

/**
 * The pours' flavor wheels on top of each other, and where they part.
 * @param {{columns: import('./CompareColumns').Column[]}} props
 */
export function CompareWheels({ columns }) {
  const wheels = wheelsOf(columns);
  const axes = widestAxes(wheels);
  const untouched = columns.filter((column) => wheelsOf([column]).length === 0);
  return (
    <Columns>
      <Card title="Flavor wheels">
        {wheels.length > 0 && (
          <Radar
            // The legend switches series by position, which a new wheel would shift.
            key={wheels.length}
            name="Flavor wheels"
            axes={WHEEL_AXES}
            max={WHEEL_MAX}
            series={wheels}
          />
        )}
        {untouched.length > 0 && (
          <Text variant="small" tone="muted">
            {wheels.length === 0
              ? 'Fill in the Wheel step of each tasting, and the shapes meet here.'
              : wheels.length === 1
                ? `Only ${wheels[0].name} has a wheel so far.`
                : `No wheel yet for ${listWords(untouched.map(({ pour }) => nameOf(pour)))}.`}
          </Text>
        )}
      </Card>
      {wheels.length > 1 && (
        <Card title="Where they differ most">
          {axes.map(({ axis, high, low }) => (
            <Stack key={axis} accessible gap="xs" testID="difference">
              <Text variant="strong">{capitalize(axis)}</Text>
              <End name="highest" {...high} />
              <End name="lowest" {...low} />
            </Stack>
          ))}
          {axes.length === 0 && <Text tone="muted">The wheels are the same on every axis.</Text>}
        </Card>
      )}
    </Columns>
  );
}
