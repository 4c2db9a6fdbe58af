import { StyleSheet } from 'react-native';
import { IconButton } from '../Button';
import { MinusIcon, PlusIcon } from '../icons';
import { Row } from '../layout';
import { Text } from '../Text';
import { radius, useColors } from '../theme';
import { FieldFrame } from './FieldFrame';

/**
 * A number between a minus and a plus.
 * @param {import('./FieldFrame').FieldFrameProps & {value: number, min: number, max: number,
 *   step?: number, textOf?: (value: number) => string, onChange: (value: number) => void}} props
 */
export function Stepper({ value, min, max, step = 1, textOf = String, onChange, ...frame }) {
  const colors = useColors();
  // Rounded, or steps of 0.1 would drift.
  const move = (/** @type {number} */ by) =>
    onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(6)))));
  return (
    <FieldFrame {...frame}>
      <Row
        gap="xs"
        style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.line }]}
      >
        <IconButton
          instant
          label={`Decrease ${frame.label}`}
          icon={MinusIcon}
          disabled={value <= min}
          onPress={() => move(-step)}
        />
        <Text variant="strong" center aria-live="polite" style={styles.value}>
          {textOf(value)}
        </Text>
        <IconButton
          instant
          label={`Increase ${frame.label}`}
          icon={PlusIcon}
          disabled={value >= max}
          onPress={() => move(step)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1.5, borderRadius: radius.round },
  value: { flexGrow: 1 },
});
