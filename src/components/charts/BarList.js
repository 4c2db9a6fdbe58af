import { StyleSheet, View } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { space } from '../theme';
import { Touchable } from '../Touchable';
import { LevelBar } from './LevelBar';
import { rounded } from './series';

/**
 * @typedef {object} Bar
 * @property {string} label
 * @property {number} value
 * @property {string} [text] Shown in place of the value, as in "75%".
 * @property {string} [note]
 * @property {() => void} [onPress]
 */

/** @param {Bar & {full: number}} props */
function BarRow({ label, value, text = String(rounded(value)), note, onPress, full }) {
  // The words as they are shown, in order and spaced, so that voice control finds the row by them.
  const name = `${label}${note ? `, ${note}` : ''}: ${text}`;
  const bar = (
    <>
      <Row spread top>
        <Text>
          {`${label} `}
          {note ? <Text variant="small" tone="muted">{` ${note} `}</Text> : null}
        </Text>
        <Text variant="strong" tone={onPress ? 'accent' : 'ink'} style={styles.value}>
          {text}
        </Text>
      </Row>
      {/* The least value still shows beside a great one. */}
      <LevelBar
        percent={value > 0 ? Math.max(2, Math.min(100, (100 * value) / full)) : 0}
        height={8}
      />
    </>
  );
  return onPress ? (
    <Touchable aria-label={name} onPress={() => onPress()} style={styles.row}>
      {bar}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={name} style={styles.row}>
      {bar}
    </View>
  );
}

/**
 * Labelled bars, one under the other.
 * @param {{name: string, bars: Bar[], max?: number}} props Without `max`, the longest bar is full.
 */
export function BarList({ name, bars, max }) {
  const full = max ?? Math.max(...bars.map(({ value }) => value));
  return (
    <View role="group" aria-label={name}>
      {bars.map((bar, index) => (
        <BarRow key={index} {...bar} full={full} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: 6 },
  value: { flexShrink: 0, maxWidth: '50%', textAlign: 'right' },
});
