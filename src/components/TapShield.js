import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** @import { ReactNode } from 'react' */
/** @import { GestureResponderEvent } from 'react-native' */

const DOUBLE_TAP_MS = 300;
const LONGEST_TAP_MS = 600;
/** Wide enough for a finger's drift between two taps, and smaller than the smallest control. */
const SIZE = 40;

/** @typedef {{x: number, y: number, held?: boolean}} Spot */

const Raise = createContext(/** @type {(event?: GestureResponderEvent) => void} */ (() => {}));
const Shield = createContext(/** @type {ReactNode} */ (null));

/**
 * After a press, covers the spot under the finger for a moment, so that the second half of a
 * double tap lands on nothing, whatever the first half has put there.
 * @param {{children: ReactNode}} props
 */
export function TapShieldProvider({ children }) {
  const [spot, setSpot] = useState(/** @type {Spot | null} */ (null));

  // Counted from when the press has been drawn, so that slow work doesn't use up the time.
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setSpot(null), spot.held ? LONGEST_TAP_MS : DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  const raise = useCallback((/** @type {GestureResponderEvent | undefined} */ event) => {
    // A press by keyboard or screen reader has no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y) setSpot({ x, y });
  }, []);

  const shield = useMemo(() => {
    if (!spot) return null;
    // A browser clicks what is under a finger as it lifts, so the shield outlasts a touch on it.
    const hold = (/** @type {boolean} */ held) => () => setSpot({ ...spot, held });
    return (
      <View
        aria-hidden
        testID="tap-shield"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onResponderGrant={hold(true)}
        onResponderRelease={hold(false)}
        onResponderTerminate={() => setSpot(null)}
        style={[styles.shield, { left: spot.x - SIZE / 2, top: spot.y - SIZE / 2 }]}
      />
    );
  }, [spot]);

  return (
    <Raise value={raise}>
      <Shield value={shield}>
        {children}
        <TapShield />
      </Shield>
    </Raise>
  );
}

/** Draws the shield. A modal covers the app's, so it ends with one of its own. */
export function TapShield() {
  const shield = useContext(Shield);
  return shield && <View style={styles.window}>{shield}</View>;
}

/** Gives the function to call with the event of a press. */
export const useRaiseShield = () => useContext(Raise);

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SIZE, height: SIZE, userSelect: 'none' },
});
