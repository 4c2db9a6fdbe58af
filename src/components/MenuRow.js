import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon } from './icons';
import { Text } from './Text';
import { radius, space, TOUCH, useColors, usePaint } from './theme';
import { Touchable } from './Touchable';

const CHEVRON = 20;

/**
 * One line of a menu or a list, for a `Card` that holds several. With `onPress` it leads somewhere,
 * and its text is its name.
 * @param {{icon?: import('./icons').Icon, title: string, note?: string,
 *   after?: import('react').ReactNode, onPress?: () => void}} props
 */
export function MenuRow({ icon: Glyph, title, note, after, onPress }) {
  const { accent, muted } = useColors();
  const { fill } = usePaint();
  const content = (
    <>
      {Glyph && (
        <View style={[styles.disc, fill.accentSoft]}>
          <Glyph size={20} color={accent} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {after}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <ChevronRightIcon size={CHEVRON} color={muted} />
    </Touchable>
  ) : (
    <View accessible style={[styles.row, styles.plain]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  // In line with the rows that have a chevron.
  plain: { minHeight: TOUCH, paddingRight: CHEVRON + space.md },
  disc: { padding: space.sm, borderRadius: radius.round },
  words: { flex: 1, minWidth: 0 },
});
