import { Checkbox } from 'expo-checkbox';
import { Text } from './Text';
import { space, TOUCH, useColors } from './theme';

/**
 * In a browser the checkbox is a real input, which only a label around it can name.
 * @param {import('./CheckRow').CheckRowProps} props
 */
export function CheckRow({ label, checked, onToggle }) {
  const colors = useColors();
  return (
    <label
      style={{
        display: 'flex',
        alignItems: 'center',
        gap: space.md,
        minHeight: TOUCH,
        cursor: 'pointer',
      }}
    >
      <Checkbox
        value={checked}
        onValueChange={onToggle}
        color={colors.tick}
        style={{ width: 24, height: 24 }}
      />
      <Text>{label}</Text>
    </label>
  );
}
