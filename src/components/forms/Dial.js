import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { type, useColors } from '../theme';
import { DragArea } from './DragArea';

const RADIUS = 112;
const BAND = 18;
const KNOB = 15;
/** Room for the knob around the arc. */
const MARGIN = 18;
const HALF = RADIUS + MARGIN;
const MARK_EVERY = 5;
/** A touch nearer to the middle is meant for what stands there. */
const INNER_EDGE = RADIUS - 32;

/** @type {(share: number, reach?: number) => number[]} From the left end, at 0, to the right, at 1. */
const pointAt = (share, reach = RADIUS) => [
  -reach * Math.cos(Math.PI * share),
  -reach * Math.sin(Math.PI * share),
];

/** @param {number} share */
const arcTo = (share) => `M${pointAt(0)}A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(share)}`;

const Face = memo(
  /** @param {{value: number | null, min: number, max: number}} props */
  function Face({ value, min, max }) {
    const colors = useColors();
    const span = max - min;
    const share = Math.max(0, ((value ?? min) - min) / span);
    const [cx, cy] = pointAt(share);
    const marks = Array.from({ length: span / MARK_EVERY - 1 }, (_, at) => {
      const along = ((at + 1) * MARK_EVERY) / span;
      return `M${pointAt(along, RADIUS - 16)}L${pointAt(along, RADIUS - 22)}`;
    });
    const band = /** @type {const} */ ({ fill: 'none', strokeWidth: BAND, strokeLinecap: 'round' });
    return (
      <Svg
        width={2 * HALF}
        height={HALF + MARGIN}
        viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${HALF + MARGIN}`}
      >
        <Path d={marks.join('')} stroke={colors.outline} strokeWidth={1.5} />
        <Path d={arcTo(1)} stroke={colors.rim} {...band} />
        {[min, max].map((end) => (
          <Text
            key={end}
            x={(end === min ? -1 : 1) * (RADIUS - 29)}
            y={4}
            textAnchor="middle"
            fontFamily={type.small.fontFamily}
            fontSize={13}
            fill={colors.muted}
          >
            {end}
          </Text>
        ))}
        {value !== null && (
          <>
            <Path d={arcTo(share)} stroke={colors.spirit} {...band} />
            <Circle
              cx={cx}
              cy={cy}
              r={KNOB}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={3}
            />
          </>
        )}
      </Svg>
    );
  },
);

/**
 * A half circle that fills up to a whole number, which a finger taps or drags. Its children stand
 * in its middle.
 * @param {object} props
 * @param {number | null} props.value One below `min` shows as `min`.
 * @param {number} props.min
 * @param {number} props.max
 * @param {(value: number) => void} props.onChange
 * @param {import('react').ReactNode} props.children
 */
export function Dial({ value, min, max, onChange, children }) {
  const isHeld = useRef(false);
  const span = max - min;

  /** @type {(point: import('./DragArea').Point, isFirst: boolean) => void} */
  function turn([x, y], isFirst) {
    const distance = Math.hypot(x, y);
    if (isFirst) isHeld.current = distance > INNER_EDGE && distance < HALF + MARGIN;
    const next = min + Math.round((span * Math.atan2(Math.max(0, -y), -x)) / Math.PI);
    if (isHeld.current && next !== value) onChange(next);
  }

  return (
    <View style={styles.dial}>
      <DragArea testID="dial" origin={[HALF, HALF]} onTouch={turn}>
        <Face value={value} min={min} max={max} />
      </DragArea>
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center' },
  middle: { position: 'absolute', bottom: 0 },
});
