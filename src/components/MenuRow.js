import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon } from './icons';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

/**
 * One line of a menu, for a `Card` that holds several. Its text is its name.
 * @param {{icon: import('./icons').Icon, title: string, note?: string, onPress: () => void}} props
 */
export function MenuRow({ icon: Glyph, title, note, onPress }) {
  const colors = useColors();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={[styles.disc, { backgroundColor: colors.accentSoft }]}>
        <Glyph size={20} color={colors.accent} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <ChevronRightIcon size={20} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  disc: { padding: space.sm, borderRadius: radius.round },
  words: { flex: 1, minWidth: 0 },
});
