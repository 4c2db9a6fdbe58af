import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { radius, space, usePaint } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

/**
 * A row of large counts, each of which opens its list.
 * @param {{tiles: {value: number, label: string, onPress: () => void}[]}} props
 */
export function Tiles({ tiles }) {
  const { fill } = usePaint();
  if (tiles.length === 0) return null;
  return (
    <Row wrap style={styles.row}>
      {tiles.map(({ value, label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[styles.tile, fill.surface, { minWidth: `${88 / tiles.length}%` }]}
        >
          <Text variant="display" tone="accent">
            {value}
          </Text>
          <Text variant="label" tone="muted" center>
            {label.replace(' ', '\n')}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
});
