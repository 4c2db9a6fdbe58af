import { Fragment } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';
import { radarShape } from './radarShape';

/** Room for a marker on the outer ring. */
const MARGIN = 6;

/**
 * A radar's rings, spokes and shapes.
 * @param {object} props
 * @param {number} props.radius
 * @param {number} props.spokes
 * @param {number} props.max
 * @param {{values: number[], look: import('./series').SeriesLook}[]} props.shapes
 * @param {boolean} props.marked
 */
export function RadarPlot({ radius, spokes, max, shapes, marked }) {
  const colors = useColors();
  const { grid, pointsOf } = radarShape({ radius, spokes, max });
  const half = radius + MARGIN;

  return (
    <Svg width={2 * half} height={2 * half} viewBox={`${-half} ${-half} ${2 * half} ${2 * half}`}>
      <Path d={grid} fill="none" stroke={colors.line} />
      {shapes.map(({ values, look: { tone, dash, marker } }) => {
        const points = pointsOf(values);
        return (
          <Fragment key={tone}>
            <Path
              d={`M${points.join('L')}Z`}
              fill={colors[tone]}
              fillOpacity={0.4 / shapes.length ** 1.2}
              stroke={colors[tone]}
              strokeWidth={2}
              strokeDasharray={dash}
              strokeLinejoin="round"
            />
            {marked && (
              <Path
                d={points.map((point, at) => (values[at] > 0 ? `M${point}${marker}` : '')).join('')}
                fill={colors[tone]}
              />
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}
