import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';
import { Text } from '../Text';
import { space, useColors } from '../theme';
import { Touchable } from '../Touchable';

/** @typedef {{label: string, checked: boolean, onToggle: () => void}} CheckRowProps */

/** @param {CheckRowProps} props */
export function CheckRow({ label, checked, onToggle }) {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      instant
      onPress={onToggle}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingVertical: space.xs,
      }}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Checkbox
          value={checked}
          color={colors.tick}
          style={{ width: 24, height: 24, borderRadius: 7 }}
        />
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}
