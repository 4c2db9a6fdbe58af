import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon } from './icons';
import { Stack } from './layout';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

/** @import { ReactNode } from 'react' */

/**
 * A card that leads somewhere. Its text is its name.
 * @param {{onPress: () => void, children: ReactNode, before?: ReactNode, after?: ReactNode,
 *   selected?: boolean}} props `selected` marks the card whose detail is open beside the list.
 */
export function LinkCard({ onPress, before, after, selected, children }) {
  const colors = useColors();
  return (
    <Touchable
      aria-current={selected || undefined}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor: selected ? colors.accentSoft : colors.surface }]}
    >
      {selected && <View style={[styles.edge, { borderColor: colors.accent }]} />}
      {before}
      <Stack grow style={styles.text}>
        {children}
      </Stack>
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
    borderWidth: 1.5,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  text: { gap: 2 },
});
