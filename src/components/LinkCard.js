import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon } from './icons';
import { radius, space, useColors, usePaint } from './theme';
import { Touchable } from './Touchable';

/** @import { ReactNode } from 'react' */

/**
 * A card that leads somewhere. Its text is its name.
 * @param {{onPress: () => void, children: ReactNode, before?: ReactNode, after?: ReactNode,
 *   selected?: boolean}} props `selected` marks the card whose detail is open beside the list.
 */
export function LinkCard({ onPress, before, after, selected, children }) {
  const colors = useColors();
  const { fill } = usePaint();
  return (
    <Touchable
      aria-current={selected || undefined}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={[styles.card, fill.surface]}
    >
      {selected && <View style={[styles.edge, { borderColor: colors.accent }]} />}
      {before}
      <View style={styles.text}>{children}</View>
      {after ?? <ChevronRightIcon size={20} color={colors.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2.5,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  text: { flex: 1, minWidth: 0, gap: 2 },
});
