import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, usePaint } from './theme';

/**
 * A number in a disc: a rating, a score or a place. A blind glass has a letter.
 * @param {{value: number | string, name: string, small?: boolean}} props
 */
export function Badge({ value, name, small }) {
  const { fill } = usePaint();
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ${value}`}
      style={[styles.badge, fill.accentSoft, small && styles.small]}
    >
      <Text variant={small ? 'label' : 'heading'} tone="accent">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 50,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  small: { minWidth: 32, minHeight: 32 },
});
