import { ScrollView } from 'react-native';

// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard, View as OnKeyboard } from 'react-native';

/** @param {import('react-native').ScrollViewProps} props */
export function FieldScrollView(props) {
  // Focusable, so that the arrow keys can scroll a screen of plain text.
  return <ScrollView tabIndex={0} {...props} />;
}
