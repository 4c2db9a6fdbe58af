import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { useColors } from '../theme';
import { rounded, SERIES_LOOKS } from './series';

const HEIGHT = 96;
const MARGIN = 6;
/** More points than this would run together, and take too long to hear. */
const MOST_POINTS = 24;

/**
 * The latest of a run of scores, oldest first, with the first and the last in words.
 * @param {object} props
 * @param {string} props.name
 * @param {{label: string, value: number}[]} props.points
 * @param {number} [props.max]
 * @param {string} [props.unit]
 */
export function TrendLine({ name, points, max = 100, unit = '' }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const shown = points.slice(-MOST_POINTS);
  if (shown.length === 0) return null;

  const last = shown.length - 1;
  const words = shown.map(({ label, value }) => `${label}: ${rounded(value)}${unit}`);
  const yOf = (/** @type {number} */ value) => MARGIN + (HEIGHT - 2 * MARGIN) * (1 - value / max);
  const places = shown.map(({ value }, at) =>
    [MARGIN + (width - 2 * MARGIN) * (last ? at / last : 0), yOf(value)].map(rounded),
  );
  return (
    <Stack gap="xs" accessible role="img" aria-label={`${name}. ${words.join(', ')}`}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Svg width="100%" height={HEIGHT}>
            <Path
              d={[0, max / 2, max].map((value) => `M0 ${yOf(value)}H${width}`).join('')}
              stroke={colors.line}
            />
            <Path
              d={`M${places.join('L')}`}
              fill="none"
              stroke={colors.spirit}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Path
              d={places.map((place) => `M${place}${SERIES_LOOKS[0].marker}`).join('')}
              fill={colors.spirit}
            />
          </Svg>
        )}
      </View>
      <Row spread top>
        {last > 0 && (
          <Text variant="small" tone="muted">
            {words[0]}
          </Text>
        )}
        <Text variant="label">{words[last]}</Text>
      </Row>
    </Stack>
  );
}
