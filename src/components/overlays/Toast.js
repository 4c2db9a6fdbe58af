import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XIcon } from '../icons';
import { InNavigator } from '../InNavigator';
import { OnKeyboard } from '../keyboard';
import { Text } from '../Text';
import { radius, space, TOUCH, useColors, useIsWideWindow } from '../theme';
import { Touchable } from '../Touchable';

/** @import { Dispatch, ReactNode, SetStateAction } from 'react' */

/**
 * A plain message lets taps through. One with an action takes them, so that a near miss of Undo
 * hits nothing unseen, and can be dismissed.
 * @param {Toast & {onClose: () => void}} props
 */
function ToastBar({ text, action, onClose }) {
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

/** @typedef {{text: string, action?: {label: string, onPress: () => void}}} Toast */
/** @typedef {{height: number, coversTabs?: boolean}} Obstacle */

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10000;
/** At the largest text size. */
const TAB_BAR_HEIGHT = 68;

const Show = createContext(/** @type {(toast: Toast) => void} */ (() => {}));
/** Null while no toast is up, so that screens report nothing. */
const SetObstacles = createContext(
  /** @type {Dispatch<SetStateAction<Obstacle[]>> | null} */ (null),
);

/** Gives a stable function that shows a short message in place of the last one. */
export const useToast = () => useContext(Show);

/** @param {{children: ReactNode}} props */
export function ToastProvider({ children }) {
  const { bottom } = useSafeAreaInsets();
  const tabBar = useIsWideWindow() ? 0 : TAB_BAR_HEIGHT;
  const [toast, setToast] = useState(/** @type {Toast | null} */ (null));
  // A copy, so that the same message starts its time anew.
  const [show] = useState(() => (/** @type {Toast} */ next) => setToast({ ...next }));
  const [obstacles, setObstacles] = useState(/** @type {Obstacle[]} */ ([]));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const clearance = Math.max(
    tabBar,
    ...obstacles.map(({ height, coversTabs }) => height + (coversTabs ? 0 : tabBar)),
  );
  return (
    <Show value={show}>
      <SetObstacles value={toast && setObstacles}>{children}</SetObstacles>
      {/* Always there, since a browser only announces changes to a status that it knows. */}
      <OnKeyboard role="status" style={[styles.place, { bottom: bottom + clearance + space.sm }]}>
        {toast && <ToastBar {...toast} onClose={() => setToast(null)} />}
      </OnKeyboard>
    </Show>
  );
}

/** @param {Obstacle & {report: Dispatch<SetStateAction<Obstacle[]>>}} props */
function ReportWhileFocused({ height, coversTabs, report }) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    const obstacle = { height, coversTabs };
    report((others) => [...others, obstacle]);
    return () => report((all) => all.filter((other) => other !== obstacle));
  }, [focused, height, coversTabs, report]);
  return null;
}

/**
 * Keeps toasts above something of this height at the bottom of a screen.
 * @param {Obstacle} props
 */
export function ToastClearance(props) {
  const report = useContext(SetObstacles);
  return (
    report && (
      <InNavigator>
        <ReportWhileFocused {...props} report={report} />
      </InNavigator>
    )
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
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
