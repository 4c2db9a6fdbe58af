import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../Button';
import { SearchIcon, XIcon } from '../icons';
import { LiveText } from '../LiveText';
import { MAX_TEXT_SCALE, radius, space, TOUCH, type, useColors } from '../theme';
import { FieldFrame, useFieldBox } from './FieldFrame';

/** @import { Ref } from 'react' */
/** @import { TextInputProps } from 'react-native' */
/** @import { FieldFrameProps } from './FieldFrame' */

const LINE_LIMIT = 120;
const NOTE_LIMIT = 20000;

/** The platform cuts between whole characters, so it may stop a little short of `maxLength`. */
const SLACK = 100;

/**
 * Refuses an edit that would take a text beyond twice its limit; a form explains a slighter excess
 * itself. The platform cuts a huge paste before laying it out, but still to a length that is
 * refused, so no cut text is ever kept.
 * @param {{value?: string, onChangeText?: (text: string) => void}} input
 * @param {number} limit
 */
function useLengthGuard({ value = '', onChangeText }, limit) {
  const [refusedAt, setRefusedAt] = useState(/** @type {string | null} */ (null));
  if (refusedAt !== null && refusedAt !== value) setRefusedAt(null);
  // A stored text that is longer still can be shortened.
  const most = Math.max(2 * limit, value.length);
  return {
    refusal:
      refusedAt === null
        ? undefined
        : `That text is too long, so it was not added. The limit is ${limit.toLocaleString('en-US')} characters.`,
    guarded: {
      maxLength: most + SLACK,
      onChangeText(/** @type {string} */ text) {
        setRefusedAt(text.length > most ? value : null);
        if (text.length <= most) onChangeText?.(text);
      },
    },
  };
}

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

/**
 * @param {FieldFrameProps & TextInputProps & {large?: boolean, limit?: number, ref?: Ref<TextInput>}} props
 *   `limit` is the most characters that the form accepts.
 */
export function Field({ label, hint, error: formError, wanted, large, limit, ref, ...rest }) {
  const { refusal, guarded } = useLengthGuard(
    rest,
    limit ?? (rest.multiline ? NOTE_LIMIT : LINE_LIMIT),
  );
  const error = refusal ?? formError;
  const box = useFieldBox(error);
  const input = useRef(/** @type {TextInput | null} */ (null));
  useImperativeHandle(ref, () => /** @type {TextInput} */ (input.current), []);
  useEffect(() => {
    if (wanted) input.current?.focus();
  }, [wanted]);

  return (
    <FieldFrame label={label} hint={hint} error={error} wanted={wanted}>
      <Input
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        style={[box, rest.multiline && styles.multiline, large && styles.large]}
        {...rest}
        {...guarded}
      />
    </FieldFrame>
  );
}

/** @param {{label: string, value: string, onChangeText: (text: string) => void}} props */
export function SearchField({ label, value, onChangeText }) {
  const colors = useColors();
  const { refusal, guarded } = useLengthGuard({ value, onChangeText }, LINE_LIMIT);
  const box = useFieldBox(refusal);
  return (
    <View style={styles.searchBlock}>
      <View style={styles.searchFrame}>
        <Input
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          enterKeyHint="search"
          value={value}
          {...guarded}
          style={[box, styles.search]}
        />
        <View style={styles.searchIcon}>
          <SearchIcon size={20} color={colors.muted} />
        </View>
        {value ? (
          <View style={styles.clear}>
            <IconButton
              label="Clear search"
              icon={XIcon}
              onPress={() => guarded.onChangeText('')}
            />
          </View>
        ) : null}
      </View>
      {refusal && (
        <LiveText variant="label" tone="bad" role="alert">
          {refusal}
        </LiveText>
      )}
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
  searchBlock: { gap: space.xs },
  searchFrame: { justifyContent: 'center' },
  search: { borderRadius: radius.round, paddingHorizontal: TOUCH },
  searchIcon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
});
