import { Fragment, useRef } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { DragArea } from '../forms/DragArea';
import { useColors } from '../theme';
import { radarShape } from './radarShape';

/** Room for a marker on the outer ring. */
const MARGIN = 6;
/** The same for a finger. */
const TOUCH_MARGIN = 20;

/**
 * A radar's rings, spokes and shapes.
 * @param {object} props
 * @param {number} props.radius
 * @param {number} props.spokes
 * @param {number} props.max
 * @param {{values: number[], look: import('./series').SeriesLook}[]} props.shapes
 * @param {boolean} props.marked
 * @param {(spoke: number, value: number) => void} [props.onChange] Lets a finger set the first shape.
 */
export function RadarPlot({ radius, spokes, max, shapes, marked, onChange }) {
  const colors = useColors();
  const { grid, pointsOf, spokeAt, valueAt } = radarShape({ radius, spokes, max });
  const half = radius + (onChange ? TOUCH_MARGIN : MARGIN);
  const held = useRef(/** @type {number | null} */ (null));

  /** @type {(point: number[], isFirst: boolean) => void} */
  function drag(point, isFirst) {
    // A drag keeps to its first spoke, or a finger that strays would change the neighbors.
    const spoke = (isFirst ? null : held.current) ?? spokeAt(point);
    held.current = spoke;
    if (spoke === null) return;
    const value = valueAt(point, spoke);
    if (value !== shapes[0].values[spoke]) onChange?.(spoke, value);
  }

  const plot = (
    <Svg width={2 * half} height={2 * half} viewBox={`${-half} ${-half} ${2 * half} ${2 * half}`}>
      <Path d={grid} fill="none" stroke={onChange ? colors.rim : colors.line} />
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
            {onChange &&
              points.map(
                ([cx, cy], at) =>
                  values[at] > 0 && (
                    <Circle
                      key={at}
                      cx={cx}
                      cy={cy}
                      r={7}
                      fill={colors.accent}
                      stroke={colors.ground}
                      strokeWidth={2}
                    />
                  ),
              )}
          </Fragment>
        );
      })}
    </Svg>
  );
  if (!onChange) return plot;
  return (
    <DragArea testID="radar" origin={[half, half]} onTouch={drag} style={{ borderRadius: half }}>
      {plot}
    </DragArea>
  );
}
