import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_TEXT_SCALE, type, usePaint } from './theme';

/** @import { TextProps } from 'react-native' */
/** @import { Tone } from './theme' */

/** @param {TextProps & {variant?: keyof typeof type, tone?: Tone, center?: boolean}} props */
export function Text({ variant = 'body', tone = 'ink', center, style, ...rest }) {
  const { text } = usePaint();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.text, type[variant], text[tone], center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});
