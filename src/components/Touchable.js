import { Pressable, StyleSheet } from 'react-native';
import { SPACE_KEY_PROPS } from './spaceKey';
import { useRaiseShield } from './TapShield';
import { TOUCH } from './theme';

/** @import { PressableProps, StyleProp, ViewStyle } from 'react-native' */

/**
 * The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. A double
 * tap acts once, unless the control is `instant`.
 * @param {Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>, instant?: boolean}} props
 */
export function Touchable({ style, disabled, instant, onPress, ...rest }) {
  const raiseShield = useRaiseShield();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        if (!instant) raiseShield(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.touchable,
        disabled ? styles.disabled : pressed && styles.pressed,
        style,
      ]}
      {...SPACE_KEY_PROPS}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: TOUCH, minWidth: TOUCH, userSelect: 'none' },
  disabled: { opacity: 0.35 },
  pressed: { opacity: 0.6 },
});
