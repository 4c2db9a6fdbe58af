import { memo } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useFieldBox } from '../../../components/forms/FieldFrame';
import { typeOver } from '../../../components/forms/typeOver';
import { MAX_TEXT_SCALE, space, type, useColors } from '../../../components/theme';
import { LONGEST_NUMBER } from '../../../redux/common/input/numbers';

/**
 * What a field tells its screen, by its place in the order of entry. The object never changes, so
 * that a keystroke draws one field and not the whole table.
 * @typedef {object} FieldEvents
 * @property {(at: number, input: TextInput | null) => void} onMount
 * @property {(at: number) => void} onFocus
 * @property {(at: number, text: string) => void} onType
 * @property {(at: number) => void} onNext
 */

export const ScoreInput = memo(
  /**
   * One score. Next moves on, and leaves the keypad up.
   * @param {{at: number, name: string, text: string, error?: string, events: FieldEvents}} props
   */
  function ScoreInput({ at, name, text, error, events }) {
    const colors = useColors();
    const box = useFieldBox(error);
    return (
      <TextInput
        ref={(input) => events.onMount(at, input)}
        aria-label={name}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        inputMode="decimal"
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        autoComplete="off"
        autoCorrect={false}
        maxLength={LONGEST_NUMBER}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        cursorColor={colors.accent}
        value={text}
        {...typeOver(() => events.onFocus(at))}
        onChangeText={(next) => events.onType(at, next)}
        onSubmitEditing={() => events.onNext(at)}
        style={[box, styles.input, { color: error ? colors.bad : colors.ink }]}
      />
    );
  },
);

const styles = StyleSheet.create({
  input: {
    width: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    fontFamily: type.heading.fontFamily,
    fontSize: type.heading.fontSize,
    textAlign: 'center',
  },
});
