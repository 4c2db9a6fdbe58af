import { useContext, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Scroller } from '../scrolling';

/** @import { GestureResponderEvent, ViewProps } from 'react-native' */

/** @typedef {[x: number, y: number]} Point From the area's origin. */

/** Keeps a browser from scrolling or selecting under the finger. */
const GRIP = /** @type {object} */ (
  Platform.select({ web: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' } })
);

/**
 * A drawing that a finger can tap and drag, while the screen around it holds still. A screen reader
 * passes over it, so give the same values another control.
 * @param {object} props
 * @param {Point} props.origin From its top left corner.
 * @param {(point: Point, isFirst: boolean) => void} props.onTouch As the finger lands, and as it moves.
 * @param {ViewProps['style']} [props.style]
 * @param {string} [props.testID]
 * @param {import('react').ReactNode} props.children
 */
export function DragArea({ origin, onTouch, style, testID, children }) {
  const scroller = useContext(Scroller);
  // A moving finger's place is only reliable on the page, since it may leave the area.
  const onPage = useRef({ x: 0, y: 0 });
  /** @type {(event: GestureResponderEvent) => Point} */
  const pointOf = ({ nativeEvent: { pageX, pageY } }) => [
    pageX - onPage.current.x,
    pageY - onPage.current.y,
  ];
  // On iOS a scroll view takes a drag from whatever lies inside it, even from the responder.
  const letScroll = (/** @type {boolean} */ scrollEnabled) => {
    if (Platform.OS === 'ios') scroller?.current?.setNativeProps({ scrollEnabled });
  };

  /** @param {GestureResponderEvent} event */
  function grab(event) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    onPage.current = { x: pageX - locationX + origin[0], y: pageY - locationY + origin[1] };
    letScroll(false);
    onTouch(pointOf(event), true);
    // This holds Android's scroll view.
    return true;
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={(event) => onTouch(pointOf(event), false)}
      onResponderTerminationRequest={() => false}
      onResponderRelease={() => letScroll(true)}
      onResponderTerminate={() => letScroll(true)}
      style={[GRIP, style]}
      testID={testID}
    >
      <View style={{ pointerEvents: 'none' }}>{children}</View>
    </View>
  );
}
