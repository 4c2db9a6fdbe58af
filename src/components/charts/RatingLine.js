import { Fragment } from 'react';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { type, useColors } from '../theme';

const HEIGHT = 84;
/** Room for a figure above the highest point, and for the lowest point itself. */
const [ABOVE, BELOW] = [26, 8];
/** So that a point or two of difference looks as slight as it is. */
const LEAST_RANGE = 10;
/** The figures of more would run together on a small phone. */
export const MOST_POINTS = 10;

/**
 * A run of ratings, oldest first, each with its figure.
 * @param {{name: string, points: {label: string, value: number}[]}} props From two to
 *   {@link MOST_POINTS} points.
 */
export function RatingLine({ name, points }) {
  const { spirit, ink, muted } = useColors();
  const last = points.length - 1;
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(LEAST_RANGE, high - low);
  const places = values.map((value, at) => ({
    x: `${6 + (88 * at) / last}%`,
    y: ABOVE + (HEIGHT - ABOVE - BELOW) * (0.5 - (value - (low + high) / 2) / range),
  }));
  const words = points.map(({ label, value }) => `${label}: ${value}`).join(', ');
  return (
    <Stack gap="xs" accessible role="img" aria-label={`${name}. ${words}`}>
      <Svg width="100%" height={HEIGHT}>
        {places.map(({ x, y }, at) => (
          <Fragment key={at}>
            {at < last && (
              <Line
                x1={x}
                y1={y}
                x2={places[at + 1].x}
                y2={places[at + 1].y}
                stroke={spirit}
                strokeWidth={2}
              />
            )}
            <Circle cx={x} cy={y} r={at === last ? 6 : 4} fill={spirit} />
            <SvgText
              x={x}
              y={y - 12}
              textAnchor="middle"
              fontFamily={type.label.fontFamily}
              fontSize={type.label.fontSize}
              fill={at === last ? ink : muted}
            >
              {values[at]}
            </SvgText>
          </Fragment>
        ))}
      </Svg>
      <Row spread wrap>
        {[0, last].map((at) => (
          <Text key={at} variant="small" tone="muted">
            {points[at].label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
