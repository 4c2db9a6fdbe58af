import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

/**
 * A number in a disc: a rating, a score or a place.
 * @param {{value: number, name: string, small?: boolean}} props
 */
export function Badge({ value, name, small }) {
  const { accentSoft } = useColors();
  const size = small ? 32 : 50;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ${value}`}
      style={[styles.badge, { backgroundColor: accentSoft, minWidth: size, minHeight: size }]}
    >
      <Text variant={small ? 'label' : 'heading'} tone="accent">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
});
