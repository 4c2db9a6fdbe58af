import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../Button';
import { FieldFrame, useFieldBox } from './FieldFrame';
import { SearchIcon, XIcon } from '../icons';
import { MAX_TEXT_SCALE, radius, space, TOUCH, type, useColors } from '../theme';

/** @import { Ref } from 'react' */
/** @import { TextInputProps } from 'react-native' */
/** @import { FieldFrameProps } from './FieldFrame' */

/** @param {TextInputProps & {ref?: Ref<TextInput>}} props */
function Input({ style, ...rest }) {
  const colors = useColors();
  return (
    <TextInput
      // Autocorrect mangles distillery names.
      autoCorrect={Boolean(rest.multiline)}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.ink }, style]}
      {...rest}
    />
  );
}

/** @param {FieldFrameProps & TextInputProps & {large?: boolean, ref?: Ref<TextInput>}} props */
export function Field({ label, hint, error, large, ...rest }) {
  const box = useFieldBox(error);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        style={[box, rest.multiline && styles.multiline, large && styles.large]}
        {...rest}
      />
    </FieldFrame>
  );
}

/** @param {{label: string, value: string, onChangeText: (text: string) => void}} props */
export function SearchField({ label, value, onChangeText }) {
  const colors = useColors();
  const box = useFieldBox();
  return (
    <View style={styles.searchFrame}>
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[box, styles.search]}
      />
      <View style={styles.searchIcon}>
        <SearchIcon size={20} color={colors.muted} />
      </View>
      {value ? (
        <View style={styles.clear}>
          <IconButton label="Clear search" icon={XIcon} onPress={() => onChangeText('')} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // No line height: it pushes the text of a one-line input off center on iOS.
  input: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    paddingVertical: space.md,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  large: {
    fontFamily: type.display.fontFamily,
    fontSize: type.display.fontSize,
    textAlign: 'center',
  },
  searchFrame: { justifyContent: 'center' },
  search: { borderRadius: radius.round, paddingHorizontal: TOUCH },
  searchIcon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
});
