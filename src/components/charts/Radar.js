import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { space } from '../theme';
import { Legend } from './Legend';
import { RadarPlot } from './RadarPlot';
import { pointOn } from './radarShape';
import { rounded, SERIES_LOOKS } from './series';

/** @import { LayoutChangeEvent } from 'react-native' */
/** @import { Series } from './series' */

const MAX_RADIUS = 130;
const GAP = 8;
/** A phone's card and a short word, until they have been measured. */
const USUAL = { room: 326, width: 48, height: 18 };

/** @type {(axes: readonly string[], values: number[], max: number) => string} */
const inWords = (axes, values, max) =>
  axes
    .map((axis, index) => ({ axis, value: rounded(values[index]) }))
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value)
    .map(({ axis, value }) => `${axis} ${value} of ${max}`)
    .join(', ') || 'nothing marked';

/**
 * The plot takes the room that its labels leave. If that is too little for them to stand apart,
 * the spokes get numbers instead.
 * @param {typeof USUAL} sizes
 */
function fit({ room, width, height }) {
  const radiusBeside = (/** @type {number} */ label) =>
    Math.min(MAX_RADIUS, Math.floor(room / 2 - GAP - label));
  const numbered = radiusBeside(width) < Math.max(width - GAP, 2.5 * height);
  return { numbered, radius: Math.max(height, radiusBeside(numbered ? height : width)) };
}

/**
 * Values on spokes around a center. Screen readers get them as a sentence, strongest first.
 * @param {object} props
 * @param {string} props.name
 * @param {readonly string[]} props.axes
 * @param {number} props.max
 * @param {number[]} [props.values]
 * @param {Series[]} [props.series] In place of `values`: up to six, with a legend.
 * @param {boolean} [props.showValues] Those of the first shape that is shown, beside each axis's name.
 * @param {(axis: number, value: number) => void} [props.onChange] Lets a finger tap and drag `values`.
 */
export function Radar({ name, axes, max, values = [], series, showValues, onChange }) {
  const [off, setOff] = useState(/** @type {number[]} */ ([]));
  const [sizes, setSizes] = useState(USUAL);
  const { numbered, radius } = fit(sizes);
  const several = series !== undefined && series.length > 1;
  const shapes = (series ?? [{ name, values }])
    .map((one, index) => ({ ...one, look: SERIES_LOOKS[index] }))
    .filter((_, index) => !several || !off.includes(index));
  const spoken = shapes.map(
    (shape) => `${several ? `${shape.name}: ` : ''}${inWords(axes, shape.values, max)}`,
  );

  const measureRoom = (/** @type {LayoutChangeEvent} */ { nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.width !== sizes.room)
      setSizes((old) => ({ ...old, room: layout.width }));
  };
  const measureLabel = (/** @type {LayoutChangeEvent} */ { nativeEvent: { layout } }) =>
    setSizes((old) =>
      layout.width > old.width || layout.height > old.height
        ? {
            ...old,
            width: Math.max(old.width, layout.width),
            height: Math.max(old.height, layout.height),
          }
        : old,
    );

  /** @type {(text: string | number, at: number, measured: boolean) => import('react').ReactNode} */
  const label = (text, at, measured) => {
    const present = shapes.some((shape) => rounded(shape.values[at]) > 0);
    return (
      <Text
        variant={present ? 'label' : 'small'}
        tone={present ? 'ink' : 'muted'}
        numberOfLines={1}
        onLayout={measured ? measureLabel : undefined}
        style={styles.label}
      >
        {text}
      </Text>
    );
  };
  const words = axes.map((axis, at) =>
    showValues && shapes.length > 0 ? `${axis} ${rounded(shapes[0].values[at])}` : axis,
  );
  const middle = radius + GAP + sizes.height;

  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={`${name}: ${spoken.join('; ') || 'nothing shown'}`}
        onLayout={measureRoom}
      >
        <View aria-hidden style={[styles.plot, { height: 2 * middle }]}>
          <RadarPlot
            radius={radius}
            spokes={axes.length}
            max={max}
            shapes={shapes}
            marked={several}
            onChange={onChange}
          />
          {words.map((word, at) => {
            const [x] = pointOn(at, axes.length, radius + GAP);
            const [, y] = pointOn(at, axes.length, radius + GAP + sizes.height / 2);
            const side = x === 0 ? styles.centered : x > 0 ? styles.right : styles.left;
            const place = {
              top: middle + y - sizes.height / 2,
              ...(x > 0 ? { marginLeft: x } : { marginRight: -x }),
            };
            return (
              <View key={at} style={[styles.spokeEnd, side, place]}>
                {label(numbered ? at + 1 : word, at, !numbered)}
              </View>
            );
          })}
        </View>
        {numbered && (
          <Row aria-hidden wrap gap="xs" style={styles.key}>
            {words.map((word, at) => (
              <Row key={at} gap="xs" style={styles.keyEntry}>
                {label(`${at + 1}.`, at, false)}
                {label(word, at, true)}
              </Row>
            ))}
          </Row>
        )}
      </View>
      {several && (
        <Legend
          names={series.map((one) => one.name)}
          off={off}
          onToggle={(index) =>
            setOff(off.includes(index) ? off.filter((other) => other !== index) : [...off, index])
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'center', justifyContent: 'center' },
  spokeEnd: { position: 'absolute', pointerEvents: 'none' },
  centered: { left: 0, right: 0, alignItems: 'center' },
  right: { left: '50%' },
  left: { right: '50%' },
  label: { fontSize: 14, lineHeight: 18 },
  key: { marginTop: space.sm },
  keyEntry: { minWidth: '46%', maxWidth: '100%' },
});
