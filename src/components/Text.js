import { Text as NativeText } from 'react-native';
import { MAX_TEXT_SCALE, type, useColors } from './theme';

/** @import { TextProps } from 'react-native' */
/** @import { Tone } from './theme' */

/** @param {TextProps & {variant?: keyof typeof type, tone?: Tone, center?: boolean}} props */
export function Text({ variant = 'body', tone = 'ink', center, style, ...rest }) {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        type[variant],
        { color, flexShrink: 1, minWidth: 0 },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
