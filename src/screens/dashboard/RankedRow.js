import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

/**
 * One of the best few whiskies, with its rating.
 * @param {{name: string, note: string, rating: number, before: import('react').ReactNode, onPress: () => void}} props
 */
export function RankedRow({ name, note, rating, before, onPress }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {before}
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {note}
        </Text>
      </View>
      <Badge name="rated" value={rating} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1, minWidth: 0 },
});
