import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { type, useColors } from '../theme';

const RADIUS = 92;
const WIDTH = 320;
const HEIGHT = 244;

/**
 * Values on spokes around a center. Screen readers get them as a sentence, strongest first.
 * @param {{name: string, axes: string[], values: number[], max: number}} props
 */
export function Radar({ name, axes, values, max }) {
  const colors = useColors();
  /** @type {(index: number, reach: number) => [number, number]} */
  const point = (index, reach) => {
    const angle = (2 * Math.PI * index) / axes.length;
    return [
      Math.round(reach * Math.sin(angle) * 10) / 10,
      Math.round(-reach * Math.cos(angle) * 10) / 10,
    ];
  };
  // Zero sits just off the center, so that a lone flavor still has a shape.
  const reachOf = (/** @type {number} */ value) => RADIUS * (0.08 + (0.92 * value) / max);
  const present = axes
    .map((axis, index) => ({ axis, value: values[index] }))
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value)
    .map(({ axis, value }) => `${axis} ${value} of ${max}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${present.join(', ') || 'nothing marked'}`}
      style={{ width: '100%', maxWidth: 460, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' }}
    >
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        {Array.from({ length: max }, (_, ring) => (
          <Circle key={ring} r={reachOf(ring + 1)} fill="none" stroke={colors.line} />
        ))}
        <Path
          d={axes.map((_, index) => `M0 0L${point(index, RADIUS)}`).join('')}
          stroke={colors.line}
        />
        <Path
          d={`M${values.map((value, index) => point(index, reachOf(value))).join('L')}Z`}
          fill={colors.spirit}
          fillOpacity={0.4}
          stroke={colors.spirit}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {axes.map((axis, index) => {
          const [x, y] = point(index, RADIUS + 9);
          return (
            <SvgText
              key={axis}
              x={x}
              y={y * 1.05 + 5}
              textAnchor={x === 0 ? 'middle' : x > 0 ? 'start' : 'end'}
              fontFamily={(values[index] ? type.label : type.small).fontFamily}
              fontSize={14}
              fill={values[index] ? colors.ink : colors.muted}
            >
              {axis}
            </SvgText>
          );
        })}
      </Svg>
    </View>
  );
}
