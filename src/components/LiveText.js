import { Children, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text';

/**
 * Has VoiceOver read a text whenever it changes. iOS has no live regions, so this goes with every
 * `aria-live`, which serves Android and browsers.
 * @param {string} text
 * @param {boolean} [atOnce] Reads the first text too.
 */
export function useAnnouncement(text, atOnce = false) {
  const last = useRef(atOnce ? '' : text);
  useEffect(() => {
    if (text && text !== last.current && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    last.current = text;
  }, [text]);
}

/**
 * Plain text that a screen reader reads when it changes. With the role "alert" or "status", it is
 * also read when it appears.
 * @param {import('react').ComponentProps<typeof Text>} props
 */
export function LiveText(props) {
  const { role, children } = props;
  useAnnouncement(Children.toArray(children).join(''), role === 'alert' || role === 'status');
  return <Text aria-live="polite" {...props} />;
}
