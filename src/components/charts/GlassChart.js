import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { type, useColors } from '../theme';
import { rounded } from './series';

const STEP = 27;
/** A tumbler's half widths at its rim and at its foot. */
const [RIM, FOOT] = [11, 8];
/** Down from the rim: the fullest level, the inside's floor, the foot, and the labels' line. */
const [FULL, FLOOR, BASE, LABELS] = [6, 46, 51, 68];

/** @type {(middle: number, top: number, bottom: number) => string} A glass between two heights. */
function slice(middle, top, bottom) {
  const half = (/** @type {number} */ y) => RIM - ((RIM - FOOT) * y) / BASE;
  const corners = [
    [middle - half(top), top],
    [middle - half(bottom), bottom],
    [middle + half(bottom), bottom],
    [middle + half(top), top],
  ];
  return `M${corners.map((corner) => corner.map(rounded)).join('L')}`;
}

/**
 * Counts as a row of glasses, for a cover. The greatest fills its glass. Screen readers skip it,
 * so its counts must be within reach in words.
 * @param {{counts: number[], labels: string[]}} props
 */
export function GlassChart({ counts, labels }) {
  const { onCover, spiritOnCover } = useColors();
  const full = Math.max(1, ...counts);
  const width = STEP * counts.length;
  const height = LABELS + 4;
  const middles = counts.map((_, at) => STEP * (at + 0.5));
  const each = (/** @type {(middle: number, count: number) => string} */ draw) =>
    counts.map((count, at) => draw(middles[at], count)).join('');
  // The least count still shows beside a great one.
  const levelOf = (/** @type {number} */ count) =>
    FLOOR - Math.max(2, ((FLOOR - FULL) * count) / full);
  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 -2 ${width} ${height}`}>
        <Path
          d={each((middle, count) => (count ? slice(middle, levelOf(count), FLOOR) : ''))}
          fill={spiritOnCover}
        />
        <Path d={each((middle) => slice(middle, FLOOR, BASE))} fill={onCover} opacity={0.45} />
        <Path
          d={each((middle) => slice(middle, 0, BASE))}
          fill="none"
          stroke={onCover}
          strokeOpacity={0.7}
          strokeWidth={1.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {labels.map((label, at) => (
          <Text
            key={at}
            x={middles[at]}
            y={LABELS}
            textAnchor="middle"
            fontFamily={type.small.fontFamily}
            fontSize={13}
            fill={onCover}
          >
            {label}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
