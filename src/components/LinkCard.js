import { StyleSheet } from 'react-native';
import { ChevronRightIcon } from './icons';
import { Stack } from './layout';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

/** @import { ReactNode } from 'react' */

/**
 * A card that leads somewhere. Its text is its name.
 * @param {{onPress: () => void, children: ReactNode, before?: ReactNode, after?: ReactNode}} props
 */
export function LinkCard({ onPress, before, after, children }) {
  const colors = useColors();
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, { backgroundColor: colors.surface }]}>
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
  text: { gap: 2 },
});
