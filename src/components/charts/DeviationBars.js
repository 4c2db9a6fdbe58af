import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { radius, space, usePaint } from '../theme';
import { Touchable } from '../Touchable';
import { rounded } from './series';

/**
 * @typedef {object} Deviation
 * @property {string} label
 * @property {string} note Says what `weight` counts.
 * @property {number} value
 * @property {number} weight How much the value rests on. It makes the bar thicker.
 * @property {() => void} onPress
 */

/** The line stands at least this far from each end, so that a small difference looks small. */
const LEAST_REACH = 4;
const THICKNESS = { least: 3, most: 22 };
/** Until some bar weighs this much, none is as thick as can be. */
const LEAST_FULL_WEIGHT = 30;

/** @param {Deviation & {mean: number, reach: number, fullWeight: number}} props */
function DeviationRow({ label, note, value, weight, onPress, mean, reach, fullWeight }) {
  const { fill } = usePaint();
  const distance = rounded(Math.abs(value - mean));
  const isAbove = value >= mean;
  const against = distance ? `${distance} ${isAbove ? 'above' : 'below'}` : 'the same as';
  const size = {
    width: /** @type {const} */ (`${(50 * distance) / reach}%`),
    height: THICKNESS.least + ((THICKNESS.most - THICKNESS.least) * weight) / fullWeight,
  };
  return (
    <Touchable
      aria-label={`${label}, ${note}: ${value}, ${against} your average`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{`${label} `}</Text>
        <Text variant="small" tone="muted">{`${note} `}</Text>
      </View>
      <View style={styles.plot}>
        <View style={[styles.mean, fill.outline]} />
        <View
          style={[isAbove ? [styles.above, fill.spirit] : [styles.below, fill.outline], size]}
        />
        <Text variant="strong" tone="accent" style={isAbove ? styles.onLeft : styles.onRight}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * Values as bars to either side of their mean.
 * @param {{name: string, mean: number, bars: Deviation[], shown: number}} props Only the first
 *   `shown` are drawn, on the scale of all.
 */
export function DeviationBars({ name, mean, bars, shown }) {
  const reach = Math.max(LEAST_REACH, ...bars.map(({ value }) => Math.abs(value - mean)));
  const fullWeight = Math.max(LEAST_FULL_WEIGHT, ...bars.map(({ weight }) => weight));
  return (
    <View role="group" aria-label={name}>
      {bars.slice(0, shown).map((bar, at) => (
        <DeviationRow key={at} {...bar} mean={mean} reach={reach} fullWeight={fullWeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A label that is too long to stand beside its bar stands above it.
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  words: { flexGrow: 1, maxWidth: '100%', paddingVertical: 2 },
  plot: { width: '56%', minHeight: 48, marginLeft: 'auto', justifyContent: 'center' },
  mean: { position: 'absolute', left: '50%', top: 0, bottom: 0, width: 1 },
  above: {
    position: 'absolute',
    left: '50%',
    borderTopRightRadius: radius.round,
    borderBottomRightRadius: radius.round,
  },
  below: {
    position: 'absolute',
    right: '50%',
    borderTopLeftRadius: radius.round,
    borderBottomLeftRadius: radius.round,
  },
  onLeft: { marginRight: '50%', paddingRight: space.sm, textAlign: 'right' },
  onRight: { marginLeft: '50%', paddingLeft: space.sm },
});
