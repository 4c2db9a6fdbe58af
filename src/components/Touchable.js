import { Pressable } from 'react-native';
import { SPACE_KEY_PROPS } from './spaceKey';
import { TOUCH } from './theme';

/** @import { PressableProps, StyleProp, ViewStyle } from 'react-native' */

/**
 * The base of all that can be tapped: large enough for a thumb, and dimmed while pressed.
 * @param {Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>}} props
 */
export function Touchable({ style, disabled, ...rest }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        {
          minHeight: TOUCH,
          minWidth: TOUCH,
          userSelect: 'none',
          opacity: disabled ? 0.35 : pressed ? 0.6 : 1,
        },
        style,
      ]}
      {...SPACE_KEY_PROPS}
      {...rest}
    />
  );
}
