import { useRef } from 'react';
import { moveBetween, spreadOf } from './zoom';

/** @import { GestureResponderEvent } from 'react-native' */
/** @import { Move, Point, Size } from './zoom' */

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 30;
/** How far a mouse wheel turns to double the size. */
const WHEEL_PER_DOUBLING = 250;

/**
 * The props of a view that answers dragging, pinching, a double tap and a mouse wheel. Its
 * children must take no touches, so that the first touch is measured from its own corner.
 * @param {Size} frame
 * @param {(move: Move) => void} onMove
 * @param {(at: Point) => void} onDoubleTap
 */
export function useZoomGestures(frame, onMove, onDoubleTap) {
  const middle = useRef({ x: 0, y: 0 });
  const fingers = useRef(/** @type {Point[]} */ ([]));
  const lastTap = useRef({ time: 0, x: 0, y: 0 });

  const fingersOf = (/** @type {GestureResponderEvent} */ { nativeEvent }) =>
    nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - middle.current.x,
      y: pageY - middle.current.y,
    }));

  const noteFingers = (/** @type {GestureResponderEvent} */ event) => {
    fingers.current = fingersOf(event);
  };

  return {
    onResponderStart: noteFingers,
    onResponderEnd: noteFingers,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,

    /** @param {GestureResponderEvent} event */
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const at = { x: locationX - frame.width / 2, y: locationY - frame.height / 2 };
      middle.current = { x: pageX - at.x, y: pageY - at.y };

      const time = Date.now();
      const again =
        time - lastTap.current.time < DOUBLE_TAP_MS &&
        spreadOf([at, lastTap.current]) < DOUBLE_TAP_DISTANCE;
      lastTap.current = { ...at, time: again ? 0 : time };
      if (again) onDoubleTap(at);
    },

    /** @param {GestureResponderEvent} event */
    onResponderMove(event) {
      const now = fingersOf(event);
      if (now.length > 0 && now.length === fingers.current.length) {
        onMove(moveBetween(fingers.current, now));
      }
      fingers.current = now;
    },

    /** @param {{nativeEvent: WheelEvent}} event Only browsers send it. */
    onWheel({ nativeEvent: { deltaY, offsetX, offsetY } }) {
      const from = { x: offsetX - frame.width / 2, y: offsetY - frame.height / 2 };
      onMove({ factor: 2 ** (-deltaY / WHEEL_PER_DOUBLING), from });
    },
  };
}
