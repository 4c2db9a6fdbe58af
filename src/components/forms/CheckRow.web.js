import { Text } from '../Text';
import { space, TOUCH, useColors } from '../theme';

/**
 * The browser's own checkbox. The library's web version stays white in dark mode.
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
        boxSizing: 'border-box',
        minHeight: TOUCH,
        paddingBlock: space.xs,
        cursor: 'pointer',
      }}
    >
      <input
        type="checkbox"
        checked={checked}
        onChange={onToggle}
        style={{ width: 24, height: 24, margin: 0, flexShrink: 0, accentColor: colors.accent }}
      />
      <Text>{label}</Text>
    </label>
  );
}
