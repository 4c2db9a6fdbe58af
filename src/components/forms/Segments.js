import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { space, TOUCH, useColors } from '../theme';
import { Touchable } from '../Touchable';

/**
 * Switches between a few views of one screen.
 * @template {string} T
 * @param {object} props
 * @param {string} props.label
 * @param {readonly {value: T, title: string}[]} props.options
 * @param {T} props.value
 * @param {(value: T) => void} props.onChange
 */
export function Segments({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            instant
            role="tab"
            aria-label={option.title}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { backgroundColor: selected ? colors.accent : colors.surface }]}
          >
            <Text variant="label" tone={selected ? 'onAccent' : 'ink'} center>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text wraps whole segments, rather than breaking their words.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderWidth: 1.5,
    borderRadius: TOUCH / 2 + 3.5,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: TOUCH / 2,
  },
});
