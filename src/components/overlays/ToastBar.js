import { StyleSheet, View } from 'react-native';
import { XIcon } from '../icons';
import { Text } from '../Text';
import { radius, space, TOUCH, useColors } from '../theme';
import { Touchable } from '../Touchable';

/**
 * A plain message lets taps through. One with an action takes them, so that a near miss of Undo
 * hits nothing unseen, and can be dismissed.
 * @param {import('./Toast').Toast & {onClose: () => void}} props
 */
export function ToastBar({ text, action, onClose }) {
  const colors = useColors();
  return (
    <View
      testID="toast"
      style={[
        styles.bar,
        action ? styles.withAction : styles.plain,
        { backgroundColor: colors.ink },
      ]}
    >
      <Text variant="label" tone="ground" style={styles.text}>
        {text}
      </Text>
      {action && (
        <>
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.button}
          >
            <Text variant="strong" tone="accentSoft" style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
          <Touchable aria-label="Dismiss" onPress={onClose} style={styles.button}>
            <XIcon size={20} color={colors.ground} />
          </Touchable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH + space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.card,
  },
  plain: { maxWidth: '100%', paddingRight: space.lg, pointerEvents: 'none' },
  withAction: { width: '100%', maxWidth: 440, paddingRight: space.xs },
  text: { flexGrow: 1, paddingVertical: space.sm },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  action: { textDecorationLine: 'underline' },
});
