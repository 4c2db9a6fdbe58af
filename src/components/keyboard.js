import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** @import { ScrollViewProps, ViewProps } from 'react-native' */

export { KeyboardProvider } from 'react-native-keyboard-controller';

/**
 * Keeps the focused field `bottomOffset` clear of the keyboard.
 * @param {ScrollViewProps & {bottomOffset: number, ref?: import('react').Ref<any>}} props
 */
export function FieldScrollView(props) {
  return <KeyboardAwareScrollView keyboardDismissMode="interactive" {...props} />;
}

/**
 * A footer that rides on the keyboard.
 * @param {ViewProps} props
 */
export function OnKeyboard(props) {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }} {...props} />;
}

/**
 * Fills the screen down to the keyboard.
 * @param {ViewProps} props
 */
export function AboveKeyboard(props) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
