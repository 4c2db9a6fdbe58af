import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../Text';
import { space, usePaint } from '../theme';
import { Touchable } from '../Touchable';

const HEIGHT = 64;
const LEAST_HEIGHT = 3;
/** Above this scale, the words of a label no longer fit a quarter of a phone. */
const LARGE_TEXT = 1.3;

/**
 * Four counts on a scale, side by side.
 * @param {{name: string, columns: {label: string, value: number, onPress: () => void}[]}} props
 */
export function ColumnChart({ name, columns }) {
  const { fill } = usePaint();
  const full = Math.max(1, ...columns.map(({ value }) => value));
  const { fontScale } = useWindowDimensions();
  const heightOf = (/** @type {number} */ value) => Math.max(LEAST_HEIGHT, (HEIGHT * value) / full);
  return (
    <View role="group" aria-label={name} style={styles.chart}>
      {columns.map(({ label, value, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${value}`}
          onPress={() => onPress()}
          style={[styles.column, { flexBasis: fontScale > LARGE_TEXT ? '50%' : '25%' }]}
        >
          <Text variant="small" tone="muted" center>{`${label} `}</Text>
          <View
            style={[styles.bar, value ? fill.spirit : fill.line, { height: heightOf(value) }]}
          />
          <Text variant="strong" tone="accent" style={{ marginTop: HEIGHT - heightOf(value) }}>
            {value}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  // Drawn from the bottom up, so that its words come in the order in which they are spoken.
  column: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    minWidth: 'auto',
    alignItems: 'center',
    gap: space.xs,
  },
  bar: { width: 52, borderTopLeftRadius: 8, borderTopRightRadius: 8 },
});
