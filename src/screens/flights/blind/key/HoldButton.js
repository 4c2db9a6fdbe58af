import { useEffect } from 'react';
import { AccessibilityInfo, AppState, StyleSheet } from 'react-native';
import { EyeIcon } from '../../../../components/icons';
import { Text } from '../../../../components/Text';
import { radius, space, useColors, usePaint } from '../../../../components/theme';
import { Touchable } from '../../../../components/Touchable';

const LABEL = 'Hold to see the key';
const READ_OUT = [{ name: 'activate', label: 'Read the key aloud' }];
/** A thumb may wander this far while the other hand pours. */
const SLACK = 80;

/**
 * Tells whether it is held, by a finger, a mouse or a key. A phone's screen reader has no easy way
 * to hold, so its double tap speaks the secret, which then still is nowhere on the screen.
 * @param {{held: boolean, onHeld: (held: boolean) => void, spoken: string}} props
 */
export function HoldButton({ held, onHeld, spoken }) {
  const colors = useColors();
  const { fill } = usePaint();
  const tone = held ? 'accent' : 'onAccent';
  const release = () => onHeld(false);

  // A call or the app switcher can take the screen without the touch ever ending.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => onHeld(false));
    return () => listener.remove();
  }, [onHeld]);

  return (
    <Touchable
      instant
      aria-label={LABEL}
      accessibilityHint="The key is read aloud, so keep the taster out of earshot."
      accessibilityActions={READ_OUT}
      onAccessibilityAction={() => AccessibilityInfo.announceForAccessibility(spoken)}
      pressRetentionOffset={SLACK}
      onPressIn={() => onHeld(true)}
      // With this handler, a browser doesn't answer a long touch with its menu.
      onLongPress={() => onHeld(true)}
      onPressOut={release}
      onBlur={release}
      style={[styles.button, held ? fill.accentSoft : fill.accent]}
    >
      <EyeIcon size={24} color={colors[tone]} />
      <Text variant="heading" tone={tone} center>
        {LABEL}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // Held for minutes, it changes color rather than dimming.
    opacity: 1,
    width: '100%',
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
});
