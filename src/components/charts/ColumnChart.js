import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { space, usePaint } from '../theme';
import { Touchable } from '../Touchable';

const HEIGHT = 64;
const LEAST_HEIGHT = 3;

/**
 * A few counts on a scale, side by side.
 * @param {{name: string, columns: {label: string, value: number, onPress: () => void}[]}} props
 */
export function ColumnChart({ name, columns }) {
  const { fill } = usePaint();
  const full = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <View role="group" aria-label={name} style={styles.chart}>
      {columns.map(({ label, value, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${value}`}
          onPress={() => onPress()}
          style={styles.column}
        >
          <Text variant="small" tone="muted" center>{`${label} `}</Text>
          <View
            style={[
              styles.bar,
              value ? fill.spirit : fill.line,
              { height: Math.max(LEAST_HEIGHT, (HEIGHT * value) / full) },
            ]}
          />
          <Text variant="strong" tone="accent" center>
            {value}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text wraps whole columns, rather than breaking their labels.
  chart: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  column: { flexDirection: 'column-reverse', flexGrow: 1, minWidth: '24%', gap: space.xs },
  bar: { marginHorizontal: space.sm, borderTopLeftRadius: 8, borderTopRightRadius: 8 },
});
