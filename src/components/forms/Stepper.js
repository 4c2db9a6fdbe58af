import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '../Button';
import { MinusIcon, PlusIcon } from '../icons';
import { Row } from '../layout';
import { LiveText } from '../LiveText';
import { MAX_TEXT_SCALE, radius, TOUCH, type, useColors } from '../theme';
import { FieldFrame } from './FieldFrame';

/**
 * A number between a minus and a plus.
 * @param {import('./FieldFrame').FieldFrameProps & {value: number, min: number, max: number,
 *   step?: number, textOf?: (value: number) => string, onChange: (value: number) => void,
 *   typing?: {value: string, onChangeText: (text: string) => void}}} props With `typing`, the number
 *   is a field too.
 */
export function Stepper({
  value,
  min,
  max,
  step = 1,
  textOf = String,
  onChange,
  typing,
  ...frame
}) {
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
        {typing ? (
          <TextInput
            {...typing}
            aria-label={frame.label}
            aria-invalid={Boolean(frame.error)}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            cursorColor={colors.accent}
            style={[styles.input, { color: colors.ink }]}
          />
        ) : (
          <LiveText variant="strong" center style={styles.value}>
            {textOf(value)}
          </LiveText>
        )}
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
  input: {
    flex: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    padding: 0,
    fontFamily: type.strong.fontFamily,
    fontSize: type.strong.fontSize,
    textAlign: 'center',
  },
});
